import { createReference } from '@/domain/reference/references';
import { getLinkedAccessory, type SetupCodeDraft } from '@/domain/setupCode/setupCodes';

import { buildLight } from '../../../../../dev/builders';
import { buildSetupCode } from '../../../../../dev/builders/buildSetupCode';
import { startAppStores, type RunningStores } from '../../../../../tests/support/startAppStores';

let app: RunningStores;
let draft: SetupCodeDraft;
let codeId: string;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const authenticate = () => app.stores.vault.lock.authenticate('Unlock');
const getSummaries = () => app.stores.vault.state.getState().summaries;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startAppStores([buildLight('Lamp')]);
  const accessory = createReference(app.stores.home.getIndex(), 'accessory', 'lamp');
  draft = {
    label: 'Lamp',
    standard: 'homekit',
    manualCode: '03145154',
    qrPayload: null,
    accessory,
  };
  codeId = (await app.stores.vault.addCode(draft)).id;
});

describe('while locked', () => {
  it('reveals no code', () => {
    expect(app.stores.vault.getRevealedCode(codeId)).toBeNull();
    expect(JSON.stringify(app.stores.vault.state.getState())).not.toContain('03145154');
  });

  it('reveals no list of codes', () => {
    expect(app.stores.vault.getRevealedCodes()).toBeNull();
  });

  it('refuses an edit', async () => {
    expect(await app.stores.vault.updateCode(codeId, draft)).toBe('locked');
  });

  it('refuses a deletion', async () => {
    expect(await app.stores.vault.deleteCode(codeId)).toBe('locked');
  });
});

describe('authentication', () => {
  it('reveals the code after a success', async () => {
    await authenticate();
    expect(app.stores.vault.getRevealedCode(codeId)).toMatchObject(draft);
  });

  it.each(['failed', 'canceled', 'passcodeNotSet'] as const)(
    'reveals nothing if %s',
    async (result) => {
      app.fakes.deviceAuthenticator.result = result;
      await authenticate();
      expect(app.stores.vault.getRevealedCode(codeId)).toBeNull();
    },
  );

  it('expires when the app is backgrounded', async () => {
    await authenticate();
    app.fakes.appLifecycle.moveToBackground();
    app.fakes.appLifecycle.moveToForeground();
    expect(app.stores.vault.getRevealedCode(codeId)).toBeNull();
  });

  it('ignores a success that arrives after the app was backgrounded', async () => {
    app.fakes.deviceAuthenticator.latencyMs = 500;
    void authenticate();
    app.fakes.appLifecycle.moveToBackground();
    await jest.advanceTimersByTimeAsync(500);
    expect(app.stores.vault.getRevealedCode(codeId)).toBeNull();
  });

  it('shows one prompt for two simultaneous requests', async () => {
    await Promise.all([authenticate(), authenticate()]);
    expect(app.fakes.deviceAuthenticator.recordedPrompts).toHaveLength(1);
  });
});

describe('a failed read', () => {
  beforeEach(async () => {
    app.fakes.secureStorage.failReads();
    app = await app.relaunch();
  });

  it('is an error and not an empty vault', () => {
    expect(app.stores.vault.state.getState().status).toBe('failed');
  });

  it('prevents a write that could overwrite a saved code', async () => {
    expect((await app.stores.vault.addCode(draft)).result).toBe('storageFailed');
  });

  it('is retried on the return to the foreground', async () => {
    app.fakes.secureStorage.clearFailures();
    app.fakes.appLifecycle.moveToForeground();
    await flushPromises();
    expect(getSummaries()).toHaveLength(1);
  });
});

it('keeps every code of simultaneous additions', async () => {
  await Promise.all([1, 2, 3].map((number) => app.stores.vault.addCode(buildSetupCode(number))));
  app = await app.relaunch();
  expect(getSummaries()).toHaveLength(4);
});

it('keeps a code whose deletion fails', async () => {
  await authenticate();
  app.fakes.secureStorage.failWritesAfter(0);
  await app.stores.vault.deleteCode(codeId);
  expect(getSummaries()).toHaveLength(1);
});

it('keeps both codes of a removed accessory, with its last name', async () => {
  await app.stores.vault.addCode({ ...draft, manualCode: '24681357' });
  app.fakes.homeGateway.updateAccessory('lamp', { name: 'Porch lamp' });
  await flushPromises();
  app.fakes.homeGateway.removeAccessory('lamp');
  app = await app.relaunch();
  const names = getSummaries().map(({ accessory }) => accessory?.accessoryName);
  expect(names).toEqual(['Porch lamp', 'Porch lamp']);
});

it('follows its accessory through a change of ids', async () => {
  const mapId = app.fakes.homeGateway.regenerateIds();
  await flushPromises();
  const ids = getSummaries().map(
    (code) => getLinkedAccessory(app.stores.home.getIndex(), code)?.id,
  );
  expect(ids).toEqual([mapId('lamp')]);
});

it('writes nothing when the homes reload unchanged', async () => {
  const { writtenKeys } = app.fakes.secureStorage;
  const writeCount = writtenKeys.length;
  await app.stores.home.reloadHomes();
  await flushPromises();
  expect(writtenKeys).toHaveLength(writeCount);
});

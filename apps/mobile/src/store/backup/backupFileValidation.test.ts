import fc from 'fast-check';

import {
  exportText,
  importText,
  SAMPLE_MANUAL_CODE,
  serializeDevice,
  startConfiguredDevice,
  startNewDevice,
} from '../../../../../tests/support/backupHelpers';
import type { RunningStores } from '../../../../../tests/support/startAppStores';

let text: string;
let app: RunningStores;

const getImportState = () => app.stores.backup.importState.getState();

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

beforeEach(async () => {
  jest.useFakeTimers();
  const source = await startConfiguredDevice();
  await source.stores.homeEdits.renameControl('lamp.lightbulb', 'Floor lamp');
  text = await exportText(source);
  app = await startNewDevice();
});

it.each<[string, (text: string) => string]>([
  ['empty', () => '\n'],
  ['notJson', (valid) => valid.slice(0, -40)],
  ['notBackup', () => '{"version":1,"name":"package"}'],
  ['notBackup', () => 'null'],
  ['newerVersion', (valid) => valid.replace('"version": 1', '"version": 2')],
  ['invalidField', (valid) => valid.replace('"version": 1', '"version": 0')],
  ['invalidField', (valid) => valid.replace('"22:30"', '"25:30"')],
])('refuses a file as %s, and changes nothing', async (reason, damage) => {
  const stateBefore = serializeDevice(app);
  await importText(app, damage(text));
  expect(getImportState()).toMatchObject({ step: 'invalid', error: { reason } });
  expect(serializeDevice(app)).toBe(stateBefore);
});

it('locates a code that contradicts its payload, without quoting it', async () => {
  await importText(app, text.replace(SAMPLE_MANUAL_CODE, '03145155'));
  const error = { reason: 'invalidField', path: 'setupCodes.0' };
  expect(getImportState()).toEqual({ step: 'invalid', error });
});

it('refuses a file above the size limit without reading it', async () => {
  app.fakes.backupFileTransfer.fileToPick = { text, byteCount: 20_000_001 };
  await app.stores.backup.startImport();
  expect(getImportState()).toMatchObject({ error: { reason: 'tooLarge' } });
  expect(app.fakes.backupFileTransfer.readCount).toBe(0);
});

it('discards the copy of a file that cannot be read', async () => {
  app.fakes.backupFileTransfer.failingOperation = 'read';
  await importText(app, text);
  expect(getImportState()).toMatchObject({ error: { reason: 'readFailed' } });
  expect(app.fakes.backupFileTransfer.discardCount).toBe(1);
});

it('returns to idle when the picker is canceled', async () => {
  await app.stores.backup.startImport();
  expect(getImportState()).toEqual({ step: 'idle' });
});

it('imports the same from a file with a byte order mark, CRLF and reordered keys', async () => {
  const reorderedText = JSON.stringify(JSON.parse(text), reverseKeys, '\t');
  const report = await importText(app, `\uFEFF${reorderedText.replaceAll('\n', '\r\n')}\r\n`);
  expect(report).toEqual(await importText(await startNewDevice(), text));
  expect(new Set(report.map(({ status }) => status))).toEqual(new Set(['restored']));
});

it('ignores an entitlement in the file', async () => {
  app = await startNewDevice((fakes) => fakes.billing.refundPurchase());
  const entitlement = { tier: 'pro', plan: 'lifetime' };
  await importText(app, JSON.stringify({ ...JSON.parse(text), entitlement }));
  expect(app.stores.entitlement.record.getValue().tier).toBe('free');
});

describe('mutated input', () => {
  /** The import either changes nothing, or leaves data that loads cleanly at the next launch. */
  async function assertSafeImport(mutatedText: string): Promise<void> {
    app = await startNewDevice();
    const stateBefore = serializeDevice(app);
    await importText(app, mutatedText);
    if (getImportState().step === 'invalid') expect(serializeDevice(app)).toBe(stateBefore);
    else expect(getImportState().step).toBe('finished');
    const { stores, stop } = await app.relaunch();
    expect(stores.notices.state.getState().notices).toEqual([]);
    expect(stores.vault.state.getState()).toMatchObject({ status: 'ready', invalidItemCount: 0 });
    stop();
  }

  it('is safe with characters replaced', async () => {
    const offsets = fc.noBias(fc.nat(text.length));
    const property = fc.asyncProperty(offsets, fc.nat(4), fc.string(), (offset, count, insertion) =>
      assertSafeImport(text.slice(0, offset) + insertion + text.slice(offset + count)),
    );
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });

  it('is safe with any one value replaced or removed', async () => {
    const replacements = fc.oneof(fc.jsonValue(), fc.string(), fc.constant(undefined));
    const valueIndexes = fc.noBias(fc.nat(text.split('\n').length));
    const property = fc.asyncProperty(valueIndexes, replacements, (valueIndex, replacement) => {
      let index = 0;
      const replace = (key: string, value: unknown) =>
        key !== '' && index++ === valueIndex ? replacement : value;
      return assertSafeImport(JSON.stringify(JSON.parse(text), replace));
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

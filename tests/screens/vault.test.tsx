import { act, screen } from '@testing-library/react-native';

import { buildSetupCode } from '../../dev/builders/buildSetupCode';
import { advanceTime } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { fillField, readStoredCodes, renderVault } from '../support/vaultHelpers';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const DOOR_CODE = buildSetupCode(1, { input: 'X-HM://0023ISYWYXMAP', label: 'Door' });
const PLUG_CODE = buildSetupCode(2, { input: '34970112332', label: 'Plug' });
const CODES = [DOOR_CODE, PLUG_CODE];
const DOOR_DIGITS = '031-45-154';
const DOOR_URL = `/vault/${DOOR_CODE.id}`;

describe('the list', () => {
  test('shows labels and standards without authentication', async () => {
    const { fakes } = await renderVault(CODES);
    expect(screen.getByRole('button', { name: 'Plug, Matter · Not linked' })).toBeOnTheScreen();
    expect(fakes.deviceAuthenticator.recordedPrompts).toEqual([]);
  });

  test('is filtered by the search', async () => {
    await renderVault(CODES);
    fillField('Search codes', 'matter');
    expect(screen.getByText('Plug')).toBeOnTheScreen();
    expect(screen.queryByText('Door')).toBeNull();
  });

  test('does not match the digits of a code', async () => {
    await renderVault(CODES);
    fillField('Search codes', '031');
    expect(screen.getByText('No codes match')).toBeOnTheScreen();
  });

  test('shows a failed read as an error that can be retried', async () => {
    const { fakes } = await renderVault(CODES, { prepare: (f) => f.secureStorage.failReads() });
    expect(screen.getByText('The vault could not be opened')).toBeOnTheScreen();
    fakes.secureStorage.clearFailures();
    await pressButton('Try again');
    expect(screen.getByText('Door')).toBeOnTheScreen();
  });

  test('has the first code beside it on a tablet, still locked', async () => {
    await renderVault(CODES, { window: 'tablet' });
    expect(screen.getByRole('heading', { name: 'Door' })).toBeOnTheScreen();
    expect(screen.getByText('This code is locked')).toBeOnTheScreen();
  });
});

describe('revealing a code', () => {
  test('takes one authentication for every code', async () => {
    const { fakes } = await renderVault(CODES, { url: DOOR_URL });
    await pressButton('Back');
    await pressButton(/^Plug/);
    expect(screen.getByText('3497-011-2332')).toBeOnTheScreen();
    expect(fakes.deviceAuthenticator.recordedPrompts).toHaveLength(1);
  });

  test.each([
    ['canceled', 'This code is locked'],
    ['failed', /not recognised/],
    ['passcodeNotSet', /Turn Passcode On/],
  ] as const)('is refused, with an explanation, after the result %s', async (result, message) => {
    await renderVault(CODES, {
      url: DOOR_URL,
      prepare: (f) => (f.deviceAuthenticator.result = result),
    });
    await advanceTime();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText(DOOR_DIGITS, { includeHiddenElements: true })).toBeNull();
  });

  test('is suspended in the app switcher', async () => {
    const { fakes } = await renderVault(CODES, { url: DOOR_URL });
    act(() => fakes.appLifecycle.emit('deactivated'));
    expect(screen.getByText(DOOR_DIGITS, { includeHiddenElements: true })).not.toBeVisible();
    act(() => fakes.appLifecycle.emit('activated'));
    expect(screen.getByText(DOOR_DIGITS)).toBeVisible();
  });

  test('covers the snapshot of the app until the vault locks', async () => {
    const { fakes } = await renderVault(CODES, { url: DOOR_URL });
    expect(fakes.secretProtector.coverRequestCount).toBe(1);
    await act(async () => fakes.appLifecycle.moveToBackground());
    expect(fakes.secretProtector.coverRequestCount).toBe(0);
  });

  test('ends when the app is backgrounded', async () => {
    const { fakes } = await renderVault(CODES, { url: DOOR_URL });
    await act(async () => fakes.appLifecycle.moveToBackground());
    await act(async () => fakes.appLifecycle.moveToForeground());
    expect(screen.getByText('This code is locked')).toBeOnTheScreen();
  });
});

describe('a revealed code', () => {
  test('says to enter the digits if it was typed', async () => {
    await renderVault(CODES, { url: `/vault/${PLUG_CODE.id}` });
    expect(screen.getByText(/Enter the digits when you pair/)).toBeOnTheScreen();
  });

  test('is copied for five minutes only', async () => {
    const { fakes } = await renderVault(CODES, { url: DOOR_URL });
    await pressButton('Copy code');
    expect(fakes.secretProtector.copiedSecrets).toEqual([
      { text: '03145154', lifetimeMs: 300_000 },
    ]);
  });

  test('is copied before pairing starts', async () => {
    const { fakes } = await renderVault(CODES, { url: DOOR_URL });
    await pressButton('Copy code and pair');
    expect(fakes.secretProtector.copiedSecrets).toMatchObject([{ text: '03145154' }]);
    expect(fakes.homeGateway.recordedCalls.map(({ method }) => method)).toContain('pairAccessory');
  });

  test('is deleted only after a confirmation', async () => {
    const { fakes } = await renderVault(CODES, { url: DOOR_URL });
    await pressButton('Delete code');
    expect(await readStoredCodes(fakes)).toHaveLength(2);
    await pressButton('Delete');
    expect(screen.getByText('Plug')).toBeOnTheScreen();
    expect(screen.queryByText('Door')).toBeNull();
  });
});

describe('editing', () => {
  const url = DOOR_URL;

  test('needs authentication', async () => {
    await renderVault(CODES, { url: `${url}/edit` });
    expect(screen.getByText('This code is locked')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Setup code')).toBeNull();
  });

  test('keeps the scanned payload when only the label changes', async () => {
    const { fakes } = await renderVault([DOOR_CODE], { url });
    await pressButton('Edit code');
    fillField('Label', 'Back door');
    await pressButton('Save code');
    expect(screen.getByRole('heading', { name: 'Back door' })).toBeOnTheScreen();
    expect(await readStoredCodes(fakes)).toEqual([{ ...DOOR_CODE, label: 'Back door' }]);
  });

  test('drops the payload when the digits change', async () => {
    const { fakes } = await renderVault([DOOR_CODE], { url });
    await pressButton('Edit code');
    fillField('Setup code', '24681357');
    await pressButton('Save code');
    expect(await readStoredCodes(fakes)).toMatchObject([
      { manualCode: '24681357', qrPayload: null },
    ]);
  });

  test('keeps the draft while the vault is locked', async () => {
    const { fakes } = await renderVault([DOOR_CODE], { url });
    await pressButton('Edit code');
    fillField('Label', 'Back door');
    await act(async () => fakes.appLifecycle.moveToBackground());
    await act(async () => fakes.appLifecycle.moveToForeground());
    await pressButton('Unlock');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Back door');
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildSetupCode } from '../../dev/builders/buildSetupCode';
import { pressButton } from '../support/screenActions';
import { fillField, readStoredCodes, renderVault, scanText } from '../support/vaultHelpers';

const MATTER_PAYLOAD = 'MT:Y.K9042C00KA0648G00';
const SCAN_URL = '/vault/new?accessoryId=lamp';
const TYPE_URL = '/vault/new?method=type';

describe('scanning', () => {
  test('saves the payload, with the given accessory linked and its name as the label', async () => {
    const { fakes } = await renderVault([], { url: SCAN_URL });
    await scanText(fakes, MATTER_PAYLOAD);
    await pressButton('Save code');
    expect(await readStoredCodes(fakes)).toMatchObject([
      { label: 'Lamp', qrPayload: MATTER_PAYLOAD, accessory: { id: 'lamp' } },
    ]);
  });

  test.each(['https://example.org', '24681357'])(
    'continues after the foreign code %s',
    async (text) => {
      const { fakes } = await renderVault([], { url: SCAN_URL });
      await scanText(fakes, text);
      expect(screen.getByText(/not a HomeKit or Matter setup code/)).toBeOnTheScreen();
      await scanText(fakes, MATTER_PAYLOAD);
      expect(screen.getByLabelText('Setup code')).toHaveDisplayValue('3497-011-2332');
    },
  );

  test('offers the next scan after saving, and ignores the label that is still in view', async () => {
    const { fakes } = await renderVault([], { url: SCAN_URL });
    await scanText(fakes, MATTER_PAYLOAD);
    await pressButton('Save code');
    await pressButton('Scan the next code');
    await scanText(fakes, MATTER_PAYLOAD);
    expect(screen.getByText(/just saved that one/)).toBeOnTheScreen();
  });
});

describe('typing', () => {
  test('names a wrong Matter check digit', async () => {
    await renderVault([], { url: TYPE_URL });
    fillField('Setup code', '34970112333');
    await pressButton('Save code');
    expect(screen.getByText(/One of the digits is wrong/)).toBeOnTheScreen();
  });

  test('fills an empty label from the chosen accessory', async () => {
    await renderVault([], { url: TYPE_URL });
    await pressButton(/^Link an accessory/);
    fireEvent.press(screen.getByRole('radio', { name: 'Lamp, Lounge' }));
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Lamp');
  });

  test('finds an accessory by its room and name, in either order', async () => {
    await renderVault([], { url: TYPE_URL });
    await pressButton(/^Link an accessory/);
    fillField('Search accessories', 'lounge lamp');
    expect(screen.getByRole('radio', { name: 'Lamp, Lounge' })).toBeOnTheScreen();
  });

  test('marks an accessory that already has a code', async () => {
    const { fakes } = await renderVault([], { url: SCAN_URL });
    await scanText(fakes, MATTER_PAYLOAD);
    await pressButton('Save code');
    await pressButton('Scan the next code');
    await pressButton('Type the code instead');
    await pressButton(/^Link an accessory/);
    expect(screen.getByRole('radio', { name: 'Lamp, Lounge · Has a code' })).toBeOnTheScreen();
  });

  test('keeps the input after a failed save', async () => {
    const { fakes } = await renderVault([], { url: TYPE_URL });
    fakes.secureStorage.failWritesAfter(0);
    fillField('Setup code', '24681357');
    fillField('Label', 'Lamp');
    await pressButton('Save code');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Setup code')).toHaveDisplayValue('24681357');
  });

  test('asks before discarding the input', async () => {
    await renderVault([], { url: TYPE_URL });
    fillField('Setup code', '2468');
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  test('hides the digits in the app switcher', async () => {
    const { fakes } = await renderVault([], { url: TYPE_URL });
    fillField('Setup code', '24681357');
    act(() => fakes.appLifecycle.emit('deactivated'));
    expect(screen.getByDisplayValue('24681357', { includeHiddenElements: true })).not.toBeVisible();
  });
});

describe('a duplicate', () => {
  test.each([
    ['031-45-154', '0314 5154'],
    [MATTER_PAYLOAD, '3497-011-2332'],
  ])('of %s is noticed when typed as %s', async (input, typedText) => {
    await renderVault([buildSetupCode(1, { input })], { url: TYPE_URL });
    fillField('Setup code', typedText);
    expect(screen.getByText('Already in your vault')).toBeOnTheScreen();
  });

  test('is named only after authentication', async () => {
    await renderVault([buildSetupCode(1, { input: '24681357', label: 'Door' })], { url: TYPE_URL });
    fillField('Setup code', '24681357');
    expect(screen.queryByText(/Door/)).toBeNull();
    await pressButton('Unlock');
    expect(screen.getByText('It is saved as Door.')).toBeOnTheScreen();
  });
});

test('no code reaches the key-value storage, a log, a route, a companion or a default backup', async () => {
  const logSpies = (['debug', 'info', 'log', 'warn', 'error'] as const).map((level) =>
    jest.spyOn(console, level),
  );
  const { fakes, relaunch } = await renderVault([], { url: SCAN_URL });
  await scanText(fakes, MATTER_PAYLOAD);
  await pressButton('Save code');
  await pressButton('Show this code');
  expect(screen.getByText('3497-011-2332')).toBeOnTheScreen();
  const routerState = (
    screen as typeof screen & { getRouterState: () => unknown }
  ).getRouterState();
  await relaunch('/settings');
  await pressButton(/^Export a backup/);
  await pressButton('Export');
  expect(fakes.backupFileTransfer.sharedFiles).toHaveLength(1);

  const outputs = JSON.stringify([
    [...fakes.keyValueStorage.items],
    logSpies.map((spy) => spy.mock.calls.map((args) => args.map(String))),
    routerState,
    fakes.companionPublisher.publishedSnapshots,
    fakes.backupFileTransfer.sharedFiles,
  ]);
  expect(outputs).not.toMatch(/3497-?011-?2332|Y\.K9042C/);
});

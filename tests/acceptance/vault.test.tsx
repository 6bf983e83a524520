import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/screenActions';
import { fillField, readStoredCodes, renderVault } from '../support/vaultHelpers';

async function typeCode(input: string): Promise<void> {
  await pressButton('Type a code');
  fillField('Setup code', input);
  fillField('Label', 'Hall lamp');
  await pressButton('Save code');
}

test('acceptance check 9: 12345678 is shown as 123-45-678 with a QR code', async () => {
  await renderVault([]);
  await typeCode('12345678');
  await pressButton('Show this code');

  expect(screen.getByText('123-45-678')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'QR code for Hall lamp' })).toBeOnTheScreen();
});

test('acceptance check 9: 1234 gives a validation error', async () => {
  const { fakes } = await renderVault([]);
  await typeCode('1234');

  expect(screen.getByRole('alert')).toHaveTextContent(/A HomeKit code has 8 digits/);
  expect(await readStoredCodes(fakes)).toEqual([]);
});

test('acceptance check 10: with the camera denied, scanning opens the form with a notice', async () => {
  await renderVault([], { prepare: (fakes) => (fakes.qrScanner.permission = 'denied') });
  await pressButton('Scan a code');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Setup code')).toBeOnTheScreen();
});

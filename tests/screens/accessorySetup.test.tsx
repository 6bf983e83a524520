import { fireEvent, screen } from '@testing-library/react-native';

import { buildHome, buildLight } from '../../dev/builders';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

async function openAddMenu({ isAdministrator = true, pairingOutcome = null } = {}) {
  const homes = [buildHome({ rooms: { Hall: [buildLight('Lamp')] }, isAdministrator })];
  const app = await renderApp({ homes, url: '/rooms' });
  app.fakes.homeGateway.pairingOutcome = pairingOutcome;
  await pressButton('Add to home');
  return app;
}

async function createRoom(name) {
  await pressButton(/^Add room/);
  fireEvent.changeText(screen.getByLabelText('Room name'), name);
  await pressButton('Create room');
}

it('offers to save the code of a new accessory', async () => {
  const { getPathname } = await openAddMenu();
  await pressButton(/^Add accessory/);
  await pressButton('Save its code');
  expect(getPathname()).toBe('/vault/new');
});

it('says nothing when the user cancels pairing', async () => {
  await openAddMenu({ pairingOutcome: 'canceled' });
  await pressButton(/^Add accessory/);
  expect(screen.queryByText(/added/)).toBeNull();
});

it('reports a failed pairing', async () => {
  await openAddMenu({ pairingOutcome: 'unreachable' });
  await pressButton(/^Add accessory/);
  expect(screen.getByText(/The accessory was not added/)).toBeOnTheScreen();
});

it('creates a room', async () => {
  await openAddMenu();
  await createRoom('Attic');
  expect(screen.getByRole('button', { name: /^Attic/ })).toBeOnTheScreen();
});

it('keeps the typed name when the home already uses it', async () => {
  await openAddMenu();
  await createRoom('hall');
  expect(screen.getByDisplayValue('hall')).toBeOnTheScreen();
});

it('tells a household member why they cannot add anything', async () => {
  await openAddMenu({ isAdministrator: false });
  expect(screen.getByText(/Only an administrator/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Add accessory/ })).toBeDisabled();
});

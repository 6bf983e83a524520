import { fireEvent, screen } from '@testing-library/react-native';

import type { Home } from '@/domain/home/types';

import { buildBridge, buildHome, buildLight, buildOutlet } from '../../dev/builders';
import { renderApp } from '../support/renderApp';
import { getTileServiceIds, pressByRole } from '../support/screenActions';

function renderRooms(url: string, overrides: Partial<Omit<Home, 'rooms'>> = {}) {
  const rooms = {
    Garage: [buildLight('Garagenlicht', { on: true }), buildOutlet('Charger'), buildBridge('Hub')],
    Study: [],
    'Default Room': [buildOutlet('Spare plug')],
  };
  return renderApp({ homes: [buildHome({ ...overrides, rooms })], url });
}

async function renameRoom(name: string): Promise<void> {
  await pressByRole('button', 'Room options');
  await pressByRole('button', 'Rename room');
  fireEvent.changeText(screen.getByLabelText('Room name'), name);
  await pressByRole('button', 'Save');
}

test('a room shows its accessory and lights-on counts', async () => {
  await renderRooms('/rooms');

  expect(
    screen.getByRole('button', { name: 'Garage, 3 accessories · 1 light on' }),
  ).toBeOnTheScreen();
});

test('a home with no rooms says how to add one', async () => {
  await renderApp({ fixture: 'empty-home', url: '/rooms' });

  expect(screen.getByText('No rooms yet')).toBeOnTheScreen();
});

test('a name that starts with the room name is shown whole', async () => {
  await renderRooms('/rooms/garage');

  expect(screen.getByText('Garagenlicht')).toBeOnTheScreen();
});

test('a bridge is listed without a tile', async () => {
  await renderRooms('/rooms/garage');

  expect(screen.getByRole('button', { name: /^Hub/ })).toBeOnTheScreen();
  expect(getTileServiceIds()).toEqual(['garagenlicht.lightbulb', 'charger.outlet']);
});

test('an empty room says how to fill it', async () => {
  await renderRooms('/rooms/study');

  expect(screen.getByText('Nothing in this room yet')).toBeOnTheScreen();
});

test('a link to a removed room leads back to the list', async () => {
  const { getPathname } = await renderRooms('/rooms/cellar');

  await pressByRole('button', 'Go to Rooms');

  expect(getPathname()).toBe('/rooms');
});

test('a room of 300 accessories renders only its first tiles', async () => {
  const lights = Array.from({ length: 300 }, (_, index) => buildLight(`Light ${index}`));
  await renderApp({ homes: [buildHome({ rooms: { Hall: lights } })], url: '/rooms/hall' });

  expect(getTileServiceIds().length).toBeLessThan(50);
});

test('a rename is written to the home', async () => {
  const { fakes } = await renderRooms('/rooms/garage');

  await renameRoom('  Workshop ');

  expect(fakes.homeGateway.database.homes[0]?.rooms[0]?.name).toBe('Workshop');
  expect(screen.getByRole('heading', { name: 'Workshop' })).toBeOnTheScreen();
});

test('a refused name is explained and stays in the field', async () => {
  await renderRooms('/rooms/garage');

  await renameRoom('Study');

  expect(screen.getByRole('alert')).toHaveTextContent(/already has this name/);
  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Study');
});

test('a member who is not an administrator cannot rename a room', async () => {
  await renderRooms('/rooms/garage', { isAdministrator: false });

  await pressByRole('button', 'Room options');

  expect(screen.getByRole('button', { name: 'Rename room' })).toBeDisabled();
});

test('the default room cannot be renamed', async () => {
  await renderRooms('/rooms/default-room');

  await pressByRole('button', 'Room options');

  expect(screen.getByRole('button', { name: /^Rename room/ })).toBeDisabled();
});

test('"Save as scene" opens the scene editor', async () => {
  const { getPathname } = await renderRooms('/rooms/garage');

  await pressByRole('button', 'Room options');
  await pressByRole('button', /^Save as scene/);

  expect(getPathname()).toBe('/scenes/new');
});

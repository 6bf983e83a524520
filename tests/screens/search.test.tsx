import { fireEvent, screen } from '@testing-library/react-native';

import { buildHome, buildLight, buildLock, buildScene } from '../../dev/builders';
import { advanceTime, renderApp } from '../support/renderApp';

const HOME = buildHome({
  rooms: {
    Café: [
      buildLight('Éclairage', { on: true }, { id: 'eclairage' }),
      buildLight('Pendant', {}, { reachable: false }),
    ],
    Hall: [buildLock('Door', { lockCurrentState: 0 })],
  },
  scenes: [buildScene('Cafe time', { 'door.lockMechanism.lockTargetState': 1 })],
});

async function searchFor(query, options = {}) {
  const app = await renderApp({ homes: [HOME], url: '/search', ...options });
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime();
  return app;
}

const getTileIds = () => screen.queryAllByTestId(/^tile-/).map((tile) => tile.props.testID);

it('finds an accessory without its accent', async () => {
  await searchFor('ECLAIR');
  expect(getTileIds()).toEqual(['tile-eclairage.lightbulb']);
});

it('finds accessories by their kind', async () => {
  await searchFor('lock');
  expect(getTileIds()).toEqual(['tile-door.lockMechanism']);
});

it('finds a scene', async () => {
  await searchFor('café');
  expect(screen.getByText('Cafe time')).toBeOnTheScreen();
});

it('opens a room that it found', async () => {
  const { getPathname } = await searchFor('hall');
  fireEvent.press(screen.getByRole('button', { name: 'Hall, 1 accessory' }));
  await advanceTime();
  expect(getPathname()).toBe('/rooms/hall');
});

it.each([
  ['Lights on', 'tile-eclairage.lightbulb'],
  ['Unlocked', 'tile-door.lockMechanism'],
  ['No response', 'tile-pendant.lightbulb'],
])('filters by "%s"', async (name, expectedTileId) => {
  await searchFor('');
  fireEvent.press(screen.getByRole('checkbox', { name }));
  expect(getTileIds()).toEqual([expectedTileId]);
});

it('controls an accessory from its result', async () => {
  const { fakes } = await searchFor('eclair');
  fireEvent.press(screen.getByTestId('tile-eclairage.lightbulb'));
  await advanceTime();
  expect(fakes.homeGateway.getValue('eclairage.lightbulb.on')).toBe(false);
});

it('does not control an accessory past the free tier', async () => {
  const freeTier = { plan: null, freeChoice: { accessoryId: 'door', daysAgo: 1 } };
  const { fakes } = await searchFor('eclair', freeTier);
  fireEvent.press(screen.getByTestId('tile-eclairage.lightbulb'));
  await advanceTime();
  expect(fakes.homeGateway.recordedWrites).toEqual([]);
});

it('says when nothing matches', async () => {
  await searchFor('zebra');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

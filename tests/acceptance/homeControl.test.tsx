import { fireEvent, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { buildHome, buildLight } from '../../dev/builders';
import { advanceTime, renderApp } from '../support/renderApp';
import { getTileServiceIds, pressByRole } from '../support/screenActions';

const LIGHT_NAMES = ['First', 'Second', 'Third'];
const SERVICE_IDS = ['first.lightbulb', 'second.lightbulb', 'third.lightbulb'];

function buildLivingRoomHome() {
  return buildHome({
    rooms: { 'Living Room': LIGHT_NAMES.map((name) => buildLight(name, { on: true })) },
  });
}

test('acceptance check 1: a denied permission shows a card that opens the system settings', async () => {
  const { fakes } = await renderApp({ fixture: 'first-launch' });
  fakes.homeGateway.authorizationAnswer = 'denied';
  await pressByRole('button', 'Continue');

  await pressByRole('button', 'Open Settings');

  expect(fakes.systemSettingsLauncher.openCount).toBe(1);
});

test('acceptance check 4: "All lights off" turns off all three lights within 10 s', async () => {
  const { fakes } = await renderApp({ homes: [buildLivingRoomHome()], url: '/rooms/living-room' });
  fakes.homeGateway.faults.latencyMs = 400;

  fireEvent.press(screen.getByRole('button', { name: 'All lights off' }));
  await advanceTime(10_000);

  expect(SERVICE_IDS.map((id) => fakes.homeGateway.getValue(`${id}.on`))).toEqual([
    false,
    false,
    false,
  ]);
  expect(screen.getAllByRole('button', { name: /, Off$/ })).toHaveLength(3);
});

test('acceptance check 5: a favourite dragged to the top stays there after a relaunch', async () => {
  const { relaunch } = await renderApp({
    homes: [buildLivingRoomHome()],
    favoriteServiceIds: SERVICE_IDS,
  });
  await pressByRole('button', 'Edit favourites');

  // The gesture needs real layout, so the browser suite performs it.
  fireEvent(screen.UNSAFE_getByType(DraggableFlatList), 'dragEnd', { from: 2, to: 0 });
  await advanceTime();
  await relaunch();

  expect(getTileServiceIds()).toEqual(['third.lightbulb', 'first.lightbulb', 'second.lightbulb']);
});

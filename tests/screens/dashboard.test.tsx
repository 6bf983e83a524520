import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildHome, buildLight, buildLock, buildSensor } from '../../dev/builders';
import { advanceTime, renderApp, type RenderAppOptions } from '../support/renderApp';
import { getTileServiceIds, pressByRole } from '../support/screenActions';

const [LAMP, PENDANT, LANTERN] = ['lamp.lightbulb', 'pendant.lightbulb', 'lantern.lightbulb'];
const CABIN_LIGHT = 'cabin-light.lightbulb';

function renderDashboard(options: RenderAppOptions = {}) {
  const house = buildHome({
    name: 'House',
    rooms: {
      Garden: [
        buildLight('Lantern'),
        buildSensor('Mast', 'temperatureSensor', { currentTemperature: 4 }),
      ],
      Kitchen: [
        buildLight('Lamp', { on: true }),
        buildLight('Pendant', { on: true }),
        buildLock('Back door'),
        buildSensor('Thermometer', 'temperatureSensor', { currentTemperature: 21 }),
        buildSensor('Detector', 'smokeSensor'),
      ],
    },
  });
  const cabin = buildHome({
    name: 'Cabin',
    isPrimary: false,
    rooms: { Loft: [buildLight('Cabin light', { on: true })] },
  });
  return renderApp({
    homes: [house, cabin],
    favoriteServiceIds: [LAMP, CABIN_LIGHT, PENDANT, LANTERN],
    ...options,
  });
}

async function selectCabin(): Promise<void> {
  await pressByRole('button', 'House');
  await pressByRole('radio', /^Cabin/);
}

describe('summary', () => {
  test('the sentence follows a change made elsewhere', async () => {
    const { fakes } = await renderDashboard();

    await act(async () => fakes.homeGateway.setValue(`${LANTERN}.on`, true));

    expect(screen.getByText('3 lights on, door locked')).toBeOnTheScreen();
  });

  test('a smoke alarm comes before the sentence', async () => {
    const { fakes } = await renderDashboard();

    await act(async () => fakes.homeGateway.setValue('detector.smokeSensor.smokeDetected', 1));

    const [firstText] = screen.getAllByText(/Smoke detected|lights on/);
    expect(firstText).toHaveTextContent('Smoke detected');
  });

  test('the inside temperature opens the chart of an indoor sensor', async () => {
    const { getPathname } = await renderDashboard();

    await pressByRole('button', /^Inside/);

    expect(getPathname()).toBe('/history/thermometer.temperatureSensor.currentTemperature');
  });

  test('an accessory that does not respond leads to Home health', async () => {
    const { fakes, getPathname } = await renderDashboard();
    await act(async () => fakes.homeGateway.setReachable('pendant', false));

    await pressByRole('button', /needs attention/);

    expect(getPathname()).toBe('/health');
  });

  test('"All lights off" leaves the other home alone', async () => {
    const { fakes } = await renderDashboard();

    await pressByRole('button', 'All lights off');

    const powerValues = [LAMP, PENDANT, CABIN_LIGHT].map((id) =>
      fakes.homeGateway.getValue(`${id}.on`),
    );
    expect(powerValues).toEqual([false, false, true]);
  });
});

describe('homes', () => {
  test('picking a home shows its favourites', async () => {
    await renderDashboard();

    await selectCabin();

    expect(getTileServiceIds()).toEqual([CABIN_LIGHT]);
  });

  test('a single home has no picker', async () => {
    await renderApp({ homes: [buildHome({ name: 'House' })] });

    expect(screen.queryByRole('button', { name: 'House' })).toBeNull();
  });

  test('the selected home and its favourites return after an empty home list', async () => {
    const { fakes } = await renderDashboard();
    await selectCabin();

    for (const isEmpty of [true, false]) {
      await act(async () => fakes.homeGateway.setHomeListEmpty(isEmpty));
      await advanceTime();
    }

    expect(getTileServiceIds()).toEqual([CABIN_LIGHT]);
  });

  test('picking a home closes the room of the previous home', async () => {
    await renderDashboard({ url: '/rooms/kitchen' });
    await pressByRole('tab', 'Dashboard');

    await selectCabin();
    await pressByRole('tab', 'Rooms');

    expect(screen.getByRole('button', { name: /^Loft/ })).toBeOnTheScreen();
  });
});

describe('favourites', () => {
  test('the empty state leads to Rooms', async () => {
    const { getPathname } = await renderDashboard({ favoriteServiceIds: [] });
    expect(screen.getByText('Pin accessories from Rooms')).toBeOnTheScreen();

    await pressByRole('button', 'Go to Rooms');

    expect(getPathname()).toBe('/rooms');
  });

  test('an accessory that was removed elsewhere leaves the favourites', async () => {
    const { fakes } = await renderDashboard();

    await act(async () => fakes.homeGateway.removeAccessory('pendant'));
    await advanceTime();

    expect(getTileServiceIds()).toEqual([LAMP, LANTERN]);
  });

  test('a move to the top passes over a hidden favourite and is stored', async () => {
    const { relaunch } = await renderDashboard();
    await pressByRole('button', 'Edit favourites');

    await pressByRole('button', 'Lantern, Garden');
    await pressByRole('button', 'Move to top');
    await relaunch();

    expect(getTileServiceIds()).toEqual([LANTERN, LAMP, PENDANT]);
  });

  test('a screen reader can move a favourite down', async () => {
    await renderDashboard();
    await pressByRole('button', 'Edit favourites');

    fireEvent(screen.getByRole('button', { name: 'Reorder Lamp' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await pressByRole('button', 'Done');

    expect(getTileServiceIds()).toEqual([PENDANT, LAMP, LANTERN]);
  });

  test('unpinning removes the tile', async () => {
    await renderDashboard();
    await pressByRole('button', 'Edit favourites');

    await pressByRole('button', 'Unpin Pendant');
    await pressByRole('button', 'Done');

    expect(getTileServiceIds()).toEqual([LAMP, LANTERN]);
  });

  test('undoing an unpin restores the position', async () => {
    await renderDashboard();
    await pressByRole('button', 'Edit favourites');
    await pressByRole('button', 'Unpin Lamp');

    await pressByRole('button', 'Undo');
    await pressByRole('button', 'Done');

    expect(getTileServiceIds()).toEqual([LAMP, PENDANT, LANTERN]);
  });

  test('unpinning the last favourite ends edit mode', async () => {
    await renderDashboard({ favoriteServiceIds: [LAMP] });
    await pressByRole('button', 'Edit favourites');

    await pressByRole('button', 'Unpin Lamp');

    expect(screen.getByText('Pin accessories from Rooms')).toBeOnTheScreen();
  });
});

test('the home picker takes the screen reader focus when it opens', async () => {
  await renderDashboard();
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

  await pressByRole('button', 'House');
  await advanceTime(300);

  const [[element, eventType]] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls;
  expect([element.props.children, eventType]).toEqual(['Your homes', 'focus']);
});

describe('free plan', () => {
  test('states the limit before an accessory is chosen', async () => {
    await renderDashboard({ plan: null });

    expect(screen.getByText('It will be the first one you control')).toBeOnTheScreen();
  });

  test('names the chosen accessory', async () => {
    await renderDashboard({ plan: null, freeChoice: { accessoryId: 'lamp', daysAgo: 2 } });

    expect(screen.getByText('You can control Lamp')).toBeOnTheScreen();
  });

  test('opens Settings', async () => {
    const { getPathname } = await renderDashboard({ plan: null });

    await pressByRole('button', /^Free plan/);

    expect(getPathname()).toBe('/settings');
  });

  test('is not mentioned on a paid plan', async () => {
    await renderDashboard();

    expect(screen.queryByText(/^Free plan/)).toBeNull();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/history/durations';

import { buildAccessory, buildHome, buildSensor, defineService } from '../../dev/builders';
import { storeReadings } from '../../dev/seeds/storeReadings';
import { advanceTime, renderApp, type RenderedApp } from '../support/renderApp';
import type { WindowName } from '../support/windowSizes';

const HUMIDITY_ID = 'monitor.humiditySensor.currentRelativeHumidity';
const AIR_QUALITY_ID = 'monitor.airQualitySensor.airQuality';
const MOTION_ID = 'porch.motionSensor.motionDetected';
const EMPTY_MESSAGE = 'Readings appear as the app records them';

interface SensorHomeOptions {
  /** Stored readings by characteristic id. Each is an age in milliseconds and a value. */
  history?: Record<string, [number, number][]>;
  window?: WindowName;
  isMonitorUnreachable?: boolean;
}

async function renderSensorHome(
  url: string,
  options: SensorHomeOptions = {},
): Promise<RenderedApp> {
  const monitor = buildAccessory('Monitor', [
    defineService('humiditySensor', { currentRelativeHumidity: 44 }),
    defineService('airQualitySensor', { airQuality: 2 }),
  ]);
  const rooms = { Bedroom: [monitor], Outside: [buildSensor('Porch', 'motionSensor')], Attic: [] };
  const app = await renderApp({
    homes: [buildHome({ rooms })],
    url,
    window: options.window,
    prepare: async ({ keyValueStorage, homeGateway }) => {
      if (options.isMonitorUnreachable) homeGateway.setFault('monitor', { kind: 'unreachable' });
      for (const [characteristicId, entries] of Object.entries(options.history ?? {})) {
        const readings = entries.map(([ageMs, value]) => ({ timeMs: Date.now() - ageMs, value }));
        await storeReadings(keyValueStorage, characteristicId, readings);
      }
    },
  });
  await advanceTime(100);
  return app;
}

async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

describe('the Sensors tab', () => {
  test('lists only the rooms that have sensors', async () => {
    await renderSensorHome('/sensors');

    expect(screen.getByRole('heading', { name: 'Bedroom' })).toBeVisible();
    expect(screen.queryByText('Attic')).toBeNull();
  });

  test('shows each value as it changes', async () => {
    const { fakes } = await renderSensorHome('/sensors');

    await act(async () => fakes.homeGateway.setValue(HUMIDITY_ID, 51));

    expect(screen.getByRole('button', { name: 'Humidity, Monitor, 51%' })).toBeVisible();
  });

  test('does not present a cached value as current', async () => {
    await renderSensorHome('/sensors', { isMonitorUnreachable: true });

    expect(screen.getByRole('button', { name: 'Humidity, Monitor, No response' })).toBeVisible();
  });

  test('explains a home with no sensors', async () => {
    await renderApp({ fixture: 'empty-home', url: '/sensors' });

    expect(screen.getByText('No sensors yet')).toBeVisible();
  });

  test('shows a chart beside the list on a tablet before one is chosen', async () => {
    await renderSensorHome('/sensors', { window: 'tablet' });

    expect(screen.getByRole('button', { name: /^Air quality, Monitor/ })).toBeSelected();
    expect(screen.getByText('Air quality now')).toBeVisible();
  });
});

describe('a chart', () => {
  test('draws the only reading of a new sensor', async () => {
    await renderSensorHome(`/history/${HUMIDITY_ID}`);

    expect(screen.getByRole('img', { name: /one reading, 44% at/ })).toBeVisible();
  });

  test('is empty for a sensor that has never answered', async () => {
    await renderSensorHome(`/history/${HUMIDITY_ID}`, { isMonitorUnreachable: true });

    expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();
    expect(screen.queryByRole('img', { name: /^Humidity/ })).toBeNull();
  });

  test('includes a reading that arrives while it is open', async () => {
    const { fakes } = await renderSensorHome(`/history/${HUMIDITY_ID}`);

    await act(async () => fakes.homeGateway.setValue(HUMIDITY_ID, 60));
    await advanceTime(3_000);

    expect(screen.getByLabelText('Highest, 60%')).toBeVisible();
  });

  test('includes older readings in a longer range', async () => {
    await renderSensorHome(`/history/${HUMIDITY_ID}`, {
      history: { [HUMIDITY_ID]: [[3 * DAY_MS, 30]] },
    });

    await pressByRole('radio', '7 d');

    expect(screen.getByLabelText('Lowest, 30%')).toBeVisible();
  });

  test('says how much of the range was recorded', async () => {
    const entries = [0, 1, 2, 3, 4, 5, 6, 7].map((index): [number, number] => [
      9 * HOUR_MS - index * 15 * MINUTE_MS,
      40,
    ]);
    await renderSensorHome(`/history/${HUMIDITY_ID}`, { history: { [HUMIDITY_ID]: entries } });

    expect(screen.getByText('Recorded for 2 of the last 24 hours.')).toBeVisible();
  });

  test('describes air quality in words', async () => {
    await renderSensorHome(`/history/${AIR_QUALITY_ID}`, {
      history: { [AIR_QUALITY_ID]: [[HOUR_MS, 5]] },
    });

    expect(screen.getByLabelText('Best, Good')).toBeVisible();
    expect(screen.getByLabelText('Worst, Poor')).toBeVisible();
  });

  test('shows the event count and the last event of a binary sensor', async () => {
    const entries: [number, number][] = [
      [20 * MINUTE_MS, 1],
      [19 * MINUTE_MS, 0],
      [4 * MINUTE_MS, 1],
    ];
    await renderSensorHome(`/history/${MOTION_ID}`, { history: { [MOTION_ID]: entries } });

    expect(screen.getByLabelText('Events, 2')).toBeVisible();
    expect(screen.getByLabelText('Last event, 4 min ago')).toBeVisible();
  });

  test('links to the other sensors of its accessory', async () => {
    const { getPathname } = await renderSensorHome(`/history/${HUMIDITY_ID}`);

    await pressByRole('button', 'Air quality, Good');

    expect(getPathname()).toBe(`/history/${AIR_QUALITY_ID}`);
  });

  test('loads again after a failed read', async () => {
    const { fakes } = await renderSensorHome(`/history/${HUMIDITY_ID}`);
    fakes.keyValueStorage.failReads();
    await pressByRole('radio', '7 d');

    fakes.keyValueStorage.clearFailures();
    await pressByRole('button', 'Try again');

    expect(screen.getByRole('img', { name: /^Humidity over the last 7 days/ })).toBeVisible();
  });

  test('of a removed sensor leads back to the list', async () => {
    const { getPathname } = await renderSensorHome('/history/removed');

    await pressByRole('button', 'See all sensors');

    expect(getPathname()).toBe('/sensors');
  });
});

describe('the retention setting', () => {
  const options: SensorHomeOptions = { history: { [HUMIDITY_ID]: [[10 * DAY_MS, 30]] } };

  function countPartitions({ fakes }: RenderedApp): number {
    return [...fakes.keyValueStorage.items.keys()].filter((key) => /^history:/.test(key)).length;
  }

  test('says what a shorter period deletes before deleting it', async () => {
    const app = await renderSensorHome('/settings', options);

    await pressByRole('radio', '7 days');

    expect(screen.getByText(/^Readings from before \d+ \w+ will be deleted/)).toBeOnTheScreen();
    expect(countPartitions(app)).toBe(1);
  });

  test('deletes older readings after confirmation', async () => {
    const app = await renderSensorHome('/settings', options);

    await pressByRole('radio', '7 days');
    await pressByRole('button', 'Delete older readings');

    expect(countPartitions(app)).toBe(0);
  });

  test('keeps a longer period across a relaunch', async () => {
    const { relaunch } = await renderSensorHome('/settings');

    await pressByRole('radio', '90 days');
    await relaunch('/settings');

    expect(screen.getByRole('radio', { name: '90 days' })).toBeChecked();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/history/durations';

import { buildHome, buildSensor } from '../../dev/builders';
import { storeReadings } from '../../dev/seeds/storeReadings';
import { advanceTime, renderApp } from '../support/renderApp';

const EMPTY_MESSAGE = 'Readings appear as the app records them';

/** Opens the chart of a sensor that reads 21 °C, after `storedValues` at 15-minute intervals. */
async function openTemperatureChart(storedValues: number[]): Promise<void> {
  const sensor = buildSensor('Attic', 'temperatureSensor', { currentTemperature: 21 });
  await renderApp({
    homes: [buildHome({ rooms: { Loft: [sensor] } })],
    url: '/sensors',
    prepare: async ({ keyValueStorage }) => {
      await keyValueStorage.setItem(
        'preferences',
        JSON.stringify({ version: 1, data: { selectedHome: null, temperatureUnit: 'celsius' } }),
      );
      const readings = storedValues.map((value, index) => ({
        timeMs: Date.now() - (storedValues.length - index) * 15 * MINUTE_MS,
        value,
      }));
      await storeReadings(keyValueStorage, 'attic.temperatureSensor.currentTemperature', readings);
    },
  });
  fireEvent.press(screen.getByRole('button', { name: /^Temperature, Attic/ }));
  await advanceTime(100);
}

test('acceptance check 8: the 24 h chart shows a line with min, max and average', async () => {
  await openTemperatureChart([18, 23, 19]);

  expect(screen.getByRole('radio', { name: '24 h' })).toBeChecked();
  expect(screen.getByRole('img', { name: /^Temperature over the last 24 hours/ })).toBeVisible();
  expect(screen.getByLabelText('Lowest, 18°')).toBeVisible();
  expect(screen.getByLabelText('Average, 20°')).toBeVisible();
  expect(screen.getByLabelText('Highest, 23°')).toBeVisible();
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
});

test('acceptance check 8: a new sensor shows the empty message', async () => {
  await openTemperatureChart([]);

  expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();
});

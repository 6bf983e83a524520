import type { HomeIndex } from '@/domain/home/HomeIndex';

import { buildSensor } from '../../../../../dev/builders';
import { indexAccessories } from '../../../../../tests/support/indexAccessories';
import { refreshSeries, type Series } from './series';

/** Indexes a temperature sensor for each entry of accessory id and name. */
function indexSensors(namesById: Record<string, string>): HomeIndex {
  return indexAccessories(
    ...Object.entries(namesById).map(([id, name]) => ({
      ...buildSensor(id, 'temperatureSensor'),
      name,
    })),
  );
}

function getAccessoryIds(seriesList: Series[]): string[] {
  return seriesList.map(({ reference }) => reference.accessoryId);
}

test('keeps the series of a sensor that is absent', () => {
  const seriesList = refreshSeries(indexSensors({ first: 'Attic' }), []);

  expect(refreshSeries(indexSensors({}), seriesList)).toEqual(seriesList);
});

test('a sensor that takes the name of a removed sensor keeps its own series', () => {
  const seriesList = refreshSeries(indexSensors({ first: 'Attic', second: 'Cellar' }), []);

  const refreshed = refreshSeries(indexSensors({ second: 'Attic' }), seriesList);

  expect(getAccessoryIds(refreshed)).toEqual(['first', 'second']);
});

test('does not guess between two sensors with one description', () => {
  const seriesList = refreshSeries(indexSensors({ first: 'Attic' }), []);

  const refreshed = refreshSeries(indexSensors({ second: 'Attic', third: 'Attic' }), seriesList);

  expect(getAccessoryIds(refreshed)).toEqual(['first', 'second', 'third']);
});

test('a new sensor that reuses a former id gets its own series id', () => {
  const original = refreshSeries(indexSensors({ first: 'Attic' }), []);
  const moved = refreshSeries(indexSensors({ second: 'Attic' }), original);

  const refreshed = refreshSeries(indexSensors({ second: 'Attic', first: 'Cellar' }), moved);

  expect(new Set(refreshed.map(({ id }) => id)).size).toBe(2);
});

import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/history/durations';
import { formatPartitionKey, getDayNumber } from '@/domain/history/partitions';

import { storeReadings } from '../../../../../dev/seeds/storeReadings';
import {
  createThermometerFakes,
  readLineValues,
  THERMOMETER_ID,
} from '../../../../../tests/support/sensorHistory';
import { startStoresOn, type RunningStores } from '../../../../../tests/support/startAppStores';
import { FLUSH_DELAY_MS, PRUNE_DELAY_MS } from './createHistoryStore';

const NOW_MS = Date.parse('2027-01-10T08:00:00Z');

function getPartitionKey(daysAgo: number): string {
  const dayNumber = getDayNumber(NOW_MS) - daysAgo;
  return formatPartitionKey({ seriesId: THERMOMETER_ID, dayNumber });
}

/** Stores one reading for each of `ageDays`, whose value is its age, then `items`. */
async function startWithHistory(
  ageDays: number[],
  items: Record<string, string> = {},
): Promise<RunningStores> {
  const fakes = createThermometerFakes();
  const readings = ageDays.map((days) => ({ timeMs: NOW_MS - days * DAY_MS, value: days }));
  await storeReadings(fakes.keyValueStorage, THERMOMETER_ID, readings);
  await fakes.keyValueStorage.multiSet(Object.entries(items));
  fakes.keyValueStorage.writtenKeys.length = 0;
  return startStoresOn(fakes);
}

function hasPartition({ fakes }: RunningStores, daysAgo: number): boolean {
  return fakes.keyValueStorage.items.has(getPartitionKey(daysAgo));
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('saving', () => {
  test('launch reads only the retention setting', async () => {
    const { fakes } = await startWithHistory([2, 1]);

    const historyKeys = fakes.keyValueStorage.readKeys.filter((key) => key.startsWith('history'));
    expect(historyKeys).toEqual(['historyRetention']);
  });

  test('a batch of readings is one write to the current day', async () => {
    const { fakes } = await startWithHistory([2, 1]);

    for (const value of [21, 22, 23]) fakes.homeGateway.setValue(THERMOMETER_ID, value);
    await jest.advanceTimersByTimeAsync(FLUSH_DELAY_MS);

    const writtenKeys = fakes.keyValueStorage.writtenKeys.filter((key) => /^history:/.test(key));
    expect(writtenKeys).toEqual([getPartitionKey(0)]);
  });

  test('a day with one reading is too long for the manifest file of AsyncStorage', async () => {
    const { fakes } = await startWithHistory([]);

    await jest.advanceTimersByTimeAsync(FLUSH_DELAY_MS);

    expect(fakes.keyValueStorage.items.get(getPartitionKey(0))?.length).toBeGreaterThan(1_024);
  });

  test('a chart includes a reading that was saved after its last read', async () => {
    const app = await startWithHistory([]);
    await jest.advanceTimersByTimeAsync(FLUSH_DELAY_MS);
    await readLineValues(app);

    app.fakes.homeGateway.setValue(THERMOMETER_ID, 25);
    await jest.advanceTimersByTimeAsync(FLUSH_DELAY_MS);

    expect((await readLineValues(app)).flat()).toContain(25);
  });

  test('backgrounding saves at once', async () => {
    const app = await startWithHistory([]);

    app.fakes.appLifecycle.moveToBackground();
    await jest.advanceTimersByTimeAsync(0);

    expect(hasPartition(app, 0)).toBe(true);
  });

  test('a failed save is reported', async () => {
    const { fakes, stores } = await startWithHistory([]);

    fakes.keyValueStorage.failWritesAfter(0);
    await jest.advanceTimersByTimeAsync(FLUSH_DELAY_MS);

    expect(stores.notices.state.getState().notices).toEqual([{ type: 'saveFailed' }]);
  });

  test('the readings of a failed save are saved with the next batch', async () => {
    const app = await startWithHistory([]);
    app.fakes.keyValueStorage.failWritesAfter(0);
    await jest.advanceTimersByTimeAsync(FLUSH_DELAY_MS);

    app.fakes.keyValueStorage.clearFailures();
    app.fakes.homeGateway.setValue(THERMOMETER_ID, 21);
    await jest.advanceTimersByTimeAsync(FLUSH_DELAY_MS + SECOND_MS);

    expect(await readLineValues(await app.relaunch())).toEqual([[20, 21, 21]]);
  });

  test('a day that cannot be read is not overwritten', async () => {
    const { fakes } = await startWithHistory([0]);

    fakes.keyValueStorage.failReads((key) => key === getPartitionKey(0));
    await jest.advanceTimersByTimeAsync(FLUSH_DELAY_MS);

    expect(fakes.keyValueStorage.writtenKeys).not.toContain(getPartitionKey(0));
  });

  test('a damaged partition costs that day only', async () => {
    const app = await startWithHistory([3, 2, 1], { [getPartitionKey(2)]: '{"vers' });

    expect(await readLineValues(app, THERMOMETER_ID, 'week')).toEqual([[3], [1], [20]]);
  });

  test('a damaged partition is copied to a recovery key before it is replaced', async () => {
    const { fakes } = await startWithHistory([], { [getPartitionKey(0)]: '{"vers' });

    await jest.advanceTimersByTimeAsync(FLUSH_DELAY_MS);

    expect([...fakes.keyValueStorage.items]).toContainEqual([
      expect.stringContaining(`recovery:${getPartitionKey(0)}`),
      '{"vers',
    ]);
  });

  test('history follows a sensor whose id changes', async () => {
    const app = await startWithHistory([1]);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    app.stop();

    const newId = app.fakes.homeGateway.regenerateIds()(THERMOMETER_ID);

    expect(await readLineValues(await app.relaunch(), newId, 'week')).toEqual([[1], [20, 20]]);
  });

  test('removing an accessory keeps its history', async () => {
    const app = await startWithHistory([1]);

    app.fakes.homeGateway.removeAccessory('thermometer');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(hasPartition(app, 1)).toBe(true);
  });
});

describe('retention', () => {
  test('nothing is pruned before the first screen', async () => {
    expect(hasPartition(await startWithHistory([31]), 31)).toBe(true);
  });

  test('days older than 30 days are pruned after launch', async () => {
    const app = await startWithHistory([31, 30]);

    await jest.advanceTimersByTimeAsync(PRUNE_DELAY_MS);

    expect([hasPartition(app, 31), hasPartition(app, 30)]).toEqual([false, true]);
  });

  test('a day is pruned when it expires while the app stays open', async () => {
    const app = await startWithHistory([30]);

    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(hasPartition(app, 30)).toBe(false);
  });

  test('shortening the retention prunes at once', async () => {
    const app = await startWithHistory([8, 6]);

    await app.stores.history.setRetentionDays(7);

    expect([hasPartition(app, 8), hasPartition(app, 6)]).toEqual([false, true]);
  });

  test('a damaged setting does not prune to the default, even after a relaunch', async () => {
    const app = await startWithHistory([60], { historyRetention: 'damaged' });
    await jest.advanceTimersByTimeAsync(PRUNE_DELAY_MS);

    await app.relaunch();
    await jest.advanceTimersByTimeAsync(PRUNE_DELAY_MS);

    expect(hasPartition(app, 60)).toBe(true);
  });

  test('nothing is pruned while the setting cannot be read', async () => {
    const app = await startWithHistory([60]);

    app.fakes.keyValueStorage.failReads((key) => key === 'historyRetention');
    await app.relaunch();
    await jest.advanceTimersByTimeAsync(PRUNE_DELAY_MS);

    expect(hasPartition(app, 60)).toBe(true);
  });
});

import { DAY_MS, SECOND_MS } from './durations';
import {
  appendToPartition,
  formatPartitionKey,
  MAX_PARTITION_READINGS,
  parsePartition,
  parsePartitionKey,
  serializePartition,
} from './partitions';

test('a partition round-trips through its stored text', () => {
  const readings = [{ timeMs: 3 * DAY_MS + 90 * SECOND_MS, value: -20.6 }];

  expect(parsePartition(3, serializePartition(3, readings))).toEqual(readings);
});

test('a key round-trips when the series id contains the separator', () => {
  const partitionId = { seriesId: 'bridge:12', dayNumber: 20_828 };

  expect(parsePartitionKey(formatPartitionKey(partitionId))).toEqual(partitionId);
});

test.each(['favorites', 'historySeries', 'recovery:history:sensor:20828:1'])(
  '%s is not a partition key',
  (key) => expect(parsePartitionKey(key)).toBeNull(),
);

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a newer version', '{"version":2,"data":{"seconds":[],"values":[]}}'],
  ['unequal columns', '{"version":1,"data":{"seconds":[1],"values":[]}}'],
  ['a null value', '{"version":1,"data":{"seconds":[1],"values":[null]}}'],
])('rejects a partition with %s', (_, text) => {
  expect(parsePartition(0, text)).toBeNull();
});

test('an append after the clock moved backward keeps the readings sorted', () => {
  const readings = appendToPartition([{ timeMs: 9, value: 1 }], [{ timeMs: 4, value: 2 }]);

  expect(readings.map(({ timeMs }) => timeMs)).toEqual([4, 9]);
});

describe('a sensor that reports every second for a day', () => {
  const readings = Array.from({ length: 86_400 }, (_, index) => ({
    timeMs: index * SECOND_MS,
    value: index === 40_007 ? 99 : 20 + Math.sin(index),
  }));

  test('fills no more than the partition limit', () => {
    expect(appendToPartition([], readings).length).toBeLessThanOrEqual(MAX_PARTITION_READINGS);
  });

  test('keeps a one-second spike', () => {
    expect(appendToPartition([], readings)).toContainEqual(readings[40_007]);
  });
});

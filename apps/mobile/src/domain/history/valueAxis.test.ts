import fc from 'fast-check';

import { COUNT_AXIS_LIMITS, getAxisLimits, getValueTicks } from './valueAxis';

test('chooses round ticks around the readings', () => {
  expect(getValueTicks(18.8, 22.9, getAxisLimits('temperature'))).toEqual([18, 20, 22, 24]);
});

test('extends the axis of a nearly constant reading to the minimum extent', () => {
  expect(getValueTicks(21.5, 21.6, getAxisLimits('temperature'))).toEqual([20, 21, 22, 23, 24]);
});

test('does not extend humidity past 100%', () => {
  expect(getValueTicks(99, 100, getAxisLimits('humidity'))).toEqual([90, 95, 100]);
});

test('does not extend a count below zero', () => {
  expect(getValueTicks(0, 0, COUNT_AXIS_LIMITS)).toEqual([0, 1, 2, 3, 4]);
});

test('covers any readings with at most six ticks', () => {
  const valueArbitrary = fc.integer({ min: -1e7, max: 1e7 }).map((value) => value / 100);
  const property = fc.property(valueArbitrary, valueArbitrary, (first, second) => {
    const [min, max] = [Math.min(first, second), Math.max(first, second)];
    const ticks = getValueTicks(min, max, getAxisLimits('humidity'));
    return Math.min(...ticks) <= min && Math.max(...ticks) >= max && ticks.length <= 6;
  });
  fc.assert(property, { seed: 5 });
});

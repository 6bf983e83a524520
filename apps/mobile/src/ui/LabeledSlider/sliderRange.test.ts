import { getAdjustedValue, getTrackFraction } from './sliderRange';

const PERCENT = { min: 0, max: 100, step: 1 };

test('a value outside the range is drawn at the end of the track', () => {
  expect(getTrackFraction(140, PERCENT)).toBe(1);
});

test('an empty range draws the thumb at the start', () => {
  expect(getTrackFraction(5, { min: 5, max: 5, step: 1 })).toBe(0);
});

test('an adjustment moves by a tenth of the range', () => {
  expect(getAdjustedValue(70, -1, PERCENT)).toBe(60);
});

test('an adjustment moves by at least one step', () => {
  expect(getAdjustedValue(25, 1, { ...PERCENT, step: 25 })).toBe(50);
});

test('an adjustment stops at the end of the range', () => {
  expect(getAdjustedValue(95, 1, PERCENT)).toBe(100);
});

import { getTileColumnCount, splitIntoRows } from './tileColumns';

test.each([
  { containerWidth: 0, expectedCount: 2 },
  { containerWidth: 280, expectedCount: 2 },
  { containerWidth: 400, expectedCount: 2 },
  { containerWidth: 574, expectedCount: 3 },
  { containerWidth: 1160, expectedCount: 4 },
])(
  'a container of $containerWidth pt has $expectedCount columns',
  ({ containerWidth, expectedCount }) => {
    expect(getTileColumnCount(containerWidth, false)).toBe(expectedCount);
  },
);

test('a phone has one column at the largest text sizes', () => {
  expect(getTileColumnCount(400, true)).toBe(1);
});

test('the last row holds the remaining items', () => {
  expect(splitIntoRows(['a', 'b', 'c'], 2)).toEqual([['a', 'b'], ['c']]);
});

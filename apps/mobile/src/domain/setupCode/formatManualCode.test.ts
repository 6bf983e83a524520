import { formatManualCode } from './formatManualCode';

it.each([
  ['03145154', '031-45-154'],
  ['34970112332', '3497-011-2332'],
  ['745492075300001000013', '7454-920-7530\n0001-000-01-3'],
])('groups %s as on its label', (manualCode, expected) => {
  expect(formatManualCode(manualCode)).toBe(expected);
});

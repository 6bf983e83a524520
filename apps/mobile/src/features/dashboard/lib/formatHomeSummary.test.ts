import { createI18n } from '@/i18n/createI18n';

import { formatHomeSummary, type HomeSummary } from './formatHomeSummary';

const { t } = createI18n();

const SECURE_HOME: HomeSummary = {
  accessoryCount: 9,
  lightCount: 6,
  litLightCount: 4,
  lockCount: 2,
  areAllLocked: true,
  jammedLockCount: 0,
  unlockedLockCount: 0,
  openGarageDoorCount: 0,
};

test.each<[string, Partial<HomeSummary>]>([
  ['4 lights on, doors locked', {}],
  ['1 light on, door locked', { litLightCount: 1, lockCount: 1 }],
  ['Lights off, 2 doors unlocked', { litLightCount: 0, areAllLocked: false, unlockedLockCount: 2 }],
  ['4 lights on, 1 lock jammed', { areAllLocked: false, jammedLockCount: 1 }],
  ['4 lights on, garage open', { openGarageDoorCount: 1 }],
  ['Doors locked', { lightCount: 0, litLightCount: 0 }],
  ['9 accessories', { lightCount: 0, litLightCount: 0, lockCount: 0, areAllLocked: false }],
])('formats "%s"', (expectedSentence, changes) => {
  expect(formatHomeSummary({ ...SECURE_HOME, ...changes }, t)).toBe(expectedSentence);
});

import type { TFunction } from 'i18next';

import type { DoorSummary } from '@/domain/summary/doors';

export interface HomeSummary extends DoorSummary {
  accessoryCount: number;
  lightCount: number;
  litLightCount: number;
  lockCount: number;
}

/** One sentence on the lights and doors, or the number of accessories if it can name neither. */
export function formatHomeSummary(summary: HomeSummary, t: TFunction): string {
  const { jammedLockCount, unlockedLockCount, openGarageDoorCount } = summary;
  const sentence = [
    summary.lightCount > 0 && t('rooms.lightsOn', { count: summary.litLightCount }),
    jammedLockCount > 0 && t('dashboard.summary.locksJammed', { count: jammedLockCount }),
    unlockedLockCount > 0 && t('dashboard.summary.doorsUnlocked', { count: unlockedLockCount }),
    summary.areAllLocked &&
      openGarageDoorCount === 0 &&
      t('dashboard.summary.doorsLocked', { count: summary.lockCount }),
    openGarageDoorCount > 0 && t('dashboard.summary.garageOpen', { count: openGarageDoorCount }),
  ]
    .filter(Boolean)
    .join(', ');

  return sentence === ''
    ? t('rooms.accessoryCount', { count: summary.accessoryCount })
    : sentence.charAt(0).toUpperCase() + sentence.slice(1);
}

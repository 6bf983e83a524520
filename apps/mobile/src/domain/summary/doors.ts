import { getControlState } from '@/domain/control/controlRules';
import type { Control } from '@/domain/control/types';
import type { HomeValueSource } from '@/domain/value/ValueSource';

export interface DoorSummary {
  jammedLockCount: number;
  unlockedLockCount: number;
  openGarageDoorCount: number;
  /** False when there is no lock, and when any lock's state is not known to be locked. */
  areAllLocked: boolean;
}

/** Leaves out an accessory that does not respond, since its values can be stale. */
export function summarizeDoors(
  locks: Control[],
  garageDoors: Control[],
  values: HomeValueSource,
): DoorSummary {
  let lockedCount = 0;
  let jammedLockCount = 0;
  let unlockedLockCount = 0;
  for (const lock of locks) {
    if (!values.isResponding(lock.accessoryId)) continue;
    const { status } = getControlState(lock, values);
    if (status === 'locked') lockedCount += 1;
    else if (status === 'jammed') jammedLockCount += 1;
    else if (status === 'unlocked' || status === 'unlocking') unlockedLockCount += 1;
  }
  const openGarageDoorCount = garageDoors.filter(
    (door) => values.isResponding(door.accessoryId) && getControlState(door, values).isActive,
  ).length;
  const areAllLocked = locks.length > 0 && lockedCount === locks.length;
  return { jammedLockCount, unlockedLockCount, openGarageDoorCount, areAllLocked };
}

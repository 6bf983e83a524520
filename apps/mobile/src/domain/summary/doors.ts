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

export function summarizeDoors(
  locks: Control[],
  garageDoors: Control[],
  values: HomeValueSource,
): DoorSummary {
  const getStates = (controls: Control[]) =>
    controls
      .filter((control) => values.isResponding(control.accessoryId))
      .map((control) => getControlState(control, values));
  const lockStates = getStates(locks);
  const countLocks = (...statuses: string[]): number =>
    lockStates.filter(({ status }) => statuses.includes(status)).length;

  return {
    jammedLockCount: countLocks('jammed'),
    unlockedLockCount: countLocks('unlocked', 'unlocking'),
    openGarageDoorCount: getStates(garageDoors).filter(({ isActive }) => isActive).length,
    areAllLocked: locks.length > 0 && countLocks('locked') === locks.length,
  };
}

import { CONTROL_DEFINITIONS } from '@/domain/control/controlDefinitions';
import type { Control } from '@/domain/control/types';
import { DoorState } from '@/domain/hap/enumValues';
import type { CharacteristicValue } from '@/domain/home/types';
import { isValueMatch } from '@/domain/value/isValueMatch';
import { createTimerMap } from '@/store/async/createTimerMap';

/** A blind that has reported progress, and then nothing for this long, has stopped. */
const PROGRESS_TIMEOUT_MS = 10_000;

/**
 * Tracks which motors and bolts are moving. The difference between a target and a current value
 * cannot tell: a lock is turned by hand, and a blind stops short with no further event.
 */
export interface TravelTracker {
  isMoving: (serviceId: string) => boolean;
  /** Call when the control's target changes. Does nothing if it is at that target already. */
  startTravel: (control: Control) => void;
  /** Call when the control's current value changes. */
  recordProgress: (control: Control) => void;
  stopTravel: (serviceId: string) => void;
  stopAll: () => void;
}

export function createTravelTracker(
  getValue: (characteristicId: string) => CharacteristicValue,
  onTimeout: () => void,
): TravelTracker {
  const timers = createTimerMap();

  function hasArrived({ characteristics: { current, target } }: Control): boolean {
    if (!current || !target) return true;
    return isValueMatch(target, getValue(current.id), Number(getValue(target.id)));
  }

  /** Whether the current value is one that the control passes through on its way. */
  function isIntermediate({ kind, characteristics: { current } }: Control): boolean {
    if (kind !== 'garageDoor') return CONTROL_DEFINITIONS[kind].category === 'blind';
    const doorState = current && getValue(current.id);
    return doorState === DoorState.opening || doorState === DoorState.closing;
  }

  return {
    isMoving: (serviceId) => timers.has(serviceId),
    startTravel(control) {
      const { travelTimeoutMs } = CONTROL_DEFINITIONS[control.kind];
      if (travelTimeoutMs === undefined || hasArrived(control)) timers.cancel(control.serviceId);
      else timers.start(control.serviceId, travelTimeoutMs, onTimeout);
    },
    recordProgress(control) {
      if (timers.has(control.serviceId) && !hasArrived(control) && isIntermediate(control)) {
        timers.start(control.serviceId, PROGRESS_TIMEOUT_MS, onTimeout);
      } else {
        timers.cancel(control.serviceId);
      }
    },
    stopTravel: (serviceId) => timers.cancel(serviceId),
    stopAll: () => timers.cancelAll(),
  };
}

import { getControlState } from '@/domain/control/controlRules';
import type { Control, ControlState } from '@/domain/control/types';
import { useLiveValues } from '@/store/hooks';

interface LiveControlState extends ControlState {
  isResponding: boolean;
  /** The accessory is not responding and no write is being tried, so the state is the last known. */
  isStale: boolean;
}

export function useLiveControlState(control: Control): LiveControlState {
  return useLiveValues((values) => {
    const isResponding = values.isResponding(control.accessoryId);
    const isStale =
      !isResponding &&
      !Object.values(control.characteristics).some(({ id }) => values.isPending(id));
    return { ...getControlState(control, values), isResponding, isStale };
  });
}

import { router } from 'expo-router';

import { getControlState, getTapWrite } from '@/domain/control/controlRules';
import type { Control } from '@/domain/control/types';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useHaptics } from '@/hooks/useHaptics';
import { useStores } from '@/store/contexts';

import type { FormatContext } from './formatContext';
import { formatControlName, formatControlState } from './formatControl';
import { useControlWriter } from './useControlWriter';

interface TileActions {
  /** Toggles the control, or opens its detail screen if it has no toggle. */
  activateTile: () => void;
  openDetail: () => void;
}

export function useTileActions(control: Control, context: FormatContext): TileActions {
  const { live } = useStores().values;
  const writeControl = useControlWriter();
  const announce = useAnnounce();
  const { playImpact } = useHaptics();

  function openDetail(): void {
    router.push({ pathname: '/accessory/[serviceId]', params: { serviceId: control.serviceId } });
  }

  function announceState(): void {
    const stateText = formatControlState(control, getControlState(control, live), context);
    announce(`${formatControlName(control, context.t)}, ${stateText}`);
  }

  function activateTile(): void {
    const write = getTapWrite(control, getControlState(control, live));
    if (!write) return openDetail();
    playImpact();
    void writeControl([write]).then((isAccepted) => {
      if (isAccepted) announceState();
    });
  }

  return { activateTile, openDetail };
}

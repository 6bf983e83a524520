import { createStore, type StoreApi } from 'zustand';

import { getAccessoryIds } from '@/domain/home/HomeIndex';
import type { CharacteristicWrite } from '@/domain/home/types';
import { findSensitiveActions, type SensitiveAction } from '@/domain/write/sensitiveActions';
import type { AccessoryOutcome } from '@/domain/write/types';
import type { EntitlementStore } from '@/store/entitlement/createEntitlementStore';
import type { HomeStructureStore } from '@/store/home/createHomeStructureStore';

/** What the user is confirming, when it is not a direct write. */
export type ConfirmationSubject = { type: 'scene'; name: string } | { type: 'automation' };

export type ControlPrompt =
  | { type: 'paywall' }
  | { type: 'confirmation'; actions: SensitiveAction[]; subject?: ConfirmationSubject };

export type WriteAuthorization =
  | { status: 'blocked' | 'declined' }
  /** The caller must call `reportOutcomes` once: it settles the choice of the free accessory. */
  | { status: 'granted'; reportOutcomes: (outcomes: AccessoryOutcome[]) => void };

export interface WriteAuthorizer {
  /** One root component shows the prompt, and answers it with `answerPrompt`. */
  state: StoreApi<{ prompt: ControlPrompt | null }>;
  /** Applies the control gate, then asks before anything unlocks, opens or disarms. */
  authorizeWrites: (
    writes: CharacteristicWrite[],
    subject?: ConfirmationSubject,
  ) => Promise<WriteAuthorization>;
  answerPrompt: (isConfirmed: boolean) => void;
  showPaywall: () => void;
}

export function createWriteAuthorizer(
  home: HomeStructureStore,
  entitlement: EntitlementStore,
): WriteAuthorizer {
  const state = createStore<{ prompt: ControlPrompt | null }>(() => ({ prompt: null }));
  let resolveAnswer: ((isConfirmed: boolean) => void) | null = null;

  function answerPrompt(isConfirmed: boolean): void {
    resolveAnswer?.(isConfirmed);
    resolveAnswer = null;
    state.setState({ prompt: null });
  }

  /** Declines the open prompt, so that an answer can only apply to the prompt on screen. */
  function showPrompt(prompt: ControlPrompt): Promise<boolean> {
    resolveAnswer?.(false);
    return new Promise((resolve) => {
      resolveAnswer = resolve;
      state.setState({ prompt });
    });
  }

  const showPaywall = (): void => void showPrompt({ type: 'paywall' });

  return {
    state,
    answerPrompt,
    showPaywall,
    async authorizeWrites(writes, subject) {
      const accessoryIds = getAccessoryIds(home.getIndex(), writes);
      const actions = findSensitiveActions(home.getIndex(), writes);
      if (actions.length > 0 && entitlement.checkGate(accessoryIds) !== 'blocked') {
        const isConfirmed = await showPrompt({ type: 'confirmation', actions, subject });
        if (!isConfirmed) return { status: 'declined' };
      }
      const reportOutcomes = entitlement.passGate(accessoryIds);
      if (reportOutcomes) return { status: 'granted', reportOutcomes };
      showPaywall();
      return { status: 'blocked' };
    },
  };
}

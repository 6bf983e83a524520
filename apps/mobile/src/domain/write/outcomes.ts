import { groupBy } from '@/domain/collection/groupBy';
import { getHomeErrorReason, isNoResponseReason } from '@/domain/home/HomeError';
import type { CharacteristicWrite, SceneAction } from '@/domain/home/types';

import type { AccessoryOutcome, WriteOutcome } from './types';

const SEVERITIES: Record<WriteOutcome['status'], number> = {
  succeeded: 0,
  skipped: 1,
  refused: 2,
  timedOut: 3,
};

export function createErrorOutcome(error: unknown): WriteOutcome {
  const reason = getHomeErrorReason(error);
  return { status: isNoResponseReason(reason) ? 'timedOut' : 'refused', reason };
}

/** Reduces the outcomes of single writes to the most severe one for each accessory. */
export function mergeOutcomes(outcomes: AccessoryOutcome[]): AccessoryOutcome[] {
  return [...groupBy(outcomes, (outcome) => outcome.accessoryId).values()].map((group) =>
    group.reduce((worst, outcome) =>
      SEVERITIES[outcome.status] > SEVERITIES[worst.status] ? outcome : worst,
    ),
  );
}

export function convertActionsToWrites(actions: SceneAction[]): CharacteristicWrite[] {
  return actions.map(({ characteristicId, targetValue }) => ({
    characteristicId,
    value: targetValue,
  }));
}

import { groupBy } from '@/domain/collection/groupBy';
import { isFailedOutcome, mergeSceneOutcomes, type SceneOutcome } from '@/domain/scene/sceneReport';
import type { SceneTarget } from '@/domain/scene/sceneTargets';
import type { CoreStores } from '@/store/createCoreStores';

import { verifyAccessory, type RunProgress } from './verifyAccessory';

/** The further time that a garage door gets to arrive, after the run's deadline. */
const ARRIVAL_TIMEOUT_MS = 35_000;

export function filterTargets(targets: SceneTarget[], outcomes: SceneOutcome[]): SceneTarget[] {
  const accessoryIds = new Set(outcomes.map(({ accessoryId }) => accessoryId));
  return targets.filter(({ accessoryId }) => accessoryIds.has(accessoryId));
}

/** Reads all the accessories of `targets` in parallel, until the run's deadline. */
export function verifyTargets(
  stores: CoreStores,
  targets: SceneTarget[],
  run: RunProgress,
  onProgress?: (fraction: number) => void,
): Promise<SceneOutcome[]> {
  const groups = [...groupBy(targets, ({ accessoryId }) => accessoryId)];
  let finishedCount = 0;
  return Promise.all(
    groups.map(async ([accessoryId, accessoryTargets]) => {
      const status = await verifyAccessory(stores, accessoryId, accessoryTargets, run);
      if (status !== 'moving') finishedCount += 1;
      onProgress?.(finishedCount / groups.length);
      return { accessoryId, status };
    }),
  );
}

/**
 * Verifies each `moving` outcome until it arrives or fails, so that a run never succeeds with a
 * garage door half open. Returns `outcomes` unchanged if one has failed, to report it on time.
 */
export async function waitForArrivals(
  stores: CoreStores,
  targets: SceneTarget[],
  run: RunProgress,
  outcomes: SceneOutcome[],
): Promise<SceneOutcome[]> {
  if (outcomes.some(isFailedOutcome)) return outcomes;
  const movingOutcomes = outcomes.filter(({ status }) => status === 'moving');
  const finalOutcomes = await verifyTargets(stores, filterTargets(targets, movingOutcomes), {
    ...run,
    deadline: Date.now() + ARRIVAL_TIMEOUT_MS,
  });
  return mergeSceneOutcomes(
    outcomes,
    finalOutcomes.map(({ accessoryId, status }) => ({
      accessoryId,
      status: status === 'moving' ? 'notReached' : status,
    })),
  );
}

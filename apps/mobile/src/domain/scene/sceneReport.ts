import type { MechanicalFault } from './sceneTargets';

/** `moving` means that the target was accepted, and the accessory has neither arrived nor failed. */
export type SceneOutcomeStatus =
  'reached' | 'moving' | 'notReached' | 'noResponse' | MechanicalFault;

export interface SceneOutcome {
  accessoryId: string;
  status: SceneOutcomeStatus;
}

/** What a run did, established by reading each accessory back. */
export interface SceneReport {
  sceneId: string;
  sceneName: string;
  outcomes: SceneOutcome[];
  /** The platform reported an error, and the scene has actions that cannot be read back. */
  hasUnverifiedFailure: boolean;
}

export function isFailedOutcome({ status }: SceneOutcome): boolean {
  return status !== 'reached' && status !== 'moving';
}

export function isReportSuccessful({ outcomes, hasUnverifiedFailure }: SceneReport): boolean {
  return !hasUnverifiedFailure && outcomes.every(({ status }) => status === 'reached');
}

/** Replaces each of `outcomes` for which `newOutcomes` has the same accessory. */
export function mergeSceneOutcomes(
  outcomes: SceneOutcome[],
  newOutcomes: SceneOutcome[],
): SceneOutcome[] {
  return outcomes.map(
    (outcome) =>
      newOutcomes.find(({ accessoryId }) => accessoryId === outcome.accessoryId) ?? outcome,
  );
}

import type { MechanicalFault } from './sceneTargets';

export type SceneOutcomeStatus = 'reached' | 'notReached' | 'noResponse' | MechanicalFault;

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

export function getFailedOutcomes({ outcomes }: SceneReport): SceneOutcome[] {
  return outcomes.filter(({ status }) => status !== 'reached');
}

export function isReportSuccessful(report: SceneReport): boolean {
  return !report.hasUnverifiedFailure && getFailedOutcomes(report).length === 0;
}

export function mergeRetryOutcomes(report: SceneReport, retried: SceneOutcome[]): SceneReport {
  const outcomes = report.outcomes.map(
    (outcome) => retried.find(({ accessoryId }) => accessoryId === outcome.accessoryId) ?? outcome,
  );
  return { ...report, outcomes };
}

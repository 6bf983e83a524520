import { createStore, type StoreApi } from 'zustand';

import { groupBy } from '@/domain/collection/groupBy';
import type { Scene } from '@/domain/home/types';
import {
  getFailedOutcomes,
  isReportSuccessful,
  mergeRetryOutcomes,
  type SceneOutcome,
  type SceneReport,
} from '@/domain/scene/sceneReport';
import {
  convertTargetToWrite,
  getMechanicalFault,
  resolveSceneTargets,
  type SceneTarget,
} from '@/domain/scene/sceneTargets';
import type { AccessoryOutcome } from '@/domain/write/types';
import type { StoreDependencies } from '@/platform/AppDependencies';
import { RESPONSE_TIMEOUT_MS, withTimeout } from '@/store/async/withTimeout';
import type { CoreStores } from '@/store/createCoreStores';

import { authorizeActions } from './authorizeActions';
import { verifyAccessory, type RunProgress } from './verifyAccessory';

/** One dead accessory delays the platform's answer, so the read-back starts without it. */
const ANSWER_TIMEOUT_MS = 2_000;
/** The writes of a retry have been acknowledged, so this covers only the travel of a bolt. */
const RETRY_READ_BACK_TIMEOUT_MS = 5_000;

type SceneRunResult =
  | { status: 'completed'; report: SceneReport }
  /** `superseded`: a later scene set some of the same accessories, and none of the rest failed. */
  | { status: 'blocked' | 'declined' | 'notFound' | 'alreadyRunning' | 'superseded' };

export interface SceneRunner {
  /** The fraction of accessories with an outcome, by the id of each running scene. */
  runState: StoreApi<Record<string, number>>;
  /** Runs the scene and reads it back, both within the one response timeout. Never rejects. */
  runScene: (sceneId: string) => Promise<SceneRunResult>;
  /** Writes the targets of the failed accessories again, and resolves with the updated report. */
  retryFailures: (report: SceneReport) => Promise<SceneReport>;
}

/** An accessory that gave no answer or reported a fault can still have received its write. */
function convertToWriteOutcome({ accessoryId, status }: SceneOutcome): AccessoryOutcome {
  if (status === 'notReached') return { accessoryId, status: 'refused', reason: 'sceneFailed' };
  return status === 'noResponse'
    ? { accessoryId, status: 'timedOut', reason: 'unreachable' }
    : { accessoryId, status: 'succeeded' };
}

export function createSceneRunner(
  { homeGateway }: StoreDependencies,
  stores: CoreStores,
): SceneRunner {
  const { home, values, control } = stores;
  const runState = createStore<Record<string, number>>(() => ({}));
  /** For each characteristic, the scene that was last sent to it. */
  const latestSceneIds = new Map<string, string>();

  function findFaultyAccessoryIds(targets: SceneTarget[]): Set<string> {
    const faultyTargets = targets.filter((target) => getMechanicalFault(target, values.live));
    return new Set(faultyTargets.map(({ accessoryId }) => accessoryId));
  }

  function verifyTargets(
    targets: SceneTarget[],
    run: RunProgress,
    onProgress?: (fraction: number) => void,
  ): Promise<SceneOutcome[]> {
    const groups = [...groupBy(targets, ({ accessoryId }) => accessoryId)];
    let finishedCount = 0;
    return Promise.all(
      groups.map(async ([accessoryId, accessoryTargets]) => {
        const status = await verifyAccessory(stores, accessoryId, accessoryTargets, run);
        finishedCount += 1;
        onProgress?.(finishedCount / groups.length);
        return { accessoryId, status };
      }),
    );
  }

  async function sendAndVerify(scene: Scene, targets: SceneTarget[]): Promise<SceneReport> {
    const run: RunProgress = {
      deadline: Date.now() + RESPONSE_TIMEOUT_MS,
      answer: null,
      faultyAccessoryIds: findFaultyAccessoryIds(targets),
    };
    const recordAnswer = (isSuccess: boolean): void => {
      run.answer = { time: Date.now(), isSuccess };
    };
    const request = withTimeout(homeGateway.runScene(scene.id)).then(
      () => recordAnswer(true),
      () => recordAnswer(false),
    );
    await withTimeout(request, ANSWER_TIMEOUT_MS).catch(() => undefined);

    const outcomes = await verifyTargets(targets, run, (fraction) =>
      runState.setState({ [scene.id]: fraction }),
    );
    const hasUnverifiedActions = scene.unsupportedActionCount > 0 || targets.length === 0;
    if (hasUnverifiedActions) await request;
    const hasUnverifiedFailure = hasUnverifiedActions && !run.answer?.isSuccess;
    return { sceneId: scene.id, sceneName: scene.name, outcomes, hasUnverifiedFailure };
  }

  /** The read-back says nothing about an accessory that a later scene has set since. */
  function omitSupersededOutcomes(report: SceneReport, targets: SceneTarget[]): SceneRunResult {
    const supersededIds = new Set(
      targets
        .filter(({ characteristic }) => latestSceneIds.get(characteristic.id) !== report.sceneId)
        .map(({ accessoryId }) => accessoryId),
    );
    const outcomes = report.outcomes.filter(({ accessoryId }) => !supersededIds.has(accessoryId));
    const remainingReport = { ...report, outcomes };
    return supersededIds.size > 0 && isReportSuccessful(remainingReport)
      ? { status: 'superseded' }
      : { status: 'completed', report: remainingReport };
  }

  async function runScene(sceneId: string): Promise<SceneRunResult> {
    const scene = home.getIndex().scenesById.get(sceneId);
    if (!scene) return { status: 'notFound' };
    if (sceneId in runState.getState()) return { status: 'alreadyRunning' };
    const authorization = await authorizeActions(stores, scene, {
      type: 'scene',
      name: scene.name,
    });
    if (authorization.status !== 'granted') return { status: authorization.status };

    const targets = resolveSceneTargets(home.getIndex(), scene.actions);
    targets.forEach(({ characteristic }) => latestSceneIds.set(characteristic.id, sceneId));
    runState.setState({ [sceneId]: 0 });
    const report = await sendAndVerify(scene, targets);
    runState.setState(({ [sceneId]: _fraction, ...otherRuns }) => otherRuns, true);
    authorization.reportOutcomes(report.outcomes.map(convertToWriteOutcome));
    return omitSupersededOutcomes(report, targets);
  }

  async function retryFailures(report: SceneReport): Promise<SceneReport> {
    const index = home.getIndex();
    const failedIds = new Set(getFailedOutcomes(report).map(({ accessoryId }) => accessoryId));
    const actions = index.scenesById.get(report.sceneId)?.actions ?? [];
    const targets = resolveSceneTargets(index, actions).filter(({ accessoryId }) =>
      failedIds.has(accessoryId),
    );
    const faultyAccessoryIds = findFaultyAccessoryIds(targets);
    const { outcomes } = await control.writeCharacteristics(targets.map(convertTargetToWrite));

    const writeFailures = outcomes
      .filter(({ status }) => status !== 'succeeded')
      .map(({ accessoryId, status }): SceneOutcome => {
        return { accessoryId, status: status === 'timedOut' ? 'noResponse' : 'notReached' };
      });
    const acknowledgedTargets = targets.filter(({ accessoryId }) =>
      outcomes.some((other) => other.accessoryId === accessoryId && other.status === 'succeeded'),
    );
    const verifiedOutcomes = await verifyTargets(acknowledgedTargets, {
      deadline: Date.now() + RETRY_READ_BACK_TIMEOUT_MS,
      answer: { time: Date.now(), isSuccess: true },
      faultyAccessoryIds,
    });
    return mergeRetryOutcomes(report, [...writeFailures, ...verifiedOutcomes]);
  }

  return { runState, runScene, retryFailures };
}

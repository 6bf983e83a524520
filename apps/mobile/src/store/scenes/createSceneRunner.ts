import { createStore, type StoreApi } from 'zustand';

import type { Scene } from '@/domain/home/types';
import {
  isFailedOutcome,
  isReportSuccessful,
  mergeSceneOutcomes,
  type SceneOutcome,
  type SceneReport,
} from '@/domain/scene/sceneReport';
import {
  convertTargetToWrite,
  getMechanicalFault,
  resolveSceneTargets,
  type SceneTarget,
} from '@/domain/scene/sceneTargets';
import { createErrorOutcome } from '@/domain/write/outcomes';
import type { AccessoryOutcome, WriteOutcome } from '@/domain/write/types';
import type { StoreDependencies } from '@/platform/AppDependencies';
import { RESPONSE_TIMEOUT_MS, withTimeout } from '@/store/async/withTimeout';
import type { CoreStores } from '@/store/createCoreStores';

import { authorizeActions } from './authorizeActions';
import type { RunProgress } from './verifyAccessory';
import { filterTargets, verifyTargets, waitForArrivals } from './verifyTargets';

/** One dead accessory delays the platform's answer, so the read-back starts without it. */
const ANSWER_TIMEOUT_MS = 2_000;
/** The writes of a retry have been acknowledged, so this covers only the travel of a bolt. */
const RETRY_READ_BACK_TIMEOUT_MS = 5_000;

/** The status that each result of a retried write has before the read-back. */
const RETRY_STATUSES = {
  succeeded: 'moving',
  skipped: 'notReached',
  refused: 'notReached',
  timedOut: 'noResponse',
} as const;

type SceneRunResult =
  | { status: 'completed'; report: SceneReport }
  | { status: 'blocked' | 'declined' | 'notFound' | 'alreadyRunning' }
  /** A later scene set some of the same accessories, and none of the rest failed. */
  | { status: 'superseded' }
  /** The app left the foreground, which fails or suspends the read-back. */
  | { status: 'interrupted' };

export interface SceneRunner {
  /** The fraction of accessories with an outcome, by the id of each running scene. */
  runState: StoreApi<Record<string, number>>;
  /** Runs the scene and reads it back within one timeout, or until its garage door arrives. Never rejects. */
  runScene: (sceneId: string) => Promise<SceneRunResult>;
  /** Writes the targets of the failed accessories again, and resolves with the updated report. */
  retryFailures: (report: SceneReport) => Promise<SceneReport>;
}

/** Only the platform's answer shows whether an accessory that missed its target got the write. */
function convertToWriteOutcome(
  { accessoryId, status }: SceneOutcome,
  { answer }: RunProgress,
): AccessoryOutcome {
  if (status !== 'notReached' && status !== 'noResponse')
    return { accessoryId, status: 'succeeded' };
  return { accessoryId, ...(answer?.outcome ?? { status: 'timedOut', reason: 'timedOut' }) };
}

export function createSceneRunner(
  { homeGateway, appLifecycle }: StoreDependencies,
  stores: CoreStores,
): SceneRunner {
  const { home, values, reader, control } = stores;
  const runState = createStore<Record<string, number>>(() => ({}));
  /** For each characteristic, the scene that was last sent to it. */
  const latestSceneIds = new Map<string, string>();

  function findFaultyAccessoryIds(targets: SceneTarget[]): Set<string> {
    const faultyTargets = targets.filter((target) => getMechanicalFault(target, values.live));
    return new Set(faultyTargets.map(({ accessoryId }) => accessoryId));
  }

  async function sendAndVerify(
    scene: Scene,
    targets: SceneTarget[],
    run: RunProgress,
  ): Promise<SceneReport> {
    const request = homeGateway.runScene(scene.id);
    const answerRequest = withTimeout(request)
      .then((): WriteOutcome => ({ status: 'succeeded' }), createErrorOutcome)
      .then((outcome) => {
        run.answer = { time: Date.now(), outcome };
      });
    await withTimeout(answerRequest, ANSWER_TIMEOUT_MS).catch(() => undefined);

    const firstOutcomes = await verifyTargets(stores, targets, run, (fraction) =>
      runState.setState({ [scene.id]: fraction }),
    );
    if (!run.answer || run.answer.outcome.status === 'timedOut') {
      // Writes can still be applied after the read-back, and the platform does not echo them.
      const accessoryIds = firstOutcomes.map(({ accessoryId }) => accessoryId);
      void Promise.allSettled([request]).then(() => reader.queueRefresh(accessoryIds));
    }

    const outcomes = await waitForArrivals(stores, targets, run, firstOutcomes);
    const hasUnverifiedActions = scene.unsupportedActionCount > 0 || targets.length === 0;
    if (hasUnverifiedActions) await answerRequest;
    const hasUnverifiedFailure = hasUnverifiedActions && run.answer?.outcome.status !== 'succeeded';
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
    const run: RunProgress = {
      deadline: Date.now() + RESPONSE_TIMEOUT_MS,
      answer: null,
      faultyAccessoryIds: findFaultyAccessoryIds(targets),
    };
    let isInterrupted = false;
    const unsubscribe = appLifecycle.subscribe((event) => {
      if (event === 'backgrounded') isInterrupted = true;
    });
    const report = await sendAndVerify(scene, targets, run);
    unsubscribe();
    runState.setState(({ [sceneId]: _fraction, ...otherRuns }) => otherRuns, true);
    authorization.reportOutcomes(
      report.outcomes.map((outcome) => convertToWriteOutcome(outcome, run)),
    );
    if (isInterrupted && !isReportSuccessful(report)) return { status: 'interrupted' };
    return omitSupersededOutcomes(report, targets);
  }

  async function retryFailures(report: SceneReport): Promise<SceneReport> {
    const index = home.getIndex();
    const actions = index.scenesById.get(report.sceneId)?.actions ?? [];
    const targets = resolveSceneTargets(index, actions);
    const failedTargets = filterTargets(targets, report.outcomes.filter(isFailedOutcome));
    const faultyAccessoryIds = findFaultyAccessoryIds(failedTargets);
    const result = await control.writeCharacteristics(failedTargets.map(convertTargetToWrite));
    if (result.status !== 'completed') return report;

    const writeOutcomes = result.outcomes.map(({ accessoryId, status }) => ({
      accessoryId,
      status: RETRY_STATUSES[status],
    }));
    const sentOutcomes = mergeSceneOutcomes(report.outcomes, writeOutcomes);
    const run: RunProgress = {
      deadline: Date.now() + RETRY_READ_BACK_TIMEOUT_MS,
      answer: { time: Date.now(), outcome: { status: 'succeeded' } },
      faultyAccessoryIds,
    };
    const unverifiedOutcomes = sentOutcomes.filter(({ status }) => status === 'moving');
    const readOutcomes = await verifyTargets(
      stores,
      filterTargets(targets, unverifiedOutcomes),
      run,
    );
    const outcomes = mergeSceneOutcomes(sentOutcomes, readOutcomes);
    return { ...report, outcomes: await waitForArrivals(stores, targets, run, outcomes) };
  }

  return { runState, runScene, retryFailures };
}

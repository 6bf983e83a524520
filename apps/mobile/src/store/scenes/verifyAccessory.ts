import { isNoResponseReason } from '@/domain/home/HomeError';
import type { Characteristic } from '@/domain/home/types';
import type { SceneOutcomeStatus } from '@/domain/scene/sceneReport';
import {
  getMechanicalFault,
  isTargetAccepted,
  isTargetHeld,
  isTravelTarget,
  type SceneTarget,
} from '@/domain/scene/sceneTargets';
import { isReadable } from '@/domain/value/permissions';
import type { ValueSource } from '@/domain/value/ValueSource';
import type { CoreStores } from '@/store/createCoreStores';

const POLL_INTERVAL_MS = 500;
/** The time that a bulb gets to finish its fade, and a bolt or a motor to report a fault. */
const SETTLING_PERIOD_MS = 1_500;

/** A run in progress. Times are epoch milliseconds. */
export interface RunProgress {
  deadline: number;
  /** Null until the platform answers, which one dead accessory can delay past the deadline. */
  answer: { time: number; isSuccess: boolean } | null;
  /** The accessories that reported a fault before the run, which the run can still clear. */
  faultyAccessoryIds: ReadonlySet<string>;
}

/** `travelling` is a lock that has accepted its target, and whose bolt has not arrived. */
type Reading = SceneOutcomeStatus | 'travelling';

function getReadCharacteristics(target: SceneTarget): Characteristic[] {
  const { current, obstruction } =
    (isTravelTarget(target) && target.control?.characteristics) || {};
  return [target.characteristic, current, obstruction].flatMap((characteristic) =>
    characteristic && isReadable(characteristic) ? [characteristic] : [],
  );
}

function canReportFault(target: SceneTarget): boolean {
  const { control } = target;
  return (
    isTravelTarget(target) && (control?.kind === 'lock' || !!control?.characteristics.obstruction)
  );
}

function evaluateTarget(target: SceneTarget, values: ValueSource, run: RunProgress): Reading {
  if (!isReadable(target.characteristic)) return run.answer?.isSuccess ? 'reached' : 'notReached';
  const fault = getMechanicalFault(target, values);
  if (fault) return fault;
  if (!isTargetAccepted(target, values)) return 'notReached';
  // A blind can travel for longer than the timeout, so only a lock must also arrive.
  return target.control?.kind === 'lock' && !isTargetHeld(target, values)
    ? 'travelling'
    : 'reached';
}

async function readAccessory(
  { reader, values }: CoreStores,
  targets: SceneTarget[],
  run: RunProgress,
): Promise<Reading> {
  const timeoutMs = run.deadline - Date.now();
  const results = await Promise.all(
    targets
      .flatMap(getReadCharacteristics)
      .map(({ id }) => reader.readCharacteristic(id, timeoutMs)),
  );
  const failure = results.find((result) => !result.isRead);
  if (failure) return isNoResponseReason(failure.reason) ? 'noResponse' : 'notReached';

  const confirmedValues = { ...values.live, getValue: values.live.getConfirmedValue };
  const readings = targets.map((target) => evaluateTarget(target, confirmedValues, run));
  return readings.find((reading) => reading !== 'reached') ?? 'reached';
}

/** Reads the accessory until its outcome is certain, or until the run's deadline. */
export async function verifyAccessory(
  stores: CoreStores,
  accessoryId: string,
  targets: SceneTarget[],
  run: RunProgress,
): Promise<SceneOutcomeStatus> {
  const startTime = Date.now();
  const hasSettledSince = (time: number): boolean => Date.now() - time >= SETTLING_PERIOD_MS;

  function isFinal(reading: Reading): boolean {
    switch (reading) {
      case 'reached':
        return !targets.some(canReportFault) || hasSettledSince(startTime);
      case 'noResponse':
        return run.answer !== null;
      case 'notReached':
        return run.answer !== null && hasSettledSince(run.answer.time);
      case 'jammed':
      case 'obstructed':
        return !run.faultyAccessoryIds.has(accessoryId);
      case 'travelling':
        return false;
    }
  }

  let reading: Reading;
  let readDurationMs = 0;
  do {
    const readStartTime = Date.now();
    reading = await readAccessory(stores, targets, run);
    readDurationMs = Math.max(readDurationMs, Date.now() - readStartTime);
    // A read that the deadline cut short would report a responsive accessory as dead.
    const hasTimeLeft = run.deadline - Date.now() > POLL_INTERVAL_MS + 2 * readDurationMs;
    if (isFinal(reading) || !hasTimeLeft) break;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  } while (Date.now() < run.deadline);
  return reading === 'travelling' ? 'notReached' : reading;
}

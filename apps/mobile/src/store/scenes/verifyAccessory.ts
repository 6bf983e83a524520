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
import type { WriteOutcome } from '@/domain/write/types';
import { RESPONSE_TIMEOUT_MS } from '@/store/async/withTimeout';
import type { CoreStores } from '@/store/createCoreStores';

const POLL_INTERVAL_MS = 500;
/** The time that a bulb gets to finish its fade, and a bolt or a motor to report a fault. */
const SETTLING_PERIOD_MS = 1_500;

/** A run in progress. Times are epoch milliseconds. */
export interface RunProgress {
  deadline: number;
  /** Null until the platform answers, which one dead accessory can delay past the deadline. */
  answer: { time: number; outcome: WriteOutcome } | null;
  /** The accessories that reported a fault before the run, which the run can still clear. */
  faultyAccessoryIds: ReadonlySet<string>;
}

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

/** A blind counts once it accepts its target, but the home's security depends on these arriving. */
function requiresArrival({ control }: SceneTarget): boolean {
  return control?.kind === 'lock' || control?.kind === 'garageDoor';
}

function evaluateTarget(
  target: SceneTarget,
  values: ValueSource,
  run: RunProgress,
): SceneOutcomeStatus {
  if (!isReadable(target.characteristic)) {
    return run.answer?.outcome.status === 'succeeded' ? 'reached' : 'notReached';
  }
  const fault = getMechanicalFault(target, values);
  if (fault) return fault;
  if (!isTargetAccepted(target, values)) return 'notReached';
  return requiresArrival(target) && !isTargetHeld(target, values) ? 'moving' : 'reached';
}

async function readAccessory(
  { reader, values }: CoreStores,
  targets: SceneTarget[],
  run: RunProgress,
): Promise<SceneOutcomeStatus> {
  const timeoutMs = Math.min(run.deadline - Date.now(), RESPONSE_TIMEOUT_MS);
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

  function isFinal(reading: SceneOutcomeStatus): boolean {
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
      case 'moving':
        return false;
    }
  }

  let reading: SceneOutcomeStatus;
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
  // Only a garage door normally travels for longer than the timeout.
  const hasGarageDoor = targets.some(({ control }) => control?.kind === 'garageDoor');
  return reading === 'moving' && !hasGarageDoor ? 'notReached' : reading;
}

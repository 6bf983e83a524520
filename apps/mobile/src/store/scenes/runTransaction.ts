import { getHomeErrorReason } from '@/domain/home/HomeError';
import { withTimeout } from '@/store/async/withTimeout';
import type { EditError } from '@/store/home/createHomeEditStore';

/** Awaits one gateway edit. `rollBack` reverses it if the transaction fails. */
export type ApplyStep = <Result>(
  request: Promise<Result>,
  rollBack?: (result: Result) => Promise<void>,
) => Promise<Result>;

export type TransactionResult<Value = void> =
  | { isSaved: true; value: Value }
  /** `isPartlySaved` means that a completed step could not be reversed. */
  | { isSaved: false; reason: EditError; isPartlySaved?: true };

type Rollback = () => Promise<void>;

/** Resolves with whether every rollback succeeded. */
async function applyRollbacks(rollbacks: Rollback[]): Promise<boolean> {
  let isComplete = true;
  for (const rollBack of rollbacks) {
    const failureReason = await withTimeout(rollBack()).then(() => null, getHomeErrorReason);
    // Each further request would also wait for the full timeout.
    if (failureReason === 'timedOut') return false;
    if (failureReason !== null) isComplete = false;
  }
  return isComplete;
}

/**
 * HomeKit has no transactions, so a failed step reverses the completed ones, last first. A step
 * that succeeds after its timeout goes to `handleLateStep`, which by default reverses it. Never rejects.
 */
export async function runTransaction<Value>(
  applySteps: (applyStep: ApplyStep) => Promise<Value>,
  handleLateStep = (rollBack: Rollback): Promise<void> => rollBack(),
): Promise<TransactionResult<Value>> {
  const rollbacks: Rollback[] = [];

  const applyStep: ApplyStep = async (request, rollBack) => {
    try {
      const result = await withTimeout(request);
      if (rollBack) rollbacks.unshift(() => rollBack(result));
      return result;
    } catch (error) {
      request
        .then((result) => handleLateStep(async () => rollBack?.(result)))
        .catch(() => undefined);
      throw error;
    }
  };

  try {
    return { isSaved: true, value: await applySteps(applyStep) };
  } catch (error) {
    const failure = { isSaved: false, reason: getHomeErrorReason(error) } as const;
    return (await applyRollbacks(rollbacks)) ? failure : { ...failure, isPartlySaved: true };
  }
}

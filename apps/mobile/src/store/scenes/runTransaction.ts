import { getHomeErrorReason } from '@/domain/home/HomeError';
import { withTimeout } from '@/store/async/withTimeout';
import type { EditResult } from '@/store/home/createHomeEditStore';

/** Awaits one gateway edit. `rollBack` reverses it if the transaction fails. */
export type ApplyStep = <Result>(
  request: Promise<Result>,
  rollBack?: (result: Result) => Promise<void>,
) => Promise<Result>;

/**
 * HomeKit has no transactions, so a failed step reverses the completed ones, last first. A step
 * that succeeds after its timeout is reversed at that point. Never rejects.
 */
export async function runTransaction<Value>(
  applySteps: (applyStep: ApplyStep) => Promise<Value>,
): Promise<EditResult<Value>> {
  const rollbacks: (() => Promise<void>)[] = [];

  const applyStep: ApplyStep = async (request, rollBack) => {
    try {
      const result = await withTimeout(request);
      if (rollBack) rollbacks.unshift(() => rollBack(result));
      return result;
    } catch (error) {
      request.then(rollBack).catch(() => undefined);
      throw error;
    }
  };

  try {
    return { isSaved: true, value: await applySteps(applyStep) };
  } catch (error) {
    for (const rollBack of rollbacks) {
      const failureReason = await withTimeout(rollBack()).then(() => null, getHomeErrorReason);
      // Each further request would also wait for the full timeout.
      if (failureReason === 'timedOut') break;
    }
    return { isSaved: false, reason: getHomeErrorReason(error) };
  }
}

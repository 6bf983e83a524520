import { runTransaction, type ApplyStep, type TransactionResult } from './runTransaction';

/**
 * Runs transactions that the user can repeat after a timeout. A late step is not reversed once
 * another transaction has started, since the rollback would undo the repeated save. The platform
 * does not report a late step either way, so `reloadHomes` follows it.
 */
export function createTransactionRunner(
  reloadHomes: () => Promise<unknown>,
): <Value>(
  applySteps: (applyStep: ApplyStep) => Promise<Value>,
) => Promise<TransactionResult<Value>> {
  let startedCount = 0;

  return (applySteps) => {
    startedCount += 1;
    const transactionNumber = startedCount;
    return runTransaction(applySteps, async (rollBack) => {
      if (transactionNumber === startedCount) await rollBack().catch(() => undefined);
      await reloadHomes();
    });
  };
}

import { runTransaction } from './runTransaction';

beforeEach(() => jest.useFakeTimers());

it('reverses a step that succeeds after its timeout', async () => {
  const rollBack = jest.fn(async () => undefined);
  const lateRequest = new Promise((resolve) => setTimeout(() => resolve('late-id'), 12_000));
  void runTransaction((applyStep) => applyStep(lateRequest, rollBack));
  await jest.advanceTimersByTimeAsync(12_000);
  expect(rollBack).toHaveBeenCalledWith('late-id');
});

it('continues with the earlier steps when one cannot be reversed', async () => {
  const rollBack = jest.fn(async () => undefined);
  await runTransaction(async (applyStep) => {
    await applyStep(Promise.resolve(), rollBack);
    await applyStep(Promise.resolve(), () => Promise.reject(new Error('Rollback failure')));
    await applyStep(Promise.reject(new Error('Step failure')));
  });
  expect(rollBack).toHaveBeenCalledTimes(1);
});

import { createTransactionRunner } from './createTransactionRunner';

let rollBack: jest.Mock;
let reloadHomes: jest.Mock;
let runTransaction: ReturnType<typeof createTransactionRunner>;

beforeEach(() => {
  jest.useFakeTimers();
  rollBack = jest.fn(async () => undefined);
  reloadHomes = jest.fn(async () => undefined);
  runTransaction = createTransactionRunner(reloadHomes);
});

describe('a step that succeeds after its timeout', () => {
  beforeEach(async () => {
    const lateRequest = new Promise((resolve) => setTimeout(() => resolve('late-id'), 12_000));
    void runTransaction((applyStep) => applyStep(lateRequest, rollBack));
    await jest.advanceTimersByTimeAsync(11_000);
  });

  it('is reversed', async () => {
    await jest.advanceTimersByTimeAsync(1_000);
    expect(rollBack).toHaveBeenCalledWith('late-id');
  });

  it('is kept once the save has been repeated', async () => {
    await runTransaction((applyStep) => applyStep(Promise.resolve()));
    await jest.advanceTimersByTimeAsync(1_000);
    expect(rollBack).not.toHaveBeenCalled();
  });

  it('reloads the homes', async () => {
    await jest.advanceTimersByTimeAsync(1_000);
    expect(reloadHomes).toHaveBeenCalledTimes(1);
  });
});

describe('a step that cannot be reversed', () => {
  const runFailingTransaction = () =>
    runTransaction(async (applyStep) => {
      await applyStep(Promise.resolve(), rollBack);
      await applyStep(Promise.resolve(), () => Promise.reject(new Error('Rollback failure')));
      await applyStep(Promise.reject(new Error('Step failure')));
    });

  it('does not stop the rollback of earlier steps', async () => {
    await runFailingTransaction();
    expect(rollBack).toHaveBeenCalledTimes(1);
  });

  it('is reported as a partial save', async () => {
    expect(await runFailingTransaction()).toMatchObject({ isSaved: false, isPartlySaved: true });
  });
});

import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

import { refreshReference } from '@/domain/reference/references';
import { findMissingCodes } from '@/domain/setupCode/findMissingCodes';
import {
  summarizeSetupCode,
  type SetupCode,
  type SetupCodeDraft,
  type SetupCodeSummary,
} from '@/domain/setupCode/setupCodes';
import type { StoreDependencies } from '@/platform/AppDependencies';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { combineSubscriptions } from '@/store/async/subscriptions';
import type { CoreStores } from '@/store/createCoreStores';

import { createSetupCodeRepository, type CodeWriteResult } from './createSetupCodeRepository';
import { createVaultLock, type VaultLock } from './createVaultLock';

export type VaultWriteResult = CodeWriteResult | 'locked' | 'notFound';

/** Holds no code, so it can be shown without authentication. */
export interface VaultState {
  status: 'loading' | 'failed' | 'ready';
  /** Sorted by label. */
  summaries: SetupCodeSummary[];
  /** Stored items that are damaged or from a newer version. They stay in the storage. */
  invalidItemCount: number;
}

/** No command rejects. Adding needs no authentication, since it reveals and destroys nothing. */
export interface VaultStore {
  state: StoreApi<VaultState>;
  lock: VaultLock;
  /** Reads the storage unless it has been read, and resolves with whether the vault is ready. */
  loadCodes: () => Promise<boolean>;
  /** Null while the vault is locked. */
  getRevealedCode: (id: string) => SetupCode | null;
  /** Null while the vault is locked. */
  getRevealedCodes: () => SetupCode[] | null;
  /** The id of a saved code that has `manualCode`, other than `excludedId`. */
  findDuplicateId: (manualCode: string, excludedId?: string) => string | null;
  /** The members of `candidates` that the vault lacks. */
  findMissingCodes: (candidates: SetupCode[]) => SetupCode[];
  addCode: (draft: SetupCodeDraft) => Promise<{ result: VaultWriteResult; id: string }>;
  /** Adds codes from a backup, and resolves with one result for each. It replaces none. */
  restoreCodes: (codes: SetupCode[]) => Promise<VaultWriteResult[]>;
  updateCode: (id: string, draft: SetupCodeDraft) => Promise<VaultWriteResult>;
  deleteCode: (id: string) => Promise<VaultWriteResult>;
  start: () => Unsubscribe;
}

export function createVaultStore(
  dependencies: StoreDependencies,
  { home }: Pick<CoreStores, 'home'>,
): VaultStore {
  const { secureStorage, generateId } = dependencies;
  const repository = createSetupCodeRepository(secureStorage);
  const lock = createVaultLock(dependencies);
  const runExclusively = pLimit(1);
  const codesById = new Map<string, SetupCode>();
  const state = createStore<VaultState>(() => ({
    status: 'loading',
    summaries: [],
    invalidItemCount: 0,
  }));

  function publishSummaries(changes?: Partial<VaultState>): void {
    const { compare } = new Intl.Collator(undefined, { numeric: true });
    const summaries = [...codesById.values()].map(summarizeSetupCode);
    summaries.sort((first, second) => compare(first.label, second.label));
    state.setState({ ...changes, summaries });
  }

  async function ensureLoaded(): Promise<boolean> {
    if (state.getState().status === 'ready') return true;
    state.setState({ status: 'loading' });
    try {
      const { codes, invalidItemCount } = await repository.loadCodes();
      codes.forEach((code) => codesById.set(code.id, code));
      publishSummaries({ status: 'ready', invalidItemCount });
      return true;
    } catch {
      state.setState({ status: 'failed' });
      return false;
    }
  }

  async function saveCode(code: SetupCode): Promise<VaultWriteResult> {
    const result = await repository.saveCode(code);
    if (result === 'saved') codesById.set(code.id, code);
    return result;
  }

  /** Runs `write` after the earlier writes, and only on a vault that has been read. */
  function enqueueWrite(write: () => Promise<VaultWriteResult>): Promise<VaultWriteResult> {
    return runExclusively(async () => {
      if (!(await ensureLoaded())) return 'storageFailed';
      const result = await write();
      publishSummaries();
      return result;
    });
  }

  /** Keeps each link's id and names current. A failed save is retried on the next home change. */
  async function refreshLinks(): Promise<void> {
    if (!(await ensureLoaded())) return;
    const changedCodes = [...codesById.values()].flatMap((code) => {
      const accessory = code.accessory && refreshReference(home.getIndex(), code.accessory);
      return shallow(accessory, code.accessory) ? [] : [{ ...code, accessory }];
    });
    for (const code of changedCodes) await saveCode(code);
    if (changedCodes.length > 0) publishSummaries();
  }

  const isUnlocked = (): boolean => lock.state.getState().isUnlocked;

  return {
    state,
    lock,
    loadCodes: () => runExclusively(ensureLoaded),
    getRevealedCode: (id) => (isUnlocked() ? (codesById.get(id) ?? null) : null),
    getRevealedCodes: () => (isUnlocked() ? [...codesById.values()] : null),
    findDuplicateId: (manualCode, excludedId) =>
      [...codesById.values()].find(
        (code) => code.manualCode === manualCode && code.id !== excludedId,
      )?.id ?? null,
    findMissingCodes: (candidates) => findMissingCodes([...codesById.values()], candidates),
    async addCode(draft) {
      const code = { ...draft, id: generateId(), createdAt: new Date().toISOString() };
      return { result: await enqueueWrite(() => saveCode(code)), id: code.id };
    },
    restoreCodes: (codes) =>
      runExclusively(async () => {
        if (!(await ensureLoaded())) return codes.map(() => 'storageFailed' as const);
        const results: VaultWriteResult[] = [];
        for (const code of codes) {
          const id = codesById.has(code.id) ? generateId() : code.id;
          results.push(await saveCode({ ...code, id }));
        }
        publishSummaries();
        return results;
      }),
    updateCode: (id, draft) =>
      enqueueWrite(async () => {
        if (!isUnlocked()) return 'locked';
        const code = codesById.get(id);
        return code ? saveCode({ ...code, ...draft }) : 'notFound';
      }),
    deleteCode: (id) =>
      enqueueWrite(async () => {
        if (!isUnlocked()) return 'locked';
        const result = await repository.deleteCode(id);
        if (result === 'saved') codesById.delete(id);
        return result;
      }),
    // The homes load at launch and on each return to the foreground, which retries a failed read.
    start: () =>
      combineSubscriptions(
        lock.start(),
        home.subscribeToIndex(() => void runExclusively(refreshLinks)),
      ),
  };
}

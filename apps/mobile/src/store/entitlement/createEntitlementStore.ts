import { checkControlGate, type GateDecision } from '@/domain/entitlement/checkControlGate';
import {
  applyStoreEntitlement,
  entitlementSchema,
  FREE_ENTITLEMENT,
  getDaysUntilFreeChange,
  type Entitlement,
} from '@/domain/entitlement/entitlement';
import type { PlanId, StoreEntitlement } from '@/domain/entitlement/types';
import { createReference, refreshReference } from '@/domain/reference/references';
import type { AccessoryOutcome } from '@/domain/write/types';
import type { StoreDependencies } from '@/platform/AppDependencies';
import type { PurchaseResult } from '@/platform/billing/Billing';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { combineSubscriptions } from '@/store/async/subscriptions';
import type { HomeStructureStore } from '@/store/home/createHomeStructureStore';
import type { NoticeStore } from '@/store/notices/createNoticeStore';
import type { RecordRegistry } from '@/store/persistence/createRecordRegistry';
import type { StoredRecord } from '@/store/persistence/createStoredRecord';

type OutcomeReporter = (outcomes: AccessoryOutcome[]) => void;

export interface EntitlementStore {
  record: StoredRecord<Entitlement>;
  checkGate: (accessoryIds: string[]) => GateDecision;
  /**
   * Checks the gate and takes the free choice in one synchronous step. Returns null if blocked,
   * and otherwise the function that receives the outcomes of the action.
   */
  passGate: (accessoryIds: string[]) => OutcomeReporter | null;
  /** `remainingDayCount` is 0 when the choice was changed. */
  chooseFreeAccessory: (accessoryId: string) => { remainingDayCount: number };
  /** Rejects with a `BillingError`, and keeps the tier. */
  purchase: (plan: PlanId) => Promise<PurchaseResult['outcome']>;
  /** Rejects with a `BillingError`, and keeps the tier. */
  restore: () => Promise<'restored' | 'nothingToRestore' | 'canceled'>;
  start: () => Unsubscribe;
}

function wasNotApplied(outcome: AccessoryOutcome): boolean {
  // A write that merely timed out can still take effect later.
  if (outcome.status === 'timedOut') return outcome.reason === 'unreachable';
  return outcome.status !== 'succeeded';
}

export function createEntitlementStore(
  { billing, appLifecycle }: StoreDependencies,
  records: RecordRegistry,
  notices: NoticeStore,
  home: HomeStructureStore,
): EntitlementStore {
  const record = records.createRecord({
    key: 'entitlement',
    version: 1,
    schema: entitlementSchema,
    defaultValue: FREE_ENTITLEMENT,
  });
  /** A free choice that is given back if none of its running actions takes effect. */
  let provisionalChoice: {
    accessoryId: string;
    chosenAt: string | null;
    runningActionCount: number;
  } | null = null;
  let reportCount = 0;

  /** `canReplace` is evaluated again on the stored record, if that has not been read yet. */
  function setFreeAccessory(
    accessoryId: string | null,
    canReplace: (entitlement: Entitlement) => boolean,
  ): void {
    const freeAccessory = createReference(home.getIndex(), 'accessory', accessoryId ?? '');
    const freeChosenAt = freeAccessory && new Date().toISOString();
    void record.update((entitlement) =>
      canReplace(entitlement) ? { ...entitlement, freeAccessory, freeChosenAt } : entitlement,
    );
  }

  function checkGate(accessoryIds: string[]): GateDecision {
    return checkControlGate(record.getValue(), home.getIndex(), accessoryIds);
  }

  function passGate(accessoryIds: string[]): OutcomeReporter | null {
    const decision = checkGate(accessoryIds);
    if (decision === 'blocked') return null;
    const [accessoryId] = accessoryIds;
    if (decision === 'claimsFreeAccessory' && accessoryId !== undefined) {
      setFreeAccessory(accessoryId, ({ freeAccessory }) => freeAccessory === null);
      const chosenAt = record.getValue().freeChosenAt;
      provisionalChoice = { accessoryId, chosenAt, runningActionCount: 0 };
    }

    const choice = provisionalChoice;
    if (!choice || choice.accessoryId !== accessoryId) return () => undefined;
    choice.runningActionCount += 1;
    return (outcomes) => {
      choice.runningActionCount -= 1;
      if (provisionalChoice !== choice) return;
      if (!outcomes.every(wasNotApplied)) {
        provisionalChoice = null;
        notices.postNotice({ type: 'freeAccessoryChosen', accessoryId: choice.accessoryId });
      } else if (choice.runningActionCount === 0) {
        provisionalChoice = null;
        setFreeAccessory(null, ({ freeChosenAt }) => freeChosenAt === choice.chosenAt);
      }
    };
  }

  function applyReport(report: StoreEntitlement): Promise<boolean> {
    if (report.status !== 'unknown') reportCount += 1;
    return record.update((cached) => applyStoreEntitlement(cached, report, new Date()));
  }

  async function refreshEntitlement(): Promise<void> {
    const reportCountAtStart = reportCount;
    const report = await billing.getEntitlement().catch(() => ({ status: 'unknown' }) as const);
    // An answer that a purchase has overtaken can describe the refund of an earlier purchase.
    if (reportCount === reportCountAtStart || report.status === 'active') await applyReport(report);
  }

  return {
    record,
    checkGate,
    passGate,
    chooseFreeAccessory(accessoryId) {
      const now = new Date();
      const remainingDayCount = getDaysUntilFreeChange(record.getValue(), now);
      setFreeAccessory(accessoryId, (current) => getDaysUntilFreeChange(current, now) === 0);
      return { remainingDayCount };
    },
    async purchase(plan) {
      const result = await billing.purchase(plan);
      if (result.outcome === 'purchased') await applyReport(result.entitlement);
      return result.outcome;
    },
    async restore() {
      const result = await billing.restore();
      if (result.outcome === 'canceled') return 'canceled';
      await applyReport(result.entitlement);
      return result.entitlement.status === 'active' ? 'restored' : 'nothingToRestore';
    },
    start() {
      void refreshEntitlement();
      return combineSubscriptions(
        billing.subscribe((report) => void applyReport(report)),
        // An expiry produces no event.
        appLifecycle.subscribe((event) => {
          if (event === 'foregrounded') void refreshEntitlement();
        }),
        home.subscribeToIndex((index) => {
          void record.update((entitlement) => ({
            ...entitlement,
            freeAccessory:
              entitlement.freeAccessory && refreshReference(index, entitlement.freeAccessory),
          }));
        }),
      );
    },
  };
}

import type { Plan, PlanId, StoreEntitlement } from '@/domain/entitlement/types';
import {
  BillingError,
  type Billing,
  type BillingErrorReason,
  type PurchaseResult,
  type RestoreResult,
} from '@/platform/billing/Billing';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import { Emitter } from './Emitter';
import { waitForDuration } from './waitForDuration';

const DAY_MS = 24 * 60 * 60 * 1000;
const PLAN_DURATION_DAYS = { weekly: 7, annual: 365 };

const SAMPLE_PLANS: Plan[] = [
  { id: 'lifetime', displayPrice: '£39.99', period: null },
  { id: 'weekly', displayPrice: '£0.99', period: { unit: 'week', count: 1 } },
  { id: 'annual', displayPrice: '£14.99', period: { unit: 'year', count: 1 } },
];

export type PurchaseOutcome = 'purchased' | 'canceled' | 'pending' | BillingErrorReason;

/** The entitlement of `plan` when it is bought now. */
export function createActiveEntitlement(plan: PlanId): StoreEntitlement {
  if (plan === 'lifetime') return { status: 'active', plan, expiresAt: null };
  const expiresAt = new Date(Date.now() + PLAN_DURATION_DAYS[plan] * DAY_MS).toISOString();
  return { status: 'active', plan, expiresAt };
}

export class FakeBilling implements Billing {
  plans = SAMPLE_PLANS;
  /** What the store's servers know about the user. */
  entitlement: StoreEntitlement = { status: 'inactive' };
  purchaseOutcome: PurchaseOutcome = 'purchased';
  restoreOutcome: 'completed' | 'canceled' | BillingErrorReason = 'completed';
  /** `getEntitlement` answers "unknown", and every other call rejects. */
  isOffline = false;
  /** `getEntitlement` answers "unknown" until a purchase, a restore or an update. */
  isCacheEmpty = false;
  /** `Infinity` leaves every call unsettled. */
  latencyMs = 0;
  manageSubscriptionCount = 0;
  readonly recordedPurchases: PlanId[] = [];
  /** Emits after every change to `entitlement`, including a direct purchase. */
  readonly stateChanges = new Emitter<void>();

  private pendingPlan: PlanId | null = null;
  private readonly updates = new Emitter<StoreEntitlement>();

  get listenerCount(): number {
    return this.updates.listenerCount;
  }

  async getPlans(): Promise<Plan[]> {
    await this.connectToStore();
    return this.plans;
  }

  async purchase(plan: PlanId): Promise<PurchaseResult> {
    this.recordedPurchases.push(plan);
    await this.connectToStore();
    const outcome = this.purchaseOutcome;
    switch (outcome) {
      case 'purchased':
        this.setEntitlement(createActiveEntitlement(plan));
        return { outcome, entitlement: this.entitlement };
      case 'pending':
        this.pendingPlan = plan;
        return { outcome };
      case 'canceled':
        return { outcome };
      default:
        throw new BillingError(outcome, `Injected failure of purchase("${plan}"): ${outcome}.`);
    }
  }

  async restore(): Promise<RestoreResult> {
    await this.connectToStore();
    const outcome = this.restoreOutcome;
    if (outcome === 'canceled') return { outcome };
    if (outcome !== 'completed') {
      throw new BillingError(outcome, `Injected failure of restore: ${outcome}.`);
    }
    this.isCacheEmpty = false;
    return { outcome, entitlement: this.entitlement };
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    await waitForDuration(this.latencyMs);
    return this.isOffline || this.isCacheEmpty ? { status: 'unknown' } : this.entitlement;
  }

  async manageSubscription(): Promise<void> {
    await this.connectToStore();
    this.manageSubscriptionCount += 1;
  }

  subscribe(listener: (entitlement: StoreEntitlement) => void): Unsubscribe {
    return this.updates.subscribe(listener);
  }

  /** Reports a renewal, or a purchase on another device. */
  grantPlan(plan: PlanId): void {
    this.reportUpdate(createActiveEntitlement(plan));
  }

  approvePendingPurchase(): void {
    if (this.pendingPlan !== null) this.grantPlan(this.pendingPlan);
    this.pendingPlan = null;
  }

  refundPurchase(): void {
    if (this.entitlement.status !== 'active') return;
    this.reportUpdate({ status: 'revoked', plan: this.entitlement.plan });
  }

  /** Like StoreKit, emits no update: the app finds out on its next `getEntitlement`. */
  expireSubscription(): void {
    this.setEntitlement({ status: 'inactive' });
  }

  reportUpdate(entitlement: StoreEntitlement): void {
    this.setEntitlement(entitlement);
    this.updates.emit(entitlement);
  }

  private setEntitlement(entitlement: StoreEntitlement): void {
    this.entitlement = entitlement;
    this.isCacheEmpty = false;
    this.stateChanges.emit();
  }

  private async connectToStore(): Promise<void> {
    await waitForDuration(this.latencyMs);
    if (this.isOffline) throw new BillingError('offline', 'The store is not reachable.');
  }
}

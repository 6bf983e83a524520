import type { Plan, PlanId, StoreEntitlement } from '@/domain/entitlement/types';
import type { Unsubscribe } from '@/platform/Unsubscribe';

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: StoreEntitlement }
  /** Awaits an approval, such as Ask to Buy. The result arrives through `subscribe`. */
  | { outcome: 'pending' }
  | { outcome: 'canceled' };

export type RestoreResult =
  { outcome: 'completed'; entitlement: StoreEntitlement } | { outcome: 'canceled' };

export const BILLING_ERROR_REASONS = ['offline', 'notAllowed', 'unverified', 'unknown'] as const;

export type BillingErrorReason = (typeof BILLING_ERROR_REASONS)[number];

export class BillingError extends Error {
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason, message: string) {
    super(message);
    this.name = 'BillingError';
    this.reason = reason;
  }
}

/** The app store's billing. Every call rejects with a `BillingError`. */
export interface Billing {
  /** Can be empty, and has no particular order. */
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<PurchaseResult>;
  /** Can prompt for the user's store credentials. */
  restore(): Promise<RestoreResult>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Shows the system's subscription management sheet. */
  manageSubscription(): Promise<void>;
  /** Reports approvals, renewals, refunds and purchases made on other devices. */
  subscribe(listener: (entitlement: StoreEntitlement) => void): Unsubscribe;
}

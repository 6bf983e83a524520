export const PLAN_IDS = ['annual', 'weekly', 'lifetime'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export interface Plan {
  id: PlanId;
  /** Localized by the app store, with its currency symbol. */
  displayPrice: string;
  /** `null` for a one-time purchase. */
  period: { unit: 'day' | 'week' | 'month' | 'year'; count: number } | null;
}

/** What the app store reports about this user's purchases. */
export type StoreEntitlement =
  /** Includes the billing grace period, in which `expiresAt` (ISO 8601) has already passed. */
  | { status: 'active'; plan: PlanId; expiresAt: string | null }
  /** The store reports a refund or a revocation of `plan`, and no other active plan. */
  | { status: 'revoked'; plan: PlanId }
  /** The store was reached and confirms that no plan is active. */
  | { status: 'inactive' }
  /** The store could not be reached, or its local cache is empty. */
  | { status: 'unknown' };

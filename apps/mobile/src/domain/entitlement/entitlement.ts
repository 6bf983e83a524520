import * as v from 'valibot';

import { referenceSchemas } from '@/domain/reference/referenceSchemas';

import { PLAN_IDS, type StoreEntitlement } from './types';

export const entitlementSchema = v.object({
  tier: v.picklist(['free', 'pro']),
  plan: v.nullable(v.picklist(PLAN_IDS)),
  /** ISO 8601. */
  expiresAt: v.nullable(v.string()),
  freeAccessory: v.nullable(referenceSchemas.accessory),
  /** ISO 8601. */
  freeChosenAt: v.nullable(v.string()),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  plan: null,
  expiresAt: null,
  freeAccessory: null,
  freeChosenAt: null,
};

const FREE_CHOICE_INTERVAL_DAYS = 7;
const DAY_MS = 86_400_000;

function hasExpired({ plan, expiresAt }: Entitlement, now: Date): boolean {
  return plan !== 'lifetime' && (expiresAt === null || new Date(expiresAt) <= now);
}

/** A purchase ends only on its refund, or when it has expired and the store confirms that. */
export function applyStoreEntitlement(
  cached: Entitlement,
  report: StoreEntitlement,
  now: Date,
): Entitlement {
  if (report.status === 'unknown') return cached;
  if (report.status === 'active') {
    return cached.plan === 'lifetime'
      ? cached
      : { ...cached, tier: 'pro', plan: report.plan, expiresAt: report.expiresAt };
  }
  const isRefunded = report.status === 'revoked' && report.plan === cached.plan;
  return isRefunded || hasExpired(cached, now)
    ? { ...cached, tier: 'free', plan: null, expiresAt: null }
    : cached;
}

/** Whole days, rounded up, until the free accessory can be changed. 0 means now. */
export function getDaysUntilFreeChange({ freeChosenAt }: Entitlement, now: Date): number {
  if (freeChosenAt === null) return 0;
  const elapsedDays = (now.getTime() - new Date(freeChosenAt).getTime()) / DAY_MS;
  return Math.max(0, Math.ceil(FREE_CHOICE_INTERVAL_DAYS - Math.max(0, elapsedDays)));
}

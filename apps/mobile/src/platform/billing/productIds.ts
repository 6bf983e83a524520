import { PLAN_IDS, type PlanId } from '@/domain/entitlement/types';

/** The products in App Store Connect. `annual` and `weekly` are in one subscription group. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  annual: 'app.porchlight.pro.annual',
  weekly: 'app.porchlight.pro.weekly',
  lifetime: 'app.porchlight.pro.lifetime',
};

export function findPlanId(productId: string): PlanId | undefined {
  return PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId);
}

import type { PlanId, StoreEntitlement } from '@/domain/entitlement/types';

import type { NativeBillingModule, TransactionPayload } from './NativeBillingModule';
import { PRODUCT_IDS } from './productIds';

/** Buying lifetime does not cancel a subscription, so a user can hold both. */
const PLAN_PRECEDENCE: PlanId[] = ['lifetime', 'annual', 'weekly'];

function selectBestPlan(
  transactions: TransactionPayload[],
): { plan: PlanId; expiresAt: string | null } | null {
  for (const plan of PLAN_PRECEDENCE) {
    const transaction = transactions.find(({ productId }) => productId === PRODUCT_IDS[plan]);
    if (transaction) {
      return { plan, expiresAt: transaction.expiresAt };
    }
  }
  return null;
}

/** Does not compare `expiresAt` with the clock: it has already passed in the grace period. */
export function selectActiveEntitlement(
  transactions: TransactionPayload[],
): StoreEntitlement | null {
  const bestPlan = selectBestPlan(
    transactions.filter(({ isRevoked, isUpgraded }) => !isRevoked && !isUpgraded),
  );
  return bestPlan && { status: 'active', ...bestPlan };
}

function isUnexpired({ expiresAt }: TransactionPayload): boolean {
  return expiresAt === null || Date.parse(expiresAt) > Date.now();
}

/** An empty answer from StoreKit gives "unknown", since a paying user can get one too. */
export async function loadStoreEntitlement(native: NativeBillingModule): Promise<StoreEntitlement> {
  const [currentTransactions, latestTransactions] = await Promise.all([
    native.getCurrentTransactions(),
    native.getLatestTransactions(Object.values(PRODUCT_IDS)),
  ]);
  const cachedEntitlement = selectActiveEntitlement([
    ...currentTransactions,
    ...latestTransactions.filter(isUnexpired),
  ]);
  if (cachedEntitlement) {
    return cachedEntitlement;
  }

  // An unreachable store confirms nothing, like an empty answer.
  const statuses = await native.getSubscriptionStatuses(PRODUCT_IDS.annual).catch(() => []);
  const subscribedEntitlement = selectActiveEntitlement(
    statuses.filter(({ isEntitled }) => isEntitled).map(({ transaction }) => transaction),
  );
  if (subscribedEntitlement) {
    return subscribedEntitlement;
  }

  // The refund of a period that has ended anyway must not hide the state of a later subscription.
  const revokedPlan = selectBestPlan(
    latestTransactions.filter((transaction) => transaction.isRevoked && isUnexpired(transaction)),
  );
  if (revokedPlan) {
    return { status: 'revoked', plan: revokedPlan.plan };
  }
  return { status: statuses.length > 0 ? 'inactive' : 'unknown' };
}

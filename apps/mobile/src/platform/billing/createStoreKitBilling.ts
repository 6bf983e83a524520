import type { Plan, StoreEntitlement } from '@/domain/entitlement/types';
import { readNativeError } from '@/platform/readNativeError';

import {
  type Billing,
  BillingError,
  type BillingErrorReason,
  type PurchaseResult,
  type RestoreResult,
} from './Billing';
import { loadStoreEntitlement, selectActiveEntitlement } from './loadStoreEntitlement';
import type { NativeBillingModule, ProductPayload } from './NativeBillingModule';
import { findPlanId, PRODUCT_IDS } from './productIds';

const ERROR_REASONS: Record<string, BillingErrorReason> = {
  ERR_STORE_NETWORK: 'offline',
  ERR_STORE_NOT_ALLOWED: 'notAllowed',
  ERR_STORE_UNVERIFIED: 'unverified',
};

function throwBillingError(error: unknown): never {
  const { code, message } = readNativeError(error);
  throw new BillingError(ERROR_REASONS[code] ?? 'unknown', message);
}

/** StoreKit throws when the user dismisses its sign-in prompt. */
function recoverFromCancellation(error: unknown): { outcome: 'canceled' } {
  return readNativeError(error).code === 'ERR_STORE_CANCELED'
    ? { outcome: 'canceled' }
    : throwBillingError(error);
}

function convertProducts(products: ProductPayload[]): Plan[] {
  return products.flatMap(({ productId, displayPrice, periodUnit, periodCount }) => {
    const id = findPlanId(productId);
    const period = periodUnit && periodCount ? { unit: periodUnit, count: periodCount } : null;
    return id ? [{ id, displayPrice, period }] : [];
  });
}

async function purchaseProduct(
  native: NativeBillingModule,
  productId: string,
): Promise<PurchaseResult> {
  const result = await native.purchase(productId);
  if (result.outcome !== 'purchased') {
    return { outcome: result.outcome };
  }
  // The cache can lag behind the purchase, and can hold a better plan than the one just bought.
  const transactions = [result.transaction, ...(await native.getCurrentTransactions())];
  const entitlement = selectActiveEntitlement(transactions) ?? { status: 'unknown' };
  return { outcome: 'purchased', entitlement };
}

async function restorePurchases(native: NativeBillingModule): Promise<RestoreResult> {
  await native.syncPurchases();
  const entitlement = await loadStoreEntitlement(native);
  // After a successful sync, an empty answer is the store's confirmation.
  return {
    outcome: 'completed',
    entitlement: entitlement.status === 'unknown' ? { status: 'inactive' } : entitlement,
  };
}

export function createStoreKitBilling(native: NativeBillingModule): Billing {
  return {
    getPlans: () =>
      native.getProducts(Object.values(PRODUCT_IDS)).then(convertProducts, throwBillingError),
    purchase: (plan) => purchaseProduct(native, PRODUCT_IDS[plan]).catch(recoverFromCancellation),
    restore: () => restorePurchases(native).catch(recoverFromCancellation),
    getEntitlement: () => loadStoreEntitlement(native).catch(throwBillingError),
    manageSubscription: () => native.showSubscriptionManagement().catch(throwBillingError),
    subscribe(listener) {
      const subscription = native.addListener('onTransactionUpdated', () => {
        void loadStoreEntitlement(native)
          .catch((): StoreEntitlement => ({ status: 'unknown' }))
          .then(listener);
      });
      return () => subscription.remove();
    },
  };
}

import { readFileSync } from 'node:fs';

import type { PlanId } from '@/domain/entitlement/types';

import type { Billing } from './Billing';
import { createStoreKitBilling } from './createStoreKitBilling';
import type { NativeBillingModule, TransactionPayload } from './NativeBillingModule';
import { PRODUCT_IDS } from './productIds';

const PAST_DATE = '2020-01-01T00:00:00Z';
const FUTURE_DATE = '2120-01-01T00:00:00Z';

function createTransaction(
  plan: PlanId,
  overrides: Partial<TransactionPayload> = {},
): TransactionPayload {
  const expiresAt = plan === 'lifetime' ? null : FUTURE_DATE;
  const productId = PRODUCT_IDS[plan];
  return { productId, expiresAt, isRevoked: false, isUpgraded: false, ...overrides };
}

const expiredAnnual = createTransaction('annual', { expiresAt: PAST_DATE });

function createBilling(functions: Partial<NativeBillingModule>): Billing {
  return createStoreKitBilling({
    syncPurchases: async () => {},
    getCurrentTransactions: async () => [],
    getLatestTransactions: async () => [],
    getSubscriptionStatuses: async () => [],
    ...functions,
  } as NativeBillingModule);
}

function rejectWithCode(code: string): () => Promise<never> {
  return () => Promise.reject(Object.assign(new Error('Native failure'), { code }));
}

describe('getPlans', () => {
  it('maps products to plans with their periods', async () => {
    const billing = createBilling({
      getProducts: async () => [
        { productId: PRODUCT_IDS.annual, displayPrice: '9 €', periodUnit: 'year', periodCount: 1 },
        {
          productId: PRODUCT_IDS.lifetime,
          displayPrice: '30 €',
          periodUnit: null,
          periodCount: null,
        },
      ],
    });
    await expect(billing.getPlans()).resolves.toEqual([
      { id: 'annual', displayPrice: '9 €', period: { unit: 'year', count: 1 } },
      { id: 'lifetime', displayPrice: '30 €', period: null },
    ]);
  });

  it('rejects as offline when the store is unreachable', async () => {
    const billing = createBilling({ getProducts: rejectWithCode('ERR_STORE_NETWORK') });
    await expect(billing.getPlans()).rejects.toMatchObject({ reason: 'offline' });
  });

  it.each(Object.values(PRODUCT_IDS))('has %s in the StoreKit configuration file', (productId) => {
    expect(readFileSync('dev/storekit/Porchlight.storekit', 'utf8')).toContain(`"${productId}"`);
  });
});

describe('purchase', () => {
  it('grants the purchased plan before the cache lists it', async () => {
    const billing = createBilling({
      purchase: async () => ({ outcome: 'purchased', transaction: createTransaction('weekly') }),
    });
    await expect(billing.purchase('weekly')).resolves.toEqual({
      outcome: 'purchased',
      entitlement: { status: 'active', plan: 'weekly', expiresAt: FUTURE_DATE },
    });
  });

  it.each(['pending', 'canceled'] as const)('reports a %s purchase', async (outcome) => {
    const billing = createBilling({ purchase: async () => ({ outcome }) });
    await expect(billing.purchase('annual')).resolves.toEqual({ outcome });
  });

  it.each([
    ['ERR_STORE_NETWORK', 'offline'],
    ['ERR_STORE_NOT_ALLOWED', 'notAllowed'],
    ['ERR_STORE_UNVERIFIED', 'unverified'],
    ['ERR_UNEXPECTED', 'unknown'],
  ])('maps %s to the reason %s', async (code, reason) => {
    const billing = createBilling({ purchase: rejectWithCode(code) });
    await expect(billing.purchase('annual')).rejects.toMatchObject({ reason });
  });
});

describe('getEntitlement', () => {
  it('prefers lifetime to a subscription', async () => {
    const billing = createBilling({
      getCurrentTransactions: async () => [
        createTransaction('annual'),
        createTransaction('lifetime'),
      ],
    });
    await expect(billing.getEntitlement()).resolves.toMatchObject({ plan: 'lifetime' });
  });

  it('stays active in the grace period', async () => {
    const billing = createBilling({ getCurrentTransactions: async () => [expiredAnnual] });
    await expect(billing.getEntitlement()).resolves.toMatchObject({ status: 'active' });
  });

  it('falls back to the latest transaction when the cache is empty', async () => {
    const billing = createBilling({
      getLatestTransactions: async () => [createTransaction('lifetime')],
    });
    await expect(billing.getEntitlement()).resolves.toMatchObject({ status: 'active' });
  });

  it('ignores a subscription that another one replaced', async () => {
    const billing = createBilling({
      getLatestTransactions: async () => [
        createTransaction('annual', { isUpgraded: true }),
        createTransaction('weekly'),
      ],
    });
    await expect(billing.getEntitlement()).resolves.toMatchObject({ plan: 'weekly' });
  });

  it('is active when only the subscription status shows it', async () => {
    const billing = createBilling({
      getSubscriptionStatuses: async () => [{ isEntitled: true, transaction: expiredAnnual }],
    });
    await expect(billing.getEntitlement()).resolves.toMatchObject({ status: 'active' });
  });

  it('is unknown when every answer is empty', async () => {
    await expect(createBilling({}).getEntitlement()).resolves.toEqual({ status: 'unknown' });
  });

  it('is unknown for an expired subscription while the store is unreachable', async () => {
    const billing = createBilling({
      getLatestTransactions: async () => [expiredAnnual],
      getSubscriptionStatuses: rejectWithCode('ERR_STORE_NETWORK'),
    });
    await expect(billing.getEntitlement()).resolves.toEqual({ status: 'unknown' });
  });

  it('is inactive when the store confirms the expiry', async () => {
    const billing = createBilling({
      getSubscriptionStatuses: async () => [{ isEntitled: false, transaction: expiredAnnual }],
    });
    await expect(billing.getEntitlement()).resolves.toEqual({ status: 'inactive' });
  });

  it('reports the refund of lifetime', async () => {
    const billing = createBilling({
      getLatestTransactions: async () => [createTransaction('lifetime', { isRevoked: true })],
    });
    await expect(billing.getEntitlement()).resolves.toEqual({
      status: 'revoked',
      plan: 'lifetime',
    });
  });

  it('ignores the refund of a period that has ended', async () => {
    const billing = createBilling({
      getLatestTransactions: async () => [{ ...expiredAnnual, isRevoked: true }],
    });
    await expect(billing.getEntitlement()).resolves.toEqual({ status: 'unknown' });
  });
});

describe('restore', () => {
  it('returns the restored plan', async () => {
    const billing = createBilling({
      getCurrentTransactions: async () => [createTransaction('lifetime')],
    });
    await expect(billing.restore()).resolves.toMatchObject({ entitlement: { plan: 'lifetime' } });
  });

  it('treats an empty answer after a sync as inactive', async () => {
    await expect(createBilling({}).restore()).resolves.toEqual({
      outcome: 'completed',
      entitlement: { status: 'inactive' },
    });
  });

  it('reports a dismissed sign-in prompt as canceled', async () => {
    const billing = createBilling({ syncPurchases: rejectWithCode('ERR_STORE_CANCELED') });
    await expect(billing.restore()).resolves.toEqual({ outcome: 'canceled' });
  });
});

describe('subscribe', () => {
  it('reports the entitlement after a transaction update', async () => {
    const billing = createBilling({
      getCurrentTransactions: async () => [createTransaction('annual')],
      addListener(_eventName, listener) {
        listener();
        return { remove: () => {} };
      },
    });
    const entitlement = await new Promise((resolve) => billing.subscribe(resolve));
    expect(entitlement).toMatchObject({ status: 'active', plan: 'annual' });
  });
});

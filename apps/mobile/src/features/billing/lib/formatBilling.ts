import type { TFunction } from 'i18next';

import type { Entitlement } from '@/domain/entitlement/entitlement';
import type { Plan } from '@/domain/entitlement/types';
import { BillingError } from '@/platform/billing/Billing';

function formatPeriod({ unit, count }: NonNullable<Plan['period']>, t: TFunction): string {
  return t(`billing.periods.${unit}`, { count });
}

export function formatPlanRenewal({ period }: Plan, t: TFunction): string {
  return period
    ? t('billing.paywall.renewsEvery', { period: formatPeriod(period, t) })
    : t('billing.paywall.payOnce');
}

export function formatPurchaseLabel({ displayPrice: price, period }: Plan, t: TFunction): string {
  if (!period) return t('billing.paywall.buy', { price });
  return t('billing.paywall.subscribe', {
    price,
    period: formatPeriod(period, t),
    count: period.count,
  });
}

export function formatPlanStatus(
  { plan, expiresAt }: Entitlement,
  now: Date,
  t: TFunction,
): string {
  if (plan === null) return t('billing.status.freeMessage');
  if (plan === 'lifetime') return t('billing.status.lifetime');
  const planName = t(`billing.planNames.${plan}`);
  if (expiresAt === null || new Date(expiresAt) <= now) {
    return t('billing.status.awaitingRenewal', { plan: planName });
  }
  const date = new Date(expiresAt).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return t('billing.status.subscription', { plan: planName, date });
}

export function formatBillingError(error: unknown, t: TFunction): string {
  return t(`billing.errors.${error instanceof BillingError ? error.reason : 'unknown'}`);
}

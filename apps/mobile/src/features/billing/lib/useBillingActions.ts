import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanId } from '@/domain/entitlement/types';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useDependencies, useStores } from '@/store/contexts';

import { formatBillingError } from './formatBilling';

type BillingAction = 'purchase' | 'restore' | 'manage';

/** The outcomes that need an explanation. Any other outcome shows no notice. */
const NOTICE_TONES = { pending: 'info', restored: 'success', nothingToRestore: 'info' } as const;

type BillingOutcome = keyof typeof NOTICE_TONES | 'purchased' | 'canceled' | void;

interface BillingNotice {
  tone: 'info' | 'success' | 'danger';
  title: string;
  message: string;
}

export interface BillingActions {
  runningAction: BillingAction | null;
  /** Describes the outcome of the last action. */
  notice: BillingNotice | null;
  purchase: (plan: PlanId) => void;
  restore: () => void;
  manageSubscription: () => void;
}

export function useBillingActions(): BillingActions {
  const { t } = useTranslation();
  const { billing } = useDependencies();
  const { entitlement } = useStores();
  const announce = useAnnounce();
  const [runningAction, setRunningAction] = useState<BillingAction | null>(null);
  const [notice, setNotice] = useState<BillingNotice | null>(null);

  function describeOutcome(outcome: BillingOutcome): BillingNotice | null {
    if (!outcome || outcome === 'purchased' || outcome === 'canceled') return null;
    return {
      tone: NOTICE_TONES[outcome],
      title: t(`billing.notices.${outcome}Title`),
      message: t(`billing.notices.${outcome}Message`),
    };
  }

  async function runAction(action: BillingAction, request: Promise<BillingOutcome>): Promise<void> {
    setRunningAction(action);
    setNotice(null);
    const nextNotice = await request.then(describeOutcome, (error): BillingNotice => ({
      tone: 'danger',
      title: t(`billing.failures.${action}`),
      message: formatBillingError(error, t),
    }));
    setRunningAction(null);
    setNotice(nextNotice);
    if (nextNotice) announce(`${nextNotice.title}. ${nextNotice.message}`);
  }

  return {
    runningAction,
    notice,
    purchase: (plan) => void runAction('purchase', entitlement.purchase(plan)),
    restore: () => void runAction('restore', entitlement.restore()),
    manageSubscription: () => void runAction('manage', billing.manageSubscription()),
  };
}

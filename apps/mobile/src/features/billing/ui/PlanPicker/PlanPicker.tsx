import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanId } from '@/domain/entitlement/types';
import { useHaptics } from '@/hooks/useHaptics';
import { useDependencies } from '@/store/contexts';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { SkeletonRows } from '@/ui/Skeleton';

import { formatBillingError, formatPurchaseLabel } from '../../lib/formatBilling';
import { useBillingActions } from '../../lib/useBillingActions';
import { PaywallLinks } from '../PaywallLinks';
import { PlanOption } from '../PlanOption';
import { styles } from './PlanPicker.styles';

/** Offers those of `planIds` that the store sells, in that order, with the first one selected. */
export function PlanPicker({ planIds }: { planIds: readonly PlanId[] }): ReactElement {
  const { t } = useTranslation();
  const { billing } = useDependencies();
  const { playSelection } = useHaptics();
  const { runningAction, notice, purchase, restore } = useBillingActions();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId | null>(null);
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });

  const plans = planIds.flatMap((planId) => plansQuery.data?.find(({ id }) => id === planId) ?? []);
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const { error } = plansQuery;

  return (
    <>
      {!selectedPlan && plansQuery.isFetching && <SkeletonRows count={planIds.length} />}
      {!selectedPlan && !plansQuery.isFetching && (
        <NoticeBanner
          tone="warning"
          title={t(error ? 'billing.paywall.loadFailedTitle' : 'billing.paywall.noPlansTitle')}
          message={error ? formatBillingError(error, t) : t('billing.paywall.noPlansMessage')}
          action={{ label: t('common.retry'), onPress: () => void plansQuery.refetch() }}
        />
      )}
      {selectedPlan && (
        <View role="radiogroup" aria-label={t('billing.paywall.plans')} style={styles.plans}>
          {plans.map((plan) => (
            <PlanOption
              key={plan.id}
              plan={plan}
              isSelected={plan.id === selectedPlan.id}
              isDisabled={runningAction !== null}
              onSelect={() => {
                playSelection();
                setSelectedPlanId(plan.id);
              }}
            />
          ))}
        </View>
      )}

      <View style={styles.checkout}>
        {notice && <NoticeBanner {...notice} />}
        {selectedPlan && (
          <Button
            label={formatPurchaseLabel(selectedPlan, t)}
            isBusy={runningAction === 'purchase'}
            isDisabled={runningAction === 'restore'}
            onPress={() => purchase(selectedPlan.id)}
          />
        )}
        <View>
          {selectedPlan && (
            <AppText variant="caption" tone="secondary" align="center">
              {selectedPlan.period
                ? t('billing.paywall.renewalStatement')
                : t('billing.paywall.oneTimeStatement')}
            </AppText>
          )}
          <PaywallLinks runningAction={runningAction} restore={restore} />
        </View>
      </View>
    </>
  );
}

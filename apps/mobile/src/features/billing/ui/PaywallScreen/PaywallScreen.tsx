import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PLAN_IDS } from '@/domain/entitlement/types';
import { useGoBack } from '@/hooks/useGoBack';
import { useHaptics } from '@/hooks/useHaptics';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useStores } from '@/store/contexts';
import { useRecordValue } from '@/store/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollScreen } from '@/ui/Screen';
import { useDismissToast, useToast } from '@/ui/Toast';

import { PaywallIntroduction } from '../PaywallIntroduction';
import { PlanPicker } from '../PlanPicker';
import { styles } from './PaywallScreen.styles';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const { playSuccess } = useHaptics();
  const showToast = useToast();
  const dismissToast = useDismissToast();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const { plan } = useRecordValue(useStores().entitlement.record);
  // The offer depends on the plan at opening, so that it does not change while the screen closes.
  const [initialPlan] = useState(plan);
  const isSubscriber = initialPlan !== null;

  // A toast from the previous screen would cover the purchase button.
  useEffect(() => dismissToast(), [dismissToast]);

  // A purchase, a restore and a later approval all arrive as a change of plan.
  const shouldClose = isFocused && plan !== null && plan !== initialPlan;
  const closeWithConfirmation = useEffectEvent(() => {
    playSuccess();
    showToast({ message: t('billing.paywall.activated'), tone: 'success' });
    goBack();
  });
  useEffect(() => {
    if (shouldClose) closeWithConfirmation();
  }, [shouldClose]);

  return (
    <ScrollScreen variant="modal" title="" isFullWidth>
      {initialPlan === 'lifetime' ? (
        <EmptyState
          title={t('billing.paywall.lifetimeTitle')}
          message={t('billing.paywall.lifetimeMessage')}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      ) : (
        <View style={[styles.column, isWide ? styles.centeredColumn : styles.fullHeightColumn]}>
          <PaywallIntroduction isSubscriber={isSubscriber} />
          <PlanPicker planIds={isSubscriber ? ['lifetime'] : PLAN_IDS} />
        </View>
      )}
    </ScrollScreen>
  );
}

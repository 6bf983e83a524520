import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/ui/Button';

import type { BillingActions } from '../../lib/useBillingActions';
import { styles } from './PaywallLinks.styles';

export function PaywallLinks({
  runningAction,
  restore,
}: Pick<BillingActions, 'runningAction' | 'restore'>): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <View style={styles.links}>
      <Button
        variant="text"
        label={t('billing.restore')}
        isBusy={runningAction === 'restore'}
        isDisabled={runningAction === 'purchase'}
        onPress={restore}
      />
      <Button
        variant="text"
        label={t('billing.paywall.terms')}
        onPress={() => router.push('/terms')}
      />
      <Button
        variant="text"
        label={t('billing.paywall.privacy')}
        onPress={() => router.push('/privacy')}
      />
    </View>
  );
}

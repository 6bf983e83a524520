import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Entitlement } from '@/domain/entitlement/entitlement';
import { useCurrentMinute } from '@/store/useCurrentMinute';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { HouseMark } from '@/ui/HouseMark';

import { formatPlanStatus } from '../../lib/formatBilling';
import { styles } from './PlanStatusCard.styles';

export function PlanStatusCard({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useCurrentMinute();
  const isPro = entitlement.tier === 'pro';

  return (
    <Card tone="accent">
      <View style={styles.summary}>
        <HouseMark size={72} />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {t(isPro ? 'billing.status.proTitle' : 'billing.status.freeTitle')}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {formatPlanStatus(entitlement, now, t)}
          </AppText>
        </View>
      </View>
      {!isPro && <Button label={t('billing.upgrade')} onPress={() => router.push('/paywall')} />}
    </Card>
  );
}

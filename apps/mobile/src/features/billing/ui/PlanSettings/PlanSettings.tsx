import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/store/contexts';
import { useRecordValue } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { RowGroup } from '@/ui/RowGroup';

import { useBillingActions } from '../../lib/useBillingActions';
import { useFreeAccessory } from '../../lib/useFreeAccessory';
import { PlanStatusCard } from '../PlanStatusCard';

export function PlanSettings(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const entitlement = useRecordValue(useStores().entitlement.record);
  const freeAccessory = useFreeAccessory();
  const { runningAction, notice, restore, manageSubscription } = useBillingActions();
  const isPro = entitlement.tier === 'pro';
  const isLifetime = entitlement.plan === 'lifetime';

  function formatFreeAccessory(): string {
    if (!freeAccessory) return t('billing.freeAccessory.notChosen');
    const { accessoryId, name } = freeAccessory;
    return accessoryId ? name : t('billing.freeAccessory.missing', { name });
  }

  return (
    <>
      <PlanStatusCard entitlement={entitlement} />
      <RowGroup>
        {!isPro && (
          <ListRow
            icon="lightbulb-on-outline"
            iconTone="lighting"
            title={t('billing.freeAccessory.title')}
            subtitle={formatFreeAccessory()}
            onPress={() => router.push('/settings/free-accessory')}
          />
        )}
        {isPro && !isLifetime && (
          <ListRow
            icon="infinity"
            iconTone="accent"
            title={t('billing.status.switchToLifetime')}
            onPress={() => router.push('/paywall')}
          />
        )}
        {isPro && (
          <ListRow
            icon="credit-card-outline"
            title={t('billing.status.manage')}
            subtitle={isLifetime ? t('billing.status.manageAfterLifetime') : undefined}
            isDisabled={runningAction !== null}
            onPress={manageSubscription}
          />
        )}
        <ListRow
          icon="restore"
          title={t('billing.restore')}
          subtitle={runningAction === 'restore' ? t('billing.status.restoring') : undefined}
          hasChevron={false}
          isDisabled={runningAction !== null}
          onPress={restore}
        />
      </RowGroup>
      {notice && <NoticeBanner {...notice} />}
    </>
  );
}

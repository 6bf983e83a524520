import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/store/contexts';
import { useRecordValue } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';

/** States the free tier's limit before the first write chooses the accessory. */
export function FreePlanRow(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { tier, freeAccessory } = useRecordValue(useStores().entitlement.record);
  if (tier === 'pro') return null;

  return (
    <ListRow
      variant="card"
      title={t('dashboard.freePlan.title')}
      subtitle={
        freeAccessory
          ? t('dashboard.freePlan.chosen', { name: freeAccessory.accessoryName })
          : t('dashboard.freePlan.notChosen')
      }
      onPress={() => router.navigate('/settings')}
    />
  );
}

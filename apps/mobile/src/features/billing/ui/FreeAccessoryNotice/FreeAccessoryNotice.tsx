import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDaysUntilFreeChange } from '@/domain/entitlement/entitlement';
import { useCurrentMinute } from '@/store/useCurrentMinute';
import { useStores } from '@/store/contexts';
import { useRecordValue } from '@/store/hooks';
import { NoticeBanner } from '@/ui/NoticeBanner';

import { useFreeAccessory } from '../../lib/useFreeAccessory';

/** States when the free accessory can next be changed. */
export function FreeAccessoryNotice(): ReactElement {
  const { t } = useTranslation();
  const entitlement = useRecordValue(useStores().entitlement.record);
  const freeAccessory = useFreeAccessory();
  const now = useCurrentMinute();
  if (!freeAccessory) return <NoticeBanner message={t('billing.freeAccessory.firstChoice')} />;

  const remainingDayCount = getDaysUntilFreeChange(entitlement, now);
  const message =
    remainingDayCount > 0
      ? t('billing.freeAccessory.changeLocked', { count: remainingDayCount })
      : t('billing.freeAccessory.changeAllowed');

  return freeAccessory.accessoryId ? (
    <NoticeBanner icon="calendar-clock-outline" message={message} />
  ) : (
    <NoticeBanner
      tone="warning"
      title={t('billing.freeAccessory.missingTitle', { name: freeAccessory.name })}
      message={message}
    />
  );
}

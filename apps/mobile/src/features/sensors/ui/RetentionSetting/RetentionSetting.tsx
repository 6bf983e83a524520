import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getRetentionStartMs,
  RETENTION_OPTIONS,
  type RetentionDays,
} from '@/domain/history/retention';
import { useStores } from '@/store/contexts';
import { useRecordValue } from '@/store/hooks';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { SegmentedChips } from '@/ui/SegmentedChips';

import { formatLongDate } from '../../lib/formatTimes';

export function RetentionSetting(): ReactElement {
  const { t } = useTranslation();
  const { history } = useStores();
  const retentionDays = useRecordValue(history.retentionRecord);
  const [request, setRequest] = useState({ isOpen: false, days: retentionDays, startMs: 0 });
  const closeRequest = (): void => setRequest({ ...request, isOpen: false });

  function chooseRetention(days: RetentionDays): void {
    if (days >= retentionDays) void history.setRetentionDays(days);
    else setRequest({ isOpen: true, days, startMs: getRetentionStartMs(days, Date.now()) });
  }

  function confirmRetention(): void {
    void history.setRetentionDays(request.days);
    closeRequest();
  }

  return (
    <Card>
      <AppText variant="label">{t('sensors.retention.title')}</AppText>
      <SegmentedChips
        label={t('sensors.retention.title')}
        options={RETENTION_OPTIONS.map((days) => ({
          value: days,
          label: t('sensors.retention.days', { count: days }),
        }))}
        value={retentionDays}
        onChange={chooseRetention}
      />
      <AppText variant="caption" tone="secondary">
        {t('sensors.retention.hint')}
      </AppText>
      <ConfirmSheet
        isOpen={request.isOpen}
        title={t('sensors.retention.confirmTitle', { count: request.days })}
        message={t('sensors.retention.confirmMessage', {
          date: formatLongDate(request.startMs),
        })}
        confirmLabel={t('sensors.retention.confirm')}
        isDestructive
        onConfirm={confirmRetention}
        onClose={closeRequest}
      />
    </Card>
  );
}

import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OutcomeList } from '@/features/controls';
import { useAnnounce } from '@/hooks/useAnnounce';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';

import type { BulkLightWrites } from '../../lib/useBulkLightWrites';
import { styles } from './BulkWriteReport.styles';

/** Lists the lights that the latest bulk write skipped or failed to change. */
export function BulkWriteReport({
  bulkWrites,
}: {
  bulkWrites: BulkLightWrites;
}): ReactElement | null {
  const { report, dismissReport, sendWrites } = bulkWrites;
  const { t } = useTranslation();
  const announce = useAnnounce();
  const [isRetrying, setIsRetrying] = useState(false);
  const title =
    report &&
    t('rooms.bulk.reportTitle', { count: report.failures.length + report.skippedControls.length });

  useEffect(() => {
    if (title) announce(title);
  }, [announce, title]);

  if (!report) return null;

  const retryFailures = async (): Promise<void> => {
    setIsRetrying(true);
    await sendWrites({ writes: report.failedWrites, skippedControls: [] });
    setIsRetrying(false);
  };

  return (
    <View style={styles.report}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="close"
          variant="plain"
          label={t('rooms.bulk.dismissReport')}
          onPress={dismissReport}
        />
      </View>
      <OutcomeList outcomes={report.failures} skippedControls={report.skippedControls} />
      {report.failedWrites.length > 0 && (
        <Button
          label={t('common.retry')}
          variant="secondary"
          isBusy={isRetrying}
          onPress={() => void retryFailures()}
        />
      )}
    </View>
  );
}

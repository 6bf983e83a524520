import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBy } from '@/domain/collection/groupBy';
import type { ImportCategory, ReportEntry } from '@/store/backup/importReport';
import { AppText } from '@/ui/AppText';
import type { IconName } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { RowGroup } from '@/ui/RowGroup';

import { formatReportRows } from '../../lib/formatReport';

const SECTIONS = [
  { status: 'failed', tone: 'danger' },
  { status: 'pending', tone: 'accent' },
  { status: 'restored', tone: 'success' },
  { status: 'skipped', tone: 'neutral' },
] as const;

const CATEGORY_ICONS: Record<ImportCategory, IconName> = {
  setupCodes: 'shield-key-outline',
  favorites: 'star-outline',
  scenes: 'play-circle-outline',
  sceneMeta: 'folder-outline',
  automations: 'clock-outline',
  renames: 'pencil-outline',
  actions: 'tune-variant',
};

/** What an import will restore, or what it restored, skipped and failed to restore. */
export function ImportReport({ report }: { report: ReportEntry[] }): ReactElement {
  const { t } = useTranslation();
  const entriesByStatus = groupBy(report, (entry) => entry.status);
  const unchangedCount = entriesByStatus.get('unchanged')?.length ?? 0;

  return (
    <>
      {entriesByStatus.has('failed') && (
        <NoticeBanner tone="warning" message={t('backup.import.retryHint')} />
      )}
      {SECTIONS.map(({ status, tone }) => {
        const entries = entriesByStatus.get(status);
        if (!entries) return null;
        const restoresAutomations =
          (status === 'pending' || status === 'restored') &&
          entries.some(({ category }) => category === 'automations');
        return (
          <RowGroup
            key={status}
            title={t(`backup.import.sections.${status}`)}
            footer={restoresAutomations ? t('backup.import.automationsOff') : undefined}
          >
            {formatReportRows(entries, t).map(({ key, category, ...text }) => (
              <ListRow key={key} icon={CATEGORY_ICONS[category]} iconTone={tone} {...text} />
            ))}
          </RowGroup>
        );
      })}
      {unchangedCount > 0 && (
        <NoticeBanner
          tone="success"
          message={t('backup.import.unchanged', { count: unchangedCount })}
        />
      )}
      {report.length === 0 && <AppText tone="secondary">{t('backup.import.emptyBackup')}</AppText>}
    </>
  );
}

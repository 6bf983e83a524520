import type { TFunction } from 'i18next';

import { groupBy } from '@/domain/collection/groupBy';
import { formatEditError } from '@/features/controls';
import type { ImportCategory, ReportEntry } from '@/store/backup/importReport';

const MAX_NAME_COUNT = 6;

export interface ReportRow {
  key: string;
  category: ImportCategory;
  title: string;
  subtitle: string;
}

function formatReason(entry: ReportEntry, t: TFunction): string | null {
  if (entry.status === 'skipped') return t(`backup.import.reasons.${entry.reason}`);
  if (entry.status !== 'failed') return null;
  switch (entry.reason) {
    case 'blocked':
    case 'declined':
    case 'storageFailed':
    case 'sceneNotRestored':
      return t(`backup.import.reasons.${entry.reason}`);
    default:
      return formatEditError(entry.reason, t);
  }
}

function formatNames(entries: ReportEntry[], t: TFunction): string {
  const distinctNames = [...new Set(entries.map(({ name }) => name))];
  const names = distinctNames.slice(0, MAX_NAME_COUNT).join(', ');
  const count = distinctNames.length - MAX_NAME_COUNT;
  return count > 0 ? t('backup.import.moreNames', { names, count }) : names;
}

/** One row for each category and reason among `entries`. */
export function formatReportRows(entries: ReportEntry[], t: TFunction): ReportRow[] {
  return [...groupBy(entries, (entry) => entry.category)].flatMap(([category, categoryEntries]) =>
    [...groupBy(categoryEntries, (entry) => formatReason(entry, t))].map(([reason, group]) => ({
      key: `${category} ${reason}`,
      category,
      title: t(`backup.import.categories.${category}`, { count: group.length }),
      subtitle: [formatNames(group, t), reason].filter(Boolean).join('\n'),
    })),
  );
}

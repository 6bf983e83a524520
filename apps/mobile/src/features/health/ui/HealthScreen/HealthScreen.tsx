import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findAccessoriesWithoutCode } from '@/domain/health/findAccessoriesWithoutCode';
import { isUrgentIssue } from '@/domain/health/healthChecks';
import type { HealthIssue } from '@/domain/health/types';
import { useContainerWidth } from '@/hooks/useContainerWidth';
import { useSelectedHome } from '@/store/hooks';
import { useAccessoryIdsWithCode } from '@/store/vault/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { ListScreen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { splitIntoRows, TileRow } from '@/ui/TileGrid';

import { useHealthIssues } from '../../lib/useHealthIssues';
import { IssueCard } from '../IssueCard';
import { MissingCodeSuggestion } from '../MissingCodeSuggestion';
import { styles } from './HealthScreen.styles';

const TWO_COLUMN_MIN_WIDTH = 700;

type Row = { key: string; title: string } | { key: string; issues: HealthIssue[] };

function createSectionRows(title: string, issues: HealthIssue[], columnCount: number): Row[] {
  if (issues.length === 0) return [];
  const issueRows = splitIntoRows(issues, columnCount).map((rowIssues) => ({
    key: rowIssues.map(({ id }) => id).join(),
    issues: rowIssues,
  }));
  return [{ key: title, title }, ...issueRows];
}

export function HealthScreen(): ReactElement {
  const { t } = useTranslation();
  const home = useSelectedHome();
  const issues = useHealthIssues();
  const accessoryIdsWithCode = useAccessoryIdsWithCode();
  const { width, onLayout } = useContainerWidth();

  const columnCount = width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
  const otherIssues = issues.filter((issue) => !isUrgentIssue(issue));
  const rows = [
    ...createSectionRows(t('health.urgent'), issues.filter(isUrgentIssue), columnCount),
    ...createSectionRows(t('health.notUrgent'), otherIssues, columnCount),
  ];
  const accessoriesWithoutCode =
    home && accessoryIdsWithCode ? findAccessoriesWithoutCode(home, accessoryIdsWithCode) : [];

  return (
    <ListScreen
      title={t('health.title')}
      isFullWidth={issues.length > 0}
      onLayout={onLayout}
      data={rows}
      renderItem={({ item: row }) =>
        'title' in row ? (
          <SectionHeader title={row.title} />
        ) : (
          <TileRow columnCount={columnCount}>
            {row.issues.map((issue) => (
              <IssueCard key={issue.id} issue={issue} />
            ))}
          </TileRow>
        )
      }
      ListEmptyComponent={
        <View style={styles.allWell}>
          <EmptyState title={t('health.allWell')} message={t('health.allWellMessage')} />
        </View>
      }
      ListFooterComponent={
        accessoriesWithoutCode.length > 0 ? (
          <MissingCodeSuggestion accessories={accessoriesWithoutCode} />
        ) : null
      }
    />
  );
}

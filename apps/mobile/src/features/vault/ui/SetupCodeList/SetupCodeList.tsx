import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLinkedAccessory, searchSetupCodes } from '@/domain/setupCode/setupCodes';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useHomeIndex } from '@/store/hooks';
import { useVaultState } from '@/store/vault/hooks';
import { AppText } from '@/ui/AppText';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { ListScreen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';

import { formatCodeSubtitle, getAccessoryBadge } from '../../lib/presentation';
import { VaultStatus } from '../VaultStatus';

import { SetupCodeListActions } from './SetupCodeListActions';

function EmptyList(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const { status, summaries } = useVaultState();

  if (summaries.length > 0) {
    return (
      <EmptyState
        icon="magnify"
        title={t('vault.list.noMatchTitle')}
        message={t('vault.list.noMatchMessage')}
      />
    );
  }
  // In a split view, the detail pane shows the full state and its actions.
  if (isWide && status !== 'loading') {
    return (
      <AppText tone="secondary">
        {t(status === 'failed' ? 'vault.list.failedPane' : 'vault.list.emptyPane')}
      </AppText>
    );
  }
  return <VaultStatus />;
}

export function SetupCodeList(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const openDetail = useOpenDetail();
  const index = useHomeIndex();
  const { summaries, invalidItemCount } = useVaultState();
  const { codeId } = useGlobalSearchParams<{ codeId?: string }>();
  const selectedId = usePathname() === '/vault' ? summaries[0]?.id : codeId;
  const [query, setQuery] = useState('');
  const matches = searchSetupCodes(summaries, query);

  return (
    <ListScreen
      title={t('vault.title')}
      variant="root"
      actions={<SetupCodeListActions />}
      toolbar={
        summaries.length > 0 && (
          <SearchField label={t('vault.list.search')} value={query} onChangeText={setQuery} />
        )
      }
      data={matches}
      keyExtractor={(summary) => summary.id}
      renderItem={({ item: summary }) => (
        <ListRow
          variant="card"
          {...getAccessoryBadge(index, getLinkedAccessory(index, summary))}
          title={summary.label}
          subtitle={formatCodeSubtitle(index, summary, t)}
          isSelected={isWide && summary.id === selectedId}
          hasChevron={!isWide}
          onPress={() =>
            openDetail({ pathname: '/vault/[codeId]', params: { codeId: summary.id } })
          }
        />
      )}
      ListHeaderComponent={
        invalidItemCount > 0 ? (
          <NoticeBanner
            tone="warning"
            message={t('vault.list.invalidItems', { count: invalidItemCount })}
          />
        ) : null
      }
      ListEmptyComponent={EmptyList}
      ListFooterComponent={
        matches.length > 0 && matches.length === summaries.length ? (
          <AppText variant="caption" tone="secondary" align="center">
            {t('vault.list.count', { count: summaries.length })}
          </AppText>
        ) : null
      }
    />
  );
}

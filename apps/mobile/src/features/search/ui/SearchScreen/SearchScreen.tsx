import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Home } from '@/domain/home/types';
import { SEARCH_FILTERS, type SearchFilter } from '@/domain/search/searchFilters';
import { EmptyState } from '@/ui/EmptyState';
import { FilterChips } from '@/ui/FilterChips';
import { ListScreen } from '@/ui/Screen';
import { SearchField } from '@/ui/SearchField';
import { useTileColumnCount } from '@/ui/TileGrid';

import { createResultRows } from '../../lib/createResultRows';
import { useSearchResults } from '../../lib/useSearchResults';
import { SearchResultRow } from '../SearchResultRow';
import { styles } from './SearchScreen.styles';

export function SearchScreen({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<SearchFilter[]>([]);
  const { columnCount, onLayout } = useTileColumnCount();
  // The typed character is drawn first, and the tiles follow in an interruptible render.
  const deferredQuery = useDeferredValue(query);
  const results = useSearchResults(home, deferredQuery, filters);

  function toggleFilter(filter: SearchFilter): void {
    setFilters(SEARCH_FILTERS.filter((other) => filters.includes(other) !== (other === filter)));
  }

  function getEmptyText(): { title: string; message: string } {
    if (deferredQuery.trim() !== '') {
      return { title: t('search.noResultsTitle'), message: t('search.noResultsMessage') };
    }
    return filters.length > 0
      ? { title: t('search.noResultsTitle'), message: t('search.noFilterResultsMessage') }
      : {
          title: t('search.promptTitle', { homeName: home.name }),
          message: t('search.promptMessage'),
        };
  }

  return (
    <ListScreen
      title={t('search.title')}
      isFullWidth
      toolbar={
        <SearchField
          autoFocus
          label={t('search.fieldLabel')}
          value={query}
          onChangeText={setQuery}
        />
      }
      data={createResultRows(results, columnCount)}
      initialNumToRender={8}
      windowSize={3}
      renderItem={({ item }) => <SearchResultRow row={item} columnCount={columnCount} />}
      ListHeaderComponent={
        <View onLayout={onLayout}>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.filters}
            contentContainerStyle={styles.filterContent}
          >
            <FilterChips
              label={t('search.filtersLabel')}
              options={SEARCH_FILTERS.map((value) => ({
                value,
                label: t(`search.filters.${value}`),
              }))}
              selectedValues={filters}
              onToggle={toggleFilter}
            />
          </ScrollView>
        </View>
      }
      ListEmptyComponent={
        <View style={styles.emptyState}>
          <EmptyState icon="magnify" {...getEmptyText()} />
        </View>
      }
    />
  );
}

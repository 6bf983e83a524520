import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/domain/home/types';
import {
  createSearchCatalog,
  searchCatalog,
  type SearchResults,
} from '@/domain/search/searchCatalog';
import { filterControls, type SearchFilter } from '@/domain/search/searchFilters';
import { formatControlKind, formatControlName } from '@/features/controls';
import { useHomeIndex, useLiveValues } from '@/store/hooks';
import { useVisibleScenes } from '@/store/scenes/hooks';

const NO_RESULTS: SearchResults = { rooms: [], scenes: [], controls: [], plainAccessories: [] };

/** Filters describe the state of an accessory, so any filter excludes rooms and scenes. */
export function useSearchResults(
  home: Home,
  query: string,
  filters: readonly SearchFilter[],
): SearchResults {
  const { t } = useTranslation();
  const index = useHomeIndex();
  const scenes = useVisibleScenes(home.id);
  const catalog = useMemo(
    () =>
      createSearchCatalog(index, home, scenes, (control) => ({
        name: formatControlName(control, t),
        kind: formatControlKind(control, t),
      })),
    [index, home, scenes, t],
  );

  const hasFilter = filters.length > 0;
  const matches = query.trim() === '' && !hasFilter ? NO_RESULTS : searchCatalog(catalog, query);
  const controls = useLiveValues((values) => filterControls(matches.controls, filters, values));
  const silentAccessories = useLiveValues((values) =>
    filters.includes('noResponse')
      ? matches.plainAccessories.filter(({ id }) => !values.isResponding(id))
      : [],
  );
  return hasFilter ? { ...NO_RESULTS, controls, plainAccessories: silentAccessories } : matches;
}

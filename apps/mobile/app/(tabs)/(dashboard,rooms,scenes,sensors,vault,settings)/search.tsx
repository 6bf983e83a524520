import type { ReactElement } from 'react';

import { SearchScreen } from '@/features/search';
import { useSelectedHome } from '@/store/hooks';

export default function SearchRoute(): ReactElement | null {
  const home = useSelectedHome();
  return home && <SearchScreen home={home} />;
}

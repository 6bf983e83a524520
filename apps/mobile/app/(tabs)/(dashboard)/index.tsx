import type { ReactElement } from 'react';

import { useSelectedHome } from '@/store/hooks';
import { ScrollScreen } from '@/ui/Screen';

export default function DashboardRoute(): ReactElement {
  return <ScrollScreen variant="root" title={useSelectedHome()?.name ?? ''} />;
}

import type { ReactElement } from 'react';

import { SetupCodeList } from '@/features/vault';
import { SplitLayout } from '@/ui/SplitLayout';

export const unstable_settings = { anchor: 'vault/index' };

export default function VaultLayout(): ReactElement {
  return <SplitLayout list={<SetupCodeList />} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useVaultState } from '@/store/vault/hooks';
import { ScrollScreen } from '@/ui/Screen';

import { useVaultUnlock } from '../../lib/useVaultUnlock';
import { SetupCodeDetail } from '../SetupCodeDetail';
import { SetupCodeList } from '../SetupCodeList';
import { VaultStatus } from '../VaultStatus';

/** The tab's first screen: the list on a phone, and the first code beside the list when wide. */
export function VaultScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const [firstSummary] = useVaultState().summaries;
  const unlock = useVaultUnlock();

  if (!isWide) return <SetupCodeList />;
  if (firstSummary)
    return <SetupCodeDetail key={firstSummary.id} summary={firstSummary} unlock={unlock} />;
  return (
    <ScrollScreen title={t('vault.list.statusTitle')} variant="root">
      <VaultStatus />
    </ScrollScreen>
  );
}

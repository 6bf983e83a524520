import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/store/contexts';
import { useVaultState } from '@/store/vault/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { SkeletonRows } from '@/ui/Skeleton';

/** What stands in for the codes while the vault is loading, unreadable or empty. */
export function VaultStatus(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { vault } = useStores();
  const { status } = useVaultState();

  if (status === 'loading') return <SkeletonRows count={5} />;
  if (status === 'failed') {
    return (
      <EmptyState
        icon="shield-alert-outline"
        title={t('vault.list.failedTitle')}
        message={t('vault.list.failedMessage')}
        action={{ label: t('common.retry'), onPress: () => void vault.loadCodes() }}
      />
    );
  }
  return (
    <EmptyState
      title={t('vault.list.emptyTitle')}
      message={t('vault.list.emptyMessage')}
      action={{
        label: t('vault.list.scan'),
        icon: 'qrcode-scan',
        onPress: () => router.push('/vault/new'),
      }}
      secondaryAction={{
        label: t('vault.list.type'),
        onPress: () => router.push({ pathname: '/vault/new', params: { method: 'type' } }),
      }}
    />
  );
}

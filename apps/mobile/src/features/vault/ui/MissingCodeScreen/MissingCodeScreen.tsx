import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVaultState } from '@/store/vault/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollScreen } from '@/ui/Screen';

import { VaultStatus } from '../VaultStatus';

/** Stands in for a code that is deleted, or that has not been read from the storage. */
export function MissingCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { status } = useVaultState();

  return (
    <ScrollScreen title={t('vault.detail.title')} variant="detail">
      {status === 'ready' ? (
        <EmptyState
          icon="qrcode-remove"
          title={t('vault.detail.notFoundTitle')}
          message={t('vault.detail.notFoundMessage')}
          action={{ label: t('vault.detail.showAll'), onPress: () => router.dismissTo('/vault') }}
        />
      ) : (
        <VaultStatus />
      )}
    </ScrollScreen>
  );
}

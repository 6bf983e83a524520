import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnounce } from '@/hooks/useAnnounce';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useStores } from '@/store/contexts';
import { useIsVaultUnlocked, useVaultState } from '@/store/vault/hooks';
import { ActionMenuSheet } from '@/ui/ActionMenuSheet';
import { IconButton } from '@/ui/IconButton';

export function SetupCodeListActions(): ReactElement {
  const { t } = useTranslation();
  const announce = useAnnounce();
  const openDetail = useOpenDetail();
  const { lock } = useStores().vault;
  const { status } = useVaultState();
  const isUnlocked = useIsVaultUnlocked();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function lockVault(): void {
    lock.lockVault();
    announce(t('vault.list.locked'));
  }

  return (
    <>
      {isUnlocked && (
        <IconButton
          icon="lock-open-variant-outline"
          label={t('vault.list.lock')}
          onPress={lockVault}
        />
      )}
      <IconButton
        icon="plus"
        label={t('vault.list.add')}
        isDisabled={status !== 'ready'}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('vault.list.add')}
        actions={[
          {
            label: t('vault.list.scan'),
            subtitle: t('vault.list.scanHint'),
            icon: 'qrcode-scan',
            onPress: () => openDetail('/vault/new'),
          },
          {
            label: t('vault.list.type'),
            subtitle: t('vault.list.typeHint'),
            icon: 'dialpad',
            onPress: () => openDetail({ pathname: '/vault/new', params: { method: 'type' } }),
          },
        ]}
      />
    </>
  );
}

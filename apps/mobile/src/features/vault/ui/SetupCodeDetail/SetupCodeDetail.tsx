import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetupCodeSummary } from '@/domain/setupCode/setupCodes';
import { useStores } from '@/store/contexts';
import { useRevealedCode } from '@/store/vault/hooks';
import { AppText } from '@/ui/AppText';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/Screen';
import { useToast } from '@/ui/Toast';

import type { VaultUnlock } from '../../lib/useVaultUnlock';
import { LockedCodeCard } from '../LockedCodeCard';
import { SetupCodeCard } from '../SetupCodeCard';

import { CopyCodeButtons } from './CopyCodeButtons';
import { LinkedAccessoryRow } from './LinkedAccessoryRow';

interface SetupCodeDetailProps {
  summary: SetupCodeSummary;
  unlock: VaultUnlock;
}

export function SetupCodeDetail({ summary, unlock }: SetupCodeDetailProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const { vault } = useStores();
  const code = useRevealedCode(summary.id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function openEditor(): Promise<void> {
    if (!(await unlock.unlockVault())) return;
    router.push({ pathname: '/vault/[codeId]/edit', params: { codeId: summary.id } });
  }

  async function deleteCode(): Promise<void> {
    setIsConfirmingDeletion(false);
    // The vault locks if the app is backgrounded while the confirmation is open.
    if (!(await unlock.unlockVault())) return;
    router.dismissTo('/vault');
    const isDeleted = (await vault.deleteCode(summary.id)) === 'saved';
    showToast(
      isDeleted
        ? { message: t('vault.detail.deleted') }
        : { message: t('vault.detail.deleteFailed'), tone: 'danger' },
    );
  }

  return (
    <ScrollScreen
      title={summary.label}
      variant="detail"
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('vault.detail.edit')}
          onPress={() => void openEditor()}
        />
      }
    >
      {code ? <SetupCodeCard code={code} /> : <LockedCodeCard {...unlock} />}
      {code?.qrPayload === null && (
        <NoticeBanner icon="dialpad" message={t('vault.detail.typedNotice')} />
      )}
      {code && <CopyCodeButtons manualCode={code.manualCode} />}
      <RowGroup>
        <LinkedAccessoryRow summary={summary} onLink={() => void openEditor()} />
        <ListRow
          icon="trash-can-outline"
          title={t('vault.detail.delete')}
          isDestructive
          onPress={() => void unlock.unlockVault().then(setIsConfirmingDeletion)}
        />
      </RowGroup>
      <AppText variant="caption" tone="secondary" align="center">
        {t('vault.lock.footer')}
      </AppText>
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        isDestructive
        title={t('vault.detail.deleteTitle', { label: summary.label })}
        message={t('vault.detail.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => void deleteCode()}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </ScrollScreen>
  );
}

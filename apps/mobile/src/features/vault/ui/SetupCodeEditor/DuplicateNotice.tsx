import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRevealedCode } from '@/store/vault/hooks';
import { NoticeBanner } from '@/ui/NoticeBanner';

import { useVaultUnlock } from '../../lib/useVaultUnlock';

const LOCKED_MESSAGE_KEYS = {
  succeeded: 'vault.form.duplicateLocked',
  canceled: 'vault.form.duplicateLocked',
  failed: 'vault.lock.failed',
  passcodeNotSet: 'vault.lock.passcodeMessage',
} as const;

/** Names the saved code only when unlocked: its label would reveal whose code was entered. */
export function DuplicateNotice({ duplicateId }: { duplicateId: string }): ReactElement {
  const { t } = useTranslation();
  const duplicate = useRevealedCode(duplicateId);
  const { lastResult, unlockVault } = useVaultUnlock();
  const content = duplicate
    ? { message: t('vault.form.duplicateUnlocked', { label: duplicate.label }) }
    : {
        message: t(LOCKED_MESSAGE_KEYS[lastResult ?? 'canceled']),
        action: { label: t('vault.lock.unlock'), onPress: () => void unlockVault() },
      };

  return (
    <NoticeBanner
      tone="warning"
      icon="content-duplicate"
      title={t('vault.form.duplicateTitle')}
      {...content}
    />
  );
}

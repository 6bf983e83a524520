import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetupCode, SetupCodeDraft } from '@/domain/setupCode/setupCodes';
import { useGoBack } from '@/hooks/useGoBack';
import { useStores } from '@/store/contexts';
import type { VaultWriteResult } from '@/store/vault/createVaultStore';
import { useIsVaultUnlocked, useRevealedCode, useVaultState } from '@/store/vault/hooks';
import { useDiscardPrompt } from '@/ui/DiscardPrompt';
import { ScrollScreen } from '@/ui/Screen';
import { useToast } from '@/ui/Toast';

import { useSetupCodeForm } from '../../lib/useSetupCodeForm';
import { useVaultUnlock } from '../../lib/useVaultUnlock';
import { LockedCodeCard } from '../LockedCodeCard';
import { MissingCodeScreen } from '../MissingCodeScreen';
import { SetupCodeEditor, type EditorMode } from '../SetupCodeEditor';

function LockedEditor(): ReactElement {
  const { t } = useTranslation();
  const unlock = useVaultUnlock();

  return (
    <ScrollScreen title={t('vault.form.editTitle')}>
      <LockedCodeCard {...unlock} />
    </ScrollScreen>
  );
}

/** Keeps the draft while the vault is locked, and shows it only while unlocked. */
function SavedCodeEditor({ code }: { code: SetupCode }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useToast();
  const { vault } = useStores();
  const isUnlocked = useIsVaultUnlocked();
  const [mode, setMode] = useState<EditorMode>('typing');
  const form = useSetupCodeForm({ label: code.label, accessory: code.accessory, sourceCode: code });
  const { discardPrompt, leaveWithoutPrompt } = useDiscardPrompt(form.hasChanges);

  async function updateCode(draft: SetupCodeDraft): Promise<VaultWriteResult> {
    const result = await vault.updateCode(code.id, draft);
    if (result === 'saved') {
      showToast({ message: t('vault.form.changesSaved'), tone: 'success' });
      leaveWithoutPrompt(goBack);
    }
    return result;
  }

  return (
    <>
      {isUnlocked ? (
        <SetupCodeEditor
          title={t('vault.form.editTitle')}
          form={form}
          editedId={code.id}
          mode={mode}
          onModeChange={setMode}
          onSave={updateCode}
        />
      ) : (
        <LockedEditor />
      )}
      {discardPrompt}
    </>
  );
}

export function EditSetupCodeScreen({ codeId }: { codeId: string }): ReactElement {
  const isSaved = useVaultState().summaries.some(({ id }) => id === codeId);
  const revealedCode = useRevealedCode(codeId);
  const [editedCode, setEditedCode] = useState(revealedCode);
  if (revealedCode && !editedCode) setEditedCode(revealedCode);

  if (editedCode) return <SavedCodeEditor code={editedCode} />;
  return isSaved ? <LockedEditor /> : <MissingCodeScreen />;
}

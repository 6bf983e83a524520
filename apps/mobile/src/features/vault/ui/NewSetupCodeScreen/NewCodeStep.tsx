import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createReference } from '@/domain/reference/references';
import type { SetupCode, SetupCodeDraft } from '@/domain/setupCode/setupCodes';
import { useHaptics } from '@/hooks/useHaptics';
import { useStores } from '@/store/contexts';
import { useHomeIndex } from '@/store/hooks';
import type { VaultWriteResult } from '@/store/vault/createVaultStore';
import { useDiscardPrompt } from '@/ui/DiscardPrompt';

import { useSetupCodeForm } from '../../lib/useSetupCodeForm';
import { SetupCodeEditor, type EditorMode } from '../SetupCodeEditor';

export type SavedCode = Pick<SetupCode, 'id' | 'label' | 'qrPayload'>;

interface NewCodeStepProps {
  accessoryId?: string;
  ignoredPayload?: string | null;
  mode: EditorMode;
  onModeChange: (mode: EditorMode) => void;
  onSaved: (savedCode: SavedCode) => void;
}

export function NewCodeStep({
  accessoryId,
  onSaved,
  ...editorProps
}: NewCodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { playSuccess } = useHaptics();
  const { vault } = useStores();
  const index = useHomeIndex();
  const accessory = accessoryId ? createReference(index, 'accessory', accessoryId) : null;
  const label = accessory?.accessoryName ?? '';
  const form = useSetupCodeForm({ label, accessory, sourceCode: null });
  const { discardPrompt } = useDiscardPrompt(form.hasChanges);

  async function addCode(draft: SetupCodeDraft): Promise<VaultWriteResult> {
    const { result, id } = await vault.addCode(draft);
    if (result === 'saved') {
      playSuccess();
      onSaved({ id, label: draft.label, qrPayload: draft.qrPayload });
    }
    return result;
  }

  return (
    <>
      <SetupCodeEditor
        {...editorProps}
        title={t('vault.form.addTitle')}
        form={form}
        onSave={addCode}
      />
      {discardPrompt}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { SetupCodeDraft } from '@/domain/setupCode/setupCodes';
import { useDependencies, useStores } from '@/store/contexts';
import type { VaultWriteResult } from '@/store/vault/createVaultStore';
import { Button } from '@/ui/Button';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { FormScreen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';

import type { SetupCodeForm } from '../../lib/useSetupCodeForm';
import { AccessoryLinkField } from '../AccessoryLinkField';
import { ScannerScreen } from '../ScannerScreen';

import { CodeField } from './CodeField';
import { DuplicateNotice } from './DuplicateNotice';

export type EditorMode = 'scanning' | 'typing' | 'cameraDenied';

interface SetupCodeEditorProps {
  title: string;
  form: SetupCodeForm;
  mode: EditorMode;
  onModeChange: (mode: EditorMode) => void;
  onSave: (draft: SetupCodeDraft) => Promise<VaultWriteResult>;
  /** The saved code that `form` edits, which is not a duplicate of itself. */
  editedId?: string;
  /** A payload that was just saved, and can still be in front of the camera. */
  ignoredPayload?: string | null;
}

/** The scanner and the form, which adding and editing share. */
export function SetupCodeEditor({
  title,
  form,
  mode,
  onModeChange,
  onSave,
  editedId,
  ignoredPayload,
}: SetupCodeEditorProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettingsLauncher } = useDependencies();
  const { vault } = useStores();
  const duplicateId = useStore(
    vault.state,
    () => form.code && vault.findDuplicateId(form.code.manualCode, editedId),
  );

  if (mode === 'scanning') {
    return (
      <ScannerScreen
        accessoryName={form.values.accessory?.accessoryName}
        ignoredPayload={ignoredPayload}
        onScan={(code) => {
          form.setScannedCode(code);
          onModeChange('typing');
        }}
        onPermissionDenied={() => onModeChange('cameraDenied')}
        onTypeInstead={() => onModeChange('typing')}
      />
    );
  }

  return (
    <FormScreen
      title={title}
      footer={
        <>
          {form.saveError && (
            <NoticeBanner tone="danger" message={t(`vault.saveErrors.${form.saveError}`)} />
          )}
          <Button
            label={t(duplicateId ? 'vault.form.saveAnyway' : 'vault.form.save')}
            variant={duplicateId ? 'secondary' : 'primary'}
            isBusy={form.isSaving}
            onPress={() => void form.submitForm(onSave)}
          />
        </>
      }
    >
      {mode === 'cameraDenied' && (
        <NoticeBanner
          tone="warning"
          icon="camera-off-outline"
          title={t('vault.scanner.deniedTitle')}
          message={t('vault.scanner.deniedMessage')}
          action={{
            label: t('vault.scanner.openSettings'),
            onPress: () => void systemSettingsLauncher.openSettings(),
          }}
        />
      )}
      <CodeField form={form} />
      {duplicateId && <DuplicateNotice duplicateId={duplicateId} />}
      <TextField
        label={t('vault.form.label')}
        placeholder={t('vault.form.labelPlaceholder')}
        value={form.values.label}
        onChangeText={form.setLabel}
        error={form.labelError && t(`vault.labelErrors.${form.labelError}`)}
        returnKeyType="done"
      />
      <AccessoryLinkField value={form.values.accessory} onChange={form.setAccessory} />
      {mode === 'typing' && (
        <Button
          variant="text"
          icon="qrcode-scan"
          label={t(form.code?.qrPayload ? 'vault.form.scanAgain' : 'vault.form.scanInstead')}
          onPress={() => onModeChange('scanning')}
        />
      )}
    </FormScreen>
  );
}

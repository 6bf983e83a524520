import { useState } from 'react';

import { getNameError, normalizeName, type NameError } from '@/domain/name/names';
import type { Reference } from '@/domain/reference/referenceSchemas';
import { formatManualCode } from '@/domain/setupCode/formatManualCode';
import { parseSetupCode } from '@/domain/setupCode/parseSetupCode';
import type { SetupCodeDraft } from '@/domain/setupCode/setupCodes';
import type { ParsedSetupCode, SetupCodeError } from '@/domain/setupCode/types';
import type { VaultWriteResult } from '@/store/vault/createVaultStore';

interface FormValues {
  label: string;
  codeText: string;
  /** The scanned or saved code. Its payload is kept for as long as `codeText` has its digits. */
  sourceCode: ParsedSetupCode | null;
  accessory: Reference<'accessory'> | null;
}

export interface SetupCodeForm {
  values: FormValues;
  /** Null while `codeText` is invalid. */
  code: ParsedSetupCode | null;
  /** The errors appear after the first attempt to save. */
  codeError: SetupCodeError | null;
  labelError: NameError | null;
  saveError: Exclude<VaultWriteResult, 'saved'> | null;
  hasChanges: boolean;
  isSaving: boolean;
  setLabel: (label: string) => void;
  setCodeText: (codeText: string) => void;
  setScannedCode: (code: ParsedSetupCode) => void;
  /** Also fills in the label, unless the user has written one. */
  setAccessory: (accessory: Reference<'accessory'> | null) => void;
  /** Calls `save` if the values are valid. */
  submitForm: (save: (draft: SetupCodeDraft) => Promise<VaultWriteResult>) => Promise<void>;
}

function formatCodeText({ manualCode }: ParsedSetupCode): string {
  return formatManualCode(manualCode).replace('\n', ' ');
}

export function useSetupCodeForm(
  initial: Pick<FormValues, 'label' | 'sourceCode' | 'accessory'>,
): SetupCodeForm {
  const [initialValues] = useState<FormValues>({
    ...initial,
    codeText: initial.sourceCode ? formatCodeText(initial.sourceCode) : '',
  });
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<SetupCodeForm['saveError']>(null);

  const { sourceCode, accessory } = values;
  const label = normalizeName(values.label);
  const labelError = getNameError(label);
  const parsed = parseSetupCode(values.codeText);
  const code = parsed.isValid
    ? {
        standard: parsed.standard,
        manualCode: parsed.manualCode,
        qrPayload:
          parsed.qrPayload ??
          (parsed.manualCode === sourceCode?.manualCode ? sourceCode.qrPayload : null),
      }
    : null;

  function updateValues(changes: Partial<FormValues>): void {
    setValues((current) => ({ ...current, ...changes }));
  }

  return {
    values,
    code,
    codeError: isSubmitted && !parsed.isValid ? parsed.reason : null,
    labelError: isSubmitted ? labelError : null,
    saveError,
    isSaving,
    hasChanges:
      values.label !== initialValues.label ||
      values.codeText !== initialValues.codeText ||
      sourceCode?.qrPayload !== initialValues.sourceCode?.qrPayload ||
      accessory?.id !== initialValues.accessory?.id,
    setLabel: (newLabel) => updateValues({ label: newLabel }),
    setCodeText: (codeText) => updateValues({ codeText }),
    setScannedCode: (scanned) =>
      updateValues({ sourceCode: scanned, codeText: formatCodeText(scanned) }),
    setAccessory(newAccessory) {
      const hasOwnLabel = label !== '' && label !== accessory?.accessoryName;
      const newLabel = hasOwnLabel || !newAccessory ? values.label : newAccessory.accessoryName;
      updateValues({ accessory: newAccessory, label: newLabel });
    },
    async submitForm(save) {
      setIsSubmitted(true);
      if (!code || labelError || isSaving) return;
      setIsSaving(true);
      const result = await save({ ...code, label, accessory });
      setSaveError(result === 'saved' ? null : result);
      setIsSaving(false);
    },
  };
}

import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/ui/TextField';

import type { SetupCodeForm } from '../../lib/useSetupCodeForm';
import { HiddenWhileInactive } from '../HiddenWhileInactive';

import { styles } from './SetupCodeEditor.styles';

function formatHint({ code, values }: SetupCodeForm, t: TFunction): string {
  if (values.sourceCode?.qrPayload && !code?.qrPayload) return t('vault.form.payloadLostHint');
  if (!code) return t('vault.form.codeHint');
  return t(code.qrPayload ? 'vault.form.scannedHint' : 'vault.form.typedHint', {
    standard: t(`vault.standards.${code.standard}`),
  });
}

export function CodeField({ form }: { form: SetupCodeForm }): ReactElement {
  const { t } = useTranslation();

  return (
    <HiddenWhileInactive>
      <TextField
        label={t('vault.form.code')}
        placeholder={t('vault.form.codePlaceholder')}
        value={form.values.codeText}
        onChangeText={form.setCodeText}
        hint={formatHint(form, t)}
        error={form.codeError && t(`vault.codeErrors.${form.codeError}`)}
        inputMode="numeric"
        // These keep the code out of the keyboard's learned words and of AutoFill.
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        style={styles.codeInput}
      />
    </HiddenWhileInactive>
  );
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/useGoBack';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ScrollScreen } from '@/ui/Screen';

import type { SavedCode } from './NewCodeStep';

interface SavedCodeStepProps {
  savedCode: SavedCode;
  canScan: boolean;
  onAddNext: () => void;
}

export function SavedCodeStep({ savedCode, canScan, onAddNext }: SavedCodeStepProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();

  return (
    <ScrollScreen
      title=""
      footer={
        <>
          <Button
            icon={canScan ? 'qrcode-scan' : 'dialpad'}
            label={t(canScan ? 'vault.form.scanNext' : 'vault.form.typeNext')}
            onPress={onAddNext}
          />
          <Button variant="secondary" label={t('common.done')} onPress={goBack} />
        </>
      }
    >
      <EmptyState
        icon="shield-check-outline"
        title={t('vault.form.savedTitle')}
        message={t('vault.form.savedMessage', { label: savedCode.label })}
        secondaryAction={{
          label: t('vault.form.showSaved'),
          onPress: () =>
            router.replace({ pathname: '/vault/[codeId]', params: { codeId: savedCode.id } }),
        }}
      />
    </ScrollScreen>
  );
}

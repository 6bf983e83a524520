import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MINUTE_MS } from '@/domain/history/durations';
import { useAccessoryPairing } from '@/features/setup';
import { useDependencies } from '@/store/contexts';
import { Button } from '@/ui/Button';
import { useToast } from '@/ui/Toast';

import { styles } from './SetupCodeDetail.styles';

const CLIPBOARD_LIFETIME_MINUTES = 5;

export function CopyCodeButtons({ manualCode }: { manualCode: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { secretProtector } = useDependencies();
  const { pairAccessory, isPairing } = useAccessoryPairing();

  async function copyCode(): Promise<boolean> {
    const isCopied = await secretProtector
      .copySecret(manualCode, CLIPBOARD_LIFETIME_MINUTES * MINUTE_MS)
      .then(
        () => true,
        () => false,
      );
    showToast(
      isCopied
        ? {
            message: t('vault.detail.copied', { minutes: CLIPBOARD_LIFETIME_MINUTES }),
            tone: 'success',
          }
        : { message: t('vault.detail.copyFailed'), tone: 'danger' },
    );
    return isCopied;
  }

  async function copyCodeAndPair(): Promise<void> {
    if (await copyCode()) await pairAccessory({ isCodeSaved: true });
  }

  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        icon="content-copy"
        label={t('vault.detail.copy')}
        onPress={() => void copyCode()}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon="home-plus-outline"
        label={t('vault.detail.copyAndPair')}
        isBusy={isPairing}
        onPress={() => void copyCodeAndPair()}
        style={styles.button}
      />
    </View>
  );
}

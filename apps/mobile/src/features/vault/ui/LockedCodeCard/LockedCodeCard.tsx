import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';

import type { VaultUnlock } from '../../lib/useVaultUnlock';

import { styles } from './LockedCodeCard.styles';

export function LockedCodeCard({ lastResult, unlockVault }: VaultUnlock): ReactElement {
  const { t } = useTranslation();
  const needsPasscode = lastResult === 'passcodeNotSet';

  return (
    <Card style={styles.card}>
      <IconBadge
        icon={needsPasscode ? 'lock-alert-outline' : 'shield-lock-outline'}
        tone="accent"
        size={72}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {t(needsPasscode ? 'vault.lock.passcodeTitle' : 'vault.lock.title')}
        </AppText>
        {lastResult === 'failed' ? (
          <AppText role="alert" tone="danger" align="center">
            {t('vault.lock.failed')}
          </AppText>
        ) : (
          <AppText tone="secondary" align="center">
            {t(needsPasscode ? 'vault.lock.passcodeMessage' : 'vault.lock.message')}
          </AppText>
        )}
      </View>
      <Button
        label={t(needsPasscode ? 'common.retry' : 'vault.lock.unlock')}
        onPress={() => void unlockVault()}
        style={styles.button}
      />
    </Card>
  );
}

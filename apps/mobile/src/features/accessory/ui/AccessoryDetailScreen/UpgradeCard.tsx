import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';

import { styles } from './AccessoryDetailScreen.styles';

export function UpgradeCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <View accessible style={styles.upgradeHeader}>
        <IconBadge icon="eye-outline" tone="accent" />
        <View style={styles.upgradeText}>
          <AppText variant="label">{t('accessory.upgrade.title')}</AppText>
          <AppText variant="caption" tone="secondary">
            {t('accessory.upgrade.message')}
          </AppText>
        </View>
      </View>
      <Button label={t('accessory.upgrade.action')} onPress={() => router.navigate('/paywall')} />
    </Card>
  );
}

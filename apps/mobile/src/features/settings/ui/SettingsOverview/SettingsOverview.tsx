import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackupSettings } from '@/features/backup';
import { PlanSettings } from '@/features/billing';
import { RetentionSetting } from '@/features/sensors';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { ScrollScreen } from '@/ui/Screen';

import { AboutSection } from '../AboutSection';
import { HealthSection } from '../HealthSection';
import { TemperatureSetting } from '../TemperatureSetting';
import { styles } from './SettingsOverview.styles';

export function SettingsOverview(): ReactElement {
  const { t } = useTranslation();
  const { isWide, isLargeText } = useWindowLayout();
  const hasTwoColumns = isWide && !isLargeText;
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];

  return (
    <ScrollScreen variant="detail" title={t('settings.title')} isFullWidth={hasTwoColumns}>
      <View style={hasTwoColumns ? styles.columns : styles.stack}>
        <View style={columnStyle}>
          <PlanSettings />
          <HealthSection />
          <TemperatureSetting />
        </View>
        <View style={columnStyle}>
          <RetentionSetting />
          <BackupSettings />
          <AboutSection />
        </View>
      </View>
    </ScrollScreen>
  );
}

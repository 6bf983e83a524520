import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeValue } from '@/domain/diagnostics/describeValue';
import type { Characteristic } from '@/domain/home/types';
import { useLiveValues } from '@/store/hooks';
import { AppText } from '@/ui/AppText';

import {
  formatCharacteristicMetadata,
  formatCharacteristicTitle,
  formatPermissions,
  formatValueDescription,
} from '../../lib/formatDiagnostics';
import { styles } from './ServiceSection.styles';

interface CharacteristicRowProps {
  characteristic: Characteristic;
  hasReadFailed: boolean;
}

export function CharacteristicRow({
  characteristic,
  hasReadFailed,
}: CharacteristicRowProps): ReactElement {
  const { t } = useTranslation();
  const value = useLiveValues((values) => values.getConfirmedValue(characteristic.id));
  const description = describeValue(characteristic, value);
  const title = formatCharacteristicTitle(characteristic, t);
  const valueText = formatValueDescription(description, t);
  const metadataLines = formatCharacteristicMetadata(characteristic, t);
  const permissions = formatPermissions(characteristic, t);
  const warning = hasReadFailed ? t('diagnostics.readFailed') : null;

  return (
    <View
      accessible
      role="group"
      aria-label={[title, valueText, warning, metadataLines.join(' · '), permissions]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
    >
      <View style={styles.line}>
        <AppText variant="label" style={styles.wrappingText}>
          {title}
        </AppText>
        <AppText
          tone={description.type === 'text' ? 'primary' : 'secondary'}
          isTabular
          style={styles.wrappingText}
        >
          {valueText}
        </AppText>
      </View>
      {warning && (
        <AppText variant="caption" tone="warning">
          {warning}
        </AppText>
      )}
      <View style={styles.line}>
        {[...metadataLines, permissions].map((text, index) => (
          <AppText
            key={text}
            variant="caption"
            tone="secondary"
            style={index < metadataLines.length - 1 ? styles.fullWidthText : styles.wrappingText}
          >
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sanitizeText } from '@/domain/diagnostics/describeValue';
import type { Service } from '@/domain/home/types';
import { AppText } from '@/ui/AppText';
import { RowGroup } from '@/ui/RowGroup';

import { formatServiceMetadata, formatServiceTitle } from '../../lib/formatDiagnostics';
import { CharacteristicRow } from './CharacteristicRow';
import { styles } from './ServiceSection.styles';

interface ServiceSectionProps {
  service: Service;
  /** The ids of the characteristics whose last read failed. */
  failedIds: string[];
}

export function ServiceSection({ service, failedIds }: ServiceSectionProps): ReactElement {
  const { t } = useTranslation();
  const title = formatServiceTitle(service, t);
  const name = sanitizeText(service.name);
  const captionParts = [name !== title && name, formatServiceMetadata(service, t)];

  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {captionParts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <RowGroup>
        {service.characteristics.length === 0 && (
          <AppText tone="secondary" style={styles.row}>
            {t('diagnostics.service.noCharacteristics')}
          </AppText>
        )}
        {service.characteristics.map((characteristic) => (
          <CharacteristicRow
            key={characteristic.id}
            characteristic={characteristic}
            hasReadFailed={failedIds.includes(characteristic.id)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Accessory } from '@/domain/home/types';
import { getControlIcon, getControlTone } from '@/features/controls';
import { useHomeIndex } from '@/store/hooks';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';

import { listAccessoryFacts } from '../../lib/formatDiagnostics';
import { useAccessoryOverviewStyles } from './AccessoryOverview.styles';

interface AccessoryFactsProps {
  accessory: Accessory;
  isResponding: boolean;
}

export function AccessoryFacts({ accessory, isResponding }: AccessoryFactsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useAccessoryOverviewStyles();
  const index = useHomeIndex();
  const [control] = index.controlsByAccessoryId.get(accessory.id) ?? [];
  const fallbackIcon = accessory.isBridge ? 'router-wireless' : 'cube-outline';

  return (
    <Card>
      <View style={styles.identity}>
        <IconBadge
          icon={control ? getControlIcon(control) : fallbackIcon}
          tone={control && isResponding ? getControlTone(control) : 'neutral'}
          size={48}
        />
        <View style={styles.names}>
          <AppText role="heading" variant="heading">
            {accessory.name}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {index.roomsById.get(accessory.roomId)?.name}
          </AppText>
        </View>
      </View>
      <View style={styles.divider} />
      {listAccessoryFacts(index, accessory, isResponding, t).map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={styles.fact}
        >
          <AppText tone="secondary">{label}</AppText>
          <AppText style={styles.factValue}>{value}</AppText>
        </View>
      ))}
    </Card>
  );
}

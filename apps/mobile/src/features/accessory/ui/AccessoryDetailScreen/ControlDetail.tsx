import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Control } from '@/domain/control/types';
import type { Accessory } from '@/domain/home/types';
import { ControlHero, ControlSettings, ControlTile, formatControlName } from '@/features/controls';
import { useStores } from '@/store/contexts';
import { useGateDecision, useHomeIndex } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { TileGrid } from '@/ui/TileGrid';

import { styles } from './AccessoryDetailScreen.styles';
import { NoResponseBanner } from './NoResponseBanner';
import { PinButton } from './PinButton';
import { ReadingRows } from './ReadingRows';
import { UpgradeCard } from './UpgradeCard';
import { UpkeepRows } from './UpkeepRows';

interface ControlDetailProps {
  control: Control;
  accessory: Accessory;
}

export function ControlDetail({ control, accessory }: ControlDetailProps): ReactElement {
  const { t } = useTranslation();
  const { reader } = useStores();
  const accessoryId = accessory.id;
  const accessoryControls = useHomeIndex().controlsByAccessoryId.get(accessoryId) ?? [];
  const otherControls = accessoryControls.filter(
    ({ serviceId }) => serviceId !== control.serviceId,
  );
  const isBlocked = useGateDecision([accessoryId]) === 'blocked' && control.kind !== 'sensor';

  // Some characteristics send no notifications.
  useEffect(() => void reader.refreshAccessory(accessoryId), [reader, accessoryId]);

  return (
    <ScrollScreen
      title={formatControlName(control, t)}
      actions={<PinButton control={control} />}
      isFullWidth
    >
      <View style={styles.columns}>
        <View style={styles.column}>
          <NoResponseBanner accessory={accessory} />
          {isBlocked && <UpgradeCard />}
          <ControlHero control={control} isDisabled={isBlocked} />
        </View>
        <View style={styles.column}>
          <ControlSettings control={control} isDisabled={isBlocked} />
          <ReadingRows accessoryId={accessoryId} />
          <UpkeepRows accessory={accessory} />
          <RowGroup>
            <ListRow
              title={t('accessory.nameAndRoom')}
              icon="pencil-outline"
              onPress={() =>
                router.push({ pathname: '/name-and-room/[accessoryId]', params: { accessoryId } })
              }
            />
            <ListRow
              title={t('accessory.diagnostics')}
              icon="stethoscope"
              onPress={() =>
                router.push({ pathname: '/diagnostics/[accessoryId]', params: { accessoryId } })
              }
            />
          </RowGroup>
          {otherControls.length > 0 && (
            <>
              <SectionHeader title={t('accessory.otherControls')} />
              <TileGrid>
                {otherControls.map((other) => (
                  <ControlTile key={other.serviceId} control={other} subtitle="kind" />
                ))}
              </TileGrid>
            </>
          )}
        </View>
      </View>
    </ScrollScreen>
  );
}

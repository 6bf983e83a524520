import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccessoryRow, ControlTile } from '@/features/controls';
import { useHomeIndex } from '@/store/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { RowGroup } from '@/ui/RowGroup';
import { ListScreen, ScrollScreen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { splitIntoRows, TileRow, useTileColumnCount } from '@/ui/TileGrid';

import { useRoomContents } from '../../lib/useRoomContents';
import { RoomMenu } from '../RoomMenu';
import { RoomOverview } from '../RoomOverview';
import { styles } from './RoomDetailScreen.styles';

export function RoomDetailScreen({ roomId }: { roomId: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const room = useHomeIndex().roomsById.get(roomId);
  const { accessories, controls, unsupportedAccessories } = useRoomContents(roomId);
  const { columnCount, onLayout } = useTileColumnCount();

  if (!room) {
    return (
      <ScrollScreen variant="detail" title="">
        <EmptyState
          isLit={false}
          title={t('rooms.detail.missingTitle')}
          message={t('rooms.detail.missingMessage')}
          action={{
            label: t('rooms.detail.missingAction'),
            onPress: () => router.dismissTo('/rooms'),
          }}
        />
      </ScrollScreen>
    );
  }

  const header = (
    <View onLayout={onLayout} style={styles.section}>
      <RoomOverview roomId={roomId} />
      <SectionHeader title={t('rooms.detail.accessories')} />
    </View>
  );
  const unsupportedRows = (
    <RowGroup title={controls.length > 0 ? t('rooms.detail.otherAccessories') : undefined}>
      {unsupportedAccessories.map((accessory) => (
        <AccessoryRow key={accessory.id} accessory={accessory} />
      ))}
    </RowGroup>
  );
  const emptyState = (
    <EmptyState title={t('rooms.detail.emptyTitle')} message={t('rooms.detail.emptyMessage')} />
  );

  return (
    <ListScreen
      isFullWidth
      variant="detail"
      title={room.name}
      actions={<RoomMenu room={room} />}
      data={splitIntoRows(controls, columnCount)}
      renderItem={({ item: rowControls }) => (
        <TileRow columnCount={columnCount}>
          {rowControls.map((control) => (
            <ControlTile key={control.serviceId} control={control} subtitle="kind" />
          ))}
        </TileRow>
      )}
      ListHeaderComponent={accessories.length > 0 ? header : null}
      ListEmptyComponent={accessories.length === 0 ? emptyState : null}
      ListFooterComponent={unsupportedAccessories.length > 0 ? unsupportedRows : null}
      ListFooterComponentStyle={controls.length > 0 && styles.footer}
    />
  );
}

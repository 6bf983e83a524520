import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToHomeButton } from '@/features/setup';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useSelectedHome } from '@/store/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { ListScreen } from '@/ui/Screen';

import { getRoomHref } from '../../lib/getRoomHref';
import { RoomRow } from '../RoomRow';

export function RoomsPane({ selectedRoomId }: { selectedRoomId?: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { isNarrow, isWide, isLargeText } = useWindowLayout();
  const openDetail = useOpenDetail();
  const home = useSelectedHome();

  return (
    <ListScreen
      isFullWidth
      variant="root"
      title={t('rooms.title')}
      actions={
        <>
          <IconButton
            icon="magnify"
            label={t('common.search')}
            onPress={() => router.navigate('/search')}
          />
          <AddToHomeButton />
        </>
      }
      data={home?.rooms}
      initialNumToRender={14}
      keyExtractor={(room) => room.id}
      renderItem={({ item: room }) => (
        <RoomRow
          room={room}
          isCompact={isWide || isNarrow || isLargeText}
          onPress={() => openDetail(getRoomHref(room.id))}
          isSelected={room.id === selectedRoomId}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          title={t('rooms.empty.title')}
          message={t(home?.isAdministrator ? 'rooms.empty.message' : 'rooms.empty.memberMessage')}
        />
      }
    />
  );
}

import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Control } from '@/domain/control/types';
import type { Home } from '@/domain/home/types';
import { ControlTile } from '@/features/controls';
import { RoomGrid } from '@/features/rooms';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useHomeIndex } from '@/store/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { ListScreen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { splitIntoRows, TileRow, useTileColumnCount } from '@/ui/TileGrid';

import { AlarmCards } from '../AlarmCards';
import { FreePlanRow } from '../FreePlanRow';
import { HomePickerSheet } from '../HomePickerSheet';
import { SummaryCard } from '../SummaryCard';
import { styles } from './HomeOverview.styles';

interface HomeOverviewProps {
  home: Home;
  favoriteControls: Control[];
  onEdit: () => void;
}

export function HomeOverview({ home, favoriteControls, onEdit }: HomeOverviewProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { isWide } = useWindowLayout();
  const { columnCount, onLayout } = useTileColumnCount();
  const hasSeveralHomes = useHomeIndex().homes.length > 1;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasAccessories = home.accessories.length > 0;

  const actions = (
    <>
      <IconButton
        icon="magnify"
        label={t('common.search')}
        onPress={() => router.push('/search')}
      />
      {!isWide && (
        <IconButton
          icon="cog-outline"
          label={t('shell.tabs.settings')}
          onPress={() => router.navigate('/settings')}
        />
      )}
    </>
  );
  const header = (
    <View onLayout={onLayout} style={styles.header}>
      <AlarmCards home={home} />
      {hasAccessories && <SummaryCard key={home.id} home={home} />}
      {home.accessories.length > 1 && <FreePlanRow />}
      {favoriteControls.length > 0 && (
        <SectionHeader
          title={t('dashboard.favorites.title')}
          action={{
            label: t('common.edit'),
            accessibilityLabel: t('dashboard.favorites.edit'),
            onPress: onEdit,
          }}
        />
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      title={t('dashboard.favorites.emptyTitle')}
      message={t(
        hasAccessories
          ? 'dashboard.favorites.emptyMessage'
          : 'dashboard.favorites.emptyHomeMessage',
      )}
      action={{
        label: t('dashboard.favorites.emptyAction'),
        onPress: () => router.navigate('/rooms'),
      }}
    />
  );

  return (
    <>
      <ListScreen
        isFullWidth
        variant="root"
        title={home.name}
        onTitlePress={hasSeveralHomes ? () => setIsPickerOpen(true) : undefined}
        actions={actions}
        data={splitIntoRows(favoriteControls, columnCount)}
        renderItem={({ item: rowControls }) => (
          <TileRow columnCount={columnCount}>
            {rowControls.map((control) => (
              <ControlTile key={control.serviceId} control={control} />
            ))}
          </TileRow>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          isWide && favoriteControls.length > 0 ? <RoomGrid rooms={home.rooms} /> : null
        }
      />
      <HomePickerSheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}

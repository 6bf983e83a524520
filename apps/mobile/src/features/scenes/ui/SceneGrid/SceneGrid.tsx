import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { groupScenesByFolder, type VisibleScene } from '@/domain/scene/sceneSections';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { AppText } from '@/ui/AppText';
import { useScreenContentStyle } from '@/ui/Screen';
import { splitIntoRows, TileRow, useTileColumnCount } from '@/ui/TileGrid';

import { SceneTile } from '../SceneTile';
import { styles } from './SceneGrid.styles';

interface SceneGridProps {
  scenes: VisibleScene[];
  selectedSceneId: string | undefined;
  emptyState: ReactElement;
}

export function SceneGrid({ scenes, selectedSceneId, emptyState }: SceneGridProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useScreenContentStyle();
  const openDetail = useOpenDetail();
  const { columnCount, onLayout } = useTileColumnCount();

  const hasFolders = scenes.some(({ folder }) => folder !== null);
  const rows = groupScenesByFolder(scenes).flatMap((section) =>
    splitIntoRows(section.scenes, columnCount).map((rowScenes, rowIndex) => ({
      key: `${rowIndex}/${section.folder ?? ''}`,
      heading: hasFolders && rowIndex === 0 && (section.folder ?? t('scenes.folders.otherScenes')),
      scenes: rowScenes,
    })),
  );

  return (
    <FlatList
      data={rows}
      contentContainerStyle={[contentStyle, styles.content]}
      ListEmptyComponent={emptyState}
      renderItem={({ item: row, index }) => (
        <View onLayout={onLayout}>
          {row.heading && (
            <AppText
              role="heading"
              variant="heading"
              style={[styles.heading, index > 0 && styles.laterHeading]}
            >
              {row.heading}
            </AppText>
          )}
          <TileRow columnCount={columnCount}>
            {row.scenes.map((scene) => (
              <SceneTile
                key={scene.id}
                scene={scene}
                isSelected={scene.id === selectedSceneId}
                onOpenDetail={() =>
                  openDetail({ pathname: '/scenes/[sceneId]', params: { sceneId: scene.id } })
                }
              />
            ))}
          </TileRow>
        </View>
      )}
    />
  );
}

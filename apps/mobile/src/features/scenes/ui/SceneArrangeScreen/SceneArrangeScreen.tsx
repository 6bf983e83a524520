import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { convertRowsToPlacements, createOrderRows } from '@/domain/scene/sceneOrder';
import { useHaptics } from '@/hooks/useHaptics';
import { useStores } from '@/store/contexts';
import { useSelectedHome } from '@/store/hooks';
import { useVisibleScenes } from '@/store/scenes/hooks';
import { AppText } from '@/ui/AppText';
import { ScreenFrame, useScreenContentStyle } from '@/ui/Screen';

import { DraggableSceneRow } from './DraggableSceneRow';
import { FolderHeading } from './FolderHeading';
import { FolderMenu } from './FolderMenu';
import { styles } from './SceneArrangeScreen.styles';
import { SceneOrderMenu } from './SceneOrderMenu';

/** The pan gesture must yield to scrolling while idle, and follow at once when a row is lifted. */
const ACTIVATION_DISTANCES = { idle: 20, dragging: 1 };
const DROP_ANIMATION = { damping: 40, stiffness: 400, mass: 0.4, overshootClamping: true };

export function SceneArrangeScreen(): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useScreenContentStyle();
  const { playImpact } = useHaptics();
  const { arrangeScenes } = useStores().scenes;
  const homeId = useSelectedHome()?.id ?? '';
  const scenes = useVisibleScenes(homeId);
  const [isDragging, setIsDragging] = useState(false);
  const [sceneMenu, setSceneMenu] = useState({ sceneId: '', isOpen: false });
  const [folderMenu, setFolderMenu] = useState({ folder: '', isOpen: false });
  const menuScene = scenes.find(({ id }) => id === sceneMenu.sceneId);

  return (
    <ScreenFrame
      variant="detail"
      title={t('scenes.arrange.title')}
      toolbar={
        <AppText variant="caption" tone="secondary">
          {t('scenes.arrange.hint')}
        </AppText>
      }
    >
      <DraggableFlatList
        data={createOrderRows(scenes)}
        keyExtractor={(row) => (row.type === 'scene' ? row.scene.id : `folder/${row.folder ?? ''}`)}
        activationDistance={isDragging ? ACTIVATION_DISTANCES.dragging : ACTIVATION_DISTANCES.idle}
        animationConfig={DROP_ANIMATION}
        containerStyle={styles.list}
        contentContainerStyle={contentStyle}
        ListFooterComponent={
          scenes.every(({ folder }) => folder !== null) ? (
            <AppText variant="caption" tone="secondary">
              {t('scenes.arrange.dropHint')}
            </AppText>
          ) : null
        }
        onDragBegin={() => {
          setIsDragging(true);
          playImpact();
        }}
        onDragEnd={({ data: rows }) => {
          setIsDragging(false);
          void arrangeScenes(homeId, convertRowsToPlacements(rows));
        }}
        renderItem={({ item: row, drag, isActive }) =>
          row.type === 'folder' ? (
            <FolderHeading
              folder={row.folder}
              onOpenMenu={(folder) => setFolderMenu({ folder, isOpen: true })}
            />
          ) : (
            <DraggableSceneRow
              scene={row.scene}
              isDragging={isActive}
              onDragStart={drag}
              onOpenMenu={() => setSceneMenu({ sceneId: row.scene.id, isOpen: true })}
            />
          )
        }
      />
      {menuScene && (
        <SceneOrderMenu
          isOpen={sceneMenu.isOpen}
          scene={menuScene}
          scenes={scenes}
          onClose={() => setSceneMenu({ ...sceneMenu, isOpen: false })}
        />
      )}
      <FolderMenu
        {...folderMenu}
        homeId={homeId}
        scenes={scenes}
        onClose={() => setFolderMenu({ ...folderMenu, isOpen: false })}
      />
    </ScreenFrame>
  );
}

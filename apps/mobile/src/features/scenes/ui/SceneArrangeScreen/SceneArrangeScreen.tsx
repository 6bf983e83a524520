import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { convertRowsToPlacements, createOrderRows } from '@/domain/scene/sceneOrder';
import { useStores } from '@/store/contexts';
import { useSelectedHome } from '@/store/hooks';
import { useVisibleScenes } from '@/store/scenes/hooks';
import { AppText } from '@/ui/AppText';
import { ReorderList, ReorderRow } from '@/ui/ReorderList';
import { ScreenFrame } from '@/ui/Screen';

import { FolderHeading } from './FolderHeading';
import { FolderMenu } from './FolderMenu';
import { SceneOrderMenu } from './SceneOrderMenu';

export function SceneArrangeScreen(): ReactElement {
  const { t } = useTranslation();
  const { arrangeScenes } = useStores().scenes;
  const homeId = useSelectedHome()?.id ?? '';
  const scenes = useVisibleScenes(homeId);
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
      <ReorderList
        data={createOrderRows(scenes)}
        keyExtractor={(row) => (row.type === 'scene' ? row.scene.id : `folder/${row.folder ?? ''}`)}
        ListFooterComponent={
          scenes.every(({ folder }) => folder !== null) ? (
            <AppText variant="caption" tone="secondary">
              {t('scenes.arrange.dropHint')}
            </AppText>
          ) : null
        }
        onDragEnd={({ data: rows }) => void arrangeScenes(homeId, convertRowsToPlacements(rows))}
        renderItem={({ item: row, drag, isActive }) =>
          row.type === 'folder' ? (
            <FolderHeading
              folder={row.folder}
              onOpenMenu={(folder) => setFolderMenu({ folder, isOpen: true })}
            />
          ) : (
            <ReorderRow
              title={row.scene.name}
              icon={row.scene.icon}
              iconTone="accent"
              isDragging={isActive}
              onDragStart={drag}
              onPress={() => setSceneMenu({ sceneId: row.scene.id, isOpen: true })}
              // The row's menu makes the same moves for assistive technology.
              handleProps={{ 'aria-hidden': true, testID: `drag-${row.scene.id}` }}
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

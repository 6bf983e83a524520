import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { moveScene } from '@/domain/scene/sceneOrder';
import type { VisibleScene } from '@/domain/scene/sceneSections';
import { useStores } from '@/store/contexts';
import { ActionMenuSheet } from '@/ui/ActionMenuSheet';

import { useMoveActions } from '../../lib/useMoveActions';
import { FolderSheet } from '../FolderSheet';

interface SceneOrderMenuProps {
  isOpen: boolean;
  scene: VisibleScene;
  scenes: VisibleScene[];
  onClose: () => void;
}

export function SceneOrderMenu({
  isOpen,
  scene,
  scenes,
  onClose,
}: SceneOrderMenuProps): ReactElement {
  const { t } = useTranslation();
  const { updateSceneMeta } = useStores().scenes;
  const [isChoosingFolder, setIsChoosingFolder] = useState(false);
  const moveActions = useMoveActions(scene.homeId, (offset) => moveScene(scenes, scene.id, offset));

  return (
    <>
      <ActionMenuSheet
        isOpen={isOpen}
        title={scene.name}
        onClose={onClose}
        actions={[
          ...moveActions,
          {
            label: t('scenes.folders.move'),
            icon: 'folder-move-outline',
            onPress: () => setIsChoosingFolder(true),
          },
        ]}
      />
      <FolderSheet
        isOpen={isChoosingFolder}
        homeId={scene.homeId}
        folder={scene.folder}
        onSelect={(folder) => void updateSceneMeta(scene.id, { folder })}
        onClose={() => setIsChoosingFolder(false)}
      />
    </>
  );
}

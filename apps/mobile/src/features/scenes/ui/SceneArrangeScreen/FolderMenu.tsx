import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { moveFolder } from '@/domain/scene/sceneOrder';
import type { VisibleScene } from '@/domain/scene/sceneSections';
import { useStores } from '@/store/contexts';
import { ActionMenuSheet } from '@/ui/ActionMenuSheet';

import { useMoveActions } from '../../lib/useMoveActions';
import { FolderNameSheet } from '../FolderNameSheet';

interface FolderMenuProps {
  isOpen: boolean;
  homeId: string;
  folder: string;
  scenes: VisibleScene[];
  onClose: () => void;
}

export function FolderMenu({
  isOpen,
  homeId,
  folder,
  scenes,
  onClose,
}: FolderMenuProps): ReactElement {
  const { t } = useTranslation();
  const { renameFolder, removeFolder } = useStores().scenes;
  const [isRenaming, setIsRenaming] = useState(false);
  const moveActions = useMoveActions(homeId, (offset) => moveFolder(scenes, folder, offset));

  return (
    <>
      <ActionMenuSheet
        isOpen={isOpen}
        title={folder}
        onClose={onClose}
        actions={[
          {
            label: t('scenes.folders.rename'),
            icon: 'pencil-outline',
            onPress: () => setIsRenaming(true),
          },
          ...moveActions,
          {
            label: t('scenes.folders.remove'),
            subtitle: t('scenes.folders.removeHint'),
            icon: 'folder-remove-outline',
            isDestructive: true,
            onPress: () => void removeFolder(homeId, folder),
          },
        ]}
      />
      <FolderNameSheet
        isOpen={isRenaming}
        folder={folder}
        onSubmit={(newFolder) => void renameFolder(homeId, folder, newFolder)}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}

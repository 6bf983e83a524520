import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVisibleScenes } from '@/store/scenes/hooks';
import { ActionMenuSheet, type MenuAction } from '@/ui/ActionMenuSheet';

import { FolderNameSheet } from '../FolderNameSheet';

interface FolderSheetProps {
  isOpen: boolean;
  homeId: string;
  folder: string | null;
  onSelect: (folder: string | null) => void;
  onClose: () => void;
}

export function FolderSheet({
  isOpen,
  homeId,
  folder,
  onSelect,
  onClose,
}: FolderSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isNaming, setIsNaming] = useState(false);
  // `folder` can be a new one that only a draft holds.
  const usedFolders = [...useVisibleScenes(homeId).map((scene) => scene.folder), folder];
  const options = [...new Set(usedFolders.filter((option) => option !== null)), null];

  return (
    <>
      <ActionMenuSheet
        isOpen={isOpen}
        title={t('scenes.folders.choose')}
        onClose={onClose}
        actions={[
          ...options.map((option): MenuAction => ({
            label: option ?? t('scenes.folders.none'),
            icon: option === null ? 'folder-off-outline' : 'folder-outline',
            isSelected: option === folder,
            onPress: () => onSelect(option),
          })),
          {
            label: t('scenes.folders.create'),
            icon: 'folder-plus-outline',
            onPress: () => setIsNaming(true),
          },
        ]}
      />
      <FolderNameSheet isOpen={isNaming} onSubmit={onSelect} onClose={() => setIsNaming(false)} />
    </>
  );
}

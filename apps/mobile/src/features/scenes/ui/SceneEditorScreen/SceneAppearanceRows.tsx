import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SCENE_ICONS, type SceneIcon } from '@/domain/scene/sceneIcons';
import { sizes } from '@/theme';
import { IconBadge } from '@/ui/IconBadge';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { Touchable } from '@/ui/Touchable';

import { FolderSheet } from '../FolderSheet';
import { styles } from './SceneEditorScreen.styles';

interface SceneAppearanceRowsProps {
  homeId: string;
  icon: SceneIcon;
  folder: string | null;
  onChange: (changes: { icon: SceneIcon } | { folder: string | null }) => void;
}

export function SceneAppearanceRows({
  homeId,
  icon,
  folder,
  onChange,
}: SceneAppearanceRowsProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'icon' | 'folder' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('scenes.editor.icon')}
          value={t(`scenes.icons.${icon}`)}
          icon={icon}
          iconTone="accent"
          onPress={() => setOpenSheet('icon')}
        />
        <ListRow
          title={t('scenes.editor.folder')}
          value={folder ?? t('scenes.folders.none')}
          icon="folder-outline"
          onPress={() => setOpenSheet('folder')}
        />
      </RowGroup>
      <Sheet
        isOpen={openSheet === 'icon'}
        title={t('scenes.editor.chooseIcon')}
        onClose={closeSheet}
      >
        <View role="radiogroup" aria-label={t('scenes.editor.icon')} style={styles.iconGrid}>
          {SCENE_ICONS.map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-label={t(`scenes.icons.${option}`)}
              aria-checked={option === icon}
              onPress={() => {
                onChange({ icon: option });
                closeSheet();
              }}
              style={styles.iconOption}
            >
              <IconBadge
                icon={option}
                tone="accent"
                isSolid={option === icon}
                size={sizes.touchTarget}
              />
            </Touchable>
          ))}
        </View>
      </Sheet>
      <FolderSheet
        isOpen={openSheet === 'folder'}
        homeId={homeId}
        folder={folder}
        onSelect={(newFolder) => onChange({ folder: newFolder })}
        onClose={closeSheet}
      />
    </>
  );
}

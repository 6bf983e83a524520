import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/IconButton';

import { styles } from './SceneArrangeScreen.styles';

interface FolderHeadingProps {
  folder: string | null;
  onOpenMenu: (folder: string) => void;
}

export function FolderHeading({ folder, onOpenMenu }: FolderHeadingProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="heading"
        tone={folder ? 'primary' : 'secondary'}
        style={styles.headingText}
      >
        {folder ?? t('scenes.folders.none')}
      </AppText>
      {folder && (
        <IconButton
          icon="dots-horizontal"
          variant="plain"
          label={t('scenes.folders.more', { name: folder })}
          onPress={() => onOpenMenu(folder)}
        />
      )}
    </View>
  );
}

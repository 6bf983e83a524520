import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/store/contexts';
import { useHomeIndex, useSelectedHome } from '@/store/hooks';
import { ActionMenuSheet } from '@/ui/ActionMenuSheet';

interface HomePickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function HomePickerSheet({ isOpen, onClose }: HomePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const { homes } = useHomeIndex();
  const selectedHomeId = useSelectedHome()?.id;

  return (
    <ActionMenuSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('dashboard.homePicker.title')}
      actions={homes.map((home) => ({
        icon: 'home-variant-outline',
        label: home.name,
        subtitle: t('rooms.accessoryCount', { count: home.accessories.length }),
        isSelected: home.id === selectedHomeId,
        onPress: () => void preferences.selectHome(home.id),
      }))}
    />
  );
}

import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Accessory } from '@/domain/home/types';
import { useHomeIndex } from '@/store/hooks';
import { ActionMenuSheet, type MenuAction } from '@/ui/ActionMenuSheet';
import { IconButton } from '@/ui/IconButton';

export function SensorMenu({ accessory }: { accessory: Accessory }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const index = useHomeIndex();
  const [isOpen, setIsOpen] = useState(false);
  const controls = index.controlsByAccessoryId.get(accessory.id) ?? [];

  const detailActions = controls.slice(0, 1).map(({ serviceId }): MenuAction => ({
    label: t('sensors.menu.details'),
    icon: 'information-outline',
    onPress: () => router.push({ pathname: '/accessory/[serviceId]', params: { serviceId } }),
  }));
  const diagnosticsAction: MenuAction = {
    label: t('diagnostics.title'),
    icon: 'stethoscope',
    onPress: () =>
      router.push({
        pathname: '/diagnostics/[accessoryId]',
        params: { accessoryId: accessory.id },
      }),
  };

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('common.more')} onPress={() => setIsOpen(true)} />
      <ActionMenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={accessory.name}
        subtitle={index.roomsById.get(accessory.roomId)?.name}
        actions={[...detailActions, diagnosticsAction]}
      />
    </>
  );
}

import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Room } from '@/domain/home/types';
import { formatEditError } from '@/features/controls';
import { useStores } from '@/store/contexts';
import { useHomeIndex } from '@/store/hooks';
import { ActionMenuSheet, type MenuAction } from '@/ui/ActionMenuSheet';
import { IconButton } from '@/ui/IconButton';
import { TextPromptSheet } from '@/ui/TextPromptSheet';

import { useRoomContents } from '../../lib/useRoomContents';

export function RoomMenu({ room }: { room: Room }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { homeEdits } = useStores();
  const { controls } = useRoomContents(room.id);
  const isAdministrator = useHomeIndex().homesById.get(room.homeId)?.isAdministrator ?? false;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);

  async function renameRoom(name: string): Promise<string | null> {
    const result = await homeEdits.renameObject('room', room.id, name);
    return result.isSaved ? null : formatEditError(result.reason, t);
  }

  const renameAction: MenuAction = {
    icon: 'pencil-outline',
    label: t('rooms.menu.rename'),
    isDisabled: !isAdministrator || room.isDefault,
    onPress: () => setIsRenaming(true),
  };
  const saveAsSceneAction: MenuAction = {
    icon: 'play-circle-outline',
    label: t('rooms.menu.saveAsScene'),
    subtitle: t('rooms.menu.saveAsSceneHint'),
    isDisabled: !isAdministrator,
    onPress: () => router.push({ pathname: '/scenes/new', params: { roomId: room.id } }),
  };
  const defaultRoomNote = room.isDefault ? t('rooms.menu.defaultRoom') : undefined;
  const hasSceneTargets = controls.some((control) => control.kind !== 'sensor');

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('rooms.menu.open')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={room.name}
        subtitle={isAdministrator ? defaultRoomNote : t('rooms.menu.administratorOnly')}
        actions={hasSceneTargets ? [renameAction, saveAsSceneAction] : [renameAction]}
      />
      <TextPromptSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={t('rooms.menu.rename')}
        subtitle={t('rooms.menu.renameHint')}
        label={t('rooms.menu.nameLabel')}
        initialValue={room.name}
        onSubmit={renameRoom}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeName } from '@/domain/name/names';
import { formatEditError } from '@/features/controls';
import { useStores } from '@/store/contexts';
import { useSelectedHome } from '@/store/hooks';
import { ActionMenuSheet } from '@/ui/ActionMenuSheet';
import { IconButton } from '@/ui/IconButton';
import { TextPromptSheet } from '@/ui/TextPromptSheet';
import { useToast } from '@/ui/Toast';

import { useAccessoryPairing } from '../../lib/useAccessoryPairing';

export function AddToHomeButton(): ReactElement {
  const { t } = useTranslation();
  const { homeEdits } = useStores();
  const homeId = useSelectedHome()?.id ?? '';
  const { isAvailable, isPairing, pairAccessory } = useAccessoryPairing();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'newRoom' | null>(null);

  const closeSheet = (sheet: typeof openSheet): void =>
    setOpenSheet((current) => (current === sheet ? null : current));

  async function createRoom(name: string): Promise<string | null> {
    const result = await homeEdits.createRoom(homeId, name);
    if (!result.isSaved) return formatEditError(result.reason, t);
    showToast({ message: t('setup.roomCreated', { name: normalizeName(name) }), tone: 'success' });
    return null;
  }

  return (
    <>
      <IconButton
        icon="plus"
        label={t('setup.addToHome')}
        isDisabled={isPairing}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenuSheet
        isOpen={openSheet === 'menu'}
        onClose={() => closeSheet('menu')}
        title={t('setup.addToHome')}
        subtitle={isAvailable ? undefined : t('setup.administratorsOnly')}
        actions={[
          {
            label: t('setup.addAccessory'),
            subtitle: t('setup.addAccessoryHint'),
            icon: 'lightbulb-outline',
            isDisabled: !isAvailable,
            onPress: () => void pairAccessory(),
          },
          {
            label: t('setup.addRoom'),
            subtitle: t('setup.addRoomHint'),
            icon: 'floor-plan',
            isDisabled: !isAvailable,
            onPress: () => setOpenSheet('newRoom'),
          },
        ]}
      />
      <TextPromptSheet
        isOpen={openSheet === 'newRoom'}
        onClose={() => closeSheet('newRoom')}
        title={t('setup.newRoom')}
        label={t('setup.roomName')}
        submitLabel={t('setup.createRoom')}
        onSubmit={createRoom}
      />
    </>
  );
}

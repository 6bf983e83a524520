import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Control } from '@/domain/control/types';
import { formatControlName } from '@/features/controls';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useHaptics } from '@/hooks/useHaptics';
import { useStores } from '@/store/contexts';
import { useRecordValue } from '@/store/hooks';
import { IconButton } from '@/ui/IconButton';

export function PinButton({ control }: { control: Control }): ReactElement {
  const { t } = useTranslation();
  const { favorites } = useStores();
  const announce = useAnnounce();
  const { playSelection } = useHaptics();
  const { serviceId } = control;
  const isPinned = useRecordValue(favorites.record).some(
    ({ reference }) => reference.id === serviceId,
  );

  function togglePin(): void {
    playSelection();
    void (isPinned ? favorites.unpinService(serviceId) : favorites.pinService(serviceId));
    announce(
      t(isPinned ? 'accessory.unpinned' : 'accessory.pinned', {
        name: formatControlName(control, t),
      }),
    );
  }

  return (
    <IconButton
      icon={isPinned ? 'star' : 'star-outline'}
      label={t(isPinned ? 'accessory.unpin' : 'accessory.pin')}
      onPress={togglePin}
    />
  );
}

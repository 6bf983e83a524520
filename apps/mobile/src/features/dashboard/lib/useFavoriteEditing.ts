import { useTranslation } from 'react-i18next';

import type { Control } from '@/domain/control/types';
import { formatControlName } from '@/features/controls';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useStores } from '@/store/contexts';
import { useToast } from '@/ui/Toast';

interface FavoriteEditing {
  /** Does nothing when `toIndex` is outside the list. */
  moveFavorite: (control: Control, toIndex: number) => void;
  unpinFavorite: (control: Control) => void;
}

/** `controls` are the visible favorites in their current order. */
export function useFavoriteEditing(controls: Control[]): FavoriteEditing {
  const { t } = useTranslation();
  const { favorites } = useStores();
  const announce = useAnnounce();
  const showToast = useToast();
  const serviceIds = controls.map((control) => control.serviceId);

  async function restoreFavorite(serviceId: string): Promise<void> {
    await favorites.pinService(serviceId);
    await favorites.reorderServices(serviceIds);
  }

  return {
    moveFavorite(control, toIndex) {
      if (toIndex < 0 || toIndex >= controls.length) return;
      const otherIds = serviceIds.filter((serviceId) => serviceId !== control.serviceId);
      void favorites.reorderServices([
        ...otherIds.slice(0, toIndex),
        control.serviceId,
        ...otherIds.slice(toIndex),
      ]);
      const name = formatControlName(control, t);
      announce(
        t('dashboard.favorites.moved', { name, position: toIndex + 1, total: controls.length }),
      );
    },
    unpinFavorite(control) {
      void favorites.unpinService(control.serviceId);
      showToast({
        message: t('dashboard.favorites.unpinned', { name: formatControlName(control, t) }),
        action: { label: t('common.undo'), onPress: () => void restoreFavorite(control.serviceId) },
      });
    },
  };
}

import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEditError } from '@/features/controls';
import { useStores } from '@/store/contexts';
import { useSelectedHome } from '@/store/hooks';
import { useToast } from '@/ui/Toast';

interface AccessoryPairing {
  /** False for a user who is not an administrator of the selected home. */
  isAvailable: boolean;
  isPairing: boolean;
  /**
   * Runs the system pairing flow and reports its result. Unless `isCodeSaved`, it then offers to
   * save the setup code. Resolves with the id of the added accessory, or null.
   */
  pairAccessory: (options?: { isCodeSaved?: boolean }) => Promise<string | null>;
}

export function useAccessoryPairing(): AccessoryPairing {
  const { t } = useTranslation();
  const { home, homeEdits } = useStores();
  const selectedHome = useSelectedHome();
  const showToast = useToast();
  const [isPairing, setIsPairing] = useState(false);

  function reportAddedAccessory(accessoryIds: string[], isCodeSaved: boolean): string | null {
    const { accessoriesById } = home.getIndex();
    const accessories = accessoryIds.flatMap((id) => accessoriesById.get(id) ?? []);
    // A bridge arrives with its accessories, and only the bridge has a setup code.
    const accessory = accessories.find(({ bridgeId }) => bridgeId === null) ?? accessories[0];
    const saveCodeAction = {
      label: t('setup.saveCode'),
      onPress: () =>
        router.push({ pathname: '/vault/new', params: { accessoryId: accessory?.id } }),
    };
    showToast({
      message: t('setup.accessoryAdded', { name: accessory?.name ?? t('setup.unnamedAccessory') }),
      tone: 'success',
      action: isCodeSaved ? undefined : saveCodeAction,
    });
    return accessory?.id ?? null;
  }

  return {
    isAvailable: selectedHome?.isAdministrator ?? false,
    isPairing,
    async pairAccessory({ isCodeSaved = false } = {}) {
      if (!selectedHome?.isAdministrator) {
        showToast({ message: t('setup.administratorsOnly') });
        return null;
      }
      setIsPairing(true);
      const result = await homeEdits.pairAccessory(selectedHome.id);
      setIsPairing(false);
      if (result.isSaved) return reportAddedAccessory(result.value, isCodeSaved);
      if (result.reason !== 'canceled') {
        const cause = formatEditError(result.reason, t);
        showToast({ message: t('setup.pairingFailed', { cause }), tone: 'danger' });
      }
      return null;
    },
  };
}

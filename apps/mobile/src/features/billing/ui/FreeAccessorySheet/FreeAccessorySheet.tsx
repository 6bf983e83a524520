import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/store/contexts';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { useToast } from '@/ui/Toast';

export interface FreeAccessoryRequest {
  accessoryId: string;
  name: string;
  /** The request is refused unless this is 0. */
  remainingDayCount: number;
}

interface FreeAccessorySheetProps {
  request: FreeAccessoryRequest | null;
  onClose: () => void;
}

/** Confirms a change of the free accessory, or explains why it is refused. */
export function FreeAccessorySheet({ request, onClose }: FreeAccessorySheetProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const { entitlement } = useStores();
  const { accessoryId = '', name = '', remainingDayCount = 0 } = request ?? {};

  function confirmChoice(): void {
    onClose();
    if (entitlement.chooseFreeAccessory(accessoryId).remainingDayCount === 0) {
      showToast({ message: t('billing.freeAccessory.chosen', { name }), tone: 'success' });
    }
  }

  function openPaywall(): void {
    onClose();
    router.push('/paywall');
  }

  const content =
    remainingDayCount === 0
      ? {
          title: t('billing.freeAccessory.confirmTitle', { name }),
          message: t('billing.freeAccessory.confirmMessage'),
          confirmLabel: t('billing.freeAccessory.confirm'),
          onConfirm: confirmChoice,
        }
      : {
          title: t('billing.freeAccessory.refusedTitle', { count: remainingDayCount }),
          message: t('billing.freeAccessory.refusedMessage', { name }),
          confirmLabel: t('billing.upgrade'),
          cancelLabel: t('billing.freeAccessory.refusedDismiss'),
          onConfirm: openPaywall,
        };

  return <ConfirmSheet {...content} isOpen={request !== null} onClose={onClose} />;
}

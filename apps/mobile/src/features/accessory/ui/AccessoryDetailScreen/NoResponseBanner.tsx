import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Accessory } from '@/domain/home/types';
import { useStores } from '@/store/contexts';
import { useHomeIndex, useLiveValues } from '@/store/hooks';
import { NoticeBanner } from '@/ui/NoticeBanner';
import { useToast } from '@/ui/Toast';

export function NoResponseBanner({ accessory }: { accessory: Accessory }): ReactElement | null {
  const { t } = useTranslation();
  const { reader, values } = useStores();
  const showToast = useToast();
  const [isChecking, setIsChecking] = useState(false);
  const bridge = useHomeIndex().accessoriesById.get(accessory.bridgeId ?? '');
  const isResponding = useLiveValues((live) => live.isResponding(accessory.id));
  const isBridgeResponding = useLiveValues((live) => !bridge || live.isResponding(bridge.id));
  if (isResponding) return null;

  async function checkAccessory(): Promise<void> {
    if (isChecking) return;
    setIsChecking(true);
    await reader.refreshAccessory(accessory.id);
    setIsChecking(false);
    if (!values.live.isResponding(accessory.id)) {
      showToast({ message: t('accessory.noResponse.unchanged'), tone: 'danger' });
    }
  }

  return (
    <NoticeBanner
      tone="warning"
      icon="wifi-off"
      title={t('controls.noResponse')}
      message={
        bridge && !isBridgeResponding
          ? t('accessory.noResponse.bridgeMessage', { bridgeName: bridge.name.trim() })
          : t('accessory.noResponse.message')
      }
      action={{
        label: t(isChecking ? 'accessory.noResponse.checking' : 'common.retry'),
        onPress: () => void checkAccessory(),
      }}
    />
  );
}

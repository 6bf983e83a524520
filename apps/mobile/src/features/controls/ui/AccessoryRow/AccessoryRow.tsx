import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Accessory } from '@/domain/home/types';
import { useLiveValues } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';

interface AccessoryRowProps {
  accessory: Accessory;
  subtitle?: string;
  variant?: 'plain' | 'card';
}

/** Stands for an accessory that has no control, such as a bridge or a button. */
export function AccessoryRow({ accessory, subtitle, variant }: AccessoryRowProps): ReactElement {
  const { t } = useTranslation();
  const isResponding = useLiveValues((values) => values.isResponding(accessory.id));

  return (
    <ListRow
      title={accessory.name.trim()}
      subtitle={subtitle ?? t(accessory.isBridge ? 'controls.bridge' : 'controls.noControls')}
      value={isResponding ? undefined : t('controls.noResponse')}
      icon={accessory.isBridge ? 'router-wireless' : 'cube-outline'}
      variant={variant}
      onPress={() =>
        router.push({
          pathname: '/diagnostics/[accessoryId]',
          params: { accessoryId: accessory.id },
        })
      }
    />
  );
}

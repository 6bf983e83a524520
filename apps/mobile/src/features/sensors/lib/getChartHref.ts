import type { Href } from 'expo-router';

import type { Sensor } from '@/domain/sensor/resolveSensors';

export function getChartHref({ characteristic }: Sensor): Href {
  return {
    pathname: '/history/[characteristicId]',
    params: { characteristicId: characteristic.id },
  };
}

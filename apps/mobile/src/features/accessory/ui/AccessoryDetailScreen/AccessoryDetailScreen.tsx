import type { ReactElement } from 'react';

import { useHomeIndex } from '@/store/hooks';

import { RemovedAccessoryScreen } from '../RemovedAccessoryScreen';
import { ControlDetail } from './ControlDetail';

export function AccessoryDetailScreen({ serviceId }: { serviceId: string }): ReactElement {
  const index = useHomeIndex();
  const control = index.controlsByServiceId.get(serviceId);
  const accessory = control && index.accessoriesById.get(control.accessoryId);

  return accessory ? (
    <ControlDetail key={serviceId} control={control} accessory={accessory} />
  ) : (
    <RemovedAccessoryScreen />
  );
}

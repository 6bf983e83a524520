import type { ReactElement } from 'react';

import { SensorList } from '@/features/sensors';
import { SplitLayout } from '@/ui/SplitLayout';

export const unstable_settings = { anchor: 'sensors/index' };

export default function SensorsLayout(): ReactElement {
  return <SplitLayout list={<SensorList />} />;
}

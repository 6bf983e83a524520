import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AccessoryDetailScreen } from '@/features/accessory';

export default function AccessoryDetailRoute(): ReactElement {
  const { serviceId } = useLocalSearchParams<{ serviceId: string }>();
  return <AccessoryDetailScreen serviceId={serviceId} />;
}

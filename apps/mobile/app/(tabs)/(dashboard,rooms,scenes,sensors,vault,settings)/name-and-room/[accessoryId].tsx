import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NameAndRoomScreen } from '@/features/accessory';

export default function NameAndRoomRoute(): ReactElement {
  const { accessoryId } = useLocalSearchParams<{ accessoryId: string }>();
  return <NameAndRoomScreen accessoryId={accessoryId} />;
}

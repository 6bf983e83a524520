import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewSetupCodeScreen } from '@/features/vault';

export default function NewSetupCodeRoute(): ReactElement {
  const { accessoryId, method } = useLocalSearchParams<{ accessoryId?: string; method?: string }>();
  return (
    <NewSetupCodeScreen
      key={accessoryId}
      accessoryId={accessoryId}
      initialMode={method === 'type' ? 'typing' : 'scanning'}
    />
  );
}

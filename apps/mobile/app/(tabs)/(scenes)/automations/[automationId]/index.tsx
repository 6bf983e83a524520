import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AutomationDetailScreen } from '@/features/automations';

export default function AutomationDetailRoute(): ReactElement {
  const { automationId } = useLocalSearchParams<{ automationId: string }>();

  return <AutomationDetailScreen automationId={automationId} />;
}

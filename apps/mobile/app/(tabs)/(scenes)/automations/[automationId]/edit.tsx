import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AutomationEditorScreen } from '@/features/automations';

export default function EditAutomationRoute(): ReactElement {
  const { automationId } = useLocalSearchParams<{ automationId: string }>();

  return <AutomationEditorScreen automationId={automationId} />;
}

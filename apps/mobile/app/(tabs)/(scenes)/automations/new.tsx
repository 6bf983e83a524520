import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AutomationEditorScreen } from '@/features/automations';

export default function NewAutomationRoute(): ReactElement {
  const { sceneId } = useLocalSearchParams<{ sceneId?: string }>();

  return <AutomationEditorScreen sceneId={sceneId} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SceneEditorScreen } from '@/features/scenes';

export default function EditSceneRoute(): ReactElement {
  const { sceneId } = useLocalSearchParams<{ sceneId: string }>();

  return <SceneEditorScreen sceneId={sceneId} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SceneDetailScreen } from '@/features/scenes';

export default function SceneDetailRoute(): ReactElement {
  const { sceneId } = useLocalSearchParams<{ sceneId: string }>();

  return <SceneDetailScreen sceneId={sceneId} />;
}

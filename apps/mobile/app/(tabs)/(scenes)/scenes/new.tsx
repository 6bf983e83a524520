import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SceneEditorScreen } from '@/features/scenes';

export default function NewSceneRoute(): ReactElement {
  const { roomId, sourceSceneId } = useLocalSearchParams<{
    roomId?: string;
    sourceSceneId?: string;
  }>();

  return <SceneEditorScreen roomId={roomId} sourceSceneId={sourceSceneId} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SceneIndexScreen } from '@/features/scenes';

export default function SceneIndexRoute(): ReactElement {
  const { segment } = useLocalSearchParams<{ segment?: string }>();

  return <SceneIndexScreen requestedSegment={segment} />;
}

import { useNavigation } from 'expo-router';
import { use, useEffect, type ReactElement } from 'react';

import { sortAutomations } from '@/domain/automation/automationRules';
import { AutomationDetailScreen, AutomationEmptyState } from '@/features/automations';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useSelectedHome } from '@/store/hooks';
import { useVisibleScenes } from '@/store/scenes/hooks';
import { ScrollScreen } from '@/ui/Screen';

import { SegmentContext } from '../../lib/SegmentContext';
import { SceneDetailScreen } from '../SceneDetailScreen';
import { SceneEmptyState } from '../SceneEmptyState';
import { SceneListPane } from '../SceneListPane';

interface SceneIndexScreenProps {
  /** The segment that a link asks for. */
  requestedSegment?: string;
}

/** The list on a phone. In a split view, the detail of the list's first item. */
export function SceneIndexScreen({ requestedSegment }: SceneIndexScreenProps): ReactElement {
  const navigation = useNavigation<{ setParams: (params: { segment: undefined }) => void }>();
  const { isWide } = useWindowLayout();
  const { segment, setSegment } = use(SegmentContext);
  const home = useSelectedHome();
  const [firstScene] = useVisibleScenes(home?.id ?? '');

  useEffect(() => {
    if (requestedSegment !== 'scenes' && requestedSegment !== 'automations') return;
    setSegment(requestedSegment);
    // Clearing the parameter lets the same link work again after the user changes segment.
    navigation.setParams({ segment: undefined });
  }, [navigation, requestedSegment, setSegment]);

  if (!isWide || !home) return <SceneListPane />;

  const [firstAutomation] = sortAutomations(home.automations);
  if (segment === 'scenes' && firstScene) return <SceneDetailScreen sceneId={firstScene.id} />;
  if (segment === 'automations' && firstAutomation) {
    return <AutomationDetailScreen automationId={firstAutomation.id} />;
  }
  return (
    <ScrollScreen variant="root" title="">
      {segment === 'scenes' ? (
        <SceneEmptyState home={home} />
      ) : (
        <AutomationEmptyState home={home} />
      )}
    </ScrollScreen>
  );
}

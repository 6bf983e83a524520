import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { SplitLayout } from '@/ui/SplitLayout';

import { SegmentContext, type Segment } from '../../lib/SegmentContext';
import { SceneListPane } from '../SceneListPane';

function getRouteSegment(pathname: string): Segment | null {
  if (pathname.startsWith('/automations/')) return 'automations';
  return pathname.startsWith('/scenes/') ? 'scenes' : null;
}

export function SceneTabLayout(): ReactElement {
  const routeSegment = getRouteSegment(usePathname());
  const [segment, setSegment] = useState<Segment>('scenes');
  // The list follows the open detail, and stays on that segment after the detail closes.
  if (routeSegment !== null && routeSegment !== segment) setSegment(routeSegment);

  return (
    <SegmentContext value={{ segment, setSegment }}>
      <SplitLayout list={<SceneListPane />} />
    </SegmentContext>
  );
}

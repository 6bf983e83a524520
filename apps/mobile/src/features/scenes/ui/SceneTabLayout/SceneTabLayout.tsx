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
  const pathname = usePathname();
  const [previousPathname, setPreviousPathname] = useState('');
  const [segment, setSegment] = useState<Segment>('scenes');

  // The list follows each detail that opens, and stays on that segment after the detail closes.
  if (pathname !== previousPathname) {
    setPreviousPathname(pathname);
    setSegment(getRouteSegment(pathname) ?? segment);
  }

  return (
    <SegmentContext value={{ segment, setSegment }}>
      <SplitLayout list={<SceneListPane />} />
    </SegmentContext>
  );
}

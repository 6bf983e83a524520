import { createContext } from 'react';

export type Segment = 'scenes' | 'automations';

/** Shared by the list pane and the index route, which are siblings in a split view. */
export const SegmentContext = createContext<{
  segment: Segment;
  setSegment: (segment: Segment) => void;
}>({ segment: 'scenes', setSegment: () => undefined });

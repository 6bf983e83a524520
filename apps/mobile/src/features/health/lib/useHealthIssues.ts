import { useMemo } from 'react';

import { createHealthChecks, findHealthIssues } from '@/domain/health/healthChecks';
import type { HealthIssue } from '@/domain/health/types';
import { useHomeIndex, useLiveValues, useSelectedHome } from '@/store/hooks';

/** The issues of the selected home, most urgent first. */
export function useHealthIssues(): HealthIssue[] {
  const index = useHomeIndex();
  const home = useSelectedHome();
  const checks = useMemo(() => (home ? createHealthChecks(index, home) : []), [index, home]);
  return useLiveValues((values) => findHealthIssues(checks, values));
}

export function useAttentionCount(): number {
  return useHealthIssues().length;
}

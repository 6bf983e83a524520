import type { Automation } from '@/domain/home/types';

import { useAutomationDescriber } from './useAutomationDescriber';

/** A generated name means nothing to the user, so a schedule reads as "22:30 · Run Night". */
export function useAutomationLabel(): (automation: Automation) => string {
  const describeAutomation = useAutomationDescriber();
  return (automation) => describeAutomation(automation).label;
}

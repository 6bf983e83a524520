import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [{ name: 'launch' }];

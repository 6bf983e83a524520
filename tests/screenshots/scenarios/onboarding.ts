import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  { name: 'onboarding', fixture: 'first-launch' },
  { name: 'access-denied', fixture: 'permission-denied' },
  { name: 'no-home', fixture: 'no-home' },
  { name: 'home-loading', fixture: 'loading' },
  { name: 'home-load-failure', fixture: 'load-failure' },
  { name: 'page-not-found', path: '/unknown' },
];

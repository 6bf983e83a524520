import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  { name: 'diagnostics', path: '/diagnostics/thermostat', height: 1500 },
  { name: 'diagnostics-bridge', path: '/diagnostics/lighting-bridge' },
  { name: 'diagnostics-no-response', path: '/diagnostics/coffee-maker' },
  { name: 'diagnostics-long-names', fixture: 'long-names', path: '/diagnostics/ceiling' },
  { name: 'diagnostics-missing-accessory', path: '/diagnostics/removed' },
];

import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'settings',
    path: '/settings',
    devices: ['small', 'phone', 'tablet', 'tablet-portrait'],
    height: 1400,
  },
  { name: 'settings-free', fixture: 'free-tier-chosen', path: '/settings' },
  {
    name: 'settings-restore-error',
    fixture: 'healthy',
    path: '/settings',
    steps: async (page) => {
      await page.evaluate(() => (fakes.billing.isOffline = true));
      await page.getByRole('button', { name: 'Restore purchases' }).click();
    },
  },
  { name: 'privacy', path: '/privacy' },
  { name: 'terms', path: '/terms' },
];

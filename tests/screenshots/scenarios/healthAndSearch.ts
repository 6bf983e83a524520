import type { Page } from 'playwright-core';

import type { Scenario } from '../Scenario';

const typeQuery = (query: string) => (page: Page) => page.getByRole('searchbox').fill(query);

const pressButtons =
  (...names: (string | RegExp)[]) =>
  async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).click();
  };

export const scenarios: Scenario[] = [
  { name: 'health', path: '/health' },
  { name: 'health-every-issue', fixture: 'unhealthy', path: '/health', height: 2300 },
  { name: 'health-all-well', fixture: 'healthy', path: '/health' },
  { name: 'health-no-hub', fixture: 'no-hub', path: '/health' },
  { name: 'health-long-names', fixture: 'long-names', path: '/health' },
  { name: 'search-prompt', path: '/search' },
  { name: 'search-results', path: '/search', steps: typeQuery('ing') },
  { name: 'search-no-results', path: '/search', steps: typeQuery('zebra') },
  {
    name: 'search-filter',
    path: '/search',
    steps: (page) => page.getByRole('checkbox', { name: 'Lights on' }).click(),
  },
  { name: 'setup-menu', path: '/rooms', steps: pressButtons('Add to home') },
  { name: 'setup-member', fixture: 'member', path: '/rooms', steps: pressButtons('Add to home') },
  { name: 'setup-new-room', path: '/rooms', steps: pressButtons('Add to home', /^Add room/) },
  { name: 'setup-paired', path: '/rooms', steps: pressButtons('Add to home', /^Add accessory/) },
  { name: 'undo-toast', path: '/rooms/living-room', steps: pressButtons('All lights off') },
];

import type { Page } from 'playwright-core';

import type { Scenario } from '../Scenario';

const openEditor = (page: Page) => page.getByRole('button', { name: 'Edit favourites' }).click();

export const scenarios: Scenario[] = [
  { name: 'dashboard', devices: ['small', 'phone', 'tablet', 'tablet-portrait'] },
  { name: 'dashboard-alarm', fixture: 'unhealthy' },
  { name: 'dashboard-long-names', fixture: 'long-names' },
  { name: 'dashboard-large-home', fixture: 'large-home' },
  { name: 'dashboard-free-tier', fixture: 'free-tier-chosen' },
  { name: 'dashboard-no-favorites', fixture: 'all-kinds' },
  { name: 'dashboard-empty-home', fixture: 'empty-home' },
  {
    name: 'dashboard-home-picker',
    steps: (page) => page.getByRole('button', { name: 'Maple House' }).click(),
  },
  {
    name: 'dashboard-lights-off',
    steps: (page) => page.getByRole('button', { name: 'All lights off' }).click(),
  },
  { name: 'dashboard-edit', steps: openEditor },
  {
    name: 'dashboard-edit-menu',
    fixture: 'long-names',
    steps: async (page) => {
      await openEditor(page);
      await page.getByTestId('favorites-list').getByRole('button').first().click();
    },
  },
];

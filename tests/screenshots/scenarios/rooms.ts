import type { Page } from 'playwright-core';

import type { Scenario } from '../Scenario';

const LIVING_ROOM_PATH = '/rooms/living-room';

const openMenu = (page: Page) => page.getByRole('button', { name: 'Room options' }).click();

export const scenarios: Scenario[] = [
  { name: 'rooms', path: '/rooms', devices: ['small', 'phone', 'tablet', 'tablet-portrait'] },
  { name: 'rooms-large-home', fixture: 'large-home', path: '/rooms' },
  { name: 'rooms-free-tier', fixture: 'free-tier', path: '/rooms' },
  { name: 'rooms-empty', fixture: 'empty-home', path: '/rooms' },
  { name: 'rooms-long-names', fixture: 'long-names', path: '/rooms' },
  { name: 'room-detail', path: LIVING_ROOM_PATH },
  { name: 'room-detail-bridge', fixture: 'long-names', path: '/rooms/hallway', height: 1000 },
  { name: 'room-detail-no-lights', path: '/rooms/garage' },
  { name: 'room-detail-missing', path: '/rooms/conservatory' },
  { name: 'room-menu', path: LIVING_ROOM_PATH, steps: openMenu },
  { name: 'room-menu-member', fixture: 'member', path: LIVING_ROOM_PATH, steps: openMenu },
  {
    name: 'room-rename-error',
    path: LIVING_ROOM_PATH,
    steps: async (page) => {
      await openMenu(page);
      await page.getByRole('button', { name: 'Rename room' }).click();
      await page.getByRole('textbox', { name: 'Room name' }).fill('Kitchen');
      await page.getByRole('button', { name: 'Save', exact: true }).click();
    },
  },
  {
    name: 'room-unchanged-lights',
    path: LIVING_ROOM_PATH,
    steps: async (page) => {
      await page.evaluate(() => fakes.homeGateway.setFault('ceiling', { kind: 'unreachable' }));
      await page.getByRole('slider', { name: 'Colour temperature' }).click();
      await page.getByText('2 lights were not changed').waitFor();
    },
  },
];

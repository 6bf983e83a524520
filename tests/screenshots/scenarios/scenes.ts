import type { Page } from 'playwright-core';

import type { Scenario } from '../Scenario';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

export const scenarios: Scenario[] = [
  { name: 'scenes', path: '/scenes' },
  { name: 'scenes-long-names', path: '/scenes', fixture: 'long-names' },
  { name: 'scenes-empty', path: '/scenes', fixture: 'empty-home' },
  {
    name: 'scene-running',
    path: '/scenes',
    steps: async (page) => {
      await page.evaluate(() => fakes.homeGateway.setFault('pendant', { kind: 'hang' }));
      await page.getByTestId('scene-morning').click();
      await page.waitForTimeout(4_000);
    },
  },
  {
    name: 'scene-result',
    path: '/scenes',
    steps: async (page) => {
      await page.evaluate(() => fakes.homeGateway.setFault('back-door', { kind: 'jam' }));
      await page.getByTestId('scene-night').click();
      await page.getByText('Night: 6 of 8 done').waitFor();
    },
  },
  {
    name: 'scene-result-garage-moving',
    path: '/scenes',
    steps: async (page) => {
      await page.evaluate(() => {
        fakes.homeGateway.setValue('garage-door.garageDoorOpener.currentDoorState', 0);
        fakes.homeGateway.setFault('pendant', { kind: 'unreachable' });
        fakes.homeGateway.travelTimeScale = 5;
      });
      await page.getByTestId('scene-leaving').click();
      await page.getByText('Has not finished moving').waitFor({ timeout: 15_000 });
    },
  },
  { name: 'scene-detail', path: '/scenes/night' },
  { name: 'scene-detail-member', path: '/scenes/dinner', fixture: 'member' },
  { name: 'scene-detail-free-tier', path: '/scenes/night', fixture: 'free-tier-chosen' },
  { name: 'scene-missing', path: '/scenes/deleted' },
  {
    name: 'scene-menu',
    path: '/scenes/night',
    steps: (page) => pressButton(page, 'More for this scene'),
  },
  {
    name: 'scene-deletion',
    path: '/scenes/night',
    steps: async (page) => {
      await pressButton(page, 'More for this scene');
      await pressButton(page, 'Delete scene');
    },
  },
  { name: 'scene-editor', path: '/scenes/dinner/edit' },
  { name: 'scene-editor-long-names', path: '/scenes/morning/edit', fixture: 'long-names' },
  {
    name: 'scene-editor-error',
    path: '/scenes/new',
    steps: (page) => pressButton(page, 'Save scene'),
  },
  {
    name: 'scene-editor-partly-saved',
    path: '/scenes/new?roomId=living-room',
    steps: async (page) => {
      await page.evaluate(() =>
        fakes.homeGateway.failCall('anyEdit', { callNumber: 3, isPersistent: true }),
      );
      await pressButton(page, 'Save scene');
    },
  },
  { name: 'scene-editor-icons', path: '/scenes/new', steps: (page) => pressButton(page, /^Icon/) },
  {
    name: 'scene-editor-folders',
    path: '/scenes/film/edit',
    steps: (page) => pressButton(page, /^Folder/),
  },
  {
    name: 'scene-editor-rooms',
    path: '/scenes/film/edit',
    steps: (page) => pressButton(page, 'Add accessories'),
  },
  {
    name: 'scene-editor-picker',
    path: '/scenes/film/edit',
    steps: async (page) => {
      await pressButton(page, 'Add accessories');
      await pressButton(page, /^Living Room/);
    },
  },
  {
    name: 'scene-editor-target',
    path: '/scenes/new?roomId=living-room',
    steps: (page) => pressButton(page, /^Ceiling/),
  },
  { name: 'scene-arrange', path: '/scenes/arrange' },
];

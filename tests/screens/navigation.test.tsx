import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildHome, buildLight } from '../../dev/builders';
import { renderApp, setWindowSize, type RenderAppOptions } from '../support/renderApp';
import { getTileServiceIds, pressByRole } from '../support/screenActions';

function renderHome(options: RenderAppOptions = {}) {
  const rooms = { Kitchen: [buildLight('Pendant')], Study: [buildLight('Desk lamp')] };
  return renderApp({ homes: [buildHome({ rooms })], ...options });
}

function getTabNames(): unknown[] {
  return screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel as unknown);
}

test('the app starts again after an unexpected error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderHome({
    prepare: ({ homeGateway }) =>
      jest.spyOn(homeGateway, 'subscribe').mockImplementationOnce(() => {
        throw new Error('The subscription failed.');
      }),
  });
  consoleError.mockRestore();

  await pressByRole('button', 'Try again');

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

describe('on a phone', () => {
  test('there are five tabs', async () => {
    await renderHome();

    expect(getTabNames()).toEqual(['Dashboard', 'Rooms', 'Scenes', 'Sensors', 'Vault']);
  });

  test('Settings opens from the Dashboard and leads back to it', async () => {
    const { getPathname } = await renderHome();
    await pressByRole('button', 'Settings');
    expect(getPathname()).toBe('/settings');

    await pressByRole('button', 'Back');

    expect(getPathname()).toBe('/');
  });

  test.each([
    { url: '/rooms/study', expectedPathname: '/rooms' },
    { url: '/settings', expectedPathname: '/' },
  ])('Back leads from a link to $url to $expectedPathname', async ({ url, expectedPathname }) => {
    const { getPathname } = await renderHome({ url });

    await pressByRole('button', 'Back');

    expect(getPathname()).toBe(expectedPathname);
  });

  test('Back leaves an accessory that a link opened', async () => {
    const { getPathname } = await renderHome({ url: '/accessory/pendant.lightbulb' });

    await pressByRole('button', 'Back');

    // The router opens a shared route in the tab that it last showed, even across tests.
    expect(getPathname()).not.toMatch(/^\/accessory/);
  });

  test('an accessory opens inside the current tab', async () => {
    await renderHome({ url: '/rooms/study' });

    await pressByRole('button', 'Details for Desk lamp');

    expect(screen.getByRole('tab', { name: 'Rooms' })).toBeSelected();
  });

  test('pressing the selected tab returns to its list', async () => {
    const { getPathname } = await renderHome({ url: '/rooms/study' });

    await pressByRole('tab', 'Rooms');

    expect(getPathname()).toBe('/rooms');
  });

  test('the list stays reachable when a link opens a tab at a detail', async () => {
    const { getPathname } = await renderHome();
    await act(async () => router.navigate('/rooms/study'));

    await pressByRole('tab', 'Rooms');

    expect(getPathname()).toBe('/rooms');
  });

  test('an unknown link leads to the Dashboard', async () => {
    const { getPathname } = await renderHome({ url: '/unknown' });

    await pressByRole('button', 'Go to Dashboard');

    expect(getPathname()).toBe('/');
  });
});

describe('on a tablet', () => {
  test('the sidebar includes Settings', async () => {
    await renderHome({ window: 'tablet' });

    expect(getTabNames()).toContain('Settings');
  });

  test('Rooms opens with the first room in the detail pane', async () => {
    await renderHome({ window: 'tablet', url: '/rooms' });

    expect(getTileServiceIds()).toEqual(['pendant.lightbulb']);
  });

  test('a room stays selected while one of its accessories is open', async () => {
    await renderHome({ window: 'tablet', url: '/rooms' });
    await pressByRole('button', /^Study/);

    await pressByRole('button', 'Details for Desk lamp');

    expect(screen.getByRole('button', { name: /^Study/ })).toBeSelected();
  });

  test('selecting one room after another does not grow the stack', async () => {
    const { getPathname } = await renderHome({ window: 'tablet', url: '/rooms' });
    await pressByRole('button', /^Study/);
    await pressByRole('button', /^Kitchen/);
    await act(async () => setWindowSize('phone'));

    await pressByRole('button', 'Back');

    expect(getPathname()).toBe('/rooms');
  });
});

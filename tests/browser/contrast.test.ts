import type Axe from 'axe-core';
import type { Page } from 'playwright-core';

import { setUpBrowserSuite } from '../support/browser/setUpBrowserSuite';
import { MAIN_ROUTES } from './mainRoutes';

/** Defined in the page by the injected script. */
declare const axe: typeof Axe;

const SETTLE_MS = 400;
/** Tall enough that no row is scrolled out of view, where axe would skip it. */
const VIEWPORT = { width: 393, height: 2000 };

const { openApp } = setUpBrowserSuite();

async function findContrastFailures(page: Page, colorScheme: 'light' | 'dark'): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_MS);
  const { violations } = await page.evaluate(() => axe.run({ runOnly: ['color-contrast'] }));
  return violations
    .flatMap(({ nodes }) => nodes)
    .map(({ html, any: checks }) => `${html.replace(/<[^>]*>/g, '')}: ${checks[0]?.message}`);
}

test.each(MAIN_ROUTES)('%s has enough text contrast in light and dark', async (path) => {
  const page = await openApp({
    path,
    contextOptions: { viewport: VIEWPORT, reducedMotion: 'reduce' },
  });
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

  expect({
    light: await findContrastFailures(page, 'light'),
    dark: await findContrastFailures(page, 'dark'),
  }).toEqual({ light: [], dark: [] });
});

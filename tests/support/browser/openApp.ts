import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import type { FixtureName } from '../../../dev/fixtures/fixtures';
import type { DevFakes } from '../../../dev/session/launchDevApp';
import { WINDOW_SIZES, type WindowName } from '../windowSizes';

declare global {
  /** Defined in the page, for use in `page.evaluate`. */
  var fakes: DevFakes;
}

/** The dev server's first bundle can take minutes. */
const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 20_000;

export interface OpenAppOptions {
  fixture?: FixtureName;
  /** The route, with an optional query string. */
  path?: string;
  window?: WindowName;
  contextOptions?: BrowserContextOptions;
  /** Runs before the navigation, to add listeners or init scripts. */
  preparePage?: (page: Page) => unknown;
}

/** Waits until the app shows its first screen. */
export async function waitForApp(page: Page): Promise<void> {
  const launchError = page.getByTestId('dev-launch-error');
  const firstScreen = page.getByTestId('dev-root').locator('[role]').filter({ visible: true });
  await firstScreen.or(launchError).first().waitFor({ timeout: LOAD_TIMEOUT_MS });
  if (await launchError.isVisible()) throw new Error(await launchError.innerText());
}

/** Opens the app in a new browser context, which has empty storage. */
export async function openApp(
  browser: Browser,
  baseUrl: string,
  options: OpenAppOptions = {},
): Promise<Page> {
  const {
    fixture = 'default',
    path = '/',
    window = 'phone',
    contextOptions,
    preparePage,
  } = options;
  const page = await browser.newPage({
    viewport: WINDOW_SIZES[window],
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    ...contextOptions,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // tsx wraps named functions in `__name`, also inside the callbacks of `page.evaluate`.
  await page.addInitScript('globalThis.__name = (target) => target;');
  await preparePage?.(page);

  const url = new URL(path, baseUrl);
  url.searchParams.set('fixture', fixture);
  await page.goto(url.href, { timeout: LOAD_TIMEOUT_MS });
  await waitForApp(page);
  return page;
}

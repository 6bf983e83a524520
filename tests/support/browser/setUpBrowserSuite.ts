import type { Browser, Page } from 'playwright-core';

import { launchChromium } from './launchChromium';
import { openApp, type OpenAppOptions } from './openApp';
import { serveExport, type ExportServer } from './serveExport';

interface BrowserSuite {
  /** Opens the app with empty storage. The page is closed after the test. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
}

/**
 * Registers the hooks that serve the export and run Chromium for one test file.
 * If `APP_URL` is set, the tests use that server instead, such as a running `npm run dev`.
 */
export function setUpBrowserSuite(): BrowserSuite {
  let browser: Browser;
  let server: ExportServer;

  beforeAll(async () => {
    const baseUrl = process.env.APP_URL;
    server = baseUrl ? { baseUrl, close: () => undefined } : await serveExport();
    browser = await launchChromium();
  });

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
  });

  afterAll(async () => {
    server.close();
    await browser.close();
  });

  return { openApp: (options) => openApp(browser, server.baseUrl, options) };
}

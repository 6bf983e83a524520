import type { Browser, Page } from 'playwright-core';

import { openApp } from '../support/browser/openApp';
import { WINDOW_SIZES, type WindowName } from '../support/windowSizes';
import type { Scenario } from './Scenario';

const SETTLE_MS = 500;
const DEV_OVERLAY_STYLE =
  '[data-testid="dev-panel-handle"], #error-toast { display: none !important; }';

export interface Capture {
  device: WindowName;
  colorScheme: 'light' | 'dark';
  png: Buffer;
}

export interface CaptureResult {
  captures: Capture[];
  /** Failed steps, uncaught exceptions and console errors. */
  errors: string[];
}

/** Loads the scenario once, and captures it in both color schemes, even if a step failed. */
export async function captureScenario(
  browser: Browser,
  baseUrl: string,
  scenario: Scenario,
  device: WindowName,
  deviceScaleFactor: number,
): Promise<CaptureResult> {
  const errors: string[] = [];
  const { width, height } = WINDOW_SIZES[device];
  const page = await openApp(browser, baseUrl, {
    fixture: scenario.fixture,
    path: scenario.path,
    contextOptions: {
      viewport: { width, height: scenario.height ?? height },
      deviceScaleFactor,
      reducedMotion: 'reduce',
    },
    preparePage(newPage: Page) {
      newPage.on('pageerror', (error) => errors.push(error.message));
      newPage.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
    },
  });
  await page.addStyleTag({ content: DEV_OVERLAY_STYLE });
  await scenario.steps?.(page, device).catch((error: unknown) => errors.push(String(error)));

  const captures: Capture[] = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    captures.push({ device, colorScheme, png: await page.screenshot() });
  }
  await page.close();
  return { captures, errors };
}

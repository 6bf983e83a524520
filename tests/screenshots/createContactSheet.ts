import type { Browser } from 'playwright-core';

import { WINDOW_SIZES } from '../support/windowSizes';
import type { Capture } from './captureScenario';

const GAP = 12;
const PHONE_MAX_WIDTH = 500;
const TABLET_SCALE = 0.6;

function renderRow(captures: Capture[], scale: number): string {
  const images = captures.map(({ device, png }) => {
    const width = Math.round(WINDOW_SIZES[device].width * scale);
    return `<img width="${width}" src="data:image/png;base64,${png.toString('base64')}">`;
  });
  return images.length === 0 ? '' : `<div>${images.join('')}</div>`;
}

/** Arranges the captures in one PNG: a row of phones, then a row of tablets. */
export async function createContactSheet(browser: Browser, captures: Capture[]): Promise<Buffer> {
  const phones = captures.filter(({ device }) => WINDOW_SIZES[device].width <= PHONE_MAX_WIDTH);
  const tablets = captures.filter((capture) => !phones.includes(capture));
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      body { margin: 0; }
      main { display: grid; gap: ${GAP}px; padding: ${GAP}px; width: max-content; background: #8a837b; }
      div { display: flex; gap: ${GAP}px; align-items: flex-start; }
    </style>
    <main>${renderRow(phones, 1)}${renderRow(tablets, phones.length > 0 ? TABLET_SCALE : 1)}</main>
  `);
  const png = await page.locator('main').screenshot();
  await page.close();
  return png;
}

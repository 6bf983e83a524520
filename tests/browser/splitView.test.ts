import type { Locator } from 'playwright-core';

import { setUpBrowserSuite } from '../support/browser/setUpBrowserSuite';
import { WINDOW_SIZES } from '../support/windowSizes';

const { openApp } = setUpBrowserSuite();

async function getHorizontalSpan(locator: Locator): Promise<{ left: number; right: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error('The element is not visible.');
  return { left: box.x, right: box.x + box.width };
}

test.each(['tablet', 'tablet-portrait'] as const)(
  'the sidebar, the list and the detail sit side by side on a %s',
  async (window) => {
    const page = await openApp({ path: '/rooms/kitchen', window });

    const sidebar = await getHorizontalSpan(page.getByRole('tab', { name: 'Rooms' }));
    const list = await getHorizontalSpan(page.getByRole('button', { name: /^Kitchen, / }));
    const detail = await getHorizontalSpan(page.getByTestId('tile-pendant.lightbulb'));

    expect(sidebar.right).toBeLessThan(list.left);
    expect(list.right).toBeLessThan(detail.left);
  },
);

test('typed text survives a resize from a tablet to a phone', async () => {
  const page = await openApp({ path: '/rooms/kitchen', window: 'tablet' });
  await page.getByRole('button', { name: 'Room options' }).click();
  await page.getByRole('button', { name: 'Rename room' }).click();
  await page.getByRole('textbox', { name: 'Room name' }).fill('Galley');

  await page.setViewportSize(WINDOW_SIZES.phone);
  await page.getByRole('button', { name: 'Back', exact: true }).waitFor();

  expect(await page.getByRole('textbox', { name: 'Room name' }).inputValue()).toBe('Galley');
});

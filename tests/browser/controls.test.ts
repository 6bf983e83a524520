import type { Locator, Page } from 'playwright-core';

import { setUpBrowserSuite } from '../support/browser/setUpBrowserSuite';

const { openApp } = setUpBrowserSuite();

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error('The element is not visible.');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function getWrites(page: Page): Promise<unknown[]> {
  return page.evaluate(() => fakes.homeGateway.recordedWrites);
}

test('a tap on the last line of a tile toggles it', async () => {
  const page = await openApp();
  const { x, y } = await getCenter(
    page.getByTestId('tile-reading-lamp.lightbulb').getByText('Living Room'),
  );

  await page.mouse.click(x, y);

  expect(await getWrites(page)).toEqual([
    { characteristicId: 'reading-lamp.lightbulb.on', value: false },
  ]);
});

test('dragging the thermostat dial to its top writes the middle of the range once', async () => {
  const page = await openApp({ path: '/accessory/thermostat.thermostat' });
  const thumb = await getCenter(page.getByRole('slider', { name: 'Heat to' }));
  const readout = await getCenter(page.getByTestId('control-state'));

  await page.mouse.move(thumb.x, thumb.y);
  await page.mouse.down();
  await page.mouse.move(readout.x, thumb.y, { steps: 30 });
  await page.mouse.up();

  expect(await getWrites(page)).toEqual([
    { characteristicId: 'thermostat.thermostat.targetTemperature', value: 20 },
  ]);
});

test('a slider takes a second drag after the first', async () => {
  const page = await openApp({ path: '/accessory/reading-lamp.lightbulb' });
  const slider = page.getByRole('slider', { name: 'Brightness' });
  const { x, y } = await getCenter(slider);

  for (const endX of [x - 100, x]) {
    await slider.hover();
    await page.mouse.down();
    await page.mouse.move(x + 20, y);
    await page.mouse.move(endX, y, { steps: 5 });
    await page.mouse.up();
  }

  expect(await slider.getAttribute('aria-valuetext')).toBe('50%');
});

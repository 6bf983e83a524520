import type { Locator, Page } from 'playwright-core';

import { waitForApp } from '../support/browser/openApp';
import { setUpBrowserSuite } from '../support/browser/setUpBrowserSuite';

const PRESS_DURATION_MS = 200;

const { openApp } = setUpBrowserSuite();

async function dragBetween(page: Page, source: Locator, target: Locator): Promise<void> {
  await source.hover();
  const targetBox = await target.boundingBox();
  if (!targetBox) throw new Error('The drag target is not visible.');
  await page.mouse.down();
  await page.waitForTimeout(PRESS_DURATION_MS);
  await page.mouse.move(targetBox.x + targetBox.width / 2, targetBox.y + targetBox.height / 3, {
    steps: 20,
  });
  await page.waitForTimeout(PRESS_DURATION_MS);
  await page.mouse.up();
}

function getWrittenIds(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    fakes.homeGateway.recordedWrites.map((write) => write.characteristicId),
  );
}

test('a favourite dragged to the top stays there after a reload', async () => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Edit favourites' }).click();
  const handles = page.getByRole('button', { name: /^Reorder / });

  await dragBetween(page, handles.nth(2), handles.first());
  await handles.first().and(page.getByLabel('Reorder Thermostat')).waitFor();
  await page.reload();
  await waitForApp(page);

  const firstTileId = await page
    .getByTestId(/^tile-/)
    .first()
    .getAttribute('data-testid');
  expect(firstTileId).toBe('tile-thermostat.thermostat');
});

test('a favourite follows a drag that starts fast', async () => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Edit favourites' }).click();
  const handles = page.getByRole('button', { name: /^Reorder / });
  await handles.nth(2).hover();
  const { x, y } = await handles.first().boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + 24, y - 30, { steps: 5 });
  await page.waitForTimeout(PRESS_DURATION_MS);
  await page.mouse.up();

  const movedHandle = handles.first().and(page.getByLabel('Reorder Thermostat'));
  await expect(movedHandle.waitFor()).resolves.toBeUndefined();
});

test('a drag from a slider that ends over a tile writes only the brightness', async () => {
  const page = await openApp({ path: '/rooms/living-room' });

  await dragBetween(
    page,
    page.getByRole('slider', { name: 'Brightness' }),
    page.getByTestId('tile-reading-lamp.lightbulb'),
  );

  expect(new Set(await getWrittenIds(page))).toEqual(
    new Set([
      'reading-lamp.lightbulb.brightness',
      'ceiling.lightbulb.brightness',
      'shelf-strip.lightbulb.brightness',
    ]),
  );
});

test('a drag from one tile to another toggles neither', async () => {
  const page = await openApp();

  await dragBetween(
    page,
    page.getByTestId('tile-pendant.lightbulb'),
    page.getByTestId('tile-reading-lamp.lightbulb'),
  );

  expect(await getWrittenIds(page)).toEqual([]);
});

test('dragging a sheet down closes it', async () => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Maple House' }).click();

  await dragBetween(
    page,
    page.getByRole('heading', { name: 'Your homes' }),
    page.getByRole('tab', { name: 'Scenes' }),
  );

  await expect(
    page.getByText('Your homes').waitFor({ state: 'detached' }),
  ).resolves.toBeUndefined();
});

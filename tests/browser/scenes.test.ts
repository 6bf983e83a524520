import { setUpBrowserSuite } from '../support/browser/setUpBrowserSuite';

const PRESS_DURATION_MS = 200;
const DROP_DURATION_MS = 1_500;

const { openApp } = setUpBrowserSuite();

test('a scene dragged under another heading joins that folder', async () => {
  const page = await openApp({ path: '/scenes/arrange' });
  const targetBox = await page.getByTestId('drag-film').boundingBox();
  if (!targetBox) throw new Error('The drag target is not visible.');

  await page.getByTestId('drag-morning').hover();
  await page.mouse.down();
  await page.waitForTimeout(PRESS_DURATION_MS);
  await page.mouse.move(targetBox.x, targetBox.y + targetBox.height / 2, {
    steps: 5,
  });
  await page.waitForTimeout(PRESS_DURATION_MS);
  await page.mouse.up();
  await page.waitForTimeout(DROP_DURATION_MS);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Details for Morning' }).click();

  await expect(page.getByText('Folder: Weekend').waitFor()).resolves.toBeUndefined();
});

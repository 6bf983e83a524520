import { setUpBrowserSuite } from '../support/browser/setUpBrowserSuite';

const LAYOUT_DURATION_MS = 1000;

const { openApp } = setUpBrowserSuite();

test('a sheet keeps its typed text when its content starts to overflow', async () => {
  const page = await openApp({ path: '/rooms/living-room' });
  await page.getByRole('button', { name: 'Room options' }).click();
  await page.getByRole('button', { name: 'Rename room' }).click();
  const field = page.getByRole('textbox', { name: 'Room name' });
  await field.fill('Lounge');

  await page.setViewportSize({ width: 393, height: 240 });
  await page.waitForTimeout(LAYOUT_DURATION_MS);

  expect(await field.inputValue()).toBe('Lounge');
});

test('a toast moves above a sheet that opens', async () => {
  const page = await openApp();
  await page.getByRole('button', { name: 'All lights off' }).click();
  const undoButton = page.getByRole('button', { name: 'Undo' });
  await undoButton.waitFor();

  await page.getByTestId('tile-front-door.lockMechanism').click();
  await page.waitForTimeout(LAYOUT_DURATION_MS);

  const undoBox = await undoButton.boundingBox();
  const titleBox = await page.getByRole('dialog').getByRole('heading').boundingBox();
  expect(undoBox.y + undoBox.height).toBeLessThan(titleBox.y);
});

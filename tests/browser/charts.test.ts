import type { Locator, Page } from 'playwright-core';
import { PNG } from 'pngjs';

import { setUpBrowserSuite } from '../support/browser/setUpBrowserSuite';

const { openApp } = setUpBrowserSuite();

const TEMPERATURE_ID = 'living-room-sensor.temperatureSensor.currentTemperature';
const MOTION_ID = 'living-room-sensor.motionSensor.motionDetected';
const ACCENT_RGB = [0xa5, 0x4e, 0x2c];
const CHANNEL_TOLERANCE = 40;
const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 50;

async function openChart(characteristicId: string): Promise<{ page: Page; canvas: Locator }> {
  const page = await openApp({ path: `/history/${characteristicId}` });
  const canvas = page.getByRole('img', { name: /over the last 24 hours/ }).locator('canvas');
  await canvas.waitFor();
  return { page, canvas };
}

/** The widths in pixels of the runs of columns that hold the accent color, from left to right. */
async function measureDrawnRuns(canvas: Locator): Promise<number[]> {
  const { width, data } = PNG.sync.read(await canvas.screenshot());
  const columns = Array<string>(width).fill(' ');
  for (let offset = 0; offset < data.length; offset += 4) {
    const isAccent = ACCENT_RGB.every(
      (expected, channel) =>
        Math.abs(data.readUInt8(offset + channel) - expected) < CHANNEL_TOLERANCE,
    );
    if (isAccent) columns[(offset / 4) % width] = '#';
  }
  // The cursor's ring interrupts the line for three columns on each side.
  const runs = columns.join('').match(/#+( {1,4}#+)*/g) ?? [];
  return runs.map((run) => run.length);
}

/** Skia draws some frames after the canvas mounts. */
async function waitForDrawnRuns(canvas: Locator): Promise<number[]> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const runs = await measureDrawnRuns(canvas);
    if (runs.length > 0) return runs;
    await canvas.page().waitForTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`The canvas has no accent pixel after ${MAX_POLL_COUNT} polls`);
}

/** `ratio` is 0 at the left edge of `canvas` and 1 at its right edge. */
async function moveMouseTo(canvas: Locator, ratio: number): Promise<void> {
  const box = await canvas.boundingBox();
  if (!box) throw new Error('The canvas has no bounding box');
  await canvas.page().mouse.move(box.x + box.width * ratio, box.y + box.height / 2, { steps: 8 });
}

function waitForCursorLabel(page: Page, text: RegExp): Promise<void> {
  return page.getByTestId('chart-cursor-label').filter({ hasText: text }).waitFor();
}

test('the line is drawn in two parts around the gap in recording', async () => {
  const { canvas } = await openChart(TEMPERATURE_ID);

  expect(await waitForDrawnRuns(canvas)).toHaveLength(2);
});

test('a single reading is drawn as a dot', async () => {
  const { canvas } = await openChart('leak-sensor.temperatureSensor.currentTemperature');

  const runs = await waitForDrawnRuns(canvas);

  expect(runs).toEqual([expect.closeTo(10, -1)]);
});

test('dragging along the line moves from the oldest reading to the newest', async () => {
  const { page, canvas } = await openChart(TEMPERATURE_ID);
  await waitForDrawnRuns(canvas);

  await moveMouseTo(canvas, 0.5);
  await page.mouse.down();
  await moveMouseTo(canvas, 0);
  const oldestLabel = await page.getByTestId('chart-cursor-label').innerText();
  await moveMouseTo(canvas, 0.99);

  await waitForCursorLabel(page, /^21\.5° at \d\d:\d\d$/);
  expect(await page.getByTestId('chart-cursor-label').innerText()).not.toBe(oldestLabel);
});

test('a tap in the gap of an event chart says that it was not recorded', async () => {
  const { page, canvas } = await openChart(MOTION_ID);
  await waitForDrawnRuns(canvas);

  await moveMouseTo(canvas, 0.27);
  await page.mouse.down();
  await page.mouse.up();

  await waitForCursorLabel(page, /^Not recorded/);
});

import type { Page } from 'playwright-core';

import { waitForApp } from '../support/browser/openApp';
import { setUpBrowserSuite } from '../support/browser/setUpBrowserSuite';

const LAMP_POWER_ID = 'reading-lamp.lightbulb.on';

const { openApp } = setUpBrowserSuite();

async function navigateTo(page: Page, path: string): Promise<void> {
  await page.goto(new URL(path, page.url()).href);
  await waitForApp(page);
}

async function turnLampOn(page: Page): Promise<void> {
  await page.evaluate((id) => fakes.homeGateway.setValue(id, true), LAMP_POWER_ID);
}

function getLampPower(page: Page): Promise<unknown> {
  return page.evaluate((id) => fakes.homeGateway.getValue(id), LAMP_POWER_ID);
}

test('a reload of the same fixture keeps the changes to the home', async () => {
  const page = await openApp({ fixture: 'healthy' });
  await turnLampOn(page);

  await navigateTo(page, '/?fixture=healthy');

  expect(await getLampPower(page)).toBe(true);
});

test('a reload with no query keeps the fixture', async () => {
  const page = await openApp({ fixture: 'healthy' });

  await navigateTo(page, '/rooms');

  expect(await page.evaluate(() => fakes.homeGateway.database.homes[0]?.name)).toBe('Alder Flat');
});

test('a different fixture starts clean', async () => {
  const page = await openApp({ fixture: 'healthy' });
  await turnLampOn(page);

  await navigateTo(page, '/?fixture=free-tier');

  expect(await getLampPower(page)).toBe(false);
});

test('the secure storage survives a reload', async () => {
  const page = await openApp({ fixture: 'healthy' });
  await page.evaluate(() => fakes.secureStorage.setItem('sample', 'secret'));

  await navigateTo(page, '/');

  expect(await page.evaluate(() => fakes.secureStorage.getItem('sample'))).toBe('secret');
});

test('accessoriesUrl loads a HAP document into the room "imported"', async () => {
  const name = { iid: 3, type: '23', format: 'string', perms: ['pr'], value: 'Attic light' };
  const power = { iid: 9, type: '25', format: 'bool', perms: ['pr', 'pw', 'ev'], value: 0 };
  const services = [
    { iid: 1, type: '3E', characteristics: [name] },
    { iid: 8, type: '43', characteristics: [power] },
  ];
  const page = await openApp({
    path: '/rooms/imported?accessoriesUrl=/accessories.json',
    preparePage: (newPage) =>
      newPage.route(
        (url) => url.pathname === '/accessories.json',
        (route) => route.fulfill({ json: { accessories: [{ aid: 1, services }] } }),
      ),
  });

  await page.getByTestId('tile-1.s8').click();

  expect(await page.evaluate(() => fakes.homeGateway.recordedWrites)).toEqual([
    { characteristicId: '1.c9', value: true },
  ]);
});

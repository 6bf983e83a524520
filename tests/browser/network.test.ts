import { setUpBrowserSuite } from '../support/browser/setUpBrowserSuite';
import { MAIN_ROUTES } from './mainRoutes';

const { openApp } = setUpBrowserSuite();

test.each(MAIN_ROUTES)('%s makes no request to another host', async (path) => {
  const requestUrls: string[] = [];
  const page = await openApp({
    path,
    preparePage(newPage) {
      newPage.on('request', (request) => requestUrls.push(request.url()));
      newPage.on('websocket', (socket) => requestUrls.push(socket.url()));
    },
  });
  await page.waitForLoadState('networkidle');

  const allowedHosts = ['', new URL(page.url()).host];
  expect(requestUrls.filter((url) => !allowedHosts.includes(new URL(url).host))).toEqual([]);
});

import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { setUpBrowserSuite } from '../support/browser/setUpBrowserSuite';

const { openApp } = setUpBrowserSuite();

test.each([
  ['light', 'Front door', 'X-HM://0023ISYWYXMAP'],
  ['dark', 'Desk lamp', 'MT:Y.K9042C00KA0648G00'],
  ['dark', 'Thermostat', '51808582'],
] as const)(
  'in the %s scheme, the QR code for %s decodes to %s',
  async (colorScheme, label, text) => {
    const page = await openApp({ path: '/vault', contextOptions: { colorScheme } });
    await page.getByRole('button', { name: `${label},` }).click();
    const screenshot = await page.getByRole('img', { name: `QR code for ${label}` }).screenshot();

    const { data, width, height } = PNG.sync.read(screenshot);
    // Without inversion, the decoder reads only a code that is dark on light.
    const options = { inversionAttempts: 'dontInvert' } as const;
    expect(jsQR(new Uint8ClampedArray(data), width, height, options)?.data).toBe(text);
  },
);

import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = ['Fixture', 'Accessory', 'Home', 'Billing', 'Device'].map(
  (sectionName) => ({
    name: `dev-panel-${sectionName.toLowerCase()}`,
    devices: ['phone'],
    async steps(page) {
      // The runner hides the handle.
      await page.getByTestId('dev-panel-handle').dispatchEvent('click');
      await page.getByRole('radio', { name: sectionName, exact: true }).click();
    },
  }),
);

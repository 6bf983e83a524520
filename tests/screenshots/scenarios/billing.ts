import type { Page } from 'playwright-core';

import type { Scenario } from '../Scenario';

const FREE_ACCESSORY_PATH = '/settings/free-accessory';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

function createPaywallScenario(name: string, steps: Scenario['steps']): Scenario {
  return { name, fixture: 'free-tier-chosen', path: '/paywall', steps };
}

/** `configureBilling` runs in the page, before the paywall requests the plans. */
function createPlansScenario(name: string, configureBilling: () => unknown): Scenario {
  return {
    name,
    fixture: 'free-tier',
    path: '/settings',
    steps: async (page) => {
      await page.evaluate(configureBilling);
      await pressButton(page, 'Upgrade to Pro');
    },
  };
}

/** `configureBilling` runs in the page, before the purchase. */
function createPurchaseScenario(name: string, configureBilling: () => unknown): Scenario {
  return createPaywallScenario(name, async (page) => {
    await page.getByRole('radiogroup').waitFor();
    await page.evaluate(configureBilling);
    await pressButton(page, /^Subscribe/);
  });
}

export const scenarios: Scenario[] = [
  createPaywallScenario('paywall', (page) => page.getByRole('radiogroup').waitFor()),
  createPlansScenario('paywall-loading', () => (fakes.billing.latencyMs = Infinity)),
  createPlansScenario('paywall-offline', () => (fakes.billing.isOffline = true)),
  createPlansScenario('paywall-no-plans', () => (fakes.billing.plans = [])),
  createPurchaseScenario('paywall-purchasing', () => (fakes.billing.latencyMs = Infinity)),
  createPurchaseScenario('paywall-pending', () => (fakes.billing.purchaseOutcome = 'pending')),
  createPurchaseScenario('paywall-error', () => (fakes.billing.purchaseOutcome = 'unverified')),
  { name: 'paywall-subscriber', path: '/paywall' },
  { name: 'paywall-lifetime', fixture: 'healthy', path: '/paywall' },
  { name: 'free-accessory', fixture: 'free-tier-chosen', path: FREE_ACCESSORY_PATH },
  {
    name: 'free-accessory-refused',
    fixture: 'free-tier-chosen',
    path: FREE_ACCESSORY_PATH,
    steps: (page) => page.getByRole('radio', { name: /^Ceiling/ }).click(),
  },
  {
    name: 'free-accessory-confirm',
    fixture: 'free-tier',
    path: FREE_ACCESSORY_PATH,
    steps: (page) => page.getByRole('radio', { name: /^Ceiling/ }).click(),
  },
  {
    name: 'free-accessory-missing',
    fixture: 'free-tier-chosen',
    path: FREE_ACCESSORY_PATH,
    steps: async (page) => {
      await page.getByRole('radio', { name: /^Ceiling/ }).waitFor();
      await page.evaluate(() => fakes.homeGateway.removeAccessory('reading-lamp'));
    },
  },
  {
    name: 'free-accessory-long-names',
    fixture: 'long-names',
    path: FREE_ACCESSORY_PATH,
    steps: async (page) => {
      await page.getByText('No need to choose').waitFor();
      await page.evaluate(() => fakes.billing.refundPurchase());
    },
  },
];

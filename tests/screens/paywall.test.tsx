import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '../support/renderApp';
import { pressByRole } from '../support/screenActions';

const SUBSCRIBE_LABEL = 'Subscribe for £14.99 a year';

/** Opens the paywall from Settings on the free plan. */
async function openPaywall(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({ fixture: 'free-tier-chosen', url: '/settings', ...options });
  await pressByRole('button', 'Upgrade to Pro');
  return app;
}

test('clears a toast that would cover the purchase button', async () => {
  await renderApp({ fixture: 'free-tier-chosen', url: '/scenes' });
  await pressByRole('button', /^Reading,/);
  await pressByRole('button', /^Night,/);

  expect(screen.queryByText(/Reading is set/)).toBeNull();
});

describe('plans', () => {
  test('lists the three plans with the prices and periods of the store', async () => {
    await openPaywall();

    expect(screen.getAllByRole('radio')).toEqual([
      screen.getByRole('radio', { name: 'Annual, £14.99, Renews every year', checked: true }),
      screen.getByRole('radio', { name: 'Weekly, £0.99, Renews every week' }),
      screen.getByRole('radio', { name: 'Lifetime, £39.99, Pay once' }),
    ]);
  });

  test('names the free accessory', async () => {
    await openPaywall();

    expect(screen.getByText(/^Reading lamp is your free accessory/)).toBeOnTheScreen();
  });

  test('states that a subscription renews', async () => {
    await openPaywall();

    expect(screen.getByText('Renews automatically until you cancel.')).toBeOnTheScreen();
  });

  test('spells out a period of several units', async () => {
    await openPaywall({
      prepare: ({ billing }) => {
        billing.plans = [
          { id: 'weekly', displayPrice: '1,09 €', period: { unit: 'day', count: 7 } },
        ];
      },
    });

    expect(screen.getByRole('button', { name: 'Subscribe for 1,09 € every 7 days' })).toBeEnabled();
  });

  test('shows a skeleton while the plans load', async () => {
    await openPaywall({ prepare: ({ billing }) => (billing.latencyMs = Infinity) });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('says so when the store offers no plan', async () => {
    await openPaywall({ prepare: ({ billing }) => (billing.plans = []) });

    expect(screen.getByText('No plans are available')).toBeOnTheScreen();
  });

  test('loads the plans on a retry after being offline', async () => {
    const { fakes } = await openPaywall({ prepare: ({ billing }) => (billing.isOffline = true) });
    expect(screen.getByText('Plans could not be loaded')).toBeOnTheScreen();

    fakes.billing.isOffline = false;
    await pressByRole('button', 'Try again');

    expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
  });

  test('offers a subscriber only Lifetime', async () => {
    await renderApp({ fixture: 'healthy', plan: 'weekly', url: '/settings' });

    await pressByRole('button', 'Switch to Lifetime');

    expect(screen.getByRole('radio')).toHaveAccessibleName(/^Lifetime/);
  });

  test('offers nothing to the owner of Lifetime', async () => {
    await renderApp({ fixture: 'healthy', plan: 'lifetime', url: '/paywall' });

    expect(screen.getByText('You have Pro for life')).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('buys the selected plan', async () => {
    const { fakes } = await openPaywall();

    await pressByRole('radio', /^Lifetime/);
    await pressByRole('button', 'Buy for £39.99');

    expect(fakes.billing.recordedPurchases).toEqual(['lifetime']);
  });

  test('returns to the previous screen as Pro', async () => {
    const { getPathname } = await openPaywall();

    await pressByRole('button', SUBSCRIBE_LABEL);

    expect(getPathname()).toBe('/settings');
    expect(screen.getByRole('heading', { name: 'Porchlight Pro' })).toBeOnTheScreen();
  });

  test('ignores a second tap while the store is answering', async () => {
    const { fakes } = await openPaywall();
    fakes.billing.latencyMs = 1000;

    await pressByRole('button', SUBSCRIBE_LABEL);
    await pressByRole('button', SUBSCRIBE_LABEL);

    expect(fakes.billing.recordedPurchases).toHaveLength(1);
  });

  test('does not navigate when it completes after the paywall was closed', async () => {
    const { fakes, getPathname } = await openPaywall();
    fakes.billing.latencyMs = 1000;
    await pressByRole('button', SUBSCRIBE_LABEL);

    await pressByRole('button', 'Close');
    await advanceTime(1000);

    expect(getPathname()).toBe('/settings');
  });

  test('changes nothing when it is canceled', async () => {
    await openPaywall({ prepare: ({ billing }) => (billing.purchaseOutcome = 'canceled') });

    await pressByRole('button', SUBSCRIBE_LABEL);

    expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('explains that it awaits approval', async () => {
    await openPaywall({ prepare: ({ billing }) => (billing.purchaseOutcome = 'pending') });

    await pressByRole('button', SUBSCRIBE_LABEL);

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });

  test('closes the paywall when it is approved', async () => {
    const { fakes, getPathname } = await openPaywall({
      prepare: ({ billing }) => (billing.purchaseOutcome = 'pending'),
    });
    await pressByRole('button', SUBSCRIBE_LABEL);

    await act(async () => fakes.billing.approvePendingPurchase());

    expect(getPathname()).toBe('/settings');
  });

  test.each([
    ['offline', /could not be reached/],
    ['notAllowed', /turned off on this device/],
    ['unverified', /could not verify/],
    ['unknown', /reported a problem/],
  ] as const)('explains the failure "%s"', async (reason, expectedMessage) => {
    await openPaywall({ prepare: ({ billing }) => (billing.purchaseOutcome = reason) });

    await pressByRole('button', SUBSCRIBE_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('keeps the free plan after a failure', async () => {
    await openPaywall({ prepare: ({ billing }) => (billing.purchaseOutcome = 'unknown') });

    await pressByRole('button', SUBSCRIBE_LABEL);
    await pressByRole('button', 'Close');

    expect(screen.getByRole('heading', { name: 'Free plan' })).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('returns to the previous screen as Pro', async () => {
    const { fakes } = await openPaywall();
    fakes.billing.entitlement = { status: 'active', plan: 'lifetime', expiresAt: null };

    await pressByRole('button', 'Restore purchases');

    expect(screen.getByRole('heading', { name: 'Porchlight Pro' })).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressByRole('button', 'Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('shows no message when the sign-in is canceled', async () => {
    await openPaywall({ prepare: ({ billing }) => (billing.restoreOutcome = 'canceled') });

    await pressByRole('button', 'Restore purchases');

    expect(screen.queryByText(/Nothing to restore|could not be restored/)).toBeNull();
  });
});

test.each([
  ['Terms', 'Subscriptions'],
  ['Privacy', 'What stays on this device'],
])('opens %s inside the app', async (linkName, expectedHeading) => {
  await openPaywall();

  await pressByRole('button', linkName);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '../support/renderApp';
import { pressByRole } from '../support/screenActions';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function openSettings(options: RenderAppOptions): Promise<RenderedApp> {
  return renderApp({ fixture: 'healthy', url: '/settings', ...options });
}

function queryPlanHeading(name: 'Porchlight Pro' | 'Free plan') {
  return screen.queryByRole('heading', { name });
}

describe('plan', () => {
  test('shows the date until which a subscription is paid', async () => {
    await openSettings({ plan: 'weekly', now: new Date(2027, 0, 10, 12) });

    expect(screen.getByText(/Paid until 17 January 2027/)).toBeOnTheScreen();
  });

  test('opens the subscription management of the store', async () => {
    const { fakes } = await openSettings({ plan: 'annual' });

    await pressByRole('button', 'Manage subscription');

    expect(fakes.billing.manageSubscriptionCount).toBe(1);
  });

  test('confirms a restore', async () => {
    await openSettings({ plan: 'lifetime' });

    await pressByRole('button', 'Restore purchases');

    expect(screen.getByText('Purchases restored')).toBeOnTheScreen();
  });

  test('explains a failed restore, and keeps Pro', async () => {
    const { fakes } = await openSettings({ plan: 'annual' });
    fakes.billing.isOffline = true;

    await pressByRole('button', 'Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(/Purchases could not be restored/);
    expect(queryPlanHeading('Porchlight Pro')).toBeOnTheScreen();
  });

  test('keeps Lifetime when the store answers with an empty list at launch', async () => {
    const { fakes, relaunch } = await openSettings({ plan: 'lifetime' });
    fakes.billing.isCacheEmpty = true;

    await relaunch('/settings');

    expect(queryPlanHeading('Porchlight Pro')).toBeOnTheScreen();
  });

  test('keeps an expired subscription while the store is unreachable', async () => {
    const { fakes, relaunch } = await openSettings({ plan: 'weekly' });
    fakes.billing.isOffline = true;
    jest.setSystemTime(Date.now() + 2 * WEEK_MS);

    await relaunch('/settings');

    expect(screen.getByText(/Waiting for the App Store to confirm the renewal/)).toBeOnTheScreen();
  });

  test('ends an expired subscription when the store confirms it', async () => {
    const { fakes } = await openSettings({ plan: 'weekly' });
    await act(async () => fakes.appLifecycle.moveToBackground());
    fakes.billing.expireSubscription();
    jest.setSystemTime(Date.now() + 2 * WEEK_MS);

    await act(async () => fakes.appLifecycle.moveToForeground());

    expect(queryPlanHeading('Free plan')).toBeOnTheScreen();
  });

  test('ends Lifetime on a refund', async () => {
    const { fakes } = await openSettings({ plan: 'lifetime' });

    await act(async () => fakes.billing.refundPurchase());

    expect(queryPlanHeading('Free plan')).toBeOnTheScreen();
  });
});

describe('free accessory', () => {
  test('can be changed after 7 days', async () => {
    await openSettings({ plan: null, freeChoice: { accessoryId: 'reading-lamp', daysAgo: 7 } });

    await pressByRole('button', 'Free accessory, Reading lamp');
    await pressByRole('radio', /^Pendant/);
    await pressByRole('button', 'Use this accessory');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Pendant/);
  });

  test('is not changed when the confirmation is canceled', async () => {
    await openSettings({ plan: null, url: '/settings/free-accessory' });

    await pressByRole('radio', /^Pendant/);
    await pressByRole('button', 'Cancel');

    expect(screen.getByRole('radio', { name: /^Pendant/ })).not.toBeChecked();
  });

  test('cannot be a sensor', async () => {
    await openSettings({ plan: null, url: '/settings/free-accessory' });

    expect(screen.queryByRole('radio', { name: /sensor/ })).toBeNull();
  });

  test('can be searched for in a large home', async () => {
    await openSettings({ fixture: 'default', plan: null, url: '/settings/free-accessory' });

    fireEvent.changeText(screen.getByRole('searchbox'), 'coffee');

    expect(screen.getByRole('radio')).toHaveAccessibleName(/^Coffee maker/);
  });

  test('is marked when it is no longer in the home', async () => {
    const { fakes } = await openSettings({ fixture: 'free-tier-chosen' });

    act(() => fakes.homeGateway.removeAccessory('reading-lamp'));
    await advanceTime(1000);

    expect(screen.getByText('Reading lamp (not found)')).toBeOnTheScreen();
  });
});

test('the temperature unit applies to the Dashboard after a relaunch', async () => {
  const { relaunch } = await openSettings({});

  await pressByRole('radio', '°F');
  await relaunch('/');

  // The living room sensor reads 21.5 °C.
  expect(screen.getByText('71°')).toBeOnTheScreen();
});

test('the health row opens Home health', async () => {
  const { getPathname } = await openSettings({ fixture: 'unhealthy' });

  await pressByRole('button', /^Home health, \d+ things need attention$/);

  expect(getPathname()).toBe('/health');
});

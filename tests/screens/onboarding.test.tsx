import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../support/renderApp';
import { pressByRole } from '../support/screenActions';

test('the explanation comes before the system prompt', async () => {
  const { fakes } = await renderApp({ fixture: 'first-launch' });

  expect(screen.getByText('Works on your own network')).toBeOnTheScreen();
  expect(await fakes.homeGateway.getAuthorization()).toBe('notRequested');
});

test('granting access opens the Dashboard', async () => {
  await renderApp({ fixture: 'first-launch' });

  await pressByRole('button', 'Continue');

  expect(screen.getByRole('heading', { name: 'Maple House' })).toBeOnTheScreen();
});

test('a link shows only the blocking card while access is denied', async () => {
  await renderApp({ fixture: 'permission-denied', url: '/rooms' });

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Open Settings' }),
  ]);
  expect(screen.queryByRole('tab')).toBeNull();
});

test('access that was granted in the system settings is noticed on return', async () => {
  const { fakes } = await renderApp({ fixture: 'permission-denied' });

  await act(async () => {
    fakes.appLifecycle.moveToBackground();
    fakes.homeGateway.setAuthorization('granted');
    fakes.appLifecycle.moveToForeground();
  });
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Maple House' })).toBeOnTheScreen();
});

test('revoking access replaces the app with the blocking card', async () => {
  const { fakes } = await renderApp({ fixture: 'healthy' });

  await act(async () => fakes.homeGateway.setAuthorization('denied'));
  await advanceTime();

  expect(screen.getByText('Allow access to your home')).toBeOnTheScreen();
});

test('a slow load is shown as loading, not as a missing home', async () => {
  await renderApp({ fixture: 'loading' });
  await advanceTime(5_000);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('No home found')).toBeNull();
});

test('a recheck that finds no home says so', async () => {
  await renderApp({ fixture: 'no-home' });

  await pressByRole('button', 'Check again');

  expect(screen.getByText('No home found')).toBeOnTheScreen();
  expect(screen.getByText('There is still no home on this device.')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { fakes } = await renderApp({ fixture: 'load-failure' });
  fakes.homeGateway.faults.clearCallFailures();

  await pressByRole('button', 'Try again');

  expect(screen.getByRole('heading', { name: 'Maple House' })).toBeOnTheScreen();
});

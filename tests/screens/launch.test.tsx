import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('the app opens on the selected home', async () => {
  await renderApp();

  expect(screen.getByText('Maple House')).toBeOnTheScreen();
});

test('a relaunch leaves no extra gateway listener', async () => {
  const { fakes, relaunch } = await renderApp({ fixture: 'healthy' });
  const { listenerCount } = fakes.homeGateway;

  await relaunch();

  expect(fakes.homeGateway.listenerCount).toBe(listenerCount);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../support/renderApp';
import { pressByRole } from '../support/screenActions';

test('acceptance check 2: the first lamp switches, and the second opens the paywall', async () => {
  const { fakes, getPathname } = await renderApp({ fixture: 'free-tier' });

  fireEvent.press(screen.getByTestId('tile-reading-lamp.lightbulb'));
  await advanceTime();
  expect(fakes.homeGateway.getValue('reading-lamp.lightbulb.on')).toBe(true);

  fireEvent.press(screen.getByTestId('tile-pendant.lightbulb'));
  await advanceTime();
  expect(getPathname()).toBe('/paywall');
  expect(fakes.homeGateway.getValue('pendant.lightbulb.on')).toBe(false);
});

test('acceptance check 3: a free accessory chosen 2 days ago can change in 5 days', async () => {
  await renderApp({
    fixture: 'free-tier',
    freeChoice: { accessoryId: 'reading-lamp', daysAgo: 2 },
    url: '/settings',
  });

  await pressByRole('button', 'Free accessory, Reading lamp');
  await pressByRole('radio', /^Pendant/);
  expect(screen.getByText('Next change allowed in 5 days')).toBeOnTheScreen();

  await pressByRole('button', 'Not now');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Reading lamp/);
});

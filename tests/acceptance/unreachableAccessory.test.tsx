import { fireEvent, screen } from '@testing-library/react-native';

import { buildLight } from '../../dev/builders';
import { renderTiles } from '../support/renderAccessories';
import { advanceTime } from '../support/renderApp';

test('acceptance check 12: a tap on an unplugged accessory shows "No response" and reverts', async () => {
  const { fakes } = await renderTiles(buildLight('Lamp'));
  fakes.homeGateway.setFault('lamp', { kind: 'hang' });

  fireEvent.press(screen.getByTestId('tile-lamp.lightbulb'));
  await advanceTime(9_900);
  expect(screen.getByTestId('tile-lamp.lightbulb')).toHaveAccessibleName('Lamp, Hallway, On');

  await advanceTime(100);
  expect(screen.getByText('No response')).toBeOnTheScreen();
  expect(screen.getByTestId('tile-lamp.lightbulb')).toHaveAccessibleName(
    'Lamp, Hallway, No response, last known Off',
  );
});

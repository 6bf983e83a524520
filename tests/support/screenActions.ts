import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Long enough for a sheet to open or close. */
const TRANSITION_MS = 300;

/** Presses the element with this role and name, and renders the result. */
export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(TRANSITION_MS);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

/** The service ids of the tiles on screen, in reading order. */
export function getTileServiceIds(): string[] {
  return screen
    .queryAllByTestId(/^tile-/)
    .map(({ props }) => String(props.testID).replace('tile-', ''));
}

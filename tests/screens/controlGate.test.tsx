import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp, type RenderedApp } from '../support/renderApp';
import { pressByRole } from '../support/screenActions';

const READING_LAMP_TILE = 'tile-reading-lamp.lightbulb';
const PENDANT_TILE = 'tile-pendant.lightbulb';

async function pressByTestId(testID: string): Promise<void> {
  fireEvent.press(screen.getByTestId(testID));
  await advanceTime();
}

function listWrittenIds({ fakes }: RenderedApp): string[] {
  return fakes.homeGateway.recordedWrites.map(({ characteristicId }) => characteristicId);
}

async function releaseSlider(testID: string, value: number): Promise<void> {
  const slider = screen.getByTestId(testID, { includeHiddenElements: true });
  fireEvent(slider, 'valueChange', value);
  fireEvent(slider, 'slidingComplete', value);
  await advanceTime(1000);
}

describe('before a free accessory is chosen', () => {
  test('two quick taps on different lamps write only to the first', async () => {
    const app = await renderApp({ fixture: 'free-tier' });
    app.fakes.homeGateway.faults.latencyMs = 400;

    fireEvent.press(screen.getByTestId(READING_LAMP_TILE));
    fireEvent.press(screen.getByTestId(PENDANT_TILE));
    await advanceTime(1000);

    expect(listWrittenIds(app)).toEqual(['reading-lamp.lightbulb.on']);
    expect(app.getPathname()).toBe('/paywall');
  });

  test('the user is told which accessory became the free one', async () => {
    await renderApp({ fixture: 'free-tier' });

    await pressByTestId(READING_LAMP_TILE);

    expect(screen.getByText(/^Reading lamp is now your free accessory/)).toBeOnTheScreen();
  });

  test('an unreachable accessory does not take the choice', async () => {
    const { fakes } = await renderApp({ fixture: 'free-tier' });
    act(() => fakes.homeGateway.setFault('reading-lamp', { kind: 'unreachable' }));

    await pressByTestId(READING_LAMP_TILE);
    await pressByTestId(PENDANT_TILE);

    expect(fakes.homeGateway.getValue('pendant.lightbulb.on')).toBe(true);
  });

  test("a scene's own toast does not hide which accessory became the free one", async () => {
    await renderApp({ fixture: 'free-tier', url: '/scenes' });

    await pressByTestId('scene-reading');
    await advanceTime(1000);

    expect(screen.getByText(/Reading lamp is now your free accessory/)).toBeOnTheScreen();
  });

  test('a scene with one accessory takes the choice', async () => {
    const { relaunch } = await renderApp({ fixture: 'free-tier', url: '/scenes' });

    await pressByTestId('scene-reading');
    await advanceTime(5000);
    await relaunch('/settings');

    expect(screen.getByRole('button', { name: 'Free accessory, Reading lamp' })).toBeOnTheScreen();
  });
});

describe('with Reading lamp as the free accessory', () => {
  test.each<[string, string, () => Promise<void>]>([
    ['a Dashboard tile', '/', () => pressByTestId(PENDANT_TILE)],
    ['a lock tile', '/', () => pressByTestId('tile-front-door.lockMechanism')],
    ['a room tile', '/rooms/kitchen', () => pressByTestId(PENDANT_TILE)],
    ['"All lights off"', '/rooms/living-room', () => pressByRole('button', 'All lights off')],
    ['room brightness', '/rooms/living-room', () => releaseSlider('room-brightness', 20)],
    [
      'room colour temperature',
      '/rooms/living-room',
      () => releaseSlider('room-colorTemperature', 4000),
    ],
    ['a scene tile', '/scenes', () => pressByTestId('scene-night')],
    ['"Run scene"', '/scenes/night', () => pressByRole('button', 'Run scene')],
    [
      '"Upgrade to control"',
      '/accessory/pendant.lightbulb',
      () => pressByRole('button', 'Upgrade to control'),
    ],
  ])('%s opens the paywall and writes nothing', async (_surface, url, performAction) => {
    const app = await renderApp({ fixture: 'free-tier-chosen', url });

    await performAction();

    expect(app.getPathname()).toBe('/paywall');
    expect(listWrittenIds(app)).toEqual([]);
  });

  test('the detail screen of another accessory has disabled controls', async () => {
    await renderApp({ fixture: 'free-tier-chosen', url: '/accessory/pendant.lightbulb' });

    expect(screen.getByRole('switch', { name: 'Power' })).toBeDisabled();
    expect(screen.getByRole('adjustable', { name: 'Brightness' })).toBeDisabled();
  });

  test('an automation with other accessories cannot be enabled', async () => {
    const app = await renderApp({ fixture: 'free-tier-chosen', url: '/automations/bedtime' });

    await pressByRole('switch', /22:30|Bedtime/);

    expect(app.getPathname()).toBe('/paywall');
    expect(app.fakes.homeGateway.database.homes[0]?.automations[0]?.enabled).toBe(false);
  });

  test('an automation with other accessories cannot be saved', async () => {
    const app = await renderApp({
      fixture: 'free-tier-chosen',
      url: '/automations/new?sceneId=night',
    });

    await pressByRole('button', 'Save automation');

    expect(app.getPathname()).toBe('/paywall');
    expect(app.fakes.homeGateway.database.homes[0]?.automations).toHaveLength(1);
  });

  test('the choice survives a change of every HomeKit id', async () => {
    const app = await renderApp({ fixture: 'free-tier-chosen' });
    await act(async () => app.fakes.homeGateway.regenerateIds());
    await app.relaunch();

    await pressByRole('button', /^Reading lamp, Living Room/);

    expect(listWrittenIds(app)).toHaveLength(1);
  });

  test('a purchase opens the other accessories', async () => {
    const app = await renderApp({ fixture: 'free-tier-chosen' });
    await pressByTestId(PENDANT_TILE);
    await advanceTime();
    await pressByRole('button', /^Subscribe/);

    await pressByTestId(PENDANT_TILE);

    expect(listWrittenIds(app)).toEqual(['pendant.lightbulb.on']);
  });
});

test('Undo after a refund opens the paywall and writes nothing', async () => {
  const app = await renderApp({
    fixture: 'free-tier-chosen',
    plan: 'lifetime',
    url: '/rooms/living-room',
  });
  await pressByRole('button', 'All lights off');
  const writtenIds = listWrittenIds(app);
  await act(async () => app.fakes.billing.refundPurchase());

  await pressByRole('button', 'Undo');

  expect(app.getPathname()).toBe('/paywall');
  expect(listWrittenIds(app)).toEqual(writtenIds);
});

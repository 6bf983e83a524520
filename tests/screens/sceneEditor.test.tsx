import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  buildAutomation,
  buildHome,
  buildLight,
  buildScene,
  buildThermostat,
} from '../../dev/builders';
import { waitForDuration } from '../../dev/fakes/waitForDuration';
import {
  advanceTime,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '../support/renderApp';
import { pressByRole } from '../support/screenActions';

function renderEditor(url: string, options: RenderAppOptions = {}): Promise<RenderedApp> {
  const thermostat = buildThermostat('Wall', {
    targetHeatingCoolingState: { value: 1, validValues: [0, 1] },
  });
  const home = buildHome({
    rooms: { Study: [buildLight('Lamp', { on: true, brightness: 40 })], Hall: [thermostat] },
    scenes: [buildScene('Night', { 'lamp.lightbulb.on': false })],
    automations: [buildAutomation('Bedtime', { time: '22:30', days: [1] }, ['night'])],
  });
  return renderApp({ homes: [home], url, ...options });
}

const getScenes = ({ fakes }: RenderedApp) => fakes.homeGateway.database.homes[0]?.scenes;
const typeName = (name: string) => fireEvent.changeText(screen.getByLabelText('Name'), name);

async function addThermostat(): Promise<void> {
  await pressByRole('button', 'Add accessories');
  await pressByRole('button', /^Hall/);
  await pressByRole('checkbox', /^Wall/);
  await pressByRole('button', 'Done');
}

it('saves a room as it is now', async () => {
  const app = await renderEditor('/scenes/new?roomId=study');
  await pressByRole('button', 'Save scene');
  expect(getScenes(app)?.[1]).toMatchObject({
    name: 'Study scene',
    actions: [{ targetValue: true }, { targetValue: 40 }],
  });
});

it('moves no accessory while a target is edited', async () => {
  const { fakes } = await renderEditor('/scenes/new?roomId=study');
  await pressByRole('button', /^Lamp/);
  fireEvent(screen.getByRole('adjustable', { name: 'Brightness' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pressByRole('button', 'Done');
  expect(screen.queryByText('Study · On · 40%')).toBeNull();
  expect(fakes.homeGateway.recordedWrites).toEqual([]);
});

it('offers only the modes that a thermostat lists', async () => {
  await renderEditor('/scenes/new?roomId=hall');
  await pressByRole('button', /^Wall/);
  const modes = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
  expect(modes).toEqual(['Off', 'Heat']);
});

it('saves the chosen icon', async () => {
  const { relaunch } = await renderEditor('/scenes/night/edit');
  await pressByRole('button', /^Icon/);
  await pressByRole('radio', 'Music');
  await pressByRole('button', 'Save scene');
  await relaunch('/scenes/night/edit');
  expect(screen.getByRole('button', { name: 'Icon, Music' })).toBeOnTheScreen();
});

it('duplicates a scene under an unused name', async () => {
  const app = await renderEditor('/scenes/night');
  await pressByRole('button', 'More for this scene');
  await pressByRole('button', 'Duplicate');
  await pressByRole('button', 'Save scene');
  expect(getScenes(app)?.[1]).toMatchObject({ name: 'Night 2', actions: [{ targetValue: false }] });
});

it('explains a name that is taken', async () => {
  await renderEditor('/scenes/new?roomId=study');
  typeName('night');
  await pressByRole('button', 'Save scene');
  expect(screen.getByText(/already has this name/)).toBeOnTheScreen();
});

it('needs at least one accessory', async () => {
  await renderEditor('/scenes/night/edit');
  await pressByRole('button', 'Remove Lamp');
  await pressByRole('button', 'Save scene');
  expect(screen.getByText('A scene needs at least one accessory.')).toBeOnTheScreen();
});

it('keeps the draft after a failed save', async () => {
  const { fakes } = await renderEditor('/scenes/night/edit');
  typeName('Late');
  fakes.homeGateway.failCall('anyEdit', { reason: 'busy' });
  await pressByRole('button', 'Save scene');
  expect(screen.getByText(/Your home is busy/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Late');
});

it('says so when a failed save could not be reversed', async () => {
  const { fakes } = await renderEditor('/scenes/new?roomId=study');
  fakes.homeGateway.failCall('anyEdit', { callNumber: 3, isPersistent: true });
  await pressByRole('button', 'Save scene');
  expect(screen.getByText(/Only part of this was saved/)).toBeOnTheScreen();
});

describe('a save that ends while another tab is open', () => {
  async function saveAndOpenRooms(): Promise<RenderedApp> {
    const app = await renderEditor('/scenes/new?roomId=study');
    const { homeGateway } = app.fakes;
    const { createScene } = homeGateway;
    jest
      .spyOn(homeGateway, 'createScene')
      .mockImplementation((...args) => waitForDuration(2_000).then(() => createScene(...args)));
    await pressByRole('button', 'Save scene');
    act(() => router.navigate('/rooms'));
    await advanceTime(5_000);
    return app;
  }

  it('leaves that tab open', async () => {
    expect((await saveAndOpenRooms()).getPathname()).toBe('/rooms');
  });

  it('closes the editor on the return to its tab', async () => {
    const { getPathname } = await saveAndOpenRooms();
    await pressByRole('tab', /^Scenes/);
    expect(getPathname()).toBe('/scenes');
  });
});

it('asks before discarding changes', async () => {
  await renderEditor('/scenes/night/edit');
  typeName('Late');
  await pressByRole('button', 'Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('opens the paywall when the free tier adds an accessory to a scheduled scene', async () => {
  const freeChoice = { accessoryId: 'lamp', daysAgo: 1 };
  const app = await renderEditor('/scenes/night/edit', { plan: null, freeChoice });
  await addThermostat();
  await pressByRole('button', 'Save scene');
  expect(app.getPathname()).toBe('/paywall');
  expect(getScenes(app)?.[0]?.actions).toHaveLength(1);
});

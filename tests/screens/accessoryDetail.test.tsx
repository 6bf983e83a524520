import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccessory,
  buildBridge,
  buildHome,
  buildLight,
  buildSensor,
  defineService,
} from '../../dev/builders';
import { renderDetail, renderTiles } from '../support/renderAccessories';
import { advanceTime, renderApp, type AppFakes } from '../support/renderApp';
import { pressByRole } from '../support/screenActions';

const lamp = buildLight('Lamp', { brightness: 50 });
const gang = buildAccessory(
  'Gang',
  ['Left', 'Middle', 'Right'].map((name) => defineService('switch', {}, { name })),
);

async function submitText(label: string, text: string, submitLabel = 'Save'): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressByRole('button', submitLabel);
}

function getStoredAccessory(fakes: AppFakes) {
  return fakes.homeGateway.database.homes[0]?.accessories[0];
}

describe('Accessory Detail', () => {
  it('pins only the service that it shows', async () => {
    const { relaunch } = await renderDetail(gang, { url: '/accessory/gang.switch3' });

    await pressByRole('button', 'Pin to Dashboard');
    await relaunch('/');

    expect(screen.getByTestId(/^tile-/)).toHaveAccessibleName('Right, Hallway, Off');
  });

  it('unpins a favorite', async () => {
    await renderTiles(lamp, { url: '/accessory/lamp.lightbulb' });

    await pressByRole('button', 'Unpin from Dashboard');

    expect(screen.getByRole('button', { name: 'Pin to Dashboard' })).toBeOnTheScreen();
  });

  it("shows the accessory's other controls as tiles", async () => {
    await renderDetail(gang);

    expect(screen.getAllByTestId(/^tile-/)).toHaveLength(2);
  });

  it('shows a low battery with its level', async () => {
    await renderDetail(
      buildAccessory('Door', [
        defineService('lockMechanism'),
        defineService('battery', { batteryLevel: 9, statusLowBattery: 1 }),
      ]),
    );

    expect(screen.getByText('Low · 9%')).toBeOnTheScreen();
  });

  it('links a reading to its history', async () => {
    const { getPathname } = await renderDetail(buildSensor('Probe', 'humiditySensor'));

    await pressByRole('button', /^Humidity,.*44%/);

    expect(getPathname()).toBe('/history/probe.humiditySensor.currentRelativeHumidity');
  });

  it('links to Diagnostics', async () => {
    const { getPathname } = await renderDetail(lamp);

    await pressByRole('button', 'Diagnostics');

    expect(getPathname()).toBe('/diagnostics/lamp');
  });

  it('clears "No response" when a retry succeeds', async () => {
    const { fakes } = await renderDetail(lamp);
    await act(async () => fakes.homeGateway.setReachable('lamp', false));

    await pressByRole('button', 'Try again');

    expect(screen.queryByText('No response')).toBeNull();
  });

  it('says so when the accessory is removed elsewhere', async () => {
    const { fakes } = await renderDetail(lamp);

    await act(async () => fakes.homeGateway.removeAccessory('lamp'));
    await advanceTime();

    expect(screen.getByText('This accessory is no longer here')).toBeOnTheScreen();
  });
});

describe('Accessory Detail on the free tier', () => {
  function renderFreeTier(url: string) {
    return renderApp({
      homes: [
        buildHome({
          rooms: { Hallway: [lamp, buildLight('Chosen'), buildSensor('Probe', 'humiditySensor')] },
        }),
      ],
      plan: null,
      freeChoice: { accessoryId: 'chosen', daysAgo: 2 },
      url,
    });
  }

  it('disables the controls of another accessory', async () => {
    await renderFreeTier('/accessory/lamp.lightbulb');

    expect(screen.getByRole('switch', { name: 'Power' })).toBeDisabled();
    expect(screen.getByRole('adjustable', { name: 'Brightness' })).toBeDisabled();
  });

  it('opens the paywall from "Upgrade to control"', async () => {
    const { getPathname } = await renderFreeTier('/accessory/lamp.lightbulb');

    await pressByRole('button', 'Upgrade to control');

    expect(getPathname()).toBe('/paywall');
  });

  it.each(['chosen.lightbulb', 'probe.humiditySensor'])(
    'offers no upgrade for %s',
    async (serviceId) => {
      await renderFreeTier(`/accessory/${serviceId}`);

      expect(screen.queryByText('Upgrade to control')).toBeNull();
    },
  );

  it('still allows renaming', async () => {
    const { fakes } = await renderFreeTier('/name-and-room/lamp');

    await pressByRole('button', 'Lamp, Name');
    await submitText('Name', 'Lantern');

    expect(getStoredAccessory(fakes)?.name).toBe('Lantern');
  });
});

describe('Name and room', () => {
  it('renames only the chosen control', async () => {
    const { fakes } = await renderDetail(gang);
    await pressByRole('button', 'Name and room');

    await pressByRole('button', 'Right, Switch');
    await submitText('Name', 'Porch');

    expect(getStoredAccessory(fakes)).toMatchObject({
      name: 'Gang',
      services: [{ name: 'Left' }, { name: 'Middle' }, { name: 'Porch' }, {}],
    });
  });

  it('renames an accessory that has no control', async () => {
    const { fakes } = await renderTiles(buildBridge('Hub'), { url: '/name-and-room/hub' });

    await pressByRole('button', 'Hub, Name');
    await submitText('Name', 'Lighting hub');

    expect(getStoredAccessory(fakes)?.name).toBe('Lighting hub');
  });

  it.each([
    ['', /Enter a name/],
    ['x'.repeat(41), /Use 40 characters or fewer/],
    ['Lamp!', /Use letters, numbers/],
    ['hallway', /already has this name/],
  ])('explains why the name "%s" is refused', async (name, expectedMessage) => {
    await renderTiles(lamp, { url: '/name-and-room/lamp' });

    await pressByRole('button', 'Lamp, Name');
    await submitText('Name', name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('moves the accessory to another room', async () => {
    const { fakes } = await renderTiles(lamp, { url: '/name-and-room/lamp' });

    await pressByRole('radio', 'Study');

    expect(getStoredAccessory(fakes)?.roomId).toBe('study');
  });

  it('keeps the current room selected when a move fails', async () => {
    const { fakes } = await renderTiles(lamp, { url: '/name-and-room/lamp' });
    fakes.homeGateway.failCall('moveAccessory', { reason: 'busy' });

    await pressByRole('radio', 'Study');

    expect(screen.getByText(/Your home is busy/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Hallway' })).toBeChecked();
  });

  it('creates a room and moves the accessory into it', async () => {
    await renderTiles(lamp, { url: '/name-and-room/lamp' });

    await pressByRole('button', 'New room');
    await submitText('Room name', 'Attic', 'Create');
    await advanceTime(500);

    expect(screen.getByRole('radio', { name: 'Attic' })).toBeChecked();
  });

  it('asks the accessory to identify itself', async () => {
    const { fakes } = await renderTiles(lamp, { url: '/name-and-room/lamp' });

    await pressByRole('button', /^Identify/);

    expect(fakes.homeGateway.recordedCalls).toContainEqual({
      method: 'identifyAccessory',
      args: ['lamp'],
    });
  });

  it('is read-only, with the reason, for someone who is not an administrator', async () => {
    await renderApp({
      homes: [buildHome({ isAdministrator: false, rooms: { Hallway: [lamp] } })],
      url: '/name-and-room/lamp',
    });

    expect(screen.getByText(/Only someone who manages/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Lamp|Identify|New room/ })).toBeNull();
  });
});

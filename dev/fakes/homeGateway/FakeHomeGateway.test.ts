import type { Home } from '@/domain/home/types';
import type { HomeEvent } from '@/platform/homeGateway/HomeGateway';

import { buildBridge, buildHome, buildLight, buildScene, buildThermostat } from '../../builders';
import { FakeHomeGateway } from './FakeHomeGateway';

const LAMP_POWER_ID = 'lamp.lightbulb.on';
const LAMP_BRIGHTNESS_ID = 'lamp.lightbulb.brightness';
const STRIP_POWER_ID = 'strip.lightbulb.on';

function createGateway(overrides: Partial<Pick<Home, 'isAdministrator' | 'hubState'>> = {}) {
  const home = buildHome({
    rooms: {
      'Living Room': [
        buildLight('Lamp', { brightness: 50 }),
        buildBridge('Bridge'),
        buildLight('Strip', {}, { bridgeId: 'bridge' }),
        buildThermostat('Heating', {
          targetHeatingCoolingState: { value: 1, validValues: [0, 1] },
        }),
      ],
      'Default Room': [],
    },
    scenes: [
      buildScene('Evening', { [LAMP_POWER_ID]: true, [STRIP_POWER_ID]: true }),
      buildScene('Good Night', {}, { origin: 'builtIn' }),
    ],
    ...overrides,
  });
  const gateway = new FakeHomeGateway([home]);
  const events: HomeEvent[] = [];
  gateway.subscribe((event) => events.push(event));
  return { gateway, events };
}

describe('values', () => {
  test('an outside change is not reported until notifications are enabled', () => {
    const { gateway, events } = createGateway();
    gateway.setValue(LAMP_POWER_ID, true);
    expect(events).toEqual([]);
  });

  test('an outside change is reported with its value coerced by format', async () => {
    const { gateway, events } = createGateway();
    await gateway.enableNotifications(LAMP_POWER_ID);
    gateway.setValue(LAMP_POWER_ID, 1);
    expect(events).toEqual([
      { type: 'valueChanged', characteristicId: LAMP_POWER_ID, value: true },
    ]);
  });

  test("the app's own write is not echoed", async () => {
    const { gateway, events } = createGateway();
    await gateway.enableNotifications(LAMP_POWER_ID);
    await gateway.writeCharacteristic(LAMP_POWER_ID, true);
    expect(events).toEqual([]);
  });

  test.each([
    ['above the maximum', LAMP_BRIGHTNESS_ID, 101],
    ['with a fraction in an integer format', LAMP_BRIGHTNESS_ID, 50.5],
    ['of the wrong type', LAMP_POWER_ID, 1],
    ['outside the valid values', 'heating.thermostat.targetHeatingCoolingState', 2],
    ['for a read-only characteristic', 'heating.thermostat.currentTemperature', 20],
  ])('a value %s is refused', async (_description, characteristicId, value) => {
    const write = createGateway().gateway.writeCharacteristic(characteristicId, value);
    await expect(write).rejects.toMatchObject({ reason: 'invalidValue' });
  });

  test('a write does not change an earlier result of getHomes', async () => {
    const { gateway } = createGateway();
    const homes = await gateway.getHomes();
    const homesJson = JSON.stringify(homes);
    await gateway.writeCharacteristic(LAMP_POWER_ID, true);
    expect(JSON.stringify(homes)).toBe(homesJson);
  });
});

describe('names and permissions', () => {
  test.each([
    ['Night 🌙', 'invalidName'],
    [' Night', 'invalidName'],
    ['Night-', 'invalidName'],
    ['EVENING', 'duplicateName'],
    ['livingroom', 'duplicateName'],
  ])('the scene name "%s" is refused as %s', async (name, reason) => {
    await expect(createGateway().gateway.createScene('home', name)).rejects.toMatchObject({
      reason,
    });
  });

  test('renaming to the current name is refused', async () => {
    const rename = createGateway().gateway.renameAccessory('lamp', 'Lamp');
    await expect(rename).rejects.toMatchObject({ reason: 'duplicateName' });
  });

  test('a user who is not an administrator cannot edit', async () => {
    const rename = createGateway({ isAdministrator: false }).gateway.renameRoom(
      'living-room',
      'Den',
    );
    await expect(rename).rejects.toMatchObject({ reason: 'notPermitted' });
  });

  test('the default room is omitted while it is empty', async () => {
    const [home] = await createGateway().gateway.getHomes();
    expect(home?.rooms.map(({ id }) => id)).toEqual(['living-room']);
  });
});

describe('scenes and automations', () => {
  test('a run with an unreachable accessory gives one error and applies the other actions', async () => {
    const { gateway } = createGateway();
    gateway.setFault('lamp', { kind: 'unreachable' });
    await expect(gateway.runScene('evening')).rejects.toMatchObject({ reason: 'sceneFailed' });
    expect(gateway.getValue(STRIP_POWER_ID)).toBe(true);
  });

  test('a built-in scene cannot be deleted', async () => {
    const deletion = createGateway().gateway.deleteScene('good-night');
    await expect(deletion).rejects.toMatchObject({ reason: 'builtInScene' });
  });

  test('an automation with no scene cannot be enabled', async () => {
    const { gateway } = createGateway();
    const id = await gateway.createAutomation('home', 'Dusk', { time: '18:00', days: [1] });
    await expect(gateway.setAutomationEnabled(id, true)).rejects.toMatchObject({
      reason: 'emptyScene',
    });
  });

  test('an automation is blocked in a home with no hub', async () => {
    const { gateway } = createGateway({ hubState: 'notAvailable' });
    await gateway.createAutomation('home', 'Dusk', { time: '18:00', days: [1] });
    const [home] = await gateway.getHomes();
    expect(home?.automations[0]?.blockedReason).toBe('noHub');
  });

  test('a removed accessory leaves the other actions of its scenes', () => {
    const { gateway } = createGateway();
    gateway.removeAccessory('lamp');
    expect(gateway.database.getScene('evening').actions).toEqual([
      { characteristicId: STRIP_POWER_ID, targetValue: true },
    ]);
  });

  test('a scene still runs after every id has changed', async () => {
    const { gateway } = createGateway();
    const mapId = gateway.regenerateIds();
    await gateway.runScene(mapId('evening'));
    expect(gateway.getValue(mapId(LAMP_POWER_ID))).toBe(true);
  });
});

describe('faults', () => {
  test('an unreachable bridge makes its accessories unreachable', async () => {
    const { gateway } = createGateway();
    gateway.setFault('bridge', { kind: 'unreachable' });
    await expect(gateway.readCharacteristic(STRIP_POWER_ID)).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });

  test('failCall fails only the call with the given number', async () => {
    const { gateway } = createGateway();
    gateway.failCall('getHomes', { callNumber: 2 });
    const results = await Promise.allSettled([1, 2, 3].map(() => gateway.getHomes()));
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });
});

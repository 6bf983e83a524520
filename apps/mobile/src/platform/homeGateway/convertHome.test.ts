import type { Accessory, Characteristic } from '@/domain/home/types';

import homePayloads from '../../../modules/porchlight-home/fixtures/homes.json';
import { convertHome } from './convertHome';
import type { HomePayload } from './payloads';

// The Swift tests check that the native module encodes exactly this fixture.
const [homePayload] = homePayloads as [HomePayload];
const home = convertHome(homePayload);

function findAccessory(accessoryId: string): Accessory | undefined {
  return home.accessories.find(({ id }) => id === accessoryId);
}

function findCharacteristic(characteristicId: string): Characteristic | undefined {
  return home.accessories
    .flatMap(({ services }) => services)
    .flatMap(({ characteristics }) => characteristics)
    .find(({ id }) => id === characteristicId);
}

describe('rooms', () => {
  it('lists the default room last when it has an accessory', () => {
    expect(home.rooms).toEqual([
      { id: 'study', homeId: 'home', name: 'Study', isDefault: false },
      { id: 'default-room', homeId: 'home', name: 'Default Room', isDefault: true },
    ]);
  });

  it('omits the default room while it is empty', () => {
    const { rooms } = convertHome({ ...homePayload, accessories: [] });
    expect(rooms.map(({ id }) => id)).toEqual(['study']);
  });

  it('assigns an accessory without a room to the default room', () => {
    expect(findAccessory('plug')?.roomId).toBe('default-room');
  });
});

describe('accessories', () => {
  it.each([
    ['plug', 'matter', 'a node id'],
    ['bridge', 'homekit', 'node id 0'],
    ['lamp', 'homekit', 'no node id'],
  ])('gives %s the standard %s, as it has %s', (accessoryId, standard) => {
    expect(findAccessory(accessoryId)?.standard).toBe(standard);
  });

  it('links a bridged accessory to its bridge', () => {
    expect(findAccessory('lamp')?.bridgeId).toBe('bridge');
  });

  it('does not treat an empty list of bridged accessories as a bridge', () => {
    expect(home.accessories.filter(({ isBridge }) => isBridge).map(({ id }) => id)).toEqual([
      'bridge',
    ]);
  });

  it('supplies defaults for undeclared accessory information', () => {
    expect(findAccessory('lamp')).toMatchObject({ manufacturer: '', model: '', firmware: null });
  });

  it('shortens the type and the associated type of a service', () => {
    expect(findAccessory('plug')?.services[0]).toMatchObject({ type: '47', associatedType: '43' });
  });
});

describe('characteristics', () => {
  it('converts a characteristic with its metadata', () => {
    expect(findCharacteristic('lamp-brightness')).toEqual({
      id: 'lamp-brightness',
      serviceId: 'lamp-light',
      type: '8',
      description: null,
      value: 70,
      format: 'int',
      min: 0,
      max: 100,
      step: 1,
      validValues: null,
      unit: 'percentage',
      permissions: ['read', 'write', 'notify'],
    });
  });

  it('keeps a vendor type as an upper-case UUID', () => {
    expect(findCharacteristic('plug-power')?.type).toBe('E863F10D-079E-48FF-8F27-9C2605A29F52');
  });

  it.each([
    ['a bool of 1', true, 'lamp-on'],
    ['an unread bool', null, 'plug-on'],
    ['an integer of 0', 0, 'plug-lock'],
    ['NaN', null, 'plug-power'],
    ['binary data', 'AQID', 'lamp-transition'],
  ])('converts %s to %p', (_description, expectedValue, characteristicId) => {
    expect(findCharacteristic(characteristicId)?.value).toBe(expectedValue);
  });

  it('discards infinite bounds and a step of 0', () => {
    expect(findCharacteristic('plug-power')).toMatchObject({ min: null, max: null, step: null });
  });

  it('keeps the list of valid values', () => {
    expect(findCharacteristic('plug-lock')?.validValues).toEqual([0, 1]);
  });

  it('treats an empty list of valid values as undeclared', () => {
    expect(findCharacteristic('plug-undeclared')?.validValues).toBeNull();
  });

  it('names an undeclared format "unknown"', () => {
    expect(findCharacteristic('plug-undeclared')?.format).toBe('unknown');
  });

  it('keeps a permission that the app does not interpret', () => {
    expect(findCharacteristic('lamp-transition')?.permissions).toContain(
      'RequiresAuthorizationData',
    );
  });
});

describe('scenes', () => {
  it('coerces each target by its format', () => {
    expect(home.scenes[0]?.actions).toEqual([
      { characteristicId: 'lamp-on', targetValue: false },
      { characteristicId: 'lamp-brightness', targetValue: 10 },
    ]);
  });

  it('counts binary writes and other actions as unsupported', () => {
    expect(home.scenes[0]?.unsupportedActionCount).toBe(2);
  });

  it('distinguishes user, built-in and automation-owned scenes', () => {
    expect(home.scenes.map(({ origin }) => origin)).toEqual(['user', 'builtIn', 'automationOwned']);
  });
});

describe('automations', () => {
  it('converts a weekday trigger to a schedule with ISO weekdays', () => {
    expect(home.automations[0]).toEqual({
      id: 'bedtime',
      homeId: 'home',
      name: 'Bedtime',
      enabled: true,
      trigger: { kind: 'schedule', schedule: { time: '22:30', days: [1, 5] } },
      sceneIds: ['night'],
      blockedReason: null,
    });
  });

  it('lists the triggers of other apps by kind', () => {
    expect(home.automations.slice(1).map(({ id, trigger }) => [id, trigger.kind])).toEqual([
      ['birthday', 'other'],
      ['dusk', 'sun'],
      ['hourly', 'timer'],
    ]);
  });

  it('omits a trigger with no events', () => {
    expect(home.automations.map(({ id }) => id)).not.toContain('internal');
  });

  it('reports a missing hub', () => {
    expect(home.automations.find(({ id }) => id === 'dusk')?.blockedReason).toBe('noHub');
  });
});

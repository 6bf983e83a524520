// `swift test` reads the same files. After a change of format, run this with UPDATE_FIXTURES=1.

import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CONTROL_KINDS } from '@/domain/control/controlDefinitions';
import type { ControlStatus } from '@/domain/control/types';
import { createHomeIndex } from '@/domain/home/HomeIndex';
import type { Home } from '@/domain/home/types';
import { resolveReference } from '@/domain/reference/references';
import type { Reference } from '@/domain/reference/referenceSchemas';
import { SCENE_ICONS } from '@/domain/scene/sceneIcons';
import { SENSOR_KINDS } from '@/domain/sensor/sensorKinds';

import {
  buildAccessory,
  buildBlind,
  buildHome,
  buildLight,
  buildLock,
  buildScene,
  buildThermostat,
  defineService,
} from '../../../../../dev/builders';
import { buildSnapshotOf } from '../../../../../tests/support/companionSnapshots';
import { getCharacteristicPath } from './getCharacteristicPath';
import { evaluateState } from './getCompanionState';

/** The JSON form of `HomeModel` in Swift. */
interface HomeModel {
  id: string;
  name: string;
  accessories: {
    id: string;
    name: string;
    roomName: string;
    model: string;
    services: { id: string; name: string; type: string; characteristics: object[] }[];
  }[];
  scenes: { id: string; name: string; actions: object[]; unsupportedActionCount: number }[];
}

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../targets/tests/fixtures');

// prettier-ignore
const STATUSES = Object.keys({
  unknown: 0, on: 0, off: 0, locked: 0, unlocked: 0, locking: 0, unlocking: 0, jammed: 0, open: 0,
  closed: 0, opening: 0, closing: 0, stopped: 0, obstructed: 0, heat: 0, cool: 0, auto: 0,
  armedHome: 0, armedAway: 0, armedNight: 0, disarmed: 0, arming: 0, disarming: 0, triggered: 0,
  reading: 0,
} satisfies Record<ControlStatus, 0>);

const index = createHomeIndex([
  buildHome({
    name: 'House',
    rooms: {
      Hall: [
        buildLight('Lamp', { on: true, brightness: 70 }),
        buildLock('Door', { lockCurrentState: 1, lockTargetState: 1 }),
        buildBlind('Blind', { currentPosition: 60, targetPosition: 60 }),
        buildThermostat('Heating', { targetHeatingCoolingState: 1, targetTemperature: 21.5 }),
        buildAccessory('Alarm', [defineService('smokeSensor'), defineService('leakSensor')]),
      ],
    },
    scenes: [
      buildScene('Night', { 'lamp.lightbulb.on': false, 'door.lockMechanism.lockTargetState': 1 }),
      buildScene('Arrive', { 'door.lockMechanism.lockTargetState': 0 }),
    ],
  }),
  buildHome({
    name: 'Cottage',
    rooms: { Porch: [{ ...buildLight('Lantern'), name: 'Lamp' }] },
    scenes: [buildScene('Night', { 'lantern.lightbulb.on': false }, { id: 'cottage-night' })],
  }),
]);

/** Values by service id, then by the last segment of the characteristic's id. */
const STATE_SAMPLES: Record<string, Record<string, number>[]> = {
  'lamp.lightbulb': [{}, { on: 0, brightness: 40 }, { on: 1, brightness: 40 }, { on: 1 }],
  'door.lockMechanism': [0, 1, 2, 3].map((lockCurrentState) => ({ lockCurrentState })),
  'blind.windowCovering': [0, 2, 3, 100].map((currentPosition) => ({ currentPosition })),
  'heating.thermostat': [0, 1, 3].map((mode) => ({
    targetHeatingCoolingState: mode,
    targetTemperature: 20.5,
  })),
  'alarm.smokeSensor': [{ smokeDetected: 0 }, { smokeDetected: 1 }],
};

function readFixture(name: string): unknown {
  return JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, name), 'utf8'));
}

function expectFixture(name: string, value: unknown): void {
  const json = JSON.stringify(value);
  if (process.env.UPDATE_FIXTURES) writeFileSync(path.join(FIXTURE_DIRECTORY, name), json);
  expect(readFixture(name)).toEqual(JSON.parse(json));
}

function convertToModel(home: Home): HomeModel {
  return {
    id: home.id,
    name: home.name,
    accessories: home.accessories.map(({ id, name, model, roomId, services }) => ({
      id,
      name,
      model,
      roomName: index.roomsById.get(roomId)?.name ?? '',
      services: services.map((service) => ({
        id: service.id,
        name: service.name,
        type: service.type,
        characteristics: service.characteristics.map((item) => ({ id: item.id, type: item.type })),
      })),
    })),
    scenes: home.scenes.map(({ id, name, actions, unsupportedActionCount }) => ({
      id,
      name,
      actions: actions.map((action) => ({ ...action, targetValue: Number(action.targetValue) })),
      unsupportedActionCount,
    })),
  };
}

/** Every accessory of the fixture is in one room. */
function convertFromModel({ id, name, accessories, scenes }: HomeModel): Home {
  const builtAccessories = accessories.map(({ roomName, services, ...accessory }) => ({
    ...buildAccessory(accessory.name, []),
    ...accessory,
    services: services.map((service) => ({
      ...service,
      accessoryId: accessory.id,
      associatedType: null,
      isPrimary: false,
      characteristics: [],
    })),
  }));
  return buildHome({
    id,
    name,
    roomIdPrefix: id,
    rooms: { [accessories[0]?.roomName ?? 'Room']: builtAccessories },
    scenes: scenes.map((scene) => buildScene(scene.name, {}, { id: scene.id })),
  });
}

describe('the fixtures of the Swift tests', () => {
  it('hold the snapshot that the app builds', () => {
    expectFixture('snapshot.json', buildSnapshotOf(index));
  });

  it('hold the homes that the snapshot was built from', () => {
    expectFixture('homes.json', index.homes.map(convertToModel));
  });

  it('hold every identifier that a snapshot can contain', () => {
    expectFixture('identifiers.json', {
      kinds: CONTROL_KINDS,
      statuses: STATUSES,
      sensorKinds: SENSOR_KINDS,
      sceneIcons: SCENE_ICONS,
    });
  });

  it('hold the states that the app derives from sample values', () => {
    const cases = [...index.controlsByServiceId].flatMap(([serviceId, control]) =>
      (STATE_SAMPLES[serviceId] ?? []).map((sample) => {
        const values = Object.entries(sample).map(
          ([name, value]) => [`${serviceId}.${name}`, value] as const,
        );
        return {
          serviceId,
          valuesByPath: Object.fromEntries(
            values.map(([id, value]) => [getCharacteristicPath(index, id), value]),
          ),
          expectedState: evaluateState(control, Object.fromEntries(values)),
        };
      }),
    );
    expectFixture('states.json', cases);
  });
});

describe('resolveReference, on the cases that the Swift resolver passes', () => {
  const { homes, cases } = readFixture('references.json') as {
    homes: HomeModel[];
    cases: { name: string; reference: Reference; expectedId: string | null }[];
  };
  const referenceIndex = createHomeIndex(homes.map(convertFromModel));

  it.each(cases)('$name', ({ reference, expectedId }) => {
    expect(resolveReference(referenceIndex, reference)).toBe(expectedId);
  });
});

import { DoorState, LockState } from '@/domain/hap/enumValues';
import { createHomeIndex } from '@/domain/home/HomeIndex';
import type { Accessory } from '@/domain/home/types';

import {
  buildGarageDoor,
  buildHome,
  buildLight,
  buildLock,
  buildSensor,
} from '../../../../../dev/builders';
import { createValueSource, indexAccessories } from '../../../../../tests/support/indexAccessories';
import { getActiveAlarms, getAlarmSensors } from './alarms';
import { summarizeDoors } from './doors';
import { getLitLights, getMeanSetting, getSharedKelvinRange } from './lights';
import { findFirstReading, getSensors, isInLivingSpace } from './readings';

const UNREACHABLE = { reachable: false };

function createRoom(...accessories: Accessory[]) {
  const index = indexAccessories(...accessories);
  const isResponding = (id: string) => index.accessoriesById.get(id)?.reachable ?? false;
  return {
    controls: index.controlsByRoomId.get('room') ?? [],
    sensors: getSensors(index, accessories),
    values: { ...createValueSource(index), isResponding },
  };
}

describe('lights', () => {
  test('a light that does not respond is not counted as on', () => {
    const { controls, values } = createRoom(
      buildLight('A', { on: true }),
      buildLight('B', { on: true }, UNREACHABLE),
    );

    expect(getLitLights(controls, values).map(({ name }) => name)).toEqual(['A']);
  });

  test('the mean brightness ignores lights that are off', () => {
    const { controls, values } = createRoom(
      buildLight('A', { on: true, brightness: 20 }),
      buildLight('B', { on: true, brightness: 40 }),
      buildLight('C', { brightness: 100 }),
    );

    expect(getMeanSetting(controls, 'brightness', values)).toBe(30);
  });

  test('the mean brightness covers every light when all are off', () => {
    const { controls, values } = createRoom(
      buildLight('A', { brightness: 20 }),
      buildLight('B', { brightness: 100 }),
    );

    expect(getMeanSetting(controls, 'brightness', values)).toBe(60);
  });

  test('the kelvin range spans the ranges of all lights', () => {
    const { controls } = createRoom(
      buildLight('A', { colorTemperature: { value: 300, min: 153, max: 370 } }),
      buildLight('B', { colorTemperature: { value: 300, min: 200, max: 500 } }),
    );

    expect(getSharedKelvinRange(controls)).toEqual({ min: 2000, max: 6500 });
  });

  test('a declared minimum of 0 mired gives a finite kelvin range', () => {
    const { controls } = createRoom(
      buildLight('A', { colorTemperature: { value: 300, min: 0, max: 500 } }),
    );

    expect(getSharedKelvinRange(controls)?.max).toBe(10_000);
  });
});

describe('doors', () => {
  test('a lock that does not respond is not reported as locked', () => {
    const { controls, values } = createRoom(buildLock('A'), buildLock('B', {}, UNREACHABLE));

    expect(summarizeDoors(controls, [], values).areAllLocked).toBe(false);
  });

  test('a jammed lock is counted apart from unlocked ones', () => {
    const { controls, values } = createRoom(buildLock('A', { lockCurrentState: LockState.jammed }));

    expect(summarizeDoors(controls, [], values)).toMatchObject({
      jammedLockCount: 1,
      unlockedLockCount: 0,
    });
  });

  test('a garage door that stopped part-way counts as open', () => {
    const { controls, values } = createRoom(
      buildGarageDoor('A', { currentDoorState: DoorState.stopped }),
    );

    expect(summarizeDoors([], controls, values).openGarageDoorCount).toBe(1);
  });
});

describe('readings', () => {
  test('the first reading skips a sensor that does not respond', () => {
    const { sensors, values } = createRoom(
      { ...buildSensor('A', 'temperatureSensor', { currentTemperature: 18 }), ...UNREACHABLE },
      buildSensor('B', 'temperatureSensor', { currentTemperature: 21 }),
    );

    expect(findFirstReading(sensors, values)?.value).toBe(21);
  });

  test.each([
    { roomName: 'Back Garden', sensorName: 'Sensor', isExpected: false },
    { roomName: 'Kitchen', sensorName: 'Fridge sensor', isExpected: false },
    { roomName: 'Lounge', sensorName: 'Polished sensor', isExpected: true },
  ])(
    '$sensorName in $roomName is in the living space: $isExpected',
    ({ roomName, sensorName, isExpected }) => {
      const home = buildHome({
        rooms: { [roomName]: [buildSensor(sensorName, 'temperatureSensor')] },
      });
      const index = createHomeIndex([home]);

      expect(home.accessories.every((accessory) => isInLivingSpace(index, accessory))).toBe(
        isExpected,
      );
    },
  );

  test('an alarm stays active when its sensor stops responding', () => {
    const { sensors, values } = createRoom({
      ...buildSensor('A', 'smokeSensor', { smokeDetected: 1 }),
      ...UNREACHABLE,
    });

    expect(getActiveAlarms(getAlarmSensors(sensors), values)).toHaveLength(1);
  });
});

import { LockState } from '@/domain/hap/enumValues';
import { createHomeIndex } from '@/domain/home/HomeIndex';
import type { Accessory } from '@/domain/home/types';

import {
  buildHome,
  buildLight,
  buildLock,
  buildScene,
  buildSensor,
  buildThermostat,
} from '../../../../../dev/builders';
import { buildActions, type Targets } from '../../../../../tests/support/startSceneStores';
import { captureRoomActions, createInitialActions, replaceControlActions } from './sceneActions';
import { suggestSceneIcon } from './sceneIcons';
import { isSceneActive, resolveSceneTargets } from './sceneTargets';
import { createUniqueName } from './uniqueNames';

function indexRoom(...accessories: Accessory[]) {
  const index = createHomeIndex([buildHome({ rooms: { Room: accessories } })]);
  const values = {
    getValue: (id: string) => index.characteristicsById.get(id)?.value ?? null,
    isMoving: () => false,
    isResponding: (id: string) => index.accessoriesById.get(id)?.reachable ?? false,
  };
  const [firstControl] = index.controlsByRoomId.get('room') ?? [];
  if (!firstControl) throw new Error('accessories must include one with a control');
  return { index, values, firstControl };
}

describe('isSceneActive', () => {
  function checkScene(accessory: Accessory, targets: Targets): boolean {
    const { index, values } = indexRoom(accessory);
    return isSceneActive(resolveSceneTargets(index, buildActions(targets)), values);
  }

  it('accepts values within the tolerance of their targets', () => {
    const lamp = buildLight('Lamp', { on: true, hue: 0, brightness: 49 });
    const targets = { 'lamp.lightbulb.hue': 359, 'lamp.lightbulb.brightness': 50 };
    expect(checkScene(lamp, targets)).toBe(true);
  });

  it('ignores the brightness of a light that the scene turns off', () => {
    const lamp = buildLight('Lamp', { on: false, brightness: 80 });
    const targets = { 'lamp.lightbulb.on': false, 'lamp.lightbulb.brightness': 0 };
    expect(checkScene(lamp, targets)).toBe(true);
  });

  it('is false for a lock that was unlocked by hand', () => {
    const lock = buildLock('Lock', { lockCurrentState: LockState.unsecured });
    const targets = { 'lock.lockMechanism.lockTargetState': LockState.secured };
    expect(checkScene(lock, targets)).toBe(false);
  });

  it('does not trust the last value of an accessory that is not responding', () => {
    const lamp = buildLight('Lamp', { on: true }, { reachable: false });
    expect(checkScene(lamp, { 'lamp.lightbulb.on': true })).toBe(false);
  });

  it('is false when no target can be checked', () => {
    expect(checkScene(buildLight('Lamp'), {})).toBe(false);
  });
});

describe('createInitialActions', () => {
  function getInitialActions(accessory: Accessory) {
    const { firstControl, values } = indexRoom(accessory);
    return createInitialActions(firstControl, values);
  }

  it('starts from the current state', () => {
    expect(getInitialActions(buildLight('Lamp', { on: true, brightness: 40 }))).toEqual(
      buildActions({ 'lamp.lightbulb.on': true, 'lamp.lightbulb.brightness': 40 }),
    );
  });

  it('starts a lock whose state is unknown as locked', () => {
    expect(getInitialActions(buildLock('Lock', { lockTargetState: null }))).toEqual(
      buildActions({ 'lock.lockMechanism.lockTargetState': LockState.secured }),
    );
  });

  it('starts a thermostat whose state is unknown in its first valid mode', () => {
    const thermostat = buildThermostat('Wall', {
      targetHeatingCoolingState: { value: null, validValues: [1, 2] },
      targetTemperature: null,
    });
    expect(getInitialActions(thermostat)).toEqual(
      buildActions({ 'wall.thermostat.targetHeatingCoolingState': 1 }),
    );
  });

  it('is empty for a sensor', () => {
    expect(getInitialActions(buildSensor('Hall', 'motionSensor'))).toEqual([]);
  });
});

it('leaves an unlocked door out of a captured room', () => {
  const lock = buildLock('Lock', { lockTargetState: LockState.unsecured });
  const { index, values } = indexRoom(lock, buildLight('Lamp'));
  expect(captureRoomActions(index, 'room', values)).toEqual(
    buildActions({ 'lamp.lightbulb.on': false }),
  );
});

it('keeps the position of a control whose actions are replaced', () => {
  const { firstControl } = indexRoom(buildLight('A'), buildLight('B'));
  const actions = buildActions({ 'a.lightbulb.on': true, 'b.lightbulb.on': true });
  expect(
    replaceControlActions(actions, firstControl, buildActions({ 'a.lightbulb.on': false })),
  ).toEqual(buildActions({ 'a.lightbulb.on': false, 'b.lightbulb.on': true }));
});

describe('createUniqueName', () => {
  it('avoids a name that differs only in case and spaces', () => {
    const home = buildHome({ rooms: { 'Film night': [] }, scenes: [buildScene('FILMNIGHT2', {})] });
    expect(createUniqueName(home, 'Film Night')).toBe('Film Night 3');
  });

  it('shortens a long name to make room for its number', () => {
    const home = buildHome({ scenes: [buildScene('a'.repeat(40), {})] });
    expect(createUniqueName(home, 'a'.repeat(40))).toBe(`${'a'.repeat(38)} 2`);
  });
});

it.each([
  ['Good morning', 'weather-sunset-up'],
  ['Film night', 'movie-open-outline'],
  ['Tuesday', 'play-outline'],
])('suggests an icon for the name "%s"', (name, expectedIcon) => {
  expect(suggestSceneIcon(name)).toBe(expectedIcon);
});

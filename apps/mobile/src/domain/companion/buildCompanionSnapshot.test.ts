import { randomUUID } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';

import { FREE_ENTITLEMENT } from '@/domain/entitlement/entitlement';
import { createHomeIndex, type HomeIndex } from '@/domain/home/HomeIndex';
import type { Scene } from '@/domain/home/types';
import { createReference } from '@/domain/reference/references';

import {
  buildAccessory,
  buildGarageDoor,
  buildHome,
  buildLight,
  buildLock,
  buildScene,
  buildThermostat,
  defineService,
} from '../../../../../dev/builders';
import { buildLargeFixture } from '../../../../../dev/fixtures/fixtures';
import { buildSnapshotOf } from '../../../../../tests/support/companionSnapshots';
import { indexAccessories } from '../../../../../tests/support/indexAccessories';

const WATCH_CONTEXT_LIMIT_BYTES = 262_144;

function indexScene(scene: Scene): HomeIndex {
  const rooms = { Hall: [buildLight('Lamp'), buildLock('Door')] };
  return createHomeIndex([buildHome({ rooms, scenes: [scene] })]);
}

function buildFreeSnapshot(index: HomeIndex, freeAccessoryId: string) {
  const freeAccessory = createReference(index, 'accessory', freeAccessoryId);
  return buildSnapshotOf(index, { entitlement: { ...FREE_ENTITLEMENT, freeAccessory } });
}

describe('a favorite in the snapshot', () => {
  it('carries an explicit value for each direction', () => {
    const [lamp] = buildSnapshotOf(indexAccessories(buildLight('Lamp', { on: true }))).favorites;

    expect(lamp?.toggle).toMatchObject({
      activate: { path: '43/0/25', value: 1 },
      deactivate: { path: '43/0/25', value: 0 },
    });
  });

  it('addresses the right service among several of one type', () => {
    const strip = buildAccessory('Strip', [defineService('outlet'), defineService('outlet')]);

    const { favorites } = buildSnapshotOf(indexAccessories(strip));

    expect(favorites.map(({ toggle }) => toggle?.activate.path)).toEqual(['47/0/25', '47/1/25']);
  });

  it.each([buildLock('Lock'), buildGarageDoor('Garage')])(
    'requires confirmation only in the insecure direction: $name',
    (accessory) => {
      const [favorite] = buildSnapshotOf(indexAccessories(accessory)).favorites;

      expect(favorite?.toggle).toMatchObject({
        activate: { requiresConfirmation: true },
        deactivate: { requiresConfirmation: false },
      });
    },
  );

  it('is moving, not locked, once a lock write is acknowledged', () => {
    const [lock] = buildSnapshotOf(indexAccessories(buildLock('Lock'))).favorites;

    expect(lock?.toggle?.deactivate.acknowledgedState.status).toBe('locking');
  });

  it('locks on a tap when the state of the lock is unknown', () => {
    const index = indexAccessories(buildLock('Lock', { lockCurrentState: 3 }));

    expect(buildSnapshotOf(index).favorites[0]?.state.activatesOnTap).toBe(false);
  });

  it('has no toggle when a tap has no obvious meaning', () => {
    const [thermostat] = buildSnapshotOf(indexAccessories(buildThermostat('Heating'))).favorites;

    expect(thermostat?.toggle).toBeNull();
  });
});

describe('the free tier in the snapshot', () => {
  const index = indexScene(buildScene('Lamp off', { 'lamp.lightbulb.on': false }));

  it('allows only the chosen accessory', () => {
    expect(buildFreeSnapshot(index, 'lamp').favorites.map(({ gate }) => gate)).toEqual([
      { isControlAllowed: true, requiresUpgrade: false },
      { isControlAllowed: false, requiresUpgrade: true },
    ]);
  });

  it('allows nothing, and asks for no upgrade, before an accessory is chosen', () => {
    const { favorites } = buildSnapshotOf(index, { entitlement: FREE_ENTITLEMENT });

    expect(favorites[0]?.gate).toEqual({ isControlAllowed: false, requiresUpgrade: false });
  });

  it('allows a scene that touches only the chosen accessory', () => {
    expect(buildFreeSnapshot(index, 'lamp').scenes[0]?.gate.isControlAllowed).toBe(true);
  });

  it('blocks a scene that touches another accessory', () => {
    expect(buildFreeSnapshot(index, 'door').scenes[0]?.gate.requiresUpgrade).toBe(true);
  });

  it('blocks a scene with an action that the app cannot read', () => {
    const scene = buildScene('Film', { 'lamp.lightbulb.on': false }, { unsupportedActionCount: 1 });

    expect(buildFreeSnapshot(indexScene(scene), 'lamp').scenes[0]?.gate.requiresUpgrade).toBe(true);
  });
});

describe('a scene in the snapshot', () => {
  it.each([
    { target: 0, expected: true },
    { target: 1, expected: false },
  ])('requires confirmation for lock target $target: $expected', ({ target, expected }) => {
    const index = indexScene(buildScene('Scene', { 'door.lockMechanism.lockTargetState': target }));

    expect(buildSnapshotOf(index).scenes[0]?.requiresConfirmation).toBe(expected);
  });

  it('does not depend on the order of its actions', () => {
    const scene = buildScene('Night', {
      'lamp.lightbulb.on': false,
      'door.lockMechanism.lockTargetState': 1,
    });
    const reversedScene = { ...scene, actions: [...scene.actions].reverse() };

    expect(buildSnapshotOf(indexScene(reversedScene))).toEqual(buildSnapshotOf(indexScene(scene)));
  });
});

describe('the size of the snapshot', () => {
  it('fits a quarter of a watch context with all of 300 accessories pinned', () => {
    const index = createHomeIndex([...(buildLargeFixture(30).homes ?? [])]);
    // HomeKit's ids are UUIDs, which compress much less than those of the fixture.
    const json = JSON.stringify(buildSnapshotOf(index), (key, value: unknown) =>
      key === 'id' || key === 'accessoryId' ? randomUUID() : value,
    );

    expect(deflateRawSync(json).length).toBeLessThan(WATCH_CONTEXT_LIMIT_BYTES / 4);
  });
});

import { LockState } from '@/domain/hap/enumValues';

import { buildLight, buildLock } from '../../../../../dev/builders';
import { createValueSource, indexAccessories } from '../../../../../tests/support/indexAccessories';
import { captureChanges, getUndoWrites } from './undoWrites';

const POWER = 'lamp.lightbulb.on';
const BRIGHTNESS = 'lamp.lightbulb.brightness';
const SATURATION = 'lamp.lightbulb.saturation';
const LOCK = 'door.lockMechanism.lockTargetState';

const index = indexAccessories(
  buildLight('Lamp', { on: false, brightness: 20, saturation: 0 }),
  buildLock('Door', { lockTargetState: LockState.unsecured }),
);

/** Applies `targets`, then `laterValues`, and returns the undo writes as [id, value] pairs. */
function undoTargets(targets, laterValues = {}) {
  const writes = Object.entries(targets).map(([characteristicId, value]) => ({
    characteristicId,
    value,
  }));
  const changes = captureChanges(index, createValueSource(index), writes);
  const values = createValueSource(index, { ...targets, ...laterValues });
  return getUndoWrites(index, values, changes).map((write) => Object.values(write));
}

it('restores a light and leaves a door locked', () => {
  expect(undoTargets({ [POWER]: true, [LOCK]: LockState.secured })).toEqual([[POWER, false]]);
});

it('restores the brightness before it turns the light off', () => {
  expect(undoTargets({ [POWER]: true, [BRIGHTNESS]: 80 })).toEqual([
    [BRIGHTNESS, 20],
    [POWER, false],
  ]);
});

it('restores a setting of 0 before it turns the light off', () => {
  expect(undoTargets({ [POWER]: true, [SATURATION]: 80 })).toEqual([
    [SATURATION, 0],
    [POWER, false],
  ]);
});

it('leaves alone a light that has been changed again', () => {
  expect(undoTargets({ [POWER]: true, [BRIGHTNESS]: 80 }, { [BRIGHTNESS]: 55 })).toEqual([]);
});

it('writes nothing to a light that did not change', () => {
  expect(undoTargets({ [POWER]: false })).toEqual([]);
});

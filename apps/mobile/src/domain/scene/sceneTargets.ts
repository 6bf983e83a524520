import type { Control } from '@/domain/control/types';
import { LockState } from '@/domain/hap/enumValues';
import { locateCharacteristic, type HomeIndex } from '@/domain/home/HomeIndex';
import type {
  Characteristic,
  CharacteristicWrite,
  SceneAction,
  TargetValue,
} from '@/domain/home/types';
import { isValueMatch } from '@/domain/value/isValueMatch';
import { isReadable } from '@/domain/value/permissions';
import { readBoolean, readNumber, type ValueSource } from '@/domain/value/ValueSource';

/** A scene action, resolved against the home. */
export interface SceneTarget {
  accessoryId: string;
  control: Control | null;
  characteristic: Characteristic;
  value: TargetValue;
  /** The characteristic that reports the physical state. Null if the target cannot be read. */
  stateCharacteristicId: string | null;
}

export type MechanicalFault = 'jammed' | 'obstructed';

function isPowerTarget({ control, characteristic }: SceneTarget): boolean {
  return control?.characteristics.power?.id === characteristic.id;
}

/** Whether the target sends a motor or a bolt to a state that it reaches later. */
export function isTravelTarget({ control, characteristic }: SceneTarget): boolean {
  return control?.characteristics.target?.id === characteristic.id;
}

function findStateCharacteristicId(
  control: Control | null,
  characteristic: Characteristic,
): string | null {
  if (!isReadable(characteristic)) return null;
  const { current, target } = control?.characteristics ?? {};
  return current && target?.id === characteristic.id ? current.id : characteristic.id;
}

/**
 * The targets that decide whether a scene has taken effect. Other apps store a brightness or a
 * speed beside "off", which an accessory that is off does not report back, so those are omitted.
 */
export function resolveSceneTargets(index: HomeIndex, actions: SceneAction[]): SceneTarget[] {
  const targets = actions.flatMap(({ characteristicId, targetValue: value }): SceneTarget[] => {
    const location = locateCharacteristic(index, characteristicId);
    if (!location) return [];
    const { accessoryId, characteristic, service } = location;
    const control = index.controlsByServiceId.get(service.id) ?? null;
    const stateCharacteristicId = findStateCharacteristicId(control, characteristic);
    return [{ accessoryId, control, characteristic, value, stateCharacteristicId }];
  });
  const switchedOffControls = new Set(
    targets
      .filter((target) => isPowerTarget(target) && !target.value)
      .map(({ control }) => control),
  );
  return targets.filter(
    (target) => isPowerTarget(target) || !switchedOffControls.has(target.control),
  );
}

export function convertTargetToWrite({ characteristic, value }: SceneTarget): CharacteristicWrite {
  return { characteristicId: characteristic.id, value };
}

export function isTargetAccepted(target: SceneTarget, values: ValueSource): boolean {
  return isValueMatch(
    target.characteristic,
    values.getValue(target.characteristic.id),
    target.value,
  );
}

/** Unlike `isTargetAccepted`, this compares the physical state of a motor or a bolt. */
export function isTargetHeld(target: SceneTarget, values: ValueSource): boolean {
  if (target.stateCharacteristicId === null) return false;
  const value = values.getValue(target.stateCharacteristicId);
  // This runs for every target after each value event, so an equal value skips the tolerances.
  return value === target.value || isValueMatch(target.characteristic, value, target.value);
}

export function getMechanicalFault(
  target: SceneTarget,
  values: ValueSource,
): MechanicalFault | null {
  if (!target.control || !isTravelTarget(target)) return null;
  const { kind, characteristics } = target.control;
  if (kind === 'lock' && readNumber(values, characteristics.current) === LockState.jammed) {
    return 'jammed';
  }
  return readBoolean(values, characteristics.obstruction) ? 'obstructed' : null;
}

function isVerifiable(target: SceneTarget): boolean {
  return target.stateCharacteristicId !== null;
}

/** The last known value of an accessory that is not responding does not count. */
export function isSceneActive(
  targets: SceneTarget[],
  values: ValueSource & { isResponding(accessoryId: string): boolean },
): boolean {
  return (
    targets.some(isVerifiable) &&
    targets.every(
      (target) =>
        !isVerifiable(target) ||
        (isTargetHeld(target, values) && values.isResponding(target.accessoryId)),
    )
  );
}

import { groupBy } from '@/domain/collection/groupBy';
import { CharacteristicType } from '@/domain/hap/characteristicTypes';
import { locateCharacteristic, type HomeIndex } from '@/domain/home/HomeIndex';
import type { Characteristic, CharacteristicWrite, TargetValue } from '@/domain/home/types';
import { isValueMatch } from '@/domain/value/isValueMatch';
import type { ValueSource } from '@/domain/value/ValueSource';
import { findSensitiveActions } from '@/domain/write/sensitiveActions';

export interface ValueChange {
  characteristic: Characteristic;
  previousValue: TargetValue;
  appliedValue: TargetValue;
}

const POWER_TYPES: string[] = [CharacteristicType.on, CharacteristicType.active];

function restoresPowerOff({ characteristic, previousValue }: ValueChange): boolean {
  return POWER_TYPES.includes(characteristic.type) && !previousValue;
}

/** Pairs each of `writes` with the value that it is about to replace. */
export function captureChanges(
  index: HomeIndex,
  values: ValueSource,
  writes: CharacteristicWrite[],
): ValueChange[] {
  return writes.flatMap(({ characteristicId, value: appliedValue }) => {
    const characteristic = locateCharacteristic(index, characteristicId)?.characteristic;
    const previousValue = values.getValue(characteristicId);
    if (!characteristic || previousValue === null || typeof previousValue === 'string') return [];
    return [{ characteristic, previousValue, appliedValue }];
  });
}

/**
 * The writes that restore what `changes` replaced. They leave alone any service that has been
 * changed again since, and never unlock, open or disarm.
 */
export function getUndoWrites(
  index: HomeIndex,
  values: ValueSource,
  changes: ValueChange[],
): CharacteristicWrite[] {
  const hasValue = ({ characteristic }: ValueChange, value: TargetValue): boolean =>
    isValueMatch(characteristic, values.getValue(characteristic.id), value);

  return (
    [...groupBy(changes, ({ characteristic }) => characteristic.serviceId).values()]
      .filter((serviceChanges) =>
        serviceChanges.every((change) => hasValue(change, change.appliedValue)),
      )
      .flat()
      .filter((change) => !hasValue(change, change.previousValue))
      // Setting a brightness or a color turns many accessories on, so "off" is written last.
      .sort((first, second) => Number(restoresPowerOff(first)) - Number(restoresPowerOff(second)))
      .map((change) => ({
        characteristicId: change.characteristic.id,
        value: change.previousValue,
      }))
      .filter((write) => findSensitiveActions(index, [write]).length === 0)
  );
}

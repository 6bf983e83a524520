import fc from 'fast-check';

import type { Control } from '@/domain/control/types';
import { createHomeIndex } from '@/domain/home/HomeIndex';
import type { Characteristic } from '@/domain/home/types';
import { isBinaryKind } from '@/domain/sensor/sensorKinds';
import { getEnumValues } from '@/domain/value/valueRange';

import { buildAccessory, buildHome, defineService } from '../../../../../dev/builders';
import { buildFixture } from '../../../../../dev/fixtures/fixtures';
import { buildStateTable } from './buildStateTable';
import { getCharacteristicPath } from './getCharacteristicPath';
import { evaluateState } from './getCompanionState';
import type { CompanionState } from './types';

const twoAlarms = buildAccessory('Two alarms', [
  defineService('smokeSensor'),
  defineService('carbonMonoxideSensor'),
  defineService('temperatureSensor'),
]);
const index = createHomeIndex([
  ...(buildFixture('all-kinds').homes ?? []),
  buildHome({ name: 'Annex', rooms: { Loft: [twoAlarms] } }),
]);

/** The lookup that `StateTable.getState` makes in Swift. */
function lookUpState(control: Control, valuesById: Record<string, number>): CompanionState {
  const { rules, defaultState } = buildStateTable(index, control);
  const values = new Map<string | null, number>(
    Object.entries(valuesById).map(([id, value]) => [getCharacteristicPath(index, id), value]),
  );
  const rule = rules.find(({ path, min, max }) => {
    const value = values.get(path) ?? NaN;
    return value >= (min ?? -Infinity) && value <= (max ?? Infinity);
  });
  if (!rule) return defaultState;
  const [level, upperLevel] = [values.get(rule.levelPath), values.get(rule.upperLevelPath)];
  return { ...rule.state, level, upperLevel };
}

function createValueArbitrary(control: Control, characteristic: Characteristic) {
  const sensor = control.sensors.find((item) => item.characteristic === characteristic);
  if (characteristic.format === 'bool' || (sensor && isBinaryKind(sensor.kind))) {
    return fc.constantFrom(0, 1);
  }
  const enumValues = getEnumValues(characteristic);
  return enumValues ? fc.constantFrom(...enumValues) : fc.oneof(fc.nat(5), fc.nat(100));
}

function normalizeLevels(state: CompanionState): CompanionState {
  return { ...state, level: state.level ?? null, upperLevel: state.upperLevel ?? null };
}

describe('buildStateTable', () => {
  it.each([...index.controlsByServiceId.values()])(
    'gives the states of the app: $name',
    (control) => {
      const characteristics = [
        ...Object.values(control.characteristics),
        ...control.sensors.map((sensor) => sensor.characteristic),
      ];
      const valuesArbitrary = fc.record(
        Object.fromEntries(
          characteristics.map((item) => [item.id, createValueArbitrary(control, item)]),
        ),
      );

      fc.assert(
        fc.property(valuesArbitrary, (valuesById) => {
          expect(normalizeLevels(lookUpState(control, valuesById))).toEqual(
            normalizeLevels(evaluateState(control, valuesById)),
          );
        }),
        { seed: 7, numRuns: 50 },
      );
    },
  );
});

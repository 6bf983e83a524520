import type { Control } from '@/domain/control/types';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Characteristic } from '@/domain/home/types';
import { isAlarmKind, isBinaryKind } from '@/domain/sensor/sensorKinds';
import { POSITION_TOLERANCE } from '@/domain/value/isValueMatch';

import { getCharacteristicPath } from './getCharacteristicPath';
import { evaluateState } from './getCompanionState';
import type { StateRule, StateTable } from './types';

/** Values of one characteristic that all give the same status. */
interface Condition extends Pick<StateRule, 'min' | 'max'> {
  characteristic: Characteristic;
}

/** A value that no setting has, to find the characteristic that a state takes a level from. */
const MARKER_VALUE = 12_345;
const ENUM_VALUES = [0, 1, 2, 3, 4];

function matchRange(
  characteristic: Characteristic | undefined,
  min: number | null,
  max: number | null,
): Condition[] {
  return characteristic ? [{ characteristic, min, max }] : [];
}

function matchValues(characteristic: Characteristic | undefined, values: number[]): Condition[] {
  return values.flatMap((value) => matchRange(characteristic, value, value));
}

function listSensorConditions({ sensors }: Control): Condition[] {
  const [mainSensor] = sensors;
  if (!mainSensor) return [];
  const alarms = sensors.filter((sensor) => sensor !== mainSensor && isAlarmKind(sensor.kind));
  const alarmConditions = alarms.flatMap(({ characteristic }) => matchValues(characteristic, [1]));
  const { kind, characteristic } = mainSensor;
  if (isAlarmKind(kind)) {
    const [detected, clear] = [matchValues(characteristic, [1]), matchValues(characteristic, [0])];
    return [...detected, ...alarmConditions, ...clear];
  }
  if (isBinaryKind(kind)) return [...alarmConditions, ...matchValues(characteristic, [0, 1])];
  return [
    ...alarmConditions,
    ...matchRange(characteristic, kind === 'airQuality' ? 1 : null, null),
  ];
}

/** In order of precedence. */
function listConditions(control: Control): Condition[] {
  const { current, mode, obstruction, power, target } = control.characteristics;
  switch (control.kind) {
    case 'sensor':
      return listSensorConditions(control);
    case 'garageDoor':
    case 'lock':
    case 'securitySystem':
      return [...matchValues(obstruction, [1]), ...matchValues(current, ENUM_VALUES)];
    case 'blind':
    case 'door':
    case 'window':
      return [
        ...matchValues(obstruction, [1]),
        ...matchValues(current ?? target, [0]),
        ...matchRange(current ?? target, 0, POSITION_TOLERANCE),
        ...matchRange(current ?? target, POSITION_TOLERANCE, 100),
      ];
    case 'heaterCooler':
    case 'thermostat':
      return [...matchValues(power, [0]), ...matchValues(mode, ENUM_VALUES)];
    default:
      return matchValues(power, [0, 1]);
  }
}

function buildRule(index: HomeIndex, control: Control, condition: Condition): StateRule {
  const { characteristic, min, max } = condition;
  const sampleValues = { [characteristic.id]: max ?? min ?? 0 };
  const sampleState = evaluateState(control, sampleValues);

  function findLevelPath(field: 'level' | 'upperLevel'): string | null {
    const source =
      typeof sampleState[field] === 'number'
        ? characteristic
        : Object.values(control.characteristics).find(
            ({ id }) =>
              evaluateState(control, { [id]: MARKER_VALUE, ...sampleValues })[field] ===
              MARKER_VALUE,
          );
    return source ? getCharacteristicPath(index, source.id) : null;
  }

  const { level, upperLevel, ...state } = sampleState;
  return {
    path: getCharacteristicPath(index, characteristic.id),
    min,
    max,
    state,
    levelPath: findLevelPath('level'),
    upperLevelPath: findLevelPath('upperLevel'),
  };
}

/** Tabulates `getControlState`, so that Swift derives a state without restating its rules. */
export function buildStateTable(index: HomeIndex, control: Control): StateTable {
  const rules = listConditions(control).map((condition) => buildRule(index, control, condition));
  return {
    rules: rules.filter(({ state }) => state.status !== 'unknown'),
    defaultState: evaluateState(control, {}),
  };
}

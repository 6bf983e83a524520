import { readSensor } from '@/domain/sensor/resolveSensors';
import { isAlarmKind, isBinaryKind } from '@/domain/sensor/sensorKinds';
import type { ValueSource } from '@/domain/value/ValueSource';

import type { Control, ControlDefinition, ControlState } from '../types';

function getState({ sensors }: Control, values: ValueSource): ControlState {
  const activeAlarm = sensors.find(
    (sensor) => isAlarmKind(sensor.kind) && readSensor(values, sensor) === 1,
  );
  const sensor = activeAlarm ?? sensors[0];
  const level = sensor ? readSensor(values, sensor) : null;
  if (!sensor || level === null) {
    return { status: 'unknown', isActive: false, sensorKind: sensor?.kind };
  }
  const isActive = isBinaryKind(sensor.kind) && level === 1;
  return { status: 'reading', isActive, level, sensorKind: sensor.kind };
}

/** Stands for a whole accessory that only senses, so it matches no service type. */
export const sensorDefinition: ControlDefinition = {
  category: 'sensor',
  serviceTypes: [],
  characteristicTypes: {},
  getState,
  getSceneRoles: () => [],
};

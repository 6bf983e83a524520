import { getControlState } from '@/domain/control/controlRules';
import type { Control } from '@/domain/control/types';
import { readSensor, type Sensor } from '@/domain/sensor/resolveSensors';
import { isAlarmKind } from '@/domain/sensor/sensorKinds';
import type { ValueSource } from '@/domain/value/ValueSource';

export function getAlarmSensors(sensors: Sensor[]): Sensor[] {
  return sensors.filter((sensor) => isAlarmKind(sensor.kind));
}

/** Includes a sensor that stopped responding after it raised its alarm. */
export function getActiveAlarms(alarmSensors: Sensor[], values: ValueSource): Sensor[] {
  return alarmSensors.filter((sensor) => readSensor(values, sensor) === 1);
}

export function getTriggeredSecuritySystems(
  securitySystems: Control[],
  values: ValueSource,
): Control[] {
  return securitySystems.filter(
    (control) => getControlState(control, values).status === 'triggered',
  );
}

import { readSensor, type Sensor } from '@/domain/sensor/resolveSensors';
import { useLiveValues } from '@/store/hooks';

interface SensorReading {
  /** The last known value, which is out of date unless `isResponding`. */
  value: number | null;
  isResponding: boolean;
}

export function useSensorReading(sensor: Sensor): SensorReading {
  return useLiveValues((values) => ({
    value: readSensor(values, sensor),
    isResponding: values.isResponding(sensor.accessoryId),
  }));
}

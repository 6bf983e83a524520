import { CharacteristicType as Type } from '@/domain/hap/characteristicTypes';

interface SensorDefinition {
  characteristicType: string;
  /** `binary` and `alarm` are 1 or 0. `rating` is 1 (excellent) to 5 (poor). */
  scale: 'alarm' | 'binary' | 'continuous' | 'rating';
}

/** In order of priority: an accessory's tile shows its first kind. */
export const SENSOR_DEFINITIONS = {
  smoke: { characteristicType: Type.smokeDetected, scale: 'alarm' },
  carbonMonoxide: { characteristicType: Type.carbonMonoxideDetected, scale: 'alarm' },
  leak: { characteristicType: Type.leakDetected, scale: 'alarm' },
  /** 1 is open. */
  contact: { characteristicType: Type.contactSensorState, scale: 'binary' },
  airQuality: { characteristicType: Type.airQuality, scale: 'rating' },
  motion: { characteristicType: Type.motionDetected, scale: 'binary' },
  /** Celsius. */
  temperature: { characteristicType: Type.currentTemperature, scale: 'continuous' },
  occupancy: { characteristicType: Type.occupancyDetected, scale: 'binary' },
  /** Percent. */
  humidity: { characteristicType: Type.currentRelativeHumidity, scale: 'continuous' },
  /** Parts per million. */
  carbonDioxideLevel: { characteristicType: Type.carbonDioxideLevel, scale: 'continuous' },
  carbonDioxide: { characteristicType: Type.carbonDioxideDetected, scale: 'binary' },
  /** Parts per million. */
  carbonMonoxideLevel: { characteristicType: Type.carbonMonoxideLevel, scale: 'continuous' },
  /** Lux. */
  light: { characteristicType: Type.ambientLightLevel, scale: 'continuous' },
  /** This and the remaining kinds are in micrograms per cubic meter. */
  pm25: { characteristicType: Type.pm25Density, scale: 'continuous' },
  pm10: { characteristicType: Type.pm10Density, scale: 'continuous' },
  voc: { characteristicType: Type.vocDensity, scale: 'continuous' },
  ozone: { characteristicType: Type.ozoneDensity, scale: 'continuous' },
  nitrogenDioxide: { characteristicType: Type.nitrogenDioxideDensity, scale: 'continuous' },
  sulfurDioxide: { characteristicType: Type.sulfurDioxideDensity, scale: 'continuous' },
} as const satisfies Record<string, SensorDefinition>;

export type SensorKind = keyof typeof SENSOR_DEFINITIONS;

export const SENSOR_KINDS = Object.keys(SENSOR_DEFINITIONS) as SensorKind[];

export type AlarmKind = Extract<SensorKind, 'smoke' | 'carbonMonoxide' | 'leak'>;

export function isAlarmKind(kind: SensorKind): kind is AlarmKind {
  return SENSOR_DEFINITIONS[kind].scale === 'alarm';
}

export function isBinaryKind(kind: SensorKind): boolean {
  return SENSOR_DEFINITIONS[kind].scale === 'binary' || isAlarmKind(kind);
}

import type { CharacteristicType } from '@/domain/hap/characteristicTypes';
import type { Characteristic } from '@/domain/home/types';

export type CharacteristicName = keyof typeof CharacteristicType;

type Metadata = Pick<Characteristic, 'format' | 'min' | 'max' | 'step' | 'unit' | 'permissions'>;

const READ_ONLY = ['read', 'notify'];
const WRITABLE = ['read', 'write', 'notify'];

function describeUnbounded(format: string, permissions: string[]): Metadata {
  return { format, min: null, max: null, step: null, unit: null, permissions };
}

function describeEnum(max: number, permissions: string[]): Metadata {
  return { format: 'uint8', min: 0, max, step: 1, unit: null, permissions };
}

function describeRange(
  format: string,
  min: number,
  max: number,
  unit: string | null,
  permissions: string[],
): Metadata {
  return { format, min, max, step: unit === 'celsius' ? 0.1 : 1, unit, permissions };
}

const DENSITY = describeRange('float', 0, 1000, null, READ_ONLY);

/** The standard HAP metadata of each characteristic type. */
export const CHARACTERISTIC_METADATA: Record<CharacteristicName, Metadata> = {
  active: describeEnum(1, WRITABLE),
  airQuality: describeEnum(5, READ_ONLY),
  ambientLightLevel: { ...describeRange('float', 0.0001, 100000, 'lux', READ_ONLY), step: null },
  batteryLevel: describeRange('uint8', 0, 100, 'percentage', READ_ONLY),
  brightness: describeRange('int', 0, 100, 'percentage', WRITABLE),
  carbonDioxideDetected: describeEnum(1, READ_ONLY),
  carbonDioxideLevel: describeRange('float', 0, 100000, null, READ_ONLY),
  carbonMonoxideDetected: describeEnum(1, READ_ONLY),
  carbonMonoxideLevel: describeRange('float', 0, 100, null, READ_ONLY),
  chargingState: describeEnum(2, READ_ONLY),
  colorTemperature: describeRange('int', 140, 500, null, WRITABLE),
  contactSensorState: describeEnum(1, READ_ONLY),
  coolingThresholdTemperature: describeRange('float', 10, 35, 'celsius', WRITABLE),
  currentAirPurifierState: describeEnum(2, READ_ONLY),
  currentDoorState: describeEnum(4, READ_ONLY),
  currentHeaterCoolerState: describeEnum(3, READ_ONLY),
  currentHeatingCoolingState: describeEnum(2, READ_ONLY),
  currentHorizontalTiltAngle: describeRange('int', -90, 90, 'arcdegrees', READ_ONLY),
  currentHumidifierState: describeEnum(3, READ_ONLY),
  currentPosition: describeRange('uint8', 0, 100, 'percentage', READ_ONLY),
  currentRelativeHumidity: describeRange('float', 0, 100, 'percentage', READ_ONLY),
  currentTemperature: describeRange('float', -270, 100, 'celsius', READ_ONLY),
  currentVerticalTiltAngle: describeRange('int', -90, 90, 'arcdegrees', READ_ONLY),
  dehumidifierThreshold: describeRange('float', 0, 100, 'percentage', WRITABLE),
  filterChangeIndication: describeEnum(1, READ_ONLY),
  filterLifeLevel: describeRange('float', 0, 100, null, READ_ONLY),
  heatingThresholdTemperature: describeRange('float', 0, 25, 'celsius', WRITABLE),
  hue: describeRange('float', 0, 360, 'arcdegrees', WRITABLE),
  humidifierThreshold: describeRange('float', 0, 100, 'percentage', WRITABLE),
  identify: describeUnbounded('bool', ['write']),
  inUse: describeEnum(1, READ_ONLY),
  leakDetected: describeEnum(1, READ_ONLY),
  lockCurrentState: describeEnum(3, READ_ONLY),
  lockPhysicalControls: describeEnum(1, WRITABLE),
  lockTargetState: describeEnum(1, WRITABLE),
  motionDetected: describeUnbounded('bool', READ_ONLY),
  name: describeUnbounded('string', ['read']),
  nitrogenDioxideDensity: DENSITY,
  obstructionDetected: describeUnbounded('bool', READ_ONLY),
  occupancyDetected: describeEnum(1, READ_ONLY),
  on: describeUnbounded('bool', WRITABLE),
  outletInUse: describeUnbounded('bool', READ_ONLY),
  ozoneDensity: DENSITY,
  pm10Density: DENSITY,
  pm25Density: DENSITY,
  positionState: describeEnum(2, READ_ONLY),
  remainingDuration: describeRange('uint32', 0, 3600, 'seconds', READ_ONLY),
  rotationDirection: describeEnum(1, WRITABLE),
  rotationSpeed: describeRange('float', 0, 100, 'percentage', WRITABLE),
  saturation: describeRange('float', 0, 100, 'percentage', WRITABLE),
  securitySystemCurrentState: describeEnum(4, READ_ONLY),
  securitySystemTargetState: describeEnum(3, WRITABLE),
  setDuration: describeRange('uint32', 0, 3600, 'seconds', WRITABLE),
  smokeDetected: describeEnum(1, READ_ONLY),
  statusLowBattery: describeEnum(1, READ_ONLY),
  sulfurDioxideDensity: DENSITY,
  swingMode: describeEnum(1, WRITABLE),
  targetAirPurifierState: describeEnum(1, WRITABLE),
  targetDoorState: describeEnum(1, WRITABLE),
  targetFanState: describeEnum(1, WRITABLE),
  targetHeaterCoolerState: describeEnum(2, WRITABLE),
  targetHeatingCoolingState: describeEnum(3, WRITABLE),
  targetHorizontalTiltAngle: describeRange('int', -90, 90, 'arcdegrees', WRITABLE),
  targetHumidifierState: describeEnum(2, WRITABLE),
  targetPosition: describeRange('uint8', 0, 100, 'percentage', WRITABLE),
  targetRelativeHumidity: describeRange('float', 0, 100, 'percentage', WRITABLE),
  targetTemperature: describeRange('float', 10, 38, 'celsius', WRITABLE),
  targetVerticalTiltAngle: describeRange('int', -90, 90, 'arcdegrees', WRITABLE),
  valveType: describeEnum(3, READ_ONLY),
  vocDensity: DENSITY,
  waterLevel: describeRange('float', 0, 100, 'percentage', READ_ONLY),
};

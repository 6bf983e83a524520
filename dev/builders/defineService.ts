import { DoorState, LockState, SecurityState, ThermostatMode } from '@/domain/hap/enumValues';
import type { ServiceType } from '@/domain/hap/serviceTypes';
import type { Characteristic, CharacteristicValue, Service } from '@/domain/home/types';

import type { CharacteristicName } from './characteristicMetadata';

export type ServiceName = keyof typeof ServiceType;

/** A value, or an object that also overrides metadata. `undefined` omits the characteristic. */
export type CharacteristicValues = Partial<
  Record<CharacteristicName, CharacteristicValue | Partial<Characteristic>>
>;

type ServiceOverrides = Partial<Pick<Service, 'name' | 'associatedType' | 'isPrimary'>>;

export interface ServiceDefinition {
  serviceName: ServiceName;
  values: CharacteristicValues;
  overrides: ServiceOverrides;
}

const CLOSED_POSITION = { currentPosition: 0, targetPosition: 0, positionState: 2 };

/** The required characteristics of each service type, in a resting state. */
const DEFAULT_VALUES: Record<ServiceName, CharacteristicValues> = {
  accessoryInformation: { identify: null },
  airPurifier: { active: 0, currentAirPurifierState: 0, targetAirPurifierState: 0 },
  airQualitySensor: { airQuality: 2 },
  battery: { batteryLevel: 80, statusLowBattery: 0, chargingState: 2 },
  carbonDioxideSensor: { carbonDioxideDetected: 0 },
  carbonMonoxideSensor: { carbonMonoxideDetected: 0 },
  contactSensor: { contactSensorState: 0 },
  door: CLOSED_POSITION,
  fan: { on: false },
  fanV2: { active: 0 },
  faucet: { active: 0 },
  filterMaintenance: { filterChangeIndication: 0 },
  garageDoorOpener: {
    currentDoorState: DoorState.closed,
    targetDoorState: DoorState.closed,
    obstructionDetected: false,
  },
  heaterCooler: {
    active: 0,
    currentHeaterCoolerState: 0,
    targetHeaterCoolerState: 0,
    currentTemperature: 21,
    heatingThresholdTemperature: 20,
    coolingThresholdTemperature: 24,
  },
  humidifierDehumidifier: {
    active: 0,
    currentHumidifierState: 0,
    targetHumidifierState: 1,
    currentRelativeHumidity: 44,
  },
  humiditySensor: { currentRelativeHumidity: 44 },
  leakSensor: { leakDetected: 0 },
  lightSensor: { ambientLightLevel: 120 },
  lightbulb: { on: false },
  lockMechanism: { lockCurrentState: LockState.secured, lockTargetState: LockState.secured },
  motionSensor: { motionDetected: false },
  occupancySensor: { occupancyDetected: 0 },
  outlet: { on: false },
  securitySystem: {
    securitySystemCurrentState: SecurityState.disarmed,
    securitySystemTargetState: SecurityState.disarmed,
  },
  smokeSensor: { smokeDetected: 0 },
  statelessProgrammableSwitch: {},
  switch: { on: false },
  temperatureSensor: { currentTemperature: 21 },
  thermostat: {
    currentHeatingCoolingState: ThermostatMode.heat,
    targetHeatingCoolingState: ThermostatMode.heat,
    currentTemperature: 20,
    targetTemperature: 22,
  },
  valve: { active: 0, inUse: 0, valveType: 0 },
  window: CLOSED_POSITION,
  windowCovering: CLOSED_POSITION,
};

/** Describes a service with its required characteristics, plus those in `values`. */
export function defineService(
  serviceName: ServiceName,
  values: CharacteristicValues = {},
  overrides: ServiceOverrides = {},
): ServiceDefinition {
  return { serviceName, values: { ...DEFAULT_VALUES[serviceName], ...values }, overrides };
}

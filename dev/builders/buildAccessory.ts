import { CharacteristicType } from '@/domain/hap/characteristicTypes';
import { ServiceType } from '@/domain/hap/serviceTypes';
import type { Accessory, Characteristic, Service } from '@/domain/home/types';

import { CHARACTERISTIC_METADATA, type CharacteristicName } from './characteristicMetadata';
import { createSlug } from './createSlug';
import {
  defineService,
  type CharacteristicValues,
  type ServiceDefinition,
  type ServiceName,
} from './defineService';

type AccessoryOverrides = Partial<Omit<Accessory, 'name' | 'services'>>;

function buildCharacteristics(serviceId: string, values: CharacteristicValues): Characteristic[] {
  return (Object.keys(values) as CharacteristicName[]).flatMap((name) => {
    const input = values[name];
    if (input === undefined) return [];
    return {
      id: `${serviceId}.${name}`,
      serviceId,
      type: CharacteristicType[name],
      description: null,
      value: null,
      validValues: null,
      ...CHARACTERISTIC_METADATA[name],
      ...(typeof input === 'object' && input !== null ? input : { value: input }),
    };
  });
}

function buildServices(
  accessoryId: string,
  name: string,
  definitions: ServiceDefinition[],
): Service[] {
  const countsByName = new Map<ServiceName, number>();
  return definitions.map(({ serviceName, values, overrides }, index) => {
    const ordinal = (countsByName.get(serviceName) ?? 0) + 1;
    countsByName.set(serviceName, ordinal);
    const id = `${accessoryId}.${serviceName}${ordinal === 1 ? '' : ordinal}`;
    const isPrimary = index === 0 && serviceName !== 'accessoryInformation';
    return {
      id,
      accessoryId,
      type: ServiceType[serviceName],
      associatedType: null,
      name: isPrimary ? name : '',
      isPrimary,
      characteristics: buildCharacteristics(id, values),
      ...overrides,
    };
  });
}

/**
 * Ids derive from names. "Power strip" has the id `power-strip`, the services `power-strip.outlet`
 * and `power-strip.outlet2`, and the characteristic `power-strip.outlet2.on`.
 */
export function buildAccessory(
  name: string,
  definitions: ServiceDefinition[],
  overrides: AccessoryOverrides = {},
): Accessory {
  const id = overrides.id ?? createSlug(name);
  const information = defineService('accessoryInformation', { name });
  return {
    id,
    homeId: 'home',
    roomId: 'room',
    name,
    reachable: true,
    firmware: '2.4.1',
    manufacturer: 'Lumen & Oak',
    model: `LO-${ServiceType[definitions[0]?.serviceName ?? 'accessoryInformation']}0`,
    standard: 'homekit',
    isBridge: false,
    bridgeId: null,
    services: buildServices(id, name, [...definitions, information]),
    ...overrides,
  };
}

type AccessoryBuilder = (
  name: string,
  values?: CharacteristicValues,
  overrides?: AccessoryOverrides,
) => Accessory;

function createBuilder(serviceName: ServiceName): AccessoryBuilder {
  return (name, values, overrides) =>
    buildAccessory(name, [defineService(serviceName, values)], overrides);
}

export const buildAirPurifier = createBuilder('airPurifier');
export const buildBlind = createBuilder('windowCovering');
export const buildDoor = createBuilder('door');
export const buildFan = createBuilder('fanV2');
export const buildGarageDoor = createBuilder('garageDoorOpener');
export const buildHeaterCooler = createBuilder('heaterCooler');
export const buildHumidifier = createBuilder('humidifierDehumidifier');
export const buildLight = createBuilder('lightbulb');
export const buildLock = createBuilder('lockMechanism');
export const buildOutlet = createBuilder('outlet');
export const buildSecuritySystem = createBuilder('securitySystem');
export const buildSwitch = createBuilder('switch');
export const buildThermostat = createBuilder('thermostat');
export const buildValve = createBuilder('valve');
export const buildWindow = createBuilder('window');

export function buildSensor(
  name: string,
  serviceName: Extract<ServiceName, `${string}Sensor`>,
  values?: CharacteristicValues,
  overrides?: AccessoryOverrides,
): Accessory {
  return createBuilder(serviceName)(name, values, overrides);
}

export function buildBridge(name: string, overrides?: AccessoryOverrides): Accessory {
  return buildAccessory(name, [], { isBridge: true, ...overrides });
}

import * as v from 'valibot';

import { CharacteristicType } from '@/domain/hap/characteristicTypes';
import { ServiceType } from '@/domain/hap/serviceTypes';
import type {
  Accessory,
  Characteristic,
  CharacteristicValue,
  Home,
  Service,
} from '@/domain/home/types';

import { buildHome } from '../builders';
import { coerceValue } from '../fakes/homeGateway/valueRules';
import {
  hapDocumentSchema,
  type HapAccessory,
  type HapCharacteristic,
  type HapService,
} from './hapDocumentSchema';

const STANDARD_TYPE_PATTERN = /^0*([0-9A-F]{1,8})(-0000-1000-8000-0026BB765291)?$/;
const PERMISSION_NAMES: Record<string, string> = {
  pr: 'read',
  pw: 'write',
  ev: 'notify',
  hd: 'hidden',
};
const InformationType = { manufacturer: '20', model: '21', firmware: '52', configuredName: 'E3' };
/** HAP gives the accessory id 1 to the server itself, which is the bridge if there are others. */
const SERVER_ACCESSORY_ID = '1';

function normalizeType(type: string | number): string {
  const upperCaseType = String(type).toUpperCase();
  return STANDARD_TYPE_PATTERN.exec(upperCaseType)?.[1] ?? upperCaseType;
}

function convertValue(format: string, value: CharacteristicValue): CharacteristicValue {
  const isNumericFormat = /^(u?int\d*|float)$/.test(format);
  if (typeof value === 'string' && format === 'bool') return value === '1' || value === 'true';
  if (value === null || !isNumericFormat) return coerceValue(format, value);
  return value === '' ? null : coerceValue(format, Number(value));
}

function convertCharacteristic(
  source: HapCharacteristic,
  accessoryId: string,
  serviceId: string,
): Characteristic {
  const format = source.format?.toLowerCase() ?? 'unknown';
  const [min = source.minValue, max = source.maxValue] = source['valid-values-range'] ?? [];
  return {
    id: `${accessoryId}.c${source.iid}`,
    serviceId,
    type: normalizeType(source.type),
    description: source.description,
    value: convertValue(format, source.value),
    format,
    min,
    max,
    step: source.minStep,
    validValues: source['valid-values'],
    unit: source.unit,
    permissions: source.perms.map((permission) => PERMISSION_NAMES[permission] ?? permission),
  };
}

function findText(characteristics: Characteristic[], type: string): string | null {
  const value = characteristics.find((characteristic) => characteristic.type === type)?.value;
  return typeof value === 'string' && value.trim() !== '' ? value.trim() : null;
}

function convertService(source: HapService, accessoryId: string): Service {
  const id = `${accessoryId}.s${source.iid}`;
  const characteristics = source.characteristics.map((characteristic) =>
    convertCharacteristic(characteristic, accessoryId, id),
  );
  const name =
    findText(characteristics, InformationType.configuredName) ??
    findText(characteristics, CharacteristicType.name);
  return {
    id,
    accessoryId,
    type: normalizeType(source.type),
    associatedType: null,
    name: name ?? '',
    isPrimary: Boolean(source.primary),
    characteristics,
  };
}

function convertAccessory(source: HapAccessory, hasBridge: boolean): Accessory {
  const id = String(source.aid);
  const services = source.services.map((service) => convertService(service, id));
  const information = services.find(({ type }) => type === ServiceType.accessoryInformation);
  const characteristics = information?.characteristics ?? [];
  const isBridge = hasBridge && id === SERVER_ACCESSORY_ID;
  return {
    id,
    homeId: '',
    roomId: '',
    name: findText(characteristics, CharacteristicType.name) ?? `Accessory ${id}`,
    reachable: true,
    firmware: findText(characteristics, InformationType.firmware),
    manufacturer: findText(characteristics, InformationType.manufacturer) ?? '',
    model: findText(characteristics, InformationType.model) ?? '',
    standard: 'homekit',
    isBridge,
    bridgeId: hasBridge && !isBridge ? SERVER_ACCESSORY_ID : null,
    services,
  };
}

/** Converts a HAP `/accessories` document to a home with the one room `imported`. */
export function importHapDocument(document: unknown): Home {
  const result = v.safeParse(hapDocumentSchema, document);
  if (!result.success) {
    throw new Error(`Invalid HAP accessories document: ${v.summarize(result.issues)}`);
  }
  const { accessories } = result.output;
  const hasBridge =
    accessories.length > 1 && accessories.some(({ aid }) => String(aid) === SERVER_ACCESSORY_ID);
  return buildHome({
    name: 'Imported Home',
    rooms: { Imported: accessories.map((accessory) => convertAccessory(accessory, hasBridge)) },
  });
}

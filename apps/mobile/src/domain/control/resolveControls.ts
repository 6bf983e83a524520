import { ServiceType } from '@/domain/hap/serviceTypes';
import type { Accessory, Service } from '@/domain/home/types';
import { resolveSensors } from '@/domain/sensor/resolveSensors';

import { CONTROL_DEFINITIONS, CONTROL_KINDS } from './controlDefinitions';
import type { Control, ControlKind, Role } from './types';

const KINDS_BY_SERVICE_TYPE = new Map(
  CONTROL_KINDS.flatMap((kind) =>
    CONTROL_DEFINITIONS[kind].serviceTypes.map((type) => [type, kind] as const),
  ),
);

const DISPLAY_AS_KINDS: Record<string, ControlKind> = {
  [ServiceType.lightbulb]: 'light',
  [ServiceType.fan]: 'fan',
  [ServiceType.fanV2]: 'fan',
};

function getKind(service: Service): ControlKind | undefined {
  const kind = KINDS_BY_SERVICE_TYPE.get(service.type);
  if (kind !== 'switch' && kind !== 'outlet') return kind;
  return DISPLAY_AS_KINDS[service.associatedType ?? ''] ?? kind;
}

function findCharacteristics(service: Service, kind: ControlKind): Control['characteristics'] {
  const characteristics: Control['characteristics'] = {};
  for (const [role, types] of Object.entries(CONTROL_DEFINITIONS[kind].characteristicTypes)) {
    const [characteristic] = types.flatMap((type) =>
      service.characteristics.filter((candidate) => candidate.type === type),
    );
    if (characteristic) characteristics[role as Role] = characteristic;
  }
  return characteristics;
}

function createControl(accessory: Accessory, serviceId: string, kind: ControlKind): Control {
  const { id: accessoryId, roomId, homeId } = accessory;
  const name = accessory.name.trim();
  const identity = { kind, serviceId, accessoryId, roomId, homeId, name, nameSuffix: null };
  return { ...identity, characteristics: {}, sensors: [] };
}

function resolveServiceControl(accessory: Accessory, service: Service): Control[] {
  const kind = getKind(service);
  if (!kind) return [];
  const characteristics = findCharacteristics(service, kind);
  const { requiredRole } = CONTROL_DEFINITIONS[kind];
  if (requiredRole && !characteristics[requiredRole]) return [];
  const control = createControl(accessory, service.id, kind);
  return [{ ...control, name: service.name.trim() || control.name, characteristics }];
}

function resolveSensorControl(accessory: Accessory): Control[] {
  const sensors = resolveSensors(accessory);
  const primaryServiceId = accessory.services.find((service) => service.isPrimary)?.id;
  const mainSensor =
    sensors.find((sensor) => sensor.characteristic.serviceId === primaryServiceId) ?? sensors[0];
  if (!mainSensor) return [];
  const control = createControl(accessory, mainSensor.characteristic.serviceId, 'sensor');
  const otherSensors = sensors.filter((sensor) => sensor !== mainSensor);
  return [{ ...control, sensors: [mainSensor, ...otherSensors] }];
}

function addNameSuffix(control: Control, controls: Control[]): Control {
  const sameName = controls.filter((other) => other.name === control.name);
  if (sameName.length === 1) return control;
  const sameKind = sameName.filter((other) => other.kind === control.kind);
  const ordinal = sameKind.length > 1 ? sameKind.indexOf(control) + 1 : null;
  return { ...control, nameSuffix: { ordinal } };
}

/**
 * Returns one control for each supported service, or one for an accessory that only senses.
 * The first control is the one that describes the accessory.
 */
export function resolveControls(accessory: Accessory): Control[] {
  const controls = accessory.services
    .flatMap((service) => resolveServiceControl(accessory, service))
    .sort(
      (first, second) => CONTROL_KINDS.indexOf(first.kind) - CONTROL_KINDS.indexOf(second.kind),
    );
  if (controls.length > 1) return controls.map((control) => addNameSuffix(control, controls));

  const [onlyControl] = controls;
  // A lone service often has a generic factory name, so the accessory's name is preferred.
  return onlyControl
    ? [{ ...onlyControl, name: accessory.name.trim() || onlyControl.name }]
    : resolveSensorControl(accessory);
}

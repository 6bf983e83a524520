import { CharacteristicType as Type } from '@/domain/hap/characteristicTypes';
import {
  DoorState,
  HeaterCoolerMode,
  HeaterCoolerState,
  HumidifierMode,
  LockState,
  ThermostatMode,
} from '@/domain/hap/enumValues';
import { ServiceType } from '@/domain/hap/serviceTypes';
import type { Characteristic, Service, TargetValue } from '@/domain/home/types';

/** Values, by characteristic type, that a service reports `delayMs` after the previous step. */
export interface EffectStep {
  delayMs: number;
  values: Record<string, TargetValue>;
}

const RESPONSE_MS = 300;
const LOCK_TRAVEL_MS = 1000;
const GARAGE_DOOR_TRAVEL_MS = 4000;
const POSITION_STEP_MS = 400;
const POSITION_STEP_PERCENT = 10;
const PositionState = { decreasing: 0, increasing: 1, stopped: 2 } as const;
const ActivityState = { inactive: 0, idle: 1, working: 2, dehumidifying: 3 } as const;

function getNumber(service: Service, type: string): number | null {
  const value = service.characteristics.find((candidate) => candidate.type === type)?.value;
  return typeof value === 'number' ? value : null;
}

function planResponse(values: EffectStep['values']): EffectStep[] {
  return [{ delayMs: RESPONSE_MS, values }];
}

function planPositionTravel(service: Service, target: number, isJammed: boolean): EffectStep[] {
  const stoppedValues = { [Type.positionState]: PositionState.stopped };
  if (isJammed) return planResponse({ ...stoppedValues, [Type.obstructionDetected]: true });

  let position = getNumber(service, Type.currentPosition) ?? target;
  const direction = target > position ? PositionState.increasing : PositionState.decreasing;
  const steps: EffectStep[] = [];
  if (position !== target) {
    const values = { [Type.positionState]: direction, [Type.obstructionDetected]: false };
    steps.push({ delayMs: 0, values });
  }
  while (Math.abs(target - position) > POSITION_STEP_PERCENT) {
    position += Math.sign(target - position) * POSITION_STEP_PERCENT;
    steps.push({ delayMs: POSITION_STEP_MS, values: { [Type.currentPosition]: position } });
  }
  const finalValues = { [Type.currentPosition]: target, ...stoppedValues };
  return [...steps, { delayMs: POSITION_STEP_MS, values: finalValues }];
}

function planGarageDoorTravel(service: Service, target: number, isJammed: boolean): EffectStep[] {
  if (getNumber(service, Type.currentDoorState) === target) return [];
  const movingState = target === DoorState.open ? DoorState.opening : DoorState.closing;
  const finalValues = {
    [Type.currentDoorState]: isJammed ? DoorState.stopped : target,
    [Type.obstructionDetected]: isJammed,
  };
  return [
    { delayMs: 0, values: { [Type.currentDoorState]: movingState } },
    { delayMs: GARAGE_DOOR_TRAVEL_MS, values: finalValues },
  ];
}

function getDemand(service: Service, heatingType: string | null, coolingType: string | null) {
  const temperature = getNumber(service, Type.currentTemperature);
  const heatingSetpoint = heatingType === null ? null : getNumber(service, heatingType);
  const coolingSetpoint = coolingType === null ? null : getNumber(service, coolingType);
  if (temperature === null) return 'idle';
  if (heatingSetpoint !== null && temperature < heatingSetpoint) return 'heating';
  if (coolingSetpoint !== null && temperature > coolingSetpoint) return 'cooling';
  return 'idle';
}

function getThermostatState(service: Service): number {
  const states = {
    idle: ThermostatMode.off,
    heating: ThermostatMode.heat,
    cooling: ThermostatMode.cool,
  };
  switch (getNumber(service, Type.targetHeatingCoolingState)) {
    case ThermostatMode.heat:
      return states[getDemand(service, Type.targetTemperature, null)];
    case ThermostatMode.cool:
      return states[getDemand(service, null, Type.targetTemperature)];
    case ThermostatMode.auto:
      return states[
        getDemand(service, Type.heatingThresholdTemperature, Type.coolingThresholdTemperature)
      ];
    default:
      return states.idle;
  }
}

function getHeaterCoolerState(service: Service): number {
  if (getNumber(service, Type.active) === 0) return HeaterCoolerState.inactive;
  const mode = getNumber(service, Type.targetHeaterCoolerState);
  const heatingType = mode === HeaterCoolerMode.cool ? null : Type.heatingThresholdTemperature;
  const coolingType = mode === HeaterCoolerMode.heat ? null : Type.coolingThresholdTemperature;
  return HeaterCoolerState[getDemand(service, heatingType, coolingType)];
}

function getAirTreatmentState(service: Service): number {
  if (getNumber(service, Type.active) !== 1) return ActivityState.inactive;
  return getNumber(service, Type.targetHumidifierState) === HumidifierMode.dehumidify
    ? ActivityState.dehumidifying
    : ActivityState.working;
}

function planValveFlow(service: Service, active: number): EffectStep[] {
  const durationSeconds = active === 1 ? (getNumber(service, Type.setDuration) ?? 0) : 0;
  const steps = planResponse({ [Type.inUse]: active, [Type.remainingDuration]: durationSeconds });
  if (durationSeconds === 0) return steps;
  const closedValues = { [Type.active]: 0, [Type.inUse]: 0, [Type.remainingDuration]: 0 };
  return [...steps, { delayMs: durationSeconds * 1000, values: closedValues }];
}

function planOperatingState(service: Service): EffectStep[] {
  switch (service.type) {
    case ServiceType.thermostat:
      return planResponse({ [Type.currentHeatingCoolingState]: getThermostatState(service) });
    case ServiceType.heaterCooler:
      return planResponse({ [Type.currentHeaterCoolerState]: getHeaterCoolerState(service) });
    case ServiceType.airPurifier:
      return planResponse({ [Type.currentAirPurifierState]: getAirTreatmentState(service) });
    case ServiceType.humidifierDehumidifier:
      return planResponse({ [Type.currentHumidifierState]: getAirTreatmentState(service) });
    default:
      return [];
  }
}

/** The target characteristic of `service` while it reports that it is moving. */
export function findTravelTarget(service: Service): Characteristic | undefined {
  const positionState = getNumber(service, Type.positionState) ?? PositionState.stopped;
  const doorState = getNumber(service, Type.currentDoorState);
  const isMoving =
    positionState !== PositionState.stopped ||
    doorState === DoorState.opening ||
    doorState === DoorState.closing;
  return service.characteristics.find(
    ({ type }) => isMoving && (type === Type.targetPosition || type === Type.targetDoorState),
  );
}

/** Plans what `service` reports after its characteristic `writtenType` was set. */
export function planPhysicalEffects(
  service: Service,
  writtenType: string,
  isJammed: boolean,
): EffectStep[] {
  const target = getNumber(service, writtenType);
  if (target === null) return [];
  switch (writtenType) {
    case Type.lockTargetState: {
      const values = { [Type.lockCurrentState]: isJammed ? LockState.jammed : target };
      return [{ delayMs: LOCK_TRAVEL_MS, values }];
    }
    case Type.targetPosition:
      return planPositionTravel(service, target, isJammed);
    case Type.targetDoorState:
      return planGarageDoorTravel(service, target, isJammed);
    case Type.targetHorizontalTiltAngle:
      return planResponse({ [Type.currentHorizontalTiltAngle]: target });
    case Type.targetVerticalTiltAngle:
      return planResponse({ [Type.currentVerticalTiltAngle]: target });
    case Type.securitySystemTargetState:
      return planResponse({ [Type.securitySystemCurrentState]: target });
    case Type.active:
      return service.type === ServiceType.valve
        ? planValveFlow(service, target)
        : planOperatingState(service);
    default:
      return planOperatingState(service);
  }
}

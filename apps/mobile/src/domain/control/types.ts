import type { Characteristic, TargetValue } from '@/domain/home/types';
import type { Sensor } from '@/domain/sensor/resolveSensors';
import type { SensorKind } from '@/domain/sensor/sensorKinds';
import type { ValueSource } from '@/domain/value/ValueSource';

export type ControlKind =
  | 'airPurifier'
  | 'blind'
  | 'door'
  | 'fan'
  | 'garageDoor'
  | 'heaterCooler'
  | 'humidifier'
  | 'light'
  | 'lock'
  | 'outlet'
  | 'securitySystem'
  | 'sensor'
  | 'switch'
  | 'thermostat'
  | 'valve'
  | 'window';

type AccessoryCategory =
  'light' | 'switch' | 'outlet' | 'lock' | 'blind' | 'thermostat' | 'sensor' | 'other';

/**
 * What a characteristic does in its control. `target` and `current` are the pair that a motor or
 * a bolt moves between: a lock's state, a blind's position, a security system's mode.
 */
export type Role =
  | 'activity'
  | 'brightness'
  | 'childLock'
  | 'colorTemperature'
  | 'coolingThreshold'
  | 'current'
  | 'currentHumidity'
  | 'currentTemperature'
  | 'dehumidifierThreshold'
  | 'direction'
  | 'duration'
  | 'heatingThreshold'
  | 'hue'
  | 'humidifierThreshold'
  | 'inUse'
  | 'mode'
  | 'obstruction'
  | 'power'
  | 'remainingDuration'
  | 'saturation'
  | 'speed'
  | 'swing'
  | 'target'
  | 'targetHumidity'
  | 'targetTemperature'
  | 'tilt'
  | 'valveType'
  | 'waterLevel';

/** One supported service, shown as one tile. */
export interface Control {
  kind: ControlKind;
  serviceId: string;
  accessoryId: string;
  roomId: string;
  homeId: string;
  name: string;
  /** Set when another control of the accessory has the same name, to tell the two apart. */
  nameSuffix: { ordinal: number | null } | null;
  characteristics: Partial<Record<Role, Characteristic>>;
  /** For the `sensor` kind, the accessory's sensors with the main one first. Otherwise empty. */
  sensors: Sensor[];
}

export type ControlStatus =
  | 'unknown'
  | 'on'
  | 'off'
  | 'locked'
  | 'unlocked'
  | 'locking'
  | 'unlocking'
  | 'jammed'
  | 'open'
  | 'closed'
  | 'opening'
  | 'closing'
  | 'stopped'
  | 'obstructed'
  | 'heat'
  | 'cool'
  | 'auto'
  | 'armedHome'
  | 'armedAway'
  | 'armedNight'
  | 'disarmed'
  | 'arming'
  | 'disarming'
  | 'triggered'
  | 'reading';

/** Flat, so that a shallow comparison detects every change. */
export interface ControlState {
  status: ControlStatus;
  /** On, open, unlocked, heating, armed or detecting. */
  isActive: boolean;
  /** Percent for `on` and `open`; Celsius for `heat`, `cool` and `auto`; or a sensor's reading. */
  level?: number | null;
  /** The cooling setpoint in Celsius, when `auto` has two setpoints. */
  upperLevel?: number | null;
  /** The kind of the reading in `level`. */
  sensorKind?: SensorKind;
}

export interface ControlDefinition {
  category: AccessoryCategory;
  serviceTypes: string[];
  /** The characteristic types that can fill each role, in order of preference. */
  characteristicTypes: Partial<Record<Role, string[]>>;
  /** A service that lacks this role is not supported. */
  requiredRole?: Role;
  getState: (control: Control, values: ValueSource) => ControlState;
  /** The roles that a scene sets in the given state, in write order. */
  getSceneRoles: (control: Control, values: ValueSource) => Role[];
  /** Absent when a tap has no obvious meaning, so that the tile opens the detail screen. */
  toggle?: {
    role: Role;
    activeValue: TargetValue;
    inactiveValue: TargetValue;
    /** The statuses in which a tap activates. The default is any inactive state. */
    activatingStatuses?: ControlStatus[];
  };
  /** How long to show the control as moving while no progress is reported. */
  travelTimeoutMs?: number;
}

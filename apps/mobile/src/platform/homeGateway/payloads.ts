// The JSON contract with modules/porchlight-home/ios/Payloads/HomePayload.swift.
// Swift omits a field whose value is nil.

export type NumberPayload = number | 'Infinity' | '-Infinity' | 'NaN';

/** Has neither `number` nor `text` when the value is unknown. */
export interface ValuePayload {
  format?: string;
  /** A boolean arrives as 0 or 1. */
  number?: NumberPayload;
  /** A string, or binary data in base64. */
  text?: string;
}

export interface CharacteristicPayload {
  id: string;
  /** A full UUID. */
  type: string;
  /** "read", "write", "notify", "hidden", and HomeKit's own name for any other property. */
  properties: string[];
  value: ValuePayload;
  description?: string;
  units?: string;
  minimum?: NumberPayload;
  maximum?: NumberPayload;
  step?: NumberPayload;
  validValues?: NumberPayload[];
}

export interface ServicePayload {
  id: string;
  name: string;
  /** A full UUID. */
  type: string;
  associatedType?: string;
  isPrimary: boolean;
  characteristics: CharacteristicPayload[];
}

export interface AccessoryPayload {
  id: string;
  name: string;
  roomId?: string;
  isReachable: boolean;
  manufacturer?: string;
  model?: string;
  firmwareVersion?: string;
  /** A 64-bit integer in decimal. Absent or "0" for an accessory that does not use Matter. */
  matterNodeId?: string;
  hasBridgeCategory: boolean;
  bridgedAccessoryIds?: string[];
  services: ServicePayload[];
}

export interface ActionSetPayload {
  id: string;
  name: string;
  type: 'userDefined' | 'triggerOwned' | 'builtIn';
  /** Includes the actions that are not in `writeActions`. */
  actionCount: number;
  writeActions: { characteristicId: string; targetValue: ValuePayload }[];
}

export interface TriggerEventPayload {
  type: 'calendar' | 'significantTime' | 'presence' | 'characteristic' | 'other';
  month?: number;
  day?: number;
  hour?: number;
  minute?: number;
}

export interface EventTriggerPayload {
  events: TriggerEventPayload[];
  /** 1 is Sunday and 7 is Saturday. Absent or empty means daily. */
  weekdays?: number[];
  hasPredicate: boolean;
  hasEndEvents: boolean;
  executesOnce: boolean;
  activationState:
    'enabled' | 'disabled' | 'noHomeHub' | 'noCompatibleHomeHub' | 'noLocationAuthorization';
}

export interface TriggerPayload {
  id: string;
  name: string;
  isEnabled: boolean;
  isTimer: boolean;
  actionSetIds: string[];
  eventTrigger?: EventTriggerPayload;
}

export interface RoomPayload {
  id: string;
  name: string;
}

export interface HomePayload {
  id: string;
  name: string;
  isPrimary: boolean;
  isAdministrator: boolean;
  hubState: 'connected' | 'disconnected' | 'notAvailable';
  defaultRoom: RoomPayload;
  /** Excludes `defaultRoom`. */
  rooms: RoomPayload[];
  accessories: AccessoryPayload[];
  actionSets: ActionSetPayload[];
  triggers: TriggerPayload[];
}

/** `null` means unknown. It never means 0 or off. */
export type CharacteristicValue = number | boolean | string | null;

export type TargetValue = number | boolean;

export interface CharacteristicWrite {
  characteristicId: string;
  value: TargetValue;
}

export interface Characteristic {
  id: string;
  serviceId: string;
  /** Short HAP id for a standard type ("25"), upper-case UUID for a vendor type. */
  type: string;
  /** The description that the accessory declares, which is the only name of a vendor type. */
  description: string | null;
  /** The platform's cached value when the structure was loaded. Live values are in the store. */
  value: CharacteristicValue;
  /** HAP format ("bool", "uint8", "float", "tlv8" and so on), or "unknown". */
  format: string;
  min: number | null;
  max: number | null;
  step: number | null;
  validValues: number[] | null;
  unit: string | null;
  /** "read", "write", "notify" and "hidden", plus any other permission under its own name. */
  permissions: string[];
}

export interface Service {
  id: string;
  accessoryId: string;
  /** Short HAP id for a standard type ("43"), upper-case UUID for a vendor type. */
  type: string;
  /** The service type that the user chose under "Display As" for a switch or an outlet. */
  associatedType: string | null;
  /** Can be empty. */
  name: string;
  isPrimary: boolean;
  characteristics: Characteristic[];
}

export type Standard = 'homekit' | 'matter';

export interface Accessory {
  id: string;
  homeId: string;
  roomId: string;
  name: string;
  reachable: boolean;
  firmware: string | null;
  /** Empty when the accessory declares none. */
  manufacturer: string;
  /** Empty when the accessory declares none. */
  model: string;
  standard: Standard;
  isBridge: boolean;
  /** Id of the bridge accessory that this accessory is connected through. */
  bridgeId: string | null;
  services: Service[];
}

export interface Room {
  id: string;
  homeId: string;
  name: string;
  /** The room of unassigned accessories. It cannot be renamed, and is omitted while empty. */
  isDefault: boolean;
}

export interface SceneAction {
  characteristicId: string;
  targetValue: TargetValue;
}

export interface Scene {
  id: string;
  homeId: string;
  name: string;
  /** `builtIn` cannot be deleted. `automationOwned` is private to another app's automation. */
  origin: 'user' | 'builtIn' | 'automationOwned';
  actions: SceneAction[];
  /** Actions that are not a numeric or boolean write, such as media playback. */
  unsupportedActionCount: number;
}

export interface Schedule {
  /** "HH:mm", 24-hour, local time. */
  time: string;
  /** ISO weekdays, 1 = Monday to 7 = Sunday. All seven means daily. */
  days: number[];
}

export type AutomationTrigger =
  | { kind: 'schedule'; schedule: Schedule }
  /** Triggers that this app lists and never rewrites. */
  | { kind: 'timer' | 'sun' | 'presence' | 'accessory' | 'other' };

export interface Automation {
  id: string;
  homeId: string;
  name: string;
  enabled: boolean;
  trigger: AutomationTrigger;
  sceneIds: string[];
  /** Why the platform will not run this automation, whatever `enabled` is. */
  blockedReason: 'noHub' | 'noCompatibleHub' | 'noLocationAccess' | null;
}

export interface Home {
  id: string;
  name: string;
  isPrimary: boolean;
  /** Whether the current user can edit names, rooms, scenes and automations. */
  isAdministrator: boolean;
  hubState: 'connected' | 'disconnected' | 'notAvailable';
  rooms: Room[];
  accessories: Accessory[];
  scenes: Scene[];
  automations: Automation[];
}

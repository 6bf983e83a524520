import type { HomeAuthorization } from './HomeGateway';

export interface NativeSchedule {
  hour: number;
  minute: number;
  /** 1 is Sunday and 7 is Saturday. */
  weekdays: number[];
}

export interface NativeHomeEvents {
  onHomeAuthorizationChanged: { authorization: HomeAuthorization };
  onHomeStructureChanged: object;
  /** `valueJson` encodes a `ValuePayload`. */
  onCharacteristicValueChanged: { characteristicId: string; valueJson: string };
  onAccessoryReachabilityChanged: { accessoryId: string; reachable: boolean };
  onAccessoryRemoved: { accessoryId: string };
}

/**
 * modules/porchlight-home/ios/PorchlightHomeModule.swift. A boolean `value` is passed as 0 or 1.
 * A HomeKit error rejects with the `code` "ERR_HOMEKIT_<HMError.Code raw value>".
 */
export interface NativeHomeModule {
  addListener<EventName extends keyof NativeHomeEvents>(
    eventName: EventName,
    listener: (event: NativeHomeEvents[EventName]) => void,
  ): { remove(): void };

  getAuthorization(): Promise<HomeAuthorization>;
  requestAuthorization(): Promise<HomeAuthorization>;
  /** Resolves with the JSON of a `HomePayload[]`. */
  getHomes(): Promise<string>;

  /** Resolves with the JSON of a `ValuePayload`. */
  readCharacteristic(id: string): Promise<string>;
  writeCharacteristic(id: string, value: number): Promise<void>;
  enableNotifications(id: string): Promise<void>;

  renameAccessory(id: string, name: string): Promise<void>;
  renameService(id: string, name: string): Promise<void>;
  renameRoom(id: string, name: string): Promise<void>;
  createRoom(homeId: string, name: string): Promise<string>;
  moveAccessory(id: string, roomId: string): Promise<void>;
  identifyAccessory(id: string): Promise<void>;
  pairAccessory(homeId: string): Promise<string[]>;

  createScene(homeId: string, name: string): Promise<string>;
  renameScene(id: string, name: string): Promise<void>;
  setSceneAction(id: string, characteristicId: string, value: number): Promise<void>;
  removeSceneAction(id: string, characteristicId: string): Promise<void>;
  deleteScene(id: string): Promise<void>;
  runScene(id: string): Promise<void>;

  createAutomation(homeId: string, name: string, schedule: NativeSchedule): Promise<string>;
  renameAutomation(id: string, name: string): Promise<void>;
  setAutomationSchedule(id: string, schedule: NativeSchedule): Promise<void>;
  addAutomationScene(id: string, sceneId: string): Promise<void>;
  removeAutomationScene(id: string, sceneId: string): Promise<void>;
  setAutomationEnabled(id: string, isEnabled: boolean): Promise<void>;
  deleteAutomation(id: string): Promise<void>;
}

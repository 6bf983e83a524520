import type {
  CharacteristicValue,
  Home,
  SceneAction,
  Schedule,
  TargetValue,
} from '@/domain/home/types';
import type { Unsubscribe } from '@/platform/Unsubscribe';

export type HomeAuthorization = 'notRequested' | 'granted' | 'denied';

export type HomeEvent =
  | { type: 'authorizationChanged'; authorization: HomeAuthorization }
  /** Anything in the result of `getHomes` changed, other than values and reachability. */
  | { type: 'structureChanged' }
  | { type: 'valueChanged'; characteristicId: string; value: CharacteristicValue }
  | { type: 'reachabilityChanged'; accessoryId: string; reachable: boolean }
  /** An explicit removal. A `structureChanged` event follows it. */
  | { type: 'accessoryRemoved'; accessoryId: string };

/**
 * The platform's home framework.
 *
 * - Every call rejects with a `HomeError`.
 * - No call has a timeout, and a read or a write can stay unsettled indefinitely.
 * - Events report changes made elsewhere, and their physical effects, such as a blind's travel.
 *   They never echo this app's own write or edit.
 * - Values are coerced by format: "bool" is always a boolean, and a non-finite number is null.
 */
export interface HomeGateway {
  /** Never shows the system prompt. */
  getAuthorization(): Promise<HomeAuthorization>;
  /** Shows the system prompt on the first call, and resolves with the user's answer. */
  requestAuthorization(): Promise<HomeAuthorization>;
  /** Resolves only after the platform's initial load. */
  getHomes(): Promise<Home[]>;
  subscribe(listener: (event: HomeEvent) => void): Unsubscribe;

  /** Asks the accessory itself, and never answers from a cache. */
  readCharacteristic(characteristicId: string): Promise<CharacteristicValue>;
  /** Resolves on the accessory's acknowledgment, before a motor finishes its travel. */
  writeCharacteristic(characteristicId: string, value: TargetValue): Promise<void>;
  /** Required before `valueChanged` events arrive for `characteristicId`. Idempotent. */
  enableNotifications(characteristicId: string): Promise<void>;

  renameAccessory(accessoryId: string, name: string): Promise<void>;
  renameService(serviceId: string, name: string): Promise<void>;
  renameRoom(roomId: string, name: string): Promise<void>;
  /** Resolves with the id of the new room. */
  createRoom(homeId: string, name: string): Promise<string>;
  moveAccessory(accessoryId: string, roomId: string): Promise<void>;
  identifyAccessory(accessoryId: string): Promise<void>;
  /** Runs the system pairing flow, and resolves with the ids of the added accessories. */
  pairAccessory(homeId: string): Promise<string[]>;

  /** Creates a scene with no actions, and resolves with its id. */
  createScene(homeId: string, name: string): Promise<string>;
  renameScene(sceneId: string, name: string): Promise<void>;
  /** Adds the action, or updates the scene's existing action for the same characteristic. */
  setSceneAction(sceneId: string, action: SceneAction): Promise<void>;
  removeSceneAction(sceneId: string, characteristicId: string): Promise<void>;
  deleteScene(sceneId: string): Promise<void>;
  /** Rejects with one error for the whole run, with no per-accessory detail. */
  runScene(sceneId: string): Promise<void>;

  /** Creates a disabled automation with no scene, and resolves with its id. */
  createAutomation(homeId: string, name: string, schedule: Schedule): Promise<string>;
  renameAutomation(automationId: string, name: string): Promise<void>;
  setAutomationSchedule(automationId: string, schedule: Schedule): Promise<void>;
  addAutomationScene(automationId: string, sceneId: string): Promise<void>;
  removeAutomationScene(automationId: string, sceneId: string): Promise<void>;
  setAutomationEnabled(automationId: string, enabled: boolean): Promise<void>;
  deleteAutomation(automationId: string): Promise<void>;
}

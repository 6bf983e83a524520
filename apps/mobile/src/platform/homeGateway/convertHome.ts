import type { Accessory, Home, Room, Scene, SceneAction, Service } from '@/domain/home/types';

import { convertAutomation } from './convertAutomation';
import { convertCharacteristic, convertTypeId, convertValue } from './convertCharacteristic';
import type {
  AccessoryPayload,
  ActionSetPayload,
  HomePayload,
  ServicePayload,
  TriggerPayload,
} from './payloads';

const SCENE_ORIGINS = {
  userDefined: 'user',
  triggerOwned: 'automationOwned',
  builtIn: 'builtIn',
} as const satisfies Record<ActionSetPayload['type'], Scene['origin']>;

function convertService(payload: ServicePayload, accessoryId: string): Service {
  return {
    id: payload.id,
    accessoryId,
    type: convertTypeId(payload.type),
    associatedType: payload.associatedType ? convertTypeId(payload.associatedType) : null,
    name: payload.name,
    isPrimary: payload.isPrimary,
    characteristics: payload.characteristics.map((characteristic) =>
      convertCharacteristic(characteristic, payload.id),
    ),
  };
}

function mapBridgeIdsByAccessoryId(accessories: AccessoryPayload[]): Map<string, string> {
  return new Map(
    accessories.flatMap(({ id: bridgeId, bridgedAccessoryIds = [] }) =>
      bridgedAccessoryIds.map((accessoryId) => [accessoryId, bridgeId] as const),
    ),
  );
}

function convertAccessories(home: HomePayload): Accessory[] {
  const bridgeIdsByAccessoryId = mapBridgeIdsByAccessoryId(home.accessories);
  return home.accessories.map(({ matterNodeId = '0', bridgedAccessoryIds = [], ...payload }) => ({
    id: payload.id,
    homeId: home.id,
    roomId: payload.roomId ?? home.defaultRoom.id,
    name: payload.name,
    reachable: payload.isReachable,
    firmware: payload.firmwareVersion ?? null,
    manufacturer: payload.manufacturer ?? '',
    model: payload.model ?? '',
    standard: matterNodeId === '0' ? 'homekit' : 'matter',
    isBridge: payload.hasBridgeCategory || bridgedAccessoryIds.length > 0,
    bridgeId: bridgeIdsByAccessoryId.get(payload.id) ?? null,
    services: payload.services.map((service) => convertService(service, payload.id)),
  }));
}

function convertRooms(home: HomePayload, accessories: Accessory[]): Room[] {
  const rooms = home.rooms.map((room) => ({ ...room, homeId: home.id, isDefault: false }));
  const isDefaultRoomUsed = accessories.some(({ roomId }) => roomId === home.defaultRoom.id);
  return isDefaultRoomUsed
    ? [...rooms, { ...home.defaultRoom, homeId: home.id, isDefault: true }]
    : rooms;
}

function convertScene(payload: ActionSetPayload, homeId: string): Scene {
  const actions = payload.writeActions.flatMap((action): SceneAction[] => {
    const targetValue = convertValue(action.targetValue);
    return targetValue === null || typeof targetValue === 'string'
      ? []
      : [{ characteristicId: action.characteristicId, targetValue }];
  });
  return {
    id: payload.id,
    homeId,
    name: payload.name,
    origin: SCENE_ORIGINS[payload.type],
    actions,
    unsupportedActionCount: payload.actionCount - actions.length,
  };
}

/** HomeKit lists some triggers of its own, which have no events. */
function isInternalTrigger({ eventTrigger }: TriggerPayload): boolean {
  return eventTrigger?.events.length === 0;
}

export function convertHome(payload: HomePayload): Home {
  const accessories = convertAccessories(payload);
  return {
    id: payload.id,
    name: payload.name,
    isPrimary: payload.isPrimary,
    isAdministrator: payload.isAdministrator,
    hubState: payload.hubState,
    rooms: convertRooms(payload, accessories),
    accessories,
    scenes: payload.actionSets.map((actionSet) => convertScene(actionSet, payload.id)),
    automations: payload.triggers
      .filter((trigger) => !isInternalTrigger(trigger))
      .map((trigger) => convertAutomation(trigger, payload.id)),
  };
}

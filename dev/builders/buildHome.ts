import type {
  Accessory,
  Automation,
  Home,
  Scene,
  Schedule,
  TargetValue,
} from '@/domain/home/types';

import { createSlug } from './createSlug';

interface HomeOptions extends Partial<Omit<Home, 'rooms' | 'accessories'>> {
  /** Accessories by room name. A room's id is the slug of its name, after `roomIdPrefix`. */
  rooms?: Record<string, Accessory[]>;
  /** Keeps room ids unique when two homes have a room of the same name. */
  roomIdPrefix?: string;
}

const DEFAULT_ROOM_NAME = 'Default Room';

/** The id is the slug of `name`, which defaults to "Home". "Default Room" is the default room. */
export function buildHome(options: HomeOptions = {}): Home {
  const {
    name = 'Home',
    id = createSlug(name),
    rooms = {},
    roomIdPrefix = '',
    scenes = [],
    automations = [],
    ...overrides
  } = options;
  const getRoomId = (roomName: string) => roomIdPrefix + createSlug(roomName);
  return {
    id,
    name,
    isPrimary: true,
    isAdministrator: true,
    hubState: 'connected',
    rooms: Object.keys(rooms).map((roomName) => ({
      id: getRoomId(roomName),
      homeId: id,
      name: roomName,
      isDefault: roomName === DEFAULT_ROOM_NAME,
    })),
    accessories: Object.entries(rooms).flatMap(([roomName, accessories]) =>
      accessories.map((accessory) => ({ ...accessory, homeId: id, roomId: getRoomId(roomName) })),
    ),
    scenes: scenes.map((scene) => ({ ...scene, homeId: id })),
    automations: automations.map((automation) => ({ ...automation, homeId: id })),
    ...overrides,
  };
}

/** `targets` maps characteristic ids to target values. */
export function buildScene(
  name: string,
  targets: Record<string, TargetValue>,
  overrides: Partial<Scene> = {},
): Scene {
  return {
    id: createSlug(name),
    homeId: 'home',
    name,
    origin: 'user',
    actions: Object.entries(targets).map(([characteristicId, targetValue]) => ({
      characteristicId,
      targetValue,
    })),
    unsupportedActionCount: 0,
    ...overrides,
  };
}

export function buildAutomation(
  name: string,
  trigger: Schedule | Automation['trigger'],
  sceneIds: string[],
  overrides: Partial<Automation> = {},
): Automation {
  return {
    id: createSlug(name),
    homeId: 'home',
    name,
    enabled: true,
    trigger: 'kind' in trigger ? trigger : { kind: 'schedule', schedule: trigger },
    sceneIds,
    blockedReason: null,
    ...overrides,
  };
}

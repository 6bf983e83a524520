import type { CharacteristicValue } from '@/domain/home/types';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import { toNativeSchedule } from './convertAutomation';
import { convertValue } from './convertCharacteristic';
import { convertError, isNotificationAlreadyEnabledError } from './convertError';
import { convertHome } from './convertHome';
import type { HomeEvent, HomeGateway } from './HomeGateway';
import type { NativeHomeModule } from './NativeHomeModule';
import type { HomePayload, ValuePayload } from './payloads';

async function mapErrors<Result>(nativeCall: Promise<Result>): Promise<Result> {
  try {
    return await nativeCall;
  } catch (error) {
    throw convertError(error);
  }
}

function parseValue(valueJson: string): CharacteristicValue {
  return convertValue(JSON.parse(valueJson) as ValuePayload);
}

function subscribeToEvents(
  native: NativeHomeModule,
  listener: (event: HomeEvent) => void,
): Unsubscribe {
  const subscriptions = [
    native.addListener('onHomeAuthorizationChanged', ({ authorization }) =>
      listener({ type: 'authorizationChanged', authorization }),
    ),
    native.addListener('onHomeStructureChanged', () => listener({ type: 'structureChanged' })),
    native.addListener('onCharacteristicValueChanged', ({ characteristicId, valueJson }) =>
      listener({ type: 'valueChanged', characteristicId, value: parseValue(valueJson) }),
    ),
    native.addListener('onAccessoryReachabilityChanged', ({ accessoryId, reachable }) =>
      listener({ type: 'reachabilityChanged', accessoryId, reachable }),
    ),
    native.addListener('onAccessoryRemoved', ({ accessoryId }) =>
      listener({ type: 'accessoryRemoved', accessoryId }),
    ),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createHomeKitGateway(native: NativeHomeModule): HomeGateway {
  return {
    getAuthorization: () => mapErrors(native.getAuthorization()),
    requestAuthorization: () => mapErrors(native.requestAuthorization()),
    async getHomes() {
      const homesJson = await mapErrors(native.getHomes());
      return (JSON.parse(homesJson) as HomePayload[]).map(convertHome);
    },
    subscribe: (listener) => subscribeToEvents(native, listener),

    readCharacteristic: async (id) => parseValue(await mapErrors(native.readCharacteristic(id))),
    writeCharacteristic: (id, value) => mapErrors(native.writeCharacteristic(id, Number(value))),
    async enableNotifications(id) {
      try {
        await native.enableNotifications(id);
      } catch (error) {
        if (!isNotificationAlreadyEnabledError(error)) {
          throw convertError(error);
        }
      }
    },

    renameAccessory: (id, name) => mapErrors(native.renameAccessory(id, name)),
    renameService: (id, name) => mapErrors(native.renameService(id, name)),
    renameRoom: (id, name) => mapErrors(native.renameRoom(id, name)),
    createRoom: (homeId, name) => mapErrors(native.createRoom(homeId, name)),
    moveAccessory: (id, roomId) => mapErrors(native.moveAccessory(id, roomId)),
    identifyAccessory: (id) => mapErrors(native.identifyAccessory(id)),
    pairAccessory: (homeId) => mapErrors(native.pairAccessory(homeId)),

    createScene: (homeId, name) => mapErrors(native.createScene(homeId, name)),
    renameScene: (id, name) => mapErrors(native.renameScene(id, name)),
    setSceneAction: (id, { characteristicId, targetValue }) =>
      mapErrors(native.setSceneAction(id, characteristicId, Number(targetValue))),
    removeSceneAction: (id, characteristicId) =>
      mapErrors(native.removeSceneAction(id, characteristicId)),
    deleteScene: (id) => mapErrors(native.deleteScene(id)),
    runScene: (id) => mapErrors(native.runScene(id)),

    createAutomation: (homeId, name, schedule) =>
      mapErrors(native.createAutomation(homeId, name, toNativeSchedule(schedule))),
    renameAutomation: (id, name) => mapErrors(native.renameAutomation(id, name)),
    setAutomationSchedule: (id, schedule) =>
      mapErrors(native.setAutomationSchedule(id, toNativeSchedule(schedule))),
    addAutomationScene: (id, sceneId) => mapErrors(native.addAutomationScene(id, sceneId)),
    removeAutomationScene: (id, sceneId) => mapErrors(native.removeAutomationScene(id, sceneId)),
    setAutomationEnabled: (id, enabled) => mapErrors(native.setAutomationEnabled(id, enabled)),
    deleteAutomation: (id) => mapErrors(native.deleteAutomation(id)),
  };
}

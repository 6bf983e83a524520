import type { Accessory, Automation, Home } from '@/domain/home/types';

import { coerceValue } from './valueRules';

export function copyAccessory(accessory: Accessory): Accessory {
  return {
    ...accessory,
    services: accessory.services.map((service) => ({
      ...service,
      characteristics: service.characteristics.map((characteristic) => ({
        ...characteristic,
        value: coerceValue(characteristic.format, characteristic.value),
      })),
    })),
  };
}

function copyAutomation(automation: Automation): Automation {
  return { ...automation, sceneIds: [...automation.sceneIds] };
}

/** Copies every object that the fake mutates. */
export function copyHome(home: Home): Home {
  return {
    ...home,
    rooms: home.rooms.map((room) => ({ ...room })),
    accessories: home.accessories.map(copyAccessory),
    scenes: home.scenes.map((scene) => ({
      ...scene,
      actions: scene.actions.map((action) => ({ ...action })),
    })),
    automations: home.automations.map(copyAutomation),
  };
}

/** Copies `home` as `getHomes` reports it. */
export function createHomeSnapshot(home: Home): Home {
  const snapshot = copyHome(home);
  snapshot.rooms = snapshot.rooms.filter(
    (room) => !room.isDefault || home.accessories.some(({ roomId }) => roomId === room.id),
  );
  if (home.hubState === 'notAvailable') {
    for (const automation of snapshot.automations) automation.blockedReason = 'noHub';
  }
  return snapshot;
}

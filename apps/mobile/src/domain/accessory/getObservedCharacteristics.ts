import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Characteristic } from '@/domain/home/types';
import { isReadable } from '@/domain/value/permissions';

import { UPKEEP_TYPES } from './accessoryStatus';

/** The characteristics of an accessory that the app keeps current: controls, sensors, upkeep. */
export function getObservedCharacteristics(
  index: HomeIndex,
  accessoryId: string,
): Characteristic[] {
  const controls = index.controlsByAccessoryId.get(accessoryId) ?? [];
  const sensors = index.sensorsByAccessoryId.get(accessoryId) ?? [];
  const services = index.accessoriesById.get(accessoryId)?.services ?? [];
  const characteristics = new Set([
    ...controls.flatMap((control) => Object.values(control.characteristics)),
    ...sensors.map((sensor) => sensor.characteristic),
    ...services
      .flatMap((service) => service.characteristics)
      .filter(({ type }) => UPKEEP_TYPES.includes(type)),
  ]);
  return [...characteristics].filter(isReadable);
}

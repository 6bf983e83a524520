import { locateCharacteristic, type HomeIndex } from '@/domain/home/HomeIndex';

import type { CharacteristicPath } from './types';

/** Empty when `characteristicId` is not in the index, so that it matches no characteristic. */
export function getCharacteristicPath(
  index: HomeIndex,
  characteristicId: string,
): CharacteristicPath {
  const location = locateCharacteristic(index, characteristicId);
  if (!location) return '';
  const { characteristic, service, accessoryId } = location;
  const services = index.accessoriesById.get(accessoryId)?.services ?? [];
  const serviceIndex = services.filter(({ type }) => type === service.type).indexOf(service);
  return `${service.type}/${serviceIndex}/${characteristic.type}`;
}

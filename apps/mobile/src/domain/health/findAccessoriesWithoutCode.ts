import type { Accessory, Home } from '@/domain/home/types';

/** A bridge has the one setup code for all its accessories, whichever of them it is linked to. */
export function findAccessoriesWithoutCode(
  home: Home,
  accessoryIdsWithCode: ReadonlySet<string>,
): Accessory[] {
  const coveredIds = new Set(
    home.accessories
      .filter(({ id }) => accessoryIdsWithCode.has(id))
      .map(({ id, bridgeId }) => bridgeId ?? id),
  );
  return home.accessories.filter(({ id, bridgeId }) => bridgeId === null && !coveredIds.has(id));
}

import { createHomeIndex, type HomeIndex } from '@/domain/home/HomeIndex';
import type { Accessory, CharacteristicValue } from '@/domain/home/types';
import type { ValueSource } from '@/domain/value/ValueSource';

import { buildHome } from '../../dev/builders';

/** Indexes a home whose only room, with the id "room", holds `accessories`. */
export function indexAccessories(...accessories: Accessory[]): HomeIndex {
  return createHomeIndex([buildHome({ rooms: { Room: accessories } })]);
}

/** Reads `overrides`, and otherwise the values that the accessories were built with. */
export function createValueSource(
  index: HomeIndex,
  overrides: Record<string, CharacteristicValue> = {},
): ValueSource {
  return {
    getValue: (id) => overrides[id] ?? index.characteristicsById.get(id)?.value ?? null,
    isMoving: () => false,
  };
}

import {
  buildCompanionSnapshot,
  type SnapshotSource,
} from '@/domain/companion/buildCompanionSnapshot';
import type { CompanionSnapshot } from '@/domain/companion/types';
import { FREE_ENTITLEMENT } from '@/domain/entitlement/entitlement';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import { getVisibleScenes } from '@/domain/scene/sceneSections';

import { createValueSource } from './indexAccessories';

const OBSERVED_AT = Date.UTC(2027, 0, 10, 12);

/** The snapshot of a Pro user who has pinned every control of `index`. */
export function buildSnapshotOf(
  index: HomeIndex,
  overrides: Partial<SnapshotSource> = {},
): CompanionSnapshot {
  return buildCompanionSnapshot({
    index,
    isHomeAccessGranted: true,
    selectedHomeId: index.homes[0]?.id ?? null,
    temperatureUnit: 'celsius',
    entitlement: { ...FREE_ENTITLEMENT, tier: 'pro', plan: 'lifetime' },
    favorites: [...index.controlsByServiceId.values()],
    scenes: index.homes.flatMap(({ id }) => getVisibleScenes(index, id, [], [])),
    values: createValueSource(index),
    isResponding: () => true,
    getObservedAt: () => OBSERVED_AT,
    ...overrides,
  });
}

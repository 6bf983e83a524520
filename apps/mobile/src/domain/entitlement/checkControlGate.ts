import type { HomeIndex } from '@/domain/home/HomeIndex';
import { resolveReference } from '@/domain/reference/references';

import type { Entitlement } from './entitlement';

/** `claimsFreeAccessory` is allowed, and makes the one accessory it touches the free one. */
export type GateDecision = 'allowed' | 'claimsFreeAccessory' | 'blocked';

/** Decides whether an action that touches `accessoryIds` (distinct) can go ahead. */
export function checkControlGate(
  entitlement: Entitlement,
  index: HomeIndex,
  accessoryIds: string[],
): GateDecision {
  if (entitlement.tier === 'pro' || accessoryIds.length === 0) return 'allowed';
  if (accessoryIds.length > 1) return 'blocked';
  if (entitlement.freeAccessory === null) return 'claimsFreeAccessory';
  const freeAccessoryId = resolveReference(index, entitlement.freeAccessory);
  return accessoryIds[0] === freeAccessoryId ? 'allowed' : 'blocked';
}

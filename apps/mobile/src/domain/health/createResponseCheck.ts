import { groupBy } from '@/domain/collection/groupBy';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Accessory, Home } from '@/domain/home/types';

import type { HealthCheck, HealthIssue } from './types';

interface BridgeCheck {
  issue: HealthIssue;
  /** The bridge is down when none of these accessories responds. */
  evidenceIds: string[];
  /** The bridge and its accessories. */
  memberIds: string[];
}

function createBridgeCheck(
  index: HomeIndex,
  bridge: Accessory,
  bridgedAccessories: Accessory[],
): BridgeCheck {
  // Only an accessory with a control is read, so only its lack of response is evidence.
  const isObserved = (id: string): boolean => index.controlsByAccessoryId.has(id);
  const bridgedIds = bridgedAccessories.map(({ id }) => id);
  const observedIds = bridgedIds.filter(isObserved);
  // One unresponsive accessory does not implicate a bridge that responds.
  const isBridgeEvidence = observedIds.length <= 1 || isObserved(bridge.id);
  return {
    issue: {
      id: `bridgeDown:${bridge.id}`,
      type: 'bridgeDown',
      accessory: bridge,
      bridgedAccessories,
    },
    evidenceIds: isBridgeEvidence ? [...observedIds, bridge.id] : observedIds,
    memberIds: [bridge.id, ...bridgedIds],
  };
}

/** Finds the accessories that do not respond, grouped under their bridge when it is down. */
export function createResponseCheck(index: HomeIndex, home: Home): HealthCheck {
  const accessoriesByBridgeId = groupBy(home.accessories, ({ bridgeId }) => bridgeId);
  const bridgeChecks = home.accessories.flatMap((accessory) => {
    const bridgedAccessories = accessoriesByBridgeId.get(accessory.id);
    return bridgedAccessories ? [createBridgeCheck(index, accessory, bridgedAccessories)] : [];
  });
  // A bridge with no control of its own is reported only as down.
  const issuesByAccessoryId = new Map<string, HealthIssue>(
    home.accessories
      .filter(({ id }) => !accessoriesByBridgeId.has(id) || index.controlsByAccessoryId.has(id))
      .map((accessory) => [
        accessory.id,
        { id: `noResponse:${accessory.id}`, type: 'noResponse', accessory },
      ]),
  );
  const accessoryIds = [...issuesByAccessoryId.keys()];

  return (values) => {
    const isUnresponsive = (id: string): boolean => !values.isResponding(id);
    const downBridges = bridgeChecks.filter(({ evidenceIds }) => evidenceIds.every(isUnresponsive));
    const groupedIds = new Set(downBridges.flatMap(({ memberIds }) => memberIds));
    const ungroupedIds = accessoryIds.filter((id) => isUnresponsive(id) && !groupedIds.has(id));
    return [
      ...downBridges.map(({ issue }) => issue),
      ...ungroupedIds.flatMap((id) => issuesByAccessoryId.get(id) ?? []),
    ];
  };
}

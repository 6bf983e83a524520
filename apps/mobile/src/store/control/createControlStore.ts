import { locateCharacteristic, type HomeIndex } from '@/domain/home/HomeIndex';
import type { CharacteristicWrite } from '@/domain/home/types';
import { normalizeValue } from '@/domain/value/normalizeValue';
import { isWritable } from '@/domain/value/permissions';
import { mergeOutcomes } from '@/domain/write/outcomes';
import type { AccessoryOutcome, WriteResult } from '@/domain/write/types';
import type { StoreDependencies } from '@/platform/AppDependencies';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { combineSubscriptions } from '@/store/async/subscriptions';
import type { EntitlementStore } from '@/store/entitlement/createEntitlementStore';
import type { HomeStructureStore } from '@/store/home/createHomeStructureStore';
import type { ValueReader } from '@/store/values/createValueReader';
import type { ValueStore } from '@/store/values/createValueStore';

import { createTimedOutWriteTracker } from './createTimedOutWriteTracker';
import { createWriteAuthorizer, type WriteAuthorizer } from './createWriteAuthorizer';
import { createWriteQueue, type QueuedWrite } from './createWriteQueue';

export interface WriteOptions {
  /** Marks a slider value from the middle of a drag. */
  isIntermediate?: boolean;
}

export interface ControlStore extends WriteAuthorizer {
  /** The one path by which the app writes to accessories. Never rejects. */
  writeCharacteristics: (
    writes: CharacteristicWrite[],
    options?: WriteOptions,
  ) => Promise<WriteResult>;
  start: () => Unsubscribe;
}

interface NormalizedWrites {
  validWrites: QueuedWrite[];
  refusals: AccessoryOutcome[];
}

function normalizeWrites(
  index: HomeIndex,
  writes: CharacteristicWrite[],
  isIntermediate: boolean,
): NormalizedWrites {
  const result: NormalizedWrites = { validWrites: [], refusals: [] };
  for (const { characteristicId, value: requestedValue } of writes) {
    const location = locateCharacteristic(index, characteristicId);
    if (!location) continue;
    const { characteristic, accessoryId } = location;
    const { serviceId } = characteristic;
    const value = isWritable(characteristic)
      ? normalizeValue(characteristic, requestedValue)
      : null;
    if (value === null) {
      result.refusals.push({ accessoryId, status: 'refused', reason: 'invalidValue' });
    } else {
      result.validWrites.push({ accessoryId, serviceId, characteristicId, value, isIntermediate });
    }
  }
  return result;
}

export function createControlStore(
  { homeGateway, appLifecycle }: StoreDependencies,
  home: HomeStructureStore,
  values: ValueStore,
  reader: ValueReader,
  entitlement: EntitlementStore,
): ControlStore {
  const authorizer = createWriteAuthorizer(home, entitlement);
  const timedOutWrites = createTimedOutWriteTracker(values, reader);
  const queue = createWriteQueue(homeGateway, values, timedOutWrites);

  async function sendWrite(write: QueuedWrite): Promise<AccessoryOutcome> {
    return { ...(await queue.enqueueWrite(write)), accessoryId: write.accessoryId };
  }

  function cancelUnsentWrites(): void {
    authorizer.answerPrompt(false);
    queue.discardQueuedWrites();
  }

  return {
    ...authorizer,
    async writeCharacteristics(writes, { isIntermediate = false } = {}) {
      const { validWrites, refusals } = normalizeWrites(home.getIndex(), writes, isIntermediate);
      const authorization = await authorizer.authorizeWrites(validWrites);
      if (authorization.status !== 'granted') return { status: authorization.status, outcomes: [] };

      values.setPendingValues(validWrites);
      const outcomes = await Promise.all(validWrites.map(sendWrite));
      authorization.reportOutcomes(outcomes);
      return { status: 'completed', outcomes: mergeOutcomes([...outcomes, ...refusals]) };
    },
    start: () =>
      combineSubscriptions(
        appLifecycle.subscribe((event) => {
          if (event === 'backgrounded') cancelUnsentWrites();
        }),
        timedOutWrites.start(),
        cancelUnsentWrites,
      ),
  };
}

import type { TargetValue } from '@/domain/home/types';
import { createErrorOutcome } from '@/domain/write/outcomes';
import type { WriteOutcome } from '@/domain/write/types';
import type { HomeGateway } from '@/platform/homeGateway/HomeGateway';
import { createTimerMap } from '@/store/async/createTimerMap';
import { withTimeout } from '@/store/async/withTimeout';
import type { ValueStore } from '@/store/values/createValueStore';

import type { TimedOutWriteTracker } from './createTimedOutWriteTracker';

/** Just over a quarter of a second, so that no second of a drag holds more than four writes. */
const SLIDER_INTERVAL_MS = 255;

export interface QueuedWrite {
  accessoryId: string;
  serviceId: string;
  characteristicId: string;
  value: TargetValue;
  /** A slider value from the middle of a drag, which is sent at a limited rate. */
  isIntermediate: boolean;
}

interface QueueEntry extends QueuedWrite {
  /** The callers of this write and of the queued writes that it replaced. */
  resolvers: ((outcome: WriteOutcome) => void)[];
}

export interface WriteQueue {
  enqueueWrite: (write: QueuedWrite) => Promise<WriteOutcome>;
  /** Drops every write that has not been sent. */
  discardQueuedWrites: () => void;
}

/** Sends one write at a time for each service, in order. Services proceed in parallel. */
export function createWriteQueue(
  homeGateway: HomeGateway,
  values: ValueStore,
  timedOutWrites: TimedOutWriteTracker,
): WriteQueue {
  /** By service id, then by characteristic id, in order of arrival. */
  const queues = new Map<string, Map<string, QueueEntry>>();
  const busyServiceIds = new Set<string>();
  const throttleTimers = createTimerMap();

  function discardServiceQueue(serviceId: string, outcome: WriteOutcome): void {
    const entries = [...(queues.get(serviceId)?.values() ?? [])];
    queues.delete(serviceId);
    for (const entry of entries) {
      values.dropPendingValue(entry.characteristicId);
      entry.resolvers.forEach((resolve) => resolve(outcome));
    }
  }

  function recordOutcome(entry: QueueEntry, outcome: WriteOutcome): void {
    const { accessoryId, serviceId, characteristicId, value } = entry;
    if (outcome.status === 'timedOut') discardServiceQueue(serviceId, outcome);
    const isLatest = !queues.get(serviceId)?.has(characteristicId);

    if (outcome.status === 'succeeded') values.acknowledgeWrite(characteristicId, value, isLatest);
    else if (isLatest) values.dropPendingValue(characteristicId);
    if (outcome.status !== 'refused') {
      values.setResponding(accessoryId, outcome.status === 'succeeded');
    }
    entry.resolvers.forEach((resolve) => resolve(outcome));
  }

  async function sendEntry(entry: QueueEntry): Promise<void> {
    const { accessoryId, serviceId, characteristicId, value } = entry;
    busyServiceIds.add(serviceId);
    if (entry.isIntermediate) {
      throttleTimers.start(characteristicId, SLIDER_INTERVAL_MS, () => sendNextEntry(serviceId));
    }
    const responseCount = values.getResponseCount(accessoryId);
    const request = homeGateway.writeCharacteristic(characteristicId, value);
    const outcome = await withTimeout(request).then(
      (): WriteOutcome => ({ status: 'succeeded' }),
      createErrorOutcome,
    );
    if (outcome.status === 'timedOut') timedOutWrites.trackWrite(entry, request, responseCount);
    busyServiceIds.delete(serviceId);
    recordOutcome(entry, outcome);
    sendNextEntry(serviceId);
  }

  function sendNextEntry(serviceId: string): void {
    const queue = queues.get(serviceId);
    const entry = queue?.values().next().value;
    if (!entry || busyServiceIds.has(serviceId)) return;
    if (entry.isIntermediate && throttleTimers.has(entry.characteristicId)) return;
    queue.delete(entry.characteristicId);
    if (queue.size === 0) queues.delete(serviceId);
    void sendEntry(entry);
  }

  return {
    enqueueWrite: (write) =>
      new Promise((resolve) => {
        const { serviceId, characteristicId } = write;
        const queue = queues.get(serviceId) ?? new Map<string, QueueEntry>();
        const resolvers = [...(queue.get(characteristicId)?.resolvers ?? []), resolve];
        // Deleting first moves the newer value behind the other queued writes of the service.
        queue.delete(characteristicId);
        queues.set(serviceId, queue.set(characteristicId, { ...write, resolvers }));
        sendNextEntry(serviceId);
      }),
    discardQueuedWrites() {
      throttleTimers.cancelAll();
      [...queues.keys()].forEach((id) => discardServiceQueue(id, { status: 'skipped' }));
    },
  };
}

import type { TargetValue } from '@/domain/home/types';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { ValueReader } from '@/store/values/createValueReader';
import type { ValueStore } from '@/store/values/createValueStore';

interface TimedOutWrite {
  accessoryId: string;
  characteristicId: string;
  value: TargetValue;
}

/**
 * A write cannot be canceled, so one that has timed out can still take effect. The platform does
 * not echo the app's own writes, so no event would correct the value on screen.
 */
export interface TimedOutWriteTracker {
  /**
   * `request` is the gateway's promise for `write`, which can still resolve. `responseCount` is
   * that of the accessory when the write was sent.
   */
  trackWrite: (write: TimedOutWrite, request: Promise<void>, responseCount: number) => void;
  start: () => Unsubscribe;
}

export function createTimedOutWriteTracker(
  values: ValueStore,
  reader: ValueReader,
): TimedOutWriteTracker {
  /** By characteristic id. `sequenceNumber` is that of the characteristic at the timeout. */
  const timeouts = new Map<string, { accessoryId: string; sequenceNumber: number }>();

  function readUncertainValues(recoveredAccessoryId: string): void {
    for (const [characteristicId, { accessoryId, sequenceNumber }] of timeouts) {
      if (accessoryId !== recoveredAccessoryId) continue;
      timeouts.delete(characteristicId);
      if (values.getSequenceNumber(characteristicId) === sequenceNumber) {
        void reader.readCharacteristic(characteristicId);
      }
    }
  }

  return {
    trackWrite({ accessoryId, characteristicId, value }, request, responseCount) {
      const sequenceNumber = values.getSequenceNumber(characteristicId);
      timeouts.set(characteristicId, { accessoryId, sequenceNumber });
      // An accessory that has answered something else meanwhile can be working.
      if (values.getResponseCount(accessoryId) !== responseCount)
        reader.queueRefresh([accessoryId]);

      function applyLateAcknowledgment(): void {
        if (values.getSequenceNumber(characteristicId) === sequenceNumber) {
          values.applyReport({ characteristicId, value, source: 'notification' });
        } else if (values.live.getConfirmedValue(characteristicId) !== value) {
          // Another value was confirmed meanwhile, and the order of the two is unknown.
          void reader.readCharacteristic(characteristicId);
        }
      }
      request.then(applyLateAcknowledgment, () => undefined);
    },
    start: () => values.subscribeToRecoveries(readUncertainValues),
  };
}

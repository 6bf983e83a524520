import { getChartSpan, type ChartRange } from '@/domain/history/chartRanges';
import { DAY_MS, SAMPLING_INTERVAL_MS, SECOND_MS } from '@/domain/history/durations';
import { buildEventHistory, type EventHistory } from '@/domain/history/eventHistory';
import { buildLineHistory, type LineHistory } from '@/domain/history/lineHistory';
import { getRetentionStartMs, type RetentionDays } from '@/domain/history/retention';
import { readSensor, type Sensor } from '@/domain/sensor/resolveSensors';
import { isBinaryKind } from '@/domain/sensor/sensorKinds';
import type { StoreDependencies } from '@/platform/AppDependencies';
import type { LifecycleEvent } from '@/platform/appLifecycle/AppLifecycle';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { createTimerMap } from '@/store/async/createTimerMap';
import { combineSubscriptions, createEmitter } from '@/store/async/subscriptions';
import type { CoreStores } from '@/store/createCoreStores';
import type { StoredRecord } from '@/store/persistence/createStoredRecord';
import type { ValueReport } from '@/store/values/createValueStore';

import { createReadingLog } from './createReadingLog';
import { createRetentionPolicy } from './createRetentionPolicy';

export const FLUSH_DELAY_MS = 30 * SECOND_MS;

/** Counted from when the homes have loaded, so that the first screen is drawn before the prune. */
export const PRUNE_DELAY_MS = 5 * SECOND_MS;

const VALUE_PRECISION = 100;

export type SensorHistory = LineHistory | EventHistory;

export interface HistoryStore {
  retentionRecord: StoredRecord<RetentionDays>;
  /** Saves the choice and deletes older readings. Resolves with whether the choice was saved. */
  setRetentionDays: (retentionDays: RetentionDays) => Promise<boolean>;
  /** Null when `range` holds no reading. Rejects if storage cannot be read. */
  readHistory: (sensor: Sensor, range: ChartRange) => Promise<SensorHistory | null>;
  /** Calls `listener` with the characteristic id of each recorded reading. */
  subscribeToReadings: (listener: (characteristicId: string) => void) => Unsubscribe;
  start: () => Unsubscribe;
}

export function createHistoryStore(
  { keyValueStorage, appLifecycle }: StoreDependencies,
  stores: CoreStores,
): HistoryStore {
  const { home, values, reader, records } = stores;
  const log = createReadingLog(keyValueStorage, stores);
  const retention = createRetentionPolicy(records, log);
  const recordedIds = createEmitter<string>();
  const timers = createTimerMap();

  function scheduleFlush(): void {
    if (!timers.has('flush')) timers.start('flush', FLUSH_DELAY_MS, () => void log.flushReadings());
  }

  function schedulePrune(): void {
    timers.start('prune', PRUNE_DELAY_MS, () => void retention.pruneIfDue());
  }

  /** The reader itself reads every sensor at launch and on each return to the foreground. */
  function scheduleSampling(): void {
    timers.start('sample', SAMPLING_INTERVAL_MS, () => {
      reader.queueRefresh(home.getIndex().sensorsByAccessoryId.keys());
      schedulePrune();
      scheduleSampling();
    });
  }

  function recordReport({ characteristicId }: ValueReport): void {
    const sensor = home.getIndex().sensorsByCharacteristicId.get(characteristicId);
    const sensorValue = sensor ? readSensor(values.live, sensor) : null;
    if (!sensor || sensorValue === null) return;
    const value = isBinaryKind(sensor.kind)
      ? Number(sensorValue !== 0)
      : Math.round(sensorValue * VALUE_PRECISION) / VALUE_PRECISION;
    if (!log.appendReading(characteristicId, { timeMs: Date.now(), value })) return;
    scheduleFlush();
    recordedIds.emit(characteristicId);
  }

  function handleLifecycleEvent(event: LifecycleEvent): void {
    // The user can end the app from the app switcher, where it is only deactivated.
    if (event === 'deactivated' || event === 'backgrounded') void log.flushReadings();
    if (event === 'backgrounded') timers.cancelAll();
    if (event === 'foregrounded') {
      scheduleSampling();
      schedulePrune();
    }
  }

  async function readHistory(sensor: Sensor, range: ChartRange): Promise<SensorHistory | null> {
    const span = getChartSpan(range, Date.now());
    const retentionStartMs = getRetentionStartMs(retention.record.getValue(), span.endMs);
    // The preceding day gives the sensor's state at the start of the span.
    const readSpan = { ...span, startMs: Math.max(span.startMs, retentionStartMs) - DAY_MS };
    const readings = await log.readReadings(sensor.characteristic.id, readSpan);
    return isBinaryKind(sensor.kind)
      ? buildEventHistory(readings, span, range)
      : buildLineHistory(readings, span);
  }

  return {
    retentionRecord: retention.record,
    setRetentionDays: retention.setRetentionDays,
    readHistory,
    subscribeToReadings: recordedIds.subscribe,
    start() {
      scheduleSampling();
      return combineSubscriptions(
        retention.start(),
        values.subscribeToReports(recordReport),
        // A flush also saves each sensor's current id and description.
        home.subscribeToIndex(() => {
          scheduleFlush();
          schedulePrune();
        }),
        appLifecycle.subscribe(handleLifecycleEvent),
        () => timers.cancelAll(),
      );
    },
  };
}

import { createStore, type StoreApi } from 'zustand';

import type { Control } from '@/domain/control/types';
import { locateCharacteristic, type HomeIndex } from '@/domain/home/HomeIndex';
import type { CharacteristicValue, TargetValue } from '@/domain/home/types';
import { isValueMatch } from '@/domain/value/isValueMatch';
import type { HomeValueSource } from '@/domain/value/ValueSource';
import type { StoreDependencies } from '@/platform/AppDependencies';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { createTimerMap } from '@/store/async/createTimerMap';
import { combineSubscriptions, createEmitter } from '@/store/async/subscriptions';
import type { HomeStructureStore } from '@/store/home/createHomeStructureStore';

import { createResponseTracker } from './createResponseTracker';
import { createTravelTracker } from './createTravelTracker';

/** How long an acknowledged value hides other reports, such as the steps of a fading bulb. */
const SETTLING_PERIOD_MS = 2_500;

/** `getValue` returns the pending value if there is one, and otherwise the confirmed value. */
export interface LiveValues extends HomeValueSource {
  getConfirmedValue(characteristicId: string): CharacteristicValue;
  isPending(characteristicId: string): boolean;
}

/** A value that came from the accessory itself, never from a cache. It can repeat the last one. */
export interface ValueReport {
  characteristicId: string;
  value: CharacteristicValue;
  source: 'read' | 'notification';
}

export interface ValueRevision {
  /** Increases by one after each change of `live`, whose maps are updated in place. */
  revision: number;
  /** Set when this revision changed the value of one characteristic and nothing else. */
  changedCharacteristicId: string | null;
}

export interface ValueStore {
  state: StoreApi<ValueRevision>;
  live: LiveValues;
  subscribeToReports: (listener: (report: ValueReport) => void) => Unsubscribe;
  /** Reports the id of an accessory that answers again after a period of no response. */
  subscribeToRecoveries: (listener: (accessoryId: string) => void) => Unsubscribe;
  /** Increases with each confirmed value of the characteristic, to detect an overtaken read. */
  getSequenceNumber: (characteristicId: string) => number;
  /** Increases with each answer from the accessory. */
  getResponseCount: (accessoryId: string) => number;
  applyReport: (report: ValueReport) => void;
  setResponding: (accessoryId: string, isResponding: boolean) => void;
  setPendingValues: (writes: { characteristicId: string; value: TargetValue }[]) => void;
  /** Records an acknowledgment. `isLatest` is false when a newer value is waiting to be sent. */
  acknowledgeWrite: (characteristicId: string, value: TargetValue, isLatest: boolean) => void;
  dropPendingValue: (characteristicId: string) => void;
  start: () => Unsubscribe;
}

export function createValueStore(
  { homeGateway }: StoreDependencies,
  home: HomeStructureStore,
): ValueStore {
  const state = createStore<ValueRevision>(() => ({ revision: 0, changedCharacteristicId: null }));
  const confirmedValues = new Map<string, CharacteristicValue>();
  const pendingValues = new Map<string, TargetValue>();
  const sequenceNumbers = new Map<string, number>();
  const responses = createResponseTracker();
  const settlingTimers = createTimerMap();
  const reports = createEmitter<ValueReport>();
  const recoveries = createEmitter<string>();

  const publishChange = (changedCharacteristicId: string | null = null): void =>
    state.setState(({ revision }) => ({ revision: revision + 1, changedCharacteristicId }));
  const getConfirmedValue = (id: string): CharacteristicValue => confirmedValues.get(id) ?? null;
  const getValue = (id: string): CharacteristicValue =>
    pendingValues.get(id) ?? getConfirmedValue(id);
  const getSequenceNumber = (id: string): number => sequenceNumbers.get(id) ?? 0;
  const travel = createTravelTracker(getValue, publishChange);

  function findControl(characteristicId: string, role: 'target' | 'current'): Control | null {
    const { characteristicsById, controlsByServiceId } = home.getIndex();
    const control = controlsByServiceId.get(
      characteristicsById.get(characteristicId)?.serviceId ?? '',
    );
    return control?.characteristics[role]?.id === characteristicId ? control : null;
  }

  function confirmValue(characteristicId: string, value: CharacteristicValue): void {
    confirmedValues.set(characteristicId, value);
    sequenceNumbers.set(characteristicId, getSequenceNumber(characteristicId) + 1);
  }

  function releasePendingValue(characteristicId: string): void {
    settlingTimers.cancel(characteristicId);
    pendingValues.delete(characteristicId);
  }

  /** Returns whether the report concerns a motor or a bolt. */
  function trackTravel({ characteristicId, source }: ValueReport): boolean {
    const movedControl = findControl(characteristicId, 'current');
    if (movedControl) travel.recordProgress(movedControl);
    const redirectedControl = source === 'notification' && findControl(characteristicId, 'target');
    if (redirectedControl) travel.startTravel(redirectedControl);
    return Boolean(movedControl ?? redirectedControl);
  }

  function applyReport(report: ValueReport): void {
    const { characteristicId, value } = report;
    const location = locateCharacteristic(home.getIndex(), characteristicId);
    if (!location) return;
    const hasChanged = !Object.is(value, getConfirmedValue(characteristicId));
    const hasRecovered = responses.recordResponse(location.accessoryId, true);
    const pendingValue = pendingValues.get(characteristicId);
    const hasSettled =
      pendingValue !== undefined &&
      settlingTimers.has(characteristicId) &&
      isValueMatch(location.characteristic, value, pendingValue);

    confirmValue(characteristicId, value);
    if (hasSettled) releasePendingValue(characteristicId);
    const affectsTravel = hasChanged && trackTravel(report);
    if (affectsTravel || hasRecovered) publishChange();
    else if (hasChanged || hasSettled) publishChange(characteristicId);
    if (hasRecovered) recoveries.emit(location.accessoryId);
    reports.emit(report);
  }

  function setResponding(accessoryId: string, isResponding: boolean): void {
    if (!responses.recordResponse(accessoryId, isResponding)) return;
    publishChange();
    if (isResponding) recoveries.emit(accessoryId);
  }

  /** Takes cached values and reachability from a snapshot only for what is new in it. */
  function applySnapshot(index: HomeIndex, previousIndex: HomeIndex): void {
    for (const { id } of previousIndex.characteristicsById.values()) {
      if (index.characteristicsById.has(id)) continue;
      confirmedValues.delete(id);
      sequenceNumbers.delete(id);
    }
    for (const { id, value } of index.characteristicsById.values()) {
      const isUnknown = getConfirmedValue(id) === null && !sequenceNumbers.has(id);
      if (isUnknown) confirmedValues.set(id, value);
    }
    responses.applySnapshot(index, previousIndex);
    publishChange();
  }

  return {
    state,
    live: {
      getValue,
      getConfirmedValue,
      isMoving: travel.isMoving,
      isPending: (characteristicId) => pendingValues.has(characteristicId),
      isResponding: responses.isResponding,
    },
    subscribeToReports: reports.subscribe,
    subscribeToRecoveries: recoveries.subscribe,
    getSequenceNumber,
    getResponseCount: responses.getResponseCount,
    applyReport,
    setResponding,
    setPendingValues(writes) {
      for (const { characteristicId, value } of writes) {
        settlingTimers.cancel(characteristicId);
        pendingValues.set(characteristicId, value);
        const control = findControl(characteristicId, 'target');
        if (control) travel.startTravel(control);
      }
      publishChange();
    },
    acknowledgeWrite(characteristicId, value, isLatest) {
      const hasChanged = value !== getConfirmedValue(characteristicId);
      confirmValue(characteristicId, value);
      if (hasChanged) publishChange(characteristicId);
      if (!isLatest) return;
      settlingTimers.start(characteristicId, SETTLING_PERIOD_MS, () => {
        releasePendingValue(characteristicId);
        publishChange(characteristicId);
      });
    },
    dropPendingValue(characteristicId) {
      releasePendingValue(characteristicId);
      const control = findControl(characteristicId, 'target');
      if (control) travel.stopTravel(control.serviceId);
      publishChange();
    },
    start: () =>
      combineSubscriptions(
        home.subscribeToIndex(applySnapshot),
        homeGateway.subscribe((event) => {
          if (event.type === 'valueChanged') {
            const { characteristicId, value } = event;
            applyReport({ characteristicId, value, source: 'notification' });
          } else if (event.type === 'reachabilityChanged') {
            setResponding(event.accessoryId, event.reachable);
          }
        }),
        () => settlingTimers.cancelAll(),
        travel.stopAll,
      ),
  };
}

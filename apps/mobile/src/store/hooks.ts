import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { checkControlGate, type GateDecision } from '@/domain/entitlement/checkControlGate';
import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Home } from '@/domain/home/types';

import { useStores } from './contexts';
import type { StoredRecord } from './persistence/createStoredRecord';
import { getSelectedHome } from './preferences/createPreferenceStore';
import { createCachedSelector } from './values/createCachedSelector';
import type { LiveValues } from './values/createValueStore';

export function useRecordValue<Value>(record: StoredRecord<Value>): Value {
  return useStore(record.state, (state) => state.value);
}

/** Changes with the structure of the homes, and never with a value. */
export function useHomeIndex(): HomeIndex {
  return useStore(useStores().home.state, (state) => state.index);
}

/** Null only while the user has no home. */
export function useSelectedHome(): Home | null {
  return getSelectedHome(useHomeIndex(), useRecordValue(useStores().preferences.record));
}

/**
 * Renders again only when the result of `select` changes, compared one level deep. `select` runs
 * after each event that concerns a value it read, and must return primitives or a flat collection.
 */
export function useLiveValues<Selection>(select: (values: LiveValues) => Selection): Selection {
  const { values } = useStores();
  const getSelection = useMemo(() => createCachedSelector(values, select), [values, select]);
  return useStore(values.state, useShallow(getSelection));
}

export function useGateDecision(accessoryIds: string[]): GateDecision {
  const entitlement = useRecordValue(useStores().entitlement.record);
  return checkControlGate(entitlement, useHomeIndex(), accessoryIds);
}

/** Has the accessory read ahead of the ones that are not on screen. */
export function useReadPriority(accessoryId: string): void {
  const { reader } = useStores();
  useEffect(() => reader.prioritizeAccessory(accessoryId), [reader, accessoryId]);
}

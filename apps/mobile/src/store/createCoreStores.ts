import type { StoreDependencies } from '@/platform/AppDependencies';

import { createControlStore, type ControlStore } from './control/createControlStore';
import {
  createEntitlementStore,
  type EntitlementStore,
} from './entitlement/createEntitlementStore';
import { createFavoriteStore, type FavoriteStore } from './favorites/createFavoriteStore';
import { createHomeEditStore, type HomeEditStore } from './home/createHomeEditStore';
import { createHomeStructureStore, type HomeStructureStore } from './home/createHomeStructureStore';
import { createNoticeStore, type NoticeStore } from './notices/createNoticeStore';
import { createRecordRegistry, type RecordRegistry } from './persistence/createRecordRegistry';
import { createPreferenceStore, type PreferenceStore } from './preferences/createPreferenceStore';
import { createValueReader, type ValueReader } from './values/createValueReader';
import { createValueStore, type ValueStore } from './values/createValueStore';

/** The stores that every feature's store can build on. */
export interface CoreStores {
  notices: NoticeStore;
  records: RecordRegistry;
  home: HomeStructureStore;
  homeEdits: HomeEditStore;
  values: ValueStore;
  reader: ValueReader;
  entitlement: EntitlementStore;
  control: ControlStore;
  favorites: FavoriteStore;
  preferences: PreferenceStore;
}

export function createCoreStores(dependencies: StoreDependencies): CoreStores {
  const notices = createNoticeStore();
  const records = createRecordRegistry(dependencies, notices);
  const home = createHomeStructureStore(dependencies, records);
  const values = createValueStore(dependencies, home);
  const reader = createValueReader(dependencies, home, values);
  const entitlement = createEntitlementStore(dependencies, records, notices, home);
  return {
    notices,
    records,
    home,
    homeEdits: createHomeEditStore(dependencies, records, home),
    values,
    reader,
    entitlement,
    control: createControlStore(dependencies, home, values, reader, entitlement),
    favorites: createFavoriteStore(dependencies, records, home),
    preferences: createPreferenceStore(records, home),
  };
}

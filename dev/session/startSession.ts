import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/platform/keyValueStorage/KeyValueStorage';

import { createSeededFakes } from '../seeds/createSeededFakes';
import type { FakeStoreDependencies } from '../fakes/createFakeStoreDependencies';
import type { Fixture } from '../fixtures/Fixture';
import { buildFixture } from '../fixtures/fixtures';
import { importHapDocument } from '../hapImport/importHapDocument';
import {
  capturePlatformState,
  restorePlatformState,
  subscribeToPlatformState,
} from './platformState';
import type { PlatformState, SessionSource, SessionStorage } from './SessionStorage';

const DEFAULT_SOURCE: SessionSource = { kind: 'fixture', fixtureName: 'default' };

export interface Session {
  source: SessionSource;
  fakes: Omit<FakeStoreDependencies, 'keyValueStorage'> & { keyValueStorage: KeyValueStorage };
  /** Makes the next launch start clean from `nextSource`. Rejects if that source is invalid. */
  endSession: (nextSource: SessionSource) => Promise<void>;
}

function buildSourceFixture(source: SessionSource): Fixture {
  return source.kind === 'fixture'
    ? buildFixture(source.fixtureName)
    : { homes: [importHapDocument(JSON.parse(source.documentText))] };
}

async function seedSource(source: SessionSource, fixture: Fixture): Promise<PlatformState> {
  const fakes = await createSeededFakes(
    fixture,
    source.kind === 'fixture' ? source.fixtureName : null,
  );
  const staleKeys = await AsyncStorage.getAllKeys();
  const entries = [...fakes.keyValueStorage.items];
  // AsyncStorage refuses an empty list on the phone.
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
  if (entries.length > 0) await AsyncStorage.multiSet(entries);
  return capturePlatformState(fakes);
}

/** Continues the saved session, unless `requestedSource` differs from its source. */
export async function startSession(
  storage: SessionStorage,
  requestedSource: SessionSource | null,
): Promise<Session> {
  const saved = await storage.readSession();
  const source = requestedSource ?? saved?.source ?? DEFAULT_SOURCE;
  const fixture = buildSourceFixture(source);
  const isSameSource = JSON.stringify(source) === JSON.stringify(saved?.source);
  const savedState = isSameSource ? saved?.platformState : null;

  const fakes = restorePlatformState(savedState ?? (await seedSource(source, fixture)));
  fixture.configure?.(fakes);
  const saveSession = () =>
    storage.writeSession({ source, platformState: capturePlatformState(fakes) });
  await saveSession();
  const stopSaving = subscribeToPlatformState(fakes, () => void saveSession());

  return {
    source,
    fakes: { ...fakes, keyValueStorage: AsyncStorage },
    async endSession(nextSource) {
      buildSourceFixture(nextSource);
      stopSaving();
      await storage.writeSession({ source: nextSource, platformState: null });
    },
  };
}

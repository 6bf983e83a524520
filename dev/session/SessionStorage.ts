import type { StoreEntitlement } from '@/domain/entitlement/types';
import type { Home } from '@/domain/home/types';
import type { HomeAuthorization } from '@/platform/homeGateway/HomeGateway';

import type { FixtureName } from '../fixtures/fixtures';

export type SessionSource =
  { kind: 'fixture'; fixtureName: FixtureName } | { kind: 'hapDocument'; documentText: string };

/** What HomeKit, the app store and the keychain keep while the app is not running. */
export interface PlatformState {
  homes: Home[];
  authorization: HomeAuthorization;
  entitlement: StoreEntitlement;
  secureItems: [string, string][];
}

export interface SavedSession {
  source: SessionSource;
  /** Null until the source has been seeded. */
  platformState: PlatformState | null;
}

/** Separate from AsyncStorage, which must never hold a setup code. */
export interface SessionStorage {
  readSession(): Promise<SavedSession | null>;
  writeSession(session: SavedSession): Promise<void>;
}

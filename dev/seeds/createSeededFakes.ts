import { applyStoreEntitlement } from '@/domain/entitlement/entitlement';
import { createReference } from '@/domain/reference/references';
import { createCoreStores } from '@/store/createCoreStores';

import {
  createFakeStoreDependencies,
  type FakeStoreDependencies,
} from '../fakes/createFakeStoreDependencies';
import type { Fixture } from '../fixtures/Fixture';
import type { FixtureName } from '../fixtures/fixtures';
import { seedHistory } from './seedHistory';
import { seedScenes } from './seedScenes';
import { seedSetupCodes } from './seedSetupCodes';

const DAY_MS = 24 * 60 * 60 * 1000;

async function seedCoreRecords(fixture: Fixture, fakes: FakeStoreDependencies): Promise<void> {
  const { records, home, favorites, entitlement } = createCoreStores(fakes);
  await records.synchronizeRecords();
  await home.reloadHomes();

  for (const serviceId of fixture.favoriteServiceIds ?? []) await favorites.pinService(serviceId);
  await entitlement.record.update((cached) =>
    applyStoreEntitlement(cached, fakes.billing.entitlement, new Date()),
  );

  const { freeChoice } = fixture;
  if (!freeChoice) return;
  await entitlement.record.update((cached) => ({
    ...cached,
    freeAccessory: createReference(home.getIndex(), 'accessory', freeChoice.accessoryId),
    freeChosenAt: new Date(Date.now() - freeChoice.daysAgo * DAY_MS).toISOString(),
  }));
}

/**
 * Creates fakes whose storages hold the fixture's sample data, written by the app's own stores.
 * Scene folders, history and setup codes are seeded only when `fixtureName` is given.
 */
export async function createSeededFakes(
  fixture: Fixture,
  fixtureName: FixtureName | null,
): Promise<FakeStoreDependencies> {
  // Seeding uses its own fakes, so that it leaves no recorded call or listener behind.
  const dependencies = createFakeStoreDependencies({ ...fixture, latencyMs: 0 });
  await seedCoreRecords(fixture, dependencies);
  if (fixtureName !== null) {
    const context = { fixtureName, homes: fixture.homes, dependencies };
    await seedScenes(context);
    await seedHistory(context);
    await seedSetupCodes(context);
  }

  const fakes = createFakeStoreDependencies(fixture);
  fakes.keyValueStorage.loadItems(dependencies.keyValueStorage.items);
  fakes.secureStorage.loadItems(dependencies.secureStorage.items);
  fixture.configure?.(fakes);
  return fakes;
}

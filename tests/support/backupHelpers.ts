import { createReference } from '@/domain/reference/references';
import type { ReportEntry } from '@/store/backup/importReport';

import {
  buildAccessory,
  buildAutomation,
  buildHome,
  buildLight,
  buildLock,
  buildScene,
  defineService,
} from '../../dev/builders';
import { buildSetupCode } from '../../dev/builders/buildSetupCode';
import { createFakeStoreDependencies } from '../../dev/fakes/createFakeStoreDependencies';
import { startStoresOn, type RunningStores } from './startAppStores';

export const SAMPLE_PAYLOAD = 'X-HM://0023ISYWYXMAP';
export const SAMPLE_MANUAL_CODE = '03145154';

function buildRooms(): Parameters<typeof buildHome>[0] {
  const curtains = [1, 2].map(() => defineService('windowCovering', {}, { name: 'Curtain' }));
  return {
    rooms: {
      Lounge: [buildLight('Lamp', { brightness: 50 }), buildAccessory('Curtains', curtains)],
      Hall: [buildLock('Door')],
    },
  };
}

/** A phone with favorites, two scenes, two automations and a setup code. */
export async function startConfiguredDevice(): Promise<RunningStores> {
  const home = buildHome({
    ...buildRooms(),
    scenes: [
      buildScene('Night', { 'lamp.lightbulb.on': false, 'door.lockMechanism.lockTargetState': 1 }),
      buildScene('Read', { 'lamp.lightbulb.on': true, 'lamp.lightbulb.brightness': 80 }),
    ],
    automations: [buildAutomation('Bedtime', { time: '22:30', days: [1, 5] }, ['night'])],
  });
  const app = await startStoresOn(createFakeStoreDependencies({ homes: [home] }));
  const { favorites, scenes, automations, vault } = app.stores;
  for (const id of ['door.lockMechanism', 'curtains.windowCovering2', 'lamp.lightbulb']) {
    await favorites.pinService(id);
  }
  await scenes.updateSceneMeta('night', { folder: 'Evening', icon: 'weather-night' });
  await scenes.updateSceneMeta('read', { folder: 'Evening' });
  const actions = [
    { characteristicId: 'lamp.lightbulb.on', targetValue: true },
    { characteristicId: 'lamp.lightbulb.brightness', targetValue: 30 },
  ];
  await automations.saveAutomation({
    homeId: 'home',
    automationId: null,
    schedule: { time: '07:00', days: [6, 7] },
    action: { kind: 'targets', actions },
  });
  const accessory = createReference(app.stores.home.getIndex(), 'accessory', 'door');
  await vault.restoreCodes([
    buildSetupCode(1, { input: SAMPLE_PAYLOAD, label: 'Door', accessory }),
  ]);
  return app;
}

/** A phone with empty storage, whose home has the same accessories under other ids. */
export async function startNewDevice(
  prepare?: (fakes: RunningStores['fakes']) => void,
): Promise<RunningStores & { mapId: (id: string) => string }> {
  const fakes = createFakeStoreDependencies({ homes: [buildHome(buildRooms())] });
  prepare?.(fakes);
  const mapId = fakes.homeGateway.regenerateIds();
  return { ...(await startStoresOn(fakes)), mapId };
}

export async function exportText(
  { stores, fakes }: RunningStores,
  { includesCodes = true } = {},
): Promise<string> {
  const { backup } = stores;
  await (includesCodes ? backup.exportBackupWithCodes('Export') : backup.exportBackup());
  return fakes.backupFileTransfer.sharedFiles.at(-1)?.text ?? '';
}

/** Picks `text` and confirms the import. The report is empty if the file is refused. */
export async function importText(
  { stores, fakes }: RunningStores,
  text: string,
): Promise<ReportEntry[]> {
  fakes.backupFileTransfer.fileToPick = { text };
  await stores.backup.startImport();
  await stores.backup.confirmImport();
  const state = stores.backup.importState.getState();
  return 'report' in state ? state.report : [];
}

/** Everything that an import can change, in comparable form. */
export function serializeDevice({ fakes }: RunningStores): string {
  const { keyValueStorage, secureStorage, homeGateway } = fakes;
  const storedItems = [...keyValueStorage.items, ...secureStorage.items];
  return JSON.stringify([storedItems, homeGateway.database.homes]);
}

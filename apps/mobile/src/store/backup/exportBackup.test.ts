import {
  exportText,
  SAMPLE_MANUAL_CODE,
  SAMPLE_PAYLOAD,
  startConfiguredDevice,
} from '../../../../../tests/support/backupHelpers';
import type { RunningStores } from '../../../../../tests/support/startAppStores';

let app: RunningStores;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startConfiguredDevice();
});

it('holds neither the setup codes nor the entitlement by default', async () => {
  expect(Object.keys(JSON.parse(await exportText(app, { includesCodes: false })))).toEqual([
    'format',
    'version',
    'exportedAt',
    'favorites',
    'scenes',
    'sceneMeta',
    'automations',
    'renames',
  ]);
});

it('holds the codes when they are included', async () => {
  expect(JSON.parse(await exportText(app)).setupCodes).toMatchObject([
    { manualCode: SAMPLE_MANUAL_CODE, qrPayload: SAMPLE_PAYLOAD },
  ]);
});

it('authenticates for the codes even when the vault is unlocked', async () => {
  await app.stores.vault.lock.authenticate('Unlock');
  app.fakes.deviceAuthenticator.result = 'failed';
  expect(await app.stores.backup.exportBackupWithCodes('Export')).toBe('authenticationFailed');
  expect(app.fakes.backupFileTransfer.sharedFiles).toEqual([]);
});

it('refuses to export the codes of a vault that cannot be read', async () => {
  app.fakes.secureStorage.failReads();
  app = await app.relaunch();
  expect(await app.stores.backup.exportBackupWithCodes('Export')).toBe('vaultUnavailable');
});

it('refuses to export while the favorites cannot be read', async () => {
  app.fakes.keyValueStorage.failReads((key) => key === 'favorites');
  app = await app.relaunch();
  expect(await app.stores.backup.exportBackup()).toBe('dataUnavailable');
});

it('reports a failure of the share sheet', async () => {
  app.fakes.backupFileTransfer.failingOperation = 'share';
  expect(await app.stores.backup.exportBackup()).toBe('shareFailed');
});

it('holds the targets of an automation, and not the scene that backs them', async () => {
  const { scenes, automations } = JSON.parse(await exportText(app));
  expect(scenes).toMatchObject([{ reference: { name: 'Night' } }, { reference: { name: 'Read' } }]);
  expect(automations[1].action.actions).toMatchObject([{ targetValue: true }, { targetValue: 30 }]);
});

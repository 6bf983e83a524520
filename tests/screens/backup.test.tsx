import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildHome, buildLight, buildScene } from '../../dev/builders';
import { buildSetupCode } from '../../dev/builders/buildSetupCode';
import type { AppFakes } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { renderVault } from '../support/vaultHelpers';

async function renderSettings(): Promise<AppFakes> {
  const home = buildHome({
    rooms: { Lounge: [buildLight('Lamp')] },
    scenes: [buildScene('Night', { 'lamp.lightbulb.on': false })],
  });
  const codes = [buildSetupCode(1, { input: '24681357' })];
  return (await renderVault(codes, { url: '/settings', homes: [home] })).fakes;
}

async function openExportWithCodes(): Promise<void> {
  await pressButton(/^Export a backup/);
  fireEvent.press(screen.getByRole('checkbox', { name: /^Include setup codes/ }));
}

/** Exports a backup, and makes it the file that the picker returns. */
async function prepareBackupFile({ backupFileTransfer }: AppFakes): Promise<void> {
  await pressButton(/^Export a backup/);
  await pressButton('Export');
  backupFileTransfer.fileToPick = { text: backupFileTransfer.sharedFiles[0]?.text ?? '' };
}

async function deleteScenes({ homeGateway }: AppFakes): Promise<void> {
  await act(async () =>
    homeGateway.editExternally((database) => (database.getHome('home').scenes = [])),
  );
}

test('ticking the codes states that the file will hold them readable', async () => {
  await renderSettings();
  await openExportWithCodes();
  expect(screen.getByText(/as readable text/)).toBeOnTheScreen();
});

test('an export with the codes ticked holds them', async () => {
  const fakes = await renderSettings();
  await openExportWithCodes();
  await pressButton('Export');
  expect(fakes.backupFileTransfer.sharedFiles[0]?.text).toContain('24681357');
});

test('a failed authentication is explained', async () => {
  const fakes = await renderSettings();
  fakes.deviceAuthenticator.result = 'failed';
  await openExportWithCodes();
  await pressButton('Export');
  expect(screen.getByText(/nothing was exported/)).toBeOnTheScreen();
});

test('the preview names what will be restored', async () => {
  const fakes = await renderSettings();
  await prepareBackupFile(fakes);
  await deleteScenes(fakes);
  await pressButton(/^Import a backup/);
  expect(screen.getByRole('heading', { name: 'Will be restored' })).toBeOnTheScreen();
  expect(screen.getByText('Night')).toBeOnTheScreen();
});

test('canceling the preview restores nothing', async () => {
  const fakes = await renderSettings();
  await prepareBackupFile(fakes);
  await deleteScenes(fakes);
  await pressButton(/^Import a backup/);
  await pressButton('Cancel');
  expect(fakes.homeGateway.database.getHome('home').scenes).toEqual([]);
});

test('the result lists a failure and says how to finish', async () => {
  const fakes = await renderSettings();
  await prepareBackupFile(fakes);
  await deleteScenes(fakes);
  fakes.homeGateway.failCall('createScene', { reason: 'busy' });
  await pressButton(/^Import a backup/);
  await pressButton('Import');
  expect(screen.getByRole('heading', { name: 'Failed' })).toBeOnTheScreen();
  expect(screen.getByText(/Import the same file again/)).toBeOnTheScreen();
});

test('a backup with nothing new says so', async () => {
  await prepareBackupFile(await renderSettings());
  await pressButton(/^Import a backup/);
  expect(screen.getByRole('heading', { name: 'Nothing to restore' })).toBeOnTheScreen();
});

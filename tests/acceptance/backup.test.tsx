import { screen } from '@testing-library/react-native';

import type { RenderedApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { renderVault } from '../support/vaultHelpers';

async function renderWithBackup(): Promise<RenderedApp & { text: string }> {
  const app = await renderVault([], { url: '/settings', favoriteServiceIds: ['lamp.lightbulb'] });
  await pressButton(/^Export a backup/);
  await pressButton('Export');
  return { ...app, text: app.fakes.backupFileTransfer.sharedFiles[0]?.text ?? '' };
}

test('acceptance check 11: importing a backup restores a deleted favorite', async () => {
  const { fakes, relaunch, text } = await renderWithBackup();
  await relaunch('/accessory/lamp.lightbulb');
  await pressButton(/^Unpin/);
  await relaunch('/');
  expect(screen.queryByTestId('tile-lamp.lightbulb')).toBeNull();

  await relaunch('/settings');
  fakes.backupFileTransfer.fileToPick = { text };
  await pressButton(/^Import a backup/);
  await pressButton('Import');

  await relaunch('/');
  expect(screen.getByTestId('tile-lamp.lightbulb')).toBeOnTheScreen();
});

test('acceptance check 11: a corrupted file gives an error and changes nothing', async () => {
  const { fakes, text } = await renderWithBackup();
  const storedItems = [...fakes.keyValueStorage.items];
  fakes.backupFileTransfer.fileToPick = { text: text.slice(0, -20) };
  await pressButton(/^Import a backup/);

  expect(screen.getByRole('heading', { name: 'Backup could not be read' })).toBeOnTheScreen();
  expect(screen.getByText('The file is damaged, incomplete or not a backup.')).toBeOnTheScreen();
  expect([...fakes.keyValueStorage.items]).toEqual(storedItems);
});

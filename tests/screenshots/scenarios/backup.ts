import type { Page } from 'playwright-core';

import type { Scenario } from '../Scenario';

const pressButton = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name, exact: true }).last().click();

async function openExportWithCodes(page: Page): Promise<void> {
  await pressButton(page, /^Export a backup/);
  await page.getByRole('checkbox', { name: 'Include setup codes' }).click();
}

/** Exports a backup, and makes it the file that the picker returns. */
async function prepareBackupFile(page: Page): Promise<void> {
  await pressButton(page, /^Export a backup/);
  await pressButton(page, 'Export');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.evaluate(() => {
    const { backupFileTransfer } = fakes;
    backupFileTransfer.fileToPick = { text: backupFileTransfer.sharedFiles[0]?.text ?? '' };
  });
}

async function openPreview(page: Page): Promise<void> {
  await prepareBackupFile(page);
  await page.evaluate(() => {
    fakes.homeGateway.removeAccessory('coffee-maker');
    fakes.homeGateway.editExternally((database) =>
      Object.assign(database.getHome('maple-house'), { scenes: [], automations: [] }),
    );
  });
  await page.waitForTimeout(500);
  await pressButton(page, /^Import a backup/);
}

export const scenarios: Scenario[] = [
  { name: 'backup-export', path: '/settings', steps: openExportWithCodes },
  {
    name: 'backup-export-refused',
    path: '/settings',
    async steps(page) {
      await page.evaluate(() => (fakes.deviceAuthenticator.result = 'passcodeNotSet'));
      await openExportWithCodes(page);
      await pressButton(page, 'Export');
    },
  },
  {
    name: 'backup-invalid',
    path: '/settings',
    async steps(page) {
      await page.evaluate(() => (fakes.backupFileTransfer.fileToPick = { text: '{"form' }));
      await pressButton(page, /^Import a backup/);
    },
  },
  {
    name: 'backup-nothing-to-restore',
    path: '/settings',
    async steps(page) {
      await prepareBackupFile(page);
      await pressButton(page, /^Import a backup/);
    },
  },
  { name: 'backup-preview', path: '/settings', steps: openPreview },
  {
    name: 'backup-result',
    path: '/settings',
    async steps(page) {
      await openPreview(page);
      await page.evaluate(() => fakes.homeGateway.failCall('createAutomation', { reason: 'busy' }));
      await pressButton(page, 'Import');
      await page.getByRole('heading', { name: 'Import not finished' }).waitFor();
    },
  },
];

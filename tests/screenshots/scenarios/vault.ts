import type { Page } from 'playwright-core';

import { waitForApp } from '../../support/browser/openApp';
import type { Scenario } from '../Scenario';

const getCodePath = (sequenceNumber: number): string =>
  `/vault/00000000-0000-4000-8000-00000000000${sequenceNumber}`;

const pressButton = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name, exact: true }).last().click();

async function scanText(page: Page, text: string): Promise<void> {
  await page.getByRole('heading', { name: 'Scan a code' }).waitFor();
  await page.waitForTimeout(300);
  await page.evaluate((scannedText) => fakes.qrScanner.scanText(scannedText), text);
}

async function openCodeWithResult(page: Page, result: 'failed' | 'passcodeNotSet'): Promise<void> {
  await page.evaluate((value) => (fakes.deviceAuthenticator.result = value), result);
  await pressButton(page, /^Front door, HomeKit/);
}

async function relaunchWithItem(page: Page, key: string, value: string): Promise<void> {
  await page.evaluate((item) => fakes.secureStorage.setItem(item.key, item.value), { key, value });
  // The dev session saves the fake storage asynchronously.
  await page.waitForTimeout(1000);
  await page.reload();
  await waitForApp(page);
}

export const scenarios: Scenario[] = [
  { name: 'vault-list', path: '/vault' },
  { name: 'vault-empty', fixture: 'empty-home', path: '/vault' },
  {
    name: 'vault-unreadable',
    path: '/vault',
    steps: (page) => relaunchWithItem(page, 'vault.index', '{"version":2}'),
  },
  {
    name: 'vault-damaged-item',
    path: '/vault',
    steps: (page) => relaunchWithItem(page, 'vault.code.0', 'damaged'),
  },
  { name: 'vault-long-names', fixture: 'long-names', path: '/vault' },
  { name: 'vault-long-name-code', fixture: 'long-names', path: getCodePath(1) },
  {
    name: 'vault-no-match',
    path: '/vault',
    steps: (page) => page.getByLabel('Search codes').fill('attic'),
  },
  { name: 'vault-add-menu', path: '/vault', steps: (page) => pressButton(page, 'Add a code') },
  { name: 'vault-scanned-code', path: getCodePath(1) },
  { name: 'vault-copied', path: getCodePath(1), steps: (page) => pressButton(page, 'Copy code') },
  { name: 'vault-long-matter-code', path: getCodePath(5) },
  { name: 'vault-typed-code', path: getCodePath(6), height: 960 },
  { name: 'vault-not-found', path: '/vault/deleted' },
  {
    name: 'vault-authentication-failed',
    path: '/vault',
    steps: (page) => openCodeWithResult(page, 'failed'),
  },
  {
    name: 'vault-no-passcode',
    path: '/vault',
    steps: (page) => openCodeWithResult(page, 'passcodeNotSet'),
  },
  {
    name: 'vault-delete',
    path: getCodePath(1),
    steps: (page) => pressButton(page, 'Delete code'),
  },
  { name: 'vault-edit', path: getCodePath(1), steps: (page) => pressButton(page, 'Edit code') },
  { name: 'vault-scanner', path: '/vault/new?accessoryId=pendant' },
  {
    name: 'vault-foreign-code',
    path: '/vault/new',
    steps: (page) => scanText(page, 'https://example.com'),
  },
  {
    name: 'vault-camera-denied',
    path: '/vault',
    async steps(page) {
      await page.evaluate(() => (fakes.qrScanner.permission = 'denied'));
      await pressButton(page, 'Add a code');
      await pressButton(page, /^Scan a code/);
    },
  },
  {
    name: 'vault-form-errors',
    path: '/vault/new?method=type',
    async steps(page) {
      await page.getByLabel('Setup code').fill('1234');
      await pressButton(page, 'Save code');
    },
  },
  {
    name: 'vault-duplicate',
    path: '/vault/new?accessoryId=pendant',
    steps: (page) => scanText(page, 'MT:Y.K9042C00KA0648G00'),
  },
  {
    name: 'vault-accessory-picker',
    path: '/vault/new?method=type',
    steps: (page) => pressButton(page, /^Link an accessory/),
  },
  { name: 'vault-80-codes', fixture: 'large-home', path: '/vault' },
  {
    name: 'vault-80-codes-picker',
    fixture: 'large-home',
    path: '/vault/new?method=type',
    async steps(page) {
      await pressButton(page, /^Link an accessory/);
      await page.getByLabel('Search accessories').fill('bathroom');
    },
  },
  {
    name: 'vault-saved',
    path: '/vault/new?accessoryId=pendant',
    async steps(page) {
      await scanText(page, 'X-HM://00520LWL57OSX');
      await pressButton(page, 'Save code');
    },
  },
];

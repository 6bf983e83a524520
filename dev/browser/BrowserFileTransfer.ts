import type { PickedFile } from '@/platform/backupFileTransfer/BackupFileTransfer';

import { FakeBackupFileTransfer } from '../fakes/FakeBackupFileTransfer';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Shares by download, and picks by upload unless `fileToPick` is set. */
export class BrowserFileTransfer extends FakeBackupFileTransfer {
  override async shareFile(fileName: string, text: string): Promise<void> {
    await super.shareFile(fileName, text);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  }

  override async pickFile(): Promise<PickedFile | null> {
    const injectedFile = await super.pickFile();
    if (injectedFile) return injectedFile;
    const file = await chooseFile();
    if (!file) return null;
    return { byteCount: file.size, readText: () => file.text(), discard: () => undefined };
  }
}

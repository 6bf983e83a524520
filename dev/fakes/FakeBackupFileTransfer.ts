import type {
  BackupFileTransfer,
  PickedFile,
} from '@/platform/backupFileTransfer/BackupFileTransfer';

export class FakeBackupFileTransfer implements BackupFileTransfer {
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  /** The file that the user picks, or null to cancel. `byteCount` defaults to the text's size. */
  fileToPick: { text: string; byteCount?: number } | null = null;
  failingOperation: 'share' | 'pick' | 'read' | null = null;
  readCount = 0;
  discardCount = 0;

  async shareFile(fileName: string, text: string): Promise<void> {
    await this.startOperation('share');
    this.sharedFiles.push({ fileName, text });
  }

  async pickFile(): Promise<PickedFile | null> {
    await this.startOperation('pick');
    if (this.fileToPick === null) return null;
    const { text, byteCount } = this.fileToPick;
    return {
      byteCount: byteCount ?? new TextEncoder().encode(text).length,
      readText: async () => {
        await this.startOperation('read');
        this.readCount += 1;
        return text;
      },
      discard: () => {
        this.discardCount += 1;
      },
    };
  }

  private startOperation(operation: 'share' | 'pick' | 'read'): Promise<void> {
    return operation === this.failingOperation
      ? Promise.reject(new Error(`Injected failure of the file operation "${operation}".`))
      : Promise.resolve();
  }
}

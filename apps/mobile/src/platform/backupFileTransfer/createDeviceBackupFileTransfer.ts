import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFileTransfer } from './BackupFileTransfer';

const EXPORT_DIRECTORY_NAME = 'backup-export';

function deleteIfPresent(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The transfer itself has finished. The next launch or the system deletes the file.
  }
}

export function createDeviceBackupFileTransfer(): BackupFileTransfer {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  // A termination during an export leaves its temporary file, which can hold setup codes.
  deleteIfPresent(exportDirectory);

  return {
    async shareFile(fileName, text) {
      try {
        exportDirectory.create({ idempotent: true });
        const file = new File(exportDirectory, fileName);
        file.create({ overwrite: true });
        file.write(text);
        await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
      } finally {
        deleteIfPresent(exportDirectory);
      }
    },
    async pickFile() {
      // Any type is allowed, because an editor or a mail app can change the file's extension.
      // iOS already copies the file into the app's temporary directory. With a second copy in the
      // cache, the path of the first would be unknown, and it could not be deleted.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        byteCount: file.size,
        readText: () => file.text(),
        discard: () => deleteIfPresent(file),
      };
    },
  };
}

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFileTransfer } from './BackupFileTransfer';

const EXPORT_DIRECTORY_NAME = 'backup-export';
/** Where expo-document-picker puts its copy of the picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteIfPresent(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The transfer itself has finished, and the next launch repeats the deletion.
  }
}

export function createDeviceBackupFileTransfer(): BackupFileTransfer {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  // A termination during a transfer leaves its temporary file, which can hold setup codes.
  deleteIfPresent(exportDirectory);
  deleteIfPresent(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));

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
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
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

import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { createDeviceBackupFileTransfer } from './createDeviceBackupFileTransfer';

const mockFiles = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    exists = true;
    constructor(parent: { uri: string } | string, name: string) {
      this.uri = typeof parent === 'string' ? parent : `${parent.uri}/${name}`;
    }
    create() {}
    write(text: string) {
      mockFiles.set(this.uri, text);
    }
    delete() {
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'cache' } } };
});

it('keeps the temporary file only while the share sheet is open', async () => {
  let sharedText: string | undefined;
  jest.mocked(shareAsync).mockImplementation(async (uri) => void (sharedText = mockFiles.get(uri)));
  await createDeviceBackupFileTransfer().shareFile('backup.json', '{}');
  expect([sharedText, mockFiles.size]).toEqual(['{}', 0]);
});

it('deletes the temporary file when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Injected share failure'));
  await expect(createDeviceBackupFileTransfer().shareFile('backup.json', '{}')).rejects.toThrow();
  expect(mockFiles.size).toBe(0);
});

it('deletes at launch the file of an interrupted export', () => {
  mockFiles.set('cache/backup-export/backup.json', '{}');
  createDeviceBackupFileTransfer();
  expect(mockFiles.size).toBe(0);
});

it('leaves no copy of a picked file once it is discarded', async () => {
  // As in DocumentPickerModule.swift, which opens the picker with `asCopy: true`.
  jest.mocked(getDocumentAsync).mockImplementation(async (options) => {
    const uri = options?.copyToCacheDirectory ? 'cache/backup.json' : 'tmp/Inbox/backup.json';
    mockFiles.set('tmp/Inbox/backup.json', '{}').set(uri, '{}');
    return { canceled: false, assets: [{ uri, name: 'backup.json', lastModified: 0 }] };
  });
  (await createDeviceBackupFileTransfer().pickFile())?.discard();
  expect(mockFiles.size).toBe(0);
});

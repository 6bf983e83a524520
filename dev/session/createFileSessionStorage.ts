import { File, Paths } from 'expo-file-system';

import type { SavedSession, SessionStorage } from './SessionStorage';

export function createFileSessionStorage(): SessionStorage {
  const file = new File(Paths.document, 'dev-session.json');
  return {
    async readSession() {
      return file.exists ? (JSON.parse(await file.text()) as SavedSession) : null;
    },
    writeSession(session) {
      file.write(JSON.stringify(session));
      return Promise.resolve();
    },
  };
}

import type { SavedSession, SessionStorage } from '../session/SessionStorage';

const DATABASE_NAME = 'porchlight-dev';
const STORE_NAME = 'session';
const SESSION_KEY = 'current';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error ?? new Error('An IndexedDB request failed.'));
  });
}

export async function createIndexedDbSessionStorage(): Promise<SessionStorage> {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForResult(openRequest);

  return {
    async readSession() {
      const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
      const text: unknown = await waitForResult(store.get(SESSION_KEY));
      return typeof text === 'string' ? (JSON.parse(text) as SavedSession) : null;
    },
    async writeSession(session) {
      const transaction = database.transaction(STORE_NAME, 'readwrite');
      const request = transaction.objectStore(STORE_NAME).put(JSON.stringify(session), SESSION_KEY);
      // An explicit commit completes even if the page unloads before the request's callback.
      transaction.commit();
      await waitForResult(request);
    },
  };
}

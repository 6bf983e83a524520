import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './SecureStorage';

/**
 * A `*_THIS_DEVICE_ONLY` item would not move to a new phone, and `requireAuthentication` would
 * make an item unreadable after any change of the enrolled biometrics.
 */
const OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.WHEN_UNLOCKED };

export function createDeviceSecureStorage(): SecureStorage {
  return {
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    async deleteItem(key) {
      await SecureStore.deleteItemAsync(key, OPTIONS);
      // deleteItemAsync resolves even when the keychain refuses the deletion.
      if ((await SecureStore.getItemAsync(key, OPTIONS)) !== null) {
        throw new Error(`The keychain item "${key}" still exists after its deletion`);
      }
    },
  };
}

/**
 * The platform keychain. Keys contain only letters, digits, "_", "." and "-", and cannot be
 * listed. A value must be under 2,048 bytes.
 */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

import { createDeviceSecureStorage } from './createDeviceSecureStorage';

jest.mock('expo-secure-store', () => ({
  deleteItemAsync: async () => undefined,
  getItemAsync: async (key: string) => (key === 'undeletable' ? 'value' : null),
}));

it('resolves a deletion that removed the item', async () => {
  await expect(createDeviceSecureStorage().deleteItem('deletable')).resolves.toBeUndefined();
});

it('rejects a deletion that the keychain silently refused', async () => {
  await expect(createDeviceSecureStorage().deleteItem('undeletable')).rejects.toThrow();
});

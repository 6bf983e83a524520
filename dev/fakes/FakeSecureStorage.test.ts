import { FakeSecureStorage } from './FakeSecureStorage';

test('a key with a colon is refused', async () => {
  await expect(new FakeSecureStorage().setItem('code:1', 'value')).rejects.toThrow('Invalid');
});

test('the size limit counts bytes, not characters', async () => {
  await expect(new FakeSecureStorage().setItem('code', 'é'.repeat(1024))).rejects.toThrow(
    '2048 bytes',
  );
});

test('failWritesAfter keeps the earlier writes and rejects all later ones', async () => {
  const storage = new FakeSecureStorage();
  storage.failWritesAfter(1);

  await Promise.allSettled(['a', 'b', 'c'].map((key) => storage.setItem(key, 'value')));

  expect([...storage.items.keys()]).toEqual(['a']);
});

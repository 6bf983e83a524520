import * as v from 'valibot';

import { createNoticeStore } from '@/store/notices/createNoticeStore';

import { FakeKeyValueStorage } from '../../../../../dev/fakes/FakeKeyValueStorage';
import { createStoredRecord } from './createStoredRecord';

const STORED_TEXT = '{"version":1,"data":["a"]}';
const appendItem = (items) => [...items, 'b'];

function createTestRecord(storedText) {
  const storage = new FakeKeyValueStorage();
  storage.items.set('list', storedText);
  const notices = createNoticeStore();
  const options = { key: 'list', version: 1, schema: v.array(v.string()), defaultValue: [] };
  return {
    storage,
    record: createStoredRecord(storage, notices, options),
    getNoticeTypes: () => notices.state.getState().notices.map(({ type }) => type),
  };
}

it('applies an update made during loading to the stored value', async () => {
  const { record } = createTestRecord(STORED_TEXT);
  await record.update(appendItem);
  expect(record.getValue()).toEqual(['a', 'b']);
});

describe.each([
  ['damaged JSON', '{"version":1,"da'],
  ['a value of the wrong type', '{"version":1,"data":[7]}'],
  ['a newer version', '{"version":2,"data":["a"]}'],
])('with %s', (_name, storedText) => {
  it('keeps the text under a recovery key', async () => {
    const { record, storage } = createTestRecord(storedText);
    await record.update(appendItem);
    const recoveryEntries = [...storage.items].filter(([key]) => key.startsWith('recovery:list'));
    expect(recoveryEntries.map(([, text]) => text)).toEqual([storedText]);
  });

  it('tells the user', async () => {
    const { record, getNoticeTypes } = createTestRecord(storedText);
    await record.synchronize();
    expect(getNoticeTypes()).toEqual(['recordRecovered']);
  });
});

it('does not overwrite a record that it failed to read', async () => {
  const { record, storage } = createTestRecord(STORED_TEXT);
  storage.failReads();
  await record.update(appendItem);
  expect(storage.items.get('list')).toBe(STORED_TEXT);
});

it('merges updates into the stored value once a read succeeds', async () => {
  const { record, storage } = createTestRecord(STORED_TEXT);
  storage.failReads();
  await record.update(appendItem);
  storage.clearFailures();
  await record.synchronize();
  expect(JSON.parse(storage.items.get('list')).data).toEqual(['a', 'b']);
});

it('tells the user of a failed save', async () => {
  const { record, storage, getNoticeTypes } = createTestRecord(STORED_TEXT);
  storage.failWritesAfter(0);
  await record.update(appendItem);
  expect(getNoticeTypes()).toEqual(['saveFailed']);
});

it('does not write an unchanged value', async () => {
  const { record, storage } = createTestRecord(STORED_TEXT);
  await record.update((items) => [...items]);
  expect(storage.writtenKeys).toEqual([]);
});

import fc from 'fast-check';

import type { SetupCode } from '@/domain/setupCode/setupCodes';

import { buildSetupCode } from '../../../../../dev/builders/buildSetupCode';
import { FakeSecureStorage } from '../../../../../dev/fakes/FakeSecureStorage';

import { createSetupCodeRepository, type SetupCodeRepository } from './createSetupCodeRepository';

async function createRepository(codeCount: number): Promise<{
  storage: FakeSecureStorage;
  repository: SetupCodeRepository;
  codes: SetupCode[];
}> {
  const storage = new FakeSecureStorage();
  const repository = createSetupCodeRepository(storage);
  const codes = Array.from({ length: codeCount }, (_, index) => buildSetupCode(index));
  await repository.loadCodes();
  for (const code of codes) await repository.saveCode(code);
  return { storage, repository, codes };
}

async function readCodes(storage: FakeSecureStorage): Promise<SetupCode[]> {
  return (await createSetupCodeRepository(storage).loadCodes()).codes;
}

it('stores 500 codes in one item each, plus the index', async () => {
  const { storage, codes } = await createRepository(500);
  expect(storage.items.size).toBe(501);
  expect(await readCodes(storage)).toEqual(codes);
});

it('holds exactly the acknowledged changes after an interruption between any two writes', async () => {
  const operations = fc.array(fc.record({ isDeletion: fc.boolean(), codeNumber: fc.nat(5) }));
  const property = fc.asyncProperty(operations, fc.nat(12), async (steps, writeCount) => {
    const { storage, repository, codes } = await createRepository(2);
    const expectedCodes = new Map(codes.map((code) => [code.id, code]));
    storage.failWritesAfter(writeCount);
    for (const [stepIndex, { isDeletion, codeNumber }] of steps.entries()) {
      const code = buildSetupCode(codeNumber, { label: `Edit ${stepIndex}` });
      const result = await (isDeletion
        ? repository.deleteCode(code.id)
        : repository.saveCode(code));
      if (result !== 'saved') break;
      if (isDeletion) expectedCodes.delete(code.id);
      else expectedCodes.set(code.id, code);
    }
    expect(new Set(await readCodes(storage))).toEqual(new Set(expectedCodes.values()));
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

it('reuses the slot of a deleted code', async () => {
  const { storage, repository } = await createRepository(2);
  await repository.deleteCode(buildSetupCode(0).id);
  await repository.saveCode(buildSetupCode(2));
  expect([...storage.items.keys()].sort()).toEqual(['vault.code.0', 'vault.code.1', 'vault.index']);
});

it('rejects when one item cannot be read', async () => {
  const { storage } = await createRepository(3);
  storage.failReads((key) => key === 'vault.code.1');
  await expect(readCodes(storage)).rejects.toThrow();
});

it('recovers every code from a damaged index', async () => {
  const { storage, codes } = await createRepository(3);
  storage.items.set('vault.index', '{"vers');
  expect(await readCodes(storage)).toEqual(codes);
});

it('recovers every code from a lost index', async () => {
  const { storage, codes } = await createRepository(3);
  storage.items.delete('vault.index');
  expect(await readCodes(storage)).toEqual(codes);
});

it('rejects an index from a newer version', async () => {
  const { storage } = await createRepository(1);
  storage.items.set('vault.index', '{"version":2}');
  await expect(readCodes(storage)).rejects.toThrow('format version above 1');
});

it('counts a damaged item and never overwrites it', async () => {
  const { storage, repository } = await createRepository(2);
  storage.items.set('vault.code.0', 'damaged');
  expect((await repository.loadCodes()).invalidItemCount).toBe(1);
  await repository.saveCode(buildSetupCode(2));
  expect(storage.items.get('vault.code.0')).toBe('damaged');
});

it('refuses a payload that does not fit in one item', async () => {
  const { repository } = await createRepository(0);
  const input = `MT:${Array(100).fill('Y.K9042C00KA0648G00').join('*')}`;
  expect(await repository.saveCode(buildSetupCode(0, { input }))).toBe('tooLarge');
});

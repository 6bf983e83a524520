import * as v from 'valibot';

import {
  MAX_SETUP_CODE_COUNT,
  setupCodeSchema,
  type SetupCode,
} from '@/domain/setupCode/setupCodes';
import type { SecureStorage } from '@/platform/secureStorage/SecureStorage';

const FORMAT_VERSION = 1;
const INDEX_KEY = 'vault.index';
const MAX_ITEM_BYTE_COUNT = 2047;

const indexSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(FORMAT_VERSION),
    slotCount: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_SETUP_CODE_COUNT)),
  }),
);

const newerIndexSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) }),
);

const itemSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), data: setupCodeSchema }),
);

export type CodeWriteResult = 'saved' | 'tooLarge' | 'vaultFull' | 'storageFailed';

/**
 * The secure storage cannot list its keys, so each code occupies a numbered slot, and the index
 * holds the number of slots. The index grows before a new slot is written, and every other change
 * is a single write. An interruption therefore leaves at most an empty slot.
 *
 * Calls must not overlap, and `loadCodes` must succeed before any write.
 */
export interface SetupCodeRepository {
  /** Rejects if any read fails. An invalid item is counted, and is never overwritten. */
  loadCodes: () => Promise<{ codes: SetupCode[]; invalidItemCount: number }>;
  /** Replaces the code that has the same id, if there is one. */
  saveCode: (code: SetupCode) => Promise<CodeWriteResult>;
  deleteCode: (id: string) => Promise<CodeWriteResult>;
}

function getSlotKey(slotIndex: number): string {
  return `vault.code.${slotIndex}`;
}

export function createSetupCodeRepository(storage: SecureStorage): SetupCodeRepository {
  /** The id of the code in each slot. Null marks an empty slot, and "" an invalid item. */
  let slotIds: (string | null)[] = [];

  async function readSlotCount(): Promise<number> {
    const text = await storage.getItem(INDEX_KEY);
    if (text === null && (await storage.getItem(getSlotKey(0))) === null) return 0;
    const result = v.safeParse(indexSchema, text);
    if (result.success) return result.output.slotCount;
    if (v.safeParse(newerIndexSchema, text).success) {
      throw new Error(`"${INDEX_KEY}" has a format version above ${FORMAT_VERSION}`);
    }
    // Reading every possible slot recovers all codes from a damaged or lost index.
    return MAX_SETUP_CODE_COUNT;
  }

  /** Null when every possible slot is occupied. */
  async function allocateSlot(): Promise<number | null> {
    if (slotIds.includes(null)) return slotIds.indexOf(null);
    if (slotIds.length >= MAX_SETUP_CODE_COUNT) return null;
    const index = { version: FORMAT_VERSION, slotCount: slotIds.length + 1 };
    await storage.setItem(INDEX_KEY, JSON.stringify(index));
    return slotIds.push(null) - 1;
  }

  async function saveCode(code: SetupCode): Promise<CodeWriteResult> {
    const text = JSON.stringify({ version: FORMAT_VERSION, data: code });
    if (new TextEncoder().encode(text).length > MAX_ITEM_BYTE_COUNT) return 'tooLarge';
    const slotIndex = slotIds.includes(code.id) ? slotIds.indexOf(code.id) : await allocateSlot();
    if (slotIndex === null) return 'vaultFull';
    await storage.setItem(getSlotKey(slotIndex), text);
    slotIds[slotIndex] = code.id;
    return 'saved';
  }

  async function deleteCode(id: string): Promise<CodeWriteResult> {
    const slotIndex = slotIds.indexOf(id);
    if (slotIndex === -1) return 'saved';
    await storage.deleteItem(getSlotKey(slotIndex));
    slotIds[slotIndex] = null;
    return 'saved';
  }

  return {
    async loadCodes() {
      const keys = Array.from({ length: await readSlotCount() }, (_, index) => getSlotKey(index));
      const texts = await Promise.all(keys.map((key) => storage.getItem(key)));
      const results = texts.map((text) => (text === null ? null : v.safeParse(itemSchema, text)));
      slotIds = results.map((result) => result && (result.success ? result.output.data.id : ''));
      return {
        codes: results.flatMap((result) => (result?.success ? [result.output.data] : [])),
        invalidItemCount: results.filter((result) => result?.success === false).length,
      };
    },
    saveCode: (code) => saveCode(code).catch(() => 'storageFailed'),
    deleteCode: (id) => deleteCode(id).catch(() => 'storageFailed'),
  };
}

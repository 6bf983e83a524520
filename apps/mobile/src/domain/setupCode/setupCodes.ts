import * as v from 'valibot';

import type { HomeIndex } from '@/domain/home/HomeIndex';
import type { Accessory } from '@/domain/home/types';
import { getNameError } from '@/domain/name/names';
import { resolveReference } from '@/domain/reference/references';
import { referenceSchemas } from '@/domain/reference/referenceSchemas';
import { createSearchEntry, searchEntries } from '@/domain/search/searchEntries';

import { parseSetupCode } from './parseSetupCode';
import type { ParsedSetupCode } from './types';

export const MAX_SETUP_CODE_COUNT = 5000;

/** Whether the three fields are exactly what parsing the payload or the manual code gives. */
function isCanonicalCode({ standard, manualCode, qrPayload }: ParsedSetupCode): boolean {
  const parsed = parseSetupCode(qrPayload ?? manualCode);
  return (
    parsed.isValid &&
    parsed.standard === standard &&
    parsed.manualCode === manualCode &&
    parsed.qrPayload === qrPayload
  );
}

export const setupCodeSchema = v.pipe(
  v.object({
    /** Becomes a route parameter, so its characters are restricted. */
    id: v.pipe(v.string(), v.uuid()),
    label: v.pipe(
      v.string(),
      v.check((label) => getNameError(label.trim()) === null),
    ),
    standard: v.picklist(['homekit', 'matter']),
    manualCode: v.string(),
    qrPayload: v.nullable(v.string()),
    /** Outlives the accessory, and then holds its last name. */
    accessory: v.nullable(referenceSchemas.accessory),
    createdAt: v.pipe(v.string(), v.isoTimestamp()),
  }),
  v.check((code) => isCanonicalCode(code)),
);

export type SetupCode = v.InferOutput<typeof setupCodeSchema>;

/** The fields that the user can edit. */
export type SetupCodeDraft = Omit<SetupCode, 'id' | 'createdAt'>;

/** The fields that can be shown without authentication. */
export type SetupCodeSummary = Omit<SetupCode, 'manualCode' | 'qrPayload'>;

export function summarizeSetupCode(code: SetupCode): SetupCodeSummary {
  const { id, label, standard, accessory, createdAt } = code;
  return { id, label, standard, accessory, createdAt };
}

/** Null when the code has no link, or when its accessory is in no home. */
export function getLinkedAccessory(
  index: HomeIndex,
  { accessory }: Pick<SetupCode, 'accessory'>,
): Accessory | null {
  const accessoryId = accessory && resolveReference(index, accessory);
  return index.accessoriesById.get(accessoryId ?? '') ?? null;
}

/** Keeps the summaries in which each word of `query` occurs. Digits of a code never match. */
export function searchSetupCodes(summaries: SetupCodeSummary[], query: string): SetupCodeSummary[] {
  const entries = summaries.map((summary) => {
    const { accessoryName = '', roomName = '', homeName = '' } = summary.accessory ?? {};
    const keywords = [summary.standard, accessoryName, roomName, homeName];
    return createSearchEntry(summary, summary.label, keywords);
  });
  return searchEntries(entries, query);
}

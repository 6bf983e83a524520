import { groupBy } from '@/domain/collection/groupBy';

import type { SetupCode } from './setupCodes';

/**
 * The members of `candidates` that no saved code represents. A saved code represents a candidate
 * if it has the same digits and payload, and it represents only one, preferably the one with its
 * id: DIY accessories can share a code, and each keeps its own entry.
 */
export function findMissingCodes(savedCodes: SetupCode[], candidates: SetupCode[]): SetupCode[] {
  const unmatchedCodesByDigits = groupBy(savedCodes, (code) => code.manualCode);

  function removeMatch({ id, manualCode, qrPayload }: SetupCode, requiresSameId: boolean): boolean {
    const codes = unmatchedCodesByDigits.get(manualCode) ?? [];
    const matchIndex = codes.findIndex(
      (saved) =>
        (qrPayload === null || saved.qrPayload === qrPayload) &&
        (!requiresSameId || saved.id === id),
    );
    if (matchIndex !== -1) codes.splice(matchIndex, 1);
    return matchIndex !== -1;
  }

  return candidates
    .filter((candidate) => !removeMatch(candidate, true))
    .filter((candidate) => !removeMatch(candidate, false));
}

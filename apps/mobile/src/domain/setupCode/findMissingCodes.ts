import { groupBy } from '@/domain/collection/groupBy';

import type { SetupCode } from './setupCodes';

/**
 * The members of `candidates` that no saved code represents. A saved code represents a candidate
 * if it has the same digits and payload, unless it is the saved copy of a different candidate:
 * DIY accessories can share one code, and each keeps its own entry.
 */
export function findMissingCodes(savedCodes: SetupCode[], candidates: SetupCode[]): SetupCode[] {
  const savedCodesByManualCode = groupBy(savedCodes, (code) => code.manualCode);
  const candidateIds = new Set(candidates.map((candidate) => candidate.id));
  return candidates.filter(({ id, manualCode, qrPayload }) => {
    const matches = savedCodesByManualCode.get(manualCode) ?? [];
    return !matches.some(
      (saved) =>
        (qrPayload === null || saved.qrPayload === qrPayload) &&
        (saved.id === id || !candidateIds.has(saved.id)),
    );
  });
}

import type { ImportEntries, ImportPlan, PlanEntry, SkipReason } from '@/domain/backup/importPlan';
import type { EditError } from '@/store/home/createHomeEditStore';

export type ImportCategory = keyof ImportEntries;

export type ImportFailureReason =
  EditError | 'blocked' | 'declined' | 'storageFailed' | 'sceneNotRestored';

/** Holds no setup code. A preview has `pending` entries where a result has the last two kinds. */
export type ReportEntry = { category: ImportCategory; name: string } & (
  | { status: 'pending' | 'unchanged' | 'restored' }
  | { status: 'skipped'; reason: SkipReason }
  | { status: 'failed'; reason: ImportFailureReason }
);

/** The outcome of each applied change of a plan. Null means that it succeeded. */
export type ChangeOutcomes = Map<unknown, ImportFailureReason | null>;

function describeEntry(
  category: ImportCategory,
  entry: PlanEntry<unknown>,
  outcomes: ChangeOutcomes,
): ReportEntry {
  if (entry.status !== 'pending') return { category, ...entry };
  const { name } = entry;
  const reason = outcomes.get(entry.change);
  if (reason === undefined) return { category, name, status: 'pending' };
  return reason === null
    ? { category, name, status: 'restored' }
    : { category, name, status: 'failed', reason };
}

export function createImportReport(
  { entries }: ImportPlan,
  outcomes: ChangeOutcomes = new Map(),
): ReportEntry[] {
  const categories = Object.keys(entries) as ImportCategory[];
  return categories.flatMap((category) =>
    entries[category].map((entry) => describeEntry(category, entry, outcomes)),
  );
}

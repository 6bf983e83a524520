import * as v from 'valibot';

import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema, type Backup } from './backupSchema';

export type BackupError =
  | { reason: 'tooLarge' | 'readFailed' | 'empty' | 'notJson' | 'notBackup' | 'newerVersion' }
  /** `path` locates the first invalid field. It holds no value, which could be a setup code. */
  | { reason: 'invalidField'; path: string };

export type BackupParseResult =
  { isValid: true; backup: Backup } | { isValid: false; error: BackupError };

const jsonSchema = v.pipe(v.string(), v.parseJson());
const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) });

/** Validates the whole file. Never throws. */
export function parseBackup(text: string): BackupParseResult {
  // trim also removes a byte order mark, which JSON.parse rejects.
  const trimmedText = text.trim();
  if (trimmedText === '') return { isValid: false, error: { reason: 'empty' } };
  const json = v.safeParse(jsonSchema, trimmedText);
  if (!json.success) return { isValid: false, error: { reason: 'notJson' } };
  const document = json.output;
  if (!v.is(formatSchema, document)) return { isValid: false, error: { reason: 'notBackup' } };
  if (v.is(newerVersionSchema, document)) {
    return { isValid: false, error: { reason: 'newerVersion' } };
  }

  const result = v.safeParse(backupSchema, document, { abortEarly: true });
  if (result.success) return { isValid: true, backup: result.output };
  const path = v.getDotPath(result.issues[0]) ?? '';
  return { isValid: false, error: { reason: 'invalidField', path } };
}

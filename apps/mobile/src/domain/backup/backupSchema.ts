import * as v from 'valibot';

import { scheduleSchema } from '@/domain/automation/schedule';
import { favoriteSchema } from '@/domain/favorite/favorites';
import { referenceSchemas } from '@/domain/reference/referenceSchemas';
import { renameSchema } from '@/domain/rename/renames';
import { sceneMetaSchema } from '@/domain/scene/sceneMeta';
import { setupCodeSchema } from '@/domain/setupCode/setupCodes';

export const BACKUP_FORMAT = 'porchlight-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 20;

const actionSchema = v.object({
  reference: referenceSchemas.characteristic,
  targetValue: v.union([v.pipe(v.number(), v.finite()), v.boolean()]),
});

const sceneSchema = v.object({
  reference: referenceSchemas.scene,
  actions: v.array(actionSchema),
  /** Actions that the app cannot read, and therefore cannot rebuild. */
  unsupportedActionCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
});

const automationSchema = v.object({
  reference: referenceSchemas.automation,
  schedule: scheduleSchema,
  action: v.variant('kind', [
    v.object({ kind: v.literal('scene'), scene: referenceSchemas.scene }),
    v.object({ kind: v.literal('targets'), actions: v.array(actionSchema) }),
  ]),
});

/** The backup file, as docs/backup-format.md describes it. Unknown fields are dropped. */
export const backupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  exportedAt: v.pipe(v.string(), v.isoTimestamp()),
  favorites: v.array(favoriteSchema),
  scenes: v.array(sceneSchema),
  sceneMeta: v.array(sceneMetaSchema),
  automations: v.array(automationSchema),
  /** Keyed by the id of the renamed object. */
  renames: v.record(v.string(), renameSchema),
  setupCodes: v.optional(v.array(setupCodeSchema)),
});

export type Backup = v.InferOutput<typeof backupSchema>;
export type BackupAction = v.InferOutput<typeof actionSchema>;
export type BackupScene = v.InferOutput<typeof sceneSchema>;
export type BackupAutomation = v.InferOutput<typeof automationSchema>;

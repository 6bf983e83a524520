import * as v from 'valibot';

import { referenceSchemas } from '@/domain/reference/referenceSchemas';

/** A rename made in this app. `reference` describes the object under its current name. */
export const renameSchema = v.object({
  reference: v.variant('kind', [
    referenceSchemas.room,
    referenceSchemas.accessory,
    referenceSchemas.service,
  ]),
  oldName: v.string(),
  newName: v.string(),
});

export type Rename = v.InferOutput<typeof renameSchema>;

/** Keeps one entry for each object, from its first name to its latest. */
export function addRename(renames: Rename[], rename: Rename): Rename[] {
  const { kind, id } = rename.reference;
  const previous = renames.find(({ reference }) => reference.kind === kind && reference.id === id);
  const otherRenames = renames.filter((other) => other !== previous);
  const oldName = previous?.oldName ?? rename.oldName;
  return oldName === rename.newName ? otherRenames : [...otherRenames, { ...rename, oldName }];
}

import { instantSchema, type SyncMetadata } from '@shelfwyrm/types';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { parseStoredValue } from './parseStoredValue';

const pendingMutationSchema = z.object({
  /** The inputs to `editedAt`; `null` once the first push attempt has fixed it. */
  timing: z.object({ deviceTime: z.int(), baseEditedAt: instantSchema }).nullable(),
  /** Photos to release once the server holds a version that does not reference them. */
  droppedPhotoKeys: z.array(z.string()),
  /** True for a tombstone that holds no unsynced edit. */
  isDeleteOnly: z.boolean(),
});

/** A document as the device stores it. Rows are immutable, so identity detects a later edit. */
export interface Row<Document extends SyncMetadata> {
  document: Document;
  pending: z.infer<typeof pendingMutationSchema> | null;
}

/** A pending row and the version that the server holds after the push. */
export interface ResolvedRow<Document extends SyncMetadata> {
  row: Row<Document>;
  serverDocument: Document;
}

/** Returns a parser for one serialized row. The parser returns `null` for a corrupt row. */
export function createRowParser<Document extends SyncMetadata>(
  documentSchema: z.ZodType<Document>,
): (line: string) => Row<Document> | null {
  const rowSchema = z.object({
    document: documentSchema,
    pending: pendingMutationSchema.nullable(),
  });
  return (line) => parseStoredValue(rowSchema, line);
}

/** Creates the row for a local edit. Its `editedAt` is provisional until `fixEditedAt`. */
export function createPendingRow<Document extends SyncMetadata>(
  document: Document,
  previousRow: Row<Document> | undefined,
  getPhotoKeys: (document: Document) => readonly string[],
): Row<Document> {
  const deviceTime = document.editedAt;
  const previousEditedAt = previousRow?.document.editedAt ?? 0;
  const baseEditedAt = previousRow?.pending?.timing?.baseEditedAt ?? previousEditedAt;
  const photoKeys = getPhotoKeys(document);
  const previousPhotoKeys = previousRow
    ? [...(previousRow.pending?.droppedPhotoKeys ?? []), ...getPhotoKeys(previousRow.document)]
    : [];
  return {
    document: { ...document, editedAt: Math.max(deviceTime, previousEditedAt + 1) },
    pending: {
      timing: { deviceTime, baseEditedAt },
      droppedPhotoKeys: previousPhotoKeys.filter((key) => !photoKeys.includes(key)),
      isDeleteOnly: document.deletedAt !== null && !previousRow?.pending,
    },
  };
}

/** Converts the device time of a pending edit to server time. A retry keeps the same value. */
export function fixEditedAt<Document extends SyncMetadata>(
  row: Row<Document>,
  serverTime: number,
  serverTimeOffset: number,
): Row<Document> {
  if (!row.pending?.timing) return row;
  const { deviceTime, baseEditedAt } = row.pending.timing;
  const editedAt = Math.max(Math.min(deviceTime + serverTimeOffset, serverTime), baseEditedAt + 1);
  return { document: { ...row.document, editedAt }, pending: { ...row.pending, timing: null } };
}

/** Compares by value. A field is a primitive, or an array or object of primitives. */
export function isSameDocument<Document extends SyncMetadata>(
  left: Document,
  right: Document,
): boolean {
  const fieldNames = Object.keys(left) as (keyof Document)[];
  return fieldNames.every((fieldName) => shallow(left[fieldName], right[fieldName]));
}

import { resizeStageCounts } from '@shelfwyrm/logic';
import {
  armySchema,
  itemSchema,
  itemServerFieldsSchema,
  type Army,
  type ErrorCode,
  type Item,
  type SyncMetadata,
} from '@shelfwyrm/types';
import type { z } from 'zod';
import type { CollectionName } from './remote';

export interface RebasedEdit<Document> {
  document: Document;
  /** Set when part of the edit was reverted. */
  problemCode: ErrorCode | null;
}

/** What the generic engine needs to know about one document type. */
export interface CollectionDefinition<Document extends SyncMetadata> {
  name: CollectionName;
  schema: z.ZodType<Document>;
  /** The photos that `document` references. A tombstone references none. */
  getPhotoKeys: (document: Document) => readonly string[];
  /** The photos of a tombstone that the server wrote, which no device's delete releases. */
  getOrphanPhotoKeys: (document: Document) => readonly string[];
  /** Adapts a denied edit to the server's copy; `null` when that copy does not explain the denial. */
  rebaseEdit: (local: Document, server: Document) => RebasedEdit<Document> | null;
}

export type SyncDocument = SyncMetadata & { name: string };

/** Returns why the rules refuse to replace `current` with `next`, or `null` when they allow it. */
export function getLockViolation(next: Item, current: Item): ErrorCode | null {
  if (next.deletedAt === null && next.quantity >= current.quantity) return null;
  if (current.listedIn !== null) return 'item_listed';
  return current.tradeOfferId === null ? null : 'item_in_trade';
}

export function isSaleTombstone(item: Item): boolean {
  return item.deletedAt !== null && item.quantity === 0 && item.soldQuantity > 0;
}

/** Takes the server fields of `server`, and subtracts the units sold since `local` was read. */
export function applyServerFields(local: Item, server: Item): Item {
  const fieldNames = itemServerFieldsSchema.keyof().options;
  if (fieldNames.every((fieldName) => local[fieldName] === server[fieldName])) return local;
  const newlySoldQuantity = Math.max(0, server.soldQuantity - local.soldQuantity);
  const quantity = Math.max(0, local.quantity - newlySoldQuantity);
  const isSoldOut = newlySoldQuantity > 0 && quantity === 0;
  return {
    ...local,
    ...itemServerFieldsSchema.parse(server),
    quantity,
    stageCounts: resizeStageCounts(local.stageCounts, quantity),
    deletedAt: local.deletedAt ?? (isSoldOut ? server.deletedAt : null),
  };
}

function rebaseItemEdit(local: Item, server: Item): RebasedEdit<Item> | null {
  const document = applyServerFields(local, server);
  const problemCode = getLockViolation(document, server);
  if (problemCode === null) return document === local ? null : { document, problemCode };
  const { quantity, stageCounts } = document.quantity < server.quantity ? server : document;
  return { document: { ...document, quantity, stageCounts, deletedAt: null }, problemCode };
}

export const ITEM_COLLECTION: CollectionDefinition<Item> = {
  name: 'items',
  schema: itemSchema,
  getPhotoKeys: (item) => (item.deletedAt === null ? item.photoKeys : []),
  getOrphanPhotoKeys: (item) => (isSaleTombstone(item) ? item.photoKeys : []),
  rebaseEdit: rebaseItemEdit,
};

export const ARMY_COLLECTION: CollectionDefinition<Army> = {
  name: 'armies',
  schema: armySchema,
  getPhotoKeys: () => [],
  getOrphanPhotoKeys: () => [],
  rebaseEdit: () => null,
};

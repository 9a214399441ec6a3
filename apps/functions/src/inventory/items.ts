import { INITIAL_ITEM_SERVER_FIELDS, type Item, type ItemContent } from '@shelfwyrm/types';
import { FieldValue, type Firestore, type Timestamp } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../runtime/documents';

/** Every write sets `updatedAt`, by which devices pull changes. */
export type ItemDocument = Item & { updatedAt: Timestamp | FieldValue };

export function getItems(firestore: Firestore, ownerId: string): Collection<ItemDocument> {
  return getCollection(firestore, `users/${ownerId}/items`);
}

/** `editedAt` is system time and not `Clock`, because the owner's next edit must exceed it under the rules. */
export function createItemDocument(
  ownerId: string,
  id: string,
  content: ItemContent,
): ItemDocument {
  const metadata = {
    id,
    ownerId,
    editedAt: Date.now(),
    deletedAt: null,
    updatedAt: FieldValue.serverTimestamp(),
  };
  return { ...content, ...INITIAL_ITEM_SERVER_FIELDS, ...metadata };
}

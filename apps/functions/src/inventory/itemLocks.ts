import { isDeepStrictEqual } from 'node:util';
import { isItemAvailable } from '@shelfwyrm/logic';
import {
  AppError,
  itemSnapshotSchema,
  type ItemSelection,
  type ItemServerFields,
  type ItemSnapshot,
} from '@shelfwyrm/types';
import { FieldValue } from 'firebase-admin/firestore';
import type { Reader } from '../runtime/documents';
import type { UnitOfWork } from '../runtime/unitOfWork';
import { getItems, type ItemDocument } from './items';

export type ItemLock = Pick<ItemServerFields, 'listedIn'> | Pick<ItemServerFields, 'tradeOfferId'>;

/**
 * Snapshots the selected items, each of which must be available in the selected quantity. The
 * snapshots' `photoKeys` are still the owner's private keys.
 */
export async function snapshotAvailableItems(
  { firestore, transaction }: Reader,
  ownerId: string,
  selections: readonly ItemSelection[],
): Promise<ItemSnapshot[]> {
  const references = selections.map(({ itemId }) => getItems(firestore, ownerId).doc(itemId));
  const documents = await (transaction
    ? transaction.getAll(...references)
    : firestore.getAll(...references));
  return selections.map(({ itemId, quantity }, index) => {
    const item = documents[index]?.data() as ItemDocument | undefined;
    if (!item || !isItemAvailable(item) || item.quantity < quantity) {
      throw new AppError(
        'item_unavailable',
        `Item is unavailable: itemId=${itemId} quantity=${quantity}`,
      );
    }
    return itemSnapshotSchema.parse({ ...item, itemId, quantity });
  });
}

export function setItemLocks(
  work: UnitOfWork,
  ownerId: string,
  items: readonly ItemSelection[],
  lock: ItemLock,
): void {
  for (const { itemId } of items) {
    const reference = getItems(work.firestore, ownerId).doc(itemId);
    work.queueWrite((transaction) =>
      transaction.update(reference, { ...lock, updatedAt: FieldValue.serverTimestamp() }),
    );
  }
}

/** Locks the items of `snapshots`, provided that they are available and still match them. */
export async function lockUnchangedItems(
  work: UnitOfWork,
  ownerId: string,
  snapshots: readonly ItemSnapshot[],
  lock: ItemLock,
): Promise<void> {
  const omitPhotos = (snapshot: ItemSnapshot): ItemSnapshot => ({ ...snapshot, photoKeys: [] });
  const currentSnapshots = await snapshotAvailableItems(work, ownerId, snapshots);
  if (!isDeepStrictEqual(currentSnapshots.map(omitPhotos), snapshots.map(omitPhotos))) {
    throw new AppError('items_changed', `Items differ from their snapshots: ownerId=${ownerId}`);
  }
  setItemLocks(work, ownerId, snapshots, lock);
}

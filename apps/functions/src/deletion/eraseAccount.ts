import { DELETED_USER_ID } from '@shelfwyrm/types';
import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { getPublicProfiles, getUsers } from '../account/users';
import { getListings } from '../listings/listings';
import { deleteMediaByPrefix } from '../media/mediaRepository';
import { refreshListingVisibility } from '../moderation/refreshListingVisibility';
import { getModerationActions, getReports } from '../moderation/reports';
import { expireUserOffers } from '../offers/expireOffer';
import { getOffers } from '../offers/offers';
import { getOrders } from '../orders/orders';
import { getRatings } from '../ratings/rateOrder';
import type { ServerContext } from '../runtime/context';
import { queryDocuments } from '../runtime/documents';
import { anonymizeOrder } from './anonymizeOrder';
import { getAccountDeletions } from './deletionRecords';

/** The SDK's default of 500 would take over three minutes for 100,000 items. */
const DELETES_PER_SECOND = 5_000;

async function forEachDocument(
  query: Query,
  action: (reference: DocumentReference) => Promise<unknown>,
): Promise<void> {
  for (const { ref } of (await query.select().get()).docs) await action(ref);
}

async function deleteOwnReports(context: ServerContext, userId: string): Promise<void> {
  const reports = getReports(context.firestore);
  for (const { id, targetType, targetId } of await queryDocuments(
    reports.where('reporterId', '==', userId),
  )) {
    await reports.doc(id).update({ status: 'resolved' });
    if (targetType === 'listing') await refreshListingVisibility(context, targetId);
    await reports.doc(id).delete();
  }
}

/**
 * Removes or anonymizes everything about a user whose deletion has started. Each step deletes a
 * document only after what depends on it, so an interrupted run can be repeated.
 */
export async function eraseAccount(context: ServerContext, userId: string): Promise<void> {
  const { firestore, auth } = context;
  const bulkWriter = firestore.bulkWriter({
    throttling: { initialOpsPerSecond: DELETES_PER_SECOND },
  });

  async function deleteTree(reference: DocumentReference): Promise<void> {
    await deleteMediaByPrefix(firestore, reference.path);
    for (const collection of await reference.listCollections())
      await firestore.recursiveDelete(collection, bulkWriter);
    await reference.delete();
  }

  await expireUserOffers(context, userId);
  await forEachDocument(getListings(firestore).where('sellerId', '==', userId), deleteTree);
  await forEachDocument(getListings(firestore).where('buyerId', '==', userId), (reference) =>
    reference.update({ buyerId: null }),
  );
  await forEachDocument(
    getOffers(firestore).where('partyIds', 'array-contains', userId),
    deleteTree,
  );
  await forEachDocument(
    getOrders(firestore).where('partyIds', 'array-contains', userId),
    ({ id }) => anonymizeOrder(context, id, userId),
  );
  for (const field of ['fromUserId', 'toUserId']) {
    await forEachDocument(getRatings(firestore).where(field, '==', userId), (reference) =>
      reference.update({ [field]: DELETED_USER_ID, comment: '' }),
    );
  }
  await deleteOwnReports(context, userId);
  for (const query of [
    getReports(firestore).where('targetUserId', '==', userId),
    getModerationActions(firestore).where('targetUserId', '==', userId),
    firestore.collection('suggestions').where('userId', '==', userId),
  ]) {
    await forEachDocument(query, (reference) => reference.delete());
  }
  await forEachDocument(
    firestore.collection('purchases').where('userId', '==', userId),
    (reference) => reference.update({ userId: DELETED_USER_ID }),
  );
  await getPublicProfiles(firestore).doc(userId).delete();
  await deleteTree(getUsers(firestore).doc(userId));
  await bulkWriter.close();

  // Unlike `deleteUser`, this succeeds for a user that is already deleted.
  const [failure] = (await auth.deleteUsers([userId])).errors;
  if (failure)
    throw new Error(`Cannot delete the Auth user: userId=${userId} cause=${failure.error.message}`);
  await getAccountDeletions(firestore).doc(userId).delete();
}

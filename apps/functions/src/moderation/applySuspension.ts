import { getUsers } from '../account/users';
import { getListings } from '../listings/listings';
import { expireUserOffers } from '../offers/expireOffer';
import { getOrders } from '../orders/orders';
import { runOrderEvent } from '../orders/runOrderEvent';
import type { ServerContext } from '../runtime/context';
import { findDocument, queryIds } from '../runtime/documents';
import { refreshListingVisibility } from './refreshListingVisibility';

/** Brings a user's marketplace activity in line with their current `suspended` flag. Idempotent. */
export async function applySuspension(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  for (const listingId of await queryIds(getListings(firestore).where('sellerId', '==', userId))) {
    await refreshListingVisibility(context, listingId);
  }
  if (!(await findDocument(getUsers(firestore).doc(userId)))?.suspended) return;
  await expireUserOffers(context, userId);
  const unshippedOrders = getOrders(firestore)
    .where('sellerId', '==', userId)
    .where('trackingNumber', '==', null);
  for (const orderId of await queryIds(unshippedOrders))
    await runOrderEvent(context, orderId, () => ({ type: 'moderation' }));
}

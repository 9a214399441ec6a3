import { DELETED_USER_ID } from '@shelfwyrm/types';
import { getMediaReference } from '../media/mediaRepository';
import { getOrderAddresses, getOrders, readOrder } from '../orders/orders';
import { getStaffActions } from '../orders/staffActions';
import type { ServerContext } from '../runtime/context';
import { queryIds } from '../runtime/documents';
import { runTransaction } from '../runtime/unitOfWork';

function isOfferMediaKey(key: string): boolean {
  return key.startsWith('offers/');
}

/** Removes `userId`, their items and all free text from a closed order. Its amounts and dates remain. */
export async function anonymizeOrder(
  { firestore }: ServerContext,
  orderId: string,
  userId: string,
): Promise<void> {
  const staffActions = getStaffActions(firestore, orderId);
  const staffActionIds = await queryIds(staffActions);
  const replaceId = (id: string): string => (id === userId ? DELETED_USER_ID : id);

  await runTransaction(firestore, async (transaction) => {
    const { buyerId, sellerId, partyIds, dispute, labelUrl, items, coverKey } = await readOrder(
      { firestore, transaction },
      orderId,
    );
    transaction.update(getOrders(firestore).doc(orderId), {
      buyerId: replaceId(buyerId),
      sellerId: replaceId(sellerId),
      partyIds: partyIds.map(replaceId),
      dispute: dispute && { ...dispute, reporterId: null, reason: '' },
      // The offer and its photos are deleted, and its id contains its buyer's.
      offerId: null,
      items: items.map((item) => ({
        ...item,
        photoKeys: item.photoKeys.filter((key) => !isOfferMediaKey(key)),
      })),
      coverKey: coverKey && isOfferMediaKey(coverKey) ? null : coverKey,
      ...(sellerId === userId && {
        title: 'Order from a former member',
        items: [],
        coverKey: null,
      }),
      // A label shows both addresses, and a carrier's events name places.
      labelUrl: null,
      carrierEvents: [],
    });
    for (const id of staffActionIds) transaction.update(staffActions.doc(id), { reason: '' });
    if (labelUrl) transaction.delete(getMediaReference(firestore, labelUrl));
    transaction.delete(getOrderAddresses(firestore).doc(orderId));
  });
}

import { getOfferId } from '@shelfwyrm/logic';
import { exchangeSchema, type Offer, type Order } from '@shelfwyrm/types';
import { findDocument } from '../runtime/documents';
import type { UnitOfWork } from '../runtime/unitOfWork';
import { getOffers } from './offers';

/** Records a purchase at the asking price as an accepted offer, so that its parties can chat. Resolves to the offer's id. */
export async function openOrderThread(work: UnitOfWork, order: Order): Promise<string> {
  const reference = getOffers(work.firestore).doc(getOfferId(order.listingId, order.buyerId));
  const previousOffer = await findDocument(reference, work.transaction);
  const offer: Offer = {
    ...exchangeSchema.parse(order),
    id: reference.id,
    kind: 'buy',
    amountCents: order.itemCents,
    tradeItemIds: [],
    tradeItems: [],
    tradeParcel: null,
    revision: (previousOffer?.revision ?? 0) + 1,
    status: 'accepted',
    lastActorId: order.buyerId,
    unreadUserId: previousOffer?.unreadUserId ?? null,
    orderId: order.id,
    deadlineAt: null,
    updatedAt: work.now,
  };
  work.queueWrite((transaction) => transaction.set(reference, offer));
  return offer.id;
}

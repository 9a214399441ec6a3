import {
  canBuyLabel,
  isOrderClosed,
  isTradeOrder,
  transitionLinkedOrder,
  transitionOrder,
  type OrderEvent,
} from '@shelfwyrm/logic';
import type { Order } from '@shelfwyrm/types';
import { FieldValue } from 'firebase-admin/firestore';
import { getPublicProfiles } from '../account/users';
import { setItemLocks } from '../inventory/itemLocks';
import { reactivateListing, readListing, removeListing, updateListing } from '../listings/listings';
import { expireUnansweredOffers, readOfferAsParty, setOfferStatus } from '../offers/offers';
import { openOrderThread } from '../offers/openOrderThread';
import { createSettlement } from '../payments/paymentOperations';
import type { UnitOfWork } from '../runtime/unitOfWork';
import { readOrder, saveOrder } from './orders';
import { transferItems } from './transferItems';

/** Frees the items of an order that ended without completing. A listing that was never paid for goes back on sale. */
async function releaseItems(work: UnitOfWork, order: Order): Promise<void> {
  const listing = await readListing(work, order.listingId);
  if (listing.sellerId !== order.sellerId) {
    setItemLocks(work, order.sellerId, order.items, { tradeOfferId: null });
  } else if (listing.status === 'sold') {
    removeListing(work, listing);
  } else {
    reactivateListing(work, listing.id);
    if (order.offerId)
      setOfferStatus(
        work,
        await readOfferAsParty(work, order.offerId, order.buyerId),
        'expired',
        null,
      );
  }
}

async function saveTransition(
  work: UnitOfWork,
  previousOrder: Order,
  order: Order,
): Promise<Order> {
  if (order === previousOrder) return order;
  let { pendingPayment, offerId } = order;
  if (canBuyLabel(order) && !canBuyLabel(previousOrder)) {
    updateListing(work, order.listingId, { status: 'sold' });
    offerId ??= await openOrderThread(work, order);
    await expireUnansweredOffers(work, order.listingId, offerId);
  } else if (isOrderClosed(order) && !isOrderClosed(previousOrder)) {
    pendingPayment = await createSettlement(work, order);
    if (order.status === 'completed') {
      await transferItems(work, order);
      const counts = {
        [isTradeOrder(order) ? 'tradeCount' : 'saleCount']: FieldValue.increment(1),
      };
      work.queueWrite((transaction) =>
        transaction.update(getPublicProfiles(work.firestore).doc(order.sellerId), counts),
      );
    } else {
      await releaseItems(work, order);
    }
  }
  const savedOrder = { ...order, pendingPayment, offerId };
  saveOrder(work, savedOrder);
  return savedOrder;
}

/**
 * Applies `events` to an order and to the other order of its trade, with every effect on items,
 * listings, offers and payment operations. Resolves to the ids of the new operations, which the
 * caller executes after the commit.
 */
export async function applyOrderEvent(
  work: UnitOfWork,
  order: Order,
  ...events: OrderEvent[]
): Promise<string[]> {
  const linkedOrder = order.linkedOrderId ? await readOrder(work, order.linkedOrderId) : undefined;
  let nextOrder = order;
  let nextLinkedOrder = linkedOrder;
  for (const event of events) {
    nextOrder = transitionOrder(nextOrder, event, work.now, nextLinkedOrder);
    nextLinkedOrder &&= transitionLinkedOrder(nextLinkedOrder, nextOrder, work.now);
  }
  const transitions: [Order, Order][] = [[order, nextOrder]];
  if (linkedOrder && nextLinkedOrder) transitions.push([linkedOrder, nextLinkedOrder]);

  const operationIds: string[] = [];
  for (const [previousOrder, changedOrder] of transitions) {
    const { pendingPayment } = await saveTransition(work, previousOrder, changedOrder);
    if (pendingPayment && pendingPayment.operationId !== previousOrder.pendingPayment?.operationId)
      operationIds.push(pendingPayment.operationId);
  }
  return operationIds;
}

import {
  calculateTotalCents,
  getOfferId,
  isOfferAwaitingCheckout,
  MINUTE_MS,
} from '@shelfwyrm/logic';
import {
  AppError,
  type Listing,
  type Offer,
  type Order,
  type PaymentRequest,
  type PaymentResponse,
} from '@shelfwyrm/types';
import { readParties } from '../account/marketplaceAccess';
import {
  assertListingAvailable,
  createExchange,
  getAskingPrice,
  readListing,
  updateListing,
} from '../listings/listings';
import { getOffers, updateOffer } from '../offers/offers';
import { executePayment } from '../payments/executePayment';
import { createOperation, getPaymentOperations } from '../payments/paymentOperations';
import type { CallableHandler, CallContext } from '../runtime/context';
import { findDocument } from '../runtime/documents';
import { runUnitOfWork, type UnitOfWork } from '../runtime/unitOfWork';
import { applyOrderEvent } from './applyOrderEvent';
import { createOrder, draftOrder, requirePostagePermit, type OrderDraft } from './createOrder';
import { getOrders, readOrder, requireRole } from './orders';

const PAYMENT_PERIOD_MS = 15 * MINUTE_MS;

async function findReservingOffer(
  work: UnitOfWork,
  listing: Listing,
  buyerId: string,
): Promise<Offer | undefined> {
  if (listing.buyerId !== buyerId || listing.isHidden) return undefined;
  const offer = await findDocument(
    getOffers(work.firestore).doc(getOfferId(listing.id, buyerId)),
    work.transaction,
  );
  return offer && isOfferAwaitingCheckout(offer) ? offer : undefined;
}

/** Prices a listing for `buyerId`, at their accepted offer if they have one. */
async function draftPurchase(
  work: UnitOfWork,
  listingId: string,
  buyerId: string,
  orderId: string,
): Promise<OrderDraft> {
  requirePostagePermit(work);
  const listing = await readListing(work, listingId);
  const offer = await findReservingOffer(work, listing, buyerId);
  if (!offer) assertListingAvailable(listing, buyerId);
  const { actor: buyer, counterparty: seller } = await readParties(work, buyerId, listing.sellerId);
  const terms = {
    ...createExchange(listing, buyerId, work.now),
    id: orderId,
    offerId: offer?.id ?? null,
    linkedOrderId: null,
    itemCents: offer?.amountCents ?? getAskingPrice(listing),
    parcel: listing.parcel,
    deadlineAt: Math.max(offer?.deadlineAt ?? 0, work.now + PAYMENT_PERIOD_MS),
  };
  return draftOrder(terms, { from: seller.shippingAddress, to: buyer.shippingAddress });
}

/** Records one charge per `requestId` for the order that `loadOrder` returns, then executes it. */
async function chargeOrder(
  context: CallContext,
  orderId: string,
  { requestId, expectedTotalCents, paymentToken }: PaymentRequest,
  loadOrder: (work: UnitOfWork) => Promise<Order>,
): Promise<PaymentResponse> {
  const operationId = `${orderId}_charge_${requestId}`;
  await runUnitOfWork(context, async (work) => {
    const order = await loadOrder(work);
    requireRole(context, order, 'buyer');
    if (await findDocument(getPaymentOperations(work.firestore).doc(operationId), work.transaction))
      return;

    requirePostagePermit(work);
    await readParties(work, order.buyerId, order.sellerId);
    const amountCents = calculateTotalCents(order);
    if (amountCents !== expectedTotalCents) {
      throw new AppError(
        'total_changed',
        `Total differs: totalCents=${amountCents} expectedTotalCents=${expectedTotalCents}`,
      );
    }
    await applyOrderEvent(work, order, { type: 'payment_started', operationId });
    createOperation(work, {
      id: operationId,
      orderId,
      kind: 'charge',
      amountCents,
      instrument: paymentToken,
    });
  });
  return { orderId, outcome: await executePayment(context, operationId) };
}

export const getCheckoutQuote: CallableHandler<'getCheckoutQuote'> = (context, { listingId }) =>
  runUnitOfWork(context, async (work) => {
    const { itemCents, shippingCents } = (
      await draftPurchase(work, listingId, context.caller.userId, listingId)
    ).order;
    return { itemCents, shippingCents };
  });

/** Reserves the listing in an order whose id is the `requestId`, and makes the first charge. */
export const checkout: CallableHandler<'checkout'> = (context, { listingId, ...payment }) => {
  const orderId = payment.requestId;
  return chargeOrder(context, orderId, payment, async (work) => {
    const existingOrder = await findDocument(
      getOrders(work.firestore).doc(orderId),
      work.transaction,
    );
    if (existingOrder) return existingOrder;
    const draft = await draftPurchase(work, listingId, context.caller.userId, orderId);
    const { buyerId, offerId } = draft.order;
    createOrder(work, draft);
    updateListing(work, listingId, { status: 'reserved', buyerId, orderId });
    if (offerId) updateOffer(work, offerId, { orderId, deadlineAt: null });
    return draft.order;
  });
};

/** Charges an existing order: one side of a trade, or a purchase after a decline. */
export const payOrder: CallableHandler<'payOrder'> = (context, { orderId, ...payment }) =>
  chargeOrder(context, orderId, payment, (work) => readOrder(work, orderId));

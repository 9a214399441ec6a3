import { randomUUID } from 'node:crypto';
import { createBundleTitle } from '@shelfwyrm/logic';
import type { Listing, Offer, Parcel } from '@shelfwyrm/types';
import { readTrader } from '../account/marketplaceAccess';
import { lockUnchangedItems } from '../inventory/itemLocks';
import { createExchange, updateListing } from '../listings/listings';
import { updateOffer } from '../offers/offers';
import type { UnitOfWork } from '../runtime/unitOfWork';
import { createOrder, draftOrder, requirePostagePermit } from './createOrder';

interface AcceptedTrade {
  listing: Listing;
  offer: Offer;
  tradeParcel: Parcel;
  deadlineAt: number;
}

/** Locks the proposer's items and creates one order per direction. Each order's buyer is its recipient. */
export async function startTrade(
  work: UnitOfWork,
  { listing, offer, tradeParcel, deadlineAt }: AcceptedTrade,
): Promise<void> {
  requirePostagePermit(work);
  const { buyerId: proposerId, sellerId: listerId, tradeItems } = offer;
  const proposerAddress = (await readTrader(work, proposerId)).shippingAddress;
  const listerAddress = (await readTrader(work, listerId)).shippingAddress;
  await lockUnchangedItems(work, proposerId, tradeItems, { tradeOfferId: offer.id });

  const orderId = randomUUID();
  const returnOrderId = randomUUID();
  const terms = {
    ...createExchange(listing, proposerId, work.now),
    id: orderId,
    linkedOrderId: returnOrderId,
    offerId: offer.id,
    itemCents: 0,
    parcel: listing.parcel,
    deadlineAt,
  };
  const returnTerms = {
    ...terms,
    id: returnOrderId,
    linkedOrderId: orderId,
    buyerId: listerId,
    sellerId: proposerId,
    title: createBundleTitle(tradeItems),
    items: tradeItems,
    coverKey: tradeItems.flatMap((item) => item.photoKeys)[0] ?? null,
    parcel: tradeParcel,
  };
  createOrder(work, draftOrder(terms, { from: listerAddress, to: proposerAddress }));
  createOrder(work, draftOrder(returnTerms, { from: proposerAddress, to: listerAddress }));
  updateListing(work, listing.id, { orderId });
  updateOffer(work, offer.id, { orderId });
}

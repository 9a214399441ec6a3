import { isListingPublic } from '@shelfwyrm/logic';
import { AppError, type Exchange, type Listing } from '@shelfwyrm/types';
import type { Firestore } from 'firebase-admin/firestore';
import { setItemLocks } from '../inventory/itemLocks';
import { getCollection, readDocument, type Collection, type Reader } from '../runtime/documents';
import type { UnitOfWork } from '../runtime/unitOfWork';

export type ListingDocument = Listing & { filterKeys: string[] };

export function getListings(firestore: Firestore): Collection<ListingDocument> {
  return getCollection(firestore, 'listings');
}

export function readListing(
  { firestore, transaction }: Reader,
  listingId: string,
): Promise<Listing> {
  return readDocument(getListings(firestore).doc(listingId), transaction);
}

export function updateListing(
  work: UnitOfWork,
  listingId: string,
  changes: Partial<Listing>,
): void {
  work.queueWrite((transaction) =>
    transaction.update(getListings(work.firestore).doc(listingId), changes),
  );
}

export function assertListingAvailable(listing: Listing, buyerId: string): void {
  if (listing.sellerId === buyerId)
    throw new AppError('own_listing', `The buyer is the seller: listingId=${listing.id}`);
  if (!isListingPublic(listing))
    throw new AppError('listing_unavailable', `Listing is not on sale: listingId=${listing.id}`);
}

export function getAskingPrice({ id, priceCents }: Listing): number {
  if (priceCents === null)
    throw new AppError('listing_trade_only', `Listing has no price: listingId=${id}`);
  return priceCents;
}

/** Ends a reservation and puts the listing back on sale. */
export function reactivateListing(work: UnitOfWork, listingId: string): void {
  updateListing(work, listingId, { status: 'active', buyerId: null, orderId: null });
}

export function removeListing(work: UnitOfWork, listing: Listing): void {
  updateListing(work, listing.id, { status: 'removed' });
  setItemLocks(work, listing.sellerId, listing.items, { listedIn: null });
}

/** Returns the fields of an offer or an order in which `buyerId` receives `listing`'s items. */
export function createExchange(
  listing: Listing,
  buyerId: string,
  now: number,
): Omit<Exchange, 'id' | 'deadlineAt'> {
  const { id: listingId, sellerId, title, items, photoKeys } = listing;
  return {
    listingId,
    buyerId,
    sellerId,
    partyIds: [buyerId, sellerId],
    title,
    items,
    coverKey: photoKeys[0] ?? null,
    createdAt: now,
    updatedAt: now,
  };
}

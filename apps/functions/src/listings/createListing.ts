import { createFilterKeys } from '@shelfwyrm/logic';
import { AppError, type CallableResponse, type Listing } from '@shelfwyrm/types';
import { assertPayoutAccount, readTrader } from '../account/marketplaceAccess';
import { lockUnchangedItems, snapshotAvailableItems } from '../inventory/itemLocks';
import { copyMedia } from '../media/copyMedia';
import { moderateListing } from '../moderation/moderateListing';
import { createAutomatedReport } from '../moderation/reports';
import type { CallableHandler } from '../runtime/context';
import { findDocument } from '../runtime/documents';
import { enforceRateLimit } from '../account/rateLimit';
import { runUnitOfWork } from '../runtime/unitOfWork';
import { getListings, type ListingDocument } from './listings';

/** Firestore allows 1 MiB per document, and a trade offer holds the items of both sides. */
const MAX_DOCUMENT_BYTES = 450_000;
/** Firestore allows 40,000 index entries per document, and each filter key is in two indexes. */
const MAX_FILTER_KEY_COUNT = 15_000;

function assertListingSize(listing: ListingDocument): void {
  const byteCount = Buffer.byteLength(JSON.stringify(listing));
  if (byteCount > MAX_DOCUMENT_BYTES || listing.filterKeys.length > MAX_FILTER_KEY_COUNT) {
    throw new AppError(
      'listing_too_large',
      `Listing is too large: byteCount=${byteCount} filterKeyCount=${listing.filterKeys.length}`,
    );
  }
}

function createResponse(
  { id, status, flagReasons, sellerId }: Listing,
  callerId: string,
): CallableResponse<'createListing'> {
  if (sellerId !== callerId)
    throw new AppError('permission_denied', `requestId belongs to another user: requestId=${id}`);
  return { id, status, flagReasons };
}

export const createListing: CallableHandler<'createListing'> = async (
  context,
  { requestId: id, ...fields },
) => {
  const sellerId = context.caller.userId;
  const reference = getListings(context.firestore).doc(id);
  const existingListing = await findDocument(reference);
  if (existingListing) return createResponse(existingListing, sellerId);

  const seller = await readTrader(context, sellerId);
  if (fields.priceCents !== null) assertPayoutAccount(seller);
  const items = await snapshotAvailableItems(context, sellerId, fields.items);
  await enforceRateLimit(context, 'listingOrOffer');
  const photoKeys = [...new Set(fields.photoKeys)];
  const findings = await moderateListing(context, { ...fields, items, photoKeys });

  return runUnitOfWork(context, async (work) => {
    const concurrentListing = await findDocument(reference, work.transaction);
    if (concurrentListing) return createResponse(concurrentListing, sellerId);

    await readTrader(work, sellerId);
    await lockUnchangedItems(work, sellerId, items, { listedIn: id });
    const mapKeys = await copyMedia(work, photoKeys, `listings/${id}`, sellerId);
    const listing: ListingDocument = {
      ...fields,
      id,
      sellerId,
      itemIds: items.map((item) => item.itemId),
      // Every photo of a one-item listing shows that item.
      items: items.map((item) => ({
        ...item,
        photoKeys: mapKeys(items.length === 1 ? photoKeys : item.photoKeys),
      })),
      photoKeys: mapKeys(photoKeys),
      tradeOnly: fields.priceCents === null,
      status: findings.length > 0 ? 'pending_review' : 'active',
      isHidden: false,
      flagReasons: [...new Set(findings.map((finding) => finding.reason))],
      filterKeys: createFilterKeys({ title: fields.title, items }),
      buyerId: null,
      orderId: null,
      createdAt: context.now,
    };
    assertListingSize(listing);
    work.queueWrite((transaction) => transaction.create(reference, listing));
    if (findings.length > 0) createAutomatedReport(work, listing, findings);
    return createResponse(listing, sellerId);
  });
};

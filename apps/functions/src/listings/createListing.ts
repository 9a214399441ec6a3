import { createFilterKeys } from '@shelfwyrm/logic';
import { AppError, type CallableResponse, type Listing } from '@shelfwyrm/types';
import { assertPayoutAccount, readTrader } from '../account/marketplaceAccess';
import { enforceRateLimit } from '../account/rateLimit';
import { lockUnchangedItems, snapshotAvailableItems } from '../inventory/itemLocks';
import { copyMedia } from '../media/copyMedia';
import { moderateListing } from '../moderation/moderateListing';
import { createAutomatedReport } from '../moderation/reports';
import type { CallableHandler } from '../runtime/context';
import { findDocument } from '../runtime/documents';
import { runUnitOfWork } from '../runtime/unitOfWork';
import { assertBundleSize } from './assertBundleSize';
import { getListings, type ListingDocument } from './listings';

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
  // One snapshot, so that a repeated request cannot see the items locked but the listing missing.
  const { existingListing, items } = await context.firestore.runTransaction(
    async (transaction) => {
      const existingListing = await findDocument(reference, transaction);
      if (existingListing) return { existingListing, items: [] };
      const reader = { firestore: context.firestore, transaction };
      const seller = await readTrader(reader, sellerId);
      if (fields.priceCents !== null) assertPayoutAccount(seller);
      return { items: await snapshotAvailableItems(reader, sellerId, fields.items) };
    },
    { readOnly: true },
  );
  if (existingListing) return createResponse(existingListing, sellerId);

  const filterKeys = createFilterKeys({ title: fields.title, items });
  assertBundleSize(items, filterKeys);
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
      filterKeys,
      buyerId: null,
      orderId: null,
      createdAt: context.now,
    };
    work.queueWrite((transaction) => transaction.create(reference, listing));
    if (findings.length > 0) createAutomatedReport(work, listing, findings);
    return createResponse(listing, sellerId);
  });
};

import { DAY_MS, getCounterpartyId, getOfferId } from '@shelfwyrm/logic';
import {
  LIMITS,
  offerTermsSchema,
  type CallableRequest,
  type Listing,
  type Offer,
} from '@shelfwyrm/types';
import { readParties } from '../account/marketplaceAccess';
import { enforceRateLimit } from '../account/rateLimit';
import { snapshotAvailableItems } from '../inventory/itemLocks';
import { assertBundleSize } from '../listings/assertBundleSize';
import {
  assertListingAvailable,
  createExchange,
  getAskingPrice,
  readListing,
} from '../listings/listings';
import { copyMedia } from '../media/copyMedia';
import { isItemPhotoKey } from '../media/mediaRepository';
import type { CallableHandler, CallContext } from '../runtime/context';
import { findDocument } from '../runtime/documents';
import { runUnitOfWork, type UnitOfWork } from '../runtime/unitOfWork';
import { assertCanAnswer, getMessages, getOffers, postMessage, readOfferAsParty } from './offers';

const ANSWER_PERIOD_MS = 7 * DAY_MS;

type ProposedTerms = Pick<
  Offer,
  'kind' | 'amountCents' | 'tradeItemIds' | 'tradeItems' | 'tradeParcel'
>;
type ProposedOffer = Omit<Offer, 'lastActorId' | 'unreadUserId' | 'deadlineAt' | 'orderId'>;

function createPriceTerms(listing: Listing, amountCents: number): ProposedTerms {
  getAskingPrice(listing);
  return { kind: 'buy', amountCents, tradeItemIds: [], tradeItems: [], tradeParcel: null };
}

async function createBuyerTerms(
  work: UnitOfWork,
  listing: Listing,
  buyerId: string,
  { requestId, proposal }: CallableRequest<'makeOffer'>,
): Promise<ProposedTerms> {
  if (proposal.kind === 'buy') return createPriceTerms(listing, proposal.amountCents);
  const snapshots = await snapshotAvailableItems(work, buyerId, proposal.items);
  assertBundleSize(snapshots);
  const photosPerItem = Math.max(1, Math.floor(LIMITS.photoCount / snapshots.length));
  // An item's `photoKeys` are client-written, so only the buyer's own are copied.
  const sourceKeys = snapshots
    .flatMap((snapshot) => snapshot.photoKeys.slice(0, photosPerItem))
    .filter((key) => isItemPhotoKey(key, buyerId))
    .slice(0, LIMITS.photoCount);
  const mapKeys = await copyMedia(
    work,
    sourceKeys,
    `offers/${getOfferId(listing.id, buyerId)}/${requestId}`,
    buyerId,
  );
  return {
    kind: 'trade',
    amountCents: null,
    tradeItemIds: snapshots.map((snapshot) => snapshot.itemId),
    tradeItems: snapshots.map((snapshot) => ({
      ...snapshot,
      photoKeys: mapKeys(snapshot.photoKeys),
    })),
    tradeParcel: proposal.parcel,
  };
}

/** Stores the offer that `buildOffer` returns, with its card. The card's id makes the request idempotent. */
async function proposeTerms(
  context: CallContext,
  { offerId, requestId, text }: { offerId: string; requestId: string; text: string },
  buildOffer: (work: UnitOfWork) => Promise<ProposedOffer>,
): Promise<void> {
  const { firestore, caller, now } = context;
  await enforceRateLimit(context, 'listingOrOffer');
  await runUnitOfWork(context, async (work) => {
    if (await findDocument(getMessages(firestore, offerId).doc(requestId), work.transaction))
      return;
    const proposedOffer = await buildOffer(work);
    const offer: Offer = {
      ...proposedOffer,
      lastActorId: caller.userId,
      unreadUserId: getCounterpartyId(proposedOffer, caller.userId),
      deadlineAt: now + ANSWER_PERIOD_MS,
      orderId: null,
      updatedAt: now,
    };
    work.queueWrite((transaction) => transaction.set(getOffers(firestore).doc(offerId), offer));
    postMessage(work, offerId, {
      id: requestId,
      kind: 'terms',
      senderId: caller.userId,
      text,
      terms: offerTermsSchema.parse(offer),
    });
  });
}

/** Opens the caller's thread on a listing, or replaces the terms in the one that they have. */
export const makeOffer: CallableHandler<'makeOffer'> = async (context, request) => {
  const buyerId = context.caller.userId;
  const offerId = getOfferId(request.listingId, buyerId);
  await proposeTerms(context, { ...request, offerId }, async (work) => {
    const listing = await readListing(work, request.listingId);
    await readParties(work, buyerId, listing.sellerId);
    assertListingAvailable(listing, buyerId);
    const previousOffer = await findDocument(
      getOffers(work.firestore).doc(offerId),
      work.transaction,
    );
    const coverKeys = listing.photoKeys.slice(0, 1);
    const mapKeys = await copyMedia(work, coverKeys, `offers/${offerId}`, listing.sellerId);
    return {
      ...createExchange(listing, buyerId, previousOffer?.createdAt ?? work.now),
      ...(await createBuyerTerms(work, listing, buyerId, request)),
      id: offerId,
      items: listing.items.map((item) => ({ ...item, photoKeys: mapKeys(item.photoKeys) })),
      coverKey: mapKeys(coverKeys)[0] ?? null,
      status: 'open',
      revision: (previousOffer?.revision ?? 0) + 1,
    };
  });
  return { offerId };
};

export const counterOffer: CallableHandler<'counterOffer'> = async (context, request) => {
  const { userId } = context.caller;
  await proposeTerms(context, request, async (work) => {
    const offer = await readOfferAsParty(work, request.offerId, userId);
    await readParties(work, userId, getCounterpartyId(offer, userId));
    assertCanAnswer(offer, request.revision, userId, work.now);
    const listing = await readListing(work, offer.listingId);
    assertListingAvailable(listing, offer.buyerId);
    return {
      ...offer,
      ...createPriceTerms(listing, request.amountCents),
      status: 'countered',
      revision: offer.revision + 1,
    };
  });
  return {};
};

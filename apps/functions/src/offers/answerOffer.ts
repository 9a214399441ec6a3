import { getCounterpartyId, HOUR_MS } from '@shelfwyrm/logic';
import { readParties } from '../account/marketplaceAccess';
import { assertListingAvailable, readListing, updateListing } from '../listings/listings';
import { startTrade } from '../orders/startTrade';
import type { CallableHandler } from '../runtime/context';
import { runUnitOfWork } from '../runtime/unitOfWork';
import {
  assertCanAnswer,
  closeOffer,
  createStaleOfferError,
  expireUnansweredOffers,
  readOfferAsParty,
  setOfferStatus,
  updateOffer,
} from './offers';

const RESERVATION_PERIOD_MS = 48 * HOUR_MS;

export const acceptOffer: CallableHandler<'acceptOffer'> = (context, { offerId, revision }) =>
  runUnitOfWork(context, async (work) => {
    const { userId } = context.caller;
    const offer = await readOfferAsParty(work, offerId, userId);
    if (offer.status === 'accepted' && offer.revision === revision && offer.lastActorId !== userId)
      return {};
    await readParties(work, userId, getCounterpartyId(offer, userId));
    assertCanAnswer(offer, revision, userId, work.now);
    const listing = await readListing(work, offer.listingId);
    assertListingAvailable(listing, offer.buyerId);

    await expireUnansweredOffers(work, listing.id, offerId);
    setOfferStatus(work, offer, 'accepted', userId);
    updateListing(work, listing.id, { status: 'reserved', buyerId: offer.buyerId });
    const deadlineAt = work.now + RESERVATION_PERIOD_MS;
    const { tradeParcel } = offer;
    if (tradeParcel) await startTrade(work, { listing, offer, tradeParcel, deadlineAt });
    else updateOffer(work, offerId, { deadlineAt });
    return {};
  });

/** Either party may decline or withdraw until an order exists. */
export const declineOffer: CallableHandler<'declineOffer'> = (context, { offerId, revision }) =>
  runUnitOfWork(context, async (work) => {
    const { userId } = context.caller;
    const offer = await readOfferAsParty(work, offerId, userId);
    const isDeclined =
      offer.revision === revision &&
      (offer.status === 'declined' || closeOffer(work, offer, 'declined', userId));
    if (!isDeclined) throw createStaleOfferError(offer);
    return {};
  });

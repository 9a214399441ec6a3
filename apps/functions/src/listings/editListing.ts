import { isListingEditable } from '@shelfwyrm/logic';
import { AppError, type Listing } from '@shelfwyrm/types';
import { assertPayoutAccount, readMarketplaceUser } from '../account/marketplaceAccess';
import { expireUnansweredOffers } from '../offers/offers';
import type { CallableHandler } from '../runtime/context';
import { runUnitOfWork, type UnitOfWork } from '../runtime/unitOfWork';
import { readListing, removeListing, updateListing } from './listings';

async function readOwnListing(
  work: UnitOfWork,
  listingId: string,
  userId: string,
): Promise<Listing> {
  const listing = await readListing(work, listingId);
  if (listing.sellerId !== userId)
    throw new AppError('permission_denied', `Caller is not the seller: listingId=${listingId}`);
  return listing;
}

function assertListingEditable(listing: Listing): void {
  if (!isListingEditable(listing))
    throw new AppError(
      'listing_locked',
      `Listing cannot change: listingId=${listing.id} status=${listing.status}`,
    );
}

export const changeListingPrice: CallableHandler<'changeListingPrice'> = (
  context,
  { listingId, priceCents },
) =>
  runUnitOfWork(context, async (work) => {
    assertListingEditable(await readOwnListing(work, listingId, context.caller.userId));
    assertPayoutAccount(await readMarketplaceUser(work, context.caller.userId));
    updateListing(work, listingId, { priceCents, tradeOnly: false });
    return {};
  });

/** Needs no marketplace access, so a seller who has moved or is suspended can free their items. */
export const endListing: CallableHandler<'endListing'> = (context, { listingId }) =>
  runUnitOfWork(context, async (work) => {
    const listing = await readOwnListing(work, listingId, context.caller.userId);
    if (listing.status === 'removed') return {};
    assertListingEditable(listing);
    await expireUnansweredOffers(work, listingId);
    removeListing(work, listing);
    return {};
  });

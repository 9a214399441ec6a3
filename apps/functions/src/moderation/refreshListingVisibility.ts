import { canUseMarketplace } from '@shelfwyrm/logic';
import { getUsers } from '../account/users';
import { getListings, updateListing } from '../listings/listings';
import type { ServerContext } from '../runtime/context';
import { findDocument } from '../runtime/documents';
import { runUnitOfWork } from '../runtime/unitOfWork';
import { readOpenReports } from './reports';

const HIDING_REPORT_COUNT = 3;

/** Recomputes `isHidden` from the listing's open user reports and whether its seller can sell. */
export function refreshListingVisibility(context: ServerContext, listingId: string): Promise<void> {
  return runUnitOfWork(context, async (work) => {
    const listing = await findDocument(
      getListings(work.firestore).doc(listingId),
      work.transaction,
    );
    if (!listing) return;
    const seller = await findDocument(
      getUsers(work.firestore).doc(listing.sellerId),
      work.transaction,
    );
    const reports = await readOpenReports(work, { targetType: 'listing', targetId: listingId });
    const userReportCount = reports.filter((report) => report.source === 'user').length;
    const canSell = seller !== undefined && !seller.suspended && canUseMarketplace(seller);
    const isHidden = !canSell || userReportCount >= HIDING_REPORT_COUNT;
    if (isHidden !== listing.isHidden) updateListing(work, listingId, { isHidden });
  });
}

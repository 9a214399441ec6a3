import type { Report } from '@shelfwyrm/types';
import type { ReactNode } from 'react';
import { useListing } from '@/api/listings';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ListingRow } from '@/features/listings/ListingRow';
import { MemberRow } from '@/features/profile/MemberRow';

function ReportedListingRow({ listingId }: { listingId: string }): ReactNode {
  const listing = useListing(listingId).data;
  return listing ? (
    <ListingRow listing={listing} hasStatus />
  ) : (
    <ListRow title={listing === null ? 'Deleted listing' : 'Listing'} />
  );
}

/** The listing and the user that a report or a staff decision concerns. */
export function TargetRows({
  targetType,
  targetId,
  targetUserId,
}: Pick<Report, 'targetType' | 'targetId' | 'targetUserId'>): ReactNode {
  return (
    <RowGroup>
      {targetType === 'listing' && <ReportedListingRow listingId={targetId} />}
      <MemberRow userId={targetUserId} />
    </RowGroup>
  );
}

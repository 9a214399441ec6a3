import { useNavigation } from '@react-navigation/native';
import type { Listing } from '@shelfwyrm/types';
import type { ReactNode } from 'react';
import { useSellerListings } from '@/api/listings';
import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ListView } from '@/components/ListView';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { BundleArtwork } from '@/features/marketplace/BundleArtwork';
import { getListingBadge, usePriceLabel } from './listingLabels';

export function ListingRow({
  listing,
  hasStatus,
}: {
  listing: Listing;
  hasStatus?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title={listing.title}
      leading={<BundleArtwork bundle={listing} variant="thumbnail" />}
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
    >
      <Row wrap>
        <Text variant="figure" color="muted">
          {usePriceLabel(listing)}
        </Text>
        {hasStatus && <Badge {...getListingBadge(listing)} />}
      </Row>
    </ListRow>
  );
}

interface SellerListingsProps {
  sellerId: string;
  scope: 'all' | 'public';
  empty: ReactNode;
}

export function SellerListings({ sellerId, scope, empty }: SellerListingsProps): ReactNode {
  return (
    <ListView list={useSellerListings(sellerId, scope)} empty={empty}>
      {(listings) => (
        <RowGroup>
          {listings.map((listing) => (
            <ListingRow key={listing.id} listing={listing} hasStatus={scope === 'all'} />
          ))}
        </RowGroup>
      )}
    </ListView>
  );
}

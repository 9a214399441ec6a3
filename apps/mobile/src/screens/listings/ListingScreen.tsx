import type { ReactNode } from 'react';
import { useListing } from '@/api/listings';
import { DocumentView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ListingPage } from '@/features/listings/ListingPage';
import { getMessageForCode } from '@/lib/errorMessages';
import type { ScreenProps } from '@/lib/routes';

export function ListingScreen({ route }: ScreenProps<'Listing'>): ReactNode {
  return (
    <Screen title="Listing">
      <DocumentView
        query={useListing(route.params.listingId)}
        missingMessage={getMessageForCode('listing_unavailable')}
      >
        {(listing) => <ListingPage listing={listing} />}
      </DocumentView>
    </Screen>
  );
}

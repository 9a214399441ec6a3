import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { ListingPage } from '@/features/listings/ListingPage';
import { ListingView } from '@/features/listings/ListingView';
import type { ScreenProps } from '@/lib/routes';

export function ListingScreen({ route }: ScreenProps<'Listing'>): ReactNode {
  return (
    <Screen title="Listing">
      <ListingView listingId={route.params.listingId}>
        {(listing) => <ListingPage listing={listing} />}
      </ListingView>
    </Screen>
  );
}

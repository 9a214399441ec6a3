import type { ReactNode } from 'react';
import { useListing } from '@/api/listings';
import { DocumentView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { AddressGate } from '@/features/marketplace/AddressForm';
import { TradeForm } from '@/features/offers/TradeForm';
import { getMessageForCode } from '@/lib/errorMessages';
import type { ScreenProps } from '@/lib/routes';

export function ProposeTradeScreen({ navigation, route }: ScreenProps<'ProposeTrade'>): ReactNode {
  return (
    <Screen title="Propose a trade">
      <AddressGate>
        <DocumentView
          query={useListing(route.params.listingId)}
          missingMessage={getMessageForCode('listing_unavailable')}
        >
          {(listing) => (
            <TradeForm
              listing={listing}
              onProposed={(offerId) => navigation.popTo('OfferThread', { offerId })}
            />
          )}
        </DocumentView>
      </AddressGate>
    </Screen>
  );
}

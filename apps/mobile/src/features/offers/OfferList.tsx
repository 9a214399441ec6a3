import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useUser } from '@/auth/SessionContext';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListView } from '@/components/ListView';
import { InboxRow } from '@/features/inbox/InboxRow';
import { useMarketplace } from '@/features/marketplace/MarketplaceProvider';
import { useFormatters } from '@/platform/useFormatters';
import { getOfferInboxStatus } from './offerLabels';

export function OfferList(): ReactNode {
  const navigation = useNavigation();
  const userId = useUser().id;
  const { formatDollars } = useFormatters();
  return (
    <ListView
      list={useMarketplace().offers}
      empty={
        <EmptyState
          icon={MessagesSquare}
          title="No offers yet"
          message="Make an offer in Discover, or list something of your own. The conversation shows up here."
        />
      }
    >
      {(offers) => (
        <RowGroup>
          {offers.map((offer) => (
            <InboxRow
              key={offer.id}
              exchange={offer}
              summary={offer.amountCents === null ? 'Trade' : formatDollars(offer.amountCents)}
              status={getOfferInboxStatus(offer, userId)}
              onPress={() => navigation.navigate('OfferThread', { offerId: offer.id })}
            />
          ))}
        </RowGroup>
      )}
    </ListView>
  );
}

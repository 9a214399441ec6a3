import { useUser } from '@/auth/SessionContext';
import { useMarketplace } from '@/features/marketplace/MarketplaceProvider';
import { getOfferInboxStatus } from '@/features/offers/offerLabels';

/** Counts what awaits the user. */
export function useInboxCounts(): { offerCount: number } {
  const userId = useUser().id;
  const { offers } = useMarketplace();
  return {
    offerCount:
      offers.data?.filter((offer) => getOfferInboxStatus(offer, userId).needsAction).length ?? 0,
  };
}

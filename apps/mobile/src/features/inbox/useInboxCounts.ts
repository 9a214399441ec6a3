import { useUser } from '@/auth/SessionContext';
import { useMarketplace } from '@/features/marketplace/MarketplaceProvider';
import { getOfferInboxStatus } from '@/features/offers/offerLabels';
import { describeOrder } from '@/features/orders/describeOrder';

/** Counts the offers and the orders that await the user. */
export function useInboxCounts(): { offerCount: number; orderCount: number; totalCount: number } {
  const userId = useUser().id;
  const { offers, orders } = useMarketplace();
  const offerCount =
    offers.data?.filter((offer) => getOfferInboxStatus(offer, userId).needsAction).length ?? 0;
  const orderCount =
    orders.data?.filter((order) => describeOrder(order, userId).needsAction).length ?? 0;
  return { offerCount, orderCount, totalCount: offerCount + orderCount };
}

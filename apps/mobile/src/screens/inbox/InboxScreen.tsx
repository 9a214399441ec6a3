import type { ReactNode } from 'react';
import { TabScreen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { useInboxCounts } from '@/features/inbox/useInboxCounts';
import { SuspensionBanner } from '@/features/marketplace/SuspensionBanner';
import { OfferList } from '@/features/offers/OfferList';
import { useIsOnline } from '@/platform/useIsOnline';

export function InboxScreen(): ReactNode {
  const { offerCount } = useInboxCounts();
  const summary = offerCount > 0 ? `${offerCount} waiting for you` : 'All caught up';
  return (
    <TabScreen title="Inbox" summary={useIsOnline() ? summary : 'Offline'}>
      <ScrollBody>
        <SuspensionBanner />
        <OfferList />
      </ScrollBody>
    </TabScreen>
  );
}

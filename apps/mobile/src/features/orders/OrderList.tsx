import { StackActions, useNavigation } from '@react-navigation/native';
import { isTradeOrder } from '@shelfwyrm/logic';
import type { Order } from '@shelfwyrm/types';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useUser } from '@/auth/SessionContext';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListView } from '@/components/ListView';
import { InboxRow } from '@/features/inbox/InboxRow';
import { useMarketplace } from '@/features/marketplace/MarketplaceProvider';
import { describeOrder } from './describeOrder';

export function getOrderKindLabel(order: Order, userId: string): string {
  if (!order.partyIds.includes(userId)) return isTradeOrder(order) ? 'Trade' : 'Sale';
  if (isTradeOrder(order)) return userId === order.buyerId ? 'Trade, incoming' : 'Trade, outgoing';
  return userId === order.buyerId ? 'Purchase' : 'Sale';
}

export function OrderRow({
  order,
  isReplacing,
}: {
  order: Order;
  isReplacing?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const userId = useUser().id;
  return (
    <InboxRow
      exchange={order}
      summary={getOrderKindLabel(order, userId)}
      status={describeOrder(order, userId)}
      onPress={() =>
        navigation.dispatch(
          StackActions[isReplacing ? 'replace' : 'push']('Order', { orderId: order.id }),
        )
      }
    />
  );
}

export function OrderList(): ReactNode {
  return (
    <ListView
      list={useMarketplace().orders}
      empty={
        <EmptyState
          icon={Package}
          title="No orders yet"
          message="Your purchases, sales and trades are tracked here, from payment to doorstep."
        />
      }
    >
      {(orders) => (
        <RowGroup>
          {orders.map((order) => (
            <OrderRow key={order.id} order={order} />
          ))}
        </RowGroup>
      )}
    </ListView>
  );
}

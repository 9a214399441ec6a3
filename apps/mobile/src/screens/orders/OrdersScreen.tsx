import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { OrderList } from '@/features/orders/OrderList';

export function OrdersScreen(): ReactNode {
  return (
    <Screen title="Orders">
      <ScrollBody>
        <OrderList />
      </ScrollBody>
    </Screen>
  );
}

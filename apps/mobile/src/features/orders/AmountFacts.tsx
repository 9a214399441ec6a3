import {
  calculateTotalCents,
  calculateTransferCents,
  isTradeOrder,
  splitFee,
} from '@shelfwyrm/logic';
import type { Order } from '@shelfwyrm/types';
import type { ReactNode } from 'react';
import { FactList } from '@/components/FactList';
import { useFormatters } from '@/platform/useFormatters';

export function BuyerAmounts({
  order,
}: {
  order: Pick<Order, 'itemCents' | 'shippingCents'>;
}): ReactNode {
  const { formatDollars } = useFormatters();
  return (
    <FactList
      title="Payment"
      facts={[
        {
          label: 'Items',
          value: order.itemCents > 0 && formatDollars(order.itemCents),
          isFigure: true,
        },
        { label: 'USPS shipping', value: formatDollars(order.shippingCents), isFigure: true },
        {
          label: 'Total',
          value: formatDollars(calculateTotalCents(order)),
          isFigure: true,
          isTotal: true,
        },
      ]}
    />
  );
}

export function SellerAmounts({ order }: { order: Order }): ReactNode {
  const { formatDollars } = useFormatters();
  if (isTradeOrder(order) || order.status === 'refunded' || order.status === 'canceled')
    return null;
  const { platformFeeCents, processingFeeCents } = splitFee(order.itemCents);
  const hasUpgrade = order.shippingUpgradeCents > 0;
  return (
    <FactList
      title="Your earnings"
      footnote={`The fee is 5% for Shelfwyrm (${formatDollars(platformFeeCents)}) and 2.9% for payment processing (${formatDollars(processingFeeCents)}).`}
      facts={[
        { label: 'Sale price', value: formatDollars(order.itemCents), isFigure: true },
        { label: 'Fee (7.9%)', value: formatDollars(order.feeCents), isFigure: true },
        {
          label: 'Payout',
          value: formatDollars(order.payoutCents),
          isFigure: true,
          isTotal: !hasUpgrade,
        },
        {
          label: 'Shipping upgrade',
          value: hasUpgrade && formatDollars(order.shippingUpgradeCents),
          isFigure: true,
        },
        {
          label: 'You receive',
          value: hasUpgrade && formatDollars(calculateTransferCents(order)),
          isFigure: true,
          isTotal: true,
        },
      ]}
    />
  );
}

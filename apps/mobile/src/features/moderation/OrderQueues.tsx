import { calculateTotalCents, calculateTransferCents } from '@shelfwyrm/logic';
import type { Order } from '@shelfwyrm/types';
import type { ReactNode } from 'react';
import { useDisputedOrders, usePaymentReviewOrders } from '@/api/orders';
import { useCallable } from '@/api/useCallable';
import { useUser } from '@/auth/SessionContext';
import { Banner } from '@/components/Banner';
import { Card, RowGroup } from '@/components/Card';
import { ListView } from '@/components/ListView';
import { PromptButtons, type PromptButton } from '@/components/PromptButtons';
import type { ReasonPrompt } from '@/components/sheets/ReasonSheet';
import { Text } from '@/components/Text';
import { DISPUTE_CAUSE_LABELS } from '@/features/orders/describeOrder';
import { OrderRow } from '@/features/orders/OrderList';
import { getMessageForCode } from '@/lib/errorMessages';
import { useFormatters } from '@/platform/useFormatters';
import { EmptyQueue } from './EmptyQueue';

interface OrderCaseProps {
  order: Order;
  buttons: (PromptButton | false)[];
  children: ReactNode;
}

function OrderCase({ order, buttons, children }: OrderCaseProps): ReactNode {
  const isParty = order.partyIds.includes(useUser().id);
  return (
    <Card testID={`case-${order.id}`}>
      <RowGroup>
        <OrderRow order={order} />
      </RowGroup>
      {children}
      {isParty ? (
        <Banner message={getMessageForCode('conflict_of_interest')} />
      ) : (
        <PromptButtons buttons={buttons} />
      )}
    </Card>
  );
}

function DisputeCase({ order }: { order: Order }): ReactNode {
  const resolveDispute = useCallable('resolveDispute');
  const { formatDollars } = useFormatters();
  if (!order.dispute) return null;
  const { cause, reason, reporterId } = order.dispute;
  const refundPrompt: ReasonPrompt = {
    title: `Refund ${formatDollars(calculateTotalCents(order))}`,
    message:
      "The buyer gets everything back, and the items stay in the seller's Hoard. This can't be undone.",
    submitLabel: 'Refund buyer',
    presets: ['Not delivered', 'Not as described'],
    onSubmit: (text) =>
      resolveDispute.mutateAsync({ orderId: order.id, resolution: 'refund', reason: text }),
  };
  const releasePrompt: ReasonPrompt = {
    title: `Release ${formatDollars(calculateTransferCents(order))}`,
    message: "The order completes, and the items move to the buyer's Hoard. This can't be undone.",
    submitLabel: 'Release to seller',
    presets: ['Delivered as described'],
    onSubmit: (text) =>
      resolveDispute.mutateAsync({ orderId: order.id, resolution: 'release', reason: text }),
  };
  return (
    <OrderCase
      order={order}
      buttons={[
        { label: refundPrompt.submitLabel, variant: 'secondary', prompt: refundPrompt },
        order.trackingNumber !== null && {
          label: releasePrompt.submitLabel,
          variant: 'secondary',
          prompt: releasePrompt,
        },
      ]}
    >
      <Banner
        tone="warning"
        title={
          reporterId ? `From the ${reporterId === order.buyerId ? 'buyer' : 'seller'}` : undefined
        }
        message={reason || DISPUTE_CAUSE_LABELS[cause]}
      />
    </OrderCase>
  );
}

function PaymentCase({ order }: { order: Order }): ReactNode {
  const resolvePayment = useCallable('resolvePayment');
  const { formatDollars } = useFormatters();
  if (!order.pendingPayment) return null;
  const { operationId, idempotencyKey, kind } = order.pendingPayment;
  const amountCents =
    kind === 'payout' ? calculateTransferCents(order) : calculateTotalCents(order);
  const appliedPrompt: ReasonPrompt = {
    title: 'It went through',
    message: `Copy the reference of this ${kind} from the gateway's dashboard.`,
    inputLabel: 'Gateway reference',
    submitLabel: 'Record it',
    presets: [],
    onSubmit: (gatewayRef, requestId) =>
      resolvePayment.mutateAsync({
        requestId,
        operationId,
        idempotencyKey,
        gatewayRef,
        reason: "Found in the gateway's records",
      }),
  };
  const failedPrompt: ReasonPrompt = {
    title: 'No money moved',
    message:
      kind === 'charge'
        ? 'The order becomes unpaid again.'
        : `The ${kind} is sent again. If the first one did go through, this pays twice.`,
    submitLabel: kind === 'charge' ? 'Mark as unpaid' : 'Send it again',
    presets: ['The gateway has no record', 'The gateway declined it'],
    onSubmit: (reason, requestId) =>
      resolvePayment.mutateAsync({
        requestId,
        operationId,
        idempotencyKey,
        gatewayRef: null,
        reason,
      }),
  };
  return (
    <OrderCase
      order={order}
      buttons={[failedPrompt, appliedPrompt].map((prompt) => ({
        label: prompt.title,
        variant: 'secondary',
        prompt,
      }))}
    >
      <Banner
        tone="warning"
        title={`Unconfirmed ${kind} of ${formatDollars(amountCents)}`}
        message="Search the payment gateway for this key:"
      />
      <Text selectable variant="figureSmall">
        {idempotencyKey}
      </Text>
    </OrderCase>
  );
}

export function DisputeQueue(): ReactNode {
  return (
    <ListView
      list={useDisputedOrders()}
      empty={<EmptyQueue message="Disputed orders appear here, oldest first." />}
    >
      {(orders) => orders.map((order) => <DisputeCase key={order.id} order={order} />)}
    </ListView>
  );
}

export function PaymentQueue(): ReactNode {
  return (
    <ListView
      list={usePaymentReviewOrders()}
      empty={<EmptyQueue message="Payments that the gateway never confirmed appear here." />}
    >
      {(orders) => orders.map((order) => <PaymentCase key={order.id} order={order} />)}
    </ListView>
  );
}

import { calculateTotalCents, calculateTransferCents, MINUTE_MS } from '@shelfwyrm/logic';
import type { Order, PaymentKind, PaymentResponse } from '@shelfwyrm/types';
import type { Firestore } from 'firebase-admin/firestore';
import { getUsers } from '../account/users';
import { getCollection, readDocument, type Collection } from '../runtime/documents';
import type { UnitOfWork } from '../runtime/unitOfWork';

export const MIN_RETRY_DELAY_MS = MINUTE_MS;

/** `paymentOperations/{id}`: a gateway call, recorded before it is made. */
export interface PaymentOperation {
  id: string;
  orderId: string;
  kind: PaymentKind;
  amountCents: number;
  /** The payment token, payment reference or payout account, by `kind`. Cleared once resolved. */
  instrument: string;
  /** The id, until staff order a settlement to be sent again. */
  idempotencyKey: string;
  status: PaymentResponse['outcome'];
  gatewayRef: string | null;
  startedAt: number;
  /** `null` once resolved, and while staff must review it. */
  retryAt: number | null;
}

type OperationFields = Pick<
  PaymentOperation,
  'id' | 'orderId' | 'kind' | 'amountCents' | 'instrument'
>;

export function getPaymentOperations(firestore: Firestore): Collection<PaymentOperation> {
  return getCollection(firestore, 'paymentOperations');
}

export function createOperation(work: UnitOfWork, fields: OperationFields): void {
  const operation: PaymentOperation = {
    ...fields,
    idempotencyKey: fields.id,
    status: 'pending',
    gatewayRef: null,
    startedAt: work.now,
    retryAt: work.now + MIN_RETRY_DELAY_MS,
  };
  work.queueWrite((transaction) =>
    transaction.create(getPaymentOperations(work.firestore).doc(fields.id), operation),
  );
}

export function updateOperation(
  work: UnitOfWork,
  operationId: string,
  changes: Partial<PaymentOperation>,
): void {
  work.queueWrite((transaction) =>
    transaction.update(getPaymentOperations(work.firestore).doc(operationId), changes),
  );
}

/** Returns where a closed order's money goes. A gateway declines an empty value, which sends it to staff. */
export async function readSettlementInstrument(work: UnitOfWork, order: Order): Promise<string> {
  if (order.status === 'refunded') return order.paymentRef ?? '';
  return (
    (await readDocument(getUsers(work.firestore).doc(order.sellerId), work.transaction))
      .payoutAccountId ?? ''
  );
}

/** Records the refund or the payout of a closed order. They share an id, so only one can exist. */
export async function createSettlement(
  work: UnitOfWork,
  order: Order,
): Promise<Order['pendingPayment']> {
  const kind = order.status === 'refunded' ? 'refund' : 'payout';
  const amountCents =
    kind === 'refund' ? calculateTotalCents(order) : calculateTransferCents(order);
  if (order.status === 'canceled' || amountCents === 0) return null;
  const id = `${order.id}_settlement`;
  createOperation(work, {
    id,
    orderId: order.id,
    kind,
    amountCents,
    instrument: await readSettlementInstrument(work, order),
  });
  return { operationId: id, kind, needsReview: false };
}

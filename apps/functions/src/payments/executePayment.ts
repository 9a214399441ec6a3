import { HOUR_MS, isTradeOrder, type OrderEvent } from '@shelfwyrm/logic';
import type { Order } from '@shelfwyrm/types';
import * as logger from 'firebase-functions/logger';
import { getUsers } from '../account/users';
import type { PaymentGateway, PaymentResult } from '../dependencies';
import { applyOrderEvent } from '../orders/applyOrderEvent';
import { readOrder, saveOrder } from '../orders/orders';
import type { ServerContext } from '../runtime/context';
import { readDocument } from '../runtime/documents';
import { runWithTimeout } from '../runtime/runWithTimeout';
import { runUnitOfWork, type UnitOfWork } from '../runtime/unitOfWork';
import {
  getPaymentOperations,
  MIN_RETRY_DELAY_MS,
  updateOperation,
  type PaymentOperation,
} from './paymentOperations';

const GATEWAY_TIMEOUT_MS = 20_000;
/** Gateways commonly forget an idempotency key after 24 hours, when a retry could move money twice. */
const RETRY_PERIOD_MS = 23 * HOUR_MS;

async function callGateway(
  gateway: PaymentGateway | null,
  { kind, idempotencyKey, amountCents, instrument }: PaymentOperation,
): Promise<PaymentResult> {
  if (!gateway) throw new Error('No PaymentGateway is configured');
  if (kind === 'refund')
    return gateway.refund({ idempotencyKey, amountCents, paymentRef: instrument });
  if (kind === 'payout')
    return gateway.payout({ idempotencyKey, amountCents, payoutAccountId: instrument });
  const authorization = await gateway.authorize({
    idempotencyKey: `${idempotencyKey}_authorization`,
    amountCents,
    paymentToken: instrument,
  });
  if (authorization.status === 'declined') return authorization;
  return gateway.capture({
    idempotencyKey,
    amountCents,
    authorizationRef: authorization.reference,
  });
}

async function requestReview(
  work: UnitOfWork,
  { id, orderId, kind, idempotencyKey }: PaymentOperation,
): Promise<void> {
  updateOperation(work, id, { retryAt: null });
  saveOrder(work, {
    ...(await readOrder(work, orderId)),
    pendingPayment: { operationId: id, kind, needsReview: true, idempotencyKey },
  });
}

/** A suspension cannot end an order whose charge is unresolved, so it takes effect with the result. */
async function applyChargeResult(
  work: UnitOfWork,
  order: Order,
  paymentRef: string | null,
): Promise<void> {
  const events: OrderEvent[] = [
    paymentRef === null ? { type: 'payment_declined' } : { type: 'payment_captured', paymentRef },
  ];
  const sellerIds = isTradeOrder(order) ? order.partyIds : [order.sellerId];
  const sellers = await Promise.all(
    sellerIds.map((id) => readDocument(getUsers(work.firestore).doc(id), work.transaction)),
  );
  if (sellers.some(({ suspended }) => suspended)) events.push({ type: 'moderation' });
  await applyOrderEvent(work, order, ...events);
}

/** Records a pending operation's result. A declined settlement is still owed, so it stays pending for staff. */
export async function recordPaymentResult(
  work: UnitOfWork,
  operation: PaymentOperation,
  result: PaymentResult,
): Promise<PaymentOperation['status']> {
  const gatewayRef = result.status === 'succeeded' ? result.reference : null;
  if (gatewayRef === null && operation.kind !== 'charge') {
    await requestReview(work, operation);
    return 'pending';
  }
  updateOperation(work, operation.id, {
    status: result.status,
    gatewayRef,
    instrument: '',
    retryAt: null,
  });
  const order = await readOrder(work, operation.orderId);
  if (operation.kind !== 'charge') saveOrder(work, { ...order, pendingPayment: null });
  else await applyChargeResult(work, order, gatewayRef);
  return result.status;
}

/** Sends a recorded operation to the gateway and records the outcome. It is safe to repeat and to run concurrently. */
export async function executePayment(
  context: ServerContext,
  operationId: string,
): Promise<PaymentOperation['status']> {
  const reference = getPaymentOperations(context.firestore).doc(operationId);
  const operation = await readDocument(reference);
  if (operation.retryAt === null) return operation.status;

  const ageMs = context.now - operation.startedAt;
  let result: PaymentResult | undefined;
  try {
    if (ageMs < RETRY_PERIOD_MS)
      result = await runWithTimeout(GATEWAY_TIMEOUT_MS, 'timeout', () =>
        callGateway(context.paymentGateway, operation),
      );
  } catch (error) {
    logger.warn(`Payment outcome is unknown: operationId=${operationId}`, error);
  }

  return runUnitOfWork(context, async (work) => {
    const { status, idempotencyKey, retryAt } = await readDocument(reference, work.transaction);
    if (status !== 'pending' || idempotencyKey !== operation.idempotencyKey) return status;
    if (result) return recordPaymentResult(work, operation, result);
    if (ageMs >= RETRY_PERIOD_MS) {
      await requestReview(work, operation);
    } else if (retryAt !== null) {
      const delayMs = Math.min(
        Math.max(MIN_RETRY_DELAY_MS, Math.round(ageMs / 4)),
        RETRY_PERIOD_MS - ageMs,
      );
      updateOperation(work, operationId, { retryAt: work.now + delayMs });
    }
    return status;
  });
}

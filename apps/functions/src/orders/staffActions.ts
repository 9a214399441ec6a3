import { AppError, type Order } from '@shelfwyrm/types';
import type { Firestore } from 'firebase-admin/firestore';
import { assertImpartial, assertStaff } from '../moderation/staffAccess';
import { executePayment, recordPaymentResult } from '../payments/executePayment';
import {
  getPaymentOperations,
  readSettlementInstrument,
  updateOperation,
} from '../payments/paymentOperations';
import type { CallableHandler, CallContext } from '../runtime/context';
import { findDocument, getCollection, readDocument, type Collection } from '../runtime/documents';
import { runUnitOfWork, type UnitOfWork } from '../runtime/unitOfWork';
import { readOrder, saveOrder } from './orders';
import { runOrderEvent } from './runOrderEvent';

interface StaffAction {
  id: string;
  decision: string;
  reason: string;
}

export function getStaffActions(
  firestore: Firestore,
  orderId: string,
): Collection<StaffAction & { actorId: string; createdAt: number }> {
  return getCollection(firestore, `orders/${orderId}/staffActions`);
}

/** Records `action` with its actor. Resolves to false when it was recorded before. */
async function recordStaffAction(
  context: CallContext,
  work: UnitOfWork,
  order: Order,
  action: StaffAction,
): Promise<boolean> {
  assertImpartial(context, order.partyIds);
  const reference = getStaffActions(work.firestore, order.id).doc(action.id);
  if (await findDocument(reference, work.transaction)) return false;
  work.queueWrite((transaction) =>
    transaction.create(reference, {
      ...action,
      actorId: context.caller.userId,
      createdAt: work.now,
    }),
  );
  return true;
}

export const resolveDispute: CallableHandler<'resolveDispute'> = async (
  context,
  { orderId, resolution, reason },
) => {
  await assertStaff(context);
  await runOrderEvent(context, orderId, async (order, work) => {
    const isNew = await recordStaffAction(context, work, order, {
      id: resolution,
      decision: resolution,
      reason,
    });
    return isNew ? { type: 'resolve', resolution } : null;
  });
  return {};
};

/** Records what the gateway's own records show. A settlement that was not applied is sent again under a new key. */
export const resolvePayment: CallableHandler<'resolvePayment'> = async (
  context,
  { requestId, operationId, idempotencyKey, gatewayRef, reason },
) => {
  await assertStaff(context);
  await runUnitOfWork(context, async (work) => {
    const operation = await readDocument(
      getPaymentOperations(work.firestore).doc(operationId),
      work.transaction,
    );
    const order = await readOrder(work, operation.orderId);
    const decision = `${operation.kind}_${gatewayRef === null ? 'not_applied' : 'applied'}`;
    if (
      !(await recordStaffAction(context, work, order, {
        id: `payment_${requestId}`,
        decision,
        reason,
      }))
    )
      return;
    const isStale = idempotencyKey !== undefined && idempotencyKey !== operation.idempotencyKey;
    if (operation.status !== 'pending' || operation.retryAt !== null || isStale) {
      throw new AppError(
        'order_state_changed',
        `Attempt does not need review: operationId=${operationId} idempotencyKey=${idempotencyKey}`,
      );
    }

    if (gatewayRef !== null) {
      await recordPaymentResult(work, operation, { status: 'succeeded', reference: gatewayRef });
    } else if (operation.kind === 'charge') {
      await recordPaymentResult(work, operation, { status: 'declined' });
    } else {
      const instrument = await readSettlementInstrument(work, order);
      updateOperation(work, operationId, {
        instrument,
        idempotencyKey: `${operationId}_${requestId}`,
        startedAt: work.now,
        retryAt: work.now,
      });
      const pendingPayment = { operationId, kind: operation.kind, needsReview: false };
      saveOrder(work, { ...order, pendingPayment });
    }
  });
  await executePayment(context, operationId);
  return {};
};

import type { OrderEvent } from '@shelfwyrm/logic';
import type { Order } from '@shelfwyrm/types';
import { executePayment } from '../payments/executePayment';
import type { ServerContext } from '../runtime/context';
import { runUnitOfWork, type UnitOfWork } from '../runtime/unitOfWork';
import { applyOrderEvent } from './applyOrderEvent';
import { readOrder } from './orders';

/** Returns `null` when the request has already taken effect. */
type SelectEvent = (
  order: Order,
  work: UnitOfWork,
) => OrderEvent | null | Promise<OrderEvent | null>;

export async function runOrderEvent(
  context: ServerContext,
  orderId: string,
  selectEvent: SelectEvent,
): Promise<void> {
  const operationIds = await runUnitOfWork(context, async (work) => {
    const order = await readOrder(work, orderId);
    const event = await selectEvent(order, work);
    return event ? applyOrderEvent(work, order, event) : [];
  });
  // Firestore retries the callback, so the gateway call runs after commit.
  await Promise.all(operationIds.map((operationId) => executePayment(context, operationId)));
}

export function applyOrderDeadline(context: ServerContext, orderId: string): Promise<void> {
  return runOrderEvent(context, orderId, () => ({ type: 'deadline' }));
}

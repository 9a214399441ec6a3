import { getOrderRole, type OrderRole } from '@shelfwyrm/logic';
import { AppError, type Order, type ShippingAddress } from '@shelfwyrm/types';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallContext } from '../runtime/context';
import { getCollection, readDocument, type Collection, type Reader } from '../runtime/documents';
import type { UnitOfWork } from '../runtime/unitOfWork';

/** Only functions read these, because an order's document is shared by both parties and staff. */
export interface OrderAddresses {
  from: ShippingAddress;
  to: ShippingAddress;
}

export function getOrders(firestore: Firestore): Collection<Order> {
  return getCollection(firestore, 'orders');
}

export function getOrderAddresses(firestore: Firestore): Collection<OrderAddresses> {
  return getCollection(firestore, 'orderAddresses');
}

export function readOrder({ firestore, transaction }: Reader, orderId: string): Promise<Order> {
  return readDocument(getOrders(firestore).doc(orderId), transaction);
}

export function saveOrder(work: UnitOfWork, order: Order): void {
  work.queueWrite((transaction) =>
    transaction.set(getOrders(work.firestore).doc(order.id), { ...order, updatedAt: work.now }),
  );
}

/** Returns the caller's role, which must be `expectedRole` if that is given. */
export function requireRole(
  { caller }: CallContext,
  order: Order,
  expectedRole?: OrderRole,
): OrderRole {
  const role = getOrderRole(order, caller.userId);
  if (role === null || role !== (expectedRole ?? role)) {
    throw new AppError(
      'permission_denied',
      `Caller has the wrong role: orderId=${order.id} role=${role}`,
    );
  }
  return role;
}

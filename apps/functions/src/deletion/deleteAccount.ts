import { getUsageMonth, isOrderClosed, MINUTE_MS } from '@shelfwyrm/logic';
import { getUsers } from '../account/users';
import { getOrders } from '../orders/orders';
import type { CallableHandler } from '../runtime/context';
import { findDocument, queryDocuments } from '../runtime/documents';
import { runUnitOfWork } from '../runtime/unitOfWork';
import { getScanUsageReference } from '../scan/scanUsage';
import { getAccountDeletions, getRetainedStateReference } from './deletionRecords';
import { eraseAccount } from './eraseAccount';

const RESUME_DELAY_MS = 2 * MINUTE_MS;

export const deleteAccount: CallableHandler<'deleteAccount'> = async (context) => {
  const { firestore, now } = context;
  const { userId } = context.caller;
  const openOrders = await runUnitOfWork(context, async ({ transaction }) => {
    // Checkout reads this document too, so an order cannot appear after the check below.
    const reference = getUsers(firestore).doc(userId);
    const user = await findDocument(reference, transaction);
    const orders = await queryDocuments(
      getOrders(firestore).where('partyIds', 'array-contains', userId),
      transaction,
    );
    const blockingOrders = orders.filter(
      (order) => !isOrderClosed(order) || order.pendingPayment !== null,
    );
    if (blockingOrders.length > 0) return blockingOrders.map(({ id, title }) => ({ id, title }));

    if (user?.deletionStartedAt === null) {
      const usedScanCount =
        (await findDocument(getScanUsageReference(context, userId), transaction))?.used ?? 0;
      if (usedScanCount > 0 || user.suspended) {
        transaction.set(getRetainedStateReference(context), {
          month: getUsageMonth(now),
          usedScanCount,
          suspended: user.suspended,
        });
      }
      transaction.update(reference, { deletionStartedAt: now });
    }
    transaction.set(getAccountDeletions(firestore).doc(userId), { retryAt: now + RESUME_DELAY_MS });
    return [];
  });
  if (openOrders.length === 0) await eraseAccount(context, userId);
  return { openOrders };
};

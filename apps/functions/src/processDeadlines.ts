import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getAccountDeletions } from './deletion/deletionRecords';
import { eraseAccount } from './deletion/eraseAccount';
import { purgeReleasedMedia } from './media/purgeReleasedMedia';
import { expireOffer } from './offers/expireOffer';
import { getOffers } from './offers/offers';
import { getOrders } from './orders/orders';
import { applyOrderDeadline } from './orders/runOrderEvent';
import { executePayment } from './payments/executePayment';
import { getPaymentOperations } from './payments/paymentOperations';
import type { ServerContext } from './runtime/context';
import { queryIds } from './runtime/documents';

/** Applies everything that is due at `context.now`. A document that fails is logged and retried on the next run. */
export async function processDeadlines(context: ServerContext): Promise<void> {
  const { firestore, now } = context;

  async function processDue(
    collection: Query,
    field: string,
    processDocument: (context: ServerContext, id: string) => Promise<unknown>,
  ): Promise<void> {
    for (const id of await queryIds(collection.where(field, '<=', now))) {
      await processDocument(context, id).catch((error: unknown) =>
        logger.error(`Deadline failed: field=${field} id=${id}`, error),
      );
    }
  }

  // The queues run concurrently, so a gateway outage does not delay the others.
  await Promise.all([
    processDue(getOffers(firestore), 'deadlineAt', expireOffer),
    processDue(getPaymentOperations(firestore), 'retryAt', executePayment),
    processDue(getOrders(firestore), 'deadlineAt', applyOrderDeadline),
    processDue(getAccountDeletions(firestore), 'retryAt', eraseAccount),
    purgeReleasedMedia(context),
  ]);
}

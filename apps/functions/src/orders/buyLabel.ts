import { randomInt } from 'node:crypto';
import { canBuyLabel } from '@shelfwyrm/logic';
import { AppError, type Order, type ShippingService } from '@shelfwyrm/types';
import type { Firestore } from 'firebase-admin/firestore';
import { readActiveUser } from '../account/users';
import { getMediaReference } from '../media/mediaRepository';
import type { CallableHandler, ServerContext } from '../runtime/context';
import { findDocument, getCollection, readDocument } from '../runtime/documents';
import { runTransaction } from '../runtime/unitOfWork';
import { renderLabel } from '../shipping/label/renderLabel';
import { createTrackingNumber } from '../shipping/trackingNumber';
import { requirePostagePermit } from './createOrder';
import { getOrderAddresses, readOrder, requireRole } from './orders';
import { runOrderEvent } from './runOrderEvent';

/** Divides the range of serial numbers, so shards stay disjoint when the numbers wrap. */
const SERIAL_SHARD_COUNT = 100;

/** The counter is sharded because every label would otherwise contend for one document. */
function allocateSerialNumber(firestore: Firestore): Promise<number> {
  const shardIndex = randomInt(SERIAL_SHARD_COUNT);
  const reference = getCollection<{ value: number }>(firestore, 'counters').doc(
    `trackingSerial_${shardIndex}`,
  );
  return runTransaction(firestore, async (transaction) => {
    const value = ((await findDocument(reference, transaction))?.value ?? 0) + 1;
    transaction.set(reference, { value });
    return value * SERIAL_SHARD_COUNT + shardIndex;
  });
}

/** Renders a label, then stores it with the transition. Of concurrent requests, only the first label is kept. */
async function issueLabel(
  context: ServerContext,
  { id: orderId, sellerId, parcel }: Order,
  rateId: ShippingService,
): Promise<void> {
  const { firestore } = context;
  const permit = requirePostagePermit(context);
  const addresses = await readDocument(getOrderAddresses(firestore).doc(orderId));
  const trackingNumber = createTrackingNumber(
    rateId,
    permit.mailerId,
    await allocateSerialNumber(firestore),
  );
  const pdf = await renderLabel({
    ...addresses,
    parcel,
    service: rateId,
    trackingNumber,
    permit,
    createdAt: context.now,
  });
  const labelUrl = `users/${sellerId}/labels/${orderId}`;

  await runOrderEvent(context, orderId, async (order, work) => {
    if (order.trackingNumber !== null) return null;
    if ((await readActiveUser(firestore, sellerId, work.transaction)).suspended) {
      throw new AppError('account_suspended', `Seller is suspended: orderId=${orderId}`);
    }
    const media = {
      key: labelUrl,
      ownerId: sellerId,
      contentType: 'application/pdf',
      full: pdf,
      thumbnail: null,
      releasedAt: null,
    };
    work.queueWrite((transaction) =>
      transaction.create(getMediaReference(firestore, labelUrl), media),
    );
    return { type: 'label_bought', rateId, labelUrl, trackingNumber };
  });
}

export const buyLabel: CallableHandler<'buyLabel'> = async (context, { orderId, rateId }) => {
  const order = await readOrder(context, orderId);
  requireRole(context, order, 'seller');
  if (canBuyLabel(order)) await issueLabel(context, order, rateId);
  const { labelUrl, trackingNumber, status } = await readOrder(context, orderId);
  if (trackingNumber === null)
    throw new AppError(
      'order_state_changed',
      `Order takes no label: orderId=${orderId} status=${status}`,
    );
  return { labelUrl, trackingNumber };
};

import { createHash } from 'node:crypto';
import { AppError, SCAN_COUNT_BY_PACK } from '@shelfwyrm/types';
import { getUsers, readActiveUser } from '../account/users';
import type { VerifiedPurchase } from '../dependencies';
import type { CallableHandler } from '../runtime/context';
import { findDocument, getCollection } from '../runtime/documents';
import { runTransaction } from '../runtime/unitOfWork';

export const redeemPurchase: CallableHandler<'redeemPurchase'> = async (
  { firestore, receiptVerifier, caller, now },
  { receipt },
) => {
  if (!receiptVerifier)
    throw new AppError('billing_unavailable', 'No ReceiptVerifier is configured');
  const purchase = await receiptVerifier.verifyReceipt(receipt);
  if (!purchase) throw new AppError('receipt_invalid', 'The store rejected the receipt');

  const { transactionId, productId, expiresAt } = purchase;
  const scanCount = SCAN_COUNT_BY_PACK[productId];
  const purchaseId = createHash('sha256').update(transactionId).digest('hex');
  const reference = getCollection<VerifiedPurchase>(firestore, 'purchases').doc(purchaseId);
  const users = getUsers(firestore);

  return runTransaction(firestore, async (transaction) => {
    const user = await readActiveUser(firestore, caller.userId, transaction);
    const redemption = await findDocument(reference, transaction);
    const ownerId = (redemption ?? purchase).userId;
    // A subscription outlives a deleted account, so a new account may take it over.
    const isTransfer = ownerId !== user.id;
    if (isTransfer && (await findDocument(users.doc(ownerId), transaction))) {
      throw new AppError(
        'purchase_claimed',
        `Purchase has another owner: purchaseId=${purchaseId}`,
      );
    }

    if (scanCount !== undefined) {
      if (redemption) return { isGranted: false };
      transaction.update(users.doc(user.id), { packScans: user.packScans + scanCount });
    } else {
      if ((redemption && !isTransfer) || expiresAt === null || expiresAt <= now)
        return { isGranted: false };
      transaction.update(users.doc(user.id), {
        isPremium: true,
        premiumUntil: Math.max(user.premiumUntil ?? 0, expiresAt),
      });
    }
    transaction.set(reference, { ...purchase, userId: user.id });
    return { isGranted: true };
  });
};

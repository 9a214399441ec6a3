import { calculateScanQuota, getUsageMonth, type ScanChargeSource } from '@shelfwyrm/logic';
import { AppError, type ScanUsage } from '@shelfwyrm/types';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getUsers, readActiveUser } from '../account/users';
import type { CallContext, ServerContext } from '../runtime/context';
import { findDocument, getCollection, type Reference } from '../runtime/documents';

/** Returns the usage document of the current UTC month. */
export function getScanUsageReference(
  { firestore, now }: ServerContext,
  userId: string,
): Reference<ScanUsage> {
  return getCollection<ScanUsage>(firestore, `users/${userId}/scanUsage`).doc(getUsageMonth(now));
}

/** Returns the balance that pays for the caller's next scan, or throws `scan_quota_exceeded`. */
export async function readChargeSource(
  context: CallContext,
  transaction?: Transaction,
): Promise<ScanChargeSource> {
  const { userId } = context.caller;
  const user = await readActiveUser(context.firestore, userId, transaction);
  const usage = await findDocument(getScanUsageReference(context, userId), transaction);
  const { chargeSource } = calculateScanQuota(user, usage?.used ?? 0, context.now);
  if (!chargeSource) throw new AppError('scan_quota_exceeded', `No scans remain: userId=${userId}`);
  return chargeSource;
}

export function chargeScan(
  context: CallContext,
  transaction: Transaction,
  source: ScanChargeSource,
): void {
  const { userId } = context.caller;
  if (source === 'free') {
    const usage = { userId, month: getUsageMonth(context.now), used: FieldValue.increment(1) };
    transaction.set(getScanUsageReference(context, userId), usage, { merge: true });
  } else if (source === 'pack') {
    transaction.update(getUsers(context.firestore).doc(userId), {
      packScans: FieldValue.increment(-1),
    });
  }
}

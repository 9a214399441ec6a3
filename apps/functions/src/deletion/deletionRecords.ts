import { createHmac } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallContext } from '../runtime/context';
import { getCollection, type Collection, type Reference } from '../runtime/documents';

/** What outlives an account, so that deleting it resets neither the scan quota nor a suspension. */
export interface RetainedState {
  month: string;
  usedScanCount: number;
  suspended: boolean;
}

export function getRetainedStateReference({
  firestore,
  getSubjectHashKey,
  caller,
}: CallContext): Reference<RetainedState> {
  const subjectHash = createHmac('sha256', getSubjectHashKey())
    .update(caller.authSubject)
    .digest('hex');
  return getCollection<RetainedState>(firestore, 'retainedAccounts').doc(subjectHash);
}

/** `accountDeletions/{uid}` exists until the cleanup has finished. */
export function getAccountDeletions(firestore: Firestore): Collection<{ retryAt: number }> {
  return getCollection(firestore, 'accountDeletions');
}

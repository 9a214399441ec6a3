import type { Firestore } from 'firebase-admin/firestore';
import { findDocument } from '../runtime/documents';
import { runTransaction } from '../runtime/unitOfWork';
import { getPublicProfiles, getUsers } from './users';

/** Copies the display name to the public profile. Triggers arrive unordered, so it reads the user again. */
export async function copyDisplayName(firestore: Firestore, userId: string): Promise<void> {
  await runTransaction(firestore, async (transaction) => {
    const user = await findDocument(getUsers(firestore).doc(userId), transaction);
    if (user?.deletionStartedAt !== null) return;
    transaction.update(getPublicProfiles(firestore).doc(userId), { displayName: user.displayName });
  });
}

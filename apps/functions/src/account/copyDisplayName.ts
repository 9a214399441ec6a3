import type { ServerDependencies } from '../dependencies';
import { findDocument } from '../runtime/documents';
import { runTransaction } from '../runtime/unitOfWork';
import { selectPublicName } from './selectPublicName';
import { getPublicProfiles, getUsers } from './users';

/** Copies the display name to the public profile. Triggers arrive unordered, so it reads the user again. */
export async function copyDisplayName(
  dependencies: ServerDependencies,
  userId: string,
): Promise<void> {
  const { firestore } = dependencies;
  await runTransaction(firestore, async (transaction) => {
    const user = await findDocument(getUsers(firestore).doc(userId), transaction);
    if (user?.deletionStartedAt !== null) return;
    transaction.update(getPublicProfiles(firestore).doc(userId), {
      displayName: await selectPublicName(dependencies, user.displayName),
    });
  });
}

import { getUsageMonth } from '@shelfwyrm/logic';
import { AppError, DELETED_USER_ID, type ModerationAction } from '@shelfwyrm/types';
import { getModerationActions } from '../moderation/reports';
import type { CallContext } from '../runtime/context';
import { findDocument } from '../runtime/documents';
import type { UnitOfWork } from '../runtime/unitOfWork';
import { getScanUsageReference } from '../scan/scanUsage';
import { getAccountDeletions, getRetainedStateReference } from './deletionRecords';

/** Gives staff an entry from which to lift the suspension. */
function recordCarriedSuspension(work: UnitOfWork, userId: string): void {
  const action: ModerationAction = {
    id: `carried_${userId}`,
    targetType: 'user',
    targetId: userId,
    targetUserId: userId,
    actorId: DELETED_USER_ID,
    decision: 'suspend',
    reason: 'Carried over from a deleted account',
    resolvedReportIds: [],
    wasPendingReview: false,
    undo: null,
    createdAt: work.now,
  };
  work.queueWrite((transaction) =>
    transaction.set(getModerationActions(work.firestore).doc(action.id), action),
  );
}

/** Applies a deleted account's scan count to the caller's new profile. Resolves to whether it was suspended. */
export async function restoreRetainedState(
  context: CallContext,
  work: UnitOfWork,
): Promise<boolean> {
  const { userId } = context.caller;
  // An ID token stays valid for up to an hour after its Auth user is deleted.
  const isDeleting = await findDocument(
    getAccountDeletions(work.firestore).doc(userId),
    work.transaction,
  );
  if (isDeleting || (await context.auth.getUsers([{ uid: userId }])).users.length === 0) {
    throw new AppError('account_deleting', `Account is deleted: userId=${userId}`);
  }

  const reference = getRetainedStateReference(context);
  const retainedState = await findDocument(reference, work.transaction);
  if (!retainedState) return false;
  const { month, usedScanCount, suspended } = retainedState;
  work.queueWrite((transaction) => transaction.delete(reference));
  if (month === getUsageMonth(work.now)) {
    work.queueWrite((transaction) =>
      transaction.set(getScanUsageReference(work, userId), { userId, month, used: usedScanCount }),
    );
  }
  if (suspended) recordCarriedSuspension(work, userId);
  return suspended;
}

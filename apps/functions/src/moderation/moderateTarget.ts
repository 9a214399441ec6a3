import { getOfferId, isListingEditable } from '@shelfwyrm/logic';
import { AppError, type Listing, type ModerationAction } from '@shelfwyrm/types';
import { getUsers } from '../account/users';
import { lockUnchangedItems } from '../inventory/itemLocks';
import { readListing, removeListing, updateListing } from '../listings/listings';
import { closeOffer, expireUnansweredOffers, readOfferAsParty } from '../offers/offers';
import type { CallableHandler, ServerContext } from '../runtime/context';
import { findDocument, queryDocuments, readDocument } from '../runtime/documents';
import { runUnitOfWork, type UnitOfWork } from '../runtime/unitOfWork';
import { applySuspension } from './applySuspension';
import { refreshListingVisibility } from './refreshListingVisibility';
import { getModerationActions, getReports, readOpenReports, saveReport } from './reports';
import { assertImpartial, assertStaff } from './staffAccess';

async function setSuspended(work: UnitOfWork, userId: string, suspended: boolean): Promise<void> {
  const reference = getUsers(work.firestore).doc(userId);
  await readDocument(reference, work.transaction);
  work.queueWrite((transaction) => transaction.update(reference, { suspended }));
}

/** The user stays suspended while another suspension of theirs has not been undone. */
async function revertSuspension(work: UnitOfWork, action: ModerationAction): Promise<void> {
  const query = getModerationActions(work.firestore)
    .where('targetUserId', '==', action.targetUserId)
    .where('decision', '==', 'suspend')
    .where('undo', '==', null);
  const suspensions = await queryDocuments(query, work.transaction);
  await setSuspended(
    work,
    action.targetUserId,
    suspensions.some(({ id }) => id !== action.id),
  );
}

async function takeDownListing(work: UnitOfWork, listing: Listing): Promise<void> {
  if (listing.status === 'reserved' && listing.buyerId && !listing.orderId) {
    closeOffer(
      work,
      await readOfferAsParty(work, getOfferId(listing.id, listing.buyerId), listing.sellerId),
      'expired',
    );
  } else if (!isListingEditable(listing)) {
    throw new AppError(
      'listing_locked',
      `Listing has ended or has an order: listingId=${listing.id}`,
    );
  }
  await expireUnansweredOffers(work, listing.id);
  removeListing(work, listing);
}

async function revertListingDecision(work: UnitOfWork, action: ModerationAction): Promise<void> {
  const listing = await readListing(work, action.targetId);
  if (action.decision === 'remove') {
    await lockUnchangedItems(work, listing.sellerId, listing.items, { listedIn: listing.id });
    updateListing(work, listing.id, {
      status: action.wasPendingReview ? 'pending_review' : 'active',
    });
  } else if (action.wasPendingReview && listing.status === 'active') {
    updateListing(work, listing.id, { status: 'pending_review' });
  }
}

/** Applies the effects that span many documents. A repeated request runs them again. */
async function propagateAction(context: ServerContext, action: ModerationAction): Promise<void> {
  if (action.decision === 'suspend') await applySuspension(context, action.targetUserId);
  else if (action.targetType === 'listing')
    await refreshListingVisibility(context, action.targetId);
}

export const moderateTarget: CallableHandler<'moderateTarget'> = async (
  context,
  { requestId, decision, reason, ...target },
) => {
  await assertStaff(context);
  const reference = getModerationActions(context.firestore).doc(requestId);
  const recordedAction = await runUnitOfWork(context, async (work) => {
    const previousAction = await findDocument(reference, work.transaction);
    if (previousAction) return previousAction;

    const listing =
      target.targetType === 'listing' ? await readListing(work, target.targetId) : null;
    const targetUserId = listing?.sellerId ?? target.targetId;
    assertImpartial(context, [targetUserId]);
    const wasPendingReview = listing?.status === 'pending_review';
    if (decision === 'suspend') {
      await setSuspended(work, targetUserId, true);
    } else if (decision === 'remove') {
      if (!listing)
        throw new AppError('invalid_request', 'Only a listing can be removed: targetType=user');
      await takeDownListing(work, listing);
    } else if (wasPendingReview) {
      updateListing(work, listing.id, { status: 'active' });
    }

    const reports = await readOpenReports(work, target);
    for (const report of reports) saveReport(work, { ...report, status: 'resolved' });
    const action: ModerationAction = {
      ...target,
      id: requestId,
      targetUserId,
      actorId: context.caller.userId,
      decision,
      reason,
      resolvedReportIds: reports.map((report) => report.id),
      wasPendingReview,
      undo: null,
      createdAt: work.now,
    };
    work.queueWrite((transaction) => transaction.create(reference, action));
    return action;
  });
  await propagateAction(context, recordedAction);
  return {};
};

export const undoModeration: CallableHandler<'undoModeration'> = async (
  context,
  { actionId, reason },
) => {
  await assertStaff(context);
  const reference = getModerationActions(context.firestore).doc(actionId);
  const undoneAction = await runUnitOfWork(context, async (work) => {
    const action = await readDocument(reference, work.transaction);
    assertImpartial(context, [action.targetUserId]);
    if (action.undo) return action;

    if (action.decision === 'suspend') await revertSuspension(work, action);
    else if (action.targetType === 'listing') await revertListingDecision(work, action);
    for (const reportId of action.resolvedReportIds) {
      const report = await findDocument(getReports(work.firestore).doc(reportId), work.transaction);
      if (report) saveReport(work, { ...report, status: 'open' });
    }
    const undo = { actorId: context.caller.userId, reason, createdAt: work.now };
    work.queueWrite((transaction) => transaction.update(reference, { undo }));
    return action;
  });
  await propagateAction(context, undoneAction);
  return {};
};

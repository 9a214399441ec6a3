import { AppError } from '@shelfwyrm/types';
import { readMarketplaceUser } from '../account/marketplaceAccess';
import { enforceRateLimit } from '../account/rateLimit';
import { getUsers } from '../account/users';
import { readListing } from '../listings/listings';
import type { CallableHandler } from '../runtime/context';
import { findDocument, readDocument } from '../runtime/documents';
import { runUnitOfWork } from '../runtime/unitOfWork';
import { getReportId, getReports, saveReport } from './reports';

export const createReport: CallableHandler<'createReport'> = async (
  context,
  { reason, ...target },
) => {
  const reporterId = context.caller.userId;
  await enforceRateLimit(context, 'report');
  return runUnitOfWork(context, async (work) => {
    await readMarketplaceUser(work, reporterId);
    const isListing = target.targetType === 'listing';
    const targetUserId = isListing
      ? (await readListing(work, target.targetId)).sellerId
      : (await readDocument(getUsers(work.firestore).doc(target.targetId), work.transaction)).id;
    if (targetUserId === reporterId)
      throw new AppError('invalid_request', `Reporter is the target: targetId=${target.targetId}`);

    // A listing's content is immutable, so a reviewed report on it is not reopened.
    const id = getReportId(target, reporterId);
    const previousReport = await findDocument(getReports(work.firestore).doc(id), work.transaction);
    if (previousReport && (isListing || previousReport.status === 'open')) return {};

    saveReport(work, {
      ...target,
      id,
      targetUserId,
      reporterId,
      reason,
      findings: [],
      source: 'user',
      status: 'open',
      createdAt: work.now,
    });
    return {};
  });
};

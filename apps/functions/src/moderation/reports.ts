import type {
  Listing,
  ModerationAction,
  ModerationFinding,
  Report,
  ReportTarget,
} from '@shelfwyrm/types';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, queryDocuments, type Collection } from '../runtime/documents';
import type { UnitOfWork } from '../runtime/unitOfWork';

const AUTOMATED_REPORTER_ID = 'ai';

export function getReports(firestore: Firestore): Collection<Report> {
  return getCollection(firestore, 'reports');
}

export function getModerationActions(firestore: Firestore): Collection<ModerationAction> {
  return getCollection(firestore, 'moderationActions');
}

export function getReportId({ targetType, targetId }: ReportTarget, reporterId: string): string {
  return `${targetType}_${targetId}_${reporterId}`;
}

export function readOpenReports(
  work: UnitOfWork,
  { targetType, targetId }: ReportTarget,
): Promise<Report[]> {
  const query = getReports(work.firestore)
    .where('targetType', '==', targetType)
    .where('targetId', '==', targetId)
    .where('status', '==', 'open');
  return queryDocuments(query, work.transaction);
}

export function saveReport(work: UnitOfWork, report: Report): void {
  work.queueWrite((transaction) =>
    transaction.set(getReports(work.firestore).doc(report.id), report),
  );
}

export function createAutomatedReport(
  work: UnitOfWork,
  listing: Listing,
  findings: ModerationFinding[],
): void {
  const target: ReportTarget = { targetType: 'listing', targetId: listing.id };
  saveReport(work, {
    ...target,
    id: getReportId(target, AUTOMATED_REPORTER_ID),
    targetUserId: listing.sellerId,
    reporterId: AUTOMATED_REPORTER_ID,
    reason: listing.flagReasons.join(', '),
    findings,
    source: 'ai',
    status: 'open',
    createdAt: work.now,
  });
}

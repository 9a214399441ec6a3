import { runConcurrently, splitIntoBatches } from './batches';
import type { SyncDocument } from './collections';
import { parseRemoteDocuments } from './pull';
import { releaseUnreferencedPhotos } from './releaseUnreferencedPhotos';
import { assertNotAborted } from './retryingTask';
import { fixEditedAt, isSameDocument, type ResolvedRow, type Row } from './rows';
import type { ConnectionContext } from './syncContext';

const DOCUMENTS_PER_TRANSACTION = 200;
const MAX_CONCURRENT_TRANSACTIONS = 4;
/** At three bytes per character, a transaction stays under Firestore's 10 MiB request limit. */
const MAX_TRANSACTION_LENGTH = 1_000_000;

function isCurrentRow<Document extends SyncDocument>(
  { table }: ConnectionContext<Document>,
  row: Row<Document>,
): boolean {
  return table.getRow(row.document.id) === row;
}

/** Clears the pending flag of each row that was not edited again during the request. */
async function markRowsSynced<Document extends SyncDocument>(
  context: ConnectionContext<Document>,
  resolvedRows: readonly ResolvedRow<Document>[],
): Promise<void> {
  const { table, deferredDocuments } = context;
  const getCurrentRows = (): ResolvedRow<Document>[] =>
    resolvedRows
      .filter(({ row }) => isCurrentRow(context, row))
      .map(({ row, serverDocument }) => {
        // The listener does not repeat a version that it delivered while the row was pending.
        const deferred = deferredDocuments.get(serverDocument.id);
        const isSuperseded = deferred && deferred.editedAt >= serverDocument.editedAt;
        return { row, serverDocument: isSuperseded ? deferred : serverDocument };
      });

  await releaseUnreferencedPhotos(context, getCurrentRows());
  assertNotAborted(context.signal);
  await table.updateRows(() =>
    getCurrentRows().map(({ row, serverDocument }) => ({
      document: isSameDocument(row.document, serverDocument) ? row.document : serverDocument,
      pending: null,
    })),
  );
  const syncedIds = resolvedRows
    .map(({ row }) => row.document.id)
    .filter((id) => !table.getRow(id)?.pending);
  for (const id of syncedIds) deferredDocuments.delete(id);
  context.clearProblems(syncedIds, 'sync_rejected');
}

/** Adopts or rebases the rows that conflict with the server's copy. Resolves to the other rows. */
async function resolveConflicts<Document extends SyncDocument>(
  context: ConnectionContext<Document>,
  rows: readonly Row<Document>[],
): Promise<Row<Document>[]> {
  const values = await context.remoteCollection.readDocuments(rows.map((row) => row.document.id));
  assertNotAborted(context.signal);
  const serverDocuments = new Map(
    parseRemoteDocuments(context, values).map((document) => [document.id, document]),
  );
  const supersededRows: ResolvedRow<Document>[] = [];
  const remainingRows: Row<Document>[] = [];

  await context.table.updateRows(() =>
    rows
      .filter((row) => isCurrentRow(context, row))
      .map((row) => {
        const { id, name, editedAt } = row.document;
        const serverDocument = serverDocuments.get(id);
        if (serverDocument && serverDocument.editedAt >= editedAt) {
          supersededRows.push({ row, serverDocument });
          return row;
        }
        const rebased =
          serverDocument && context.definition.rebaseEdit(row.document, serverDocument);
        if (!rebased) {
          remainingRows.push(row);
          return row;
        }
        if (rebased.problemCode) context.reportProblem({ id, name, code: rebased.problemCode });
        // The content of a refused delete may be stale, so it must not replace the server's copy.
        if (rebased.problemCode && row.pending?.isDeleteOnly) {
          supersededRows.push({ row, serverDocument });
          return row;
        }
        return { ...row, document: rebased.document };
      }),
  );
  await markRowsSynced(context, supersededRows);
  return remainingRows;
}

async function pushHalves<Document extends SyncDocument>(
  context: ConnectionContext<Document>,
  rows: readonly Row<Document>[],
): Promise<void> {
  for (const half of splitIntoBatches(rows, Math.ceil(rows.length / 2))) {
    await pushBatch(context, half, { isRetry: true });
  }
}

async function pushBatch<Document extends SyncDocument>(
  context: ConnectionContext<Document>,
  batch: readonly Row<Document>[],
  { isRetry }: { isRetry: boolean },
): Promise<void> {
  assertNotAborted(context.signal);
  const rows = batch.filter((row) => isCurrentRow(context, row));
  const documents = rows.map((row) => row.document);
  if (documents.length === 0) return;
  if (JSON.stringify(documents).length > MAX_TRANSACTION_LENGTH) return pushHalves(context, rows);

  const outcome = await context.remoteCollection.writeDocuments(documents);
  assertNotAborted(context.signal);
  if (outcome === 'committed') {
    return markRowsSynced(
      context,
      rows.map((row) => ({ row, serverDocument: row.document })),
    );
  }

  const remainingRows = await resolveConflicts(context, rows);
  // A single row is also retried once, because a lock can end between the denial and the read.
  if (rows.length > 1 || !isRetry) return pushHalves(context, remainingRows);
  for (const { document } of remainingRows) {
    context.rejectedDocuments.add(document);
    context.reportProblem({ id: document.id, name: document.name, code: 'sync_rejected' });
  }
}

async function fixPendingTimestamps<Document extends SyncDocument>(
  context: ConnectionContext<Document>,
): Promise<void> {
  // A row saved during the request is later than `serverTime`, so it waits for the next round.
  const rows = context.table.getPendingRows().filter((row) => row.pending?.timing);
  if (rows.length === 0) return;
  const serverTime = await context.getServerTime();
  // A cold start delays the request rather than the response, so the response time is used.
  const serverTimeOffset = serverTime - context.getDeviceTime();
  assertNotAborted(context.signal);
  await context.table.updateRows(() =>
    rows
      .filter((row) => isCurrentRow(context, row))
      .map((row) => fixEditedAt(row, serverTime, serverTimeOffset)),
  );
}

/** Resolves when every pending row is synced or rejected. */
export async function pushPendingMutations<Document extends SyncDocument>(
  context: ConnectionContext<Document>,
): Promise<void> {
  const getQueuedRows = (): Row<Document>[] =>
    context.table.getPendingRows().filter((row) => !context.rejectedDocuments.has(row.document));

  while (getQueuedRows().length > 0) {
    await fixPendingTimestamps(context);
    const rows = getQueuedRows().filter((row) => !row.pending?.timing);
    await runConcurrently(
      splitIntoBatches(rows, DOCUMENTS_PER_TRANSACTION),
      MAX_CONCURRENT_TRANSACTIONS,
      (batch) => pushBatch(context, batch, { isRetry: false }),
    );
  }
}

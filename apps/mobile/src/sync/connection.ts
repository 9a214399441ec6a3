import { AppError, getErrorCode } from '@shelfwyrm/types';
import type { SyncDocument } from './collections';
import { pullChanges, storePulledDocuments } from './pull';
import { pushPendingMutations } from './push';
import { assertNotAborted, createRetryingTask } from './retryingTask';
import type { CollectionContext, ConnectionContext } from './syncContext';

/** Covers a write whose `updatedAt` was assigned before the pull began but committed after. */
const LISTENER_OVERLAP_MS = 5_000;
/** The listener echoes every write, so a push of this size suspends it and pulls afterwards. */
const MIN_BULK_PUSH_ROWS = 1_000;

export interface Connection {
  requestPush: () => void;
  /** Pushes every pending row, including rejected ones. Rejects when one remains unsynced. */
  flush: () => Promise<void>;
  /** Does not wait for requests in progress; their results are discarded. */
  close: () => void;
}

/** Pushes, pulls and then listens to one collection until closed. */
export function openConnection<Document extends SyncDocument>(
  collection: CollectionContext<Document>,
): Connection {
  const { table, remoteCollection } = collection;
  const abortController = new AbortController();
  const { signal } = abortController;
  const context: ConnectionContext<Document> = {
    ...collection,
    signal,
    deferredDocuments: new Map(),
    rejectedDocuments: new Set(),
  };
  let unsubscribe: (() => void) | undefined;
  let isBulkPushActive = false;
  let hasReportedStorageFailure = false;

  const pushTask = createRetryingTask(async () => {
    const queuedRowCount = table.getSnapshot().pendingCount - context.rejectedDocuments.size;
    isBulkPushActive = queuedRowCount >= MIN_BULK_PUSH_ROWS;
    if (isBulkPushActive) stopListening();
    try {
      await publishOutcome(pushPendingMutations(context));
    } finally {
      if (isBulkPushActive) pullTask.requestRun();
      isBulkPushActive = false;
    }
  }, signal);

  const pullTask = createRetryingTask(async () => {
    stopListening();
    const startedAt = await publishOutcome(pullChanges(context));
    assertNotAborted(signal);
    if (isBulkPushActive) return;
    unsubscribe = remoteCollection.subscribe(startedAt - LISTENER_OVERLAP_MS, {
      onDocuments: (documents) => void handleDocuments(documents).catch(handleListenerError),
      onError: handleListenerError,
    });
  }, signal);

  async function publishOutcome<Result>(operation: Promise<Result>): Promise<Result> {
    try {
      return await operation;
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'storage_write_failed' && !hasReportedStorageFailure) {
        hasReportedStorageFailure = true;
        collection.reportProblem({ id: code, name: '', code });
      }
      throw error;
    } finally {
      table.publishSnapshot();
    }
  }

  function stopListening(): void {
    unsubscribe?.();
    unsubscribe = undefined;
  }

  function handleListenerError(): void {
    stopListening();
    pullTask.scheduleRetry();
  }

  async function handleDocuments(documents: unknown[]): Promise<void> {
    const hadRejectedDocuments = context.rejectedDocuments.size > 0;
    await publishOutcome(storePulledDocuments(context, documents));
    if (hadRejectedDocuments) pushTask.requestRun();
  }

  pullTask.requestRun();
  pushTask.requestRun();

  return {
    requestPush: pushTask.requestRun,
    async flush() {
      context.rejectedDocuments.clear();
      await pushTask.run();
      const rejectedRow = table
        .getPendingRows()
        .find((row) => context.rejectedDocuments.has(row.document));
      if (rejectedRow) {
        throw new AppError('sync_rejected', `Server denied a write: id=${rejectedRow.document.id}`);
      }
    },
    close() {
      abortController.abort();
      stopListening();
    },
  };
}

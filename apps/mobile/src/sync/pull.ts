import { MINUTE_MS } from '@shelfwyrm/logic';
import { z } from 'zod';
import type { SyncDocument } from './collections';
import type { RemotePage } from './remote';
import { assertNotAborted } from './retryingTask';
import { isSameDocument, type Row } from './rows';
import type { ConnectionContext } from './syncContext';

const PULL_OVERLAP_MS = 5 * MINUTE_MS;

const documentLabelSchema = z.object({ id: z.string().catch(''), name: z.string().catch('') });

/** Reports and omits invalid documents, so that one cannot block the others. */
export function parseRemoteDocuments<Document extends SyncDocument>(
  { definition, reportProblem }: ConnectionContext<Document>,
  values: readonly unknown[],
): Document[] {
  return values.flatMap((value) => {
    const result = definition.schema.safeParse(value);
    if (result.success) return [result.data];
    reportProblem({ ...documentLabelSchema.parse(value), code: 'internal' });
    return [];
  });
}

function mergePulledDocument<Document extends SyncDocument>(
  { table, deferredDocuments, rejectedDocuments }: ConnectionContext<Document>,
  document: Document,
): Row<Document> {
  const row = table.getRow(document.id);
  if (row?.pending) {
    deferredDocuments.set(document.id, document);
    rejectedDocuments.delete(row.document);
    return row;
  }
  if (!row || document.editedAt > row.document.editedAt) return { document, pending: null };
  // `editedAt` never decreases on the server, so a lower value was read before this device's push.
  if (document.editedAt < row.document.editedAt) return row;
  return isSameDocument(row.document, document) ? row : { document, pending: null };
}

export async function storePulledDocuments<Document extends SyncDocument>(
  context: ConnectionContext<Document>,
  values: readonly unknown[],
): Promise<void> {
  const { table, definition, photos, signal } = context;
  assertNotAborted(signal);
  await table.updateRows(async () => {
    const documents = parseRemoteDocuments(context, values);
    // The release is durable before the tombstone, so an interruption repeats it.
    const orphanKeys = documents.flatMap((document) =>
      table.getRow(document.id)?.document.deletedAt ? [] : definition.getOrphanPhotoKeys(document),
    );
    if (orphanKeys.length > 0) await photos.releasePhotosAfterUpload(orphanKeys);
    return documents.map((document) => mergePulledDocument(context, document));
  });
}

/** Stores every change since the checkpoint. Resolves to the server time at which it began. */
export async function pullChanges<Document extends SyncDocument>(
  context: ConnectionContext<Document>,
): Promise<number> {
  const { table, remoteCollection, signal } = context;
  const startedAt = await context.getServerTime();
  assertNotAborted(signal);
  let page: RemotePage | undefined = await remoteCollection.fetchFirstPage(
    table.getSnapshot().checkpoint ?? 0,
  );
  while (page) {
    [page] = await Promise.all([
      page.fetchNextPage?.(),
      storePulledDocuments(context, page.documents),
    ]);
  }
  assertNotAborted(signal);
  await table.saveCheckpoint(Math.max(0, startedAt - PULL_OVERLAP_MS));
  return startedAt;
}

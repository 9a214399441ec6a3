import { AppError, type SyncMetadata } from '@shelfwyrm/types';
import type { KeyValueStorage } from '@/platform/types';
import { createChunkStorage } from './chunkStorage';
import type { CollectionDefinition } from './collections';
import { createRowParser, type Row } from './rows';
import { createSerialQueue } from './serialQueue';

const FORMAT_VERSION = 1;
/** A snapshot copies every entry, so a bulk operation publishes once per this fraction of rows. */
const PUBLISH_FRACTION = 0.2;

export interface TableSnapshot<Document> {
  /** Excludes tombstones. */
  documents: ReadonlyMap<string, Document>;
  pendingCount: number;
  checkpoint: number | null;
}

/** One collection on the device. Writes run in call order and change memory only once durable. */
export interface LocalTable<Document extends SyncMetadata> {
  load: () => Promise<{ hasCorruptRows: boolean }>;
  getRow: (id: string) => Row<Document> | undefined;
  getPendingRows: () => Row<Document>[];
  getSnapshot: () => TableSnapshot<Document>;
  /** Calls `computeRows` after every earlier write has finished, and stores the rows it returns. */
  updateRows: (computeRows: () => Row<Document>[] | Promise<Row<Document>[]>) => Promise<void>;
  saveCheckpoint: (checkpoint: number) => Promise<void>;
  /** Brings the snapshot up to date. Call it at the end of a series of writes. */
  publishSnapshot: () => void;
  clearSyncedRows: () => Promise<void>;
  waitUntilIdle: () => Promise<void>;
}

interface LocalTableOptions<Document extends SyncMetadata> {
  userId: string;
  storage: KeyValueStorage;
  definition: CollectionDefinition<Document>;
  onSnapshot: () => void;
}

export function createLocalTable<Document extends SyncMetadata>({
  userId,
  storage,
  definition,
  onSnapshot,
}: LocalTableOptions<Document>): LocalTable<Document> {
  const keyPrefix = `inventory/v${FORMAT_VERSION}/${userId}/${definition.name}`;
  const checkpointKey = `${keyPrefix}/checkpoint`;
  const chunkStorage = createChunkStorage(
    storage,
    `${keyPrefix}/chunks/`,
    createRowParser(definition.schema),
  );
  const runSerially = createSerialQueue();
  const pendingRows = new Map<string, Row<Document>>();
  const unpublishedDocuments = new Map<string, Document>();
  let checkpoint: number | null = null;
  let snapshot: TableSnapshot<Document> = { documents: new Map(), pendingCount: 0, checkpoint };

  function trackRows(rows: readonly Row<Document>[]): void {
    for (const row of rows) {
      const { id } = row.document;
      if (row.pending) pendingRows.set(id, row);
      else pendingRows.delete(id);
      if (snapshot.documents.get(id) === row.document) unpublishedDocuments.delete(id);
      else unpublishedDocuments.set(id, row.document);
    }
  }

  function resetMemory(): void {
    pendingRows.clear();
    unpublishedDocuments.clear();
    checkpoint = null;
    snapshot = { documents: new Map(), pendingCount: 0, checkpoint };
  }

  function buildDocuments(): ReadonlyMap<string, Document> {
    if (unpublishedDocuments.size === 0) return snapshot.documents;
    const documents = new Map(snapshot.documents);
    for (const [id, document] of unpublishedDocuments) {
      if (document.deletedAt === null) documents.set(id, document);
      else documents.delete(id);
    }
    return documents;
  }

  function publishSnapshot(): void {
    snapshot = { documents: buildDocuments(), pendingCount: pendingRows.size, checkpoint };
    unpublishedDocuments.clear();
    onSnapshot();
  }

  function throwWriteError(cause: unknown): never {
    throw new AppError('storage_write_failed', `Storage write failed: keyPrefix=${keyPrefix}`, {
      cause,
    });
  }

  return {
    getRow: chunkStorage.getRow,
    getPendingRows: () => [...pendingRows.values()],
    getSnapshot: () => snapshot,
    publishSnapshot,
    waitUntilIdle: () => runSerially(() => Promise.resolve()),

    load: () =>
      runSerially(async () => {
        const [{ rows, hasCorruptRows }, storedCheckpoint] = await Promise.all([
          chunkStorage.readRows(),
          storage.getItem(checkpointKey),
        ]);
        resetMemory();
        // Without a checkpoint, the next pull reads every document and restores the corrupt rows.
        if (hasCorruptRows) await storage.removeItem(checkpointKey);
        else if (/^\d{1,13}$/.test(storedCheckpoint ?? '')) checkpoint = Number(storedCheckpoint);
        trackRows(rows);
        publishSnapshot();
        return { hasCorruptRows };
      }),

    updateRows: (computeRows) =>
      runSerially(async () => {
        const rows = (await computeRows()).filter(
          (row) => row !== chunkStorage.getRow(row.document.id),
        );
        await chunkStorage.writeRows(rows).catch(throwWriteError);
        trackRows(rows);
        if (unpublishedDocuments.size > snapshot.documents.size * PUBLISH_FRACTION)
          publishSnapshot();
      }),

    saveCheckpoint: (nextCheckpoint) =>
      runSerially(async () => {
        await storage.setItem(checkpointKey, String(nextCheckpoint)).catch(throwWriteError);
        checkpoint = nextCheckpoint;
      }),

    clearSyncedRows: () =>
      runSerially(async () => {
        // The checkpoint is removed first, so an interruption leads to a full pull.
        await storage.removeItem(checkpointKey);
        await chunkStorage.readRows();
        await chunkStorage.removeSyncedRows();
        resetMemory();
      }).catch(throwWriteError),
  };
}

import type { SyncMetadata } from '@shelfwyrm/types';
import type { KeyValueStorage } from '@/platform/types';
import { splitIntoBatches } from './batches';
import type { Row } from './rows';

/** Sixteen rows with every text field at its limit stay well under Android's 2 MB per value. */
const ROWS_PER_CHUNK = 16;
const KEYS_PER_CALL = 250;

/** Rows on the device, one JSON line each, in numbered chunks. Calls must not overlap. */
export interface ChunkStorage<Document extends SyncMetadata> {
  getRow: (id: string) => Row<Document> | undefined;
  readRows: () => Promise<{ rows: Row<Document>[]; hasCorruptRows: boolean }>;
  /** On failure, `getRow` is unaffected and the chunks already written are reverted. */
  writeRows: (rows: readonly Row<Document>[]) => Promise<void>;
  removeSyncedRows: () => Promise<void>;
}

/** A row never moves between chunks, so an interrupted write cannot lose or duplicate one. */
export function createChunkStorage<Document extends SyncMetadata>(
  storage: KeyValueStorage,
  keyPrefix: string,
  parseRow: (line: string) => Row<Document> | null,
): ChunkStorage<Document> {
  type Chunk = Map<string, Row<Document>>;
  const chunks = new Map<string, Chunk>();
  const chunkKeyById = new Map<string, string>();
  /** Chunks whose stored value may differ from `chunks`. */
  const dirtyKeys = new Set<string>();
  /** Every chunk before this index is full. */
  let openChunkIndex = 0;

  async function storeChunks(entries: [string, Chunk][]): Promise<void> {
    for (const batch of splitIntoBatches(entries, KEYS_PER_CALL)) {
      const values: Record<string, string> = {};
      for (const [key, chunk] of batch) {
        dirtyKeys.add(key);
        values[key] = Array.from(chunk.values(), (row) => JSON.stringify(row)).join('\n');
      }
      await storage.setMany(values);
    }
    dirtyKeys.clear();
  }

  async function rewriteDirtyChunks(): Promise<void> {
    const emptyKeys: string[] = [];
    const entries: [string, Chunk][] = [];
    for (const key of dirtyKeys) {
      const chunk = chunks.get(key);
      if (chunk?.size) entries.push([key, chunk]);
      else emptyKeys.push(key);
    }
    for (const keys of splitIntoBatches(emptyKeys, KEYS_PER_CALL)) await storage.removeMany(keys);
    await storeChunks(entries);
  }

  function registerChunk(key: string, chunk: Chunk): void {
    chunks.set(key, chunk);
    for (const id of chunk.keys()) chunkKeyById.set(id, key);
  }

  function parseChunk(key: string, value: string): Chunk {
    const chunk: Chunk = new Map();
    for (const line of value.split('\n')) {
      const row = parseRow(line);
      if (row && !chunkKeyById.has(row.document.id)) chunk.set(row.document.id, row);
      else dirtyKeys.add(key);
    }
    return chunk;
  }

  return {
    getRow(id) {
      const key = chunkKeyById.get(id);
      return key === undefined ? undefined : chunks.get(key)?.get(id);
    },

    async readRows() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const batches = await Promise.all(
        splitIntoBatches(keys, KEYS_PER_CALL).map((batchKeys) => storage.getMany(batchKeys)),
      );
      chunks.clear();
      chunkKeyById.clear();
      dirtyKeys.clear();
      openChunkIndex = 0;
      for (const [key, value] of batches.flatMap((values) => Object.entries(values))) {
        registerChunk(key, parseChunk(key, value ?? ''));
      }
      const rows = [...chunks.values()].flatMap((chunk) => [...chunk.values()]);
      return { rows, hasCorruptRows: dirtyKeys.size > 0 };
    },

    async writeRows(rows) {
      await rewriteDirtyChunks();
      const changedChunks = new Map<string, Chunk>();
      let chunkIndex = openChunkIndex;

      function findOpenChunkKey(): string {
        for (; ; chunkIndex += 1) {
          const key = `${keyPrefix}${chunkIndex}`;
          const rowCount = (changedChunks.get(key) ?? chunks.get(key))?.size ?? 0;
          if (rowCount < ROWS_PER_CHUNK) return key;
        }
      }

      for (const [id, row] of new Map(rows.map((row) => [row.document.id, row]))) {
        const key = chunkKeyById.get(id) ?? findOpenChunkKey();
        changedChunks.set(key, (changedChunks.get(key) ?? new Map(chunks.get(key))).set(id, row));
      }
      try {
        await storeChunks([...changedChunks]);
      } catch (error) {
        // Chunks that cannot be reverted now stay dirty, and the next write reverts them first.
        await rewriteDirtyChunks().catch(() => undefined);
        throw error;
      }
      openChunkIndex = chunkIndex;
      for (const [key, chunk] of changedChunks) registerChunk(key, chunk);
    },

    async removeSyncedRows() {
      for (const [key, chunk] of chunks) {
        for (const [id, row] of chunk) {
          if (row.pending) continue;
          chunk.delete(id);
          chunkKeyById.delete(id);
          dirtyKeys.add(key);
        }
      }
      openChunkIndex = 0;
      await rewriteDirtyChunks();
    },
  };
}

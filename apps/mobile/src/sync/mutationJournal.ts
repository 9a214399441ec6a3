import { AppError } from '@shelfwyrm/types';
import { z } from 'zod';
import type { KeyValueStorage } from '@/platform/types';
import { splitIntoBatches } from './batches';
import { parseStoredValue } from './parseStoredValue';

const FORMAT_VERSION = 1;
/** An entry of the longest ids stays under Android's 2 MB per value. */
const IDS_PER_ENTRY = 5_000;

const journalEntrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('save') }),
  z.object({ type: z.literal('delete'), itemIds: z.array(z.string()), deviceTime: z.int() }),
]);

export type JournalEntry = z.infer<typeof journalEntrySchema>;

/** Records the bulk mutation in progress, whose storage calls are not atomic. Calls must not overlap. */
export interface MutationJournal {
  /** Stores `entries` for the duration of `mutate`. */
  runMutation: (entries: readonly JournalEntry[], mutate: () => Promise<void>) => Promise<void>;
  /** Calls `recoverEntry` for each entry of an interrupted mutation, then removes the entries. */
  recoverEntries: (recoverEntry: (entry: JournalEntry) => Promise<void>) => Promise<void>;
}

export function createDeleteEntries(ids: readonly string[], deviceTime: number): JournalEntry[] {
  return splitIntoBatches(ids, IDS_PER_ENTRY).map((itemIds) => ({
    type: 'delete',
    itemIds,
    deviceTime,
  }));
}

export function createMutationJournal(userId: string, storage: KeyValueStorage): MutationJournal {
  const keyPrefix = `journal/v${FORMAT_VERSION}/${userId}/`;
  let storedKeys: string[] = [];

  async function removeEntries(): Promise<void> {
    if (storedKeys.length > 0) await storage.removeMany(storedKeys);
    storedKeys = [];
  }

  async function replaceEntries(entries: readonly JournalEntry[]): Promise<void> {
    // A stale entry would be replayed over the result of this mutation.
    await removeEntries();
    if (entries.length === 0) return;
    const values = Object.fromEntries(
      entries.map((entry, index) => [`${keyPrefix}${index}`, JSON.stringify(entry)]),
    );
    storedKeys = Object.keys(values);
    await storage.setMany(values);
  }

  return {
    async runMutation(entries, mutate) {
      try {
        await replaceEntries(entries).catch((cause: unknown) => {
          throw new AppError('storage_write_failed', `Journal write failed: userId=${userId}`, {
            cause,
          });
        });
        await mutate();
      } finally {
        await removeEntries().catch(() => undefined);
      }
    },

    async recoverEntries(recoverEntry) {
      storedKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      for (const key of storedKeys) {
        const entry = parseStoredValue(journalEntrySchema, await storage.getItem(key));
        if (entry) await recoverEntry(entry);
      }
      await removeEntries();
    },
  };
}

import type { SyncMetadata } from '@shelfwyrm/types';

export type CollectionName = 'items' | 'armies';

export interface RemotePage {
  documents: unknown[];
  /** `null` on the last page. */
  fetchNextPage: (() => Promise<RemotePage>) | null;
}

export interface RemoteListener {
  onDocuments: (documents: unknown[]) => void;
  /** The subscription has ended. */
  onError: (error: unknown) => void;
}

/** One server collection. Reads reject when the server is unreachable; they never use a cache. */
export interface RemoteCollection {
  /** Writes all of `documents` or none. Rejects when the outcome is unknown. */
  writeDocuments: (documents: readonly SyncMetadata[]) => Promise<'committed' | 'denied'>;
  /** Omits the documents that do not exist. */
  readDocuments: (ids: readonly string[]) => Promise<unknown[]>;
  /** Reads documents with `updatedAt >= updatedSince`, ordered by `(updatedAt, id)`. */
  fetchFirstPage: (updatedSince: number) => Promise<RemotePage>;
  /** Reports documents with `updatedAt >= updatedSince`. Returns the unsubscribe function. */
  subscribe: (updatedSince: number, listener: RemoteListener) => () => void;
}

export interface Remote {
  getServerTime: () => Promise<number>;
  getCollection: (name: CollectionName) => RemoteCollection;
}

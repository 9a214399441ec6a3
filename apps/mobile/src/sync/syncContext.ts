import type { ErrorCode } from '@shelfwyrm/types';
import type { CollectionDefinition, SyncDocument } from './collections';
import type { LocalTable } from './localTable';
import type { PhotoQueue } from './photos/types';
import type { RemoteCollection } from './remote';
import type { SyncProblem } from './types';

export interface SyncServices {
  getDeviceTime: () => number;
  getServerTime: () => Promise<number>;
  photos: Pick<PhotoQueue, 'releasePhotos' | 'releasePhotosAfterUpload'>;
  reportProblem: (problem: SyncProblem) => void;
  clearProblems: (ids: readonly string[], code: ErrorCode) => void;
}

export interface CollectionContext<Document extends SyncDocument> extends SyncServices {
  definition: CollectionDefinition<Document>;
  table: LocalTable<Document>;
  remoteCollection: RemoteCollection;
}

/** The state that push and pull share from going online until going offline or stopping. */
export interface ConnectionContext<
  Document extends SyncDocument,
> extends CollectionContext<Document> {
  /** Once aborted, no further write to `table` may start. */
  signal: AbortSignal;
  /** The last pulled version of each row that was pending when it arrived. */
  deferredDocuments: Map<string, Document>;
  /** Pending documents that the server denied for an unknown reason. The push skips them. */
  rejectedDocuments: Set<Document>;
}

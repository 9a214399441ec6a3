import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { Observer, Subscribe } from './useSubscription';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Offline, Firestore reports uncached documents as missing, so cached snapshots are ignored. */
function createSnapshotHandler<Snapshot extends { metadata: SnapshotMetadata }, Data>(
  { onData, onError }: Observer<Data>,
  parseSnapshot: (snapshot: Snapshot) => Data,
): (snapshot: Snapshot) => void {
  return (snapshot) => {
    if (snapshot.metadata.fromCache) return;
    try {
      onData(parseSnapshot(snapshot));
    } catch (error) {
      onError(error);
    }
  };
}

/** Emits `null` when the server confirms that the document does not exist. */
export function listenToDocument<Data>(
  reference: DocumentReference,
  schema: z.ZodType<Data>,
): Subscribe<Data | null> {
  return (observer) =>
    onSnapshot(
      reference,
      LISTEN_OPTIONS,
      createSnapshotHandler(observer, (snapshot) =>
        snapshot.exists() ? schema.parse(snapshot.data()) : null,
      ),
      observer.onError,
    );
}

export function listenToQuery<Data>(query: Query, schema: z.ZodType<Data>): Subscribe<Data[]> {
  return (observer) =>
    onSnapshot(
      query,
      LISTEN_OPTIONS,
      createSnapshotHandler(observer, ({ docs }) =>
        docs.map((snapshot) => schema.parse(snapshot.data({ serverTimestamps: 'estimate' }))),
      ),
      observer.onError,
    );
}

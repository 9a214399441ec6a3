import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  type CollectionReference,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { CallFunction } from '@/api/callableClient';
import { convertFirebaseError } from '@/api/firebaseErrors';
import { splitIntoBatches } from './batches';
import type { Remote, RemoteCollection, RemoteListener, RemotePage } from './remote';

const PAGE_SIZE = 2_500;
const MAX_IN_FILTER_VALUES = 30;
const MAX_LISTENER_DOCUMENTS = 2_500;
/** Failures that one document can cause, and that a retry of the same transaction would repeat. */
const DENIAL_CODES = ['permission-denied', 'invalid-argument'];

function buildChangesQuery(reference: CollectionReference, updatedSince: number): Query {
  return query(
    reference,
    where('updatedAt', '>=', Timestamp.fromMillis(updatedSince)),
    orderBy('updatedAt'),
    orderBy(documentId()),
  );
}

async function fetchSnapshots(documentsQuery: Query): Promise<QueryDocumentSnapshot[]> {
  try {
    return (await getDocsFromServer(documentsQuery)).docs;
  } catch (error) {
    throw convertFirebaseError(error);
  }
}

async function fetchPage(changesQuery: Query): Promise<RemotePage> {
  const snapshots = await fetchSnapshots(query(changesQuery, limit(PAGE_SIZE)));
  const cursor = snapshots[PAGE_SIZE - 1];
  return {
    documents: snapshots.map((snapshot) => snapshot.data()),
    fetchNextPage: cursor ? () => fetchPage(query(changesQuery, startAfter(cursor))) : null,
  };
}

function subscribeToChanges(
  reference: CollectionReference,
  updatedSince: number,
  listener: RemoteListener,
): () => void {
  let unsubscribe = onSnapshot(
    buildChangesQuery(reference, updatedSince),
    (snapshot) => {
      const changes = snapshot.docChanges().filter((change) => change.type !== 'removed');
      if (changes.length > 0) listener.onDocuments(changes.map((change) => change.doc.data()));
      if (snapshot.size <= MAX_LISTENER_DOCUMENTS || snapshot.metadata.fromCache) return;

      // The SDK retains and scans the whole result on each change, so a large query is replaced.
      const lastUpdatedAt = snapshot.docs[snapshot.size - 1]?.get('updatedAt') as Timestamp;
      const nextUpdatedSince = Math.floor(lastUpdatedAt.toMillis());
      if (nextUpdatedSince <= updatedSince) return;
      unsubscribe();
      unsubscribe = subscribeToChanges(reference, nextUpdatedSince, listener);
    },
    (error) => listener.onError(convertFirebaseError(error)),
  );
  return () => unsubscribe();
}

function createRemoteCollection(reference: CollectionReference): RemoteCollection {
  return {
    async writeDocuments(documents) {
      try {
        // Unlike a write batch, a transaction is never queued by the SDK for a later connection.
        await runTransaction(
          reference.firestore,
          (transaction) => {
            for (const document of documents) {
              transaction.set(doc(reference, document.id), {
                ...document,
                updatedAt: serverTimestamp(),
              });
            }
            return Promise.resolve();
          },
          { maxAttempts: 1 },
        );
        return 'committed';
      } catch (error) {
        if (error instanceof FirebaseError && DENIAL_CODES.includes(error.code)) return 'denied';
        throw convertFirebaseError(error);
      }
    },
    async readDocuments(ids) {
      const snapshots = await Promise.all(
        splitIntoBatches(ids, MAX_IN_FILTER_VALUES).map((batchIds) =>
          fetchSnapshots(query(reference, where(documentId(), 'in', batchIds))),
        ),
      );
      return snapshots.flat().map((snapshot) => snapshot.data());
    },
    fetchFirstPage: (updatedSince) => fetchPage(buildChangesQuery(reference, updatedSince)),
    subscribe: (updatedSince, listener) => subscribeToChanges(reference, updatedSince, listener),
  };
}

export interface FirestoreRemoteOptions {
  userId: string;
  firestore: Firestore;
  callFunction: CallFunction;
}

export function createFirestoreRemote({
  userId,
  firestore,
  callFunction,
}: FirestoreRemoteOptions): Remote {
  return {
    getServerTime: async () => (await callFunction('getServerTime', {})).now,
    getCollection: (name) => createRemoteCollection(collection(firestore, 'users', userId, name)),
  };
}

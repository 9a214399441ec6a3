import { AppError } from '@shelfwyrm/types';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

export type Collection<Data extends DocumentData> = CollectionReference<Data, Data>;
export type Reference<Data extends DocumentData> = DocumentReference<Data, Data>;

/** A context or a unit of work: reads use the transaction when there is one. */
export interface Reader {
  firestore: Firestore;
  transaction?: Transaction;
}

/** Returns the collection at `path`, typed by its documents. Only validated data is written. */
export function getCollection<Data extends DocumentData>(
  firestore: Firestore,
  path: string,
): Collection<Data> {
  return firestore.collection(path) as Collection<Data>;
}

export async function findDocument<Data extends DocumentData>(
  reference: Reference<Data>,
  transaction?: Transaction,
): Promise<Data | undefined> {
  return (await (transaction ? transaction.get(reference) : reference.get())).data();
}

/** Like `findDocument`, but throws `not_found` for a missing document. */
export async function readDocument<Data extends DocumentData>(
  reference: Reference<Data>,
  transaction?: Transaction,
): Promise<Data> {
  const data = await findDocument(reference, transaction);
  if (!data) throw new AppError('not_found', `Document not found: path=${reference.path}`);
  return data;
}

export async function queryDocuments<Data extends DocumentData>(
  query: Query<Data, Data>,
  transaction?: Transaction,
): Promise<Data[]> {
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map((snapshot) => snapshot.data());
}

export async function queryIds(query: Query): Promise<string[]> {
  return (await query.select().get()).docs.map((snapshot) => snapshot.id);
}

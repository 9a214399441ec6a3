import { AppError } from '@shelfwyrm/types';
import { FieldPath, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { getCollection, type Collection, type Reference } from '../runtime/documents';
import { runTransaction } from '../runtime/unitOfWork';

/** A batch is limited to 10 MiB, which includes the size of each deleted document. */
const DELETE_BATCH_SIZE = 10;

export type MediaSize = 'full' | 'thumbnail';

export interface MediaContent extends Record<MediaSize, Buffer | null> {
  contentType: string;
  full: Buffer;
}

/** `media/{id}`. */
export interface MediaDocument extends MediaContent {
  key: string;
  ownerId: string;
  /** When the owner removed the photo; see `purgeReleasedMedia`. */
  releasedAt: number | null;
}

/** A document id cannot contain `/`, and a key cannot contain `:`. */
function toDocumentId(key: string): string {
  return key.replaceAll('/', ':');
}

export function isItemPhotoKey(key: string, ownerId: string): boolean {
  return key.startsWith(`users/${ownerId}/items/`);
}

export function getMediaCollection(firestore: Firestore): Collection<MediaDocument> {
  return getCollection(firestore, 'media');
}

export function getMediaReference(firestore: Firestore, key: string): Reference<MediaDocument> {
  return getMediaCollection(firestore).doc(toDocumentId(key));
}

/** Reads the document without its byte fields. */
async function hasMedia(
  firestore: Firestore,
  transaction: Transaction,
  key: string,
): Promise<boolean> {
  const [snapshot] = await transaction.getAll(getMediaReference(firestore, key), {
    fieldMask: ['key'],
  });
  return snapshot?.exists ?? false;
}

/** Stores `media` unless its key exists. It reads before it writes, so it precedes other writes. */
export async function saveMedia(
  firestore: Firestore,
  transaction: Transaction,
  media: Omit<MediaDocument, 'releasedAt'>,
): Promise<void> {
  if (await hasMedia(firestore, transaction, media.key)) return;
  transaction.create(getMediaReference(firestore, media.key), { ...media, releasedAt: null });
}

/** Reads one size of `key`, released or not. Throws `not_found` if it does not exist. */
export async function readMedia(
  firestore: Firestore,
  key: string,
  size: MediaSize,
): Promise<{ contentType: string; bytes: Buffer }> {
  const [snapshot] = await firestore.getAll(getMediaReference(firestore, key), {
    fieldMask: ['contentType', size],
  });
  const content = snapshot?.data() as MediaContent | undefined;
  const bytes = content?.[size];
  if (!content || !bytes)
    throw new AppError('not_found', `Media not found: key=${key} size=${size}`);
  return { contentType: content.contentType, bytes };
}

/** Marks `key` as released. Succeeds when it does not exist. */
export async function releaseMedia(
  firestore: Firestore,
  key: string,
  releasedAt: number,
): Promise<void> {
  await runTransaction(firestore, async (transaction) => {
    if (await hasMedia(firestore, transaction, key)) {
      transaction.update(getMediaReference(firestore, key), { releasedAt });
    }
  });
}

/** Deletes every key below `prefix`, which consists of whole segments, such as `users/{uid}`. */
export async function deleteMediaByPrefix(firestore: Firestore, prefix: string): Promise<void> {
  const idPrefix = toDocumentId(prefix.endsWith('/') ? prefix : `${prefix}/`);
  const query = getMediaCollection(firestore)
    .where(FieldPath.documentId(), '>=', idPrefix)
    .where(FieldPath.documentId(), '<', `${idPrefix}~`)
    .select()
    .limit(DELETE_BATCH_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const batch = firestore.batch();
    for (const { ref } of page.docs) batch.delete(ref);
    await batch.commit();
  }
}

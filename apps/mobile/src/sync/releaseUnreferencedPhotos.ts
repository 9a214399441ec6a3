import type { SyncDocument } from './collections';
import type { ResolvedRow } from './rows';
import type { CollectionContext } from './syncContext';

/** Releases the photos of pushed rows that the server's version does not reference. */
export async function releaseUnreferencedPhotos<Document extends SyncDocument>(
  { definition, photos }: CollectionContext<Document>,
  resolvedRows: readonly ResolvedRow<Document>[],
): Promise<void> {
  const droppedKeys: string[] = [];
  /** The user kept these, but a later write or a sale removed them. */
  const orphanKeys: string[] = [];
  for (const { row, serverDocument } of resolvedRows) {
    const referencedKeys = definition.getPhotoKeys(serverDocument);
    const isUnreferenced = (key: string): boolean => !referencedKeys.includes(key);
    const rowDroppedKeys = row.pending?.droppedPhotoKeys ?? [];
    const otherKeys = new Set([
      ...definition.getPhotoKeys(row.document),
      ...definition.getOrphanPhotoKeys(serverDocument),
    ]);
    droppedKeys.push(...rowDroppedKeys.filter(isUnreferenced));
    orphanKeys.push(...[...otherKeys].filter(isUnreferenced));
  }
  if (droppedKeys.length > 0) await photos.releasePhotos(droppedKeys);
  if (orphanKeys.length > 0) await photos.releasePhotosAfterUpload(orphanKeys);
}

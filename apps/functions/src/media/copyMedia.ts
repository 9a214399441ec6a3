import { findDocument } from '../runtime/documents';
import type { UnitOfWork } from '../runtime/unitOfWork';
import { getMediaReference } from './mediaRepository';

/** Maps source keys to the keys of their copies, dropping those that were not copied. */
export type MapKeys = (sourceKeys: readonly string[]) => string[];

/** Copies each of `sourceKeys` that exists to `{keyPrefix}/{index}`. */
export async function copyMedia(
  work: UnitOfWork,
  sourceKeys: readonly string[],
  keyPrefix: string,
  ownerId: string,
): Promise<MapKeys> {
  const keyBySourceKey = new Map<string, string>();
  await Promise.all(
    sourceKeys.map(async (sourceKey, index) => {
      // Media is write-once, so the source needs no transactional read.
      const source = await findDocument(getMediaReference(work.firestore, sourceKey));
      if (!source) return;
      const key = `${keyPrefix}/${index}`;
      keyBySourceKey.set(sourceKey, key);
      work.queueWrite((transaction) =>
        transaction.set(getMediaReference(work.firestore, key), {
          ...source,
          key,
          ownerId,
          releasedAt: null,
        }),
      );
    }),
  );
  return (keys) => keys.flatMap((key) => keyBySourceKey.get(key) ?? []);
}

import { DAY_MS } from '@shelfwyrm/logic';
import { getItems } from '../inventory/items';
import type { ServerContext } from '../runtime/context';
import { queryDocuments } from '../runtime/documents';
import { runTransaction } from '../runtime/unitOfWork';
import { getMediaCollection, getMediaReference, type MediaDocument } from './mediaRepository';

const RETENTION_MS = 30 * DAY_MS;
const PAGE_SIZE = 50;

type ReleasedMedia = Pick<MediaDocument, 'key' | 'ownerId'>;

async function deleteUnlessReferenced(
  { firestore, now }: ServerContext,
  { key, ownerId }: ReleasedMedia,
): Promise<void> {
  const reference = getMediaReference(firestore, key);
  const items = getItems(firestore, ownerId);
  await runTransaction(firestore, async (transaction) => {
    const referencingItems = await queryDocuments(
      items.where('photoKeys', 'array-contains', key),
      transaction,
    );
    if (referencingItems.some((item) => item.deletedAt === null)) {
      // A later write can drop the key without a second release, so the check repeats.
      transaction.update(reference, { releasedAt: now });
    } else {
      transaction.delete(reference);
    }
  });
}

/**
 * Deletes the photos released at least `RETENTION_MS` ago that no live item references. Deletion is
 * deferred because, under last-write-wins, another device's offline edit can restore a photo key.
 */
export async function purgeReleasedMedia(context: ServerContext): Promise<void> {
  const query = getMediaCollection(context.firestore)
    .where('releasedAt', '<=', context.now - RETENTION_MS)
    .select('key', 'ownerId')
    .limit(PAGE_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    await Promise.all(
      page.docs.map((snapshot) =>
        deleteUnlessReferenced(context, snapshot.data() as ReleasedMedia),
      ),
    );
  }
}

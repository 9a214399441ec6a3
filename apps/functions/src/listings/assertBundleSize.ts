import { AppError, type ItemSnapshot } from '@shelfwyrm/types';

/** Firestore allows 1 MiB per document, and a trade offer holds the items of both sides. */
const MAX_BUNDLE_BYTES = 450_000;
/** Firestore allows 40,000 index entries per document, and each filter key is in two indexes. */
const MAX_FILTER_KEY_COUNT = 15_000;

/** Throws `listing_too_large` unless a listing or a side of a trade fits in its document. */
export function assertBundleSize(
  items: readonly ItemSnapshot[],
  filterKeys: readonly string[] = [],
): void {
  const byteCount = Buffer.byteLength(JSON.stringify([items, filterKeys]));
  if (byteCount > MAX_BUNDLE_BYTES || filterKeys.length > MAX_FILTER_KEY_COUNT) {
    throw new AppError(
      'listing_too_large',
      `Bundle is too large: byteCount=${byteCount} filterKeyCount=${filterKeys.length}`,
    );
  }
}

import {
  AppError,
  getErrorCode,
  productFieldsSchema,
  type Listing,
  type ModerationFinding,
} from '@shelfwyrm/types';
import * as logger from 'firebase-functions/logger';
import { isItemPhotoKey, readMedia } from '../media/mediaRepository';
import type { CallContext } from '../runtime/context';
import { runWithTimeout } from '../runtime/runWithTimeout';

const MODERATION_TIMEOUT_MS = 40_000;
const TEXT_FIELD_NAMES = productFieldsSchema
  .omit({ category: true, colorHex: true })
  .keyof().options;

async function readOwnPhoto({ firestore, caller }: CallContext, key: string): Promise<Buffer> {
  if (!isItemPhotoKey(key, caller.userId))
    throw new AppError('permission_denied', `Photo has another owner: key=${key}`);
  try {
    return (await readMedia(firestore, key, 'full')).bytes;
  } catch (error) {
    throw getErrorCode(error) === 'not_found'
      ? new AppError('photo_missing', `Photo is not uploaded: key=${key}`)
      : error;
  }
}

/** Checks everything that a listing would publish. A failed check is itself a finding. */
export async function moderateListing(
  context: CallContext,
  {
    title,
    description,
    items,
    photoKeys,
  }: Pick<Listing, 'title' | 'description' | 'items' | 'photoKeys'>,
): Promise<ModerationFinding[]> {
  const photos = await Promise.all(photoKeys.map((key) => readOwnPhoto(context, key)));
  const itemTexts = items.flatMap((item) => TEXT_FIELD_NAMES.flatMap((name) => item[name] ?? []));
  const texts = [...new Set([title, description, ...itemTexts])];
  try {
    return await runWithTimeout(MODERATION_TIMEOUT_MS, 'timeout', (signal) =>
      context.contentModerator.moderateContent({ texts, photos }, signal),
    );
  } catch (error) {
    logger.error('Moderation failed', error);
    return [{ reason: 'check_failed', excerpt: '', photoIndex: null }];
  }
}

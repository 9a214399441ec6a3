import { AppError } from '@shelfwyrm/types';
import type { CallContext } from '../runtime/context';

/** Whether the caller may read the keys below `{collection}/{documentId}/`. */
type ReadRule = (context: CallContext, documentId: string) => boolean | Promise<boolean>;

const READ_RULE_BY_COLLECTION: Partial<Record<string, ReadRule>> = {
  users: ({ caller }, userId) => caller.userId === userId,
};

/** Throws `permission_denied` unless the prefix of the validated `key` admits the caller. */
export async function authorizeMediaRead(context: CallContext, key: string): Promise<void> {
  const [collection = '', documentId = ''] = key.split('/');
  if (await READ_RULE_BY_COLLECTION[collection]?.(context, documentId)) return;
  throw new AppError(
    'permission_denied',
    `Media read denied: key=${key} userId=${context.caller.userId}`,
  );
}

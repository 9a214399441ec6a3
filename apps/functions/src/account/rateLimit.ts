import { MINUTE_MS } from '@shelfwyrm/logic';
import { AppError, LIMITS } from '@shelfwyrm/types';
import type { CallContext } from '../runtime/context';
import { findDocument, getCollection } from '../runtime/documents';
import { runTransaction } from '../runtime/unitOfWork';
import { readActiveUser } from './users';

const MAX_CALLS_PER_MINUTE = {
  scan: LIMITS.scansPerMinute,
  listingOrOffer: LIMITS.listingsOrOffersPerMinute,
  report: LIMITS.reportsPerMinute,
};

interface RateLimitWindow {
  startedAt: number;
  callCount: number;
}

/** Counts one `action` for the caller, and throws `rate_limited` past its per-minute limit. */
export async function enforceRateLimit(
  { firestore, caller, now }: CallContext,
  action: keyof typeof MAX_CALLS_PER_MINUTE,
): Promise<void> {
  const limit = MAX_CALLS_PER_MINUTE[action];
  const reference = getCollection<RateLimitWindow>(
    firestore,
    `users/${caller.userId}/rateLimits`,
  ).doc(action);
  await runTransaction(firestore, async (transaction) => {
    // The counter must not outlive a deleted account.
    await readActiveUser(firestore, caller.userId, transaction);
    const stored = await findDocument(reference, transaction);
    const { startedAt, callCount } =
      stored && now - stored.startedAt < MINUTE_MS ? stored : { startedAt: now, callCount: 0 };
    if (callCount >= limit) {
      throw new AppError(
        'rate_limited',
        `Rate limit exceeded: action=${action} limit=${limit}/min`,
      );
    }
    transaction.set(reference, { startedAt, callCount: callCount + 1 });
  });
}

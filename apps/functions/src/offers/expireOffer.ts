import type { ServerContext } from '../runtime/context';
import { findDocument, queryDocuments } from '../runtime/documents';
import { runUnitOfWork } from '../runtime/unitOfWork';
import { closeOffer, getOffers } from './offers';

/** Expires the offer if it has a deadline at or before `cutoffAt`. */
export function expireOffer(
  context: ServerContext,
  offerId: string,
  cutoffAt = context.now,
): Promise<void> {
  return runUnitOfWork(context, async (work) => {
    const offer = await findDocument(getOffers(work.firestore).doc(offerId), work.transaction);
    if (offer && offer.deadlineAt !== null && offer.deadlineAt <= cutoffAt)
      closeOffer(work, offer, 'expired');
  });
}

export async function expireUserOffers(context: ServerContext, userId: string): Promise<void> {
  const query = getOffers(context.firestore)
    .where('partyIds', 'array-contains', userId)
    .where('deadlineAt', '>', 0);
  for (const offer of await queryDocuments(query)) await expireOffer(context, offer.id, Infinity);
}

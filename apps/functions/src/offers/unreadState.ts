import { getCounterpartyId } from '@shelfwyrm/logic';
import type { CallableHandler, ServerContext } from '../runtime/context';
import { findDocument } from '../runtime/documents';
import { runUnitOfWork } from '../runtime/unitOfWork';
import { getOffers, readOfferAsParty, updateOffer } from './offers';

export const markOfferRead: CallableHandler<'markOfferRead'> = (context, { offerId }) =>
  runUnitOfWork(context, async (work) => {
    const offer = await readOfferAsParty(work, offerId, context.caller.userId);
    if (offer.unreadUserId === context.caller.userId)
      updateOffer(work, offerId, { unreadUserId: null });
    return {};
  });

/** Marks the thread unread for the recipient of a chat message, and moves it to the top of the inbox. */
export function markOfferUnread(
  context: ServerContext,
  offerId: string,
  senderId: string,
): Promise<void> {
  return runUnitOfWork(context, async (work) => {
    const offer = await findDocument(getOffers(work.firestore).doc(offerId), work.transaction);
    if (offer)
      updateOffer(work, offerId, {
        unreadUserId: getCounterpartyId(offer, senderId),
        updatedAt: work.now,
      });
  });
}

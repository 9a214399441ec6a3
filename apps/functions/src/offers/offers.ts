import {
  getCounterpartyId,
  isOfferAwaitingCheckout,
  isOfferUnanswered,
  UNANSWERED_OFFER_STATUSES,
} from '@shelfwyrm/logic';
import { AppError, type Message, type Offer, type OfferStatus } from '@shelfwyrm/types';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { reactivateListing } from '../listings/listings';
import { getCollection, queryDocuments, readDocument, type Collection } from '../runtime/documents';
import type { UnitOfWork } from '../runtime/unitOfWork';

export function getOffers(firestore: Firestore): Collection<Offer> {
  return getCollection(firestore, 'offers');
}

export function getMessages(
  firestore: Firestore,
  offerId: string,
): Collection<Message & { sentAt: FieldValue }> {
  return getCollection(firestore, `offers/${offerId}/messages`);
}

export async function readOfferAsParty(
  work: UnitOfWork,
  offerId: string,
  userId: string,
): Promise<Offer> {
  const offer = await readDocument(getOffers(work.firestore).doc(offerId), work.transaction);
  if (!offer.partyIds.includes(userId))
    throw new AppError('permission_denied', `Caller is not a party: offerId=${offerId}`);
  return offer;
}

export function createStaleOfferError({ id, status, revision }: Offer): AppError {
  return new AppError(
    'offer_stale',
    `Offer has changed: offerId=${id} status=${status} revision=${revision}`,
  );
}

/** Throws unless `userId` may accept or counter `revision` of `offer`. */
export function assertCanAnswer(offer: Offer, revision: number, userId: string, now: number): void {
  if (offer.revision !== revision || !isOfferUnanswered(offer) || (offer.deadlineAt ?? 0) <= now)
    throw createStaleOfferError(offer);
  if (offer.lastActorId === userId)
    throw new AppError('offer_not_your_turn', `Caller proposed these terms: offerId=${offer.id}`);
}

export function updateOffer(work: UnitOfWork, offerId: string, changes: Partial<Offer>): void {
  work.queueWrite((transaction) =>
    transaction.update(getOffers(work.firestore).doc(offerId), changes),
  );
}

export function postMessage(work: UnitOfWork, offerId: string, message: Message): void {
  const reference = getMessages(work.firestore, offerId).doc(message.id);
  work.queueWrite((transaction) =>
    transaction.set(reference, { ...message, sentAt: FieldValue.serverTimestamp() }),
  );
}

/** Ends the negotiation of `offer` and records it in the thread. `actorId` is `null` for the server. */
export function setOfferStatus(
  work: UnitOfWork,
  offer: Offer,
  status: OfferStatus,
  actorId: string | null,
): void {
  const unreadUserId = actorId ? getCounterpartyId(offer, actorId) : offer.buyerId;
  updateOffer(work, offer.id, { status, unreadUserId, deadlineAt: null, updatedAt: work.now });
  postMessage(work, offer.id, {
    id: `${status}_${offer.revision}`,
    kind: 'status',
    senderId: actorId,
    status,
  });
}

/** Ends `offer` and its reservation. Returns false when it has ended or an order has taken over. */
export function closeOffer(
  work: UnitOfWork,
  offer: Offer,
  status: 'declined' | 'expired',
  actorId: string | null = null,
): boolean {
  if (isOfferAwaitingCheckout(offer)) reactivateListing(work, offer.listingId);
  else if (!isOfferUnanswered(offer)) return false;
  setOfferStatus(work, offer, status, actorId);
  return true;
}

export async function expireUnansweredOffers(
  work: UnitOfWork,
  listingId: string,
  exceptOfferId?: string,
): Promise<void> {
  const query = getOffers(work.firestore)
    .where('listingId', '==', listingId)
    .where('status', 'in', UNANSWERED_OFFER_STATUSES);
  for (const offer of await queryDocuments(query, work.transaction)) {
    if (offer.id !== exceptOfferId) closeOffer(work, offer, 'expired');
  }
}

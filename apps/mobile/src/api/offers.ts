import { messageSchema, offerSchema, type Message, type Offer } from '@shelfwyrm/types';
import { doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';
import { z } from 'zod';
import { createId } from '@/lib/createId';
import type { ListState, QueryState } from '@/lib/queryState';
import { buildInboxQuery, buildMessagesQuery } from './queries';
import { useFirestoreWrite, type FirestoreWrite } from './useFirestoreWrite';
import { useLiveDocument, useLiveList } from './useLiveData';

const sentMessageSchema = messageSchema.and(
  z.object({ sentAt: z.instanceof(Timestamp).transform((timestamp) => timestamp.toMillis()) }),
);
export type SentMessage = z.infer<typeof sentMessageSchema>;

export function useOffers(userId: string): ListState<Offer> {
  return useLiveList(
    userId,
    (firestore) => buildInboxQuery(firestore, 'offers', userId),
    offerSchema,
  );
}

export function useOffer(offerId: string): QueryState<Offer | null> {
  return useLiveDocument(`offers/${offerId}`, offerSchema);
}

/** Newest first. */
export function useMessages(offerId: string): ListState<SentMessage> {
  return useLiveList(
    offerId,
    (firestore) => buildMessagesQuery(firestore, offerId),
    sentMessageSchema,
  );
}

export function useSendMessage(offerId: string, senderId: string): FirestoreWrite<string> {
  return useFirestoreWrite((firestore, text) => {
    const message: Message = { id: createId(), kind: 'text', senderId, text };
    return setDoc(doc(firestore, 'offers', offerId, 'messages', message.id), {
      ...message,
      sentAt: serverTimestamp(),
    });
  });
}

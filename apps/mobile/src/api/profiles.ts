import {
  idSchema,
  publicProfileSchema,
  ratingSchema,
  type PublicProfile,
  type Rating,
} from '@shelfwyrm/types';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import { z } from 'zod';
import type { ListState, QueryState } from '@/lib/queryState';
import { useBackend } from './BackendContext';
import { listenToQuery } from './listeners';
import { buildBlockedUsersQuery, buildRatingsQuery } from './queries';
import { useFirestoreWrite, type FirestoreWrite } from './useFirestoreWrite';
import { useLiveDocument, useLiveList } from './useLiveData';
import { useSubscription } from './useSubscription';

const blockedUserIdSchema = z.object({ id: idSchema }).transform(({ id }) => id);

export function usePublicProfile(userId: string): QueryState<PublicProfile | null> {
  return useLiveDocument(`publicProfiles/${userId}`, publicProfileSchema);
}

export function useBlockedUserIds(userId: string): QueryState<string[]> {
  const { firestore } = useBackend();
  return useSubscription(
    userId,
    listenToQuery(buildBlockedUsersQuery(firestore, userId), blockedUserIdSchema),
  );
}

export function useSetBlocked(userId: string, blockedUserId: string): FirestoreWrite<boolean> {
  return useFirestoreWrite((firestore, isBlocked) => {
    const reference = doc(firestore, 'users', userId, 'blockedUsers', blockedUserId);
    return isBlocked ? setDoc(reference, { id: blockedUserId }) : deleteDoc(reference);
  });
}

export function useRatings(toUserId: string): ListState<Rating> {
  return useLiveList(toUserId, (firestore) => buildRatingsQuery(firestore, toUserId), ratingSchema);
}

import {
  scanUsageSchema,
  userSchema,
  type ScanUsage,
  type Suggestion,
  type User,
} from '@shelfwyrm/types';
import { doc, setDoc, updateDoc } from 'firebase/firestore';
import { createId } from '@/lib/createId';
import type { QueryState } from '@/lib/queryState';
import { useFirestoreWrite, type FirestoreWrite } from './useFirestoreWrite';
import { usePersistedDocument } from './usePersistedDocument';

type UserChanges = Partial<Pick<User, 'displayName' | 'country' | 'shippingAddress'>>;

export function useUserDocument(userId: string): QueryState<User | null> {
  return usePersistedDocument(`users/${userId}`, userSchema);
}

export function useScanUsage(userId: string, month: string): QueryState<ScanUsage | null> {
  return usePersistedDocument(`users/${userId}/scanUsage/${month}`, scanUsageSchema);
}

export function useUpdateUser(userId: string): FirestoreWrite<UserChanges> {
  return useFirestoreWrite((firestore, changes) =>
    updateDoc(doc(firestore, 'users', userId), changes),
  );
}

export function useCreateSuggestion(userId: string): FirestoreWrite<Pick<Suggestion, 'text'>> {
  return useFirestoreWrite((firestore, { text }) => {
    const suggestion: Suggestion = { id: createId(), userId, text, createdAt: Date.now() };
    return setDoc(doc(firestore, 'suggestions', suggestion.id), suggestion);
  });
}

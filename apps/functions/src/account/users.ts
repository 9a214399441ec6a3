import { AppError, type PublicProfile, type User } from '@shelfwyrm/types';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { findDocument, getCollection, type Collection } from '../runtime/documents';

export function getUsers(firestore: Firestore): Collection<User> {
  return getCollection(firestore, 'users');
}

export function getPublicProfiles(firestore: Firestore): Collection<PublicProfile> {
  return getCollection(firestore, 'publicProfiles');
}

/** Reads a user whose profile exists and is not being deleted. */
export async function readActiveUser(
  firestore: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<User> {
  const user = await findDocument(getUsers(firestore).doc(userId), transaction);
  if (!user) throw new AppError('profile_missing', `Profile not found: userId=${userId}`);
  if (user.deletionStartedAt !== null) {
    throw new AppError('account_deleting', `Account deletion has started: userId=${userId}`);
  }
  return user;
}

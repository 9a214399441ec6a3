import type { User } from '@shelfwyrm/types';
import { restoreRetainedState } from '../deletion/restoreRetainedState';
import type { CallableHandler } from '../runtime/context';
import { findDocument } from '../runtime/documents';
import { runUnitOfWork } from '../runtime/unitOfWork';
import { selectPublicName } from './selectPublicName';
import { getPublicProfiles, getUsers } from './users';

export const createProfile: CallableHandler<'createProfile'> = (
  context,
  { displayName, country },
) =>
  runUnitOfWork(context, async (work) => {
    const { caller } = context;
    const { firestore, transaction, now } = work;
    const reference = getUsers(firestore).doc(caller.userId);
    const existingUser = await findDocument(reference, transaction);
    if (existingUser) return existingUser;

    const publicFields = {
      id: caller.userId,
      displayName,
      ratingAvg: 0,
      ratingCount: 0,
      createdAt: now,
    };
    const user: User = {
      ...publicFields,
      authSubject: caller.authSubject,
      country,
      shippingAddress: null,
      isPremium: false,
      premiumUntil: null,
      packScans: 0,
      payoutAccountId: null,
      suspended: await restoreRetainedState(context, work),
      deletionStartedAt: null,
    };
    transaction.create(reference, user);
    transaction.set(getPublicProfiles(firestore).doc(user.id), {
      ...publicFields,
      displayName: await selectPublicName(context, displayName),
      saleCount: 0,
      tradeCount: 0,
    });
    return user;
  });

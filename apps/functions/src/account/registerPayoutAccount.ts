import type { CallableHandler } from '../runtime/context';
import { getUsers, readActiveUser } from './users';

/** Needs no marketplace access: a seller who has moved or is suspended can still be owed a payout. */
export const registerPayoutAccount: CallableHandler<'registerPayoutAccount'> = async (
  context,
  { payoutAccountId },
) => {
  const user = await readActiveUser(context.firestore, context.caller.userId);
  await getUsers(context.firestore).doc(user.id).update({ payoutAccountId });
  return {};
};

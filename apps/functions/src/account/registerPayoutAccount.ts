import type { CallableHandler } from '../runtime/context';
import { readMarketplaceUser } from './marketplaceAccess';
import { getUsers } from './users';

export const registerPayoutAccount: CallableHandler<'registerPayoutAccount'> = async (
  context,
  { payoutAccountId },
) => {
  const user = await readMarketplaceUser(context, context.caller.userId);
  await getUsers(context.firestore).doc(user.id).update({ payoutAccountId });
  return {};
};

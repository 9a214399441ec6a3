import { canUseMarketplace } from '@shelfwyrm/logic';
import { AppError, type ShippingAddress, type User } from '@shelfwyrm/types';
import type { Reader } from '../runtime/documents';
import type { UnitOfWork } from '../runtime/unitOfWork';
import { assertValidUsAddress } from '../shipping/addresses';
import { readActiveUser } from './users';

/** A user who may list, offer and check out. */
export type Trader = User & { shippingAddress: ShippingAddress };

export async function readMarketplaceUser(
  { firestore, transaction }: Reader,
  userId: string,
): Promise<User> {
  const user = await readActiveUser(firestore, userId, transaction);
  if (!canUseMarketplace(user))
    throw new AppError('marketplace_unavailable', `User is outside the US: userId=${userId}`);
  if (user.suspended)
    throw new AppError('account_suspended', `User is suspended: userId=${userId}`);
  return user;
}

export async function readTrader(reader: Reader, userId: string): Promise<Trader> {
  const { shippingAddress, ...user } = await readMarketplaceUser(reader, userId);
  if (!shippingAddress)
    throw new AppError('address_required', `User has no shippingAddress: userId=${userId}`);
  await assertValidUsAddress(shippingAddress);
  return { ...user, shippingAddress };
}

/** Reads both parties of a deal. The error for the counterparty does not disclose its cause. */
export async function readParties(
  work: UnitOfWork,
  actorId: string,
  counterpartyId: string,
): Promise<{ actor: Trader; counterparty: Trader }> {
  const unavailableError = new AppError(
    'user_unavailable',
    `User is unavailable: userId=${counterpartyId}`,
  );
  const actor = await readTrader(work, actorId);
  const counterparty = await readTrader(work, counterpartyId).catch((error: unknown) => {
    throw error instanceof AppError ? unavailableError : error;
  });
  const blocks = await work.transaction.getAll(
    work.firestore.doc(`users/${actorId}/blockedUsers/${counterpartyId}`),
    work.firestore.doc(`users/${counterpartyId}/blockedUsers/${actorId}`),
  );
  if (blocks.some((block) => block.exists)) throw unavailableError;
  return { actor, counterparty };
}

export function assertPayoutAccount(user: User): void {
  if (user.payoutAccountId === null)
    throw new AppError('payout_account_required', `User has no payoutAccountId: userId=${user.id}`);
}

import { AppError } from '@shelfwyrm/types';
import { readActiveUser } from '../account/users';
import type { CallContext } from '../runtime/context';

export async function assertStaff({ firestore, caller }: CallContext): Promise<void> {
  if (!caller.isStaff || (await readActiveUser(firestore, caller.userId)).suspended) {
    throw new AppError('permission_denied', `Caller is not active staff: userId=${caller.userId}`);
  }
}

export function assertImpartial({ caller }: CallContext, partyIds: readonly string[]): void {
  if (partyIds.includes(caller.userId))
    throw new AppError('conflict_of_interest', `Caller is a party: userId=${caller.userId}`);
}

import { randomUUID } from 'node:crypto';
import { createAccount } from '../../dev/seed/createAccount';
import { serverDependencies } from './emulators';

export function createGoogleAccount(displayName = 'Test Collector') {
  return { id: randomUUID(), displayName };
}

/** Creates an account with a profile, without signing in. `fields` override its user document. */
export async function createTestAccount({ displayName, isStaff = false, ...fields } = {}) {
  const account = createGoogleAccount(displayName);
  await createAccount(serverDependencies, account, { isStaff, ...fields });
  return { account, userId: account.id, isStaff };
}

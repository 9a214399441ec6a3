import type { GoogleSignIn } from '@/platform/types';
import { createGoogleIdToken, TEST_ACCOUNTS } from '../../accounts';
import { showChoiceDialog } from './showChoiceDialog';

const ACCOUNTS_BY_LABEL = new Map(
  TEST_ACCOUNTS.map((account) => [`${account.role}: ${account.displayName}`, account]),
);

export const googleSignIn: GoogleSignIn = {
  async getIdToken() {
    const label = await showChoiceDialog('Choose a test login', [
      ...ACCOUNTS_BY_LABEL.keys(),
      'Refuse the sign-in',
    ]);
    if (label === undefined) return null;
    const account = ACCOUNTS_BY_LABEL.get(label);
    if (!account) throw new Error('Injected sign-in refusal');
    return createGoogleIdToken(account);
  },
  signOut: () => Promise.resolve(),
};

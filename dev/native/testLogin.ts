import { create } from 'zustand';
import type { GoogleSignIn } from '@/platform/types';
import { createGoogleIdToken, type GoogleAccount } from '../accounts';

interface TestLoginState {
  /** Set while a sign-in is pending. Passing `null` cancels it. */
  selectAccount: ((account: GoogleAccount | null) => void) | null;
}

export const useTestLoginStore = create<TestLoginState>(() => ({ selectAccount: null }));

export const testGoogleSignIn: GoogleSignIn = {
  getIdToken: () =>
    new Promise((resolve) => {
      useTestLoginStore.setState({
        selectAccount(account) {
          useTestLoginStore.setState({ selectAccount: null });
          resolve(account && createGoogleIdToken(account));
        },
      });
    }),
  signOut: () => Promise.resolve(),
};

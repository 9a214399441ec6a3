import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppError } from '@shelfwyrm/types';
import type { GoogleSignIn } from '../types';
import type { NativeConfig } from './config';

export function createGoogleSignIn(clientIds: NativeConfig['google']): GoogleSignIn {
  GoogleSignin.configure(clientIds);
  return {
    async getIdToken() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      if (response.data.idToken === null) {
        throw new AppError(
          'sign_in_failed',
          `Google returned no ID token: webClientId=${clientIds.webClientId}`,
        );
      }
      return response.data.idToken;
    },
    async signOut() {
      await GoogleSignin.signOut();
    },
  };
}

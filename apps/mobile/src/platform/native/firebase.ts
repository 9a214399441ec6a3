import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

/** Separate from the app's database, so clearing account data cannot remove the SDK's keys. */
const AUTH_DATABASE_NAME = 'shelfwyrm-auth';

export function initializeFirebase(config: {
  firebase: FirebaseOptions;
  functionsOrigin: string;
}): {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
} {
  const app = initializeApp(config.firebase);
  const persistence = getReactNativePersistence(createAsyncStorage(AUTH_DATABASE_NAME));
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, config.functionsOrigin),
  };
}

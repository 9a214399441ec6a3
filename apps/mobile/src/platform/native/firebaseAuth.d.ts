import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The react-native export condition provides this function, but the package's types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

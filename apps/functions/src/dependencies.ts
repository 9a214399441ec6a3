import type { Identification } from '@shelfwyrm/types';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface Clock {
  /** Resolves to the current time in milliseconds since the Unix epoch. */
  getTime: () => Promise<number>;
}

export interface ScanIdentifier {
  /** Rejects with `image_invalid` or `image_too_large` for a bad `image`. `signal` aborts at the deadline. */
  identifyImage: (
    image: Buffer,
    options: { userId: string; signal: AbortSignal },
  ) => Promise<Identification>;
}

/** Everything that an entry point supplies to `createFunctions`. */
export interface ServerDependencies {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  scanIdentifier: ScanIdentifier;
  scanTimeoutMs: number;
}

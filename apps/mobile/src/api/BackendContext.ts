import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import { createRequiredContext } from '@/lib/createRequiredContext';
import type { CallFunction } from './callableClient';
import type { MediaStore } from './mediaStore';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface Backend extends FirebaseServices {
  mediaStore: MediaStore;
  callFunction: CallFunction;
}

export const [BackendContext, useBackend] = createRequiredContext<Backend>('BackendContext');

import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { HOST, PROJECT_ID, type Ports } from './ports';

/** Returns an Admin SDK app that is connected to the emulators on `ports`. */
export function connectAdminApp(ports: Ports): App {
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  return getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
}

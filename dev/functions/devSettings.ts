import type { Clock } from '@shelfwyrm/functions/dependencies';
import {
  findDocument,
  getCollection,
  type Reference,
} from '@shelfwyrm/functions/runtime/documents';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { NO_SERVER_FAULTS, type ServerFaults } from '../control/devCommands';

// Each emulated function runs in its own process, so dev settings are shared through Firestore.

function getFaultsReference(firestore: Firestore, userId: string): Reference<ServerFaults> {
  return getCollection<ServerFaults>(firestore, `users/${userId}/devSettings`).doc('faults');
}

function getClockReference(firestore: Firestore): Reference<{ offsetMs: number }> {
  return getCollection<{ offsetMs: number }>(firestore, 'devSettings').doc('clock');
}

export async function readFaults(firestore: Firestore, userId: string): Promise<ServerFaults> {
  return { ...NO_SERVER_FAULTS, ...(await findDocument(getFaultsReference(firestore, userId))) };
}

export async function writeFaults(
  firestore: Firestore,
  userId: string,
  faults: Partial<ServerFaults>,
): Promise<void> {
  await getFaultsReference(firestore, userId).set(faults, { merge: true });
}

export async function advanceClock(firestore: Firestore, durationMs: number): Promise<void> {
  await getClockReference(firestore).set(
    { offsetMs: FieldValue.increment(durationMs) },
    { merge: true },
  );
}

export function createAdjustableClock(firestore: Firestore): Clock {
  return {
    getTime: async () =>
      ((await findDocument(getClockReference(firestore)))?.offsetMs ?? 0) + Date.now(),
  };
}

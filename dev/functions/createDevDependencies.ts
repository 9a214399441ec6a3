import { createBaseDependencies } from '@shelfwyrm/functions/createBaseDependencies';
import type { ServerDependencies } from '@shelfwyrm/functions/dependencies';
import type { App } from 'firebase-admin/app';
import { createAdjustableClock } from './devSettings';
import { injectScanFaults } from './scanFaults';
import { fakeReceiptVerifier } from '../fakes/fakeReceiptVerifier';

const SCAN_TIMEOUT_MS = 12_000;

export function createDevDependencies(app: App, catalogDirectory: string): ServerDependencies {
  const baseDependencies = createBaseDependencies(app, catalogDirectory);
  const { firestore } = baseDependencies;
  return {
    ...baseDependencies,
    clock: createAdjustableClock(firestore),
    scanIdentifier: injectScanFaults(baseDependencies.scanIdentifier, firestore),
    receiptVerifier: fakeReceiptVerifier,
    scanTimeoutMs: SCAN_TIMEOUT_MS,
  };
}

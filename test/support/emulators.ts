import { CATALOG_DIRECTORY } from '../../apps/functions/scripts/bundleFunctions';
import { connectAdminApp } from '../../dev/emulators/adminApp';
import { readPortOffset, TEST_PORT_OFFSET } from '../../dev/emulators/portOffset';
import { getFunctionsOrigin, getPorts } from '../../dev/emulators/ports';
import { createDevDependencies } from '../../dev/functions/createDevDependencies';

export const ports = getPorts(readPortOffset(TEST_PORT_OFFSET));
export const functionsOrigin = getFunctionsOrigin(ports);

/** The dependencies of the emulated functions, for calling a handler in the test's own process. */
export const serverDependencies = createDevDependencies(connectAdminApp(ports), CATALOG_DIRECTORY);
export const { firestore: adminFirestore, auth: adminAuth } = serverDependencies;

export async function readAdminDocument(path) {
  return (await adminFirestore.doc(path).get()).data();
}

/** Returns the context that a handler receives when `user` calls it. */
export function createCallContext(user, overrides = {}) {
  const caller = { userId: user.userId, authSubject: user.account.id, isStaff: user.isStaff };
  return { ...serverDependencies, now: Date.now(), caller, ...overrides };
}

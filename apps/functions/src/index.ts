import { fileURLToPath } from 'node:url';
import { initializeApp } from 'firebase-admin/app';
import { createBaseDependencies } from './createBaseDependencies';
import { createFunctions } from './createFunctions';

// The build copies the catalog beside the bundle.
const catalogDirectory = fileURLToPath(new URL('catalog', import.meta.url));

export default createFunctions({
  ...createBaseDependencies(initializeApp(), catalogDirectory),
  receiptVerifier: null,
});

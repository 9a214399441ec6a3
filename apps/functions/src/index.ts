import { fileURLToPath } from 'node:url';
import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { createBaseDependencies } from './createBaseDependencies';
import { createFunctions } from './createFunctions';
import { operatorSettings, SECRETS } from './operatorSettings';

// The build copies the catalog beside the bundle.
const catalogDirectory = fileURLToPath(new URL('catalog', import.meta.url));

setGlobalOptions({ secrets: SECRETS });

export default createFunctions({
  ...createBaseDependencies(initializeApp(), catalogDirectory),
  ...operatorSettings,
  receiptVerifier: null,
  paymentGateway: null,
});

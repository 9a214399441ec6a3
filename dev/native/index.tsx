import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import type { AppDependencies } from '@/AppDependencies';
import { createHttpMediaStore } from '@/api/httpMediaStore';
import { createDeviceAdapters } from '@/platform/native/createNativePlatform';
import { initializeFirebase } from '@/platform/native/firebase';
import { sendHttpRequest } from '@/platform/native/httpTransport';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '../emulators/connectEmulators';
import { getFunctionsOrigin, getPorts } from '../emulators/ports';
import { testGoogleSignIn } from './testLogin';
import { TestLoginChooser } from './TestLoginChooser';
import { createFakeBilling } from '../fakes/fakeBilling';
import { showChoiceDialog } from './showChoiceDialog';
import { createFakePaymentCollector } from '../fakes/fakePaymentCollector';

const ports = getPorts(0);
const functionsOrigin = getFunctionsOrigin(ports);
const firebase = initializeFirebase({ firebase: EMULATOR_FIREBASE_OPTIONS, functionsOrigin });
connectEmulators(firebase, ports);

const deviceAdapters = createDeviceAdapters();
const dependencies: AppDependencies = {
  platform: {
    ...deviceAdapters,
    googleSignIn: testGoogleSignIn,
    paymentCollector: createFakePaymentCollector(showChoiceDialog),
    billing: createFakeBilling(deviceAdapters.storage, showChoiceDialog),
  },
  firebase,
  mediaStore: createHttpMediaStore({
    mediaUrl: `${functionsOrigin}/media`,
    auth: firebase.auth,
    transport: sendHttpRequest,
  }),
};

registerRootComponent(() => (
  <>
    <App dependencies={dependencies} />
    <TestLoginChooser />
  </>
));

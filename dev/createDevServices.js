import { browserLocalPersistence, connectAuthEmulator, getReactNativePersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectFirestoreLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createBackendServices } from '../src/services/backend';
import { createFirebase } from '../src/services/firebase';
import { createFakeMediaStore } from './fakes/app/mediaStore';
import { createFakePaymentGateway } from './fakes/app/paymentGateway';
import { createProviderClient } from './fakes/app/providerClient';
import { createFakePushService } from './fakes/app/pushService';
import { getFunctionUrl } from './profiles';

const consoleCrashReporter = { setUser() {}, reportError: (error) => console.error(error) };

/** Connects the real Firebase services to the emulators, and hands in fakes for the three providers. */
export function createDevServices({ profile, host, deviceServices, appName }) {
  const { projectId, ports } = profile;
  // Only Firebase's React Native build exports getReactNativePersistence.
  const persistence =
    deviceServices.platform === 'web'
      ? browserLocalPersistence
      : getReactNativePersistence(deviceServices.asyncStorage);
  const firebase = createFirebase({ config: { projectId, apiKey: 'emulator' }, persistence, appName });
  for (const auth of [firebase.auth, firebase.confirmationAuth]) {
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  }
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFirestoreLiteEmulator(firebase.firestoreLite, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);

  const providerClient = createProviderClient(getFunctionUrl(profile, 'fakeProviders', host));
  return {
    ...createBackendServices(firebase),
    ...deviceServices,
    crashReporter: consoleCrashReporter,
    mediaStore: createFakeMediaStore(providerClient, deviceServices),
    paymentGateway: createFakePaymentGateway(providerClient),
    pushService: createFakePushService(providerClient, deviceServices),
  };
}

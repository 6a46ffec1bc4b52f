import { getApp } from 'firebase/app';
import { getAuth, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { LOOPBACK_HOST } from '../../dev/profiles';
import { AppError } from '../../functions/domain/errors';
import { FUNCTIONS_REGION } from '../../functions/domain/region';
import { readEnvironment } from '../../src/config/environment';
import { createProductionServices } from '../../src/services/productionServices';
import { expectText, findControl, pressControl } from '../support/app/controls';
import { sendRequest, submitSignIn, waitForHome } from '../support/app/flows';
import { launchApp } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { phone } from '../support/app/phone';
import { PDF_BYTES } from '../support/files';

/** Runs the production entry's services, with no media or payment provider, against the emulators. */
async function openProductionHome(overrideServices = () => ({})) {
  const { projectId, ports } = manager.profile;
  const crashReporter = { setUser() {}, reportError: console.error };
  const services = createProductionServices({
    firebaseConfig: { projectId, apiKey: 'emulator' },
    crashReporter,
  });
  connectAuthEmulator(getAuth(), `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(), LOOPBACK_HOST, ports.firestore);
  liteSdk.connectFirestoreEmulator(liteSdk.getFirestore(), LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(getFunctions(getApp(), FUNCTIONS_REGION), LOOPBACK_HOST, ports.functions);
  const tenant = await manager.createTenant();
  launchApp({ ...services, ...overrideServices(services) });
  await submitSignIn(tenant);
  await waitForHome();
  return tenant;
}

test('missing settings are named', () => {
  expect(readEnvironment).toThrow(/EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_PROJECT_ID/);
});

test('a request explains that photos are unavailable, and sends without them', async () => {
  await openProductionHome();
  await sendRequest({ photoCount: 1 });
  await expectText(/^Photo uploads aren’t available yet/);
  await pressControl('Remove photo 1');
  expect(await findControl('Cancel request')).toBeOnTheScreen();
});

test('adding a payment method explains that paying is unavailable', async () => {
  await manager.addCharge(await openProductionHome());
  await pressControl('Pay $1,200.00');
  await pressControl('Add a card');
  await expectText(/^Paying in the app isn’t available yet/);
});

test('the viewer explains that files are unavailable', async () => {
  await manager.shareDocument(await openProductionHome(), { title: 'Lease', bytes: PDF_BYTES });
  await pressControl('Documents');
  await pressControl('Lease');
  await expectText('Files aren’t available yet');
});

test('the device’s own push token is registered', async () => {
  phone.notificationPermission = { granted: true };
  const { uid } = await openProductionHome();
  expect(await waitForRecords('deviceTokens', { tenantId: uid })).toMatchObject([{ token: phone.address }]);
});

test('Account explains that alerts are unavailable when the server has no push provider', async () => {
  phone.notificationPermission = { granted: true };
  await openProductionHome(({ callFunction }) => ({
    callFunction: (name, input) =>
      name === 'registerDeviceToken'
        ? Promise.reject(new AppError('provider-not-configured'))
        : callFunction(name, input),
  }));
  await pressControl('Account');
  await expectText('Lock-screen alerts aren’t available');
});

import { render, waitFor } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { createDevServices } from '../../../dev/createDevServices';
import { GatewaySheets } from '../../../dev/fakes/app/GatewaySheets';
import { LOOPBACK_HOST } from '../../../dev/profiles';
import App from '../../../src/App';
import { createDeviceServices } from '../../../src/services/device/deviceServices';
import { manager } from './manager';

let runningApp = null;
let isLiveByQueryKey = new Map();

/** Records which watched queries have had a server snapshot, for `waitForSync`. */
function trackQueries(database) {
  isLiveByQueryKey = new Map();
  const isLiveByKey = isLiveByQueryKey;
  function watchQuery(query, listener) {
    isLiveByKey.set(query.key, false);
    const unsubscribe = database.watchQuery(query, {
      ...listener,
      onData(...parameters) {
        isLiveByKey.set(query.key, true);
        listener.onData(...parameters);
      },
    });
    return () => {
      isLiveByKey.delete(query.key);
      unsubscribe();
    };
  }
  return { ...database, watchQuery };
}

export function createTestServices() {
  return createDevServices({
    profile: manager.profile,
    host: LOOPBACK_HOST,
    deviceServices: createDeviceServices(),
  });
}

export function launchApp(services = createTestServices()) {
  // A killed app reports nothing, but here its unfinished work goes on and meets a deleted Firebase app.
  const reportError = (error) => runningApp === app && services.crashReporter.reportError(error);
  const crashReporter = { ...services.crashReporter, reportError };
  const app = render(
    <App services={{ ...services, crashReporter, database: trackQueries(services.database) }}>
      {services.paymentGateway.sheetStore && <GatewaySheets />}
    </App>,
  );
  runningApp = app;
}

/** Kills the app. Its storage, files and sign-in stay on the phone. */
export async function quitApp() {
  runningApp?.unmount();
  runningApp = null;
  await Promise.all(getApps().map(deleteApp));
}

export async function restartApp(getServices = createTestServices) {
  await quitApp();
  launchApp(getServices());
}

/** The Firestore emulator loses a write that races a listener's registration, so tests wait before they write. */
export function waitForSync() {
  return waitFor(() => expect([...new Set(isLiveByQueryKey.values())]).toEqual([true]));
}

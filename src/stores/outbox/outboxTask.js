import { createApi } from '../../services/api';
import { createErrorReporter } from '../../services/errorReporter';
import { createLocalStore } from '../../services/localStore';
import { applyTimeout } from '../../services/timeout';
import { createLanguageStore } from '../languageStore';
import { createSessionStorage } from '../session/sessionStorage';
import { createTenantStores } from '../tenantStores';
import { createOutboxScheduler } from './outboxScheduler';

// Longer than one upload's timeout, and shorter than Android's 10-minute limit for a worker.
const TASK_TIMEOUT_MS = 240_000;

// The outbox's storage has one writer in a process: the mounted app, or else one headless run.
let runInApp = null;
let headlessController = null;

/** Aborts any headless run, and routes the task to `runTask` until the returned function is called. */
export function claimOutboxTask(runTask) {
  headlessController?.abort();
  runInApp = runTask;
  return () => {
    if (runInApp === runTask) runInApp = null;
  };
}

/** Resolves to the user that Firebase Auth restores, or null. */
function getRestoredUser(authentication) {
  return new Promise((resolve) => {
    const unsubscribe = authentication.subscribe((user) => {
      unsubscribe();
      resolve(user);
    });
  });
}

/** Starts only the outbox, so it opens no query listener and never changes the session. Writes nothing after `signal` aborts. */
async function runHeadless(services, reportError, signal) {
  const localStore = createLocalStore(services.asyncStorage);
  const [{ isOnline }, authUser] = await Promise.all([
    services.connectivity.fetchNetwork(),
    getRestoredUser(services.authentication),
    localStore.load(),
  ]);
  if (signal.aborted || !isOnline) return;
  const languageStore = createLanguageStore({ services, localStore, reportError });
  languageStore.restoreChoice();
  const scheduler = createOutboxScheduler({ services, localStore, reportError });
  const uid = createSessionStorage({ services, localStore, reportError }).getSession()?.user.uid;
  if (!uid) return scheduler.update(null, { isForeground: false });

  const api = createApi(services, reportError);
  const tenantStores = createTenantStores({
    uid,
    services,
    api,
    reportError,
    localStore,
    languageStore,
    isOnline: () => true,
  });
  signal.addEventListener('abort', tenantStores.stop);
  if (authUser?.uid !== uid) return scheduler.reportAllFailed(tenantStores);

  // An app that was unmounted while offline has left Firestore's network disabled.
  services.database.reconnect();
  await tenantStores.outbox.start();
  tenantStores.stop();
  if (!signal.aborted) await scheduler.update(tenantStores, { isForeground: false });
}

/** Defines the background task that sends the outbox. Each entry calls it at module scope. */
export function defineOutboxTask(services) {
  const reportError = createErrorReporter(services.crashReporter);
  services.backgroundTask.define(async () => {
    const controller = new AbortController();
    headlessController?.abort();
    headlessController = controller;
    try {
      const run = runInApp ? runInApp() : runHeadless(services, reportError, controller.signal);
      await applyTimeout(run, TASK_TIMEOUT_MS);
      return true;
    } catch (error) {
      reportError(error);
      return false;
    } finally {
      controller.abort();
    }
  });
}

import { createRecordExports } from '../services/recordExports';
import { createUserFiles } from '../services/userFiles';
import { createCheckoutStore } from './checkoutStore';
import { createDraftStore } from './draftStore';
import { createOutboxStore } from './outbox/outboxStore';
import { createPushStore } from './pushStore';
import { createQueryStore, isServerUnreachable } from './queryStore';
import { createUserStorage } from './userStorage';

/** Creates the stores of one signed-in tenant. They read the phone at once and use the network after `start`. */
export function createTenantStores({ uid, services, localStore, isOnline, onAccessDenied }) {
  const getStorage = (area) => createUserStorage(localStore, uid, area);
  const userFiles = createUserFiles(services, uid);
  let isStarted = false;

  async function callFunction(name, input) {
    try {
      return await services.callFunction(name, input);
    } catch (error) {
      if (error.code === 'access-denied') onAccessDenied();
      throw error;
    }
  }

  const { database, getCurrentTime } = services;
  const queries = createQueryStore({
    database,
    getCurrentTime,
    storage: getStorage('cache'),
    onAccessDenied,
  });
  const outbox = createOutboxStore({
    uid,
    services,
    storage: getStorage('outbox'),
    userFiles,
    isOnline,
    onAccessDenied,
  });
  const queuedIds = outbox.getState().items.map((item) => item.id);
  const drafts = createDraftStore({ services, storage: getStorage('drafts'), userFiles, queuedIds });
  const checkout = createCheckoutStore({ services, storage: getStorage('payments'), callFunction });
  const push = createPushStore({ services, callFunction });

  /** Resumes whatever is waiting. Runs on reconnection, on return to the foreground and on pull to refresh. */
  async function retryPendingOperations() {
    if (!isStarted) return;
    queries.retryFailedQueries();
    await Promise.all([outbox.sendQueuedItems(), checkout.checkUnknownPayments(), push.refreshPermission()]);
  }

  // With a weak signal the phone never reports a disconnection, so only Firestore shows that the server is back.
  queries.subscribe((state, previousState) => {
    if (isServerUnreachable(previousState, uid) && !isServerUnreachable(state, uid)) retryPendingOperations();
  });

  return {
    retryPendingOperations,
    uid,
    callFunction,
    userFiles,
    recordExports: createRecordExports(services, userFiles),
    queries,
    outbox,
    drafts,
    checkout,
    push,

    start() {
      isStarted = true;
      queries.start();
      outbox.start();
      checkout.checkUnknownPayments();
      push.start();
    },

    stop() {
      isStarted = false;
      queries.stop();
      outbox.stop();
    },
  };
}

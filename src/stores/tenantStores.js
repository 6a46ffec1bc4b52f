import { createDownloads } from '../services/downloads';
import { createPinnedFiles } from '../services/pinnedFiles';
import { createRecordExports } from '../services/recordExports';
import { createUserFiles } from '../services/userFiles';
import { createCheckoutStore } from './checkoutStore';
import { createDraftStore } from './draftStore';
import { createInboxStore } from './inboxStore';
import { createLanguageSync } from './languageSync';
import { createLeaseFileStore } from './leaseFileStore';
import { createMessageReceiptStore } from './messageReceiptStore';
import { createOutboxStore } from './outbox/outboxStore';
import { createPushStore } from './pushStore';
import { createQueryStore } from './queries/queryStore';
import { isServerUnreachable } from './queries/selectors';
import { createReportSuggestionStore } from './reportSuggestionStore';
import { createTimeZoneStore } from './timeZoneStore';
import { createUserStorage } from './userStorage';

/** @typedef {ReturnType<typeof createTenantStores>} TenantStores */

/** Creates the stores of one signed-in tenant. They load persisted state at once and use the network after `start`. */
export function createTenantStores({
  uid,
  services,
  api,
  reportError,
  localStore,
  languageStore,
  isOnline,
  onAccessDenied,
}) {
  const getStorage = (area) => createUserStorage(localStore, uid, area);
  const { database, files, mediaStore, getCurrentTime } = services;
  const downloads = createDownloads({
    uid,
    files,
    mediaStore,
    reportError,
    storage: getStorage('downloads'),
  });
  const userFiles = createUserFiles(services, uid, downloads);
  userFiles.removeExports().catch(reportError);
  let isStarted = false;

  const queries = createQueryStore({
    database,
    getCurrentTime,
    downloads,
    reportError,
    storage: getStorage('cache'),
    onAccessDenied,
  });
  const outbox = createOutboxStore({
    uid,
    services,
    api,
    reportError,
    storage: getStorage('outbox'),
    userFiles,
    isOnline,
  });
  const queuedIds = outbox.getState().items.map((item) => item.id);
  const drafts = createDraftStore({ services, storage: getStorage('drafts'), userFiles, queuedIds });
  const checkout = createCheckoutStore({ services, api, reportError, storage: getStorage('payments') });
  const timeZones = createTimeZoneStore({ api, getCurrentTime, storage: getStorage('time-zones') });
  const inbox = createInboxStore({ uid, api, queries, reportError, storage: getStorage('inbox') });
  const messageReceipts = createMessageReceiptStore({
    api,
    reportError,
    isOnline,
    storage: getStorage('message-receipts'),
  });
  const pinnedFiles = createPinnedFiles({ files, uid, downloads });
  const leaseFiles = createLeaseFileStore({ uid, queries, pinnedFiles, reportError });
  const reportSuggestions = createReportSuggestionStore({
    api,
    reportError,
    isOnline,
    storage: getStorage('report-suggestions'),
  });
  const languageSync = createLanguageSync({ uid, api, queries, languageStore });
  const push = createPushStore({ services, api, reportError });

  /** Resumes whatever is waiting. Runs on reconnection, on return to the foreground and on pull to refresh. */
  async function retryPendingOperations() {
    if (!isStarted) return;
    queries.retryFailedQueries();
    leaseFiles.syncFiles();
    languageSync.reportPhoneLanguage();
    await Promise.all([
      outbox.sendQueuedItems(),
      checkout.checkUnknownPayments(),
      inbox.sendReadThrough(),
      messageReceipts.sendReceipts(),
      reportSuggestions.sendDismissals(),
      push.refreshPermission(),
      timeZones.refreshOffsets(),
    ]);
  }

  // With a weak signal the phone never reports a disconnection, so only Firestore shows that the server is back.
  queries.subscribe((state, previousState) => {
    if (isServerUnreachable(previousState, uid) && !isServerUnreachable(state, uid)) retryPendingOperations();
  });

  return {
    retryPendingOperations,
    uid,
    reportError,
    timeZones,
    userFiles,
    pinnedFiles,
    leaseFiles,
    recordExports: createRecordExports(services, userFiles, reportError),
    queries,
    outbox,
    drafts,
    checkout,
    inbox,
    messageReceipts,
    reportSuggestions,
    push,

    start() {
      isStarted = true;
      queries.start();
      outbox.start();
      checkout.start();
      inbox.start();
      messageReceipts.sendReceipts();
      reportSuggestions.start();
      push.start();
      timeZones.start();
      leaseFiles.start();
      languageSync.start();
    },

    stop() {
      isStarted = false;
      languageSync.stop();
      leaseFiles.stop();
      queries.stop();
      downloads.stop();
      outbox.stop();
      checkout.stop();
      reportSuggestions.stop();
      timeZones.stop();
    },
  };
}

import * as sdk from 'firebase/firestore';
import * as liteSdk from 'firebase/firestore/lite';
import { parseRecord } from '../../functions/domain/records';
import { buildListQuery } from './listQuery';
import { runLiteRequest } from './liteRequest';
import { getUnreadNotificationsThroughQuery } from './queries';
import { applyTimeout } from './timeout';

function toRecord(collectionName, snapshot) {
  const data = snapshot.data({ serverTimestamps: 'estimate' });
  return parseRecord(collectionName, { ...data, id: snapshot.id });
}

/** A create that the server has not confirmed belongs to the outbox, not to a query's result. */
const isConfirmed = (snapshot) =>
  snapshot.exists() && !(snapshot.metadata.hasPendingWrites && snapshot.get('createdAt') === null);

function toResult({ collectionName, documentId }, snapshot) {
  if (documentId) return isConfirmed(snapshot) ? toRecord(collectionName, snapshot) : null;
  return snapshot.docs.filter(isConfirmed).map((document) => toRecord(collectionName, document));
}

export function createDatabase(firestore, firestoreLite) {
  function toReference(query) {
    if (query.documentId) return sdk.doc(firestore, query.collectionName, query.documentId);
    return buildListQuery(sdk, firestore, query);
  }

  const readFromServer = (path) => applyTimeout(sdk.getDocFromServer(sdk.doc(firestore, path)));

  /** A write that timed out is still in the SDK's queue, so this waits for its outcome before it answers. */
  async function isOnServer(path) {
    const snapshot = await readFromServer(path);
    if (!snapshot.metadata.hasPendingWrites) return snapshot.exists();
    await applyTimeout(sdk.waitForPendingWrites(firestore));
    return isConfirmed(await readFromServer(path));
  }

  /** Creates the document unless an earlier attempt did. Resolves only after the server has it. */
  async function createOnce(path, data) {
    try {
      await applyTimeout(sdk.setDoc(sdk.doc(firestore, path), { ...data, createdAt: sdk.serverTimestamp() }));
    } catch (error) {
      // The rules deny a second create, so a denial can mean that an earlier attempt has just arrived.
      if (error.code !== 'permission-denied' || !(await isOnServer(path))) throw error;
    }
  }

  return {
    /** On React Native the SDK cannot see connectivity, and would wait out a backoff of up to a minute. */
    setOnline: (isOnline) => (isOnline ? sdk.enableNetwork(firestore) : sdk.disableNetwork(firestore)),

    /** Replaces the SDK's streams, whose sockets die silently with their network. The SDK runs both calls in order. */
    reconnect: () => Promise.all([sdk.disableNetwork(firestore), sdk.enableNetwork(firestore)]),

    /**
     * Calls `onData(data, rowCount)`, where `rowCount` includes unconfirmed creates, which count toward the limit.
     * Offline, the SDK emits empty or stale `fromCache` snapshots. Those call `onUnreachable` instead.
     */
    watchQuery: (query, { onData, onUnreachable, onError }) =>
      sdk.onSnapshot(
        toReference(query),
        { includeMetadataChanges: true },
        (snapshot) =>
          snapshot.metadata.fromCache ? onUnreachable() : onData(toResult(query, snapshot), snapshot.size),
        onError,
      ),

    hasRequest: (id) => isOnServer(`maintenanceRequests/${id}`),
    hasMessage: (requestId, id) => isOnServer(`maintenanceRequests/${requestId}/messages/${id}`),
    hasConditionReport: (id) => isOnServer(`conditionReports/${id}`),
    hasTenancyEnded: async (id) => (await readFromServer(`tenancies/${id}`)).get('status') === 'ended',

    createRequest: (id, fields) =>
      createOnce(`maintenanceRequests/${id}`, {
        ...fields,
        clientDraftId: id,
        status: 'reported',
        scheduledFor: null,
        updatedAt: sdk.serverTimestamp(),
      }),

    createMessage: (id, fields) =>
      createOnce(`maintenanceRequests/${fields.requestId}/messages/${id}`, {
        ...fields,
        senderRole: 'tenant',
        readAt: null,
      }),

    /** Lite sends one request. The full SDK would queue a failed write and send it after the edit was discarded. */
    updateProfile: (uid, changes) =>
      runLiteRequest(liteSdk.updateDoc(liteSdk.doc(firestoreLite, 'tenants', uid), changes)),

    /** The full SDK applies the write to its listeners at once, so a switch always shows what will be stored. */
    setPushEnabled: (uid, kind, isEnabled) =>
      applyTimeout(
        sdk.updateDoc(sdk.doc(firestore, 'tenants', uid), { [`notificationPreferences.${kind}`]: isEnabled }),
      ),

    setProfileLanguage: (uid, changes) => sdk.updateDoc(sdk.doc(firestore, 'tenants', uid), changes),

    markNotificationRead: (id) =>
      sdk.updateDoc(sdk.doc(firestore, 'notifications', id), { readAt: sdk.serverTimestamp() }),

    async markNotificationsReadThrough(uid, time) {
      const query = buildListQuery(liteSdk, firestoreLite, getUnreadNotificationsThroughQuery(uid, time));
      let page;
      do {
        page = await runLiteRequest(liteSdk.getDocs(query));
        const batch = liteSdk.writeBatch(firestoreLite);
        page.forEach(({ ref }) => batch.update(ref, { readAt: liteSdk.serverTimestamp() }));
        await runLiteRequest(batch.commit());
      } while (!page.empty);
    },
  };
}

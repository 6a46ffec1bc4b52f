import { createStore } from 'zustand/vanilla';
import { getUnreadNotificationsQuery } from '../services/queries';
import { isConnectionFailure } from '../utils/errors';
import { selectQueryData } from './queries/selectors';

const ID_PREFIX = 'id:';
const READ_THROUGH_KEY = 'read-through';

/** Whether `notification` is read on the server, or by a write of this phone that may still be pending. */
export const isNotificationRead = ({ readIds, readThrough }, notification) =>
  Boolean(notification.readAt) || readIds.has(notification.id) || notification.createdAt <= readThrough;

/**
 * Holds the notifications that the tenant has read on this phone: `readIds`, and every row created at or
 * before `readThrough`. Each mark applies at once, and stays in `storage` until the server has answered.
 */
export function createInboxStore({ uid, api, queries, storage, reportError }) {
  const storedValues = new Map(storage.list());
  const storedIds = [...storedValues.keys()]
    .filter((name) => name.startsWith(ID_PREFIX))
    .map((name) => name.slice(ID_PREFIX.length));
  const store = createStore(() => ({
    readIds: new Set(storedIds),
    readThrough: storedValues.get(READ_THROUGH_KEY) ?? -1,
  }));

  // One write for each row, because a deleted row would fail a whole batch.
  async function sendRead(id) {
    await api.markNotificationRead(id).catch(reportError);
    await storage.remove(ID_PREFIX + id).catch(reportError);
  }

  async function sendReadThrough() {
    const getStoredTime = () => new Map(storage.list()).get(READ_THROUGH_KEY);
    const time = getStoredTime();
    if (time === undefined) return;
    try {
      await api.markNotificationsReadThrough(uid, time);
    } catch (error) {
      if (isConnectionFailure(error)) return;
    }
    if (getStoredTime() === time) await storage.remove(READ_THROUGH_KEY).catch(reportError);
  }

  function markRead(notifications) {
    const state = store.getState();
    const ids = notifications.filter((row) => !isNotificationRead(state, row)).map(({ id }) => id);
    if (ids.length === 0) return;
    store.setState({ readIds: new Set([...state.readIds, ...ids]) });
    for (const id of ids) {
      storage.set(ID_PREFIX + id, true).catch(reportError);
      sendRead(id);
    }
  }

  return {
    ...store,
    markRead,
    sendReadThrough,

    /** Marks the unread query's page by id, and the rows beyond its limit by time. */
    async markAllRead() {
      const query = getUnreadNotificationsQuery(uid);
      const notifications = selectQueryData(queries.getState(), query) ?? [];
      const hasMore = queries.getState().results.get(query.key)?.hasMore;
      const oldestRow = notifications.slice(0, query.limit).at(-1);
      markRead(notifications);
      if (!hasMore || !oldestRow) return;
      const readThrough = Math.max(store.getState().readThrough, oldestRow.createdAt);
      store.setState({ readThrough });
      await storage.setDurably(READ_THROUGH_KEY, readThrough);
      sendReadThrough();
    },

    start() {
      storedIds.splice(0).forEach(sendRead);
      sendReadThrough();
    },
  };
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useApi, useDevice, useTenancy, useTenantStores } from '../context/AppContext';
import { getUnreadNotificationsQuery } from '../services/queries';
import { selectQueryData } from '../stores/queries/selectors';

const selectUnread = (state, uid) => selectQueryData(state, getUnreadNotificationsQuery(uid));

function filterNotifications(notifications = [], tenancyId, predicate) {
  return notifications.filter(
    (notification) => notification.tenancyId === tenancyId && predicate(notification),
  );
}

/** Counts the unread notifications of all the tenant's homes. */
export function useTotalUnreadCount() {
  const { queries, uid } = useTenantStores();
  return useStore(queries, (state) => selectUnread(state, uid)?.length ?? 0);
}

/** Counts this home's unread notifications that match `predicate`. */
export function useUnreadCount(predicate) {
  const { queries, uid } = useTenantStores();
  const tenancyId = useTenancy().id;
  return useStore(
    queries,
    (state) => filterNotifications(selectUnread(state, uid), tenancyId, predicate).length,
  );
}

/**
 * Marks this home's matching notifications as read while the screen is focused and the app is in the
 * foreground. It subscribes outside rendering, so a notification does not render the screen again.
 */
export function useMarkRead(predicate) {
  const api = useApi();
  const { queries, uid } = useTenantStores();
  const tenancyId = useTenancy().id;
  const isFocused = useIsFocused();
  const isForeground = useDevice((state) => state.isForeground);

  const markRead = useEffectEvent((notifications) => {
    const ids = filterNotifications(notifications, tenancyId, predicate).map(({ id }) => id);
    // A failed write leaves the notifications unread, and the next visit marks them.
    if (ids.length > 0) api.markNotificationsRead(ids).catch(() => {});
  });

  useEffect(() => {
    if (!isFocused || !isForeground) return undefined;
    markRead(selectUnread(queries.getState(), uid));
    return queries.subscribe((state, previousState) => {
      const notifications = selectUnread(state, uid);
      if (!shallow(notifications, selectUnread(previousState, uid))) markRead(notifications);
    });
  }, [queries, uid, tenancyId, isFocused, isForeground]);
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDevice, useTenancy, useTenantStores } from '../context/AppContext';
import { getUnreadNotificationsQuery } from '../services/queries';
import { isNotificationRead } from '../stores/inboxStore';
import { selectQueryData } from '../stores/queries/selectors';
import { useFocusedStore } from './useFocusedStore';

/** @param {import('../stores/tenantStores').TenantStores} stores */
export function listUnreadNotifications({ queries, inbox, uid }) {
  const notifications = selectQueryData(queries.getState(), getUnreadNotificationsQuery(uid)) ?? [];
  return notifications.filter((notification) => !isNotificationRead(inbox.getState(), notification));
}

function useMatchCount(predicate) {
  const stores = useTenantStores();
  const countMatches = () => listUnreadNotifications(stores).filter(predicate).length;
  return useFocusedStore(countMatches, stores.queries, stores.inbox);
}

/** Counts the unread notifications of all the tenant's homes. */
export const useTotalUnreadCount = () => useMatchCount(() => true);

/** Counts this home's unread notifications that match `predicate`. */
export function useUnreadCount(predicate) {
  const tenancyId = useTenancy().id;
  return useMatchCount((notification) => notification.tenancyId === tenancyId && predicate(notification));
}

/** Whether the screen is focused and the app is in the foreground. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  return useDevice((state) => state.isForeground) && isFocused;
}

/**
 * Marks this home's matching notifications as read while the screen is visible. It subscribes outside
 * rendering, so a notification does not render the screen again.
 */
export function useMarkRead(predicate, { isEnabled = true } = {}) {
  const stores = useTenantStores();
  const tenancyId = useTenancy().id;
  const isActive = useIsScreenVisible() && isEnabled;

  const markMatches = useEffectEvent(() =>
    stores.inbox.markRead(
      listUnreadNotifications(stores).filter((row) => row.tenancyId === tenancyId && predicate(row)),
    ),
  );

  useEffect(() => {
    if (!isActive) return undefined;
    markMatches();
    return stores.queries.subscribe(() => markMatches());
  }, [stores, tenancyId, isActive]);
}

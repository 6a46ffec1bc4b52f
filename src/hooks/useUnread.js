import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useDevice, useServices, useTenancy, useTenantStores } from '../context/AppContext';
import { getUnreadNotificationsQuery } from '../services/queries';

/** Returns the ids of this home's unread notifications that match, joined so that the value is comparable. */
function useUnreadIds(predicate) {
  const { queries, uid } = useTenantStores();
  const tenancy = useTenancy();
  const { key } = getUnreadNotificationsQuery(uid);
  return useStore(queries, ({ entries }) =>
    (entries[key]?.data ?? [])
      .filter((notification) =>
        predicate ? notification.tenancyId === tenancy.id && predicate(notification) : true,
      )
      .map((notification) => notification.id)
      .join('/'),
  );
}

const splitIds = (joinedIds) => (joinedIds ? joinedIds.split('/') : []);

/** Counts this home's unread notifications that match `predicate`, or all of the tenant's if it is omitted. */
export const useUnreadCount = (predicate) => splitIds(useUnreadIds(predicate)).length;

/** Marks matching notifications as read while their screen is focused and the app is in the foreground. */
export function useMarkRead(predicate) {
  const { database } = useServices();
  const joinedIds = useUnreadIds(predicate);
  const isFocused = useIsFocused();
  const isForeground = useDevice((state) => state.isForeground);
  useEffect(() => {
    // A failed write leaves the notifications unread, and the next visit marks them.
    if (isFocused && isForeground && joinedIds) {
      Promise.allSettled([database.markNotificationsRead(splitIds(joinedIds))]);
    }
  }, [database, joinedIds, isFocused, isForeground]);
}

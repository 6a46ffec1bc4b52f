import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice, useTenantStores } from '../../context/AppContext';
import { useIsOffline } from '../../hooks/useIsOffline';

/** Tells the manager that their messages were seen, while the thread is focused and the app is in the foreground. */
export function useReadReceipts(requestId, messages) {
  const { callFunction } = useTenantStores();
  const isFocused = useIsFocused();
  const isForeground = useDevice((state) => state.isForeground);
  const isOffline = useIsOffline();
  const unreadId = messages.find((message) => message.senderRole === 'manager' && !message.readAt)?.id;
  useEffect(() => {
    // A failed call leaves the messages unread, and the next visit marks them.
    if (unreadId && isFocused && isForeground && !isOffline) {
      Promise.allSettled([callFunction('markThreadRead', { requestId })]);
    }
  }, [callFunction, requestId, unreadId, isFocused, isForeground, isOffline]);
}

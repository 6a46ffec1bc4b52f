import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApi, useDevice } from '../../context/AppContext';
import { useIsOffline } from '../../hooks/useIsOffline';

/** Tells the manager that their messages were seen, while the thread is focused and the app is in the foreground. */
export function useReadReceipts(requestId, messages) {
  const api = useApi();
  const isFocused = useIsFocused();
  const isForeground = useDevice((state) => state.isForeground);
  const isOffline = useIsOffline();
  const unreadId = messages.find((message) => message.senderRole === 'manager' && !message.readAt)?.id;
  useEffect(() => {
    // A failed call leaves the messages unread, and the next visit marks them.
    if (unreadId && isFocused && isForeground && !isOffline) {
      api.markThreadRead(requestId).catch(() => {});
    }
  }, [api, requestId, unreadId, isFocused, isForeground, isOffline]);
}

import { useEffect, useEffectEvent, useState } from 'react';
import { useTenantStores } from '../../context/AppContext';
import { listUnreadNotifications, useIsScreenVisible, useMarkRead } from '../../hooks/useUnread';
import { isUnreadMessage } from '../../utils/threadRows';

// A message is viewable when nearly all of it shows, or when it is so tall that it fills half of the list.
const VIEWABILITY_CONFIGS = [
  { itemVisiblePercentThreshold: 85, minimumViewTime: 250 },
  { viewAreaCoveragePercentThreshold: 50, minimumViewTime: 250 },
];
const MAX_STATUS_CARD_OFFSET = 48;
// Longer than the scroll to a new message plus `minimumViewTime`, so a followed message is never counted.
const UNSEEN_COUNT_DELAY_MS = 700;

/**
 * Marks a message and its inbox row as read once it has been viewable on a visible screen. Other rows of the
 * request are read with the status card or their system message. Nothing is marked until `isPositioned`.
 */
export function useReadReceipts({ requestId, listRef, messages, opening, isPositioned }) {
  const stores = useTenantStores();
  const isActive = useIsScreenVisible() && isPositioned;
  // Mutated in place, because seeing a message changes nothing on screen.
  const [seenIds] = useState(() => new Set());
  const [unseenCount, setUnseenCount] = useState(0);

  const listUnseenMessages = () =>
    messages.filter(
      (message) => isUnreadMessage(message) && !stores.messageReceipts.isRead(requestId, message.id),
    );

  function isNotificationSeen({ id, path }) {
    if (path !== `requests/${requestId}`) return false;
    const messagePrefix = `message-${requestId}-`;
    if (id.startsWith(messagePrefix)) {
      const messageId = id.slice(messagePrefix.length);
      const isReadElsewhere = messages.some((message) => message.id === messageId && message.readAt);
      return seenIds.has(messageId) || isReadElsewhere || opening.staleNotificationIds.includes(id);
    }
    const isStatusCardVisible = listRef.current?.getAbsoluteLastScrollOffset() <= MAX_STATUS_CARD_OFFSET;
    return isStatusCardVisible || seenIds.has(id.replace(`status-${requestId}-`, 'status-'));
  }
  useMarkRead(isNotificationSeen, { isEnabled: isPositioned });

  function markNotifications() {
    if (isActive) stores.inbox.markRead(listUnreadNotifications(stores).filter(isNotificationSeen));
  }

  function reportSeenMessages() {
    const seenMessages = messages.filter((message) => isUnreadMessage(message) && seenIds.has(message.id));
    stores.messageReceipts.markRead(
      requestId,
      seenMessages.map(({ id }) => id),
    );
  }

  function onViewableItemsChanged({ viewableItems }) {
    if (!isActive) return;
    viewableItems.forEach(({ key }) => seenIds.add(key));
    markNotifications();
    reportSeenMessages();
    setUnseenCount(Math.min(unseenCount, listUnseenMessages().length));
  }

  const updateUnseenCount = useEffectEvent(() => setUnseenCount(listUnseenMessages().length));

  useEffect(() => {
    if (!isActive) return undefined;
    // The list compares indexes, so it does not report a row that replaces another, or one that it has reported.
    const frameId = requestAnimationFrame(() => listRef.current?.recomputeViewableItems());
    const timerId = setTimeout(() => updateUnseenCount(), UNSEEN_COUNT_DELAY_MS);
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timerId);
    };
  }, [listRef, isActive, messages]);

  return {
    unseenCount,
    getFirstUnseenId: () => listUnseenMessages()[0]?.id,
    onScroll: markNotifications,
    viewabilityConfigCallbackPairs: VIEWABILITY_CONFIGS.map((viewabilityConfig) => ({
      viewabilityConfig,
      onViewableItemsChanged,
    })),
  };
}

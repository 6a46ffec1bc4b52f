import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useTenantStores } from '../../context/AppContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePagedQuery } from '../../hooks/useQuery';
import { listUnreadNotifications } from '../../hooks/useUnread';
import {
  getMessagesBeforeQuery,
  getMessagesFromQuery,
  getMessagesQuery,
  getUnreadMessagesQuery,
} from '../../services/queries';

const useIsLive = (queryKey) =>
  useStore(useTenantStores().queries, ({ listeners }) => listeners[queryKey]?.status === 'live');

/** Keeps the messages that new ones push out of the live `page` (newest first), which may be on screen. */
function useRetainedPage(page, isLive) {
  const [retained, setRetained] = useState({ page: null, messages: [] });
  if (!isLive) return page;
  if (retained.page === page) return retained.messages;
  const overlapIndex = retained.messages.findIndex(({ id }) => id === page.at(-1)?.id);
  const messages = overlapIndex < 0 ? page : [...page, ...retained.messages.slice(overlapIndex + 1)];
  setRetained({ page, messages });
  return messages;
}

/**
 * Returns what was unread when the thread opened, or null until that is known. Offline, the cache decides.
 * `staleNotificationIds` are the inbox rows that had no unread message then, if the server listed them all.
 */
function useOpening(request, latest, isLatestLive) {
  const stores = useTenantStores();
  const isOffline = useIsOffline();
  const [opening, setOpening] = useState(null);
  const query = opening ? null : getUnreadMessagesQuery(request.id);
  const unread = usePagedQuery(query, { isWatched: !request.isQueued });
  const isUnreadLive = useIsLive(unread.key);
  const hasFailed = latest.hasFailed || unread.hasFailed;
  if (opening || !latest.data || !((isLatestLive && isUnreadLive) || isOffline || hasFailed)) return opening;

  const messages = (unread.data ?? []).filter(({ id }) => !stores.messageReceipts.isRead(request.id, id));
  const [firstMessage] = messages;
  const prefix = `message-${request.id}-`;
  const isStale = ({ id }) =>
    id.startsWith(prefix) && !messages.some((message) => id === prefix + message.id);
  const staleRows = isUnreadLive && !unread.hasMore ? listUnreadNotifications(stores).filter(isStale) : [];
  const isBeforePage = firstMessage && !latest.data.some(({ id }) => id === firstMessage.id);
  const nextOpening = {
    unread: firstMessage && { messageId: firstMessage.id, count: messages.length, hasMore: unread.hasMore },
    anchorTime: isBeforePage ? Math.floor(firstMessage.createdAt) : null,
    staleNotificationIds: staleRows.map(({ id }) => id),
  };
  setOpening(nextOpening);
  return nextOpening;
}

function mergeMessages(...pages) {
  const messagesById = new Map(pages.flatMap((page) => page ?? []).map((message) => [message.id, message]));
  return [...messagesById.values()].sort(
    (left, right) => left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1),
  );
}

/**
 * Watches a thread's newest page. If the first unread message is older, it also watches a page that starts at
 * that message, and leaves a gap between the two. `messages` are oldest first. `earlier` and `later` are the
 * paged results that extend the start and fill the gap.
 */
export function useThreadMessages(request) {
  const { queries } = useTenantStores();
  // The rules read the parent request, so its messages cannot be watched until it is on the server.
  const latest = usePagedQuery(getMessagesQuery(request.id), { isWatched: !request.isQueued });
  const isLatestLive = useIsLive(latest.key);
  const latestMessages = useRetainedPage(latest.data, isLatestLive);
  const opening = useOpening(request, latest, isLatestLive);

  // An uncached thread waits for its opening, so that it does not render a page that it then scrolls away from.
  const [wasCached] = useState(Boolean(latest.data));
  const isLoading = !wasCached && !opening;

  const anchorTime = opening?.anchorTime ?? null;
  const isAnchored = anchorTime !== null;
  const [isEarlierWatched, setIsEarlierWatched] = useState(false);
  const later = usePagedQuery(isAnchored ? getMessagesFromQuery(request.id, anchorTime) : null);
  const beforeAnchor = usePagedQuery(
    isEarlierWatched ? getMessagesBeforeQuery(request.id, anchorTime) : null,
  );
  const oldestLatestId = latestMessages?.at(-1)?.id;
  const hasGap = useStore(queries, ({ results }) => {
    const result = results.get(later.key);
    if (!result) return isAnchored;
    return result.hasMore && !result.recordPaths.some((path) => path.endsWith(`/${oldestLatestId}`));
  });
  const isBeforeAnchorLoaded = useStore(queries, ({ results }) => results.has(beforeAnchor.key));

  const messages = useMemo(
    () => (isLoading ? [] : mergeMessages(latestMessages, later.data, beforeAnchor.data)),
    [isLoading, latestMessages, later.data, beforeAnchor.data],
  );
  const watchEarlier = useCallback(() => setIsEarlierWatched(true), []);
  const unloadedPage = {
    hasMore: true,
    isLoadingMore: isEarlierWatched,
    loadMore: watchEarlier,
  };
  const anchoredEarlier = isBeforeAnchorLoaded ? beforeAnchor : unloadedPage;

  return {
    messages,
    opening,
    isLoading,
    hasFailed: latest.hasFailed,
    later,
    earlier: isAnchored ? anchoredEarlier : latest,
    gapBeforeId: hasGap ? oldestLatestId : undefined,
  };
}

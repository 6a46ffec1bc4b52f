import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { NotificationBanner } from '../../components/NotificationBanner';
import { StaleBanner } from '../../components/QueryStates';
import { Button, ErrorBanner, ScreenList, Skeleton, Text } from '../../components/ui';
import { useDevice, useTenantStores } from '../../context/AppContext';
import { useIsOffline, usePagedQuery } from '../../hooks/useQuery';
import { useOutboxItems } from '../../hooks/useRequests';
import { getMessagesQuery } from '../../services/queries';
import { buildThreadRows } from '../../utils/threadRows';
import { DescriptionCard } from './DescriptionCard';
import { QueuedRequestCard } from './QueuedRequestCard';
import { StatusCard } from './StatusCard';
import { ThreadRow } from './ThreadRow';

const NEAR_END_DISTANCE = 240;
const NO_MESSAGES = [];
const KEEP_POSITION = {};

const renderRow = ({ item }) => (
  <ThreadRow type={item.type} record={item.record} hasReceipt={item.hasReceipt} />
);
const getRowType = (row) => row.type;

/** Tells the manager that their messages were seen, while the thread is in front of the tenant. */
function useReadReceipts(requestId, messages) {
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

/**
 * Keeps the newest row in view when the tenant sends it, or is already near the end. A thread opens at its
 * status card, unless its newest row is an unread message.
 */
function useFollowNewestRow(newestRow) {
  const listRef = useRef(null);
  const isNearEnd = useRef(false);

  const hasScrolled = useRef(false);
  const shouldReveal =
    newestRow?.type === 'queued' || (newestRow?.type === 'manager' && !newestRow.record.readAt);
  const isOwn = newestRow?.type === 'queued';

  useEffect(() => {
    if (isOwn || (shouldReveal && !hasScrolled.current)) isNearEnd.current = true;
    if (isNearEnd.current) listRef.current?.scrollToEnd();
  }, [newestRow?.id, isOwn, shouldReveal]);

  return {
    ref: listRef,
    onLayout: () => isNearEnd.current && listRef.current?.scrollToEnd({ animated: false }),
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      hasScrolled.current = true;
      isNearEnd.current = contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END_DISTANCE;
    },
  };
}

function ThreadPlaceholder({ result }) {
  const { resumeWork } = useTenantStores();
  const isOffline = useIsOffline();
  const isLoading = !result.data;
  if (isLoading && result.hasFailed) {
    return <ErrorBanner message="The messages didn’t load." actionLabel="Retry" onPress={resumeWork} />;
  }
  if (isLoading && !isOffline) return <Skeleton shapes={['bubble']} />;
  return (
    <Text variant="secondary" isCentered>
      {isLoading
        ? 'Messages will load when you’re online.'
        : 'No messages yet. Your manager’s replies will appear here.'}
    </Text>
  );
}

export function Thread({ request, requestResult }) {
  const isOffline = useIsOffline();
  // The rules read the parent request, so its messages cannot be watched until it is on the server.
  const result = usePagedQuery(getMessagesQuery(request.id), { isWatched: !request.isQueued });
  const messages = result.data ?? NO_MESSAGES;
  const queuedItems = useOutboxItems((item) => item.kind === 'message' && item.requestId === request.id);
  const rows = useMemo(() => buildThreadRows(messages, queuedItems), [messages, queuedItems]);
  const followProps = useFollowNewestRow(rows.at(-1));
  useReadReceipts(request.id, messages);

  return (
    <ScreenList
      {...followProps}
      data={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      maintainVisibleContentPosition={KEEP_POSITION}
      header={
        <>
          {!request.isQueued && <StaleBanner result={requestResult} />}
          {request.isQueued ? <QueuedRequestCard request={request} /> : <StatusCard request={request} />}
          <DescriptionCard request={request} />
          {request.status === 'reported' && (
            <NotificationBanner reason="Know the moment your manager replies or books a visit." />
          )}
          {result.hasMore && (
            <Button
              label="Show earlier messages"
              variant="plain"
              isBusy={result.isLoadingMore && !isOffline}
              isDisabled={isOffline}
              onPress={result.loadMore}
            />
          )}
        </>
      }
      ListEmptyComponent={request.isQueued ? null : <ThreadPlaceholder result={result} />}
    />
  );
}

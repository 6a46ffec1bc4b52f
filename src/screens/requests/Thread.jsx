import { useMemo } from 'react';
import { Button, ErrorBanner, ScreenList, Skeleton, Text } from '../../components/ui';
import { useTenantStores } from '../../context/AppContext';
import { useHomeClock } from '../../hooks/useClock';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOutboxItems } from '../../hooks/useOutbox';
import { usePagedQuery } from '../../hooks/useQuery';
import { getMessagesQuery } from '../../services/queries';
import { buildThreadRows } from '../../utils/threadRows';
import { ThreadRow } from './ThreadRow';
import { useFollowNewestRow } from './useFollowNewestRow';
import { useReadReceipts } from './useReadReceipts';

const NO_MESSAGES = [];
const KEEP_POSITION = {};

const renderRow = ({ item }) => (
  <ThreadRow type={item.type} record={item.record} hasReceipt={item.hasReceipt} />
);
const getRowType = (row) => row.type;

function ThreadPlaceholder({ result }) {
  const { retryPendingOperations } = useTenantStores();
  const isOffline = useIsOffline();
  const isLoading = !result.data;
  if (isLoading && result.hasFailed) {
    return (
      <ErrorBanner message="The messages didn’t load." actionLabel="Retry" onPress={retryPendingOperations} />
    );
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

/** `summary` scrolls above the messages. It is an element, so a new message does not render it again. */
export function Thread({ request, summary }) {
  const isOffline = useIsOffline();
  // The rules read the parent request, so its messages cannot be watched until it is on the server.
  const result = usePagedQuery(getMessagesQuery(request.id), { isWatched: !request.isQueued });
  const messages = result.data ?? NO_MESSAGES;
  const queuedItems = useOutboxItems((item) => item.kind === 'message' && item.requestId === request.id);
  const clock = useHomeClock();
  const rows = useMemo(() => buildThreadRows(messages, queuedItems, clock), [messages, queuedItems, clock]);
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
          {summary}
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

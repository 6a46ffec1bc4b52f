import { createContext, use, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t, withLanguage } from '../../../functions/domain/translation';
import { Button, ErrorBanner, ScreenList, Skeleton, Text } from '../../components/ui';
import { withLanguageUpdates } from '../../components/withLanguageUpdates';
import { useLanguage, useTenantStores } from '../../context/AppContext';
import { useHomeClock } from '../../hooks/useClock';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOutboxItems } from '../../hooks/useOutbox';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { buildThreadRows } from '../../utils/threadRows';
import { ReportBubble } from './ReportBubble';
import { DayDivider } from './ThreadDividers';
import { ThreadRow } from './ThreadRow';
import { useReadReceipts } from './useReadReceipts';
import { useThreadMessages } from './useThreadMessages';
import { useThreadScroll } from './useThreadScroll';

const KEEP_POSITION = {};

// A context, so that a change of the paged result does not replace `renderRow` and render every row.
const LaterPageContext = createContext(null);

function PageButton({ label, isLoading, onPress }) {
  const isOffline = useIsOffline();
  return (
    <Button
      label={label}
      variant="plain"
      isBusy={isLoading && !isOffline}
      isDisabled={isOffline}
      onPress={onPress}
      style={styles.pageControl}
    />
  );
}

function GapRow() {
  const { isLoadingMore, loadMore } = use(LaterPageContext);
  return <PageButton label={t('Show later messages')} isLoading={isLoadingMore} onPress={loadMore} />;
}

const renderRow = ({ item }) =>
  item.type === 'gap' ? (
    <GapRow />
  ) : (
    <ThreadRow type={item.type} record={item.record} hasReceipt={item.hasReceipt} />
  );
const getRowType = (row) => row.type;

/** The report, and what lies between it and the first row. Loading earlier messages does not change its height. */
const ThreadStart = withLanguageUpdates(function ThreadStart({
  request,
  firstMessage,
  hasMore,
  isLoadingMore,
  loadMore,
}) {
  const clock = useHomeClock();
  const [hasPaged, setHasPaged] = useState(false);
  const isPaged = hasMore || hasPaged;
  const hasDayDivider =
    firstMessage && (isPaged || clock.getDate(firstMessage.createdAt) !== clock.getDate(request.createdAt));

  function showEarlierMessages() {
    setHasPaged(true);
    loadMore();
  }

  return (
    <View style={styles.start}>
      <DayDivider record={request} />
      <ReportBubble request={request} />
      {hasMore && (
        <PageButton
          label={t('Show earlier messages')}
          isLoading={isLoadingMore}
          onPress={showEarlierMessages}
        />
      )}
      {!hasMore && hasPaged && (
        <View style={styles.pageControl}>
          <Text variant="secondary" isCentered>
            {t('No earlier messages')}
          </Text>
        </View>
      )}
      {hasDayDivider && <DayDivider record={firstMessage} />}
    </View>
  );
});

function ThreadPlaceholder({ isLoading, hasFailed }) {
  const { retryPendingOperations } = useTenantStores();
  const isOffline = useIsOffline();
  if (isLoading && hasFailed) {
    return (
      <ErrorBanner
        message={t('The messages didn’t load.')}
        actionLabel={t('Retry')}
        onPress={retryPendingOperations}
      />
    );
  }
  if (isLoading && !isOffline) return <Skeleton shapes={['bubble']} />;
  return (
    <Text variant="secondary" isCentered>
      {isLoading
        ? t('Messages will load when you’re online.')
        : t('No replies yet. Your manager’s messages will appear here.')}
    </Text>
  );
}

/** `summary` scrolls above the messages. It is an element, so a new message does not render it again. */
export function Thread({ request, summary }) {
  const listRef = useRef(null);
  const clock = useHomeClock();
  const { messages, opening, isLoading, hasFailed, earlier, later, gapBeforeId } = useThreadMessages(request);
  const queuedItems = useOutboxItems((item) => item.kind === 'message' && item.requestId === request.id);
  const language = useLanguage();
  const rows = useMemo(
    () =>
      withLanguage(language, () =>
        buildThreadRows(messages, queuedItems, clock, { unread: opening?.unread, gapBeforeId }),
      ),
    [messages, queuedItems, clock, opening, gapBeforeId, language],
  );
  const { isPositioned, ...scrollProps } = useThreadScroll(listRef, rows, Boolean(opening));
  const receipts = useReadReceipts({ requestId: request.id, listRef, messages, opening, isPositioned });
  const { unseenCount } = receipts;

  function scrollToUnseenMessage() {
    const unseenId = receipts.getFirstUnseenId();
    listRef.current.scrollToIndex({ index: rows.findIndex(({ id }) => id === unseenId), animated: false });
  }

  return (
    <LaterPageContext value={later}>
      <ScreenList
        {...scrollProps}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        getItemType={getRowType}
        maintainVisibleContentPosition={KEEP_POSITION}
        viewabilityConfigCallbackPairs={receipts.viewabilityConfigCallbackPairs}
        onScroll={(event) => {
          scrollProps.onScroll(event);
          receipts.onScroll();
        }}
        header={
          <>
            {summary}
            <ThreadStart
              request={request}
              hasMore={earlier.hasMore}
              isLoadingMore={earlier.isLoadingMore}
              loadMore={earlier.loadMore}
              firstMessage={messages[0] ?? queuedItems[0]}
            />
          </>
        }
        ListEmptyComponent={
          request.isQueued ? null : <ThreadPlaceholder isLoading={isLoading} hasFailed={hasFailed} />
        }
      />
      {unseenCount > 0 && (
        <Button
          label={t('{{count}} new messages', { count: unseenCount })}
          icon="chatbubble-outline"
          variant="accent"
          onPress={scrollToUnseenMessage}
          style={styles.unseenButton}
        />
      )}
    </LaterPageContext>
  );
}

const styles = StyleSheet.create({
  // The last bubble or divider already has the padding that the list's header adds.
  start: { marginBottom: -SPACING.md },
  pageControl: { minHeight: SIZES.touchTarget, justifyContent: 'center', marginBottom: SPACING.sm },
  unseenButton: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.pill,
  },
});

import { useEffect, useRef } from 'react';

const NEAR_END_DISTANCE = 240;
const AT_END_DISTANCE = 1;

/**
 * Returns list props that keep the newest row in view when the tenant sends it, or is already near the end.
 * A thread opens at its status card, unless its newest row is an unread message.
 */
export function useFollowNewestRow(newestRow) {
  const listRef = useRef(null);
  const isFollowing = useRef(false);
  const hasScrolled = useRef(false);
  // Rows that arrive during an automatic scroll move the end away, which must not read as scrolling up.
  const isAutoScrolling = useRef(false);
  const isOwn = newestRow?.type === 'queued';
  const isUnread = newestRow?.type === 'manager' && !newestRow.record.readAt;

  useEffect(() => {
    if (isOwn || (isUnread && !hasScrolled.current)) isFollowing.current = true;
    if (!isFollowing.current) return;
    isAutoScrolling.current = true;
    listRef.current?.scrollToEnd();
  }, [newestRow?.id, isOwn, isUnread]);

  return {
    ref: listRef,
    onLayout: () => isFollowing.current && listRef.current?.scrollToEnd({ animated: false }),
    onScrollBeginDrag() {
      isAutoScrolling.current = false;
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      hasScrolled.current = true;
      if (distanceToEnd <= AT_END_DISTANCE) isAutoScrolling.current = false;
      if (!isAutoScrolling.current) isFollowing.current = distanceToEnd < NEAR_END_DISTANCE;
    },
  };
}

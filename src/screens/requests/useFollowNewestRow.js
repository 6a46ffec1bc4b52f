import { useEffect, useRef } from 'react';

const NEAR_END_DISTANCE = 240;

/**
 * Keeps the newest row in view when the tenant sends it, or is already near the end. A thread opens at its
 * status card, unless its newest row is an unread message.
 */
export function useFollowNewestRow(newestRow) {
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

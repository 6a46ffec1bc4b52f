import { useEffect, useEffectEvent, useRef, useState } from 'react';

const NEAR_END_DISTANCE = 240;
const AT_END_DISTANCE = 1;

const isContentWithinWindow = (list) =>
  list.getFirstItemOffset() + list.getChildContainerDimensions().height <= list.getWindowSize().height;

/**
 * Scrolls to the "new" divider once `isOpened`. Without one, a thread opens at its status card. Afterwards it
 * keeps the newest row in view when the tenant sends it, or is already near the end.
 */
export function useThreadScroll(listRef, rows, isOpened) {
  const [isPositioned, setIsPositioned] = useState(false);
  const isFollowing = useRef(false);
  // Rows that arrive during an automatic scroll move the end away, which must not read as scrolling up.
  const isAutoScrolling = useRef(false);
  const newestRow = rows.at(-1);
  const isOwn = newestRow?.type === 'queued';

  const scrollToOpening = useEffectEvent(async () => {
    const list = listRef.current;
    const index = rows.findIndex(({ type }) => type === 'unread');
    if (isContentWithinWindow(list)) isFollowing.current = true;
    else if (index >= 0) {
      isFollowing.current = false;
      await list.scrollToIndex({ index, animated: false });
    }
    setIsPositioned(true);
  });

  useEffect(() => {
    if (!isOpened) return undefined;
    // The list measures its new rows before the next frame.
    const frameId = requestAnimationFrame(() => scrollToOpening());
    return () => cancelAnimationFrame(frameId);
  }, [isOpened]);

  useEffect(() => {
    if (isOwn) isFollowing.current = true;
    if (!isFollowing.current) return;
    isAutoScrolling.current = true;
    listRef.current?.scrollToEnd();
  }, [listRef, newestRow?.id, isOwn]);

  return {
    isPositioned,
    onLayout: () => isFollowing.current && listRef.current?.scrollToEnd({ animated: false }),
    onScrollBeginDrag() {
      isAutoScrolling.current = false;
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (distanceToEnd <= AT_END_DISTANCE) isAutoScrolling.current = false;
      if (!isAutoScrolling.current) isFollowing.current = distanceToEnd < NEAR_END_DISTANCE;
    },
  };
}

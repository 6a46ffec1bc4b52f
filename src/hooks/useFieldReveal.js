import { useCallback, useRef } from 'react';
import { SPACING } from '../theme/tokens';

/** Scrolls the focused field into view on focus, and again when the keyboard shrinks the scroll view. */
export function useFieldReveal() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const focus = useRef({ field: null, viewportHeight: 0, scrollOffset: 0 });

  const revealField = useCallback((field) => {
    focus.current.field = field;
    field?.measureLayout(contentRef.current, (left, top, width, height) => {
      const minimumOffset = Math.min(top, top + height + SPACING.lg - focus.current.viewportHeight);
      if (minimumOffset > focus.current.scrollOffset) scrollRef.current?.scrollTo({ y: minimumOffset });
    });
  }, []);

  const scrollProps = {
    ref: scrollRef,
    innerViewRef: contentRef,
    scrollEventThrottle: 100,
    onScroll({ nativeEvent }) {
      focus.current.scrollOffset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      focus.current.viewportHeight = nativeEvent.layout.height;
      revealField(focus.current.field);
    },
  };
  return [revealField, scrollProps];
}

import { useState } from 'react';

// A document that exhausts the WebView's memory ends its process on every load.
const MAX_RELOAD_COUNT = 2;

/** State that outlives a WebView's process. `viewerKey` remounts the viewer, which reopens at `pageNumber`. */
export function useViewerRecovery() {
  const [processEndCount, setProcessEndCount] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);

  /** Returns to page 1, because rendering the current page may be what ends the process. */
  function reset() {
    setProcessEndCount(0);
    setPageNumber(1);
  }

  return {
    viewerKey: processEndCount,
    hasFailed: processEndCount > MAX_RELOAD_COUNT,
    recordProcessEnd: () => setProcessEndCount((count) => count + 1),
    pageNumber,
    setPageNumber,
    reset,
  };
}

const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

export const getBackoffDelayMs = (failureCount) =>
  Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);

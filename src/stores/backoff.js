const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Returns between half and all of a delay that doubles with each failure, so that phones do not retry in step. */
export function getBackoffDelayMs(failureCount) {
  const maxDelayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.round((maxDelayMs * (1 + Math.random())) / 2);
}

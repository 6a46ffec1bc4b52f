import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { isConnectionFailure } from '../utils/errors';
import { getBackoffDelayMs } from './backoff';

// Governments change their zones' rules with a few months of notice.
const REFRESH_INTERVAL_MS = 30 * 24 * 60 * 60_000;

const zoneSchema = v.object({
  fetchedAt: v.number(),
  periods: v.pipe(
    v.array(v.object({ startsAt: v.number(), offsetMinutes: v.number(), name: v.string() })),
    v.nonEmpty(),
  ),
});

/** @typedef {ReturnType<typeof createTimeZoneStore>} TimeZoneStore */

/** Keeps the server's table of UTC offsets for each zone in use, as `zones[timeZone].periods`. */
export function createTimeZoneStore({ api, storage, getCurrentTime }) {
  const store = createStore(() => ({
    zones: Object.fromEntries(storage.list().filter(([, zone]) => v.is(zoneSchema, zone))),
  }));
  const requestedZones = new Set();
  const retryTimers = new Map();
  let isStarted = false;

  async function fetchOffsets(timeZone, failureCount = 0) {
    const storedZone = store.getState().zones[timeZone];
    if (!isStarted || getCurrentTime() - storedZone?.fetchedAt < REFRESH_INTERVAL_MS) return;
    try {
      const zone = { ...(await api.getUtcOffsets(timeZone)), fetchedAt: getCurrentTime() };
      if (!isStarted) return;
      store.setState(({ zones }) => ({ zones: { ...zones, [timeZone]: zone } }));
      await storage.set(timeZone, zone);
    } catch (error) {
      // The api has reported any bug, and the next reconnection or return to the app asks again.
      if (!isConnectionFailure(error)) return;
      clearTimeout(retryTimers.get(timeZone));
      const delayMs = getBackoffDelayMs(failureCount + 1);
      retryTimers.set(
        timeZone,
        setTimeout(() => fetchOffsets(timeZone, failureCount + 1), delayMs),
      );
    }
  }

  const refreshOffsets = () => Promise.all([...requestedZones].map((timeZone) => fetchOffsets(timeZone)));

  return {
    ...store,
    refreshOffsets,

    requestZone(timeZone) {
      requestedZones.add(timeZone);
      return fetchOffsets(timeZone);
    },

    start() {
      isStarted = true;
      return refreshOffsets();
    },

    stop() {
      isStarted = false;
      retryTimers.forEach((timer) => clearTimeout(timer));
    },
  };
}

import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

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
  let isStarted = false;

  async function fetchOffsets(timeZone) {
    const storedZone = store.getState().zones[timeZone];
    if (!isStarted || getCurrentTime() - storedZone?.fetchedAt < REFRESH_INTERVAL_MS) return;
    try {
      const zone = { ...(await api.getUtcOffsets(timeZone)), fetchedAt: getCurrentTime() };
      if (!isStarted) return;
      store.setState(({ zones }) => ({ zones: { ...zones, [timeZone]: zone } }));
      await storage.set(timeZone, zone);
    } catch {
      // The api has reported any bug, and the next reconnection or return to the app asks again.
    }
  }

  const refreshOffsets = () => Promise.all([...requestedZones].map(fetchOffsets));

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
    },
  };
}

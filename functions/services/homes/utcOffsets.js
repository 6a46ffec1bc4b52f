import { tzName, tzOffset, tzScan } from '@date-fns/tz';
import { addYears } from 'date-fns/addYears';
import { subMinutes } from 'date-fns/subMinutes';

const SCAN_START = new Date('2010-01-01T00:00:00Z');
const SCAN_YEARS_AHEAD = 10;

/** tzScan rounds a transition up to a whole UTC hour, but a zone such as Adelaide changes between hours. */
function findTransitionInstant(timeZone, { date, offset }) {
  const candidates = [45, 30, 15, 0].map((minuteCount) => subMinutes(date, minuteCount));
  return candidates.find((instant) => tzOffset(timeZone, instant) === offset);
}

/** Lists the zone's periods of constant UTC offset in ascending order. The first period starts at epoch 0. */
export function getUtcOffsets({ getCurrentTime }, caller, { timeZone }) {
  const describeOffset = (instant) => ({
    offsetMinutes: tzOffset(timeZone, instant),
    name: tzName(timeZone, instant, 'short'),
  });
  const transitions = tzScan(timeZone, {
    start: SCAN_START,
    end: addYears(getCurrentTime(), SCAN_YEARS_AHEAD),
  }).map((transition) => findTransitionInstant(timeZone, transition));
  return {
    periods: [
      { startsAt: 0, ...describeOffset(SCAN_START) },
      ...transitions.map((date) => ({ startsAt: date.getTime(), ...describeOffset(date) })),
    ],
  };
}

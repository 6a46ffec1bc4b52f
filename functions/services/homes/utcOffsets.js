import { tzName, tzOffset, tzScan } from '@date-fns/tz';
import { addYears } from 'date-fns/addYears';

const SCAN_START = new Date('2010-01-01T00:00:00Z');
const SCAN_YEARS_AHEAD = 10;

/** Lists the zone's periods of constant UTC offset in ascending order. The first period starts at epoch 0. */
export function getUtcOffsets({ getCurrentTime }, caller, { timeZone }) {
  const describeOffset = (instant) => ({
    offsetMinutes: tzOffset(timeZone, instant),
    name: tzName(timeZone, instant, 'short'),
  });
  const transitions = tzScan(timeZone, {
    start: SCAN_START,
    end: addYears(getCurrentTime(), SCAN_YEARS_AHEAD),
  });
  return {
    periods: [
      { startsAt: 0, ...describeOffset(SCAN_START) },
      ...transitions.map(({ date }) => ({ startsAt: date.getTime(), ...describeOffset(date) })),
    ],
  };
}

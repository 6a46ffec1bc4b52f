import { addCalendarDays, getNextMonthlyDate } from '../../domain/calendarDate.js';
import { getZonedDate, getZonedInstant } from '../timeZone.js';

const AUTOPAY_HOUR = 6;

export const getAutopayRunAt = (runDate, timeZone) => getZonedInstant(runDate, AUTOPAY_HOUR, timeZone);

/** Returns the first 06:00 in `timeZone` later than `after` that falls on `dayOfMonth`. */
export function getNextAutopayRunAt({ after, dayOfMonth, timeZone }) {
  const getRunAt = (fromDate) => getAutopayRunAt(getNextMonthlyDate(fromDate, dayOfMonth), timeZone);
  const today = getZonedDate(after, timeZone);
  const candidate = getRunAt(today);
  return candidate > after ? candidate : getRunAt(addCalendarDays(today, 1));
}

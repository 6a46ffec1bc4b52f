import { addCalendarDays, getNextMonthlyDate } from '../../domain/calendarDate.js';
import { getZonedDate, getZonedInstant } from '../timeZone.js';

const AUTOPAY_HOUR = 6;

/** Returns the first 06:00 in `timeZone` later than `after` that falls on `dayOfMonth`, or on `dueDay` if that is null. */
export function getNextAutopayRunAt({ after, dayOfMonth, dueDay, timeZone }) {
  const getRunAt = (fromDate) =>
    getZonedInstant(getNextMonthlyDate(fromDate, dayOfMonth ?? dueDay), AUTOPAY_HOUR, timeZone);
  const today = getZonedDate(after, timeZone);
  const candidate = getRunAt(today);
  return candidate > after ? candidate : getRunAt(addCalendarDays(today, 1));
}

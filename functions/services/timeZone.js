import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { formatVisitTime, toCalendarDate } from '../domain/calendarDate.js';

// Server only: Hermes has rejected valid IANA zones in Intl.

export const getZonedDate = (instant, timeZone) => toCalendarDate(new TZDate(instant, timeZone));

export const formatZonedVisitTime = (instant, timeZone) => formatVisitTime(new TZDate(instant, timeZone));

/** Returns `YYYY-MM-DDTHH:mm` in `timeZone`, or null if either argument is missing. */
export const getZonedDateTime = (instant, timeZone) =>
  instant && timeZone ? format(new TZDate(instant, timeZone), "yyyy-MM-dd'T'HH:mm") : null;

/** Returns the instant at which the wall clock in `timeZone` reads `hour`:00 on `date`. */
export function getZonedInstant(date, hour, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day, hour, 0, 0, timeZone).getTime());
}

const REMINDER_HOUR = 9;

export const getReminderInstant = (date, timeZone) => getZonedInstant(date, REMINDER_HOUR, timeZone);

/** True if Intl knows `timeZone`. The domain's schema checks only the name's shape. */
export function isKnownTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

/** Money that has moved must be recorded, so a zone that is missing or unknown falls back to UTC. */
export const getLedgerTimeZone = (timeZone) => (timeZone && isKnownTimeZone(timeZone) ? timeZone : 'UTC');

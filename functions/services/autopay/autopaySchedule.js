import { addCalendarDays, countDaysBetween, getNextMonthlyDate } from '../../domain/calendarDate.js';
import { requireTimeZone } from '../homes/homes.js';
import { requireValidFields } from '../invalidRecords.js';
import { getZonedDate, getZonedInstant } from '../timeZone.js';

const AUTOPAY_HOUR = 6;
const MAX_DELAY_DAYS = 3;

export const getAutopayRunAt = (runDate, timeZone) => getZonedInstant(runDate, AUTOPAY_HOUR, timeZone);

/** Returns the first 06:00 in `timeZone` later than `after` that falls on `dayOfMonth`. */
export function getNextAutopayRunAt({ after, dayOfMonth, timeZone }) {
  const getRunAt = (fromDate) => getAutopayRunAt(getNextMonthlyDate(fromDate, dayOfMonth), timeZone);
  const today = getZonedDate(after, timeZone);
  const candidate = getRunAt(today);
  return candidate > after ? candidate : getRunAt(addCalendarDays(today, 1));
}

/** A null `dayOfMonth` means the tenancy's due day. */
function getRunDay(tenancy, dayOfMonth) {
  if (dayOfMonth === null) requireValidFields('tenancies', tenancy, ['dueDay']);
  return dayOfMonth ?? tenancy.dueDay;
}

/**
 * Returns the date of the next run. A scheduled date on the run day is kept, so that an unrelated change cannot drop
 * a run that is due. A new date follows the last run, or its month if it was skipped, and does not precede a
 * skipped month.
 */
export function resolveRunDate(home, { dayOfMonth, nextRunDate, skippedMonth, lastRun }, now) {
  const runDay = getRunDay(home.tenancy, dayOfMonth);
  if (nextRunDate && getNextMonthlyDate(nextRunDate, runDay) === nextRunDate) return nextRunDate;
  const timeZone = requireTimeZone(home.property);
  const earliestDates = [
    getZonedDate(getNextAutopayRunAt({ after: now, dayOfMonth: runDay, timeZone }), timeZone),
    lastRun?.runDate && addCalendarDays(lastRun.runDate, 1),
    lastRun?.outcome === 'skipped' && getNextMonthlyDate(addCalendarDays(lastRun.runDate, 1), 1),
    skippedMonth && `${skippedMonth}-01`,
  ];
  return getNextMonthlyDate(earliestDates.filter(Boolean).sort().at(-1), runDay);
}

export const getFollowingRunDate = (runDate) =>
  getNextMonthlyDate(addCalendarDays(runDate, 1), Number(runDate.slice(-2)));

/** Returns the latest run from `runDate` on whose time has come, so that missed runs collapse into one, or null. */
export function findDueRunDate(runDate, timeZone, now) {
  if (getAutopayRunAt(runDate, timeZone) > now) return null;
  return findDueRunDate(getFollowingRunDate(runDate), timeZone, now) ?? runDate;
}

export const isRunMissed = (runDate, today) => countDaysBetween(runDate, today) > MAX_DELAY_DAYS;

import { addCalendarDays, getNextMonthlyDate } from '../../domain/calendarDate.js';
import { requireTimeZone } from '../homes/homes.js';
import { InvalidRecordError, requireValidFields } from '../invalidRecords.js';
import { getReminderInstant, getZonedDate } from '../timeZone.js';
import { getAutopayRunAt, getNextAutopayRunAt } from './autopaySchedule.js';

export const CHANGED_AMOUNT_NOTICE_DAYS = 10;
export const REGULAR_NOTICE_DAYS = 3;

const UNSCHEDULED_FIELDS = { nextRunAt: null, nextRunDate: null, nextNoticeAt: null };

/** A null `dayOfMonth` means the tenancy's due day. */
function getRunDay(tenancy, dayOfMonth) {
  if (dayOfMonth === null) requireValidFields('tenancies', tenancy, ['dueDay']);
  return dayOfMonth ?? tenancy.dueDay;
}

function createRunFields(nextRunDate, timeZone) {
  const noticeDate = addCalendarDays(nextRunDate, -CHANGED_AMOUNT_NOTICE_DAYS);
  return {
    nextRunAt: getAutopayRunAt(nextRunDate, timeZone),
    nextRunDate,
    nextNoticeAt: getReminderInstant(noticeDate, timeZone),
  };
}

/** Returns the schedule fields for the first run after `after` that the tenant has not skipped. */
export function createScheduleFields(home, { dayOfMonth, skippedRunDate }, after) {
  const timeZone = requireTimeZone(home.property);
  const nextRunAt = getNextAutopayRunAt({ after, dayOfMonth: getRunDay(home.tenancy, dayOfMonth), timeZone });
  const nextRunDate = getZonedDate(nextRunAt, timeZone);
  return nextRunDate === skippedRunDate
    ? createScheduleFields(home, { dayOfMonth }, nextRunAt)
    : createRunFields(nextRunDate, timeZone);
}

/**
 * Returns the schedule fields that `dayOfMonth` and the home give now. A scheduled run that falls on that day
 * keeps its date, so that an unrelated change cannot drop a run that is due.
 */
export function resolveScheduleFields(home, { dayOfMonth, nextRunDate, skippedRunDate }, now) {
  const runDay = getRunDay(home.tenancy, dayOfMonth);
  const isScheduledOnRunDay = nextRunDate && getNextMonthlyDate(nextRunDate, runDay) === nextRunDate;
  return isScheduledOnRunDay
    ? createRunFields(nextRunDate, requireTimeZone(home.property))
    : createScheduleFields(home, { dayOfMonth, skippedRunDate }, now);
}

/** `reason` is `tenant`, `method-removed`, `tenancy-ended` or `account-deleted`. */
export function createDisabledFields(reason) {
  return {
    enabled: false,
    disabledReason: reason,
    isPaused: false,
    methodId: null,
    skippedRunDate: null,
    ...UNSCHEDULED_FIELDS,
  };
}

/** Returns the fields that stop an autopay whose tenancy ended or whose landlord turned payments off, or null. */
export function createSuspensionFields({ tenancy }, paymentSettings) {
  if (tenancy.status === 'ended') return createDisabledFields('tenancy-ended');
  if (tenancy.status !== 'active') {
    throw new InvalidRecordError(
      `Document tenancies/${tenancy.id} has status "${tenancy.status}", expected active or ended`,
    );
  }
  return paymentSettings.onlineEnabled ? null : { isPaused: true, ...UNSCHEDULED_FIELDS };
}

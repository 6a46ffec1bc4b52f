import { addCalendarDays } from '../../domain/calendarDate.js';
import { getReminderInstant, getZonedDate } from '../timeZone.js';
import { getNextAutopayRunAt } from './autopaySchedule.js';

export const CHANGED_AMOUNT_NOTICE_DAYS = 10;
export const REGULAR_NOTICE_DAYS = 3;

const UNSCHEDULED_FIELDS = { nextRunAt: null, nextRunDate: null, nextNoticeAt: null };

/** Returns the schedule fields for the first run after `after` that the tenant has not skipped. */
export function createScheduleFields({ tenancy, property }, { dayOfMonth, skippedRunDate }, after) {
  const { timeZone } = property;
  const nextRunAt = getNextAutopayRunAt({ after, dayOfMonth, dueDay: tenancy.dueDay, timeZone });
  const nextRunDate = getZonedDate(nextRunAt, timeZone);
  if (nextRunDate === skippedRunDate) {
    return createScheduleFields({ tenancy, property }, { dayOfMonth }, nextRunAt);
  }
  const nextNoticeAt = getReminderInstant(
    addCalendarDays(nextRunDate, -CHANGED_AMOUNT_NOTICE_DAYS),
    timeZone,
  );
  return { nextRunAt, nextRunDate, nextNoticeAt };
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
  if (tenancy.status !== 'active') return createDisabledFields('tenancy-ended');
  return paymentSettings.onlineEnabled ? null : { isPaused: true, ...UNSCHEDULED_FIELDS };
}

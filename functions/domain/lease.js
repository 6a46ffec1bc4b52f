import { addCalendarDays } from './calendarDate.js';

export const MAX_NOTICE_DAYS = 730;

/** Returns the last calendar date to give notice, or null unless the tenancy has `endDate` and `noticeDays`. */
export const getNoticeDeadline = ({ endDate, noticeDays }) =>
  endDate && noticeDays ? addCalendarDays(endDate, -noticeDays) : null;

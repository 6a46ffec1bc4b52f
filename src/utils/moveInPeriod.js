import { addCalendarDays } from '../../functions/domain/calendarDate';

const MOVE_IN_PERIOD_DAYS = 14;

/** True for the first 14 days of an active tenancy, from the later of `startDate` and the date of `joinedAt`. */
export function isInMoveInPeriod({ status, startDate, joinedAt }, clock, today) {
  const firstDate = [startDate, joinedAt && clock.getDate(joinedAt)].filter(Boolean).sort().at(-1);
  if (status !== 'active' || !firstDate) return false;
  return today >= firstDate && today < addCalendarDays(firstDate, MOVE_IN_PERIOD_DAYS);
}

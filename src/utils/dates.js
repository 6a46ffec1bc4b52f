import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { countDaysBetween, formatDayCount } from '../../functions/domain/calendarDate';
import { formatCount } from '../../functions/domain/text';

const MINUTE_MS = 60_000;

export const formatTimeOfDay = (instant) => format(instant, 'h:mm a');

export const formatInstantDate = (instant, now) =>
  format(instant, isSameYear(instant, now) ? 'MMM d' : 'MMM d, yyyy');

/** Returns "Today", "Yesterday" or the date. */
export function formatDay(instant, now) {
  return ['Today', 'Yesterday'][differenceInCalendarDays(now, instant)] ?? formatInstantDate(instant, now);
}

/** Returns a phrase that can follow a verb: "just now", "2 hours ago", "yesterday" or the date. */
export function formatTimeAgo(instant, now) {
  const minuteCount = Math.floor((now - instant) / MINUTE_MS);
  const dayCount = differenceInCalendarDays(now, instant);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${formatCount(minuteCount, 'minute')} ago`;
  if (dayCount === 0) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  return dayCount === 1 ? 'yesterday' : formatInstantDate(instant, now);
}

/** Compares calendar dates, never instants, so the phone's time zone cannot shift the due day. */
export function describeDueDate(dueDate, today) {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return { label: `Overdue by ${formatDayCount(-dayCount)}`, isOverdue: true };
  return { label: ['Due today', 'Due tomorrow'][dayCount] ?? `Due in ${dayCount} days`, isOverdue: false };
}

export function formatCountdown(secondCount) {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

import {
  countDaysBetween,
  formatDayCount,
  formatFullDate,
  formatMonthDay,
} from '../../functions/domain/calendarDate';
import { formatCount } from '../../functions/domain/text';
import { t } from '../../functions/domain/translation';
import { PHONE_CLOCK } from './homeClock';

const MINUTE_MS = 60_000;

export const formatTimeOfDay = PHONE_CLOCK.formatTime;

/** Adds the year only if it is not `today`'s. */
export const formatShortDate = (date, today) =>
  date.slice(0, 4) === today.slice(0, 4) ? formatMonthDay(date) : formatFullDate(date);

/** Returns "Today", "Yesterday" or the date. */
export function formatDay(instant, now, clock = PHONE_CLOCK) {
  const [date, today] = [instant, now].map(clock.getDate);
  return [t('Today'), t('Yesterday')][countDaysBetween(date, today)] ?? formatShortDate(date, today);
}

/** Returns a phrase that can follow a verb: "just now", "2 hours ago", "yesterday" or the date. */
export function formatTimeAgo(instant, now, clock) {
  const minuteCount = Math.floor((now - instant) / MINUTE_MS);
  const [date, today] = [instant, now].map(clock.getDate);
  const dayCount = countDaysBetween(date, today);
  if (minuteCount < 1) return t('just now');
  if (minuteCount < 60) return `${formatCount(minuteCount, 'minute')} ago`;
  if (dayCount === 0) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  return dayCount === 1 ? 'yesterday' : formatShortDate(date, today);
}

/** Compares calendar dates, never instants, so the phone's time zone cannot shift the due day. */
export function describeDueDate(dueDate, today) {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return { label: `Overdue by ${formatDayCount(-dayCount)}`, isOverdue: true };
  return {
    label: [t('Due today'), t('Due tomorrow')][dayCount] ?? `Due in ${dayCount} days`,
    isOverdue: false,
  };
}

export function formatCountdown(secondCount) {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

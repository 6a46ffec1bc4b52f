import { countDaysBetween, formatFullDate, formatMonthDay } from '../../functions/domain/calendarDate';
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

/** Returns the time if `instant` is on the phone's current date, otherwise the result of `formatDay`. */
export const formatTimeOrDay = (instant, now) =>
  PHONE_CLOCK.getDate(instant) === PHONE_CLOCK.getDate(now)
    ? formatTimeOfDay(instant)
    : formatDay(instant, now);

/** Returns a phrase that can follow a verb: "just now", "2 hours ago", "yesterday" or the date. */
export function formatTimeAgo(instant, now, clock) {
  const minuteCount = Math.floor((now - instant) / MINUTE_MS);
  const [date, today] = [instant, now].map(clock.getDate);
  const dayCount = countDaysBetween(date, today);
  if (minuteCount < 1) return t('just now');
  if (minuteCount < 60) return t('{{count}} minutes ago', { count: minuteCount });
  if (dayCount === 0) return t('{{count}} hours ago', { count: Math.floor(minuteCount / 60) });
  if (dayCount === 1) return t('yesterday');
  // After a verb, some languages need an article before the date.
  return t('{{date}}', { date: formatShortDate(date, today), context: 'afterVerb' });
}

/** Compares calendar dates, never instants, so the phone's time zone cannot shift the due day. */
export function describeDueDate(dueDate, today) {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return { label: t('Overdue by {{count}} days', { count: -dayCount }), isOverdue: true };
  return {
    label: [t('Due today'), t('Due tomorrow')][dayCount] ?? t('Due in {{count}} days', { count: dayCount }),
    isOverdue: false,
  };
}

export function formatCountdown(secondCount) {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

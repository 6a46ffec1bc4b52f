import { countDaysBetween } from '../../domain/calendarDate.js';

export const INSURANCE_REMINDER_DAYS = [30, 7];

/** Returns the reminder that is due (30 or 7), or null. After a missed run only the nearest one is due. */
export function getDueReminderDays({ expiryDate, today, remindersSent }) {
  const daysLeft = countDaysBetween(today, expiryDate);
  const reachedDays = INSURANCE_REMINDER_DAYS.filter((days) => daysLeft <= days);
  if (daysLeft < 0 || reachedDays.length === 0) return null;
  const nearestDays = Math.min(...reachedDays);
  return remindersSent.includes(nearestDays) ? null : nearestDays;
}

import {
  addCalendarDays,
  countDaysBetween,
  formatDayCount,
  formatFullDate,
} from '../../domain/calendarDate.js';
import { processDueRecords, updateIfUnchanged } from '../firestore.js';
import { readHome, requireTimeZone } from '../homes/homes.js';
import { notifyTenancy } from '../notifications/notifications.js';
import { getReminderInstant, getZonedDate } from '../timeZone.js';
import { getDueReminderDays, INSURANCE_REMINDER_DAYS } from './insuranceReminderDays.js';

/** Returns when the first reminder after `today` is due, or null if none is left. */
function getNextReminderAt({ expiryDate }, today, timeZone) {
  const dates = INSURANCE_REMINDER_DAYS.map((days) => addCalendarDays(expiryDate, -days));
  const nextDate = dates.find((date) => date > today);
  return nextDate ? getReminderInstant(nextDate, timeZone) : null;
}

async function sendInsuranceReminder(context, policy) {
  const { firestore } = context;
  const { tenancy, property } = await readHome(context, policy.tenancyId);
  const timeZone = requireTimeZone(property);
  const today = getZonedDate(context.getCurrentTime(), timeZone);
  const reminderDays = tenancy.status === 'active' ? getDueReminderDays({ ...policy, today }) : null;
  if (reminderDays) {
    const daysLeft = countDaysBetween(today, policy.expiryDate);
    await notifyTenancy(context, tenancy, {
      id: `${policy.documentId}-${reminderDays}`,
      kind: 'insurance',
      title: `Your renters insurance expires ${daysLeft === 0 ? 'today' : `in ${formatDayCount(daysLeft)}`}`,
      body: `Your ${policy.insurer} policy ends ${formatFullDate(policy.expiryDate)}. Add the new one when you renew.`,
      path: 'insurance',
    });
  }
  await updateIfUnchanged(
    firestore.doc(`insurancePolicies/${policy.id}`),
    { documentId: policy.documentId },
    {
      nextReminderAt: getNextReminderAt(policy, today, timeZone),
      ...(reminderDays && { remindersSent: [...policy.remindersSent, reminderDays] }),
    },
  );
}

export function sendInsuranceReminders(context) {
  return processDueRecords(
    context,
    { collectionName: 'insurancePolicies', fieldName: 'nextReminderAt' },
    (policy) => sendInsuranceReminder(context, policy),
  );
}

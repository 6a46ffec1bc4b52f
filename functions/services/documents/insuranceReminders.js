import { isDeepStrictEqual } from 'node:util';
import { addCalendarDays, countDaysBetween, formatFullDate } from '../../domain/calendarDate.js';
import { isRenewedWithoutGap, promoteRenewal, splitPolicyRecord } from '../../domain/insurance.js';
import { t } from '../../domain/translation.js';
import { processDueRecords } from '../firestore.js';
import { readHome, requireTimeZone } from '../homes/homes.js';
import { notifyTenancy } from '../notifications/notifications.js';
import { getReminderInstant, getZonedDate, getZonedInstant } from '../timeZone.js';
import { getDueReminderDays, INSURANCE_REMINDER_DAYS } from './insuranceReminderDays.js';
import { readPolicyState, writePolicies } from './policyRecords.js';

/** Returns when the first reminder after `today` or the renewal's start is due, or null if neither is left. */
function getNextReminderAt({ current, renewal }, today, timeZone) {
  const dates = INSURANCE_REMINDER_DAYS.map((days) => addCalendarDays(current.expiryDate, -days));
  const nextDate = dates.find((date) => date > today);
  if (renewal && (!nextDate || renewal.startDate <= nextDate)) {
    return getZonedInstant(renewal.startDate, 0, timeZone);
  }
  return nextDate ? getReminderInstant(nextDate, timeZone) : null;
}

function describeExpiry({ current, renewal }, today) {
  const daysLeft = countDaysBetween(today, current.expiryDate);
  const { insurer } = current;
  const endDate = formatFullDate(current.expiryDate);
  return {
    title:
      daysLeft === 0
        ? t('Your renters insurance expires today')
        : t('Your renters insurance expires in {{count}} days', { count: daysLeft }),
    body: renewal
      ? t('Your {{insurer}} policy ends {{endDate}}, and your renewal doesn’t start until {{startDate}}.', {
          insurer,
          endDate,
          startDate: formatFullDate(renewal.startDate),
        })
      : t('Your {{insurer}} policy ends {{endDate}}. Add the new one when you renew.', { insurer, endDate }),
  };
}

function notifyExpiry(context, tenancy, { policies, today, reminderDays }) {
  const { current } = policies;
  return notifyTenancy(context, tenancy, {
    id: `${current.documentId}-${current.expiryDate}-${reminderDays}`,
    kind: 'insurance',
    createText: () => describeExpiry(policies, today),
    path: 'insurance',
  });
}

/** Sends the reminder that is due, and stores a renewal that has started as the current policy. */
async function processPolicyRecord(context, record) {
  const { tenancyId } = record;
  const { tenancy, property } = await readHome(context, tenancyId);
  const timeZone = requireTimeZone(property);
  const today = getZonedDate(context.getCurrentTime(), timeZone);
  const policies = promoteRenewal(splitPolicyRecord(record), today);
  const { current, renewal } = policies;
  const needsReminders = tenancy.status === 'active' && !isRenewedWithoutGap(policies);
  const reminderDays = needsReminders ? getDueReminderDays({ ...current, today }) : null;
  if (reminderDays) await notifyExpiry(context, tenancy, { policies, today, reminderDays });

  const remindersSent = reminderDays ? [...current.remindersSent, reminderDays] : current.remindersSent;
  await context.firestore.runTransaction(async (transaction) => {
    const state = await readPolicyState(context, transaction, { tenancyId, today });
    // A concurrent write leaves the record due, so the next run processes it.
    if (!isDeepStrictEqual(state.record, record)) return;
    const updatedPolicies = { current: { ...current, remindersSent }, renewal };
    writePolicies(context, transaction, state, updatedPolicies, getNextReminderAt(policies, today, timeZone));
  });
}

export function sendInsuranceReminders(context) {
  return processDueRecords(
    context,
    { collectionName: 'insurancePolicies', fieldName: 'nextReminderAt' },
    (record) => processPolicyRecord(context, record),
  );
}

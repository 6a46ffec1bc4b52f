import { addCalendarDays, formatWeekdayDate } from '../../domain/calendarDate.js';
import { getRemainingCents, isChargePayable } from '../../domain/charges.js';
import { formatMoney } from '../../domain/money.js';
import { sendAutopayNotice } from '../autopay/autopayNotices.js';
import { processDueRecords, readDocument, updateIfUnchanged } from '../firestore.js';
import { readHome, readTenancy, requireCurrency, requireTimeZone } from '../homes/homes.js';
import { requireValidFields } from '../invalidRecords.js';
import { notifyTenancy } from '../notifications/notifications.js';
import { getReminderInstant, getZonedDate } from '../timeZone.js';

const REMINDER_LEAD_DAYS = 3;

const getDueSoonAt = (charge, timeZone) =>
  getReminderInstant(addCalendarDays(charge.dueDate, -REMINDER_LEAD_DAYS), timeZone);
const getOverdueAt = (charge, timeZone) => getReminderInstant(addCalendarDays(charge.dueDate, 1), timeZone);

/** A charge whose due date has changed since it was read keeps the reminder that its own trigger scheduled. */
function scheduleReminder({ firestore }, { id, dueDate }, nextReminderAt) {
  return updateIfUnchanged(firestore.doc(`charges/${id}`), { dueDate }, { nextReminderAt });
}

function describeAmountDue(charge, tenancy) {
  return {
    amount: formatMoney(getRemainingCents(charge), requireCurrency(tenancy)),
    date: formatWeekdayDate(charge.dueDate),
  };
}

function hasNewTerms(before, after) {
  if (!before || before.invalidFields.length > 0) return true;
  return ['tenancyId', 'amountCents', 'dueDate'].some((name) => before[name] !== after[name]);
}

/** Announces a new, changed or corrected charge, queues it for reminders, and announces its effect on autopay. */
export async function handleChargeChange(context, { before, after, id, time }) {
  if (!hasNewTerms(before, after) || !isChargePayable(after)) return;
  // The job derives the reminder times from the home, so invalid home data delays them and does not lose them.
  await scheduleReminder(context, after, context.getCurrentTime());
  const tenancy = await readTenancy(context, after.tenancyId);
  const { amount, date } = describeAmountDue(after, tenancy);
  await notifyTenancy(context, tenancy, {
    id: `charge-${after.id}-${id}`,
    kind: 'payments',
    title: `${before?.tenancyId === after.tenancyId ? 'Charge updated' : 'New charge'}: ${after.label}`,
    body: `${amount} is due ${date}.`,
    path: 'pay',
    createdAt: time,
  });
  const autopay = await readDocument(context.firestore.doc(`autopays/${tenancy.id}`));
  if (autopay?.nextRunDate) await sendAutopayNotice(context, await readHome(context, tenancy.id), autopay);
}

async function sendRentReminder(context, charge) {
  requireValidFields('charges', charge, charge.invalidFields);
  const { tenancy, property } = await readHome(context, charge.tenancyId);
  const timeZone = requireTimeZone(property);
  const now = context.getCurrentTime();
  const dueSoonAt = getDueSoonAt(charge, timeZone);
  if (now < dueSoonAt) {
    await scheduleReminder(context, charge, dueSoonAt);
    return;
  }
  const autopay = await readDocument(context.firestore.doc(`autopays/${tenancy.id}`));
  const isOverdue = charge.dueDate < getZonedDate(now, timeZone);
  const isAutopayActive = autopay?.enabled && !autopay.isPaused;
  if (isChargePayable(charge) && !isAutopayActive) {
    const { amount, date } = describeAmountDue(charge, tenancy);
    await notifyTenancy(context, tenancy, {
      id: `charge-${charge.id}-${charge.dueDate}-${isOverdue ? 'overdue' : 'due-soon'}`,
      kind: 'payments',
      title: `${charge.label} is ${isOverdue ? 'overdue' : 'due soon'}`,
      body: `${amount} ${isOverdue ? 'was' : 'is'} due ${date}.`,
      path: 'pay',
    });
  }
  await scheduleReminder(context, charge, isOverdue ? null : getOverdueAt(charge, timeZone));
}

export function sendRentReminders(context) {
  return processDueRecords(context, { collectionName: 'charges', fieldName: 'nextReminderAt' }, (charge) =>
    sendRentReminder(context, charge),
  );
}

import { calculateBalance } from '../../domain/balance.js';
import { addCalendarDays, formatWeekdayDate } from '../../domain/calendarDate.js';
import { getNetCents, listReservations } from '../../domain/charges.js';
import { formatMoney } from '../../domain/money.js';
import { processDueRecords, readDocument, updateIfUnchanged } from '../firestore.js';
import { readHome, requireCurrency, requireTimeZone } from '../homes/homes.js';
import { requireValidFields } from '../invalidRecords.js';
import { notifyTenancy } from '../notifications/notifications.js';
import { getReminderInstant, getZonedDate } from '../timeZone.js';
import { getChargePath } from './chargeNotices.js';
import { readBalanceCharges } from './chargeQueries.js';

const REMINDER_LEAD_DAYS = 3;

/** A charge that has changed since it was read keeps the reminder that its own trigger scheduled. */
function scheduleReminder({ firestore }, { id, dueDate, amountCents, paidCents, status }, nextReminderAt) {
  const expectedFields = { dueDate, amountCents, paidCents, status };
  return updateIfUnchanged(firestore.doc(`charges/${id}`), expectedFields, { nextReminderAt });
}

/** Returns the amount to remind of: 0 while autopay is active, a payment is processing or credit covers the charge. */
async function readReminderCents(context, charge, today) {
  const autopay = await readDocument(context.firestore.doc(`autopays/${charge.tenancyId}`));
  if ((autopay?.enabled && !autopay.isPaused) || listReservations(charge).length > 0) return 0;
  const { due } = calculateBalance(await readBalanceCharges(context, charge.tenancyId), today);
  return due.find((line) => line.charge.id === charge.id)?.uncoveredCents ?? 0;
}

/** Sends the reminder that is due, if any, and resolves to the time of the next check, or null. */
async function sendRentReminder(context, charge) {
  requireValidFields('charges', charge, charge.invalidFields);
  if (getNetCents(charge) <= 0) return null;
  const { tenancy, property } = await readHome(context, charge.tenancyId);
  const timeZone = requireTimeZone(property);
  const now = context.getCurrentTime();
  const dueSoonAt = getReminderInstant(addCalendarDays(charge.dueDate, -REMINDER_LEAD_DAYS), timeZone);
  if (now < dueSoonAt) return dueSoonAt;

  const today = getZonedDate(now, timeZone);
  const isOverdue = charge.dueDate < today;
  const reminderCents = await readReminderCents(context, charge, today);
  if (reminderCents > 0) {
    const amount = formatMoney(reminderCents, requireCurrency(tenancy));
    await notifyTenancy(context, tenancy, {
      id: `charge-${charge.id}-${charge.dueDate}-${isOverdue ? 'overdue' : 'due-soon'}`,
      kind: 'payments',
      title: `${charge.label} is ${isOverdue ? 'overdue' : 'due soon'}`,
      body: `${amount} ${isOverdue ? 'was' : 'is'} due ${formatWeekdayDate(charge.dueDate)}.`,
      path: getChargePath(charge),
    });
    if (isOverdue) return null;
  }
  // An overdue reminder that was withheld is checked again each day.
  return getReminderInstant(addCalendarDays(isOverdue ? today : charge.dueDate, 1), timeZone);
}

export function sendRentReminders(context) {
  return processDueRecords(
    context,
    { collectionName: 'charges', fieldName: 'nextReminderAt' },
    async (charge) => scheduleReminder(context, charge, await sendRentReminder(context, charge)),
  );
}

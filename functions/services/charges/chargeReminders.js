import { addCalendarDays, formatWeekdayDate, isCalendarDate } from '../../domain/calendarDate.js';
import { getRemainingCents, isChargePayable } from '../../domain/charges.js';
import { formatMoney } from '../../domain/money.js';
import { sendAutopayNotice } from '../autopay/autopayNotices.js';
import { processDueRecords, readDocument, updateIfUnchanged } from '../firestore.js';
import { readHome } from '../homes/homes.js';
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
    amount: formatMoney(getRemainingCents(charge), tenancy.currency),
    date: formatWeekdayDate(charge.dueDate),
  };
}

/** Announces a new or changed charge, schedules its reminders, and announces its effect on autopay. */
export async function handleChargeChange(context, { before, after, id, time }) {
  const hasChanged = before?.amountCents !== after.amountCents || before?.dueDate !== after.dueDate;
  if (!hasChanged || !isChargePayable(after) || !isCalendarDate(after.dueDate)) return;
  const { firestore } = context;
  const home = await readHome(context, after.tenancyId);
  if (!home) return;
  await scheduleReminder(context, after, getDueSoonAt(after, home.property.timeZone));
  const { amount, date } = describeAmountDue(after, home.tenancy);
  await notifyTenancy(context, home.tenancy, {
    id: `charge-${after.id}-${id}`,
    kind: 'payments',
    title: `${before ? 'Charge updated' : 'New charge'}: ${after.label}`,
    body: `${amount} is due ${date}.`,
    path: 'pay',
    createdAt: time,
  });
  await sendAutopayNotice(context, home, await readDocument(firestore.doc(`autopays/${after.tenancyId}`)));
}

async function sendRentReminder(context, charge) {
  const { firestore } = context;
  const { tenancy, property } = await readHome(context, charge.tenancyId);
  const autopay = await readDocument(firestore.doc(`autopays/${tenancy.id}`));
  const isOverdue = charge.dueDate < getZonedDate(context.getCurrentTime(), property.timeZone);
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
  await scheduleReminder(context, charge, isOverdue ? null : getOverdueAt(charge, property.timeZone));
}

export function sendRentReminders(context) {
  return processDueRecords(context, { collectionName: 'charges', fieldName: 'nextReminderAt' }, (charge) =>
    sendRentReminder(context, charge),
  );
}

import { planAutopay } from '../../domain/autopayPlan.js';
import { calculateBalance } from '../../domain/balance.js';
import { addCalendarDays, formatWeekdayDate } from '../../domain/calendarDate.js';
import { getNetCents } from '../../domain/charges.js';
import { formatMoney } from '../../domain/money.js';
import { t } from '../../domain/translation.js';
import { getAutopayReference, readAutopayInputs } from '../autopay/autopayInputs.js';
import { resolveRunDate } from '../autopay/autopaySchedule.js';
import { processDueRecords, readDocument, updateIfUnchanged } from '../firestore.js';
import { readHome, requireCurrency, requireTimeZone } from '../homes/homes.js';
import { InvalidRecordError, requireValidFields } from '../invalidRecords.js';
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

/** Resolves to the plan of the tenancy's next autopay run, or to null if none will happen. */
async function readAutopayPlan(context, tenancyId, charges) {
  const autopay = await readDocument(getAutopayReference(context, tenancyId));
  if (!autopay?.enabled) return null;
  try {
    const { disabledReason, ...inputs } = await readAutopayInputs(context, autopay);
    if (disabledReason) return null;
    const nextRunDate = resolveRunDate(inputs.home, autopay, context.getCurrentTime());
    return planAutopay({ ...inputs, autopay: { ...autopay, nextRunDate }, charges });
  } catch (error) {
    // An autopay that waits for a correction pays nothing, so it must not hold back a reminder.
    if (error instanceof InvalidRecordError) return null;
    throw error;
  }
}

const includesCharge = (lines, { id }) => lines.some(({ charge }) => charge.id === id);

function describeAutopay(plan, charge, today) {
  if (!plan) return null;
  if (includesCharge(plan.unpaidLines, charge)) return t('Autopay won’t pay this.');
  if (plan.isCardExpired) return t('Your autopay card won’t be valid for this.');
  return includesCharge(plan.lateLines, charge) && plan.runDate >= today
    ? t('Autopay won’t pay this until {{date}}.', { date: formatWeekdayDate(plan.runDate) })
    : t('Autopay won’t pay this on time.');
}

function describeReminder(charge, { amountCents, plan }, { currency, today }) {
  const { label } = charge;
  const amount = formatMoney(amountCents, currency);
  const date = formatWeekdayDate(charge.dueDate);
  const isOverdue = charge.dueDate < today;
  const dueText = isOverdue
    ? t('{{amount}} was due {{date}}.', { amount, date })
    : t('{{amount}} is due {{date}}.', { amount, date });
  return {
    title: isOverdue ? t('{{label}} is overdue', { label }) : t('{{label}} is due soon', { label }),
    body: [dueText, describeAutopay(plan, charge, today)].filter(Boolean).join(' '),
  };
}

/**
 * Maps the id of each charge that needs reminders to their amount and the autopay's `plan`. A charge needs
 * none while a payment has reserved it, credit covers it, or autopay is going to pay it by its due date.
 */
async function readReminderDetails(context, tenancyId, today) {
  const charges = await readBalanceCharges(context, tenancyId);
  const plan = await readAutopayPlan(context, tenancyId, charges);
  const onTimeLines = plan?.runDate >= today && !plan.isCardExpired ? plan.onTimeLines : [];
  const lines = calculateBalance(charges, today).due.filter(
    ({ charge, uncoveredCents }) => uncoveredCents > 0 && !includesCharge(onTimeLines, charge),
  );
  return new Map(
    lines.map(({ charge, uncoveredCents }) => [charge.id, { amountCents: uncoveredCents, plan }]),
  );
}

/** Sends the reminder that is due, if any, and resolves to the time of the next check, or null. */
async function sendRentReminder(context, charge, detailsByTenancy) {
  requireValidFields('charges', charge, charge.invalidFields);
  if (getNetCents(charge) <= 0) return null;
  const { tenancy, property } = await readHome(context, charge.tenancyId);
  const timeZone = requireTimeZone(property);
  const now = context.getCurrentTime();
  const dueSoonAt = getReminderInstant(addCalendarDays(charge.dueDate, -REMINDER_LEAD_DAYS), timeZone);
  if (now < dueSoonAt) return dueSoonAt;

  const today = getZonedDate(now, timeZone);
  const isOverdue = charge.dueDate < today;
  if (!detailsByTenancy.has(tenancy.id)) {
    detailsByTenancy.set(tenancy.id, readReminderDetails(context, tenancy.id, today));
  }
  const details = (await detailsByTenancy.get(tenancy.id)).get(charge.id);
  if (details) {
    const currency = requireCurrency(tenancy);
    await notifyTenancy(context, tenancy, {
      id: `charge-${charge.id}-${charge.dueDate}-${isOverdue ? 'overdue' : 'due-soon'}`,
      kind: 'payments',
      createText: () => describeReminder(charge, details, { currency, today }),
      path: getChargePath(charge),
    });
    return isOverdue ? null : getReminderInstant(addCalendarDays(charge.dueDate, 1), timeZone);
  }
  // A reminder that was withheld is checked again each day.
  const todayAt = getReminderInstant(today, timeZone);
  return now < todayAt ? todayAt : getReminderInstant(addCalendarDays(today, 1), timeZone);
}

export function sendRentReminders(context) {
  // One read of a tenancy's balance serves all its charges.
  const detailsByTenancy = new Map();
  return processDueRecords(
    context,
    { collectionName: 'charges', fieldName: 'nextReminderAt' },
    async (charge) =>
      scheduleReminder(context, charge, await sendRentReminder(context, charge, detailsByTenancy)),
  );
}

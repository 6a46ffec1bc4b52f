import {
  addCalendarDays,
  countDaysBetween,
  formatDayCount,
  formatMonthDay,
  formatWeekdayDate,
  getNextMonthlyDate,
} from '../../functions/domain/calendarDate';
import { calculateQuote, exceedsAutopayLimit, selectChargesDueBy } from '../../functions/domain/charges';
import { formatChargeLabels } from '../../functions/domain/payments';

export const describeAutopayDay = (dayOfMonth) =>
  dayOfMonth === null ? 'On the due date' : `Day ${dayOfMonth} of each month`;

/** Estimates the debit on `runDate`. Rent that is due by then but not billed yet counts at the tenancy's rate. */
export function estimateDebit({
  tenancy,
  charges,
  latestRent,
  runDate,
  today,
  paymentMethod,
  paymentSettings,
  maxAmountCents,
}) {
  const dueCharges = selectChargesDueBy(charges, runDate);
  const expectedCharges = [];
  let dueDate = getNextMonthlyDate(today, tenancy.dueDay);
  while (dueDate <= runDate) {
    if (dueDate > (latestRent?.dueDate ?? '') && dueDate >= (tenancy.startDate ?? '')) {
      expectedCharges.push({
        label: `${formatMonthDay(dueDate)} rent`,
        amountCents: tenancy.rentAmountCents,
        status: 'open',
      });
    }
    dueDate = getNextMonthlyDate(addCalendarDays(dueDate, 1), tenancy.dueDay);
  }
  const allCharges = [...dueCharges, ...expectedCharges];
  const quote = calculateQuote({ charges: allCharges, paymentMethod, paymentSettings });
  return {
    ...quote,
    summary: allCharges.length > 0 ? formatChargeLabels(allCharges) : 'Nothing is due by then',
    isEstimate: expectedCharges.length > 0,
    isOverLimit: exceedsAutopayLimit(quote, maxAmountCents),
  };
}

/** Autopay takes only charges that are already due, so any day other than the due day pays rent late. */
export function describeLateness({ dayOfMonth, dueDay, today }) {
  if (dayOfMonth === null || dayOfMonth === dueDay) return null;
  const dueDate = getNextMonthlyDate(today, dueDay);
  const payDate = getNextMonthlyDate(dueDate, dayOfMonth);
  const lateness = formatDayCount(countDaysBetween(dueDate, payDate));
  return `Rent due ${formatWeekdayDate(dueDate)} would be paid ${formatWeekdayDate(payDate)}, ${lateness} late.`;
}

import { getNextUnbilledDueDate } from '../../functions/domain/balance';
import {
  addCalendarDays,
  countDaysBetween,
  formatDayCount,
  formatMonthDay,
  formatWeekdayDate,
  getNextMonthlyDate,
} from '../../functions/domain/calendarDate';
import { exceedsAutopayLimit, quotePayment } from '../../functions/domain/paymentQuote';
import { formatChargeLabels } from '../../functions/domain/payments';

export const describeAutopayDay = (dayOfMonth) =>
  dayOfMonth === null ? 'On the due date' : `Day ${dayOfMonth} of each month`;

/** Returns a balance line, at the tenancy's rate, for each rent that is due by `runDate` and not billed yet. */
function listExpectedRentLines({ tenancy, charges, runDate, today }) {
  const lines = [];
  let dueDate = getNextUnbilledDueDate({ tenancy, charges, today });
  while (dueDate && dueDate <= runDate) {
    const charge = { id: `expected/${dueDate}`, label: `${formatMonthDay(dueDate)} rent`, dueDate };
    lines.push({ charge, amountCents: tenancy.rentAmountCents });
    dueDate = getNextMonthlyDate(addCalendarDays(dueDate, 1), tenancy.dueDay);
  }
  return lines;
}

function summarizeDebit(items, chargeCount) {
  if (chargeCount === 0) return 'Nothing is due by then';
  if (items.length === 0) return 'Your credit covers it';
  const hasCredit = items.some(({ amountCents }) => amountCents < 0);
  return `${formatChargeLabels(items)}${hasCredit ? ', less credit' : ''}`;
}

/** Estimates the debit on `runDate`, with credit and with rent that is not billed yet. */
export function estimateDebit({
  tenancy,
  balance,
  runDate,
  today,
  paymentMethod,
  paymentSettings,
  maxAmountCents,
}) {
  const expectedLines = listExpectedRentLines({ tenancy, charges: balance.charges, runDate, today });
  const upcoming = [...balance.upcoming, ...expectedLines];
  const chargeIds = [...balance.due, ...upcoming]
    .filter(({ charge }) => charge.dueDate <= runDate)
    .map(({ charge }) => charge.id);
  const quote = quotePayment({
    balance: { ...balance, upcoming },
    chargeIds,
    paymentMethod,
    paymentSettings,
  });
  return {
    ...quote,
    summary: summarizeDebit(quote.items, chargeIds.length),
    isEstimate: expectedLines.length > 0,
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

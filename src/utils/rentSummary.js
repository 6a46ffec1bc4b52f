import { addCalendarDays, formatWeekdayDate, getNextMonthlyDate } from '../../functions/domain/calendarDate';
import {
  getRemainingCents,
  isChargePayable,
  selectChargesDueBy,
  sumProcessingCents,
  sumRemainingCents,
} from '../../functions/domain/charges';
import { formatMoney } from '../../functions/domain/money';
import { formatChargeLabels } from '../../functions/domain/payments';
import { describeDueDate } from './dates';

/** The next rent that has not been billed yet, from the tenancy's terms. */
function projectNextRent({ tenancy, latestRent, today }) {
  const candidates = [
    today,
    tenancy.startDate,
    latestRent?.dueDate && addCalendarDays(latestRent.dueDate, 1),
  ];
  const earliestDate = candidates.filter(Boolean).sort().at(-1);
  return { dueDate: getNextMonthlyDate(earliestDate, tenancy.dueDay), amountCents: tenancy.rentAmountCents };
}

function describeCharges(charges, currency, today) {
  if (charges.length === 0) return null;
  const overdueCharges = charges.filter((charge) => charge.dueDate < today);
  const state = overdueCharges.length === charges.length ? 'overdue' : 'due';
  return `Also ${state}: ${formatChargeLabels(charges)}, ${formatMoney(sumRemainingCents(charges), currency)}`;
}

/** Describes Home's card: the next rent, anything else that is due, and the charges that its button pays. */
export function summarizeRent({ tenancy, charges, latestRent, today }) {
  const billedRent = charges.find(
    (charge) => charge.kind === 'rent' && isChargePayable(charge) && charge.dueDate,
  );
  const processingCents = sumProcessingCents(charges);
  const processingNote =
    processingCents > 0 && `${formatMoney(processingCents, tenancy.currency)} is processing`;

  if (tenancy.status === 'ended') {
    const dueCharges = charges.filter(isChargePayable);
    const badge = { label: 'Tenancy ended', isOverdue: false };
    return {
      caption: 'Balance due',
      amountCents: sumRemainingCents(dueCharges),
      badge,
      dueCharges,
      notes: [processingNote].filter(Boolean),
    };
  }

  const rent = billedRent
    ? { dueDate: billedRent.dueDate, amountCents: getRemainingCents(billedRent) }
    : projectNextRent({ tenancy, latestRent, today });
  const dueCharges = selectChargesDueBy(charges, rent.dueDate > today ? rent.dueDate : today);
  const otherNote = describeCharges(
    dueCharges.filter((charge) => charge !== billedRent),
    tenancy.currency,
    today,
  );
  const paidUpNote = dueCharges.length === 0 && !processingNote && 'Nothing to pay right now';
  return {
    caption: `${rent.dueDate < today ? 'Rent' : 'Next rent'} · ${formatWeekdayDate(rent.dueDate)}`,
    amountCents: rent.amountCents,
    badge: describeDueDate(rent.dueDate, today),
    dueCharges,
    notes: [otherNote, processingNote, paidUpNote].filter(Boolean),
  };
}

import { addCalendarDays, countDaysBetween, getNextMonthlyDate } from './calendarDate.js';
import { getAvailableCents, getNetCents, isChargeValid, isRentCharge } from './charges.js';
import { sumCents } from './money.js';

const DUE_WINDOW_DAYS = 7;

/**
 * @typedef {object} BalanceLine
 * @property {object} charge
 * @property {number} amountCents Positive, except for a credit that is processing.
 * @property {number} [uncoveredCents] On a due or upcoming line: what is left after credit, applied oldest first.
 *
 * @typedef {object} Balance
 * @property {BalanceLine[]} due Overdue, or due within 7 days. Every list is oldest first.
 * @property {BalanceLine[]} upcoming
 * @property {BalanceLine[]} processing Reserved by a payment that has not settled.
 * @property {BalanceLine[]} credits
 * @property {object[]} invalidCharges They are in no total, and the landlord must fix them.
 * @property {number} dueCents
 * @property {number} upcomingCents
 * @property {number} processingCents
 * @property {number} creditCents
 * @property {number} balanceDueCents Due less credit, and never negative.
 * @property {number} overdueCents The part of `balanceDueCents` that is past its due date.
 */

const compareOldestFirst = (left, right) =>
  left.dueDate.localeCompare(right.dueDate) || (left.id < right.id ? -1 : 1);

export const sumLines = (lines) => sumCents(lines.map(({ amountCents }) => amountCents));

/** Splits `totalCents` over `lines` in order, and returns each line's share. */
export function allocateCents(lines, totalCents) {
  let remainingCents = totalCents;
  return lines.map(({ amountCents }) => {
    const shareCents = Math.min(amountCents, remainingCents);
    remainingCents -= shareCents;
    return shareCents;
  });
}

/**
 * The one calculation of what a tenant owes.
 *
 * @param {object[]} charges The tenancy's unpaid and unreconciled charges. Settled ones change nothing.
 * @param {string} today The calendar date at the property.
 * @returns {Balance}
 */
export function calculateBalance(charges, today) {
  const validCharges = charges.filter(isChargeValid).sort(compareOldestFirst);
  const listLines = (getCents) => validCharges.map((charge) => ({ charge, amountCents: getCents(charge) }));
  const isPositive = ({ amountCents }) => amountCents > 0;

  const credits = listLines((charge) => -getAvailableCents(charge)).filter(isPositive);
  const processing = listLines((charge) => getNetCents(charge) - getAvailableCents(charge)).filter(
    ({ amountCents }) => amountCents !== 0,
  );
  const payableLines = listLines(getAvailableCents).filter(isPositive);
  const coveredCents = allocateCents(payableLines, sumLines(credits));
  const lines = payableLines.map((line, index) => ({
    ...line,
    uncoveredCents: line.amountCents - coveredCents[index],
  }));

  const lastDueDate = addCalendarDays(today, DUE_WINDOW_DAYS);
  const due = lines.filter(({ charge }) => charge.dueDate <= lastDueDate);
  const upcoming = lines.filter(({ charge }) => charge.dueDate > lastDueDate);
  const sumUncovered = (dueLines) => sumCents(dueLines.map(({ uncoveredCents }) => uncoveredCents));
  return {
    due,
    upcoming,
    processing,
    credits,
    invalidCharges: charges.filter((charge) => !isChargeValid(charge)),
    dueCents: sumLines(due),
    upcomingCents: sumLines(upcoming),
    processingCents: sumLines(processing),
    creditCents: sumLines(credits),
    balanceDueCents: sumUncovered(due),
    overdueCents: sumUncovered(due.filter(({ charge }) => charge.dueDate < today)),
  };
}

/** Returns the due day that a rent charge covers, which is the one nearest to its own due date. */
export function getCoveredDueDate(charge, dueDay) {
  const nextDate = getNextMonthlyDate(charge.dueDate, dueDay);
  const previousDate = getNextMonthlyDate(addCalendarDays(nextDate, -31), dueDay);
  const isNextNearer =
    countDaysBetween(charge.dueDate, nextDate) <= countDaysBetween(previousDate, charge.dueDate);
  return isNextNearer ? nextDate : previousDate;
}

/**
 * Returns the first due day from `today` that no rent charge covers, or null if the tenancy has ended or its terms
 * are invalid. `charges` must include the latest rent, paid or not.
 */
export function getNextUnbilledDueDate({ tenancy, charges, today }) {
  if (tenancy.status !== 'active' || tenancy.invalidFields.length > 0) return null;
  const datesAfterRent = charges
    .filter((charge) => isChargeValid(charge) && isRentCharge(charge, tenancy))
    .map((charge) => addCalendarDays(getCoveredDueDate(charge, tenancy.dueDay), 1));
  const earliestDate = [today, tenancy.startDate ?? today, ...datesAfterRent].sort().at(-1);
  return getNextMonthlyDate(earliestDate, tenancy.dueDay);
}

/**
 * Returns the oldest rent that is still to pay, or else an estimate from the tenancy, which has no `charge` and
 * belongs in no total. Returns null if there is neither.
 *
 * @returns {?{dueDate: string, amountCents: number, charge: ?object}}
 */
export function findNextRent({ tenancy, balance, charges, today }) {
  const line = [...balance.due, ...balance.upcoming].find(
    ({ charge, uncoveredCents }) =>
      isRentCharge(charge, tenancy) && (uncoveredCents > 0 || charge.dueDate >= today),
  );
  if (line) return { dueDate: line.charge.dueDate, amountCents: line.amountCents, charge: line.charge };
  const dueDate = getNextUnbilledDueDate({ tenancy, charges, today });
  return dueDate && { dueDate, amountCents: tenancy.rentAmountCents, charge: null };
}

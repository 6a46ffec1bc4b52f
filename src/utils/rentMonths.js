import { allocateCents, getCoveredDueDate, sumLines } from '../../functions/domain/balance';
import { addCalendarDays } from '../../functions/domain/calendarDate';
import { getAvailableCents, getNetCents, isRentCharge } from '../../functions/domain/charges';
import { isRecordedPayment } from '../../functions/domain/payments';
import { getPaymentDate, isPaymentCounted, sumCountedItems } from './chargeHistory';

/**
 * @typedef {object} RentMonth
 * @property {string} month `YYYY-MM`.
 * @property {'late' | 'pending' | 'unknown' | 'onTime'} status `pending` is not yet due, or processing.
 */

/** A rent charge covers the nearest due day, which is at most this far from its due date. */
const MAX_COVERED_DISTANCE_DAYS = 16;

/** A month with several rent charges takes the first of these that any of them has. */
const STATUS_PRECEDENCE = ['late', 'pending', 'unknown', 'onTime'];

const mergeStatuses = (statuses) => STATUS_PRECEDENCE.find((status) => statuses.includes(status));

function getPaymentStatus({ payment, paidDate }, dueDate) {
  if (!payment.isPaidDateEstimated) return paidDate <= dueDate ? 'onTime' : 'late';
  // The tenant paid no later than the day on which the landlord recorded it.
  return payment.recordedDate <= dueDate ? 'onTime' : 'unknown';
}

/** A payment spends its credit on its oldest charges first. */
function isPaidByCredit(payment, chargeId) {
  const chargeItems = payment.items.filter(({ amountCents }) => amountCents > 0);
  const creditShares = allocateCents(chargeItems, sumLines(chargeItems) - sumLines(payment.items));
  return chargeItems.some(
    (item, index) => item.chargeId === chargeId && item.amountCents === creditShares[index],
  );
}

/** Returns the payments that made up the charge's amount. A correction cancels the latest ones before it. */
function listCompletingItems(charge, items, clock) {
  const keptItems = [];
  for (const { payment, amountCents } of items.filter((item) => isPaymentCounted(item.payment))) {
    if (amountCents > 0) {
      keptItems.push({ payment, amountCents, paidDate: getPaymentDate(payment, clock) });
    }
    if (amountCents < 0 && isRecordedPayment(payment)) {
      const newestItems = keptItems.filter((item) => isRecordedPayment(item.payment)).reverse();
      allocateCents(newestItems, -amountCents).forEach((cents, index) => {
        newestItems[index].amountCents -= cents;
      });
    }
  }
  keptItems.sort((left, right) => left.paidDate.localeCompare(right.paidDate));
  const shares = allocateCents(keptItems, charge.amountCents);
  return keptItems.filter((item, index) => shares[index] > 0);
}

/** Returns the charge without any raise after its due date, which the tenant could not have paid on time. */
function excludeLateRaise(charge) {
  const { amountCents, amountWhenDue, dueDate } = charge;
  if (amountWhenDue?.dueDate !== dueDate) return charge;
  return { ...charge, amountCents: Math.min(amountCents, amountWhenDue.amountCents) };
}

function getRentStatus(charge, { items, isCoveredByCredit, today, clock }) {
  if (charge.dueDate > today) return 'pending';
  if (getNetCents(charge) > 0) {
    if (charge.dueDate === today || getAvailableCents(charge) === 0) return 'pending';
    return isCoveredByCredit ? 'unknown' : 'late';
  }
  if (sumCountedItems(items) + charge.creditUsedCents < charge.amountCents) return 'unknown';
  const statuses = listCompletingItems(charge, items, clock)
    .filter(({ payment }) => !isPaidByCredit(payment, charge.id))
    .map((item) => getPaymentStatus(item, charge.dueDate));
  return mergeStatuses(statuses) ?? 'unknown';
}

/** @returns {RentMonth[]} One for each month of `period` that one of the valid `charges` covers, oldest first. */
export function listRentMonths({ tenancy, charges, itemsByChargeId, balance, today, clock, period }) {
  const { startDate, endDate } = period ?? { startDate: '', endDate: today };
  // Date arithmetic dominates the cost of a long history, so earlier charges are dropped before it.
  const earliestDueDate = startDate && addCalendarDays(startDate, -MAX_COVERED_DISTANCE_DAYS);
  const rentCharges = charges.filter(
    (charge) => charge.dueDate >= earliestDueDate && isRentCharge(charge, tenancy),
  );
  const coveredIds = new Set(
    balance.due.filter(({ uncoveredCents }) => uncoveredCents === 0).map(({ charge }) => charge.id),
  );
  const statusesByMonth = new Map();
  for (const charge of rentCharges) {
    const month = (tenancy.dueDay ? getCoveredDueDate(charge, tenancy.dueDay) : charge.dueDate).slice(0, 7);
    const items = itemsByChargeId.get(charge.id) ?? [];
    const status = getRentStatus(excludeLateRaise(charge), {
      items,
      isCoveredByCredit: coveredIds.has(charge.id),
      today,
      clock,
    });
    statusesByMonth.set(month, mergeStatuses([status, statusesByMonth.get(month)]));
  }
  return [...statusesByMonth.keys()]
    .filter((month) => month >= startDate.slice(0, 7) && month <= endDate.slice(0, 7))
    .sort()
    .map((month) => ({ month, status: statusesByMonth.get(month) }));
}

export function countRentMonths(rentMonths) {
  const countStatus = (status) => rentMonths.filter((rentMonth) => rentMonth.status === status).length;
  const onTimeCount = countStatus('onTime');
  return { onTimeCount, knownCount: onTimeCount + countStatus('late'), unknownCount: countStatus('unknown') };
}

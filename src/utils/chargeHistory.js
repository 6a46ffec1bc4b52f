import { formatChargeLabel } from '../../functions/domain/chargeLabels';
import { getAppliedCents } from '../../functions/domain/charges';
import { sumCents } from '../../functions/domain/money';
import { isRecordedPayment } from '../../functions/domain/payments';

/**
 * @typedef {object} ChargeItem One payment's share of one charge.
 * @property {object} payment
 * @property {string} label
 * @property {number} amountCents Negative for credit that was used, and for a correction.
 */

export const isPaymentCounted = (payment) => payment.status === 'succeeded';

/** Returns the day on which the tenant paid. For an online payment that is its start, however long it took to clear. */
export const getPaymentDate = (payment, clock) =>
  (isRecordedPayment(payment) && payment.paidDate) || clock.getDate(payment.createdAt);

/** @returns {Map<string, ChargeItem[]>} By charge id, in the order of `payments`. */
export function groupItemsByCharge(payments) {
  const itemsByChargeId = new Map();
  for (const payment of payments) {
    for (const item of payment.items) {
      const { chargeId, amountCents } = item;
      if (!itemsByChargeId.has(chargeId)) itemsByChargeId.set(chargeId, []);
      itemsByChargeId.get(chargeId).push({ payment, label: formatChargeLabel(item), amountCents });
    }
  }
  return itemsByChargeId;
}

export const sumCountedItems = (items) =>
  sumCents(items.filter(({ payment }) => isPaymentCounted(payment)).map(({ amountCents }) => amountCents));

/**
 * Splits the part of `getAppliedCents` that no payment in `items` explains. `settledCents` is what only the status
 * `paid` adds to a charge that has money against it. The amount may have been raised since, so it is not a payment.
 */
export function getUnexplainedAmounts(charge, items) {
  const explainedCents = sumCountedItems(items);
  const unexplainedCents = getAppliedCents(charge) - explainedCents;
  const knownPaidCents = Math.max(charge.paidCents, explainedCents + charge.creditUsedCents);
  const isSettledByStatus = charge.status === 'paid' && knownPaidCents > 0;
  const settledCents = isSettledByStatus ? Math.max(0, charge.amountCents - knownPaidCents) : 0;
  return { undatedCents: unexplainedCents - settledCents, settledCents };
}

import { sumCents } from './money.js';
import { calculateSurchargeCents } from './surcharge.js';

export const UNPAID_CHARGE_STATUSES = ['open', 'partially_paid'];

export function getRemainingCents(charge) {
  return charge.status === 'paid' ? 0 : Math.max(0, charge.amountCents - (charge.paidCents ?? 0));
}

/** True if the charge has a whole, positive remainder and no payment has reserved it. */
export function isChargePayable(charge) {
  const remainingCents = getRemainingCents(charge);
  return (
    UNPAID_CHARGE_STATUSES.includes(charge.status) &&
    !charge.activePaymentId &&
    Number.isSafeInteger(remainingCents) &&
    remainingCents > 0
  );
}

export function selectChargesDueBy(charges, date) {
  return charges.filter(
    (charge) => isChargePayable(charge) && Boolean(charge.dueDate) && charge.dueDate <= date,
  );
}

export const sumRemainingCents = (charges) => sumCents(charges.map(getRemainingCents));

/** Sums the charges that an unsettled payment has reserved. */
export const sumProcessingCents = (charges) =>
  sumRemainingCents(charges.filter((charge) => charge.activePaymentId));

/** Returns the lines of a payment for `charges`. Review shows them, and the payment stores them. */
export function listPaymentItems(charges) {
  return charges.map((charge) => ({
    chargeId: charge.id,
    label: String(charge.label ?? 'Charge'),
    amountCents: getRemainingCents(charge),
  }));
}

/** Returns the charge's `paidCents` and `status` after `deltaCents` is paid (positive) or reversed (negative). */
export function applyPaidCents(charge, deltaCents) {
  const paidCents = Math.max(0, (charge.paidCents ?? 0) + deltaCents);
  if (paidCents >= charge.amountCents) return { paidCents, status: 'paid' };
  return { paidCents, status: paidCents > 0 ? 'partially_paid' : 'open' };
}

/** Prices a payment. The app displays this quote and the server recomputes it. */
export function calculateQuote({ charges, paymentMethod, paymentSettings }) {
  const baseCents = sumRemainingCents(charges);
  const surchargeCents =
    baseCents > 0 ? calculateSurchargeCents({ baseCents, paymentMethod, paymentSettings }) : 0;
  return { baseCents, surchargeCents, totalCents: baseCents + surchargeCents };
}

/** Autopay's limit includes the surcharge. A null `maxAmountCents` is no limit. */
export const exceedsAutopayLimit = (quote, maxAmountCents) =>
  maxAmountCents !== null && quote.totalCents > maxAmountCents;

import { sumCents } from './money.js';
import { calculateSurchargeCents } from './surcharge.js';

export const UNPAID_CHARGE_STATUSES = ['open', 'partially_paid'];

export const CHARGE_STATUSES = [...UNPAID_CHARGE_STATUSES, 'paid'];

/** An invalid charge has no known remainder, so it adds nothing to any total. */
export function getRemainingCents(charge) {
  if (charge.status === 'paid' || charge.invalidFields?.length > 0) return 0;
  return Math.max(0, charge.amountCents - (charge.paidCents ?? 0));
}

/** True if the charge is valid, has a remainder, and no payment has reserved it. */
export const isChargePayable = (charge) => !charge.activePaymentId && getRemainingCents(charge) > 0;

export function selectChargesDueBy(charges, date) {
  return charges.filter((charge) => isChargePayable(charge) && charge.dueDate <= date);
}

export const sumRemainingCents = (charges) => sumCents(charges.map(getRemainingCents));

/** Sums the charges that an unsettled payment has reserved. */
export const sumProcessingCents = (charges) =>
  sumRemainingCents(charges.filter((charge) => charge.activePaymentId));

/** Returns the lines of a payment for `charges`. Review shows them, and the payment stores them. */
export function listPaymentItems(charges) {
  return charges.map((charge) => ({
    chargeId: charge.id,
    label: charge.label,
    amountCents: getRemainingCents(charge),
  }));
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

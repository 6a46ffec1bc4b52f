import { allocateCents, sumLines } from './balance.js';
import { createOverpaymentLabelFields, formatChargeLabel, getLabelFields } from './chargeLabels.js';
import { calculateSurchargeCents } from './surcharge.js';

/**
 * @typedef {object} PaymentItem
 * @property {string} chargeId
 * @property {string} label
 * @property {string} [overpaidLabel] Set if `label` was generated for an overpayment.
 * @property {number} amountCents Negative for credit that the payment uses.
 *
 * @typedef {object} Allocation
 * @property {PaymentItem[]} items Charges oldest first, then credits. They add up to `baseCents`.
 * @property {number} owedCents The selected charges less credit. At 0 there is nothing to pay, and no item.
 * @property {number} baseCents What the bank or card pays, before any surcharge.
 */

const toItems = (lines, amounts, selectLabelFields) =>
  lines
    .map(({ charge }, index) => ({
      chargeId: charge.id,
      ...selectLabelFields(charge),
      amountCents: amounts[index],
    }))
    .filter(({ amountCents }) => amountCents !== 0);

/** Credit is a charge with a negative amount, or what was paid beyond a charge. */
const getCreditLabelFields = (charge) =>
  charge.amountCents < 0 ? getLabelFields(charge) : createOverpaymentLabelFields(charge.label);

export const getCreditLabel = (charge) => formatChargeLabel(getCreditLabelFields(charge));

/**
 * Spreads the open credit and the tenant's money over the payable charges among `chargeIds`, oldest first. Review
 * shows the result, and the server computes it again.
 *
 * @param {object} input
 * @param {import('./balance.js').Balance} input.balance
 * @param {string[]} input.chargeIds
 * @param {?number} [input.partCents] Pays only this much, up to what is owed.
 * @returns {Allocation}
 */
export function allocatePayment({ balance, chargeIds, partCents = null }) {
  const lines = [...balance.due, ...balance.upcoming].filter(({ charge }) => chargeIds.includes(charge.id));
  const owedCents = sumLines(lines) - balance.creditCents;
  if (owedCents <= 0) return { items: [], owedCents: 0, baseCents: 0 };
  const baseCents = Math.min(partCents ?? owedCents, owedCents);
  const items = [
    ...toItems(lines, allocateCents(lines, baseCents + balance.creditCents), getLabelFields),
    ...toItems(
      balance.credits,
      balance.credits.map(({ amountCents }) => -amountCents),
      getCreditLabelFields,
    ),
  ];
  return { items, owedCents, baseCents };
}

/** Adds the surcharge, which is on what the card pays. */
export function quotePayment({ paymentMethod, paymentSettings, ...selection }) {
  const allocation = allocatePayment(selection);
  const { baseCents } = allocation;
  const surchargeCents =
    baseCents > 0 ? calculateSurchargeCents({ baseCents, paymentMethod, paymentSettings }) : 0;
  return { ...allocation, surchargeCents, totalCents: baseCents + surchargeCents };
}

import {
  getAppliedCents,
  getSettledAmounts,
  isChargeUnreconciled,
  isChargeValid,
  listReservations,
} from '../../domain/charges.js';
import { sumCents } from '../../domain/money.js';

/**
 * @typedef {object} MoneyChange
 * @property {?string} paymentId The payment whose reservation `reservedCents` replaces.
 * @property {number} reservedCents Signed like a payment item. 0 releases the reservation.
 * @property {number} paidCents Added to the charge's `paidCents`.
 * @property {number} creditUsedCents Added to the charge's `creditUsedCents`.
 */

/** @returns {MoneyChange} */
export const createMoneyChange = (fields) => ({
  paymentId: null,
  reservedCents: 0,
  paidCents: 0,
  creditUsedCents: 0,
  ...fields,
});

/** Returns the amount that `changes` add to `getAppliedCents`. */
export const sumAppliedCents = (changes) =>
  sumCents(changes.map(({ paidCents, creditUsedCents }) => paidCents - creditUsedCents));

/** A credit with `paidCents` is invalid, and so is a negative `paidCents`. */
function normalizeAmounts(amountCents, paidCents, creditUsedCents) {
  if (amountCents < 0) return { paidCents: 0, creditUsedCents: creditUsedCents - paidCents };
  return {
    paidCents: Math.max(0, paidCents - Math.min(0, creditUsedCents)),
    creditUsedCents: Math.max(0, creditUsedCents),
  };
}

function deriveStatus(amountCents, { paidCents, creditUsedCents }) {
  const netCents = amountCents - paidCents + creditUsedCents;
  if (amountCents < 0) return netCents === 0 ? 'paid' : 'open';
  if (netCents <= 0) return 'paid';
  return paidCents > 0 ? 'partially_paid' : 'open';
}

function replaceReservation(reservations, { paymentId, reservedCents }) {
  const others = reservations.filter((reservation) => reservation.paymentId !== paymentId);
  return reservedCents === 0 ? others : [...others, { paymentId, amountCents: reservedCents }];
}

/**
 * Returns the fields to write for `newChanges`. Every server write to a charge's money comes from here.
 *
 * An invalid charge keeps its values and reservations, and its changes wait in `deferredChanges` for the correction.
 * `serverAppliedCents` takes the whole change, so if the landlord has already taken back a payment that the bank
 * then returns, the trigger records the entry that cancels the landlord's.
 *
 * @param {MoneyChange[]} newChanges
 */
export function createMoneyFields(charge, newChanges) {
  const changes = [...charge.deferredChanges, ...newChanges];
  if (!isChargeValid(charge)) return { deferredChanges: changes, isUnreconciled: true };
  const settledAmounts = getSettledAmounts(charge);
  const sumField = (name) => sumCents([settledAmounts, ...changes].map((amounts) => amounts[name]));
  const amounts = normalizeAmounts(charge.amountCents, sumField('paidCents'), sumField('creditUsedCents'));
  const reservations = changes.reduce(replaceReservation, listReservations(charge));
  const fields = {
    ...amounts,
    status: deriveStatus(charge.amountCents, amounts),
    reservations,
    activePaymentId: reservations[0]?.paymentId ?? null,
    serverAppliedCents: charge.serverAppliedCents + sumAppliedCents(changes),
    deferredChanges: [],
  };
  return { ...fields, isUnreconciled: isChargeUnreconciled({ ...charge, ...fields }) };
}

/** `charge` must have been read in `transaction`. */
export function applyMoneyChange({ firestore }, transaction, charge, changeFields) {
  const fields = createMoneyFields(charge, [createMoneyChange(changeFields)]);
  transaction.update(firestore.doc(`charges/${charge.id}`), fields);
}

/**
 * The status `paid` makes a charge read as settled at any amount, but an edit of the amount pays nothing. Returns
 * the change that restores what had been paid before such an edit, or null for any other write.
 */
export function getAmountEditChange(before, after) {
  if (before?.status !== 'paid' || after.status !== 'paid' || before.amountCents === after.amountCents) {
    return null;
  }
  const getDifference = (name) => {
    const actualCents = before[name] === after[name] ? getSettledAmounts(before)[name] : after[name];
    return actualCents - getSettledAmounts(after)[name];
  };
  const [paidCents, creditUsedCents] = ['paidCents', 'creditUsedCents'].map(getDifference);
  return paidCents === creditUsedCents ? null : createMoneyChange({ paidCents, creditUsedCents });
}

/**
 * Returns what the landlord recorded as paid in one write between two valid states. It depends on that write
 * alone, so the order and the repetition of events do not matter. `before` is null for a new charge.
 */
export function getRecordedCents(before, after) {
  const getLandlordCents = (charge) => (charge ? getAppliedCents(charge) - charge.serverAppliedCents : 0);
  const editChange = getAmountEditChange(before, after);
  return getLandlordCents(after) - getLandlordCents(before) + sumAppliedCents(editChange ? [editChange] : []);
}

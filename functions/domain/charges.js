import { sumCents } from './money.js';

// The arithmetic of one charge. Amounts are signed: positive is owed, and negative is credit.

export const UNPAID_CHARGE_STATUSES = ['open', 'partially_paid'];

export const CHARGE_STATUSES = [...UNPAID_CHARGE_STATUSES, 'paid'];

export const isChargeValid = (charge) => charge.invalidFields.length === 0;

/** A charge without a `kind` is rent if it has the rent's amount, or had it when the rent changed. */
export const isRentCharge = (charge, tenancy) =>
  charge.amountCents > 0 &&
  (charge.kind
    ? charge.kind === 'rent'
    : charge.isFormerRent || charge.amountCents === tenancy.rentAmountCents);

/** The status `paid` settles a charge, or uses up a credit, even if the console left the amounts unchanged. */
export function getSettledAmounts({ amountCents, paidCents, creditUsedCents, status }) {
  if (status !== 'paid') return { paidCents, creditUsedCents };
  return {
    paidCents: Math.max(paidCents, amountCents),
    creditUsedCents: Math.max(creditUsedCents, -amountCents),
  };
}

/** Returns what has been paid toward the charge, less the credit that has been taken from it. */
export function getAppliedCents(charge) {
  const { paidCents, creditUsedCents } = getSettledAmounts(charge);
  return paidCents - creditUsedCents;
}

/** Returns what is left of the charge, payments in progress included. An invalid charge adds nothing to any total. */
export const getNetCents = (charge) =>
  isChargeValid(charge) ? charge.amountCents - getAppliedCents(charge) : 0;

/** Format version 1 stored no amounts, and its `activePaymentId` reserved all that was left. */
export function listReservations(charge) {
  if (charge.reservations.length > 0 || !charge.activePaymentId) return charge.reservations;
  return [{ paymentId: charge.activePaymentId, amountCents: getNetCents(charge) }];
}

/** Returns the part of `getNetCents` that no payment has reserved: payable if positive, usable credit if negative. */
export function getAvailableCents(charge) {
  const netCents = getNetCents(charge);
  const amounts = listReservations(charge).map(({ amountCents }) => amountCents);
  const reservedCents = sumCents(amounts.filter((cents) => Math.sign(cents) === Math.sign(netCents)));
  // A charge that is lowered below its reservation becomes credit only when that payment has settled.
  return Math.abs(reservedCents) >= Math.abs(netCents) ? 0 : netCents - reservedCents;
}

/**
 * True for a charge that matters to the balance and that the query for unpaid charges can miss: an invalid one,
 * or one with the status `paid` that is not even. The server stores this as `isUnreconciled`.
 */
export const isChargeUnreconciled = (charge) =>
  !isChargeValid(charge) ||
  (charge.status === 'paid' && (getNetCents(charge) !== 0 || listReservations(charge).length > 0));

/** Joins query results that can overlap. */
export const mergeCharges = (...lists) => [
  ...new Map(lists.flat().map((charge) => [charge.id, charge])).values(),
];

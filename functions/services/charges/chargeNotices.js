import { formatWeekdayDate } from '../../domain/calendarDate.js';
import { getAppliedCents, getNetCents, isChargeValid } from '../../domain/charges.js';
import { formatMoney } from '../../domain/money.js';
import { getAmountEditChange, sumAppliedCents } from './chargeMoney.js';

export const getChargePath = (charge) => `charges/${encodeURIComponent(charge.id)}`;

export function hasNewTerms(before, after) {
  if (!before || !isChargeValid(before)) return true;
  return ['tenancyId', 'amountCents', 'dueDate'].some((name) => before[name] !== after[name]);
}

/** Returns what the write leaves of the charge once the server has applied its own changes. */
function getRemainingCents(before, after) {
  const editChange = before && isChargeValid(before) && getAmountEditChange(before, after);
  return (
    getNetCents(after) - sumAppliedCents([...after.deferredChanges, ...(editChange ? [editChange] : [])])
  );
}

function describeRemainder({ before, after }, currency) {
  const remainingCents = getRemainingCents(before, after);
  const amount = formatMoney(Math.abs(remainingCents), currency);
  if (remainingCents > 0) return `${amount} is due ${formatWeekdayDate(after.dueDate)}.`;
  if (remainingCents < 0) return `${amount} of credit goes toward your next payment.`;
  return after.amountCents < 0 ? 'None of this credit is left.' : 'Nothing is left to pay.';
}

function describeEntry(change, entry, currency) {
  const { label, amountCents } = change.after;
  const amount = formatMoney(Math.abs(entry.totalCents), currency);
  const remainder = describeRemainder(change, currency);
  const path = `payments/${entry.id}`;
  if (amountCents < 0) return { title: `Credit updated: ${label}`, body: remainder, path };
  return entry.totalCents > 0
    ? { title: `Payment recorded: ${label}`, body: `Your landlord recorded ${amount}. ${remainder}`, path }
    : {
        title: `Payment reversed: ${label}`,
        body: `Your landlord took ${amount} off what was paid. ${remainder}`,
        path,
      };
}

function describeTerms(change, currency) {
  const { before, after } = change;
  const noun = after.amountCents < 0 ? 'Credit' : 'Charge';
  const isNew = before?.tenancyId !== after.tenancyId;
  return {
    title: `${isNew ? `New ${noun.toLowerCase()}` : `${noun} updated`}: ${after.label}`,
    body: describeRemainder(change, currency),
    path: getChargePath(after),
  };
}

const describeRedatedEntry = (charge, entry, currency) => ({
  title: `Payment date updated: ${charge.label}`,
  body: `Your landlord recorded that you paid ${formatMoney(entry.totalCents, currency)} on ${formatWeekdayDate(entry.paidDate)}.`,
  path: `payments/${entry.id}`,
});

const describeInvalidCharge = (charge) => ({
  title: `Your landlord needs to fix ${charge.label}`,
  body:
    charge.amountCents < 0
      ? 'Its details are incomplete, so it isn’t being deducted from what you owe. Ask your landlord to correct it.'
      : 'Its details are incomplete, so it can’t be paid and autopay won’t take it. Ask your landlord to correct it.',
  path: getChargePath(charge),
});

/**
 * Returns a function of the currency that gives the one notification for a write to a charge, or null if the tenant
 * is not told. `entry` is the write's ledger entry and `redatedEntry` the entry whose date it changed, or null.
 */
export function selectChargeNotice(change, entry, redatedEntry) {
  const { before, after } = change;
  if (!isChargeValid(after)) {
    const isKnown = before?.tenancyId === after.tenancyId && !isChargeValid(before);
    return isKnown || !after.tenancyId ? null : () => describeInvalidCharge(after);
  }
  if (!before) {
    // The notification of the deleted charge announces its overpayment credit.
    if (after.overpaidChargeId) return null;
    const isHistory = after.status === 'paid' || getNetCents(after) === 0;
    return isHistory ? null : (currency) => describeTerms(change, currency);
  }
  // A return of a payment that the landlord had already taken back adds an entry and pays nothing.
  const isOffsetOnly = entry?.totalCents > 0 && after.amountCents > 0 && getAppliedCents(after) <= 0;
  if (entry && !isOffsetOnly) return (currency) => describeEntry(change, entry, currency);
  if (hasNewTerms(before, after)) return (currency) => describeTerms(change, currency);
  return redatedEntry ? (currency) => describeRedatedEntry(after, redatedEntry, currency) : null;
}

export function describeRemoval(charge, overpaymentCents, currency) {
  const title = `${charge.amountCents < 0 ? 'Credit' : 'Charge'} removed: ${charge.label}`;
  if (!isChargeValid(charge)) return { title, body: 'Your landlord removed it.', path: 'pay' };
  const formatAmount = (cents) => formatMoney(Math.abs(cents), currency);
  const appliedCents = getAppliedCents(charge);
  const sentences = [
    `Your landlord removed this ${formatAmount(charge.amountCents)} ${charge.amountCents < 0 ? 'credit' : 'charge'}.`,
    appliedCents > 0 && `You had paid ${formatAmount(appliedCents)} toward it.`,
    appliedCents < 0 && `You had used ${formatAmount(appliedCents)} of it.`,
    overpaymentCents > 0 && `The ${formatAmount(overpaymentCents)} you overpaid stays as credit.`,
    charge.activePaymentId && 'A payment that includes it is still processing.',
  ];
  return { title, body: sentences.filter(Boolean).join(' '), path: 'pay' };
}

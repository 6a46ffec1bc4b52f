import { formatWeekdayDate } from '../../domain/calendarDate.js';
import { formatChargeLabel } from '../../domain/chargeLabels.js';
import { getAppliedCents, getNetCents, isChargeValid } from '../../domain/charges.js';
import { formatMoney } from '../../domain/money.js';
import { t } from '../../domain/translation.js';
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
  if (remainingCents > 0) {
    return t('{{amount}} is due {{date}}.', { amount, date: formatWeekdayDate(after.dueDate) });
  }
  if (remainingCents < 0) return t('{{amount}} of credit goes toward your next payment.', { amount });
  return after.amountCents < 0 ? t('None of this credit is left.') : t('Nothing is left to pay.');
}

function describeEntry(change, entry, currency) {
  const label = formatChargeLabel(change.after);
  const amount = formatMoney(Math.abs(entry.totalCents), currency);
  const remainder = describeRemainder(change, currency);
  if (change.after.amountCents < 0) {
    return { title: t('Credit updated: {{label}}', { label }), body: remainder };
  }
  return entry.totalCents > 0
    ? {
        title: t('Payment recorded: {{label}}', { label }),
        body: `${t('Your landlord recorded {{amount}}.', { amount })} ${remainder}`,
      }
    : {
        title: t('Payment reversed: {{label}}', { label }),
        body: `${t('Your landlord took {{amount}} off what was paid.', { amount })} ${remainder}`,
      };
}

function formatTermsTitle({ before, after }) {
  const label = formatChargeLabel(after);
  const isCredit = after.amountCents < 0;
  if (before?.tenancyId !== after.tenancyId) {
    return isCredit ? t('New credit: {{label}}', { label }) : t('New charge: {{label}}', { label });
  }
  return isCredit ? t('Credit updated: {{label}}', { label }) : t('Charge updated: {{label}}', { label });
}

const describeRedatedEntry = (charge, entry, currency) => ({
  title: t('Payment date updated: {{label}}', { label: formatChargeLabel(charge) }),
  body: t('Your landlord recorded that you paid {{amount}} on {{date}}.', {
    amount: formatMoney(entry.totalCents, currency),
    date: formatWeekdayDate(entry.paidDate),
  }),
});

const describeInvalidCharge = (charge) => ({
  title: t('Your landlord needs to fix {{label}}', { label: formatChargeLabel(charge) }),
  body:
    charge.amountCents < 0
      ? t(
          'Its details are incomplete, so it isn’t being deducted from what you owe. Ask your landlord to correct it.',
        )
      : t(
          'Its details are incomplete, so it can’t be paid and autopay won’t take it. Ask your landlord to correct it.',
        ),
});

/**
 * Returns the `path` and `createText(currency)` of the one notification for a write to a charge, or null if the
 * tenant is not told. `entry` is the write's ledger entry and `redatedEntry` the entry whose date it changed.
 */
export function selectChargeNotice(change, entry, redatedEntry) {
  const { before, after } = change;
  const path = getChargePath(after);
  const termsNotice = {
    path,
    createText: (currency) => ({
      title: formatTermsTitle(change),
      body: describeRemainder(change, currency),
    }),
  };
  if (!isChargeValid(after)) {
    const isKnown = before?.tenancyId === after.tenancyId && !isChargeValid(before);
    return isKnown || !after.tenancyId ? null : { path, createText: () => describeInvalidCharge(after) };
  }
  if (!before) {
    // The notification of the deleted charge announces its overpayment credit.
    if (after.overpaidChargeId) return null;
    const isHistory = after.status === 'paid' || getNetCents(after) === 0;
    return isHistory ? null : termsNotice;
  }
  // A return of a payment that the landlord had already taken back adds an entry and pays nothing.
  const isOffsetOnly = entry?.totalCents > 0 && after.amountCents > 0 && getAppliedCents(after) <= 0;
  if (entry && !isOffsetOnly) {
    return { path: `payments/${entry.id}`, createText: (currency) => describeEntry(change, entry, currency) };
  }
  if (hasNewTerms(before, after)) return termsNotice;
  if (!redatedEntry) return null;
  return {
    path: `payments/${redatedEntry.id}`,
    createText: (currency) => describeRedatedEntry(after, redatedEntry, currency),
  };
}

export function describeRemoval(charge, overpaymentCents, currency) {
  const label = formatChargeLabel(charge);
  const isCredit = charge.amountCents < 0;
  const title = isCredit
    ? t('Credit removed: {{label}}', { label })
    : t('Charge removed: {{label}}', { label });
  if (!isChargeValid(charge)) return { title, body: t('Your landlord removed it.') };
  const formatAmount = (cents) => formatMoney(Math.abs(cents), currency);
  const appliedCents = getAppliedCents(charge);
  const sentences = [
    isCredit
      ? t('Your landlord removed this {{amount}} credit.', { amount: formatAmount(charge.amountCents) })
      : t('Your landlord removed this {{amount}} charge.', { amount: formatAmount(charge.amountCents) }),
    appliedCents > 0 && t('You had paid {{amount}} toward it.', { amount: formatAmount(appliedCents) }),
    appliedCents < 0 && t('You had used {{amount}} of it.', { amount: formatAmount(appliedCents) }),
    overpaymentCents > 0 &&
      t('The {{amount}} you overpaid stays as credit.', { amount: formatAmount(overpaymentCents) }),
    charge.activePaymentId && t('A payment that includes it is still processing.'),
  ];
  return { title, body: sentences.filter(Boolean).join(' ') };
}

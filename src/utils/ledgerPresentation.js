import { formatMonthDay } from '../../functions/domain/calendarDate';
import { isRentCharge } from '../../functions/domain/charges';
import { formatMoney } from '../../functions/domain/money';
import { formatChargeLabels, getReversal, isRecordedPayment } from '../../functions/domain/payments';
import { formatCount } from '../../functions/domain/text';
import { t } from '../../functions/domain/translation';
import { preventLineBreaks } from './lineBreaks';
import { formatMethodName, getPaymentState } from './paymentPresentation';
import { countRentMonths } from './rentMonths';

/**
 * @typedef {object} EntryDescription
 * @property {string} title
 * @property {string} [detail]
 * @property {string} [dueNote] For a charge that is listed before its due date.
 * @property {string} [clearedNote] For a payment that cleared on a later day.
 * @property {string} [subject] The charges that a payment was for.
 * @property {string} icon
 * @property {string} tone
 */

const formatUnbrokenDate = (date) => preventLineBreaks(formatMonthDay(date));

const PAID_STYLE = { icon: 'checkmark', tone: 'success' };
const CREDIT_STYLE = { icon: 'pricetag-outline', tone: 'success' };
const CORRECTION_STYLE = { icon: 'create-outline', tone: 'warning' };
const SURCHARGE_STYLE = { icon: 'card-outline', tone: 'neutral' };

export const RENT_MONTH_STATES = {
  onTime: { label: 'On time', icon: 'checkmark', tone: 'success' },
  late: { label: 'Late', icon: 'time-outline', tone: 'warning' },
  unknown: { label: 'Date not known', icon: 'help', tone: 'neutral' },
  pending: { label: 'Not counted yet', icon: 'ellipsis-horizontal', tone: 'info' },
};

/** Describes an amount in the landlord's books. `method` is their own word for it, such as "Check". */
export function describeLandlordAmount({ amountCents, isCredit, method }) {
  if (isCredit) {
    return {
      title: amountCents < 0 ? t('Credit closed by your landlord') : t('Credit reopened'),
      ...CORRECTION_STYLE,
    };
  }
  if (amountCents < 0) return { title: t('Payment corrected by your landlord'), ...CORRECTION_STYLE };
  // Acronyms such as ACH keep their capitals.
  const methodText = method && (/^.[^A-Z]*$/.test(method) ? method.toLowerCase() : method);
  return { title: methodText ? `Paid by ${methodText}` : t('Paid to your landlord'), ...PAID_STYLE };
}

function describeChargeEntry({ charge, date }, tenancy) {
  if (charge.amountCents < 0) return { title: charge.label, detail: t('Credit'), ...CREDIT_STYLE };
  return {
    title: charge.label,
    dueNote: charge.dueDate > date ? `Due ${formatUnbrokenDate(charge.dueDate)}` : undefined,
    icon: isRentCharge(charge, tenancy) ? 'home-outline' : 'receipt-outline',
    tone: 'neutral',
  };
}

function describePaymentEntry({ payment, date, paidCents }) {
  if (isRecordedPayment(payment)) {
    return {
      ...describeLandlordAmount({ amountCents: paidCents, method: payment.method.brand }),
      detail: payment.isPaidDateEstimated
        ? t('Recorded by landlord, date estimated')
        : t('Recorded by landlord'),
    };
  }
  const clearedNote = payment.paidDate > date ? `cleared ${formatUnbrokenDate(payment.paidDate)}` : undefined;
  return { title: t('Payment'), detail: formatMethodName(payment.method), clearedNote, ...PAID_STYLE };
}

function describeUncountedEntry({ payment }, tenancy) {
  const { label, icon, tone } = getPaymentState(payment);
  const detail = `${formatMoney(payment.totalCents, tenancy.currency)}, not counted`;
  return { title: `Payment ${label.toLowerCase()}`, detail, icon, tone };
}

function describeReversalEntry({ payment }) {
  const { icon, tone } = getPaymentState(payment);
  const title =
    getReversal(payment) === 'refunded' ? t('Payment refunded') : t('Payment returned by the bank');
  return { title, detail: formatMethodName(payment.method), icon, tone };
}

const ENTRY_DESCRIBERS = {
  charge: describeChargeEntry,
  payment: describePaymentEntry,
  uncounted: describeUncountedEntry,
  reversal: describeReversalEntry,
  surcharge: () => ({ title: t('Card surcharge'), ...SURCHARGE_STYLE }),
  surchargeReversal: () => ({ title: t('Card surcharge reversed'), ...SURCHARGE_STYLE }),
  closedCredit: ({ chargedCents }) => describeLandlordAmount({ amountCents: -chargedCents, isCredit: true }),
  undated: ({ charge, chargedCents, paidCents }) => ({
    ...describeLandlordAmount({ amountCents: paidCents - chargedCents, isCredit: charge.amountCents < 0 }),
    detail: charge.label,
  }),
  settlement: ({ charge }) => ({
    title: t('Marked as settled by your landlord'),
    detail: charge.label,
    ...CREDIT_STYLE,
  }),
  removedCharge: ({ charge }) => ({
    title: charge.label,
    detail: t('Removed by your landlord, shown at what was paid'),
    ...CORRECTION_STYLE,
  }),
  invalidCharge: ({ charge }) => ({
    title: charge.label,
    detail: t('Your landlord needs to fix it, shown at what was paid'),
    ...CORRECTION_STYLE,
  }),
};

export const isEntryUndated = ({ kind }) => kind === 'undated' || kind === 'settlement';

/**
 * @param {import('./ledger').LedgerEntry} entry
 * @param {object} tenancy
 * @returns {EntryDescription}
 */
export const describeEntry = (entry, tenancy) => ({
  ...ENTRY_DESCRIBERS[entry.kind](entry, tenancy),
  subject: entry.payment && formatChargeLabels(entry.payment.items),
});

/** Returns the on-time figure, and the sentence about the months that it leaves out, if any. */
export function describeRentMonths(rentMonths) {
  const { onTimeCount, knownCount, unknownCount } = countRentMonths(rentMonths);
  return {
    figure: knownCount > 0 ? `${onTimeCount} of ${knownCount}` : t('None counted'),
    unknownNote:
      unknownCount > 0
        ? `${formatCount(unknownCount, 'month')} left out of this count: the payment date isn’t known, or credit covered the rent.`
        : null,
  };
}

export function describeInvalidCharges(invalidCharges) {
  if (invalidCharges.length === 0) return null;
  const labels = invalidCharges.map(({ label }) => label).join(', ');
  return `Your landlord needs to fix ${labels}. Until then, the balance leaves out anything unpaid on ${invalidCharges.length > 1 ? 'them' : 'it'}.`;
}

import { formatMonthDay } from '../../functions/domain/calendarDate';
import { formatChargeLabel } from '../../functions/domain/chargeLabels';
import { isRentCharge } from '../../functions/domain/charges';
import { formatMoney } from '../../functions/domain/money';
import { formatChargeLabels, getReversal, isRecordedPayment } from '../../functions/domain/payments';
import { formatList, t } from '../../functions/domain/translation';
import { preventLineBreaks } from './lineBreaks';
import { formatMethodName, getPaymentState, getPaymentTitles } from './paymentPresentation';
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

export const getRentMonthStates = () => ({
  onTime: { label: t('On time'), icon: 'checkmark', tone: 'success' },
  late: { label: t('Late', { context: 'rent' }), icon: 'time-outline', tone: 'warning' },
  unknown: { label: t('Date not known'), icon: 'help', tone: 'neutral' },
  pending: { label: t('Not counted yet'), icon: 'ellipsis-horizontal', tone: 'info' },
});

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
  return {
    title: methodText ? t('Paid by {{method}}', { method: methodText }) : t('Paid to your landlord'),
    ...PAID_STYLE,
  };
}

function describeChargeEntry({ charge, date }, tenancy) {
  if (charge.amountCents < 0) {
    return { title: formatChargeLabel(charge), detail: t('Credit'), ...CREDIT_STYLE };
  }
  return {
    title: formatChargeLabel(charge),
    dueNote:
      charge.dueDate > date
        ? t('Due {{date}}', { date: formatUnbrokenDate(charge.dueDate), context: 'history' })
        : undefined,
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
  const clearedNote =
    payment.paidDate > date
      ? t('cleared {{date}}', { date: formatUnbrokenDate(payment.paidDate) })
      : undefined;
  return { title: t('Payment'), detail: formatMethodName(payment.method), clearedNote, ...PAID_STYLE };
}

function describeUncountedEntry({ payment }, tenancy) {
  const { icon, tone } = getPaymentState(payment);
  const detail = t('{{amount}}, not counted', { amount: formatMoney(payment.totalCents, tenancy.currency) });
  return { title: getPaymentTitles(payment).title, detail, icon, tone };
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
    detail: formatChargeLabel(charge),
  }),
  settlement: ({ charge }) => ({
    title: t('Marked as settled by your landlord'),
    detail: formatChargeLabel(charge),
    ...CREDIT_STYLE,
  }),
  removedCharge: ({ charge }) => ({
    title: formatChargeLabel(charge),
    detail: t('Removed by your landlord, shown at what was paid'),
    ...CORRECTION_STYLE,
  }),
  invalidCharge: ({ charge }) => ({
    title: formatChargeLabel(charge),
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
    figure:
      knownCount > 0
        ? t('{{onTimeCount}} of {{knownCount}}', { onTimeCount, knownCount })
        : t('None counted'),
    unknownNote:
      unknownCount > 0
        ? t(
            '{{count}} months left out of this count: the payment date isn’t known, or credit covered the rent.',
            { count: unknownCount },
          )
        : null,
  };
}

export function describeInvalidCharges(invalidCharges) {
  if (invalidCharges.length === 0) return null;
  return t(
    'Your landlord needs to fix {{charges}}. Until then, the balance leaves out anything unpaid on them.',
    { charges: formatList(invalidCharges.map(({ label }) => label)), count: invalidCharges.length },
  );
}

import {
  getAppliedCents,
  getAvailableCents,
  getNetCents,
  isChargeValid,
} from '../../functions/domain/charges';
import { formatMoney } from '../../functions/domain/money';
import { allocatePayment } from '../../functions/domain/paymentQuote';
import { formatChargeLabels, isRecordedPayment } from '../../functions/domain/payments';
import { t } from '../../functions/domain/translation';
import { getUnexplainedAmounts, groupItemsByCharge, isPaymentCounted, getPaymentDate } from './chargeHistory';
import { describeDueDate, formatShortDate } from './dates';
import { describeLandlordAmount } from './ledgerPresentation';
import { formatMethodName, getPaymentTitles } from './paymentPresentation';

/**
 * @typedef {object} ChargeRow
 * @property {string} id
 * @property {string} title
 * @property {string} subtitle
 * @property {?number} deltaCents Its effect on what is left, or null if it is not counted.
 * @property {string} [paymentId]
 */

function describeChargedRow(charge, { today, clock }) {
  const addedDate = charge.createdAt && formatShortDate(clock.getDate(charge.createdAt), today);
  const dueDate = formatShortDate(charge.dueDate, today);
  const row = { id: 'charge', deltaCents: charge.amountCents };
  if (charge.amountCents < 0) return { ...row, title: t('Credit'), subtitle: addedDate ?? dueDate };
  return {
    ...row,
    title: t('Charged', { context: 'row' }),
    subtitle: addedDate
      ? t('{{addedDate}} · due {{dueDate}}', { addedDate, dueDate })
      : t('Due {{date}}', { date: dueDate, context: 'history' }),
  };
}

function describeItemRow({ payment, amountCents }, charge, { currency, today, clock }) {
  const date = formatShortDate(getPaymentDate(payment, clock), today);
  const row = { id: payment.id, paymentId: payment.id, deltaCents: -amountCents };
  if (isRecordedPayment(payment)) {
    const { title } = describeLandlordAmount({
      amountCents,
      isCredit: charge.amountCents < 0,
      method: payment.method.brand,
    });
    const dateText = payment.isPaidDateEstimated ? t('{{date}} (estimated)', { date }) : date;
    return { ...row, title, subtitle: `${dateText} · ${t('recorded by your landlord')}` };
  }
  const subtitle = `${date} · ${formatMethodName(payment.method)}`;
  const isCreditUsed = amountCents > 0 && payment.items.some((item) => item.amountCents < 0);
  const titles = getPaymentTitles(payment);
  const title = isCreditUsed ? titles.titleWithCredit : titles.title;
  if (!isPaymentCounted(payment)) {
    const amount = formatMoney(Math.abs(amountCents), currency);
    return {
      ...row,
      title,
      subtitle: `${subtitle} · ${t('{{amount}}, not counted', { amount })}`,
      deltaCents: null,
    };
  }
  if (amountCents < 0) {
    return {
      ...row,
      title: t('Used for {{charges}}', { charges: formatChargeLabels(payment.items) }),
      subtitle,
    };
  }
  return { ...row, title, subtitle };
}

function listUnexplainedRows(charge, items, isComplete) {
  const { undatedCents, settledCents } = getUnexplainedAmounts(charge, items);
  const { title } = describeLandlordAmount({ amountCents: undatedCents, isCredit: charge.amountCents < 0 });
  const undatedText = isComplete
    ? { title, subtitle: t('Not dated') }
    : { title: t('Other payments'), subtitle: t('Their details aren’t on this phone yet') };
  return [
    { id: 'undated', ...undatedText, deltaCents: -undatedCents },
    {
      id: 'settlement',
      title: t('Marked as settled by your landlord'),
      subtitle: t('Not dated'),
      deltaCents: -settledCents,
    },
  ].filter(({ deltaCents }) => deltaCents !== 0);
}

/**
 * Lists what was charged and each payment against it, oldest first. The counted rows add up to what is left. An
 * invalid charge has only its payments. `isComplete` is false if `payments` may be only part of them.
 *
 * @returns {ChargeRow[]}
 */
export function listChargeRows({ charge, payments, isComplete, ...context }) {
  const getDate = (payment) => getPaymentDate(payment, context.clock);
  const sortedPayments = [...payments].sort(
    (left, right) => getDate(left).localeCompare(getDate(right)) || left.createdAt - right.createdAt,
  );
  const items = groupItemsByCharge(sortedPayments).get(charge.id) ?? [];
  const itemRows = items.map((item) => describeItemRow(item, charge, context));
  if (!isChargeValid(charge)) return itemRows;
  return [
    describeChargedRow(charge, context),
    ...itemRows,
    ...listUnexplainedRows(charge, items, isComplete),
  ];
}

/**
 * Returns what Pay on this charge opens, or null if nothing of it is payable. A payment spends credit first, so it
 * includes the older charges that credit covers in full.
 */
export function getChargePayment(charge, balance) {
  const lines = [...balance.due, ...balance.upcoming];
  const line = lines.find((candidate) => candidate.charge.id === charge.id);
  if (!line) return null;
  const chargeIds = lines
    .filter((candidate) => candidate === line || candidate.uncoveredCents === 0)
    .map((candidate) => candidate.charge.id);
  const { baseCents } = allocatePayment({ balance, chargeIds });
  return { chargeIds, baseCents, creditCents: line.amountCents - baseCents };
}

function describeOwedCharge(charge, { payment, currency, today }) {
  const formatAmount = (cents) => formatMoney(cents, currency);
  const availableCents = getAvailableCents(charge);
  const processingCents = getNetCents(charge) - availableCents;
  if (availableCents === 0) {
    return {
      caption: t('On its way'),
      amountCents: processingCents,
      badge: { label: t('Processing'), tone: 'info' },
      message: t('There’s nothing more to pay. We’ll tell you as soon as your payment clears.'),
    };
  }
  const heading = { caption: t('Left to pay'), amountCents: availableCents };
  if (payment?.baseCents === 0) {
    return {
      ...heading,
      badge: { label: t('Covered by credit'), tone: 'success' },
      message: t('Your credit covers this, so there’s nothing to pay. It’s used with your next payment.'),
    };
  }
  const { label, isOverdue } = describeDueDate(charge.dueDate, today);
  const messages = [
    processingCents > 0 && t('Another {{amount}} is processing.', { amount: formatAmount(processingCents) }),
    payment?.creditCents > 0 &&
      t('{{amount}} of credit comes off when you pay.', { amount: formatAmount(payment.creditCents) }),
  ];
  return {
    ...heading,
    badge: isOverdue
      ? { label, tone: 'danger' }
      : { label: t('Due {{date}}', { date: formatShortDate(charge.dueDate, today) }) },
    message: messages.filter(Boolean).join(' '),
  };
}

function describeCredit(charge) {
  const isOverpaid = charge.amountCents >= 0;
  const availableCents = -getAvailableCents(charge);
  if (availableCents === 0) {
    return {
      caption: t('Credit in use'),
      amountCents: -getNetCents(charge),
      badge: { label: t('Processing'), tone: 'info' },
      message: t('This credit is part of a payment that hasn’t cleared yet.'),
    };
  }
  return {
    caption: t('Credit left'),
    amountCents: availableCents,
    badge: { label: isOverpaid ? t('Overpaid') : t('Credit'), tone: 'success' },
    message: isOverpaid
      ? t('More was paid than was charged. The difference comes off your next payment.')
      : t('This comes off your next payment.'),
  };
}

/** Returns the heading of a valid charge: `{ caption, amountCents, badge, message }`. */
export function describeChargeState(charge, context) {
  const netCents = getNetCents(charge);
  if (netCents > 0) return describeOwedCharge(charge, context);
  if (netCents < 0) return describeCredit(charge);
  return getAppliedCents(charge) < 0
    ? { caption: t('Credit left'), amountCents: 0, badge: { label: t('Used') } }
    : { caption: t('Left to pay'), amountCents: 0, badge: { label: t('Paid'), tone: 'success' } };
}

import { getRemainingCents } from '../../functions/domain/charges';
import { sumCents } from '../../functions/domain/money';
import { formatChargeLabels, formatPaymentMethod, getReversal } from '../../functions/domain/payments';

const REVERSAL_LABELS = { returned: 'Payment returned by the bank', refunded: 'Payment refunded' };
const UNCOUNTED_PAYMENT_LABELS = { failed: 'Payment failed', refunded: 'Payment refunded' };

// An entry's `deltaCents` is its effect on the balance: positive is owed, negative is paid.

function listChargeEntries(charge, onlinePaidCents) {
  const entries = [{ date: charge.dueDate, label: charge.label, deltaCents: charge.amountCents }];
  const recordedCents = charge.amountCents - getRemainingCents(charge) - onlinePaidCents;
  if (recordedCents > 0) {
    entries.push({
      date: charge.dueDate,
      label: 'Payment recorded by the landlord',
      detail: `${charge.label} · shown on its due date`,
      deltaCents: -recordedCents,
    });
  }
  return entries;
}

function listPaymentEntries(payment, clock) {
  const detail = `${formatChargeLabels(payment.items)} · ${formatPaymentMethod(payment.method)}`;
  if (!payment.paidAt) {
    const label = UNCOUNTED_PAYMENT_LABELS[payment.status] ?? 'Payment processing';
    const date = clock.getDate(payment.createdAt);
    return [{ date, label, detail, deltaCents: 0, uncountedCents: payment.totalCents }];
  }
  const date = payment.paidDate;
  const reversal = getReversal(payment);
  const entries = [
    { date, label: 'Card surcharge', deltaCents: payment.surchargeCents },
    { date, label: 'Payment', detail, deltaCents: -payment.totalCents },
  ];
  if (reversal) {
    entries.push(
      {
        date: payment.reversedDate,
        label: REVERSAL_LABELS[reversal],
        detail,
        deltaCents: payment.totalCents,
      },
      { date: payment.reversedDate, label: 'Card surcharge reversed', deltaCents: -payment.surchargeCents },
    );
  }
  return entries.filter((entry) => entry.deltaCents !== 0);
}

/** Builds a running-balance ledger for `year`, or for the whole tenancy if `year` is null. */
export function buildLedger({ charges, payments, year, clock }) {
  const paidItems = payments.filter(({ status }) => status === 'succeeded').flatMap(({ items }) => items);
  const getOnlinePaidCents = (charge) =>
    sumCents(paidItems.filter((item) => item.chargeId === charge.id).map((item) => item.amountCents));
  const allEntries = [
    ...charges.flatMap((charge) => listChargeEntries(charge, getOnlinePaidCents(charge))),
    ...[...payments]
      .sort((left, right) => left.createdAt - right.createdAt)
      .flatMap((payment) => listPaymentEntries(payment, clock)),
  ].sort((left, right) => left.date.localeCompare(right.date));

  const getYear = (entry) => Number(entry.date.slice(0, 4));
  const earlierEntries = allEntries.filter((entry) => year !== null && getYear(entry) < year);
  const openingCents = sumCents(earlierEntries.map((entry) => entry.deltaCents));
  let balanceCents = openingCents;
  const entries = allEntries
    .filter((entry) => year === null || getYear(entry) === year)
    .map((entry) => {
      balanceCents += entry.deltaCents;
      return { ...entry, balanceCents };
    });
  return { openingCents, entries, closingCents: balanceCents };
}

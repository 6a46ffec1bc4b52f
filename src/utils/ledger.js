import { calculateBalance } from '../../functions/domain/balance';
import { getAppliedCents, isChargeValid, listReservations } from '../../functions/domain/charges';
import { sumCents } from '../../functions/domain/money';
import { getReversal, isRecordedPayment } from '../../functions/domain/payments';
import {
  getPaymentDate,
  getUnexplainedAmounts,
  groupItemsByCharge,
  isPaymentCounted,
  sumCountedItems,
} from './chargeHistory';
import { listRentMonths } from './rentMonths';

/**
 * @typedef {{startDate: string, endDate: string}} Period Both dates are inclusive.
 *
 * @typedef {object} LedgerEntry
 * @property {string} id
 * @property {'charge' | 'removedCharge' | 'invalidCharge' | 'undated' | 'settlement' | 'payment' | 'closedCredit'
 *   | 'uncounted' | 'surcharge' | 'reversal' | 'surchargeReversal'} kind
 * @property {string} date Its position in the ledger, which is never after today.
 * @property {number} chargedCents Negative for a credit.
 * @property {number} paidCents Negative for a return, a refund or a correction.
 * @property {number} balanceCents After this entry.
 * @property {object} [charge] Of a `removedCharge`, only `label`.
 * @property {object} [payment]
 */

const getEarlierDate = (left, right) => (left < right ? left : right);
const getLaterDate = (left, right) => (left > right ? left : right);
const compareDates = (left, right) => Number(left.date > right.date) - Number(left.date < right.date);

const hasCleared = (payment) => isPaymentCounted(payment) || Boolean(payment.paidAt);
const hasAmount = ({ chargedCents, paidCents }) => chargedCents !== 0 || paidCents !== 0;

function createEntry(kind, recordId, fields) {
  return { id: `${kind}/${recordId}`, kind, chargedCents: 0, paidCents: 0, ...fields };
}

/** Leaves out only the upcoming charges that no payment has touched. */
function selectListedCharges(validCharges, itemsByChargeId, upcomingLines) {
  const upcomingIds = new Set(upcomingLines.map(({ charge }) => charge.id));
  return validCharges.filter(
    (charge) =>
      !upcomingIds.has(charge.id) ||
      itemsByChargeId.has(charge.id) ||
      getAppliedCents(charge) !== 0 ||
      listReservations(charge).length > 0,
  );
}

const getFirstPaymentDate = (items, clock) =>
  items.map(({ payment }) => getPaymentDate(payment, clock)).reduce(getEarlierDate);

/**
 * A charge that is paid early goes just before its first payment, so that the balance does not turn negative. The
 * credit for a deleted charge's overpayment has the date of that charge's entry, so that no period counts it as billed.
 */
function listChargeEntries(charge, itemsByChargeId, clock) {
  const items = itemsByChargeId.get(charge.id) ?? [];
  const overpaidItems = itemsByChargeId.get(charge.overpaidChargeId);
  const paymentDates = items
    .filter(({ payment }) => hasCleared(payment) || payment.status === 'processing')
    .map(({ payment }) => getPaymentDate(payment, clock));
  const date = overpaidItems
    ? getFirstPaymentDate(overpaidItems, clock)
    : paymentDates.reduce(getEarlierDate, charge.dueDate);
  const lastFields = { charge, date: paymentDates.reduce(getLaterDate, date) };
  const { undatedCents, settledCents } = getUnexplainedAmounts(charge, items);
  return {
    chargeEntry: createEntry('charge', charge.id, { charge, date, chargedCents: charge.amountCents }),
    landlordEntries: [
      createEntry('undated', charge.id, {
        ...lastFields,
        ...(charge.amountCents < 0 ? { chargedCents: -undatedCents } : { paidCents: undatedCents }),
      }),
      createEntry('settlement', charge.id, { ...lastFields, chargedCents: -settledCents }),
    ].filter(hasAmount),
  };
}

/** A charge that was deleted, moved to another tenancy or made invalid stands at what was paid toward it. */
function createSubstituteEntry(chargeId, items, invalidCharge, clock) {
  return createEntry(invalidCharge ? 'invalidCharge' : 'removedCharge', chargeId, {
    charge: invalidCharge ?? { label: items[0].label },
    date: getFirstPaymentDate(items, clock),
    chargedCents: sumCountedItems(items),
  });
}

function listPaymentEntries(payment, chargesById, clock) {
  const fields = { payment, date: getPaymentDate(payment, clock) };
  if (!hasCleared(payment)) return [createEntry('uncounted', payment.id, fields)];

  const baseCents = sumCents(payment.items.map(({ amountCents }) => amountCents));
  if (isRecordedPayment(payment) && chargesById.get(payment.items[0]?.chargeId)?.amountCents < 0) {
    return [createEntry('closedCredit', payment.id, { ...fields, chargedCents: -baseCents })];
  }
  const { surchargeCents } = payment;
  const paidCents = baseCents + surchargeCents;
  const reversalFields = { payment, date: getLaterDate(payment.reversedDate ?? fields.date, fields.date) };
  const reversalEntries = [
    createEntry('reversal', payment.id, { ...reversalFields, paidCents: -paidCents }),
    createEntry('surchargeReversal', payment.id, { ...reversalFields, chargedCents: -surchargeCents }),
  ];
  return [
    createEntry('surcharge', payment.id, { ...fields, chargedCents: surchargeCents }),
    createEntry('payment', payment.id, { ...fields, paidCents }),
    ...(getReversal(payment) ? reversalEntries : []),
  ].filter(hasAmount);
}

/** Within one day, charges come first, then payments, then what the landlord recorded without a date. */
function listEntries({ charges, listedCharges, payments, itemsByChargeId, today, clock }) {
  const chargesById = new Map(charges.map((charge) => [charge.id, charge]));
  const listedIds = new Set(listedCharges.map(({ id }) => id));
  const groups = listedCharges.map((charge) => listChargeEntries(charge, itemsByChargeId, clock));
  return [
    ...[...itemsByChargeId]
      .filter(([chargeId]) => !listedIds.has(chargeId))
      .map(([chargeId, items]) => createSubstituteEntry(chargeId, items, chargesById.get(chargeId), clock))
      .filter(hasAmount),
    ...groups.map(({ chargeEntry }) => chargeEntry),
    ...payments.flatMap((payment) => listPaymentEntries(payment, chargesById, clock)),
    ...groups.flatMap(({ landlordEntries }) => landlordEntries),
  ]
    .sort(compareDates)
    .map((entry) => ({ ...entry, date: getEarlierDate(entry.date, today) }));
}

/**
 * Builds the running-balance ledger behind the rent statement. For a `period` that includes `today`, `closingCents`
 * equals due + upcoming + processing − credit over `listedChargeIds`.
 *
 * @param {object} input `charges` and `payments` are the tenancy's full history.
 * @param {?Period} input.period Null for the whole tenancy.
 * @returns {{openingCents: number, entries: LedgerEntry[], closingCents: number, chargedCents: number,
 *   paidCents: number, listedChargeIds: string[], invalidCharges: object[],
 *   rentMonths: import('./rentMonths').RentMonth[]}} Entries and months are oldest first.
 */
export function buildLedger({ tenancy, charges, payments: unsortedPayments, today, clock, period }) {
  const payments = [...unsortedPayments].sort((left, right) => left.createdAt - right.createdAt);
  const itemsByChargeId = groupItemsByCharge(payments);
  const balance = calculateBalance(charges, today);
  const listedCharges = selectListedCharges(charges.filter(isChargeValid), itemsByChargeId, balance.upcoming);
  const allEntries = listEntries({ charges, listedCharges, payments, itemsByChargeId, today, clock });

  const { startDate, endDate } = period ?? { startDate: '', endDate: today };
  const getDeltaCents = (entry) => entry.chargedCents - entry.paidCents;
  const openingCents = sumCents(allEntries.filter(({ date }) => date < startDate).map(getDeltaCents));
  let balanceCents = openingCents;
  const entries = allEntries
    .filter(({ date }) => date >= startDate && date <= endDate)
    .map((entry) => {
      balanceCents += getDeltaCents(entry);
      return { ...entry, balanceCents };
    });

  return {
    openingCents,
    entries,
    closingCents: balanceCents,
    chargedCents: sumCents(entries.map(({ chargedCents }) => chargedCents)),
    paidCents: sumCents(entries.map(({ paidCents }) => paidCents)),
    listedChargeIds: listedCharges.map(({ id }) => id),
    invalidCharges: balance.invalidCharges,
    rentMonths: listRentMonths({
      tenancy,
      charges: listedCharges,
      itemsByChargeId,
      balance,
      today,
      clock,
      period,
    }),
  };
}

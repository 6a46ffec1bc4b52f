import { addCalendarDays } from '../../domain/calendarDate.js';
import {
  calculateQuote,
  exceedsAutopayLimit,
  selectChargesDueBy,
  UNPAID_CHARGE_STATUSES,
} from '../../domain/charges.js';
import { processDueRecords, readDocument, readDocuments } from '../firestore.js';
import { readHome, readPaymentSettings, requireBillableHome } from '../homes/homes.js';
import { readOwnMethod } from '../payments/paymentMethods.js';
import { reservePayment } from '../payments/paymentReservation.js';
import { synchronizePayment } from '../payments/paymentSettlement.js';
import { getZonedDate } from '../timeZone.js';
import { createScheduleFields, createSuspensionFields } from './autopayFields.js';

export function getUnpaidChargesQuery(firestore) {
  return firestore.collection('charges').where('status', 'in', UNPAID_CHARGE_STATUSES).orderBy('dueDate');
}

/** Maps each tenancy to the ids of its unpaid charges that are due by now in any time zone. */
async function readDueChargeIds({ firestore, getCurrentTime }) {
  const latestDate = addCalendarDays(getZonedDate(getCurrentTime(), 'UTC'), 1);
  const query = getUnpaidChargesQuery(firestore).where('dueDate', '<=', latestDate).select('tenancyId');
  const chargeIdsByTenancy = new Map();
  for await (const snapshot of query.stream()) {
    const tenancyId = snapshot.get('tenancyId');
    chargeIdsByTenancy.set(tenancyId, [...(chargeIdsByTenancy.get(tenancyId) ?? []), snapshot.id]);
  }
  return chargeIdsByTenancy;
}

/** Prices what the autopay's next run would take from `unpaidCharges`. */
export async function quoteNextDebit(context, { autopay, paymentSettings, unpaidCharges }, transaction) {
  const ownCharges = unpaidCharges.filter((charge) => charge?.tenancyId === autopay.id);
  const charges = selectChargesDueBy(ownCharges, autopay.nextRunDate);
  const method = await readOwnMethod(context, autopay.tenantId, autopay.methodId, transaction);
  const quote = calculateQuote({ charges, paymentMethod: method, paymentSettings });
  return { charges, method, quote, isOverLimit: exceedsAutopayLimit(quote, autopay.maxAmountCents) };
}

/**
 * Reserves the debit and advances the schedule in one transaction, so overlapping runs debit once per date.
 * It reads `chargeIds` again by id, because a query inside it can lock a range that holds other tenancies' charges.
 */
async function reserveAutopayDebit(context, tenancyId, chargeIds) {
  const { firestore } = context;
  const home = await readHome(context, tenancyId);
  const reference = firestore.doc(`autopays/${tenancyId}`);
  return firestore.runTransaction(async (transaction) => {
    const autopay = await readDocument(reference, transaction);
    const runAt = autopay.nextRunAt;
    if (!runAt || runAt > context.getCurrentTime().getTime()) return null;
    const paymentSettings = await readPaymentSettings(context, home.property.id, transaction);
    const suspension = createSuspensionFields(home, paymentSettings);
    if (suspension) {
      transaction.update(reference, suspension);
      return null;
    }
    requireBillableHome(home);
    const unpaidCharges = await readDocuments(firestore.collection('charges'), chargeIds, transaction);
    const { isOverLimit, ...debit } = await quoteNextDebit(
      context,
      { autopay, paymentSettings, unpaidCharges },
      transaction,
    );
    const { totalCents } = debit.quote;
    const isDebited = totalCents > 0 && !isOverLimit;
    transaction.update(reference, {
      ...createScheduleFields(home, autopay, runAt),
      lastRun: { runDate: autopay.nextRunDate, totalCents, isOverLimit },
      ...(isDebited && { lastDebitCents: totalCents }),
    });
    const paymentId = `autopay-${tenancyId}-${autopay.nextRunDate}`;
    return isDebited
      ? reservePayment(context, transaction, { paymentId, source: 'autopay', home, ...debit })
      : null;
  });
}

export function runAutopay(context) {
  // One query serves every tenancy, and a run with no due autopay makes none.
  let dueChargeIds;
  return processDueRecords(
    context,
    { collectionName: 'autopays', fieldName: 'nextRunAt' },
    async ({ id }) => {
      dueChargeIds ??= readDueChargeIds(context);
      const payment = await reserveAutopayDebit(context, id, (await dueChargeIds).get(id) ?? []);
      if (payment) await synchronizePayment(context, payment.id);
    },
  );
}

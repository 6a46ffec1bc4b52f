import { calculateBalance } from '../../domain/balance.js';
import { exceedsAutopayLimit, quotePayment } from '../../domain/paymentQuote.js';
import { getBalanceQueries, selectTenancyCharges } from '../charges/chargeQueries.js';
import { processDueRecords, readDocument, readDocuments } from '../firestore.js';
import { readHome, readPaymentSettings, requireBillableHome } from '../homes/homes.js';
import { readOwnMethod } from '../payments/paymentMethods.js';
import { reservePayment } from '../payments/paymentReservation.js';
import { synchronizePayment } from '../payments/paymentSettlement.js';
import { createScheduleFields, createSuspensionFields } from './autopayFields.js';

/** Maps each tenancy to the set of ids of the charges in its balance. */
async function readBalanceChargeIds({ firestore }) {
  const chargeIdsByTenancy = new Map();
  for (const query of getBalanceQueries(firestore.collection('charges'))) {
    for await (const snapshot of query.select('tenancyId').stream()) {
      const tenancyId = snapshot.get('tenancyId');
      chargeIdsByTenancy.set(tenancyId, (chargeIdsByTenancy.get(tenancyId) ?? new Set()).add(snapshot.id));
    }
  }
  return chargeIdsByTenancy;
}

/** Prices the autopay's next run: the charges among `balanceCharges` that are due by then, less credit. */
export async function quoteNextDebit(context, { autopay, paymentSettings, balanceCharges }, transaction) {
  const charges = selectTenancyCharges(balanceCharges, autopay.id);
  const balance = calculateBalance(charges, autopay.nextRunDate);
  const chargeIds = balance.due
    .filter(({ charge }) => charge.dueDate <= autopay.nextRunDate)
    .map(({ charge }) => charge.id);
  const method = await readOwnMethod(context, autopay.tenantId, autopay.methodId, transaction);
  const quote = quotePayment({ balance, chargeIds, paymentMethod: method, paymentSettings });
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
    const balanceCharges = await readDocuments(firestore.collection('charges'), chargeIds, transaction);
    const { isOverLimit, ...debit } = await quoteNextDebit(
      context,
      { autopay, paymentSettings, balanceCharges },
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
  // One pair of queries serves every tenancy, and a run with no due autopay makes none.
  let chargeIdsByTenancy;
  return processDueRecords(
    context,
    { collectionName: 'autopays', fieldName: 'nextRunAt' },
    async ({ id }) => {
      chargeIdsByTenancy ??= readBalanceChargeIds(context);
      const payment = await reserveAutopayDebit(context, id, [...((await chargeIdsByTenancy).get(id) ?? [])]);
      if (payment) await synchronizePayment(context, payment.id);
    },
  );
}

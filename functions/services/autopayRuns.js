import { calculateQuote, selectChargesDueBy, UNPAID_CHARGE_STATUSES } from '../domain/charges.js';
import { createScheduleFields, createSuspensionFields } from './autopayFields.js';
import { processDueRecords, readDocument, readDocuments, readQuery } from './firestore.js';
import { readHome, readPaymentSettings } from './homes.js';
import { readOwnMethod } from './paymentMethods.js';
import { reservePayment } from './paymentReservation.js';
import { synchronizePayment } from './paymentSettlement.js';

/** Reads the unpaid charges of up to 30 tenancies. One query may combine at most 30 values, so each status has its own. */
export async function readUnpaidCharges({ firestore }, tenancyIds) {
  const query = firestore.collection('charges').where('tenancyId', 'in', tenancyIds).orderBy('dueDate');
  const results = await Promise.all(
    UNPAID_CHARGE_STATUSES.map((status) => readQuery(query.where('status', '==', status))),
  );
  return results.flat();
}

/** Prices what the autopay's next run would take from `unpaidCharges`. */
export async function quoteNextDebit(context, { autopay, paymentSettings, unpaidCharges }, transaction) {
  const ownCharges = unpaidCharges.filter((charge) => charge?.tenancyId === autopay.id);
  const charges = selectChargesDueBy(ownCharges, autopay.nextRunDate);
  const method = await readOwnMethod(context, autopay.tenantId, autopay.methodId, transaction);
  const quote = calculateQuote({ charges, paymentMethod: method, paymentSettings });
  const isOverLimit = autopay.maxAmountCents !== null && quote.totalCents > autopay.maxAmountCents;
  return { charges, method, quote, isOverLimit };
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
    const runAt = autopay.nextRunAt?.toDate();
    if (!runAt || runAt > context.getCurrentTime()) return null;
    const paymentSettings = await readPaymentSettings(context, home.property.id, transaction);
    const suspension = createSuspensionFields(home, paymentSettings);
    if (suspension) {
      transaction.update(reference, suspension);
      return null;
    }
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
  const source = {
    collectionName: 'autopays',
    fieldName: 'nextRunAt',
    readPageData: (ids) => readUnpaidCharges(context, ids),
  };
  return processDueRecords(context, source, async ({ id }, unpaidCharges) => {
    const chargeIds = unpaidCharges.filter(({ tenancyId }) => tenancyId === id).map((charge) => charge.id);
    const payment = await reserveAutopayDebit(context, id, chargeIds);
    if (payment) await synchronizePayment(context, payment.id);
  });
}

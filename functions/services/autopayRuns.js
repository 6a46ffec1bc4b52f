import { calculateQuote, selectChargesDueBy, UNPAID_CHARGE_STATUSES } from '../domain/charges.js';
import { createScheduleFields, createSuspensionFields } from './autopayFields.js';
import { processDueRecords, readDocument, readQuery } from './firestore.js';
import { readHome, readPaymentSettings } from './homes.js';
import { readOwnMethod } from './paymentMethods.js';
import { reservePayment } from './paymentReservation.js';
import { synchronizePayment } from './paymentSettlement.js';

/** Reads what the autopay's next run would debit now. */
export async function readNextDebit(context, { autopay, paymentSettings }, transaction) {
  const query = context.firestore
    .collection('charges')
    .where('tenancyId', '==', autopay.id)
    .where('status', 'in', UNPAID_CHARGE_STATUSES)
    .orderBy('dueDate');
  const charges = selectChargesDueBy(await readQuery(query, transaction), autopay.nextRunDate);
  const method = await readOwnMethod(context, autopay.tenantId, autopay.methodId, transaction);
  const quote = calculateQuote({ charges, paymentMethod: method, paymentSettings });
  const isOverLimit = autopay.maxAmountCents !== null && quote.totalCents > autopay.maxAmountCents;
  return { charges, method, quote, isOverLimit };
}

/** Reserves the debit and advances the schedule in one transaction, so overlapping runs debit once per date. */
async function reserveAutopayDebit(context, tenancyId) {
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
    const { isOverLimit, ...debit } = await readNextDebit(context, { autopay, paymentSettings }, transaction);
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
  return processDueRecords(
    context,
    { collectionName: 'autopays', fieldName: 'nextRunAt' },
    async ({ id }) => {
      const payment = await reserveAutopayDebit(context, id);
      if (payment) await synchronizePayment(context, payment.id);
    },
  );
}

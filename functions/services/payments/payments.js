import { calculateQuote, isChargePayable } from '../../domain/charges.js';
import { AppError } from '../../domain/errors.js';
import { readDocument, readDocuments } from '../firestore.js';
import { readHome, readOwnTenancy, requireBillableHome, requireOnlinePayments } from '../homes/homes.js';
import { readOwnMethod } from './paymentMethods.js';
import { reservePayment } from './paymentReservation.js';
import { ensureProviderIntent, synchronizePayment } from './paymentSettlement.js';

async function readOwnPayment({ firestore }, caller, paymentId, transaction) {
  const payment = await readDocument(firestore.doc(`payments/${paymentId}`), transaction);
  if (payment && payment.tenantId !== caller.uid) {
    throw new AppError('forbidden', `Payment ${paymentId} does not belong to the caller`);
  }
  return payment;
}

async function readPayableCharges({ firestore }, transaction, { tenancyId, chargeIds }) {
  const charges = await readDocuments(firestore.collection('charges'), chargeIds, transaction);
  const index = charges.findIndex((charge) => charge?.tenancyId !== tenancyId || !isChargePayable(charge));
  if (index >= 0) throw new AppError('charge-unavailable', `Charge ${chargeIds[index]} is not payable`);
  return charges;
}

function requireExpectedTotal(totalCents, expectedTotalCents) {
  if (totalCents !== expectedTotalCents) {
    throw new AppError('amount-changed', `totalCents is ${totalCents}, expected ${expectedTotalCents}`);
  }
}

/** Reserves the charges and returns the intent for the app to confirm. Idempotent per `paymentId`; moves no money. */
export async function createPaymentIntent(context, caller, input) {
  const { paymentId, tenancyId, methodId, expectedTotalCents } = input;
  await readOwnTenancy(context, caller, tenancyId);
  const payment = await context.firestore.runTransaction(async (transaction) => {
    const existingPayment = await readOwnPayment(context, caller, paymentId, transaction);
    if (existingPayment) {
      requireExpectedTotal(existingPayment.totalCents, expectedTotalCents);
      return existingPayment;
    }
    const home = await readHome(context, tenancyId, transaction);
    requireBillableHome(home);
    const paymentSettings = await requireOnlinePayments(context, home.property.id, transaction);
    const method = await readOwnMethod(context, caller.uid, methodId, transaction);
    const charges = await readPayableCharges(context, transaction, input);
    const quote = calculateQuote({ charges, paymentMethod: method, paymentSettings });
    requireExpectedTotal(quote.totalCents, expectedTotalCents);
    return reservePayment(context, transaction, {
      paymentId,
      source: 'manual',
      home,
      charges,
      method,
      quote,
    });
  });
  return { intentId: await ensureProviderIntent(context, payment) };
}

/**
 * Ends the app's part in a payment: reads the provider's status and settles it. An intent that is still
 * unconfirmed is cancelled, so this never moves money and is safe to repeat.
 */
export async function confirmPayment(context, caller, { paymentId }) {
  if (!(await readOwnPayment(context, caller, paymentId))) return { status: 'not-started' };
  const { status, failureReason } = await synchronizePayment(context, paymentId, { isAbandoned: true });
  return { status, failureReason };
}

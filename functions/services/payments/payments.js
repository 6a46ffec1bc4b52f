import { addDays } from 'date-fns/addDays';
import { calculateBalance } from '../../domain/balance.js';
import { AppError } from '../../domain/errors.js';
import { quotePayment } from '../../domain/paymentQuote.js';
import { LIMITS } from '../../domain/schemas.js';
import { consumeDailyLimit } from '../accounts/dailyLimits.js';
import { readBalanceCharges, selectTenancyCharges } from '../charges/chargeQueries.js';
import { readDocument, readDocuments } from '../firestore.js';
import { hashValue } from '../hashing.js';
import { readHome, readOwnTenancy, requireBillableHome, requireOnlinePayments } from '../homes/homes.js';
import { getZonedDate } from '../timeZone.js';
import { readOwnMethod } from './paymentMethods.js';
import { reservePayment } from './paymentReservation.js';
import { createProviderIntent, synchronizePayment } from './paymentSettlement.js';

// No request stays in transit this long. A TTL policy then deletes the record.
const ABANDONED_ID_RETENTION_DAYS = 30;

const getAbandonedIdReference = ({ firestore }, caller, paymentId) =>
  firestore.doc(`abandonedPaymentIds/${hashValue(`${caller.uid}/${paymentId}`)}`);

async function readOwnPayment({ firestore }, caller, paymentId, transaction) {
  const payment = await readDocument(firestore.doc(`payments/${paymentId}`), transaction);
  if (payment && payment.tenantId !== caller.uid) {
    throw new AppError('forbidden', `Payment ${paymentId} does not belong to the caller`);
  }
  return payment;
}

function requireExpectedCents(name, actualCents, expectedCents) {
  if (actualCents !== expectedCents) {
    throw new AppError('amount-changed', `${name} is ${actualCents}, expected ${expectedCents}`);
  }
}

function requirePayableCharges({ due, upcoming }, chargeIds) {
  const payableIds = [...due, ...upcoming].map(({ charge }) => charge.id);
  const unpayableId = chargeIds.find((id) => !payableIds.includes(id));
  if (unpayableId) throw new AppError('charge-unavailable', `Charge ${unpayableId} is not payable`);
}

/** A part payment has the same total when it is repeated from another phone, but less is owed by then. */
function requireValidPart({ amountCents, expectedOwedCents }, { owedCents }, { partPaymentsEnabled }) {
  if (!partPaymentsEnabled) throw new AppError('part-payments-off', 'partPaymentsEnabled is false');
  requireExpectedCents('owedCents', owedCents, expectedOwedCents);
  if (amountCents > owedCents) {
    throw new AppError(
      'invalid-input',
      `Argument part.amountCents ${amountCents} exceeds owedCents ${owedCents}`,
    );
  }
}

/** Prices the payment again, and throws unless the result is what the tenant reviewed. */
function requireQuote({ chargeIds, part, expectedTotalCents }, { balance, paymentMethod, paymentSettings }) {
  requirePayableCharges(balance, chargeIds);
  const quote = quotePayment({
    balance,
    chargeIds,
    partCents: part?.amountCents,
    paymentMethod,
    paymentSettings,
  });
  if (quote.owedCents === 0) {
    throw new AppError('charge-unavailable', 'Credit covers every charge in chargeIds');
  }
  if (part) requireValidPart(part, quote, paymentSettings);
  requireExpectedCents('totalCents', quote.totalCents, expectedTotalCents);
  return quote;
}

/**
 * Reserves the charges and returns the intent for the app to confirm. `intentId` is null if the provider refused,
 * which fails the payment. Idempotent per `paymentId`; moves no money.
 */
export async function createPaymentIntent(context, caller, input) {
  const { paymentId, tenancyId, chargeIds, methodId, expectedTotalCents } = input;
  await readOwnTenancy(context, caller, tenancyId);
  if (chargeIds.length > LIMITS.chargeCount) {
    throw new AppError(
      'too-many-charges',
      `chargeIds has ${chargeIds.length} ids, and the limit is ${LIMITS.chargeCount}`,
    );
  }
  const balanceChargeIds = (await readBalanceCharges(context, tenancyId)).map(({ id }) => id);
  const payment = await context.firestore.runTransaction(async (transaction) => {
    const existingPayment = await readOwnPayment(context, caller, paymentId, transaction);
    if (existingPayment) {
      requireExpectedCents('totalCents', existingPayment.totalCents, expectedTotalCents);
      return existingPayment;
    }
    if (await readDocument(getAbandonedIdReference(context, caller, paymentId), transaction)) {
      throw new AppError('payment-abandoned', `Payment ${paymentId} was already reported as not-started`);
    }
    const home = await readHome(context, tenancyId, transaction);
    requireBillableHome(home);
    const paymentSettings = await requireOnlinePayments(context, home.property.id, transaction);
    const method = await readOwnMethod(context, caller.uid, methodId, transaction);
    const charges = selectTenancyCharges(
      await readDocuments(context.firestore.collection('charges'), balanceChargeIds, transaction),
      tenancyId,
    );
    const balance = calculateBalance(charges, getZonedDate(context.getCurrentTime(), home.property.timeZone));
    const quote = requireQuote(input, { balance, paymentMethod: method, paymentSettings });
    await consumeDailyLimit(context, transaction, { uid: caller.uid, kind: 'payments', id: paymentId });
    return reservePayment(context, transaction, {
      paymentId,
      source: 'manual',
      home,
      charges,
      method,
      quote,
    });
  });
  if (payment.status !== 'pending') return { intentId: payment.providerIntentId };
  return createProviderIntent(context, payment);
}

/** Returns true if no payment has `paymentId`, and then makes sure that a late request cannot create one. */
function abandonUnusedId(context, caller, paymentId) {
  return context.firestore.runTransaction(async (transaction) => {
    if (await readOwnPayment(context, caller, paymentId, transaction)) return false;
    transaction.set(getAbandonedIdReference(context, caller, paymentId), {
      expiresAt: addDays(context.getCurrentTime(), ABANDONED_ID_RETENTION_DAYS),
    });
    return true;
  });
}

/**
 * Ends the app's part in a payment: reads the provider's status and settles it. An intent that is still
 * unconfirmed is cancelled, so this never moves money and is safe to repeat.
 */
export async function confirmPayment(context, caller, { paymentId }) {
  if (await abandonUnusedId(context, caller, paymentId)) return { status: 'not-started' };
  const { status, failureReason } = await synchronizePayment(context, paymentId, { isAbandoned: true });
  return { status, failureReason };
}

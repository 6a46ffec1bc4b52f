import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { isRecordedPayment } from '../../domain/payments.js';
import { applyMoneyChange } from '../charges/chargeMoney.js';
import { processDueRecords, readDocument, readDocuments } from '../firestore.js';
import { findTenancy } from '../homes/homes.js';
import { getLedgerTimeZone, getZonedDate } from '../timeZone.js';
import { getNextPaymentStatus } from './paymentTransitions.js';

const DEFAULT_FAILURE_REASON = 'The payment was not completed.';

// A bank can return a debit for 60 days. A weekly check in that window covers a webhook that never arrives.
const RETURN_WINDOW_DAYS = 60;
const RETURN_CHECK_INTERVAL_DAYS = 7;

function getNextCheckAt(payment, status, now) {
  if (status === 'processing') return addHours(now, 1);
  const isReturnable = status === 'succeeded' && now < addDays(payment.paidAt ?? now, RETURN_WINDOW_DAYS);
  return isReturnable ? addDays(now, RETURN_CHECK_INTERVAL_DAYS) : null;
}

/** Returns the amounts that a payment's item adds to its charge: on success itself, and on a reversal its opposite. */
function getItemAmounts(payment, nextStatus, { amountCents }) {
  if (![payment.status, nextStatus].includes('succeeded')) return {};
  const changeCents = nextStatus === 'succeeded' ? Math.abs(amountCents) : -Math.abs(amountCents);
  return amountCents > 0 ? { paidCents: changeCents } : { creditUsedCents: changeCents };
}

/** Releases the payment's reservations and applies its items. The item of a deleted charge stays on the payment. */
async function updateCharges(context, transaction, payment, nextStatus) {
  const chargeIds = payment.items.map(({ chargeId }) => chargeId);
  const charges = await readDocuments(context.firestore.collection('charges'), chargeIds, transaction);
  for (const [index, charge] of charges.entries()) {
    const amounts = getItemAmounts(payment, nextStatus, payment.items[index]);
    if (charge) applyMoneyChange(context, transaction, charge, { paymentId: payment.id, ...amounts });
  }
}

function getPaymentChanges({ payment, nextStatus, reading, now }) {
  const today = getZonedDate(now, getLedgerTimeZone(payment.timeZone));
  return {
    status: nextStatus,
    ...(nextStatus === 'succeeded' && { paidAt: now, paidDate: today }),
    ...(nextStatus === 'failed' && { failureReason: reading.failureReason ?? DEFAULT_FAILURE_REASON }),
    ...(payment.status === 'succeeded' && { reversedAt: now, reversedDate: today }),
  };
}

/** Applies a provider reading to the payment and its charges in one transaction. Returns the payment with its new status. */
function applyIntentStatus(context, paymentId, reading) {
  const { firestore, getCurrentTime } = context;
  const reference = firestore.doc(`payments/${paymentId}`);
  return firestore.runTransaction(async (transaction) => {
    const now = getCurrentTime();
    const payment = await readDocument(reference, transaction);
    const nextStatus = getNextPaymentStatus(payment.status, reading.status);
    if (!nextStatus && payment.status === 'pending') return payment;
    if (nextStatus && nextStatus !== 'processing') {
      await updateCharges(context, transaction, payment, nextStatus);
    }
    const changes = {
      ...(nextStatus && getPaymentChanges({ payment, nextStatus, reading, now })),
      nextCheckAt: getNextCheckAt(payment, nextStatus ?? payment.status, now),
    };
    transaction.update(reference, changes);
    return { ...payment, ...changes };
  });
}

/** Returns the payment's intent id. The payment id is the idempotency key, so a repeat yields the same intent. */
export async function ensureProviderIntent(context, payment) {
  if (payment.providerIntentId) return payment.providerIntentId;
  try {
    const { intentId } = await context.paymentGateway.createIntent({
      idempotencyKey: payment.id,
      amountCents: payment.totalCents,
      currency: payment.currency,
      providerRef: payment.method.providerRef,
    });
    await context.firestore.doc(`payments/${payment.id}`).update({ providerIntentId: intentId });
    return intentId;
  } catch (error) {
    // Only this error proves that no intent exists. After any other the charges stay reserved.
    if (error.code === 'provider-not-configured') {
      await applyIntentStatus(context, payment.id, {
        status: 'failed',
        failureReason: 'Payments are not available yet.',
      });
    }
    throw error;
  }
}

/** Between an interrupted run and its reconciliation, autopay may have been turned off or the currency changed. */
async function isAutopayStillAuthorized(context, payment) {
  const autopay = await readDocument(context.firestore.doc(`autopays/${payment.tenancyId}`));
  const tenancy = await findTenancy(context, payment.tenancyId);
  const isSameCurrency = tenancy?.currency === payment.currency;
  return autopay.enabled && !autopay.isPaused && autopay.methodId === payment.methodId && isSameCurrency;
}

/**
 * Brings a payment in line with the provider and returns it. An unconfirmed autopay intent is confirmed;
 * an unconfirmed manual intent is cancelled if `isAbandoned`, and otherwise left for the app to confirm.
 */
export async function synchronizePayment(context, paymentId, { isAbandoned = false } = {}) {
  const { firestore, paymentGateway } = context;
  const payment = await readDocument(firestore.doc(`payments/${paymentId}`));
  if (!payment || isRecordedPayment(payment) || ['failed', 'refunded'].includes(payment.status)) {
    return payment;
  }
  const intentId = await ensureProviderIntent(context, payment);
  let reading = await paymentGateway.getStatus(intentId);
  if (reading.status === 'requires-confirmation' && (payment.source === 'autopay' || isAbandoned)) {
    const shouldConfirm = payment.source === 'autopay' && (await isAutopayStillAuthorized(context, payment));
    await (shouldConfirm ? paymentGateway.confirm(intentId) : paymentGateway.cancel(intentId));
    reading = await paymentGateway.getStatus(intentId);
  }
  return applyIntentStatus(context, paymentId, reading);
}

export function reconcilePayments(context) {
  return processDueRecords(context, { collectionName: 'payments', fieldName: 'nextCheckAt' }, (payment) =>
    synchronizePayment(context, payment.id, { isAbandoned: true }),
  );
}

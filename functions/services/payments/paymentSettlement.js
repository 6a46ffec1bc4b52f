import { FAILURE_REASONS } from '../../domain/failureReasons.js';
import { isRecordedPayment } from '../../domain/payments.js';
import { isDebitStillPlanned } from '../autopay/debitAuthorization.js';
import { announceDelayedDebit } from '../autopay/delayedDebits.js';
import { processDueRecords, readDocument, updateIfUnchanged } from '../firestore.js';
import { applyIntentStatus } from './paymentStatusChanges.js';

const getPaymentReference = ({ firestore }, paymentId) => firestore.doc(`payments/${paymentId}`);

const failPayment = (context, payment, failureReason) =>
  applyIntentStatus(context, payment.id, { status: 'failed', failureReason });

/**
 * Only the server confirms an autopay intent, and only after it has stored the id. A debit without one has therefore
 * taken nothing, and can be cancelled while the provider is down.
 */
async function cancelUnstartedDebit(context, payment) {
  if (await isDebitStillPlanned(context, payment)) return;
  const reference = getPaymentReference(context, payment.id);
  const cancellationReason = FAILURE_REASONS.notPlanned;
  await updateIfUnchanged(reference, { providerIntentId: null }, { cancellationReason });
  if (!(await readDocument(reference)).providerIntentId) {
    await failPayment(context, payment, cancellationReason);
  }
}

/**
 * Creates the intent, or gets it again: the payment id is the idempotency key. A refusal fails the payment and
 * gives a null `intentId`. `clientToken` authorizes the debit, so it must not be stored or logged.
 */
export async function createProviderIntent(context, payment) {
  const input = {
    idempotencyKey: payment.id,
    amountCents: payment.totalCents,
    currency: payment.currency,
    providerRef: payment.method.providerRef,
  };
  const { intentId, clientToken, refusalReason } = await context.paymentGateway
    .createIntent(input)
    .catch(async (error) => {
      // Only this rejection proves that no intent exists.
      if (error.code === 'provider-not-configured') {
        await failPayment(context, payment, FAILURE_REASONS.notConfigured);
      } else if (payment.source === 'autopay') await cancelUnstartedDebit(context, payment);
      throw error;
    });
  if (refusalReason) {
    await failPayment(context, payment, refusalReason);
    return { intentId: null };
  }
  await getPaymentReference(context, payment.id).update({ providerIntentId: intentId });
  return { intentId, ...(clientToken && { clientToken }) };
}

/** Reads the intent's status. A dispute leaves the intent `succeeded` at the provider, and counts as a return. */
async function readIntent({ paymentGateway }, { providerIntentId }) {
  const reading = await paymentGateway.getStatus(providerIntentId);
  const isDisputed = reading.status === 'succeeded' && reading.dispute;
  return isDisputed ? { status: 'returned', failureReason: reading.dispute.reason } : reading;
}

/**
 * Cancels the intent and reads it again, because it may have succeeded meanwhile. The reason is stored first, so it
 * survives an interruption, and the webhook that reports the cancellation finds it.
 */
async function cancelIntent(context, payment, cancellationReason, { isDeclined = false } = {}) {
  if (cancellationReason) {
    await getPaymentReference(context, payment.id).update({ cancellationReason, isDeclined });
  }
  await context.paymentGateway.cancel(payment.providerIntentId);
  return readIntent(context, payment);
}

async function confirmAutopayIntent(context, payment) {
  // An overlapping job can have cancelled the debit since `payment` was read.
  const { cancellationReason } = await readDocument(getPaymentReference(context, payment.id));
  if (cancellationReason) return cancelIntent(context, payment);
  if (!(await isDebitStillPlanned(context, payment))) {
    return cancelIntent(context, payment, FAILURE_REASONS.notPlanned);
  }
  const result = await context.paymentGateway.confirm(payment.providerIntentId);
  if (result?.refusalReason) return cancelIntent(context, payment, result.refusalReason);
  return readIntent(context, payment);
}

/** Takes the intent as far as the server may, and returns its last reading. */
async function advanceIntent(context, payment, { isAbandoned }) {
  const isAutopay = payment.source === 'autopay';
  let reading = await readIntent(context, payment);
  if (payment.status === 'succeeded') return reading;
  if (reading.status === 'requires-confirmation' && isAutopay) {
    reading = await confirmAutopayIntent(context, payment);
  }
  // A declined intent can still succeed until it is cancelled.
  if (reading.status === 'failed') {
    return cancelIntent(context, payment, reading.failureReason, { isDeclined: true });
  }
  if (reading.status === 'requires-verification' && isAutopay) {
    return cancelIntent(context, payment, FAILURE_REASONS.autopayCannotVerify);
  }
  if (reading.status === 'requires-verification' && isAbandoned) {
    return cancelIntent(context, payment, FAILURE_REASONS.notVerified);
  }
  if (reading.status === 'requires-confirmation' && isAbandoned) {
    return cancelIntent(context, payment, reading.failureReason);
  }
  return reading;
}

/**
 * Brings a payment in line with the provider and returns it. An unconfirmed autopay intent is confirmed; an
 * unconfirmed or unverified manual intent is cancelled if `isAbandoned`, and otherwise left for the app.
 */
export async function synchronizePayment(context, paymentId, { isAbandoned = false } = {}) {
  const reference = getPaymentReference(context, paymentId);
  const payment = await readDocument(reference);
  if (!payment || isRecordedPayment(payment) || ['failed', 'refunded'].includes(payment.status)) {
    return payment;
  }
  const providerIntentId =
    payment.providerIntentId ?? (await createProviderIntent(context, payment)).intentId;
  if (!providerIntentId) return readDocument(reference);
  const reading = await advanceIntent(context, { ...payment, providerIntentId }, { isAbandoned });
  return applyIntentStatus(context, paymentId, reading);
}

export function reconcilePayments(context) {
  return processDueRecords(context, { collectionName: 'payments', fieldName: 'nextCheckAt' }, (payment) =>
    synchronizePayment(context, payment.id, { isAbandoned: true }).catch(async (error) => {
      await announceDelayedDebit(context, payment.id);
      throw error;
    }),
  );
}

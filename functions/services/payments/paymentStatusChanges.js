import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { FAILURE_REASONS } from '../../domain/failureReasons.js';
import { applyMoneyChange } from '../charges/chargeMoney.js';
import { readDocument, readDocuments } from '../firestore.js';
import { getLedgerTimeZone, getZonedDate } from '../timeZone.js';
import { getNextPaymentStatus } from './paymentTransitions.js';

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
  const failureReason = reading.failureReason ?? payment.cancellationReason ?? FAILURE_REASONS.notCompleted;
  return {
    status: nextStatus,
    ...(nextStatus === 'succeeded' && { paidAt: now, paidDate: today, cancellationReason: null }),
    ...(nextStatus === 'failed' && { failureReason }),
    ...(payment.status === 'succeeded' && { reversedAt: now, reversedDate: today }),
  };
}

/** Applies a provider reading to the payment and its charges in one transaction. Returns the payment with its new status. */
export function applyIntentStatus(context, paymentId, reading) {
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

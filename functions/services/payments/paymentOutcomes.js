import { formatMoney } from '../../domain/money.js';
import { formatChargeLabels, getReversal, isRecordedPayment } from '../../domain/payments.js';
import { notifyTenant } from '../notifications/notifications.js';
import { waitForAll } from '../promises.js';
import { storeReceipt } from './receipts.js';

function describeOutcome(payment) {
  const summary = `${formatMoney(payment.totalCents, payment.currency)} for ${formatChargeLabels(payment.items)}`;
  const isAutopay = payment.source === 'autopay';
  if (getReversal(payment) === 'returned') {
    return {
      title: 'Your bank returned a payment',
      body: `${summary} is due again. ${payment.failureReason}`,
    };
  }
  switch (payment.status) {
    case 'succeeded':
      return {
        title: isAutopay ? 'Autopay payment received' : 'Payment received',
        body: `You paid ${summary}.`,
      };
    case 'refunded':
      return { title: 'Payment refunded', body: `${summary} was refunded, and the charges are open again.` };
    case 'failed':
      return {
        title: isAutopay ? 'Autopay didn’t go through' : 'Payment didn’t go through',
        body: `${summary} was not paid. ${payment.failureReason}`,
      };
    default:
      return null;
  }
}

export async function handlePaymentChange(context, { before, after, time }) {
  // The charge's trigger announces an entry of the landlord's, and it has no receipt.
  if (isRecordedPayment(after)) return;
  const outcome = before?.status !== after.status && describeOutcome(after);
  if (!outcome) return;
  // These start together so that an outage of one provider does not hold back the other's result.
  await waitForAll([
    after.paidAt && storeReceipt(context, after.id),
    notifyTenant(context, {
      id: `payment-${after.id}-${after.status}`,
      tenantId: after.tenantId,
      tenancyId: after.tenancyId,
      kind: 'payments',
      ...outcome,
      path: `payments/${after.id}`,
      createdAt: time,
    }),
  ]);
}

import { formatFailureReason } from '../../domain/failureReasons.js';
import { formatMoney } from '../../domain/money.js';
import { formatChargeLabels, getReversal, isRecordedPayment } from '../../domain/payments.js';
import { t } from '../../domain/translation.js';
import { notifyTenant } from '../notifications/notifications.js';
import { waitForAll } from '../promises.js';
import { storeReceipt } from './receipts.js';

const ANNOUNCED_STATUSES = ['succeeded', 'refunded', 'failed'];

function describeOutcome(payment) {
  const amount = formatMoney(payment.totalCents, payment.currency);
  const charges = formatChargeLabels(payment.items);
  const isAutopay = payment.source === 'autopay';
  const reason = formatFailureReason(payment.failureReason);
  if (getReversal(payment) === 'returned') {
    return {
      title: t('Your bank returned a payment'),
      body: t('{{amount}} for {{charges}} is due again. {{reason}}', { amount, charges, reason }),
    };
  }
  switch (payment.status) {
    case 'succeeded':
      return {
        title: isAutopay ? t('Autopay payment received') : t('Payment received'),
        body: t('You paid {{amount}} for {{charges}}.', { amount, charges }),
      };
    case 'refunded':
      return {
        title: t('Payment refunded'),
        body: t('{{amount}} for {{charges}} was refunded, and the charges are open again.', {
          amount,
          charges,
        }),
      };
    default:
      return {
        title: isAutopay ? t('Autopay didn’t go through') : t('Payment didn’t go through'),
        body: t('{{amount}} for {{charges}} was not paid. {{reason}}', { amount, charges, reason }),
      };
  }
}

export async function handlePaymentChange(context, { before, after, time }) {
  // The charge's trigger announces an entry of the landlord's, and it has no receipt.
  if (isRecordedPayment(after)) return;
  if (before?.status === after.status || !ANNOUNCED_STATUSES.includes(after.status)) return;
  // These start together so that an outage of one provider does not hold back the other's result.
  await waitForAll([
    after.paidAt && storeReceipt(context, after.id),
    notifyTenant(context, {
      id: `payment-${after.id}-${after.status}`,
      tenantId: after.tenantId,
      tenancyId: after.tenancyId,
      kind: 'payments',
      createText: () => describeOutcome(after),
      path: `payments/${after.id}`,
      createdAt: time,
    }),
  ]);
}

import { addHours } from 'date-fns/addHours';
import { formatMoney } from '../../domain/money.js';
import { t } from '../../domain/translation.js';
import { readDocument } from '../firestore.js';
import { findTenancy } from '../homes/homes.js';
import { notifyTenancy } from '../notifications/notifications.js';

const DELAY_NOTICE_HOURS = 6;

/** Tells the tenant, once, of an autopay debit whose outcome the provider has not reported for 6 hours. */
export async function announceDelayedDebit(context, paymentId) {
  const payment = await readDocument(context.firestore.doc(`payments/${paymentId}`));
  const isDelayed = context.getCurrentTime() >= addHours(payment.createdAt, DELAY_NOTICE_HOURS);
  if (payment.source !== 'autopay' || payment.status !== 'pending' || !isDelayed) return;
  const tenancy = await findTenancy(context, payment.tenancyId);
  if (!tenancy) return;
  await notifyTenancy(context, tenancy, {
    id: `payment-${paymentId}-delayed`,
    kind: 'payments',
    createText: () => ({
      title: t('Your payment is delayed'),
      body: t(
        'We can’t reach the payment service to take {{amount}}. We’ll keep trying and tell you how it ends, so don’t pay it again.',
        { amount: formatMoney(payment.totalCents, payment.currency) },
      ),
    }),
    path: 'autopay',
  });
}

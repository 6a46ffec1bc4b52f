import { formatFailureReason } from '../../../functions/domain/failureReasons';
import { formatMoney } from '../../../functions/domain/money';
import { formatChargeLabels, isRecordedPayment } from '../../../functions/domain/payments';
import { t } from '../../../functions/domain/translation';
import { StaleBanner } from '../../components/QueryStates';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { Badge, Banner, Screen } from '../../components/ui';
import { useHomeRecord } from '../../hooks/useHomeRecord';
import { useMarkResultSeen } from '../../hooks/useMarkResultSeen';
import { useMarkRead } from '../../hooks/useUnread';
import { describeClearingTime } from '../../utils/checkoutPresentation';
import { getPaymentState, isAdjustment } from '../../utils/paymentPresentation';
import { AmountHeading, PaymentBreakdown } from './PaymentBreakdown';
import { PaymentFacts } from './PaymentFacts';
import { ReceiptButton } from './ReceiptButton';

function describeRecordedPayment(payment) {
  if (isAdjustment(payment)) {
    return t(
      'Your landlord corrected an earlier payment or closed a credit. No money was taken through Porchlight.',
    );
  }
  return payment.isPaidDateEstimated
    ? t(
        'Your landlord recorded this payment. They didn’t give the day you paid, so the date is when it was recorded or due.',
      )
    : t('Your landlord recorded this payment.');
}

function describeStatus(payment) {
  const { status, failureReason } = payment;
  if (status === 'succeeded') return null;
  if (status === 'failed') {
    return `${formatFailureReason(failureReason)} ${t('The charges went back to your balance.')}`;
  }
  if (status === 'refunded') {
    return t('This payment was refunded, and its charges went back to your balance.');
  }
  return [t('We’ll tell you as soon as this clears.'), describeClearingTime(payment)]
    .filter(Boolean)
    .join(' ');
}

export default function PaymentDetailScreen({ route }) {
  const { paymentId } = route.params;
  const result = useHomeRecord('payments', paymentId);
  const payment = result.data;
  useMarkRead(({ path }) => path === `payments/${paymentId}`);
  useMarkResultSeen(paymentId, Boolean(payment) && payment.status !== 'pending');

  if (!payment) {
    return (
      <RecordPlaceholder
        result={result}
        title={t('Payment details')}
        recordKind="payment"
        shapes={['balance', 'row', 'row']}
      />
    );
  }
  const state = getPaymentState(payment);
  const isRecorded = isRecordedPayment(payment);
  const statusMessage = isRecorded ? describeRecordedPayment(payment) : describeStatus(payment);
  return (
    <Screen
      title={t('Payment details')}
      footer={!isRecorded && payment.paidAt && <ReceiptButton payment={payment} />}
    >
      <StaleBanner result={result} />
      <AmountHeading
        caption={formatChargeLabels(payment.items)}
        amount={formatMoney(payment.totalCents, payment.currency)}
      >
        <Badge label={state.label} tone={state.tone} />
      </AmountHeading>
      {statusMessage && <Banner tone={isRecorded ? 'neutral' : state.tone} message={statusMessage} />}
      <PaymentBreakdown {...payment} isRecorded={isRecorded} />
      <PaymentFacts payment={payment} />
    </Screen>
  );
}

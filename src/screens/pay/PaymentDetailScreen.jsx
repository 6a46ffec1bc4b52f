import { formatFullDate } from '../../../functions/domain/calendarDate';
import { formatMoney } from '../../../functions/domain/money';
import { formatChargeLabels, formatPaymentMethod } from '../../../functions/domain/payments';
import { DetailRow } from '../../components/DetailRow';
import { StaleBanner } from '../../components/QueryStates';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { Badge, Banner, RowGroup, Screen } from '../../components/ui';
import { useHomeClock } from '../../hooks/useClock';
import { useHomeRecord } from '../../hooks/useHomeRecord';
import { useMarkRead } from '../../hooks/useUnread';
import { getPaymentState } from '../../utils/paymentPresentation';
import { AmountHeading, PaymentBreakdown } from './PaymentBreakdown';
import { ReceiptButton } from './ReceiptButton';

function describeStatus({ status, failureReason }) {
  if (status === 'succeeded') return null;
  if (status === 'failed') return `${failureReason} The charges went back to your balance.`;
  if (status === 'refunded') return 'This payment was refunded, and its charges went back to your balance.';
  return 'We’ll tell you as soon as this clears. Bank payments take a few days.';
}

export default function PaymentDetailScreen({ route }) {
  const { paymentId } = route.params;
  const result = useHomeRecord('payments', paymentId);
  const clock = useHomeClock();
  const payment = result.data;
  useMarkRead(({ path }) => path === `payments/${paymentId}`);

  if (!payment) {
    return (
      <RecordPlaceholder
        result={result}
        title="Payment details"
        recordName="payment"
        tabName="Pay"
        shapes={['balance', 'row', 'row']}
      />
    );
  }
  const state = getPaymentState(payment);
  const statusMessage = describeStatus(payment);
  return (
    <Screen title="Payment details" footer={payment.paidAt && <ReceiptButton payment={payment} />}>
      <StaleBanner result={result} />
      <AmountHeading
        caption={formatChargeLabels(payment.items)}
        amount={formatMoney(payment.totalCents, payment.currency)}
      >
        <Badge label={state.label} tone={state.tone} />
      </AmountHeading>
      {statusMessage && <Banner tone={state.tone} message={statusMessage} />}
      <PaymentBreakdown {...payment} />
      <RowGroup>
        <DetailRow term="Method" value={formatPaymentMethod(payment.method)} />
        <DetailRow
          term={payment.source === 'autopay' ? 'Started by autopay' : 'Started'}
          value={formatFullDate(clock.getDate(payment.createdAt))}
        />
        {payment.paidDate && <DetailRow term="Cleared" value={formatFullDate(payment.paidDate)} />}
        {payment.reversedDate && (
          <DetailRow term={state.label} value={formatFullDate(payment.reversedDate)} />
        )}
      </RowGroup>
    </Screen>
  );
}

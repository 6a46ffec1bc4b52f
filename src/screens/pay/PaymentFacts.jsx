import { formatFullDate } from '../../../functions/domain/calendarDate';
import { isRecordedPayment } from '../../../functions/domain/payments';
import { t } from '../../../functions/domain/translation';
import { DetailRow } from '../../components/DetailRow';
import { RowGroup } from '../../components/ui';
import { useHomeClock } from '../../hooks/useClock';
import { preventLineBreaks } from '../../utils/lineBreaks';
import { formatMethodName, getPaymentState, isAdjustment } from '../../utils/paymentPresentation';

const formatDate = (date) => date && preventLineBreaks(formatFullDate(date));

function listRecordedFacts(payment) {
  const isDayPaid = !payment.isPaidDateEstimated && !isAdjustment(payment);
  return [
    [t('Method'), !isAdjustment(payment) && payment.method.brand],
    [isDayPaid ? t('Paid on') : t('Date on record'), formatDate(payment.paidDate)],
  ];
}

function listOnlineFacts(payment, startDate) {
  return [
    [t('Method'), formatMethodName(payment.method)],
    [payment.source === 'autopay' ? t('Started by autopay') : t('Started'), formatDate(startDate)],
    [t('Cleared'), formatDate(payment.paidDate)],
    [getPaymentState(payment).label, formatDate(payment.reversedDate)],
    [t('Reference'), payment.providerIntentId],
  ];
}

/** The method, dates and reference of a payment. */
export function PaymentFacts({ payment }) {
  const startDate = useHomeClock().getDate(payment.createdAt);
  const facts = isRecordedPayment(payment) ? listRecordedFacts(payment) : listOnlineFacts(payment, startDate);
  return (
    <RowGroup>
      {facts.map(([term, value]) => (value ? <DetailRow key={term} term={term} value={value} /> : null))}
    </RowGroup>
  );
}

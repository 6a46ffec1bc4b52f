import { useNavigation } from '@react-navigation/native';
import { formatChargeLabel } from '../../../functions/domain/chargeLabels';
import { isChargeValid } from '../../../functions/domain/charges';
import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../../functions/domain/translation';
import { InvalidDataBanner } from '../../components/InvalidDataBanner';
import { QueryPlaceholder, StaleBanner } from '../../components/QueryStates';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { Badge, Banner, Button, RowGroup, Screen, SectionHeading, Text } from '../../components/ui';
import { useTenancy } from '../../context/AppContext';
import { useBalance } from '../../hooks/useBalance';
import { useHomeClock, useToday } from '../../hooks/useClock';
import { useHomeRecord } from '../../hooks/useHomeRecord';
import { useInvalidData } from '../../hooks/useInvalidData';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePaymentSettings } from '../../hooks/useProperty';
import { useQuery } from '../../hooks/useQuery';
import { useStartPayment } from '../../hooks/useStartPayment';
import { useMarkRead } from '../../hooks/useUnread';
import { getChargePaymentsQuery } from '../../services/queries';
import { describeChargeState, getChargePayment, listChargeRows } from '../../utils/chargeDetail';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { isRefusal } from '../../utils/errors';
import { LedgerRow } from '../statement/LedgerRow';
import { ChargeExclusion } from './autopay/ChargeExclusion';
import { ChargeQuestions } from './ChargeQuestions';
import { AmountHeading } from './PaymentBreakdown';

function ChargeRows({ charge }) {
  const navigation = useNavigation();
  const { id: tenancyId, currency } = useTenancy();
  const context = { currency, today: useToday(), clock: useHomeClock() };
  const isOffline = useIsOffline();
  const query = getChargePaymentsQuery(tenancyId, charge.id);
  const result = useQuery(query);
  const cachedPayments = useQuery(query, { isWatched: false, allowsPartial: true }).data;
  if (!result.data && !isOffline) return <QueryPlaceholder results={[result]} shapes={['row']} />;

  const rows = listChargeRows({
    charge,
    payments: cachedPayments ?? [],
    isComplete: Boolean(result.data),
    ...context,
  });
  if (rows.length === 0) return null;
  return (
    <RowGroup>
      {rows.map(({ id, title, subtitle, deltaCents, paymentId }) => (
        <LedgerRow
          key={id}
          title={title}
          subtitle={subtitle}
          amount={deltaCents === null ? null : formatMoney(deltaCents, currency)}
          isReduction={deltaCents < 0}
          onPress={paymentId && (() => navigation.navigate('PaymentDetail', { paymentId }))}
        />
      ))}
    </RowGroup>
  );
}

function ChargeHeading({ charge, payment }) {
  const { currency } = useTenancy();
  const today = useToday();
  if (!isChargeValid(charge)) {
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        title={t('Your landlord needs to fix this charge')}
        message={t(
          'It can’t be paid here until they do, and autopay won’t take it. Ask them what is left to pay.',
        )}
      />
    );
  }
  const { caption, amountCents, badge, message } = describeChargeState(charge, { payment, currency, today });
  return (
    <>
      <AmountHeading caption={caption} amount={formatMoney(amountCents, currency)}>
        <Badge {...badge} />
      </AmountHeading>
      {message ? <Banner message={message} /> : null}
    </>
  );
}

function PayFooter({ payment }) {
  const { currency } = useTenancy();
  const isOffline = useIsOffline();
  const startPayment = useStartPayment();
  const paymentSettings = usePaymentSettings().data;
  if (paymentSettings !== undefined && !paymentSettings?.onlineEnabled) {
    return <Banner tone="info" message={ERROR_MESSAGES['online-payments-off']()} />;
  }
  return (
    <>
      <Button
        label={t('Pay {{amount}}', { amount: formatMoney(payment.baseCents, currency) })}
        variant="accent"
        isDisabled={isOffline || !paymentSettings}
        onPress={() => startPayment(payment.chargeIds)}
      />
      {isOffline && (
        <Text variant="secondary" isCentered>
          {t('You need a connection to pay.')}
        </Text>
      )}
    </>
  );
}

export default function ChargeDetailScreen({ route }) {
  const { chargeId } = route.params;
  const result = useHomeRecord('charges', chargeId);
  const balance = useBalance().data;
  const invalidData = useInvalidData();
  useMarkRead(({ path }) => path === `charges/${encodeURIComponent(chargeId)}`);

  // The rules refuse a charge that was moved to another tenancy, while the cache may still hold it.
  const charge = isRefusal(result.error) ? null : result.data;
  if (!charge) {
    return (
      <RecordPlaceholder
        result={result}
        title={t('Charge')}
        recordKind="charge"
        shapes={['balance', 'row']}
      />
    );
  }
  const payment = balance && getChargePayment(charge, balance);
  return (
    <Screen
      title={formatChargeLabel(charge)}
      footer={!invalidData.isPaymentBlocked && payment?.baseCents > 0 && <PayFooter payment={payment} />}
    >
      <StaleBanner result={result} />
      {invalidData.isPaymentBlocked && <InvalidDataBanner {...invalidData} />}
      <ChargeHeading charge={charge} payment={payment} />
      <ChargeRows charge={charge} />
      <SectionHeading title={t('Something wrong?')} />
      <ChargeQuestions charge={charge} />
      {payment && <ChargeExclusion chargeId={chargeId} />}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '../../../functions/domain/money';
import { formatChargeLabels } from '../../../functions/domain/payments';
import { t } from '../../../functions/domain/translation';
import { isLoaded, NextPageIndicator, QueryPlaceholder, StaleBanner } from '../../components/QueryStates';
import { RentStatementRow } from '../../components/RentStatementRow';
import { EmptyView, GroupedRow, HeaderButton, ListRow, ScreenFrame, ScreenList } from '../../components/ui';
import { UnknownPaymentBanner } from '../../components/UnknownPaymentBanner';
import { withLanguageUpdates } from '../../components/withLanguageUpdates';
import { useTenancy, useTenantStores } from '../../context/AppContext';
import { useBalance } from '../../hooks/useBalance';
import { useHomeClock, useToday } from '../../hooks/useClock';
import { usePaymentMethods } from '../../hooks/usePaymentMethods';
import { usePaymentSettings, useUnit } from '../../hooks/useProperty';
import { usePagedQuery } from '../../hooks/useQuery';
import { useMarkRead } from '../../hooks/useUnread';
import { getPaymentsQuery } from '../../services/queries';
import { groupRows } from '../../utils/groupedRows';
import { describePayment, getPaymentState } from '../../utils/paymentPresentation';
import { BalanceSection } from './BalanceSection';

const PaymentRow = withLanguageUpdates(function PaymentRow({ record: payment, groupTitle, isLastInGroup }) {
  const navigation = useNavigation();
  const { icon, tone } = getPaymentState(payment);
  const startDate = useHomeClock().getDate(payment.createdAt);
  const today = useToday();
  return (
    <GroupedRow groupTitle={groupTitle} isLastInGroup={isLastInGroup}>
      <ListRow
        icon={icon}
        tone={tone}
        title={formatChargeLabels(payment.items)}
        subtitle={describePayment(payment, { startDate, today })}
        amount={formatMoney(payment.totalCents, payment.currency)}
        onPress={() => navigation.navigate('PaymentDetail', { paymentId: payment.id })}
      />
    </GroupedRow>
  );
});

const renderRow = ({ item }) => <PaymentRow {...item} />;

export default function PayTab({ navigation }) {
  const { retryPendingOperations } = useTenantStores();
  const tenancy = useTenancy();
  const unit = useUnit().data;
  const balance = useBalance();
  const paymentSettings = usePaymentSettings();
  const payments = usePagedQuery(getPaymentsQuery(tenancy.id));
  const results = [balance, paymentSettings, payments];
  const isReady = isLoaded(...results);
  const isOnlineEnabled = Boolean(paymentSettings.data?.onlineEnabled);
  const hasMethods = usePaymentMethods().data?.length > 0;
  useMarkRead(({ kind }) => kind === 'payments');

  const header = isReady ? (
    <>
      <StaleBanner result={balance} />
      <UnknownPaymentBanner />
      {/* The key resets the selection after each payment. */}
      <BalanceSection key={payments.data[0]?.id} balance={balance.data} isOnlineEnabled={isOnlineEnabled} />
      <RentStatementRow />
    </>
  ) : (
    <QueryPlaceholder results={results} shapes={['balance', 'row', 'heading', 'row', 'row']} />
  );

  return (
    <ScreenFrame
      title={t('Pay')}
      subtitle={unit?.label ?? t('Your home')}
      action={
        (isOnlineEnabled || hasMethods) && (
          <HeaderButton
            icon="wallet-outline"
            label={t('Payment methods')}
            onPress={() => navigation.navigate('PaymentMethods')}
          />
        )
      }
    >
      <ScreenList
        data={isReady ? groupRows(payments.data, () => t('History')) : []}
        renderItem={renderRow}
        onRefresh={retryPendingOperations}
        onEndReached={payments.loadMore}
        header={header}
        ListEmptyComponent={
          isReady ? (
            <EmptyView
              icon="receipt-outline"
              title={t('No payments yet')}
              message={t('Payments you make here, and those your landlord records, will be listed.')}
            />
          ) : null
        }
        ListFooterComponent={<NextPageIndicator result={payments} />}
      />
    </ScreenFrame>
  );
}

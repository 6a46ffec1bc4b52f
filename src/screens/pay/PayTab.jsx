import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatMoney } from '../../../functions/domain/money';
import { formatChargeLabels, formatPaymentMethod } from '../../../functions/domain/payments';
import { isLoaded, NextPageIndicator, QueryPlaceholder, StaleBanner } from '../../components/QueryStates';
import { EmptyView, GroupedRow, HeaderButton, ListRow, ScreenFrame, ScreenList } from '../../components/ui';
import { UnknownPaymentBanner } from '../../components/UnknownPaymentBanner';
import { useTenancy, useTenantStores } from '../../context/AppContext';
import { useUnpaidCharges } from '../../hooks/useCharges';
import { useHomeClock, useToday } from '../../hooks/useClock';
import { usePaymentMethods } from '../../hooks/usePaymentMethods';
import { usePaymentSettings, useUnit } from '../../hooks/useProperty';
import { usePagedQuery } from '../../hooks/useQuery';
import { useMarkRead } from '../../hooks/useUnread';
import { getPaymentsQuery } from '../../services/queries';
import { formatShortDate } from '../../utils/dates';
import { groupRows } from '../../utils/groupedRows';
import { getPaymentState } from '../../utils/paymentPresentation';
import { BalanceSection } from './BalanceSection';

const PaymentRow = memo(function PaymentRow({ record: payment, groupTitle, isLastInGroup }) {
  const navigation = useNavigation();
  const { label, icon, tone } = getPaymentState(payment);
  const startDate = useHomeClock().getDate(payment.createdAt);
  const date = formatShortDate(payment.reversedDate ?? payment.paidDate ?? startDate, useToday());
  return (
    <GroupedRow groupTitle={groupTitle} isLastInGroup={isLastInGroup}>
      <ListRow
        icon={icon}
        tone={tone}
        title={formatChargeLabels(payment.items)}
        subtitle={`${label} ${date} · ${formatPaymentMethod(payment.method)}`}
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
  const charges = useUnpaidCharges();
  const paymentSettings = usePaymentSettings();
  const payments = usePagedQuery(getPaymentsQuery(tenancy.id));
  const results = [charges, paymentSettings, payments];
  const isReady = isLoaded(...results);
  const isOnlineEnabled = Boolean(paymentSettings.data?.onlineEnabled);
  const hasMethods = usePaymentMethods().data?.length > 0;
  useMarkRead(({ kind }) => kind === 'payments');

  const header = isReady ? (
    <>
      <StaleBanner result={charges} />
      <UnknownPaymentBanner />
      <BalanceSection charges={charges.data} isOnlineEnabled={isOnlineEnabled} />
    </>
  ) : (
    <QueryPlaceholder results={results} shapes={['balance', 'row', 'heading', 'row', 'row']} />
  );
  const isHistoryExpected = isReady && isOnlineEnabled;

  return (
    <ScreenFrame
      title="Pay"
      subtitle={`Rent and charges for ${unit?.label ?? 'your home'}`}
      action={
        (isOnlineEnabled || hasMethods) && (
          <HeaderButton
            icon="wallet-outline"
            label="Payment methods"
            onPress={() => navigation.navigate('PaymentMethods')}
          />
        )
      }
    >
      <ScreenList
        data={isReady ? groupRows(payments.data, () => 'History') : []}
        renderItem={renderRow}
        onRefresh={retryPendingOperations}
        onEndReached={payments.loadMore}
        header={header}
        ListEmptyComponent={
          isHistoryExpected ? (
            <EmptyView
              icon="receipt-outline"
              title="No payments yet"
              message="Each payment will appear here with its receipt."
            />
          ) : null
        }
        ListFooterComponent={<NextPageIndicator result={payments} />}
      />
    </ScreenFrame>
  );
}

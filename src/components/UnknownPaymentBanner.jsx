import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { t } from '../../functions/domain/translation';
import { useTenancy, useTenantStores } from '../context/AppContext';
import { useRecentPayments } from '../hooks/useRecentPayments';
import { isUnresolved, selectUnseenPaymentIds } from '../stores/checkoutStore';
import { describeCheckoutResult } from '../utils/checkoutPresentation';
import { Banner } from './ui';

const getUnresolvedContent = () => ({
  tone: 'warning',
  icon: 'time-outline',
  title: t('We’re checking your last payment'),
  message: t('Please don’t pay again yet.'),
  actionLabel: t('See its status'),
});

function CheckoutBanner({ paymentId }) {
  const navigation = useNavigation();
  const payment = useRecentPayments().find(({ id }) => id === paymentId);
  const checkout = useStore(useTenantStores().checkout, ({ checkouts }) => checkouts[paymentId]);
  const { status, ...result } = describeCheckoutResult(payment, checkout);
  const content = isUnresolved(status)
    ? getUnresolvedContent()
    : { ...result, actionLabel: t('See the result') };
  return <Banner {...content} onPress={() => navigation.navigate('PaymentResult', { paymentId })} />;
}

/** Shows each of the home's checkouts whose result is unknown, or known and not yet seen. */
export function UnknownPaymentBanner() {
  const tenancyId = useTenancy().id;
  const paymentIds = useStore(
    useTenantStores().checkout,
    useShallow((state) => selectUnseenPaymentIds(state, tenancyId)),
  );
  return paymentIds.map((paymentId) => <CheckoutBanner key={paymentId} paymentId={paymentId} />);
}

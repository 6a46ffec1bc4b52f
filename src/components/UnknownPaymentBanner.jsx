import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useTenancy, useTenantStores } from '../context/AppContext';
import { selectUnknownPaymentIds } from '../stores/checkoutStore';
import { Banner } from './ui';

export function UnknownPaymentBanner() {
  const navigation = useNavigation();
  const tenancyId = useTenancy().id;
  const paymentId = useStore(useTenantStores().checkout, (state) =>
    selectUnknownPaymentIds(state).find((id) => (state.checkouts[id].tenancyId ?? tenancyId) === tenancyId),
  );
  if (!paymentId) return null;
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title="We’re checking your last payment"
      message="Please don’t pay again yet."
      actionLabel="See its status"
      onPress={() => navigation.navigate('PaymentResult', { paymentId })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useTenantStores } from '../context/AppContext';
import { selectUnknownPaymentIds } from '../stores/checkoutStore';
import { Banner } from './ui';

export function UnknownPaymentBanner() {
  const navigation = useNavigation();
  const paymentId = useStore(useTenantStores().checkout, (state) => selectUnknownPaymentIds(state)[0]);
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

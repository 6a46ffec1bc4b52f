import { useNavigation } from '@react-navigation/native';
import { usePaymentMethods } from './usePaymentMethods';

/** Returns a function that opens Review with the default method, or Payment Method if there is none. */
export function useStartPayment() {
  const navigation = useNavigation();
  const defaultMethod = usePaymentMethods().data?.find((method) => method.isDefault);
  return function startPayment(chargeIds) {
    if (defaultMethod) navigation.navigate('ReviewPayment', { chargeIds, methodId: defaultMethod.id });
    else navigation.navigate('PaymentMethods', { chargeIds });
  };
}

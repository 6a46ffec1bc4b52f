import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice, useTenantStores } from '../context/AppContext';

/** Marks a checkout's result as seen while `isShown`, the screen is focused and the app is in the foreground. */
export function useMarkResultSeen(paymentId, isShown) {
  const { checkout } = useTenantStores();
  const isFocused = useIsFocused();
  const isForeground = useDevice((state) => state.isForeground);
  useEffect(() => {
    if (isShown && isFocused && isForeground) checkout.markResultSeen(paymentId);
  }, [checkout, paymentId, isShown, isFocused, isForeground]);
}

import { useTenancy } from '../context/AppContext';
import { estimateDebit } from '../utils/autopayPresentation';
import { useBalance } from './useBalance';
import { useToday } from './useClock';
import { useInvalidData } from './useInvalidData';
import { usePaymentMethods } from './usePaymentMethods';
import { usePaymentSettings } from './useProperty';

/** Estimates what autopay would take on `runDate` with the given settings. Returns null until that is known. */
export function useNextDebit({ runDate, methodId, maxAmountCents }) {
  const tenancy = useTenancy();
  const today = useToday();
  const balance = useBalance().data;
  const paymentSettings = usePaymentSettings().data;
  const paymentMethod = usePaymentMethods().data?.find((method) => method.id === methodId);
  const { isPaymentBlocked } = useInvalidData();
  if (isPaymentBlocked || !runDate || !balance || !paymentSettings || !paymentMethod) return null;
  const inputs = { tenancy, balance, runDate, today, paymentMethod, paymentSettings, maxAmountCents };
  return { ...estimateDebit(inputs), paymentMethod };
}

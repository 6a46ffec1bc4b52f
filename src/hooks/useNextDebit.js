import { useTenancy } from '../context/AppContext';
import { estimateDebit } from '../utils/autopayPresentation';
import { useLatestRent, useUnpaidCharges } from './useCharges';
import { useToday } from './useClock';
import { usePaymentMethods } from './usePaymentMethods';
import { usePaymentSettings } from './useProperty';

/** Estimates what autopay would take on `runDate` with the given settings. Returns null until that is known. */
export function useNextDebit({ runDate, methodId, maxAmountCents }) {
  const tenancy = useTenancy();
  const today = useToday();
  const charges = useUnpaidCharges().data;
  const latestRents = useLatestRent().data;
  const paymentSettings = usePaymentSettings().data;
  const paymentMethod = usePaymentMethods().data?.find((method) => method.id === methodId);
  if (tenancy.invalidFields.length > 0) return null;
  if (!runDate || !charges || !latestRents || !paymentSettings || !paymentMethod) return null;
  const inputs = {
    tenancy,
    charges,
    latestRent: latestRents[0],
    runDate,
    today,
    paymentMethod,
    paymentSettings,
    maxAmountCents,
  };
  return { ...estimateDebit(inputs), paymentMethod };
}

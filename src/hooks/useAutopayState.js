import { useTenancy } from '../context/AppContext';
import { forecastAutopay } from '../utils/autopayForecast';
import { useAutopay } from './useAutopay';
import { useBalance } from './useBalance';
import { useToday } from './useClock';
import { useInvalidData } from './useInvalidData';
import { usePaymentMethods } from './usePaymentMethods';
import { usePaymentSettings } from './useProperty';

const NEW_AUTOPAY = { skippedMonth: null, excludedChargeIds: [] };

/**
 * @typedef {object} AutopayState
 * @property {?object} autopay
 * @property {?import('../utils/autopayForecast').Forecast} forecast Null while autopay is off, has no run date or
 *   is still loading, and while invalid landlord data blocks payments.
 * @property {object} [paymentMethod]
 * @property {import('../../functions/domain/balance').Balance} [balance]
 * @property {boolean} isPaused
 * @property {boolean} canPay Whether the home accepts a payment in the app.
 * @property {string} today
 * @property {string} currency
 */

/** Watches the home's autopay. With `draft`, the state is as if those fields were saved. @returns {AutopayState} */
export function useAutopayState(draft) {
  const tenancy = useTenancy();
  const today = useToday();
  const storedAutopay = useAutopay().data;
  const autopay = draft ? { ...NEW_AUTOPAY, ...storedAutopay, ...draft, enabled: true } : storedAutopay;
  const balance = useBalance().data;
  const paymentSettings = usePaymentSettings().data;
  const paymentMethod = usePaymentMethods().data?.find(({ id }) => id === autopay?.methodId);
  const { isPaymentBlocked } = useInvalidData();

  const isEnabled = Boolean(autopay?.enabled);
  const isOnlineEnabled = Boolean(paymentSettings?.onlineEnabled);
  const canForecast =
    isEnabled && autopay.nextRunDate && balance && paymentSettings && paymentMethod && !isPaymentBlocked;
  return {
    autopay,
    forecast: canForecast
      ? forecastAutopay({ tenancy, today, autopay, charges: balance.charges, paymentMethod, paymentSettings })
      : null,
    paymentMethod,
    balance,
    isPaused: isEnabled && paymentSettings !== undefined && !isOnlineEnabled,
    canPay: isOnlineEnabled && !isPaymentBlocked,
    today,
    currency: tenancy.currency,
  };
}

import { calculateQuote, isChargePayable, listPaymentItems } from '../../functions/domain/charges';
import { ERROR_MESSAGES } from './errorMessages';
import { describeSurchargeRate } from './paymentPresentation';

/** Returns what Review shows, or `{ unavailableReason }` if this payment can no longer be made. */
export function buildReview({ charges, methods, paymentSettings, chargeIds, methodId, currency }) {
  if (!paymentSettings?.onlineEnabled) {
    return { unavailableReason: ERROR_MESSAGES['online-payments-off'] };
  }
  const selectedCharges = charges.filter(
    (charge) => chargeIds.includes(charge.id) && isChargePayable(charge),
  );
  if (selectedCharges.length === 0) {
    return { unavailableReason: 'These charges are already paid or being paid' };
  }
  const paymentMethod = methods.find(({ id }) => id === methodId);
  if (!paymentMethod) return { unavailableReason: 'That payment method isn’t available' };
  return {
    ...calculateQuote({ charges: selectedCharges, paymentMethod, paymentSettings }),
    items: listPaymentItems(selectedCharges),
    surchargeRate: describeSurchargeRate(paymentSettings, currency),
    currency,
    paymentMethod,
    bankAccount: methods.find(({ kind }) => kind === 'bank'),
  };
}

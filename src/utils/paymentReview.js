import { formatMoney } from '../../functions/domain/money';
import { allocatePayment, quotePayment } from '../../functions/domain/paymentQuote';
import { t } from '../../functions/domain/translation';
import { parseAmountField } from './amountField';
import { ERROR_MESSAGES } from './errorMessages';
import { getInvalidDataTitle } from './invalidDataMessages';
import { describeSurchargeRate } from './paymentPresentation';

/** Parses a typed part payment. `partCents` is null if `text` is empty or has an `error`. */
export function parsePartAmount(text, { owedCents, currency }) {
  const { cents, error } = parseAmountField(text, currency);
  if (cents > owedCents) {
    const amount = formatMoney(owedCents, currency);
    return {
      partCents: null,
      error: t('That’s more than the {{amount}} you owe on these charges.', { amount }),
    };
  }
  return { partCents: cents, error };
}

function findUnavailableReason({ isPaymentBlocked, paymentSettings, lines, owedCents, paymentMethod }) {
  if (isPaymentBlocked) return getInvalidDataTitle();
  if (!paymentSettings?.onlineEnabled) return ERROR_MESSAGES['online-payments-off']();
  if (lines.length === 0) return t('These charges are already paid, being paid or have changed');
  if (owedCents === 0) return t('Your credit covers these charges');
  return paymentMethod ? null : t('That payment method isn’t available');
}

/** Returns what stays unpaid of each of `lines` after a payment of `items`. */
function listRemainders(lines, items) {
  return lines
    .map(({ charge, amountCents }) => ({
      chargeId: charge.id,
      label: charge.label,
      amountCents: amountCents - (items.find(({ chargeId }) => chargeId === charge.id)?.amountCents ?? 0),
    }))
    .filter(({ amountCents }) => amountCents > 0);
}

/**
 * Returns what Review shows, or `{ unavailableReason }` if this payment can no longer be made. A null `partText`
 * pays in full. Any other value that is not a valid part gives a null `quote`, and never the full amount.
 */
export function buildReview({ balance, methods, paymentSettings, isPaymentBlocked, currency, selection }) {
  const { chargeIds, methodId, partText } = selection;
  const lines = [...balance.due, ...balance.upcoming].filter(({ charge }) => chargeIds.includes(charge.id));
  const { owedCents } = allocatePayment({ balance, chargeIds });
  const paymentMethod = methods.find(({ id }) => id === methodId);
  const unavailableReason = findUnavailableReason({
    isPaymentBlocked,
    paymentSettings,
    lines,
    owedCents,
    paymentMethod,
  });
  if (unavailableReason) return { unavailableReason };

  const { partPaymentsEnabled } = paymentSettings;
  const { partCents, error } = partPaymentsEnabled
    ? parsePartAmount(partText ?? '', { owedCents, currency })
    : { partCents: null, error: ERROR_MESSAGES['part-payments-off']() };
  const quote =
    partText === null || partCents !== null
      ? quotePayment({ balance, chargeIds, partCents, paymentMethod, paymentSettings })
      : null;
  return {
    chargeIds: lines.map(({ charge }) => charge.id),
    owedCents,
    quote,
    remainders: quote ? listRemainders(lines, quote.items) : [],
    partPaymentsEnabled,
    partText,
    partError: error,
    surchargeRate: describeSurchargeRate(paymentSettings, currency),
    currency,
    paymentMethod,
    bankAccount: methods.find(({ kind }) => kind === 'bank'),
  };
}

/** Returns the callable's input for `review`. The server refuses it if its own amounts differ. */
export function toPaymentInput({ chargeIds, paymentMethod, quote, owedCents }) {
  return {
    chargeIds,
    methodId: paymentMethod.id,
    expectedTotalCents: quote.totalCents,
    ...(quote.baseCents < owedCents && {
      part: { amountCents: quote.baseCents, expectedOwedCents: owedCents },
    }),
  };
}

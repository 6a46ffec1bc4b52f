import { formatMoney, parseMoney } from '../../functions/domain/money';
import { allocatePayment, quotePayment } from '../../functions/domain/paymentQuote';
import { t } from '../../functions/domain/translation';
import { ERROR_MESSAGES } from './errorMessages';
import { getInvalidDataTitle } from './invalidDataMessages';
import { describeSurchargeRate } from './paymentPresentation';

// Digits and separators, with an optional currency mark.
const NUMERIC_PATTERN = /^(?:[a-z]{0,2}[^\w\s]\s?)?\d[\d\s.,]*\W?$/i;

/** Parses a typed part payment. `partCents` is null if `text` is empty or has an `error`. */
export function parsePartAmount(text, { owedCents, currency }) {
  const trimmedText = text.trim();
  const refuseAmount = (error) => ({ partCents: null, error });
  if (!trimmedText) return refuseAmount(null);
  const partCents = parseMoney(trimmedText, currency);
  if (partCents === 0 || /^\D?[-−]\D?\d/.test(trimmedText)) {
    return refuseAmount(t('Enter an amount above zero.'));
  }
  if (partCents > owedCents) {
    return refuseAmount(`That’s more than the ${formatMoney(owedCents, currency)} you owe on these charges.`);
  }
  if (partCents !== null) return { partCents, error: null };
  return refuseAmount(
    NUMERIC_PATTERN.test(trimmedText)
      ? t('That amount can be read in more than one way. Write it like 1400 or 1400.50.')
      : t('That isn’t a number. Use digits, like 500 or 500.50.'),
  );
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

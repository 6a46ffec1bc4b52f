import BigNumber from 'bignumber.js';

// Card networks forbid a surcharge on these funding types.
const EXEMPT_FUNDING_TYPES = ['debit', 'prepaid'];

export function calculateSurchargeCents({ baseCents, paymentMethod, paymentSettings }) {
  if (paymentMethod.kind !== 'card' || EXEMPT_FUNDING_TYPES.includes(paymentMethod.funding)) return 0;
  const percentageCents = new BigNumber(baseCents)
    .times(paymentSettings.cardSurchargePercent)
    .shiftedBy(-2)
    .integerValue(BigNumber.ROUND_HALF_UP);
  return percentageCents.plus(paymentSettings.cardSurchargeFixedCents).toNumber();
}

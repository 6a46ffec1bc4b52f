export const TEST_CARDS = {
  credit: '4242424242424242',
  debit: '4000056655665556',
  prepaid: '5105105105105100',
  declined: '4000000000000002',
  verification: '4000002760003184',
};

const BRANDS = { 3: 'Amex', 4: 'Visa', 5: 'Mastercard', 6: 'Discover' };

/** Any number that is not listed above is a credit card that pays. */
export function describeTestCard(number, expiryMonth = null) {
  return {
    kind: 'card',
    brand: BRANDS[number[0]] ?? null,
    last4: number.slice(-4),
    funding: ['debit', 'prepaid'].find((funding) => TEST_CARDS[funding] === number) ?? 'credit',
    expiryMonth,
    requiresVerification: number === TEST_CARDS.verification,
    declineReason: number === TEST_CARDS.declined ? 'Your card was declined.' : null,
  };
}

export const TEST_BANK_ACCOUNT = { kind: 'bank', brand: 'Checking', last4: '6789', funding: null };
export const TEST_CREDIT_CARD = describeTestCard(TEST_CARDS.credit);
export const TEST_DECLINED_CARD = describeTestCard(TEST_CARDS.declined);
export const TEST_VERIFICATION_CARD = describeTestCard(TEST_CARDS.verification);

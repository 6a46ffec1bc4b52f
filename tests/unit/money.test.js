import fc from 'fast-check';
import { isChargePayable } from '../../functions/domain/charges';
import { formatMoney, parseMoney } from '../../functions/domain/money';
import { parsePaymentSettings } from '../../functions/domain/paymentSettings';
import { parseRecord } from '../../functions/domain/records';
import { calculateSurchargeCents } from '../../functions/domain/surcharge';
import { applyPaidCents } from '../../functions/services/payments/paymentTransitions';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

function getSurcharge(baseCents, cardSurchargePercent, paymentMethod = { kind: 'card', funding: 'credit' }) {
  return calculateSurchargeCents({
    baseCents,
    paymentMethod,
    paymentSettings: { cardSurchargePercent, cardSurchargeFixedCents: 30 },
  });
}

describe('surcharge', () => {
  test('$825.00 at 2.3% + $0.30 rounds half up to $19.28', () => {
    expect(getSurcharge(82_500, 2.3)).toBe(1928);
  });

  test.each([{ kind: 'bank' }, { kind: 'card', funding: 'debit' }, { kind: 'card', funding: 'prepaid' }])(
    '%j has none',
    (method) => {
      expect(getSurcharge(120_000, 2.9, method)).toBe(0);
    },
  );

  test('a card of unknown funding has one', () => {
    expect(getSurcharge(120_000, 2.9, { kind: 'card', funding: null })).toBe(3510);
  });

  test('it equals exact integer arithmetic for any amount and rate', () => {
    const property = fc.property(fc.integer({ min: 1, max: 1e9 }), fc.nat(500), (baseCents, basisPoints) => {
      const expectedCents = Number((BigInt(baseCents) * BigInt(basisPoints) + 5000n) / 10_000n) + 30;
      expect(getSurcharge(baseCents, basisPoints / 100)).toBe(expectedCents);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([null, { onlineEnabled: 'yes' }, { onlineEnabled: true, cardSurchargePercent: 29 }])(
    'settings of %j turn online payments off',
    (data) => {
      expect(parsePaymentSettings(data).onlineEnabled).toBe(false);
    },
  );
});

describe('typed amounts', () => {
  test.each(['1,400', '$1400.00', ' 1400 ', '1 400', '1400,00', '1.400,00', 'USD 1,400.'])(
    '%j is 140000 cents',
    (input) => {
      expect(parseMoney(input, 'USD')).toBe(140_000);
    },
  );

  test.each(['', 'abc', '-5', '1.400', '1,40,0', '14k', '1e3', '9'.repeat(30)])('%j is refused', (input) => {
    expect(parseMoney(input, 'USD')).toBeNull();
  });

  test('a formatted amount parses to itself in each currency', () => {
    const property = fc.property(
      fc.nat(1e11),
      fc.constantFrom('USD', 'EUR', 'CAD', 'JPY', 'CHF'),
      (cents, currency) => {
        expect(parseMoney(formatMoney(cents, currency), currency)).toBe(cents);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a currency with no minor unit is not divided', () => {
    expect(formatMoney(85_000, 'JPY')).toBe('¥85,000');
  });
});

describe('charges', () => {
  test('reversing a payment restores an earlier part payment', () => {
    expect(applyPaidCents({ amountCents: 1000, paidCents: 1000 }, -600)).toEqual({
      paidCents: 400,
      status: 'partially_paid',
    });
  });

  test.each([
    [{ amountCents: null, paidCents: 400 }, 600, { paidCents: 1000, status: 'paid' }],
    [{ amountCents: 1000, paidCents: null }, 600, { paidCents: 1000, status: 'paid' }],
    [{ amountCents: null, paidCents: 1000 }, -600, { paidCents: 400, status: 'partially_paid' }],
    [{ amountCents: 1000, paidCents: null }, -600, { paidCents: 400, status: 'partially_paid' }],
  ])('the invalid charge %j after %d cents is %j', (charge, deltaCents, expected) => {
    expect(applyPaidCents(charge, deltaCents)).toEqual(expected);
  });

  test.each([{ amountCents: -5 }, { amountCents: 10.5 }, { status: 'void' }, { activePaymentId: 'other' }])(
    'a charge with %j is not payable',
    (fields) => {
      const data = { id: 'c', tenancyId: 't', status: 'open', amountCents: 1000, dueDate: '2027-03-01' };
      expect(isChargePayable(parseRecord('charges', { ...data, ...fields }))).toBe(false);
    },
  );
});

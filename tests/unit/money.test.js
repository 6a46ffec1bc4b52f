import fc from 'fast-check';
import { formatMoney, parseMoney } from '../../functions/domain/money';
import { parsePaymentSettings } from '../../functions/domain/paymentSettings';
import { calculateSurchargeCents } from '../../functions/domain/surcharge';
import { withLanguage } from '../../functions/domain/translation';
import { createMoneyChange, createMoneyFields } from '../../functions/services/charges/chargeMoney';
import { createCharge } from '../support/charges';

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
  test.each(['1,400', '$1400.00', ' 1400 ', '1 400', '1400,00', '1.400,00', 'USD 1,400.', '1400 usd'])(
    '%j is 140000 cents',
    (input) => {
      expect(parseMoney(input, 'USD')).toBe(140_000);
    },
  );

  test.each(['', 'abc', '-5', '1.400', '1,40,0', '14k', 'abc5', '.', '1e3', '9'.repeat(30)])(
    '%j is refused',
    (input) => {
      expect(parseMoney(input, 'USD')).toBeNull();
    },
  );

  test.each([
    ['1.400,50', 140_050],
    ['1400,5', 140_050],
    ['1 400,50', 140_050],
    ['1\u00a0400,50\u00a0US$', 140_050],
    ['US$1,400.50', 140_050],
    ['us$ 1.400,50', 140_050],
    ['1.400.000,00', 140_000_000],
    [',5', 50],
  ])('%j is %i cents in Spanish', (input, expectedCents) => {
    expect(withLanguage('es', () => parseMoney(input, 'USD'))).toBe(expectedCents);
  });

  test.each(['1.400', 'US$ 1.400', '1400,500', '1400 50', 'US$'])('%j is refused in Spanish', (input) => {
    expect(withLanguage('es', () => parseMoney(input, 'USD'))).toBeNull();
  });

  test.each(['USD', 'EUR', 'CAD', 'MXN', 'JPY'])(
    'an amount in %s formatted in Spanish parses to itself',
    (currency) => {
      expect(withLanguage('es', () => parseMoney(formatMoney(140_050, currency), currency))).toBe(140_050);
    },
  );

  test('a change of language changes the format of an amount', () => {
    expect(formatMoney(140_050, 'CAD')).toBe('CA$1,400.50');
    expect(withLanguage('es', () => formatMoney(140_050, 'CAD'))).toBe('CAD\u00a01,400.50');
  });

  test('an amount can start with its decimal mark', () => {
    expect(parseMoney('.50', 'USD')).toBe(50);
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

describe('a change to a charge’s money', () => {
  const applyChange = (fields, change) =>
    createMoneyFields(createCharge('rent', '2027-03-01', fields), [createMoneyChange(change)]);

  test('that reverses a payment restores an earlier part payment', () => {
    expect(applyChange({ status: 'paid' }, { paidCents: -70_000 })).toMatchObject({
      paidCents: 50_000,
      status: 'partially_paid',
      serverAppliedCents: -70_000,
    });
  });

  test('that pays a charge which has become a credit adds to the credit', () => {
    expect(applyChange({ amountCents: -300 }, { paidCents: 1000 })).toMatchObject({
      paidCents: 0,
      creditUsedCents: -1000,
      status: 'open',
    });
  });

  test('is deferred while the charge is invalid', () => {
    expect(applyChange({ paidCents: '500' }, { paidCents: 1000 })).toEqual({
      deferredChanges: [createMoneyChange({ paidCents: 1000 })],
      isUnreconciled: true,
    });
  });
});

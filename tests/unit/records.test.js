import fc from 'fast-check';
import { getNetCents } from '../../functions/domain/charges';
import { parseRecord } from '../../functions/domain/records';

const VALID_DOCUMENTS = {
  tenancies: { id: 'a', unitId: 'unit', currency: 'USD', rentAmountCents: 120_000, dueDay: 1 },
  properties: { id: 'a', timeZone: 'America/Argentina/Buenos_Aires' },
  charges: {
    id: 'a',
    tenancyId: 'tenancy',
    amountCents: 1000,
    paidCents: 0,
    dueDate: '2027-03-01',
    status: 'open',
  },
};

const parseWith = (collectionName, fields) =>
  parseRecord(collectionName, { ...VALID_DOCUMENTS[collectionName], ...fields });

test.each(Object.keys(VALID_DOCUMENTS))('a valid document of %s has no invalid fields', (collectionName) => {
  expect(parseWith(collectionName)).toMatchObject({ ...VALID_DOCUMENTS[collectionName], invalidFields: [] });
});

test.each([
  ['tenancies', 'currency', 'US$'],
  ['tenancies', 'currency', undefined],
  ['tenancies', 'rentAmountCents', '1200'],
  ['tenancies', 'dueDay', 31],
  ['properties', 'timeZone', 'Eastern Time'],
  ['charges', 'tenancyId', ''],
  ['charges', 'tenancyId', 'tenancies/a'],
  ['charges', 'amountCents', 10.5],
  ['charges', 'paidCents', '500'],
  ['charges', 'paidCents', -1],
  ['charges', 'dueDate', '2027-02-30'],
  ['charges', 'status', 'void'],
])('in %s, a %s of %j is null and invalid', (collectionName, fieldName, value) => {
  expect(parseWith(collectionName, { [fieldName]: value })).toMatchObject({
    [fieldName]: null,
    invalidFields: [fieldName],
  });
});

test.each([undefined, null])('a paidCents of %j is 0', (paidCents) => {
  expect(parseWith('charges', { paidCents })).toMatchObject({ paidCents: 0, invalidFields: [] });
});

test('a negative amount is valid', () => {
  expect(parseWith('charges', { amountCents: -500 })).toMatchObject({ amountCents: -500, invalidFields: [] });
});

test('a lowercase currency is uppercased', () => {
  expect(parseWith('tenancies', { currency: 'eur' }).currency).toBe('EUR');
});

test('a malformed label falls back and leaves the charge valid', () => {
  expect(parseWith('charges', { label: 7 })).toMatchObject({ label: 'Charge', invalidFields: [] });
});

test('an invalid charge has no remainder', () => {
  expect(getNetCents(parseWith('charges', { paidCents: '500' }))).toBe(0);
});

test.each([...Object.keys(VALID_DOCUMENTS), 'payments', 'autopays', 'maintenanceRequests'])(
  'a record of %s parses to itself after a JSON round trip',
  (collectionName) => {
    const fieldNames = Object.keys(parseRecord(collectionName, { id: 'a' })).filter((name) => name !== 'id');
    const values = fc.oneof(fc.integer(), fc.string(), fc.constantFrom(null, undefined, true, 1.5, {}, []));
    const property = fc.property(fc.dictionary(fc.constantFrom(...fieldNames), values), (fields) => {
      const record = parseWith(collectionName, { ...fields, id: 'a' });
      expect(parseRecord(collectionName, JSON.parse(JSON.stringify(record)))).toEqual(record);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  },
);

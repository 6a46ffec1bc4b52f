import { parseRecord } from '../../functions/domain/records';
import { searchDocuments } from '../../src/utils/documentPresentation';
import { getFileExtension } from '../../src/utils/fileName';
import { describeLeaseTerm, listLeaseTerms } from '../../src/utils/leasePresentation';

const createTenancy = (fields) =>
  parseRecord('tenancies', {
    id: 't1',
    status: 'active',
    currency: 'USD',
    rentAmountCents: 120_000,
    dueDay: 2,
    startDate: '2026-08-01',
    endDate: '2027-07-31',
    noticeDays: 60,
    depositCents: 180_000,
    ...fields,
  });

test.each([
  ['2026-07-31', {}, 'Starts Aug 1, 2026'],
  ['2027-07-31', {}, 'Ends Jul 31, 2027'],
  ['2027-08-01', {}, 'Term ended Jul 31, 2027'],
  ['2027-01-11', { status: 'ended' }, 'This tenancy has ended'],
  ['2027-01-11', { endDate: 'soon' }, 'Since Aug 1, 2026'],
])('on %s with %j the headline is %j', (today, fields, expected) => {
  expect(describeLeaseTerm(createTenancy(fields), today).headline).toBe(expected);
});

test.each([
  ['2027-05-31', { subtitle: '60 days', amount: 'By Jun 1' }],
  ['2027-06-01', { amount: 'By today' }],
  ['2027-06-02', { subtitle: 'The last day was Jun 1' }],
])('on %s the notice row is %j', (today, expected) => {
  expect(listLeaseTerms(createTenancy(), today).at(-1)).toMatchObject(expected);
});

test.each([undefined, '60', -1, 1.5, 0])('the optional value %j leaves no row', (value) => {
  expect(listLeaseTerms(createTenancy({ noticeDays: value, depositCents: value }), '2027-01-11')).toEqual([
    { title: 'Rent', subtitle: 'Due on the 2nd', amount: '$1,200.00' },
  ]);
});

test.each([
  ['receipt', 'r1'],
  ['march receipts', 'r1'],
  ['Insurance', 'i1'],
  ['lease', 's1'],
])('the search %j matches a document by its kind', (searchText, expectedId) => {
  const documents = [
    { id: 'r1', kind: 'receipt', title: 'March rent' },
    { id: 'i1', kind: 'insurance', title: 'Harbor Mutual' },
    { id: 's1', kind: 'shared', title: 'Agreement' },
  ];
  expect(searchDocuments(documents, searchText, 's1').map(({ id }) => id)).toEqual([expectedId]);
});

test.each([
  ['image/jpeg', 'jpg'],
  ['text/plain; charset=utf-8', 'txt'],
  ['application/octet-stream', null],
  ['', null],
])('the MIME type %j has the extension %j', (mimeType, expected) => {
  expect(getFileExtension(mimeType)).toBe(expected);
});

import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  getOwnedDocuments,
  getAccessResult,
  SERVER_ONLY_COLLECTIONS,
  setUpRulesEnvironment,
} from './fixtures';

const getFirestore = setUpRulesEnvironment();

const queryTenancy = (database, name, filter) =>
  getDocs(query(collection(database, name), where('tenancyId', '==', 'owner-tenancy'), filter));

const READERS = [
  { name: 'its owner', owner: 'owner', uid: 'owner', expected: 'allowed' },
  { name: 'its owner after the tenancy ended', owner: 'former', uid: 'former', expected: 'allowed' },
  {
    name: 'its owner after the code step',
    owner: 'protected',
    uid: 'protected',
    claims: { twoFactorEnrollmentId: 'current' },
    expected: 'allowed',
  },
  { name: 'another tenant', owner: 'owner', uid: 'other', expected: 'denied' },
  { name: 'a user with no account', owner: 'owner', uid: 'unregistered', expected: 'denied' },
  { name: 'a signed-out client', owner: 'owner', uid: null, expected: 'denied' },
  { name: 'a password-only token with 2FA on', owner: 'protected', uid: 'protected', expected: 'denied' },
  {
    name: 'a token from an earlier enrollment',
    owner: 'protected',
    uid: 'protected',
    claims: { twoFactorEnrollmentId: 'old' },
    expected: 'denied',
  },
  ...[
    ['a session from before a revocation', 1999, 'denied'],
    ['a session from after a revocation', 2000, 'allowed'],
    ['the session that ended the others', 1000, 'allowed'],
  ].map(([name, authTime, expected]) => ({
    name,
    owner: 'revoked',
    uid: 'revoked',
    claims: { auth_time: authTime },
    expected,
  })),
  { name: 'an account that is being deleted', owner: 'deleting', uid: 'deleting', expected: 'denied' },
  { name: 'a deleted account', owner: 'deleted', uid: 'deleted', expected: 'denied' },
];

describe.each(Object.entries(getOwnedDocuments('owner')))('%s', (path, data) => {
  test.each(READERS)('reading as $name is $expected', async ({ owner, uid, claims, expected }) => {
    expect(await getAccessResult(getDoc(doc(getFirestore(uid, claims), path.replace('owner', owner))))).toBe(
      expected,
    );
  });

  test('its owner cannot add a field', async () => {
    expect(await getAccessResult(updateDoc(doc(getFirestore('owner'), path), { status: 'paid' }))).toBe(
      'denied',
    );
  });

  test('its owner cannot create a copy', async () => {
    expect(await getAccessResult(setDoc(doc(getFirestore('owner'), `${path}-copy`), data))).toBe('denied');
  });

  test('its owner cannot delete it', async () => {
    expect(await getAccessResult(deleteDoc(doc(getFirestore('owner'), path)))).toBe('denied');
  });

  test('another tenant cannot list its collection', async () => {
    expect(
      await getAccessResult(
        getDocs(collection(getFirestore('other'), path.split('/').slice(0, -1).join('/'))),
      ),
    ).toBe('denied');
  });
});

describe.each([
  ...[
    'maintenanceRequests',
    'charges',
    'payments',
    'documents',
    'autopays',
    'insurancePolicies',
    'conditionReports',
  ].map((name) => [name, 'tenancyId', 'owner-tenancy']),
  ...['tenancies', 'paymentMethods', 'notifications'].map((name) => [name, 'tenantId', 'owner']),
])('querying %s by %s', (name, field, value) => {
  test.each([
    ['owner', 'allowed'],
    ['other', 'denied'],
  ])('as %s is %s', async (uid, expected) => {
    expect(
      await getAccessResult(getDocs(query(collection(getFirestore(uid), name), where(field, '==', value)))),
    ).toBe(expected);
  });
});

test.each([
  [1999, 'denied'],
  [2000, 'allowed'],
])('after a revocation at 2000, a write with auth_time %i is %s', async (authTime, expected) => {
  const profile = doc(getFirestore('revoked', { auth_time: authTime }), 'tenants/revoked');
  expect(await getAccessResult(updateDoc(profile, { fullName: 'Maya Lee' }))).toBe(expected);
});

describe.each(SERVER_ONLY_COLLECTIONS)('%s', (name) => {
  test('a tenant cannot read their own document', async () => {
    expect(await getAccessResult(getDoc(doc(getFirestore('owner'), name, 'owner')))).toBe('denied');
  });

  test.each(['owner', 'unregistered'])('%s cannot write their own document', async (uid) => {
    expect(await getAccessResult(setDoc(doc(getFirestore(uid), name, uid), { status: 'active' }))).toBe(
      'denied',
    );
  });
});

describe.each([
  ['a missing charge', (database) => getDoc(doc(database, 'charges/missing')), null],
  ['a missing report', (database) => getDoc(doc(database, 'conditionReports/missing')), null],
  [
    'unreconciled charges',
    (database) => queryTenancy(database, 'charges', where('isUnreconciled', '==', true)),
    'other',
  ],
  [
    'a charge’s payments',
    (database) => queryTenancy(database, 'payments', where('chargeIds', 'array-contains', 'owner')),
    'other',
  ],
])('reading %s', (description, readData, deniedUid) => {
  test.each([
    ['owner', 'allowed'],
    [deniedUid, 'denied'],
  ])('as %s is %s', async (uid, expected) => {
    expect(await getAccessResult(readData(getFirestore(uid)))).toBe(expected);
  });
});

test.each([
  [
    'charges/credit',
    { tenancyId: 'owner-tenancy', amountCents: -10_000, dueDate: '2027-03-01', status: 'open' },
  ],
  ['charges/owner', { paidCents: 120_000, paidDate: '2027-03-01' }],
  ['charges/owner', { creditUsedCents: 0, reservations: [] }],
  [
    'payments/recorded',
    { tenancyId: 'owner-tenancy', tenantId: 'owner', source: 'landlord', status: 'succeeded' },
  ],
  ['paymentSettings/owner-property', { partPaymentsEnabled: true }],
])('a tenant cannot write %s with %j', async (path, fields) => {
  expect(await getAccessResult(setDoc(doc(getFirestore('owner'), path), fields, { merge: true }))).toBe(
    'denied',
  );
});

import { collection, getDocs, query, where } from 'firebase/firestore';
import { getAccessResult, setUpRulesEnvironment } from './fixtures';

const getFirestore = setUpRulesEnvironment();

describe.each([
  'maintenanceRequests',
  'charges',
  'payments',
  'documents',
  'insurancePolicies',
  'conditionReports',
])('%s', (collectionName) => {
  test.each([
    ['matches the owner record', 'owner', 'allowed'],
    ['has no owner record', 'other', 'allowed'],
    ['differs from the owner record', 'reassigned', 'denied'],
  ])('a read by a tenantId that %s (%s) is %s', async (description, uid, expected) => {
    const records = query(
      collection(getFirestore(uid), collectionName),
      where('tenancyId', '==', `${uid}-tenancy`),
    );
    expect(await getAccessResult(getDocs(records))).toBe(expected);
  });
});

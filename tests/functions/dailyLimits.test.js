import { randomUUID } from 'node:crypto';
import { DAILY_LIMITS } from '../../functions/domain/dailyLimits';
import { getInsurancePath } from '../../functions/domain/media';
import { createBackend, getRefusalCode } from '../support/backend';
import { PDF_BYTES } from '../support/files';

const START_TIME = new Date('2027-02-20T15:00Z');

let backend;
let tenant;

beforeEach(async () => {
  backend = createBackend({ now: START_TIME });
  tenant = await backend.createPayer();
});

const checkLimit = (kind, caller = tenant) =>
  getRefusalCode(backend.callFunction(caller, 'checkDailyLimit', { kind }));

/** Logs earlier creations of `kind`, so that the tenant has `remainingCount` left. */
function fillLog(kind, remainingCount) {
  const creations = Array.from({ length: DAILY_LIMITS[kind].maxCount - remainingCount }, () => ({
    id: randomUUID(),
    createdAt: START_TIME.getTime(),
  }));
  return backend.updateRecord(`creationLogs/${tenant.uid}-${kind}`, { tenantId: tenant.uid, creations });
}

describe('requests', () => {
  async function addRequests(count, home = tenant) {
    await Promise.all(Array.from({ length: count }, () => backend.addRequest(home)));
    await backend.deliverTriggers();
  }

  test('are blocked by the 50th, counted across homes', async () => {
    await addRequests(49);
    expect(await checkLimit('requests')).toBe('accepted');
    await addRequests(1, await backend.createTenant({ user: { uid: tenant.uid, email: tenant.email } }));
    expect(await checkLimit('requests')).toBe('request-limit-reached');
  });

  test('count once when their event is delivered twice', async () => {
    await fillLog('requests', 2);
    await backend.addRequest(tenant);
    const events = await backend.collectEvents();
    await backend.deliverEvents([...events, ...events]);
    expect(await checkLimit('requests')).toBe('accepted');
  });

  test('do not count after 24 hours', async () => {
    await fillLog('requests', 1);
    backend.setTime('2027-02-21T15:00Z');
    await addRequests(1);
    expect(await checkLimit('requests')).toBe('accepted');
  });

  describe('at the limit', () => {
    beforeEach(async () => {
      await fillLog('requests', 1);
      await addRequests(1);
    });

    test.each([
      ['2027-02-21T14:59Z', 'request-limit-reached'],
      ['2027-02-21T15:00Z', 'accepted'],
    ])('give at %s the result %s', async (time, expectedCode) => {
      backend.setTime(time);
      expect(await checkLimit('requests')).toBe(expectedCode);
    });

    test('do not block messages', async () => expect(await checkLimit('messages')).toBe('accepted'));

    test('do not block another tenant', async () => {
      expect(await checkLimit('requests', await backend.createTenant())).toBe('accepted');
    });
  });
});

test.each([
  ['tenant', 'message-limit-reached'],
  ['manager', 'accepted'],
])('with one message left, a message from the %s gives %s', async (senderRole, expectedCode) => {
  await fillLog('messages', 1);
  const fields = { senderRole, senderId: tenant.uid, createdAt: START_TIME };
  await backend.sendMessage(await backend.addRequest(tenant), 'Hello', fields);
  await backend.deliverTriggers();
  expect(await checkLimit('messages')).toBe(expectedCode);
});

describe('after the last allowed insurance policy', () => {
  const lastUploadId = randomUUID();

  async function savePolicy(uploadId) {
    await backend.mediaStore.upload({ bytes: PDF_BYTES }, getInsurancePath(tenant.uid, uploadId));
    const fields = {
      insurer: 'Harbor',
      policyNumber: '1',
      startDate: '2027-01-01',
      expiryDate: '2028-01-01',
    };
    const input = { ...fields, tenancyId: tenant.tenancyId, uploadId };
    return getRefusalCode(backend.callFunction(tenant, 'saveInsurancePolicy', input));
  }

  beforeEach(async () => {
    await fillLog('policies', 1);
    await savePolicy(lastUploadId);
  });

  test('another is refused', async () => expect(await savePolicy(randomUUID())).toBe('policy-limit-reached'));

  test('a repeated call is accepted', async () => expect(await savePolicy(lastUploadId)).toBe('accepted'));
});

test('a payment after the last allowed attempt is refused', async () => {
  await fillLog('payments', 1);
  const { paymentId } = await backend.startPayment(tenant);
  await backend.callFunction(tenant, 'confirmPayment', { paymentId });
  expect(await getRefusalCode(backend.startPayment(tenant))).toBe('payment-limit-reached');
});

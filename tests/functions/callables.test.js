import { randomUUID } from 'node:crypto';
import { ERROR_STATUSES } from '../../functions/domain/errors';
import { createBackend, getRefusalCode } from '../support/backend';
import { createTenantWithAllRecords, deleteAccount } from '../support/personalData';
import { startSession, waitForNextSecond } from '../support/sessions';

let backend;
let tenant;
let validInputs;

beforeEach(async () => {
  backend = createBackend();
  tenant = await createTenantWithAllRecords(backend);
  const { tenancyId, requestId, methodId, paymentId, chargeId, deviceToken: token, policy, code } = tenant;
  const { documentId } = await backend.readRecord(`insurancePolicies/${tenancyId}`);
  const { providerRef } = await backend.readRecord(`paymentMethods/${methodId}`);
  const runDate = '2027-03-01';
  validInputs = {
    validateInvite: { code },
    redeemInvite: { code },
    getAccessState: {},
    getSignOutReason: { uid: tenant.uid },
    deleteAccount: { confirmation: 'DELETE' },
    signOutOtherPhones: {},
    startTwoFactorSetup: {},
    confirmTwoFactorSetup: { code: '123456' },
    verifyTwoFactorCode: { code: '123456' },
    disableTwoFactor: { code: '123456' },
    getRecoveryCodeStatus: {},
    replaceRecoveryCodes: { idempotencyKey: randomUUID() },
    getIssuedRecoveryCodes: { idempotencyKey: randomUUID() },
    registerDeviceToken: { token, platform: 'ios' },
    unregisterDeviceToken: { token },
    getUtcOffsets: { timeZone: 'America/New_York' },
    checkDailyLimit: { kind: 'requests' },
    updateRequestStatus: { requestId, status: 'cancelled' },
    changeRequest: { requestId, changeId: randomUUID(), changes: { isUrgent: true } },
    declineVisit: { requestId, changeId: randomUUID(), scheduledFor: 1, availableTimes: 'Friday' },
    markThreadRead: { requestId },
    addPaymentMethod: { providerRef },
    setDefaultPaymentMethod: { methodId },
    removePaymentMethod: { methodId },
    createPaymentIntent: {
      paymentId: randomUUID(),
      tenancyId,
      chargeIds: [chargeId],
      methodId,
      expectedTotalCents: 120_000,
    },
    confirmPayment: { paymentId },
    getAutopayRunDate: { tenancyId, dayOfMonth: 1 },
    saveAutopay: {
      tenancyId,
      methodId,
      dayOfMonth: 1,
      maxAmountCents: 1,
      consent: { runDate, baseCents: 0, surchargeCents: 0 },
    },
    disableAutopay: { tenancyId },
    setAutopaySkipped: { tenancyId, runDate, isSkipped: true },
    setChargeExcluded: { tenancyId, chargeId: 'rent', isExcluded: false },
    markDocumentOpened: { documentId },
    createConditionReport: tenant.report,
    dismissReportSuggestion: { tenancyId },
    saveInsurancePolicy: policy,
    editInsurancePolicy: {
      tenancyId,
      documentId,
      insurer: 'Harbor',
      policyNumber: '2',
      startDate: policy.startDate,
      expiryDate: policy.expiryDate,
    },
    removeInsurancePolicy: { tenancyId, documentId },
  };
});

const listCallableNames = () =>
  Object.keys(backend.functions).filter((name) => backend.functions[name].__endpoint.callableTrigger);

async function readUpdateTimes() {
  const snapshots = await Promise.all(
    (await backend.firestore.listCollections()).map((collection) => collection.get()),
  );
  return snapshots.flatMap(({ docs }) =>
    docs.map(({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`),
  );
}

/** Calls each of `names` in turn, and maps it to its refusal code. */
async function callEach(caller, names) {
  const results = {};
  for (const name of names) {
    results[name] = await getRefusalCode(backend.callFunction(caller, name, validInputs[name]));
  }
  return results;
}

const listAdmitted = (results, refusalCode) =>
  Object.keys(results).filter((name) => results[name] !== refusalCode);

test('this suite has an input for every callable', () => {
  expect(Object.keys(validInputs).sort()).toEqual(listCallableNames().sort());
});

test('a signed-out caller reaches only the public callables', async () => {
  expect(listAdmitted(await callEach(null, listCallableNames()), 'not-signed-in')).toEqual([
    'validateInvite',
    'getSignOutReason',
  ]);
});

test('a password-only token reaches only the code step', async () => {
  const results = await callEach({ ...tenant, token: {} }, listCallableNames());
  expect(listAdmitted(results, 'access-denied')).toEqual([
    'validateInvite',
    'getAccessState',
    'getSignOutReason',
    'verifyTwoFactorCode',
    'getIssuedRecoveryCodes',
  ]);
});

test('a deleted account’s token reaches only the public callables and getAccessState', async () => {
  await deleteAccount(backend, tenant);
  expect(listAdmitted(await callEach(tenant, listCallableNames()), 'access-denied')).toEqual([
    'validateInvite',
    'getAccessState',
    'getSignOutReason',
  ]);
});

describe('after a revocation', () => {
  let endedSession;
  let keptSession;

  beforeEach(async () => {
    endedSession = await startSession(tenant);
    keptSession = await startSession(tenant);
    await waitForNextSecond();
    await backend.callFunction(keptSession, 'signOutOtherPhones');
  });

  test('an older token reaches only the public callables and getAccessState', async () => {
    expect(listAdmitted(await callEach(endedSession, listCallableNames()), 'access-denied')).toEqual([
      'validateInvite',
      'getAccessState',
      'getSignOutReason',
    ]);
  });

  test('the token that caused it passes every guard', async () => {
    const names = [...listCallableNames().filter((name) => name !== 'deleteAccount'), 'deleteAccount'];
    expect(listAdmitted(await callEach(keptSession, names), 'access-denied')).toEqual(names);
  });
});

test('missing, mistyped and oversized arguments are refused and change nothing', async () => {
  const updateTimes = await readUpdateTimes();
  const badValues = [undefined, { nested: [] }, 'x/'.repeat(5000), -1.5, Array(5000).fill('id')];
  const unexpectedResults = [];
  for (const [name, input] of Object.entries(validInputs)) {
    const badInputs = Object.keys(input).flatMap((key) =>
      badValues.map((value) => [key, { ...input, [key]: value }]),
    );
    for (const [key, badInput] of [...badInputs, ['data', 'text']]) {
      const code = await getRefusalCode(backend.callFunction(tenant, name, badInput));
      if (code !== 'invalid-input') unexpectedResults.push([name, key, code]);
    }
  }
  expect(unexpectedResults).toEqual([]);
  expect(await readUpdateTimes()).toEqual(updateTimes);
});

test('another tenant’s ids are refused and change nothing', async () => {
  const otherTenant = await backend.createTenant();
  const updateTimes = await readUpdateTimes();
  const names = Object.keys(validInputs).filter((name) =>
    Object.keys(validInputs[name]).some((key) => /Id$|Ref$/.test(key)),
  );
  const results = await callEach(otherTenant, names);
  expect(names.filter((name) => !(results[name] in ERROR_STATUSES))).toEqual([]);
  expect(await readUpdateTimes()).toEqual(updateTimes);
});

test.each([
  ['charge-unavailable', ({ chargeId }) => ({ chargeIds: [chargeId] })],
  ['method-unavailable', ({ methodId }) => ({ methodId })],
])(
  'paying from one’s own tenancy with another tenant’s record gives %s',
  async (expectedCode, getOverrides) => {
    const [recordOwner, otherTenant] = [await backend.createPayer(), await backend.createPayer()];
    expect(await getRefusalCode(backend.startPayment(otherTenant, getOverrides(recordOwner)))).toBe(
      expectedCode,
    );
  },
);

test('another tenant cannot unregister a device', async () => {
  await callEach(await backend.createTenant(), ['unregisterDeviceToken']);
  expect(await backend.listRecords('deviceTokens')).toHaveLength(1);
});

test('every function sets its region, timeout and instance limit', () => {
  for (const { __endpoint: endpoint } of Object.values(backend.functions)) {
    expect(endpoint).toMatchObject({
      region: ['us-central1'],
      timeoutSeconds: expect.any(Number),
      maxInstances: expect.any(Number),
    });
  }
});

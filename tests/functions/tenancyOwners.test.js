import { createBackend, getRefusalCode } from '../support/backend';
import { deleteAccount } from '../support/personalData';

const NEW_CODE = 'K7M2QX9P';
const TERMS = { rentAmountCents: 120_000, currency: 'USD', dueDay: 1 };

let backend;
let owner;
let tenancyPath;
let ownerPath;

beforeEach(async () => {
  backend = createBackend();
  owner = await backend.createPayer();
  tenancyPath = `tenancies/${owner.tenancyId}`;
  ownerPath = `tenancyOwners/${owner.tenancyId}`;
  await backend.updateRecord(`invites/${NEW_CODE}`, {
    tenancyId: owner.tenancyId,
    email: 'next@tenant.example',
    expiresAt: new Date('2027-03-06'),
    usedAt: null,
  });
});

const callWithCode = (user, functionName, code = NEW_CODE) =>
  getRefusalCode(backend.callFunction(user, functionName, { code, fullName: 'Sam Lee' }));
const resetTenancy = () =>
  backend.firestore.doc(tenancyPath).set({ ...TERMS, unitId: owner.unitId, status: 'invited' });

test.each([
  ['a status reset', () => backend.updateRecord(tenancyPath, { status: 'invited' })],
  ['a cleared tenantId', () => backend.updateRecord(tenancyPath, { status: 'invited', tenantId: null })],
  ['a replaced document', resetTenancy],
  ['account deletion and a reset', () => deleteAccount(backend, owner).then(resetTenancy)],
  ['invite deletion and a reset', () => backend.deleteRecord(`invites/${owner.code}`).then(resetTenancy)],
])('after %s a second person is refused before and after sign-up', async (description, editRecords) => {
  await editRecords();
  expect(await callWithCode(null, 'validateInvite')).toBe('tenancy-already-owned');
  expect(await callWithCode(await backend.createUser(), 'redeemInvite')).toBe('tenancy-already-owned');
});

test('the owner can rejoin a reset tenancy with a new invite', async () => {
  await resetTenancy();
  await callWithCode(owner, 'redeemInvite');
  expect(await backend.readRecord(tenancyPath)).toMatchObject({ status: 'active', tenantId: owner.uid });
});

test('the owner’s used code is refused after a reset', async () => {
  await resetTenancy();
  expect(await callWithCode(owner, 'redeemInvite', owner.code)).toBe('already-used');
});

describe('when the console writes another uid to tenantId', () => {
  let otherTenant;

  beforeEach(async () => {
    otherTenant = await backend.createPayer();
    await backend.enableAutopay(owner, { methodId: owner.methodId });
    await backend.deliverTriggers();
    await backend.updateRecord(tenancyPath, { tenantId: otherTenant.uid });
  });

  test('callables refuse that uid before the trigger runs', async () => {
    const payment = backend.startPayment(otherTenant, {
      tenancyId: owner.tenancyId,
      chargeIds: [owner.chargeId],
    });
    expect(await getRefusalCode(payment)).toBe('forbidden');
  });

  test('the trigger clears tenantId and grants no unit', async () => {
    await backend.deliverTriggers();
    expect((await backend.readRecord(tenancyPath)).tenantId).toBeNull();
    expect((await backend.readRecord(`accounts/${otherTenant.uid}`)).unitIds).toEqual([otherTenant.unitId]);
  });

  test('the owner’s payment method is not debited', async () => {
    await backend.runJobAt('runAutopay', '2027-03-01T11:00Z');
    expect(backend.listDebits()).toEqual([]);
  });
});

describe('a tenancy of release 1.0.1, which has no owner record', () => {
  beforeEach(async () => {
    await backend.deliverTriggers();
    await backend.deleteRecord(ownerPath);
  });

  test('is protected by its used invite', async () => {
    await resetTenancy();
    expect(await callWithCode(null, 'validateInvite')).toBe('tenancy-already-owned');
  });

  test.each([
    ['the migration', () => backend.runJob('migrateTenancyOwners')],
    ['a reset', () => resetTenancy().then(backend.deliverTriggers)],
    ['its deletion', () => backend.deleteRecord(tenancyPath).then(backend.deliverTriggers)],
  ])('gets the record on %s, also without its invite', async (description, applyChange) => {
    await backend.deleteRecord(`invites/${owner.code}`);
    await applyChange();
    expect(await backend.readRecord(ownerPath)).toMatchObject({ tenantId: owner.uid });
  });
});

test('the migration leaves a tenancy that nobody has joined open', async () => {
  const { code } = await backend.createInvite();
  await backend.runJob('migrateTenancyOwners');
  expect(await callWithCode(await backend.createUser(), 'redeemInvite', code)).toBe('accepted');
});

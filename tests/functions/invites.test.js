import { MAX_FAILED_LOOKUPS } from '../../functions/services/accounts/invites';
import { createBackend, getRefusalCode } from '../support/backend';

let backend;
let invite;

beforeEach(async () => {
  backend = createBackend({ now: '2027-02-01T12:00Z' });
  invite = await backend.createInvite();
});

const validateCode = (code, address) =>
  getRefusalCode(backend.callFunction({ address }, 'validateInvite', { code }));
const redeemInvite = (user) =>
  getRefusalCode(backend.callFunction(user, 'redeemInvite', { code: invite.code, fullName: 'Maya Ortiz' }));

test('validation describes the home without signing in', async () => {
  expect(await backend.callFunction(null, 'validateInvite', { code: invite.code })).toEqual({
    code: invite.code,
    email: invite.email,
    propertyName: 'Alder Court',
    unitLabel: 'Apt 4B',
    addressLine: '218 Alder Street',
  });
});

test.each([
  ['2027-02-15T11:59Z', 'accepted'],
  ['2027-02-15T12:00Z', 'expired'],
])('at %s an invite from February 1 is %s', async (time, expected) => {
  backend.setTime(time);
  expect(await redeemInvite(await backend.createUser())).toBe(expected);
});

test('redemption activates the tenancy for the caller', async () => {
  const user = await backend.createUser();
  await redeemInvite(user);
  expect(await backend.readRecord(`tenancies/${invite.tenancyId}`)).toMatchObject({
    status: 'active',
    tenantId: user.uid,
  });
});

test('of two concurrent redemptions one wins', async () => {
  const users = [await backend.createUser(), await backend.createUser()];
  expect((await Promise.all(users.map(redeemInvite))).sort()).toEqual(['accepted', 'already-used']);
});

test('a repeat by the same user succeeds', async () => {
  const user = await backend.createUser();
  await redeemInvite(user);
  expect(await redeemInvite(user)).toBe('accepted');
});

test('a second home keeps access to the first', async () => {
  const tenant = await backend.createTenant();
  await redeemInvite(tenant);
  expect((await backend.readRecord(`accounts/${tenant.uid}`)).unitIds).toEqual([
    tenant.unitId,
    invite.unitId,
  ]);
});

describe('after too many failed lookups from one address', () => {
  beforeEach(async () => {
    for (let index = 0; index < MAX_FAILED_LOOKUPS; index += 1) await validateCode('AAAAAAAA', '203.0.113.7');
  });

  test('even a valid code is refused', async () => {
    expect(await validateCode(invite.code, '203.0.113.7')).toBe('rate-limited');
  });

  test('a forged earlier address does not escape the limit', async () => {
    expect(await validateCode(invite.code, '198.51.100.1, 203.0.113.7')).toBe('rate-limited');
  });

  test('another address is unaffected', async () => {
    expect(await validateCode(invite.code, '203.0.113.8')).toBe('accepted');
  });

  test('the limit ends after 15 minutes', async () => {
    backend.setTime('2027-02-01T12:15Z');
    expect(await validateCode(invite.code, '203.0.113.7')).toBe('accepted');
  });
});

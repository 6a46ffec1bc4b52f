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

/** Makes one unknown lookup, then advances its counter to `failedCount`. */
async function recordFailedLookups(address, failedCount) {
  await validateCode('AAAAAAAA', address);
  const [{ id }] = await backend.listRecords('inviteLookups');
  await backend.updateRecord(`inviteLookups/${id}`, { failedCount });
}

test('99 unknown codes do not block a valid one, and the 100th does', async () => {
  await recordFailedLookups('203.0.113.7', 99);
  expect(await validateCode(invite.code, '203.0.113.7')).toBe('accepted');
  expect(await validateCode('BBBBBBBB', '203.0.113.7')).toBe('not-found');
  expect(await validateCode(invite.code, '203.0.113.7')).toBe('rate-limited');
});

test('malformed, expired and used codes are not counted', async () => {
  const expiredInvite = await backend.createInvite({ invitedAt: new Date('2027-01-01') });
  const { code: usedCode } = await backend.createTenant();
  expect(await validateCode('K7M2QX9', '203.0.113.7')).toBe('not-found');
  expect(await validateCode(expiredInvite.code, '203.0.113.7')).toBe('expired');
  expect(await validateCode(usedCode, '203.0.113.7')).toBe('already-used');
  expect(await backend.listRecords('inviteLookups')).toEqual([]);
});

test.each([
  ['2001:db8:0:1::1', '2001:0DB8:0:1:ffff:2:3:4', 'rate-limited'],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 'accepted'],
  ['::ffff:203.0.113.7', '203.0.113.7', 'rate-limited'],
  ['::ffff:203.0.113.7', '::ffff:203.0.113.8', 'accepted'],
])('when %s is at the limit, a lookup from %s is %s', async (limitedAddress, address, expected) => {
  await recordFailedLookups(limitedAddress, MAX_FAILED_LOOKUPS);
  expect(await validateCode(invite.code, address)).toBe(expected);
});

describe('after too many failed lookups from one address', () => {
  beforeEach(() => recordFailedLookups('203.0.113.7', MAX_FAILED_LOOKUPS));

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

import { createBackend, getRefusalCode } from '../support/backend';
import { generateCode, generateWrongCode } from '../support/totp';

const NOW = Date.parse('2027-02-20T15:00Z');

let backend;
let tenant;
let enrollment;

beforeEach(async () => {
  backend = createBackend({ now: NOW });
  tenant = await backend.createTenant();
  enrollment = await backend.enableTwoFactor(tenant);
});

const verifyCode = (code) => getRefusalCode(backend.callFunction(tenant, 'verifyTwoFactorCode', { code }));
const callVerified = (name, data) =>
  getRefusalCode(backend.callFunction({ ...tenant, token: enrollment.token }, name, data));
const readAccessState = async () => (await backend.callFunction(tenant, 'getAccessState')).state;

async function sendWrongCodes(count, code = generateWrongCode(NOW)) {
  for (let index = 0; index < count; index += 1) await verifyCode(code);
}

test('a password-only token needs the code step', async () => {
  expect(await readAccessState()).toBe('needs-code');
});

test('a used code cannot be replayed', async () => {
  expect(await verifyCode(generateCode(NOW))).toBe('accepted');
  expect(await verifyCode(generateCode(NOW))).toBe('code-already-used');
});

test('a recovery code works once', async () => {
  const [code] = enrollment.recoveryCodes;
  expect(await verifyCode(code)).toBe('accepted');
  expect(await verifyCode(code)).toBe('wrong-code');
});

test('recovery codes are not stored in the clear', async () => {
  const storedText = JSON.stringify(await backend.readRecord(`twoFactorSecrets/${tenant.uid}`));
  expect(storedText).not.toContain(enrollment.recoveryCodes[0].replaceAll('-', ''));
  expect(storedText).not.toContain(enrollment.recoveryCodes[0]);
});

test('set-up cannot be restarted to replace or read the secret', async () => {
  expect(await callVerified('startTwoFactorSetup')).toBe('two-factor-state-changed');
});

test('a correct code resets the count of wrong ones', async () => {
  await sendWrongCodes(4);
  await verifyCode(generateCode(NOW));
  expect(await verifyCode(generateWrongCode(NOW))).toBe('wrong-code');
});

test.each([
  [14, 'account-locked'],
  [15, 'accepted'],
])('%d minutes after five wrong codes, a correct one is %s', async (minuteCount, expected) => {
  await sendWrongCodes(5);
  expect(await verifyCode(generateCode(backend.setTime(NOW + minuteCount * 60_000)))).toBe(expected);
});

test('wrong recovery codes lock the account too', async () => {
  await sendWrongCodes(5, 'AAAA-BBBB-CCCC');
  expect(await verifyCode(enrollment.recoveryCodes[0])).toBe('account-locked');
});

test('the tenant is notified of a lockout once', async () => {
  await sendWrongCodes(7);
  expect(await backend.readInbox(tenant, /locked/)).toHaveLength(1);
});

test('of twenty parallel wrong codes, four are refused as wrong and the fifth locks the account', async () => {
  const results = await Promise.all(Array.from({ length: 20 }, () => verifyCode(generateWrongCode(NOW))));
  expect(results.filter((result) => result === 'wrong-code')).toHaveLength(4);
  expect(await verifyCode(generateCode(NOW))).toBe('account-locked');
});

test.each([
  ['a correct code', generateCode(NOW), 'ready'],
  ['a wrong code', generateWrongCode(NOW), 'needs-code'],
])('turning it off with %s', async (name, code, expectedState) => {
  await callVerified('disableTwoFactor', { code });
  expect(await readAccessState()).toBe(expectedState);
});

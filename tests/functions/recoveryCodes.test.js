import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { createBackend, getRefusalCode } from '../support/backend';
import { generateCode, generateWrongCode } from '../support/totp';

const NOW = Date.parse('2027-02-20T15:00Z');

let backend;
let tenant;
let authTime;

beforeEach(async () => {
  backend = createBackend({ now: NOW });
  tenant = await backend.createTenant();
  // Later than every revocation that the test causes.
  authTime = Math.floor(Date.now() / 1000) + 600;
});

const callWithToken = (token, name, data) =>
  backend.callFunction({ ...tenant, token: { auth_time: authTime, ...token } }, name, data);
const readAccount = () => backend.readRecord(`accounts/${tenant.uid}`);

describe('set-up', () => {
  async function confirmSetup(idempotencyKey) {
    const { secret } = await callWithToken({}, 'startTwoFactorSetup');
    return callWithToken({}, 'confirmTwoFactorSetup', { code: generateCode(NOW, secret), idempotencyKey });
  }

  test('reopening it in one session keeps the secret', async () => {
    const { secret } = await callWithToken({}, 'startTwoFactorSetup');
    expect(await callWithToken({}, 'startTwoFactorSetup')).toMatchObject({ secret, isSecretReplaced: false });
  });

  test('another session gets a new secret and is told so', async () => {
    const { secret } = await callWithToken({}, 'startTwoFactorSetup');
    const setup = await callWithToken({ auth_time: authTime + 1 }, 'startTwoFactorSetup');
    expect(setup.secret).not.toBe(secret);
    expect(setup.isSecretReplaced).toBe(true);
  });

  test('confirming it ends other sessions and sends an alert', async () => {
    await confirmSetup();
    expect(await readAccount()).toMatchObject({
      sessionsValidAfter: expect.any(Number),
      keptAuthTime: authTime,
    });
    expect(await backend.readInbox(tenant, /turned on/)).toHaveLength(1);
  });

  test('its result is repeated for the same session and key', async () => {
    const idempotencyKey = randomUUID();
    const { recoveryCodes } = await confirmSetup(idempotencyKey);
    expect(await callWithToken({}, 'getIssuedRecoveryCodes', { idempotencyKey })).toEqual({
      recoveryCodes,
      customToken: expect.any(String),
    });
  });

  test.each([
    ['another session', 1, (idempotencyKey) => idempotencyKey],
    ['another key', 0, () => randomUUID()],
  ])('its result is not repeated for %s', async (name, offsetSeconds, getKey) => {
    const idempotencyKey = randomUUID();
    await confirmSetup(idempotencyKey);
    const result = await callWithToken({ auth_time: authTime + offsetSeconds }, 'getIssuedRecoveryCodes', {
      idempotencyKey: getKey(idempotencyKey),
    });
    expect(result).toEqual({ recoveryCodes: null, customToken: null });
  });
});

describe('with two-factor authentication on', () => {
  let enrollment;

  beforeEach(async () => {
    enrollment = await backend.enableTwoFactor(tenant);
  });

  const callVerified = (name, data, offsetSeconds = 0) =>
    callWithToken({ ...enrollment.token, auth_time: authTime + offsetSeconds }, name, data);
  const replaceCodes = (data, offsetSeconds) =>
    callVerified('replaceRecoveryCodes', { idempotencyKey: randomUUID(), ...data }, offsetSeconds);
  const verifyCode = (code, token) => getRefusalCode(callWithToken(token, 'verifyTwoFactorCode', { code }));

  async function consumeAllCodes() {
    for (const code of enrollment.recoveryCodes) await verifyCode(code);
  }

  test('an enrollment in the format of 1.0.1 has a count', async () => {
    await backend.firestore.doc(`twoFactorSecrets/${tenant.uid}`).update({
      recoveryRequest: FieldValue.delete(),
      lastRecoveryCode: FieldValue.delete(),
    });
    await verifyCode(enrollment.recoveryCodes[0]);
    expect(await callVerified('getRecoveryCodeStatus')).toEqual({ remainingCount: 7, isCodeRequired: true });
  });

  test('new codes replace the old ones', async () => {
    const { recoveryCodes } = await replaceCodes({ code: enrollment.recoveryCodes[0] });
    expect(await verifyCode(enrollment.recoveryCodes[1])).toBe('wrong-code');
    expect(await verifyCode(recoveryCodes[0])).toBe('accepted');
  });

  test('a repeated request returns the same codes and sends one alert', async () => {
    const input = { code: generateCode(NOW), idempotencyKey: randomUUID() };
    expect(await replaceCodes(input)).toEqual(await replaceCodes(input));
    expect(await backend.readInbox(tenant, /New recovery codes/)).toHaveLength(1);
  });

  test('new codes need a code while any remain', async () => {
    expect(await getRefusalCode(replaceCodes())).toBe('wrong-code');
  });

  test.each([
    ['a later session', 1, 'accepted'],
    ['an earlier session', -1, 'wrong-code'],
  ])('after the last code, a request with no code from %s', async (name, offsetSeconds, expected) => {
    await consumeAllCodes();
    expect(await getRefusalCode(replaceCodes({}, offsetSeconds))).toBe(expected);
  });

  test('only the session that used the last code can repeat it', async () => {
    await consumeAllCodes();
    const lastCode = enrollment.recoveryCodes.at(-1);
    expect(await verifyCode(lastCode)).toBe('accepted');
    expect(await verifyCode(lastCode, { auth_time: authTime + 1 })).toBe('wrong-code');
  });

  test('using the last code sends an alert', async () => {
    await consumeAllCodes();
    expect(await backend.readInbox(tenant, /last recovery code/)).toHaveLength(1);
  });

  test('turning it off ends other sessions and sends an alert', async () => {
    await callVerified('disableTwoFactor', { code: generateCode(NOW) });
    expect(await readAccount()).toMatchObject({ keptAuthTime: authTime });
    expect(await backend.readInbox(tenant, /turned off/)).toHaveLength(1);
  });

  test('a lockout on a signed-in phone does not claim that the password was entered', async () => {
    for (let index = 0; index < 5; index += 1) {
      await getRefusalCode(callVerified('disableTwoFactor', { code: generateWrongCode(NOW) }));
    }
    const [alert] = await backend.readInbox(tenant, /locked/);
    expect(alert.body).toMatch(/^Five wrong codes were entered on a phone that is already signed in/);
  });
});

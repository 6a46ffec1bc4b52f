import { screen } from '@testing-library/react-native';
import { expectText, fillFields, pressControl } from '../support/app/controls';
import { openHome, submitSignIn, waitForHome } from '../support/app/flows';
import { launchApp, restartApp } from '../support/app/lifecycle';
import { manager } from '../support/app/manager';
import { phone } from '../support/app/phone';
import { generateCode } from '../support/totp';

const CODE_FIELD = '6-digit code';

async function openTwoFactorScreen() {
  await pressControl('Account');
  await pressControl('Two-factor authentication');
}

async function openSetup() {
  await openTwoFactorScreen();
  await pressControl('Set up');
  await expectText('Copy key');
}

async function confirmSetup({ uid }) {
  const { secret } = await manager.readRecord(`twoFactorSecrets/${uid}`);
  await fillFields({ [CODE_FIELD]: generateCode(Date.now(), secret) });
}

async function reachCodeStep() {
  const tenant = await manager.createTenant();
  const { recoveryCodes } = await manager.enableTwoFactor(tenant);
  launchApp();
  await submitSignIn(tenant);
  await expectText('Enter your code');
  return { ...tenant, recoveryCodes };
}

async function signInWithRecoveryCode(code) {
  await pressControl('Use a recovery code');
  await fillFields({ 'Recovery code': code });
  await pressControl('Verify');
  await waitForHome();
}

async function expectValidCodesShown(tenant) {
  await expectText('I’ve saved them');
  const codes = screen.getAllByText(/^\w{4}-\w{4}-\w{4}$/).map((element) => element.props.children);
  expect(codes).toHaveLength(8);
  await expect(manager.callFunction(tenant, 'verifyTwoFactorCode', { code: codes[0] })).resolves.toEqual({
    customToken: expect.any(String),
  });
}

async function expectLiveSession(tenant) {
  await manager.addCharge(tenant, { amountCents: 77_700 });
  await expectText('Pay $777.00');
}

describe('set-up', () => {
  test('after a lost response the codes are shown and this phone stays signed in', async () => {
    const tenant = await openHome();
    await openSetup();
    phone.lostResponses = /confirmTwoFactorSetup/;
    await confirmSetup(tenant);
    await expectValidCodesShown(tenant);
    await restartApp();
    await expectLiveSession(tenant);
  });

  test('codes that never arrived are shown after a restart, with no code to enter', async () => {
    const tenant = await openHome();
    await openSetup();
    phone.lostResponses = /confirmTwoFactorSetup|getIssuedRecoveryCodes/;
    await confirmSetup(tenant);
    await expectText('Your recovery codes didn’t load');
    phone.lostResponses = null;
    await restartApp();
    await expectValidCodesShown(tenant);
    await pressControl('I’ve saved them');
    await expectLiveSession(tenant);
  });

  test('it warns when the key of an earlier set-up was replaced', async () => {
    const { uid } = await openHome();
    await manager.firestore.doc(`twoFactorSecrets/${uid}`).set({ secret: 'AAAAAAAA', enrollmentId: null });
    await openSetup();
    await expectText('This is a new key');
  });
});

describe('recovery codes', () => {
  test('the count of unused ones is shown', async () => {
    await signInWithRecoveryCode((await reachCodeStep()).recoveryCodes[0]);
    await openTwoFactorScreen();
    await expectText('7 recovery codes left');
  });

  test('after signing in with the last one, new ones need no code', async () => {
    const tenant = await reachCodeStep();
    const [lastCode, ...otherCodes] = tenant.recoveryCodes;
    for (const code of otherCodes) await manager.callFunction(tenant, 'verifyTwoFactorCode', { code });
    await signInWithRecoveryCode(lastCode);
    await openTwoFactorScreen();
    await expectText('No recovery codes left');
    await pressControl('Make new codes');
    await expectValidCodesShown(tenant);
  });

  test('new ones that never arrived are shown when the screen is reopened', async () => {
    const tenant = await reachCodeStep();
    await signInWithRecoveryCode(tenant.recoveryCodes[0]);
    await openTwoFactorScreen();
    await pressControl('Make new codes');
    phone.lostResponses = /replaceRecoveryCodes|getIssuedRecoveryCodes/;
    await fillFields({ [CODE_FIELD]: generateCode() });
    await expectText(/You're offline|We couldn’t reach Porchlight/);
    phone.lostResponses = null;
    await restartApp();
    await openTwoFactorScreen();
    await expectValidCodesShown(tenant);
  });
});

test('the code step ends if two-factor authentication was turned off meanwhile', async () => {
  const { uid } = await reachCodeStep();
  await manager.firestore.doc(`twoFactorSecrets/${uid}`).delete();
  await manager.updateRecord(`accounts/${uid}`, { twoFactorEnrollmentId: null });
  await fillFields({ [CODE_FIELD]: generateCode() });
  await expectText('Alder Property Group');
});

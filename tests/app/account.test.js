import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { expectText, fillFields, findControl, pressControl, queryControl } from '../support/app/controls';
import { fillRequest, openHome, sendRequest, submitSignIn, waitForHome } from '../support/app/flows';
import { launchApp, restartApp } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { phone, setConnected } from '../support/app/phone';
import { generateCode, generateWrongCode } from '../support/totp';

const CODE_FIELD = '6-digit code';

async function reachCodeStep() {
  const tenant = await manager.createTenant();
  const { recoveryCodes } = await manager.enableTwoFactor(tenant);
  launchApp();
  await submitSignIn(tenant);
  await expectText('Enter your code');
  return { ...tenant, recoveryCodes };
}

async function openHomeWithTwoFactor() {
  const tenant = await reachCodeStep();
  await fillFields({ [CODE_FIELD]: generateCode() });
  await waitForHome();
  return tenant;
}

/** Shows that this phone's listeners are live after a restart. */
async function expectStillSignedIn(tenant) {
  await restartApp();
  await waitForHome();
  await manager.addCharge(tenant, { amountCents: 77_700 });
  await expectText('Pay $777.00');
}

async function deleteAccount() {
  await pressControl('Delete account');
  await fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await pressControl('Delete my account');
  await expectText('Your account has been deleted.');
}

describe('profile', () => {
  test('an edited name and phone are saved', async () => {
    const { uid } = await openHome();
    await pressControl('Account');
    await pressControl('Maya Ortiz');
    await fillFields({ 'Full name': ' Maya Ortiz-Lee ', 'Phone (optional)': '555 010 0100' });
    await pressControl('Save');
    await expectText('Profile saved');
    expect(await manager.readRecord(`tenants/${uid}`)).toMatchObject({
      fullName: 'Maya Ortiz-Lee',
      phone: '555 010 0100',
    });
  });

  test('leaving with unsaved typing asks first', async () => {
    await openHome();
    await pressControl('Account');
    await pressControl('Maya Ortiz');
    await fillFields({ 'Full name': 'May' });
    await pressControl('Back');
    await expectText('Discard your changes?');
  });

  test('a notification switch is stored', async () => {
    const { email } = await openHome();
    await pressControl('Account');
    await pressControl('Messages');
    await waitForRecords('tenants', { email, 'notificationPreferences.messages': false });
  });

  test('the chosen appearance survives a restart', async () => {
    await openHome();
    await pressControl('Account');
    await pressControl('Appearance');
    await pressControl('Dark');
    await restartApp();
    await pressControl('Account');
    expect(await findControl('Appearance, Dark')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('warns about unsent work', async () => {
    await openHome();
    setConnected(false);
    await sendRequest();
    await pressControl('Back');
    await pressControl('Account');
    await pressControl('Sign out');
    await expectText('You have 1 unsent item');
  });

  test('leaves none of the tenant’s data, drafts or files for the next tenant', async () => {
    const { uid } = await openHome();
    await fillRequest({ title: 'Private draft', photoCount: 1 });
    await pressControl('Back');
    await pressControl('Account');
    await pressControl('Sign out');
    await pressControl('Sign out and discard');
    await submitSignIn(await manager.createTenant({ unit: { label: 'Apt 9Z' } }));
    await expectText('Apt 9Z');
    const storedText = JSON.stringify([
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
      [...phone.files.keys()],
    ]);
    expect(storedText).not.toMatch(new RegExp(`${uid}|Private draft|Apt 4B`));
  });
});

describe('moving', () => {
  test('an ended tenancy says so and keeps its repairs readable', async () => {
    const tenant = await openHome();
    await manager.addRequest(tenant);
    await manager.updateRecord(`tenancies/${tenant.tenancyId}`, { status: 'ended' });
    await expectText('This tenancy has ended');
    await pressControl('Kitchen sink is leaking');
    await expectText(/^Drips from the pipe/);
    expect(queryControl('Cancel request')).toBeNull();
  });

  test('a tenant joins a second home and switches back', async () => {
    await openHome();
    await pressControl('Account');
    await pressControl('Your homes');
    await pressControl('Join another home');
    await fillFields({
      'Invite code': (await manager.createInvite({ unit: { label: 'Apt 7A', addressLine: '9 Birch Road' } }))
        .code,
    });
    await pressControl('Continue');
    await pressControl('Yes, this is my home');
    await expectText('No open requests', '9 Birch Road');
    await pressControl('Account');
    await pressControl('Your homes');
    await pressControl('Apt 4B');
    await expectText('No open requests', '218 Alder Street');
  });
});

describe('two-factor authentication', () => {
  test('enabling it shows recovery codes and keeps this phone signed in', async () => {
    const tenant = await openHome();
    await pressControl('Account');
    await pressControl('Two-factor authentication');
    await pressControl('Set up');
    await pressControl('Open in authenticator');
    await fillFields({ [CODE_FIELD]: generateCode(Date.now(), /secret=(\w+)/.exec(phone.openedUrls[0])[1]) });
    await expectText('Recovery codes');
    expect(screen.getAllByText(/^\w{4}-\w{4}-\w{4}$/)).toHaveLength(8);
    await expectStillSignedIn(tenant);
  });

  test('a valid session without the current enrollment’s claim goes to the code step', async () => {
    const { uid } = await openHome();
    await manager.updateRecord(`accounts/${uid}`, { twoFactorEnrollmentId: 'new-enrollment' });
    await restartApp();
    await expectText('Enter your code');
  });

  test('a code pasted with a space is accepted', async () => {
    await reachCodeStep();
    await fillFields({ [CODE_FIELD]: generateCode().replace(/^.../, '$& ') });
    await expectText('Alder Property Group');
  });

  test('a recovery code signs in', async () => {
    const { recoveryCodes } = await reachCodeStep();
    await pressControl('Use a recovery code');
    await fillFields({ 'Recovery code': recoveryCodes[0].toLowerCase() });
    await pressControl('Verify');
    await expectText('Alder Property Group');
  });

  test('five wrong codes show the time left', async () => {
    await reachCodeStep();
    for (const expectedText of [
      /4 tries/,
      /3 tries/,
      /2 tries/,
      /1 try/,
      /^You can try again in 1[45]:\d\d/,
    ]) {
      await fillFields({ [CODE_FIELD]: generateWrongCode() });
      await expectText(expectedText);
    }
  });

  test('a password change does not lock this phone out', async () => {
    const tenant = await openHomeWithTwoFactor();
    await pressControl('Account');
    await pressControl('Change password');
    await fillFields({ 'Current password': tenant.password, 'New password': 'another password' });
    await pressControl('Change password');
    await fillFields({ [CODE_FIELD]: generateCode(Date.now() + 30_000) });
    await expectText('Password changed');
    await expectStillSignedIn(tenant);
  });

  test('a password reset leaves it on', async () => {
    const tenant = await manager.createTenant();
    await manager.enableTwoFactor(tenant);
    await manager.auth.updateUser(tenant.uid, { password: 'a reset password' });
    launchApp();
    await submitSignIn({ ...tenant, password: 'a reset password' });
    await expectText('Enter your code');
  });
});

describe('deletion', () => {
  test('check 12: after an account with 2FA is deleted, its credentials no longer sign in', async () => {
    const tenant = await openHomeWithTwoFactor();
    await pressControl('Account');
    await deleteAccount();
    await submitSignIn(tenant);
    await expectText('Incorrect email or password');
  });

  test('it wipes the phone even if the response is lost', async () => {
    const { uid } = await openHome();
    phone.lostResponses = /deleteAccount/;
    await pressControl('Account');
    await deleteAccount();
    await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).not.toContain(uid));
  });

  test('it is available to a person with no home', async () => {
    const user = await manager.createUser();
    launchApp();
    await submitSignIn(user);
    await deleteAccount();
    await expect(manager.auth.getUser(user.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('it mentions an unpaid balance', async () => {
    await manager.addCharge(await openHome());
    await pressControl('Account');
    await pressControl('Delete account');
    await expectText('You have $1,200.00 unpaid');
  });

  test.each([
    ['DELET', true],
    ['DELETE', false],
  ])('it is disabled with %j typed and connected: %s', async (word, isConnected) => {
    await openHome();
    await pressControl('Account');
    await pressControl('Delete account');
    setConnected(isConnected);
    await fillFields({ 'Type DELETE to confirm': word });
    await expectText(isConnected ? 'Delete my account' : 'You need a connection to delete your account.');
    expect(queryControl('Delete my account')).toBeDisabled();
  });
});

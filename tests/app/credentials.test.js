import { screen } from '@testing-library/react-native';
import { LOOPBACK_HOST } from '../../dev/profiles';
import { expectText, fillFields, findControl, pressControl, waitUntil } from '../support/app/controls';
import { openHome, submitSignIn, waitForHome } from '../support/app/flows';
import { launchApp, restartApp } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { holdRequests, phone } from '../support/app/phone';
import { generateCode, generateWrongCode } from '../support/totp';

const CODE_FIELD = '6-digit code';
const PHONE_FIELD = 'Phone (optional)';
const NEW_PASSWORD = 'another password';
const AUTH_URL = `http://${LOOPBACK_HOST}:${manager.profile.ports.auth}`;

async function openAccount() {
  const tenant = await openHome();
  await pressControl('Account');
  return tenant;
}

async function openAccountWithTwoFactor() {
  const tenant = await manager.createTenant();
  const { recoveryCodes } = await manager.enableTwoFactor(tenant);
  launchApp();
  await submitSignIn(tenant);
  await fillFields({ [CODE_FIELD]: generateCode() });
  await waitForHome();
  await pressControl('Account');
  return { ...tenant, recoveryCodes };
}

async function submitPasswordChange(currentPassword, newPassword = NEW_PASSWORD) {
  await pressControl('Change password');
  await fillFields({ 'Current password': currentPassword, 'New password': newPassword });
  await pressControl('Change password');
}

async function submitEmailChange(email, password) {
  await pressControl('Change email');
  await fillFields({ 'New email': email, 'Current password': password });
  await pressControl('Send link');
}

async function expectStillSignedIn(tenant) {
  await restartApp();
  await waitForHome();
  await manager.addCharge(tenant, { amountCents: 77_700 });
  await expectText('Pay $777.00');
}

/** Resolves to the links that the Auth emulator would have sent for `tenant`. */
async function listEmailLinks(tenant) {
  const response = await globalThis.nodeFetch(
    `${AUTH_URL}/emulator/v1/projects/${manager.profile.projectId}/oobCodes`,
  );
  return (await response.json()).oobCodes.filter(({ email }) => email === tenant.email);
}

const readSessionsValidAfter = async ({ uid }) =>
  (await manager.readRecord(`accounts/${uid}`)).sessionsValidAfter ?? 0;

describe('changing the password', () => {
  test('keeps this phone signed in', async () => {
    const tenant = await openAccount();
    await submitPasswordChange(tenant.password);
    await expectText('Password changed');
    await expectStillSignedIn(tenant);
  });

  test('ends the older sessions before it reports success', async () => {
    const tenant = await openAccount();
    const startSeconds = Math.floor(Date.now() / 1000);
    await submitPasswordChange(tenant.password);
    await expectText('Password changed');
    expect(await readSessionsValidAfter(tenant)).toBeGreaterThanOrEqual(startSeconds);
  });

  test('succeeds when the response is lost', async () => {
    const tenant = await openAccount();
    phone.lostResponses = /accounts:update/;
    await submitPasswordChange(tenant.password);
    await expectText('Password changed');
    await expectStillSignedIn(tenant);
  });

  test('reports an update that it cannot confirm', async () => {
    const tenant = await openAccount();
    phone.blockedRequests = /accounts:update/;
    await submitPasswordChange(tenant.password);
    await expectText(/^We couldn’t confirm the change/);
  });

  test('does not undo a sign-out made while it is in flight', async () => {
    const tenant = await openAccount();
    const releaseRequests = holdRequests(/accounts:update/);
    await submitPasswordChange(tenant.password);
    await waitUntil('the update request', () =>
      phone.requestedUrls.some((url) => url.includes('accounts:update')),
    );
    await pressControl('Back');
    await pressControl('Discard');
    await pressControl('Sign out');
    await pressControl('Yes, sign out');
    await findControl('Sign in');
    releaseRequests();
    await expectText('Password changed');
    await restartApp();
    expect(await findControl('Sign in')).toBeOnTheScreen();
  });

  test('refuses the same password again', async () => {
    const { password } = await openAccount();
    await submitPasswordChange(password, password);
    await expectText('Choose a password that’s different from your current one.');
  });

  test('a mistyped current password consumes no recovery code', async () => {
    const tenant = await openAccountWithTwoFactor();
    await submitPasswordChange('not my password');
    await expectText('That isn’t your current password.');
    expect(screen.queryByText('Enter your code')).toBeNull();
    await fillFields({ 'Current password': tenant.password });
    await pressControl('Change password');
    await pressControl('Use a recovery code');
    await fillFields({ 'Recovery code': tenant.recoveryCodes[0] });
    await pressControl('Verify');
    await expectText('Password changed');
    expect((await manager.readRecord(`twoFactorSecrets/${tenant.uid}`)).recoveryCodeHashes).toHaveLength(7);
    await expectStillSignedIn(tenant);
  });

  test('a wrong code leaves this phone signed in', async () => {
    const tenant = await openAccountWithTwoFactor();
    await submitPasswordChange(tenant.password);
    await fillFields({ [CODE_FIELD]: generateWrongCode() });
    await expectText(/4 tries left/);
    await expectStillSignedIn(tenant);
  });
});

describe('changing the email', () => {
  test('the cleaned address replaces the old one when its link is opened', async () => {
    const tenant = await openAccount();
    const newEmail = `new.${tenant.email}`;
    await submitEmailChange(` ${newEmail.toUpperCase()} `, tenant.password);
    await expectText('Check your new inbox', new RegExp(`sent to ${newEmail}`));
    expect((await manager.auth.getUser(tenant.uid)).email).toBe(tenant.email);
    const [{ oobLink }] = await listEmailLinks(tenant);
    await globalThis.nodeFetch(oobLink);
    expect((await manager.auth.getUser(tenant.uid)).email).toBe(newEmail);
  });

  test('a wrong password sends no link', async () => {
    const tenant = await openAccount();
    await submitEmailChange(`new.${tenant.email}`, 'not my password');
    await expectText('That isn’t your current password.');
    expect(await listEmailLinks(tenant)).toEqual([]);
  });

  test('refuses the current address', async () => {
    const tenant = await openAccount();
    await submitEmailChange(tenant.email.toUpperCase(), tenant.password);
    await expectText('That’s already your email.');
  });

  test('refuses an address that has an account', async () => {
    const tenant = await openAccount();
    await submitEmailChange((await manager.createUser()).email, tenant.password);
    await expectText('That email already has an account.');
  });

  test('with two-factor authentication on, the link is sent only after a correct code', async () => {
    const tenant = await openAccountWithTwoFactor();
    await submitEmailChange(`new.${tenant.email}`, tenant.password);
    await fillFields({ [CODE_FIELD]: generateWrongCode() });
    await expectText(/4 tries left/);
    expect(await listEmailLinks(tenant)).toEqual([]);
    await fillFields({ [CODE_FIELD]: generateCode(Date.now() + 30_000) });
    await expectText('Check your new inbox');
    await expectStillSignedIn(tenant);
  });
});

describe('signing out other phones', () => {
  test('ends the older sessions and keeps this one', async () => {
    const tenant = await openAccount();
    const startSeconds = Math.floor(Date.now() / 1000);
    await pressControl('Sign out other phones');
    await pressControl('Sign them out');
    await expectText('Other phones signed out');
    expect(await readSessionsValidAfter(tenant)).toBeGreaterThanOrEqual(startSeconds);
    await expectStillSignedIn(tenant);
  });
});

describe('editing the profile', () => {
  async function editName(fullName) {
    const tenant = await openAccount();
    await pressControl('Maya Ortiz');
    await fillFields({ 'Full name': fullName });
    return { ...tenant, path: `tenants/${tenant.uid}` };
  }

  test('an unedited field follows another phone, and an edited one is kept', async () => {
    const { path } = await editName('Maya Lee');
    await manager.updateRecord(path, { phone: '555 010 0199' });
    await waitUntil('the new number', () => screen.queryByDisplayValue('555 010 0199'));
    await pressControl('Save');
    await expectText('Profile saved');
    expect(await manager.readRecord(path)).toMatchObject({ fullName: 'Maya Lee', phone: '555 010 0199' });
  });

  test('a save does not overwrite a field that changed while it was in flight', async () => {
    const { path } = await editName('Maya Lee');
    const releaseRequests = holdRequests(/documents:commit/);
    await pressControl('Save');
    await waitUntil('the commit request', () =>
      phone.requestedUrls.some((url) => url.includes('documents:commit')),
    );
    await manager.updateRecord(path, { phone: '555 010 0199' });
    releaseRequests();
    await expectText('Profile saved');
    expect(await manager.readRecord(path)).toMatchObject({ fullName: 'Maya Lee', phone: '555 010 0199' });
  });

  test('an edit abandoned after a failed save is not sent later', async () => {
    const { path, email } = await editName('Discarded Name');
    phone.blockedRequests = /documents:commit/;
    await pressControl('Save');
    await expectText(/^We couldn’t confirm that this was saved/);
    await pressControl('Back');
    await pressControl('Leave');
    phone.blockedRequests = null;
    // The SDK sends queued writes in order, so a queued name would arrive before this one.
    await pressControl('Messages');
    await waitForRecords('tenants', { email, 'notificationPreferences.messages': false });
    expect((await manager.readRecord(path)).fullName).toBe('Maya Ortiz');
  });

  test('a save with no changes keeps the stored profile', async () => {
    const { path } = await editName('Maya Ortiz');
    await fillFields({ [PHONE_FIELD]: '' });
    const storedProfile = await manager.readRecord(path);
    await pressControl('Save');
    await expectText('Profile saved');
    expect(await manager.readRecord(path)).toEqual(storedProfile);
  });
});

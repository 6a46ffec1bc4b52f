import { fireEvent, screen } from '@testing-library/react-native';
import { formatInviteLink } from '../../functions/domain/inviteCode';
import { expectText, fillFields, findNativeView, pressControl } from '../support/app/controls';
import { openHome, submitSignIn, waitForHome } from '../support/app/flows';
import { launchApp, restartApp } from '../support/app/lifecycle';
import { manager } from '../support/app/manager';
import { phone, setConnected } from '../support/app/phone';

const NEW_ACCOUNT = { 'Full name': 'Alex Kim', Password: 'a long password' };

async function scanInvite(code, scanCount = 1) {
  launchApp();
  await pressControl('Join with an invite');
  const camera = await findNativeView('CameraView');
  for (let index = 0; index < scanCount; index += 1) {
    fireEvent(camera, 'barcodeScanned', { data: formatInviteLink(code) });
  }
}

async function typeInvite(code) {
  await fillFields({ 'Invite code': code });
  await pressControl('Continue');
}

async function createAccount() {
  await pressControl('Yes, this is my home');
  await fillFields(NEW_ACCOUNT);
  await pressControl('Create account');
}

test('check 1: scanning an invite and creating an account opens Home with the unit and the landlord', async () => {
  await scanInvite((await manager.createInvite()).code);
  await createAccount();
  await expectText('Alder Property Group', /^\(312\) 555-0142/, 'Apt 4B');
});

test('check 2: an expired code asks for a new invite and opens no account step', async () => {
  const { code } = await manager.createInvite({ invitedAt: Date.now() - 15 * 86_400_000 });
  launchApp();
  await pressControl('Join with an invite');
  await typeInvite(code);
  await expectText('Ask your manager for a new invite');
  expect(screen.queryByText('Is this your home?')).toBeNull();
});

test.each([
  ['Code not recognised', async () => 'AAAAAAAA'],
  ['Invite already used', async () => (await manager.createTenant()).code],
])('a refused code says %j', async (message, getCode) => {
  await scanInvite(await getCode());
  await expectText(message);
});

test('with the camera denied only the manual field is shown', async () => {
  phone.isCameraGranted = false;
  launchApp();
  await pressControl('Join with an invite');
  await expectText('Invite code');
  expect(screen.UNSAFE_queryByType('CameraView')).toBeNull();
});

test('an invite link that launches the app opens its confirmation', async () => {
  phone.launchUrl = formatInviteLink((await manager.createInvite()).code);
  launchApp();
  await expectText('Is this your home?');
});

test('five reports of one QR code make one validation', async () => {
  await scanInvite((await manager.createInvite()).code, 5);
  await expectText('Is this your home?');
  expect(phone.requestedUrls.filter((url) => url.endsWith('validateInvite'))).toHaveLength(1);
});

test('after the connection drops before redemption, the next launch finishes joining', async () => {
  await scanInvite((await manager.createInvite()).code);
  phone.blockedRequests = /redeemInvite/;
  await createAccount();
  await expectText('We can’t reach Porchlight');
  phone.blockedRequests = null;
  await restartApp();
  await expectText('Alder Property Group');
});

test('an email that is in use leads to Sign In and keeps the invite', async () => {
  const user = await manager.createUser();
  await scanInvite((await manager.createInvite({ email: user.email })).code);
  await createAccount();
  await expectText('That email already has an account');
  await fillFields({ Password: user.password });
  await pressControl('Sign in');
  await expectText('Alder Property Group');
});

test('a signed-in person with no home can enter a code', async () => {
  const { code } = await manager.createInvite();
  launchApp();
  await submitSignIn(await manager.createUser());
  await pressControl('Enter an invite code');
  await typeInvite(` ${code.slice(0, 4).toLowerCase()}-${code.slice(4)} `);
  await fillFields({ 'Full name': 'Casey' });
  await pressControl('Yes, this is my home');
  await expectText('Alder Property Group');
});

describe('signing in', () => {
  test('an email with spaces and capitals signs in', async () => {
    const tenant = await manager.createTenant();
    await openHome({ ...tenant, email: ` ${tenant.email.toUpperCase()} ` });
    await expectText('Apt 4B');
  });

  test.each([
    ['Incorrect email or password', () => {}],
    ["You're offline", () => setConnected(false)],
    [/^This is taking too long/, () => (phone.stalledRequests = /signInWithPassword/)],
  ])('a failure says %p', async (message, prepareNetwork) => {
    prepareNetwork();
    launchApp();
    await submitSignIn({ email: 'nobody@tenant.example', password: 'wrong' });
    await expectText(message);
  });

  test('the sign-in survives a restart', async () => {
    await openHome();
    await restartApp();
    await waitForHome();
    await expectText('Apt 4B');
  });

  test('a reset link is sent to the typed address', async () => {
    const { email } = await manager.createUser();
    launchApp();
    await pressControl('Sign in');
    await pressControl('Forgot password?');
    await fillFields({ Email: email });
    await pressControl('Send reset link');
    await expectText('Check your email');
    const { projectId, ports } = manager.profile;
    const { oobCodes } = await (
      await fetch(`http://127.0.0.1:${ports.auth}/emulator/v1/projects/${projectId}/oobCodes`)
    ).json();
    expect(oobCodes).toContainEqual(expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }));
  });
});

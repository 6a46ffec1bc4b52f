import { TEST_INVITES, TEST_LOGINS, TEST_PASSWORD } from '../../seed/logins.js';

export async function captureJoining({ app, captureState }) {
  await app.waitForText('Join with an invite');
  await captureState('welcome');
  await app.pressControl('Language');
  await app.waitForText('Español');
  await captureState('language-sheet');
  await app.pressControl('Phone’s language');
  await app.pressControl('Join with an invite');
  await app.fillFields({ 'Invite code': TEST_INVITES.expired });
  await app.pressControl('Continue');
  await app.waitForText('Ask your manager for a new invite');
  await captureState('scan-invite-camera-denied');
  await app.pressControl('Back');
  await app.page.context().grantPermissions(['camera']);
  await app.pressControl('Join with an invite');
  await app.waitForText('Invite already used');
  await captureState('scan-invite-camera');
  await app.fillFields({ 'Invite code': TEST_INVITES.fresh });
  await app.pressControl('Continue');
  await app.waitForText('Is this your home?');
  await captureState('confirm-invite');
  await app.pressControl('Yes, this is my home');
  await app.pressControl('Create account');
  await app.waitForText('Enter your name.');
  await captureState('create-account-errors');
  await app.fillFields({ 'Full name': 'Alex Kim', Email: TEST_LOGINS.jordan.email, Password: TEST_PASSWORD });
  await app.pressControl('Create account');
  await app.waitForText('That email already has an account');
  await captureState('sign-in-with-invite');
}

export async function captureSignIn({ app, captureState, manager }) {
  await app.signIn({ email: 'nobody@tenant.example' });
  await app.waitForText('Incorrect email or password');
  await captureState('sign-in-error');
  await app.pressControl('Forgot password?');
  await captureState('reset-password');
  await app.pressControl('Send reset link');
  await app.waitForText('Check your email');
  await captureState('reset-password-sent');
  await app.pressControl('Back to sign in');
  await app.page.route('**/tenant-getAccessState', (route) => route.abort());
  await app.fillFields({ Email: (await manager.createUser('casey@tenant.example')).email });
  await app.pressControl('Sign in');
  await app.waitForText('We can’t reach Porchlight');
  await captureState('connecting-failed');
  await app.page.unrouteAll();
  await app.pressControl('Try again');
  await app.waitForText('Join your home');
  await captureState('no-home');
  await app.pressControl('Delete account');
  await app.fillFields({ 'Type DELETE to confirm': 'DELETE' });
  await captureState('delete-account-no-home');
  await app.pressControl('Delete my account');
  await app.waitForText('Your account has been deleted.');
  await captureState('welcome-after-deletion');
}

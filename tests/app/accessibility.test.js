import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { TEST_CREDIT_CARD } from '../../dev/fakes/testCards';
import { SIZES } from '../../src/theme/tokens';
import { fillFields, findControl, pressControl } from '../support/app/controls';
import { openHome, sendRequest, submitSignIn } from '../support/app/flows';
import { launchApp } from '../support/app/lifecycle';
import { manager } from '../support/app/manager';
import { PDF_BYTES } from '../support/files';

const isPressable = ({ props }) => Boolean(props.onClick) && props.accessible !== false;
const isTextInput = ({ type }) => type === 'TextInput';

/** Describes each mounted control that lacks a name, a role or a 44-point target. */
function listInaccessibleControls() {
  const controls = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && (isPressable(node) || isTextInput(node)),
  );
  expect(controls.length).toBeGreaterThan(0);
  return controls.flatMap((control) => {
    const { role, style, accessibilityLabel, 'aria-label': ariaLabel } = control.props;
    const name = accessibilityLabel ?? ariaLabel;
    const isTouchTarget =
      isTextInput(control) || (role && StyleSheet.flatten(style).minHeight >= SIZES.touchTarget);
    return name && isTouchTarget ? [] : [`${control.type} named ${name} with role ${role}`];
  });
}

/** Presses each control in turn, and checks the screen that it was on. */
async function auditPath(...names) {
  for (const name of names) {
    await findControl(name);
    expect(listInaccessibleControls()).toEqual([]);
    await pressControl(name);
  }
}

test('every control is accessible before sign-in', async () => {
  launchApp();
  await auditPath('Sign in', 'Forgot password?', 'Back', 'Back', 'Join with an invite');
  await fillFields({ 'Invite code': (await manager.createInvite()).code });
  await auditPath('Continue', 'Yes, this is my home', 'Create account');
});

test('every control is accessible at the code step', async () => {
  const tenant = await manager.createTenant();
  await manager.enableTwoFactor(tenant);
  launchApp();
  await submitSignIn(tenant);
  await auditPath('Use a recovery code', 'Sign out');
});

test('every control is accessible with no home', async () => {
  launchApp();
  await submitSignIn(await manager.createUser());
  await auditPath('Delete account', 'Back');
});

test('every control is accessible in Home and Requests', async () => {
  await openHome();
  await auditPath(
    'Inbox',
    'Back',
    /Get help now/,
    'Back',
    'Requests',
    'New request',
    'Add photos',
    'Close',
    'Back',
  );
  await sendRequest({ photoCount: 2 });
  await auditPath('Open photo 1 of 2', 'Back', 'Cancel request', 'Keep it');
});

test('every control is accessible in Pay', async () => {
  const tenant = await manager.createTenant();
  await manager.addPaymentMethod(tenant, TEST_CREDIT_CARD);
  await manager.addCharge(tenant);
  await openHome(tenant);
  await auditPath(/^Pay(,|$)/, 'Pay $1,200.00', 'Visa ••4242', /^Confirm/, 'Done', /^Rent, Paid/, 'Back');
  await auditPath(
    'Autopay',
    'Day of the month',
    '5',
    'Autopay is off',
    'Agree and turn on',
    'Skip the next payment',
  );
});

test('every control is accessible in Documents', async () => {
  await manager.shareDocument(await openHome(), { title: 'Lease', bytes: PDF_BYTES });
  await auditPath(
    'Documents',
    'Lease',
    'Share',
    'Back',
    'Rent statement',
    'Back',
    'Renters insurance',
    'Add policy',
    'Save policy',
  );
});

test('every control is accessible in Account', async () => {
  await openHome();
  await auditPath(
    'Account',
    'Maya Ortiz',
    'Back',
    'Your homes',
    'Back',
    'Change password',
    'Back',
    'Delete account',
    'Back',
  );
  await auditPath('Appearance', 'Close', 'Two-factor authentication', 'Set up', 'Copy key');
});

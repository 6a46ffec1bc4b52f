import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { expectText, pressControl } from '../support/app/controls';
import { fillRequest, openHome } from '../support/app/flows';
import { launchApp, quitApp } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { phone, setConnected } from '../support/app/phone';
import { startSession, waitForNextSecond } from '../support/sessions';

test('a phone that another one signs out says so immediately', async () => {
  await manager.callFunction(await startSession(await openHome()), 'signOutOtherPhones');
  await expectText(/^This phone was signed out from another phone/);
});

test('a phone that was closed during a password change says so at launch', async () => {
  const { uid } = await openHome();
  await quitApp();
  await waitForNextSecond();
  await manager.auth.updateUser(uid, { password: 'another password' });
  launchApp();
  await expectText(/^Your password was changed, so this phone/);
});

test('a phone that was closed during a deletion says so and removes its draft', async () => {
  const tenant = await openHome();
  await fillRequest({ title: 'Private draft' });
  await pressControl('Back');
  await quitApp();
  await manager.callFunction(tenant, 'deleteAccount', { confirmation: 'DELETE' });
  launchApp();
  await expectText('Your account has been deleted.');
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).not.toContain(tenant.uid));
});

test('a phone that could not ask why it was signed out learns of the deletion at its next launch', async () => {
  const tenant = await openHome();
  await quitApp();
  await manager.callFunction(tenant, 'deleteAccount', { confirmation: 'DELETE' });
  phone.blockedRequests = /getSignOutReason/;
  launchApp();
  await expectText('Join with an invite');
  await quitApp();
  phone.blockedRequests = null;
  launchApp();
  await expectText('Your account has been deleted.');
});

test('a phone that returns to the foreground after an email change says so', async () => {
  const { uid, email } = await openHome();
  phone.emit('app-state', 'background');
  await waitForNextSecond();
  await manager.auth.updateUser(uid, { email: `new.${email}` });
  phone.emit('app-state', 'active');
  await expectText(/^Your email was changed/);
});

test('a phone that was signed out removes its draft after a later deletion', async () => {
  const tenant = await openHome();
  await fillRequest({ title: 'Private draft' });
  await pressControl('Back');
  const session = await startSession(tenant);
  await manager.callFunction(session, 'signOutOtherPhones');
  await expectText(/^This phone was signed out from another phone/);
  await quitApp();
  await manager.callFunction(session, 'deleteAccount', { confirmation: 'DELETE' });
  launchApp();
  await expectText('Your account has been deleted.');
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(tenant.uid);
});

test('an offline sign-out invalidates the push token on reconnection', async () => {
  phone.notificationPermission = { granted: true };
  const tenant = await openHome();
  await waitForRecords('deviceTokens', { tenantId: tenant.uid });
  await pressControl('Account');
  setConnected(false);
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await expectText('Join with an invite');
  setConnected(true);
  await waitFor(async () => expect(await AsyncStorage.getItem('fake-push-token')).toBeNull());
  await manager.sendMessage(await manager.addRequest(tenant), 'The plumber is on the way');
  await waitForRecords('deviceTokens', { tenantId: tenant.uid }, 0);
});

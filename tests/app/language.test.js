import { waitFor } from '@testing-library/react-native';
import { formatList, t, withLanguage } from '../../functions/domain/translation';
import { expectText, fillFields, findControl, pressControl } from '../support/app/controls';
import { fillRequest, openHome, submitSignIn, waitForHome } from '../support/app/flows';
import { launchApp, restartApp, waitForSync } from '../support/app/lifecycle';
import { manager } from '../support/app/manager';
import { phone, setConnected } from '../support/app/phone';

const waitForProfile = (uid, fields) =>
  waitFor(async () => expect(await manager.readRecord(`tenants/${uid}`)).toMatchObject(fields));

const updateProfile = (uid, fields) => manager.firestore.doc(`tenants/${uid}`).update(fields);

async function chooseSpanishInAccount() {
  await pressControl('Account');
  await pressControl(/^Language/);
  await pressControl('Español');
  await findControl(/^Idioma/);
}

test('the app opens in the first language of the phone that it has', async () => {
  phone.languageCodes = ['ko', 'es', 'en'];
  launchApp();
  await findControl('Idioma, Español');
});

test('a choice on Welcome applies at once and survives a restart', async () => {
  launchApp();
  await pressControl('Language, English');
  await pressControl('Español');
  await findControl('Idioma, Español');
  await restartApp();
  await findControl('Idioma, Español');
});

test('a choice in Account reaches the tabs, the channels and the profile', async () => {
  const { uid } = await openHome();
  await chooseSpanishInAccount();
  await expectText('Inicio', 'Solicitudes');
  await waitForProfile(uid, { language: 'es', chosenLanguage: 'es' });
  expect(phone.channelNames.outbox).toBe('Solicitudes y mensajes sin enviar');
});

test('a choice made offline survives a restart and reaches the profile later', async () => {
  const { uid } = await openHome();
  setConnected(false);
  await chooseSpanishInAccount();
  await restartApp();
  await expectText('Inicio');
  setConnected(true);
  await waitForProfile(uid, { language: 'es', chosenLanguage: 'es' });
});

test('a new phone adopts the choice on the profile', async () => {
  const tenant = await manager.createTenant();
  await updateProfile(tenant.uid, { language: 'es', chosenLanguage: 'es' });
  launchApp();
  await submitSignIn(tenant);
  await expectText('Inicio');
});

test('a phone reports its own language once, and does not answer the report of another phone', async () => {
  const tenant = await manager.createTenant();
  await updateProfile(tenant.uid, { language: 'es' });
  await openHome(tenant);
  await waitForProfile(tenant.uid, { language: 'en' });
  await pressControl('Account');
  await waitForSync();
  await updateProfile(tenant.uid, { language: 'es', fullName: 'Maya Ruiz' });
  await expectText('Maya Ruiz');
  // The SDK sends writes in order, so a language write would precede this one.
  await pressControl('Messages');
  await waitForProfile(tenant.uid, { notificationPreferences: { messages: false } });
  expect(await manager.readRecord(`tenants/${tenant.uid}`)).toMatchObject({ language: 'es' });
});

test('a change of the phone’s language applies on return to the app, and keeps typed text', async () => {
  const { uid } = await openHome();
  await fillRequest({ title: 'Gotea el fregadero' });
  phone.emit('app-state', 'background');
  phone.languageCodes = ['es'];
  phone.emit('app-state', 'active');
  expect((await findControl('Título')).props.value).toBe('Gotea el fregadero');
  await waitForProfile(uid, { language: 'es' });
});

test('a choice outlives sign-out, but does not reach the next tenant', async () => {
  const nextTenant = await manager.createTenant();
  await openHome();
  await chooseSpanishInAccount();
  await pressControl('Cerrar sesión');
  await pressControl('Sí, cerrar sesión');
  await findControl('Idioma, Español');
  await pressControl('Iniciar sesión');
  await fillFields({ Correo: nextTenant.email, Contraseña: nextTenant.password });
  await pressControl('Iniciar sesión');
  await waitForHome();
  expect(await manager.readRecord(`tenants/${nextTenant.uid}`)).toMatchObject({ language: 'en' });
});

test('plurals and lists work without the Intl classes that Hermes lacks', async () => {
  launchApp();
  await findControl('Language, English');
  expect(Intl.ListFormat).toBeUndefined();
  expect(formatList(['a', 'b'])).toBe('a and b');
  expect(formatList(['a', 'b', 'c'])).toBe('a, b, and c');
  expect(withLanguage('es', () => formatList(['a', 'b', 'c']))).toBe('a, b y c');
  expect(withLanguage('es', () => t('{{count}} days', { count: 1 }))).toBe('1 día');
});

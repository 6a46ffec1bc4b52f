import { expectNoText, expectText, fillFields, findControl, pressControl } from './controls';
import { launchApp, waitForSync } from './lifecycle';
import { manager } from './manager';
import { createPickerResult, phone } from './phone';

export const PAY_TAB = /^Pay(,|$)/;

export async function submitSignIn({ email, password }) {
  await pressControl('Sign in');
  await fillFields({ Email: email, Password: password });
  await pressControl('Sign in');
}

export async function waitForHome() {
  await expectText('Your landlord', 'Renters insurance');
  await waitForSync();
}

/** Launches the app and signs in as `tenant`, or as a new one. Resolves to the tenant once Home is live. */
export async function openHome(tenant) {
  const signedInTenant = tenant ?? (await manager.createTenant());
  launchApp();
  await submitSignIn(signedInTenant);
  await waitForHome();
  return signedInTenant;
}

/** Signs in as a new tenant who has `charges`. The first of `methods` is the default. */
export async function openHomeWithCharges(charges, { methods = [], ...property } = {}) {
  const tenant = await manager.createTenant({ property });
  const chargeIds = await Promise.all(charges.map((charge) => manager.addCharge(tenant, charge)));
  const methodIds = [];
  for (const method of methods) methodIds.push(await manager.addPaymentMethod(tenant, method));
  return { ...(await openHome(tenant)), chargeIds, methodIds };
}

export async function fillRequest({ title = 'Kitchen sink is leaking', photoCount = 0 } = {}) {
  await pressControl('New request');
  await pressControl('Plumbing');
  await fillFields({ Title: title, Description: 'Drips from the pipe whenever the tap runs.' });
  if (photoCount === 0) return;
  phone.pickerResult = createPickerResult(photoCount);
  await pressControl('Add photos');
  await pressControl('Choose from library');
  await expectText(`Photos · ${photoCount} of 6`);
  await expectNoText('Add photos');
}

export async function sendRequest(options) {
  await fillRequest(options);
  await pressControl('Send request');
  await findControl('Message your manager');
}

export async function sendMessage(text) {
  await fillFields({ 'Message your manager': text });
  await pressControl('Send message');
  await expectText(text);
}

/** Signs in as a tenant who has one request, and opens its thread. */
export async function openThread(requestFields) {
  const tenant = await manager.createTenant();
  const requestId = await manager.addRequest(tenant, requestFields);
  await openHome(tenant);
  await pressControl('Requests');
  if (requestFields?.status === 'resolved') await pressControl(/^Closed/);
  await pressControl('Kitchen sink is leaking');
  await expectText(/^No replies yet/);
  await waitForSync();
  return { ...tenant, requestId };
}

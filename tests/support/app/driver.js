import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { createDevServices } from '../../../dev/createDevServices';
import { GatewaySheets } from '../../../dev/fakes/app/GatewaySheets';
import { LOOPBACK_HOST } from '../../../dev/profiles';
import App from '../../../src/App';
import { createDeviceServices } from '../../../src/services/device/deviceServices';
import { addCacheFile, phone } from './phone';

export const manager = globalThis.managerConsole;

let runningApp = null;
let liveQueryKeys = new Map();

/** Records which watched queries have had a server snapshot, for `waitForSync`. */
function trackQueries(database) {
  liveQueryKeys = new Map();
  const trackedKeys = liveQueryKeys;
  function watchQuery(query, listener) {
    trackedKeys.set(query.key, false);
    const unsubscribe = database.watchQuery(query, {
      ...listener,
      onData(data) {
        trackedKeys.set(query.key, true);
        listener.onData(data);
      },
    });
    return () => {
      trackedKeys.delete(query.key);
      unsubscribe();
    };
  }
  return { ...database, watchQuery };
}

export function createTestServices() {
  return createDevServices({
    profile: manager.profile,
    host: LOOPBACK_HOST,
    deviceServices: createDeviceServices(),
  });
}

export function launchApp(services = createTestServices()) {
  runningApp = render(
    <App services={{ ...services, database: trackQueries(services.database) }}>
      {services.paymentGateway.sheetStore && <GatewaySheets />}
    </App>,
  );
}

/** Kills the app. Its storage, files and sign-in stay on the phone. */
export async function quitApp() {
  runningApp?.unmount();
  runningApp = null;
  await Promise.all(getApps().map(deleteApp));
}

export async function restartApp(getServices = createTestServices) {
  await quitApp();
  launchApp(getServices());
}

/** The Firestore emulator loses a write that races a listener's registration, so tests wait before they write. */
function waitForSync() {
  return waitFor(() => expect([...new Set(liveQueryKeys.values())]).toEqual([true]));
}

/**
 * Resolves to the first truthy result of `getResult`. A failing matcher would format the component tree on
 * every poll, which starves the app's own network callbacks, so the screen is described only on timeout.
 */
export function waitUntil(description, getResult) {
  const error = new Error(`Timed out waiting for ${description}`);
  function describeTimeout() {
    const texts = screen.queryAllByText(/\w/).map(({ props }) => props.children);
    return new Error(
      `${error.message}\nOn screen: ${texts
        .flat()
        .filter((child) => typeof child === 'string')
        .join(' | ')}`,
    );
  }
  return waitFor(
    () => {
      const result = getResult();
      if (!result) throw error;
      return result;
    },
    { onTimeout: describeTimeout },
  );
}

const hasText = (text) => screen.queryAllByText(text).length > 0;

const escapePattern = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** A string matches a whole accessible name, or its first comma-separated part. */
const toNamePattern = (name) =>
  typeof name === 'string' ? new RegExp(`^${escapePattern(name)}(,|$)`) : name;

export const queryControl = (name) => screen.queryAllByLabelText(toNamePattern(name)).at(-1) ?? null;

/** Waits until the control exists and is enabled. */
export function findControl(name) {
  return waitUntil(`an enabled control named ${name}`, () => {
    const control = queryControl(name);
    return !control?.props.accessibilityState?.disabled && control;
  });
}

export async function pressControl(...names) {
  for (const name of names) fireEvent.press(await findControl(name));
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await findControl(label), value);
  }
}

export async function expectText(...texts) {
  for (const text of texts) await waitUntil(`the text ${text}`, () => hasText(text));
}

export const expectNoText = (text) => waitUntil(`the text ${text} to disappear`, () => !hasText(text));

export const findNativeView = (type) => waitUntil(`a ${type}`, () => screen.UNSAFE_queryByType(type));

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

/** Resolves to the matching records once there are exactly `count`. */
export function waitForRecords(path, fields, count = 1) {
  return waitFor(async () => {
    const records = await manager.listRecords(path, fields);
    expect(records).toHaveLength(count);
    return records;
  });
}

export function createPickerResult(photoCount, size = { width: 3024, height: 4032 }) {
  return { assets: Array.from({ length: photoCount }, () => ({ uri: addCacheFile(JSON.stringify(size)) })) };
}

export async function fillRequest({ title = 'Kitchen sink is leaking', photoCount = 0 } = {}) {
  await pressControl('New request', 'Plumbing');
  await fillFields({ Title: title, Description: 'Drips from the pipe whenever the tap runs.' });
  if (photoCount === 0) return;
  phone.pickerResult = createPickerResult(photoCount);
  await pressControl('Add photos', 'Choose from library');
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
  await pressControl(
    'Requests',
    ...(requestFields?.status === 'resolved' ? [/^Closed/] : []),
    'Kitchen sink is leaking',
  );
  await expectText(/^No messages yet/);
  await waitForSync();
  return { ...tenant, requestId };
}

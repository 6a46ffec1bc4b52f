import { expectText, pressControl } from '../support/app/controls';
import { fillRequest, openHome, openThread, sendMessage } from '../support/app/flows';
import { manager, waitForRecords } from '../support/app/manager';

const HOUR_MS = 60 * 60_000;

// The Admin SDK runs outside Jest's sandbox and rejects a Date from inside it, so this uses its Timestamp class.
async function setBlockedHours({ uid }, kind, hourCount) {
  const reference = manager.firestore.doc(`accounts/${uid}`);
  const Timestamp = (await reference.get()).readTime.constructor;
  await reference.update(`blockedUntil.${kind}`, Timestamp.fromMillis(Date.now() + hourCount * HOUR_MS));
}

test('a request past the limit is refused with the limit, and can be sent later', async () => {
  const tenant = await openHome();
  await setBlockedHours(tenant, 'requests', 1);
  await fillRequest({ title: 'Broken window' });
  await pressControl('Send request');
  await expectText(/limit of 50 requests in 24 hours.*saved on this phone/);
  await setBlockedHours(tenant, 'requests', -1);
  await pressControl('Try again');
  await waitForRecords('maintenanceRequests', { tenancyId: tenant.tenancyId, title: 'Broken window' });
});

test('a message past the limit is refused with the limit, and can be sent later', async () => {
  const tenant = await openThread();
  await setBlockedHours(tenant, 'messages', 1);
  await sendMessage('Any news?');
  await expectText(/limit of 300 messages in 24 hours/);
  await setBlockedHours(tenant, 'messages', -1);
  await pressControl('Retry message');
  await waitForRecords(`maintenanceRequests/${tenant.requestId}/messages`, { body: 'Any news?' });
});

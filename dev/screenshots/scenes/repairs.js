import { expect } from '@playwright/test';
import { drawPhoto } from '../../seed/photos.js';

const createPhotoFile = async (name) => ({
  name: `${name}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await drawPhoto(name),
});

export async function captureRequestDetail({ app, captureState, maya, manager }) {
  await app.signIn(maya);
  await app.openTab('Requests');
  await app.press('Kitchen sink is leaking');
  await app.waitForText('The plumber will call first.');
  await captureState('request-detail-scheduled', { scrollToText: 'Add to calendar' });
  await app.fill({ 'Message your manager': 'Thanks! The cat will be in the bedroom.' });
  await app.press('Send message');
  await app.waitForText(/· Sent$/);
  await manager.readThread(maya.sinkId);
  await app.waitForText(/· Seen$/);
  await captureState('request-detail-thread', { scrollToText: /· Seen$/ });
  await app.press('Open photo 2 of 2');
  await app.page.getByAltText('Photo 2 of 2').waitFor();
  await captureState('photo-viewer');
  await app.press('Back');
  await app.page.context().setOffline(true);
  await app.fill({ 'Message your manager': 'The bucket is half full now.' });
  await app.press('Send message');
  await captureState('request-detail-queued-message', { scrollToText: /^Not sent yet ·/ });
  await app.page.context().setOffline(false);
  await app.press('Back');
  await app.press('Bedroom radiator is cold');
  await captureState('request-detail-reported');
  await app.press('Cancel request');
  await captureState('request-cancel-dialog');
  await app.press('Keep it');
  await app.press('Back');
  await app.press(/^Closed/);
  await captureState('requests-closed');
  await app.press('Mailbox key sticks');
  await app.waitForText(/· Cancelled$/);
  await captureState('request-detail-cancelled');
  await app.press('Back');
  await app.press('Hall light flickers');
  await app.waitForText(/· Resolved$/);
  await captureState('request-detail-resolved');
  await app.press('Still not fixed');
  await captureState('new-request-follow-up');
}

export async function captureNewRequest({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  await app.signIn(tenant);
  await app.press('New request');
  await captureState('new-request-empty');
  await app.press('Send request');
  await app.press('Choose what needs fixing.');
  await captureState('new-request-errors');
  await app.press('Plumbing');
  await app.fill({
    Title: 'Pipe burst under the sink',
    Description: 'Water is pooling in the cabinet and spreading to the floor.',
  });
  await app.press('Add photos');
  await captureState('attachment-sheet');
  await app.chooseFiles(
    'Choose from library',
    await Promise.all(['sinkPipe', 'wetCabinet'].map(createPhotoFile)),
  );
  await app.waitForText('Photos · 2 of 6');
  await app.press('Urgent');
  await captureState('new-request-filled', { scrollToText: 'Photos · 2 of 6' });
  await app.page.context().setOffline(true);
  await app.press('Send request');
  await app.waitForText('Not sent yet');
  await captureState('request-detail-queued-urgent');
  await app.press('Back');
  await app.openTab('Requests');
  await captureState('requests-queued');
  await app.press('Pipe burst under the sink');
  await manager.mediaStore.failNextUploads(6);
  await app.page.context().setOffline(false);
  await app.waitForText(/^A photo didn’t upload/);
  await captureState('request-detail-upload-failed');
  await app.press('Retry photo 1');
  await app.press(/Turn on notifications$/);
  await app.press('Back');
  const [request] = await manager.listRecords('maintenanceRequests', { title: 'Pipe burst under the sink' });
  await expect
    .poll(() => manager.listRecords('deviceTokens', { tenantId: tenant.uid }), { timeout: 30_000 })
    .toHaveLength(1);
  await manager.sendMessage(request.id, 'On our way. Please shut the valve under the sink.');
  await app.getControl(/^Pipe burst under the sink\. Manager/).waitFor();
  await captureState('push-toast');
}

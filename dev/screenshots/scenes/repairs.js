import { expect } from '@playwright/test';
import { createPhotoFile } from '../photoFiles.js';

export async function captureRequestDetail({ app, captureState, maya, manager }) {
  await app.signIn(maya);
  await app.openTab('Requests');
  await app.pressControl('Kitchen sink is leaking');
  await app.waitForText('The plumber will call first.');
  await captureState('request-detail-scheduled', { scrollToText: 'Add to calendar' });
  await app.fillFields({ 'Message your manager': 'Thanks! The cat will be in the bedroom.' });
  await app.pressControl('Send message');
  await app.waitForText(/· Sent$/);
  await manager.markThreadRead(maya.sinkId);
  await app.waitForText(/· Seen$/);
  await captureState('request-detail-thread', { scrollToText: /· Seen$/ });
  await app.pressControl('Open photo 2 of 2');
  await app.page.getByAltText('Photo 2 of 2').waitFor();
  await captureState('photo-viewer');
  await app.pressControl('Back');
  await app.page.context().setOffline(true);
  await app.fillFields({ 'Message your manager': 'The bucket is half full now.' });
  await app.pressControl('Send message');
  await captureState('request-detail-queued-message', { scrollToText: /^Not sent yet ·/ });
  await app.page.context().setOffline(false);
  await app.pressControl('Back');
  await app.pressControl('Bedroom radiator is cold');
  await captureState('request-detail-reported');
  await app.pressControl('Cancel request');
  await captureState('request-cancel-dialog');
  await app.pressControl('Keep it');
  await app.pressControl('Back');
  await app.pressControl(/^Closed/);
  await captureState('requests-closed');
  await app.pressControl('Mailbox key sticks');
  await app.waitForText(/· Cancelled$/);
  await captureState('request-detail-cancelled');
  await app.pressControl('Back');
  await app.pressControl('Hall light flickers');
  await app.waitForText(/· Resolved$/);
  await captureState('request-detail-resolved');
  await app.pressControl('Still not fixed');
  await captureState('new-request-follow-up');
}

export async function captureNewRequest({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  await app.signIn(tenant);
  await app.pressControl('New request');
  await captureState('new-request-empty');
  await app.pressControl('Send request');
  await app.pressControl('Choose what needs fixing.');
  await captureState('new-request-errors');
  await app.pressControl('Plumbing');
  await app.fillFields({
    Title: 'Pipe burst under the sink',
    Description: 'Water is pooling in the cabinet and spreading to the floor.',
  });
  await app.pressControl('Add photos');
  await captureState('attachment-sheet');
  await app.chooseFiles(
    'Choose from library',
    await Promise.all(['sinkPipe', 'wetCabinet'].map(createPhotoFile)),
  );
  await app.waitForText('Photos · 2 of 6');
  await app.pressControl('Urgent');
  await captureState('new-request-filled', { scrollToText: 'Photos · 2 of 6' });
  await app.page.context().setOffline(true);
  await app.pressControl('Send request');
  await app.waitForText('Not sent yet');
  await captureState('request-detail-queued-urgent');
  await app.pressControl('Back');
  await app.openTab('Requests');
  await captureState('requests-queued');
  await app.pressControl('Pipe burst under the sink');
  await manager.mediaStore.failNextUploads(6);
  await app.page.context().setOffline(false);
  await app.waitForText(/^A photo didn’t upload/);
  await captureState('request-detail-upload-failed');
  await app.pressControl('Retry photo 1');
  await app.pressControl(/Turn on notifications$/);
  await app.pressControl('Back');
  const [request] = await manager.listRecords('maintenanceRequests', { title: 'Pipe burst under the sink' });
  await expect
    .poll(() => manager.listRecords('deviceTokens', { tenantId: tenant.uid }), { timeout: 30_000 })
    .toHaveLength(1);
  await manager.sendMessage(request.id, 'On our way. Please shut the valve under the sink.');
  await app.getControl(/^Pipe burst under the sink\. Manager/).waitFor();
  await captureState('push-toast');
}

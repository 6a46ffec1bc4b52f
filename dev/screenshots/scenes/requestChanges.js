const DAY_MS = 24 * 60 * 60_000;

export async function captureRequestChanges({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  const requestId = await manager.addRequest(tenant, { preferredTime: 'Mornings are best' });
  await app.signIn(tenant);
  await app.openTab('Requests');
  await app.pressControl('Kitchen sink is leaking');
  await captureState('status-card-reported', { scrollToText: 'Cancel request' });
  await manager.advanceRequest(requestId, 'scheduled', Date.now() + 3 * DAY_MS);
  await app.waitForText('Skipped');
  await captureState('status-card-skipped-stage', { scrollToText: 'Skipped' });
  await app.pressControl('Edit request');
  await app.pressControl('Urgent');
  await captureState('edit-request');
  await app.pressControl('Save changes');
  await app.pressControl('Can’t make it');
  await app.fillFields({ 'Times that suit you': 'Thursday after 3, or any time on Friday' });
  await manager.advanceRequest(requestId, 'scheduled', Date.now() + 4 * DAY_MS);
  await app.waitForText(/^Your manager moved the visit/);
  await captureState('decline-visit-moved');
  await app.pressControl(/I can’t make that either$/);
  await app.pressControl('Send to manager');
  await app.waitForText('You asked for a new time');
  await captureState('status-card-declined', { scrollToText: /^Times that suit you:/ });
}

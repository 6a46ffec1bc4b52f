export async function captureRefusedItems({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  const requestId = await manager.addRequest(tenant);
  await app.signIn(tenant);
  await app.openTab('Requests');
  await app.pressControl('Kitchen sink is leaking');
  await app.waitForText(/^No replies yet/);
  await app.page.context().setOffline(true);
  await app.fillFields({ 'Message your manager': 'The bucket is half full, so I turned the water off.' });
  await app.pressControl('Send message');
  await app.pressControl('Discard this message');
  await captureState('outbox-discard-dialog');
  await app.pressControl('Keep it');
  await app.pressControl('Back');
  await manager.deleteRecord(`maintenanceRequests/${requestId}`);
  await app.page.context().setOffline(false);
  await app.waitForText('The request that this belongs to was removed');
  await captureState('outbox-refused');
}

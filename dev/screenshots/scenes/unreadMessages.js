const UNREAD_MESSAGE_COUNT = 12;

export async function captureUnreadMessages({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  const requestId = await manager.addRequest(tenant);
  await manager.sendMessage(requestId, 'Leave the water off until the plumber comes.');
  await app.signIn(tenant);
  await app.pressControl('Kitchen sink is leaking');
  await app.waitForText('1 new');
  await captureState('thread-unread-divider', { scrollToText: '1 new' });
  await app.pressControl('Back');

  for (let index = 1; index <= UNREAD_MESSAGE_COUNT; index += 1) {
    await manager.sendMessage(requestId, `The plumber is now ${index} stops away from your building.`);
  }
  await app.pressControl('Kitchen sink is leaking');
  await app.waitForText(/^\d+ new messages$/);
  await captureState('thread-unseen-messages');
}

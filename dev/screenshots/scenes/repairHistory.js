import { seedRepair } from '../../seed/repairHistory.js';
import { printSharedRecord } from '../printing.js';

const MEDIA_REQUESTS = /fakeProviders\/media/;

async function seedRepairChain(manager, tenant) {
  const originalId = await seedRepair(manager, tenant, {
    daysAgo: 40,
    photoNames: ['sinkPipe', 'wetCabinet'],
    events: [['acknowledged'], ['manager', 'We replaced the washer.'], ['resolved']],
  });
  const followUp = { title: 'Still not fixed: Kitchen sink is leaking', previousRequestId: originalId };
  await seedRepair(manager, tenant, { ...followUp, daysAgo: 21, events: [['cancelled']] });
  await seedRepair(manager, tenant, {
    ...followUp,
    daysAgo: 4,
    description: 'It drips again, and the cabinet floor has started to swell.',
    photoNames: ['wetCabinet'],
    events: [['acknowledged']],
  });
}

export async function captureRepairHistory(scene) {
  const { app, captureState, manager } = scene;
  const tenant = await manager.createTenant();
  await seedRepairChain(manager, tenant);
  await app.page.route(MEDIA_REQUESTS, (route) => route.abort());
  await app.signIn(tenant);
  await app.pressControl('Still not fixed: Kitchen sink is leaking');
  await app.pressControl(/^Original request, /);
  await app.getControl(/^Follow-up 2, /).waitFor();
  await captureState('repair-history', { scrollToText: 'Follow-up 2' });
  await app.pressControl('Share repair record');
  await app.waitForText('3 photos didn’t download');
  await captureState('repair-record-missing-photos');
  await app.page.unroute(MEDIA_REQUESTS);
  await printSharedRecord(scene, 'Try again', 'repair-chain-record');
}

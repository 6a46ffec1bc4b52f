import { addDays } from 'date-fns/addDays';
import { REPORT_LIMITS } from '../../../functions/domain/conditionReports.js';
import { seedLargeReport } from '../../seed/largeReports.js';
import { CLOSED_REPAIRS, seedRepair } from '../../seed/repairHistory.js';
import { printSharedRecord } from '../printing.js';

const EXPORT_TIMEOUT_MS = 180_000;

async function openLeaseWithReports({ app, manager }, photoCount) {
  const tenant = await manager.createTenant();
  const now = manager.getCurrentTime();
  await Promise.all([
    seedLargeReport(manager, tenant, { kind: 'move_in', photoCount, createdAt: addDays(now, -364) }),
    seedLargeReport(manager, tenant, { kind: 'move_out', photoCount, createdAt: now }),
    ...CLOSED_REPAIRS.map((repair) => seedRepair(manager, tenant, repair)),
  ]);
  await app.signIn(tenant);
  await app.pressControl('Your lease');
}

export async function captureSentReports(scene) {
  const { app, captureState } = scene;
  await openLeaseWithReports(scene, 20);
  await app.pressControl(/^Move-out report, Sent/);
  await app.page.locator('img').nth(3).waitFor();
  await captureState('sent-report');
  await printSharedRecord(scene, 'Share as PDF', 'move-out-report');
  await app.pressControl('Back');
  await app.pressControl('Compare');
  await app.page.locator('img').nth(3).waitFor();
  await captureState('comparison');
  await app.pressControl('Keys');
  await app.getControl(/^Shower drains slowly/).waitFor();
  await captureState('comparison-keys');
}

export async function printFullComparison(scene) {
  await openLeaseWithReports(scene, REPORT_LIMITS.photoCount);
  await scene.app.pressControl('Compare');
  scene.app.page.setDefaultTimeout(EXPORT_TIMEOUT_MS);
  await printSharedRecord(scene, 'Share as PDF', 'full-comparison');
}

import { seedConditionReport } from '../../seed/conditionReports.js';

export async function captureReportPrompts({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  await app.signIn(tenant);
  await app.waitForText('Just moved in?');
  await captureState('home-move-in-suggestion', { scrollToText: 'Just moved in?' });
  for (const kind of ['move_in', 'move_out']) {
    await seedConditionReport(manager, tenant, { kind, createdAt: manager.getCurrentTime() });
  }
  await app.openTab('Account');
  await app.pressControl('Delete account');
  await app.waitForText('Save your comparison first');
  await captureState('delete-account-reports', { scrollToText: 'Save your move-out report first' });
}

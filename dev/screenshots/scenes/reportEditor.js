import { createPhotoFile } from '../photoFiles.js';

export async function captureReportEditor({ app, captureState, manager }) {
  await app.signIn(await manager.createTenant());
  await app.openTab('Documents');
  await app.pressControl('Your lease');
  await app.pressControl('Move-in report');
  await app.pressControl('Living room');
  await app.pressControl('Mark all as good');
  await app.pressControl('Done');
  await app.pressControl('Kitchen');
  await app.page.getByRole('radio', { name: 'Damaged' }).first().click();
  await app.fillFields({ 'Note for Walls and ceiling': 'Water stain under the window' });
  await app.pressControl('Add photos of Walls and ceiling');
  await app.chooseFiles(
    'Choose from library',
    await Promise.all(['sinkPipe', 'wetCabinet'].map(createPhotoFile)),
  );
  await app.page.getByLabel('Remove photo 2 of Walls and ceiling').waitFor();
  await captureState('report-room');
  await app.pressControl('Mark the rest as good');
  await app.pressControl('Done');
  await captureState('report-editor');
  await app.pressControl('Meters and keys');
  await app.fillFields({ 'Reading for Electricity': '48211' });
  await captureState('report-meters');
  await app.pressControl('Done');
  await app.pressControl('Review and send');
  await captureState('report-review');
  await app.page.context().setOffline(true);
  await app.pressControl('Send report');
  await app.waitForText('Sends when you’re online');
  await captureState('report-queued');
  await app.page.context().setOffline(false);
  await app.waitForText('Report sent');
  await captureState('report-sent');
  await app.pressControl('Back');
  await app.pressControl('Move-out report');
  await app.pressControl('Kitchen');
  await captureState('report-move-out-room');
}

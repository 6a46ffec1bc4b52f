import { createPolicyPdf } from '../../seed/pdfs.js';
import { drawPhoto } from '../../seed/photos.js';
import { printSharedRecord } from '../printing.js';

export async function captureDocuments(scene) {
  const { app, captureState, maya } = scene;
  await app.signIn(maya);
  await app.pressControl('Kitchen sink is leaking');
  await printSharedRecord(scene, 'Share repair record', 'repair-record');
  await app.pressControl('Back');
  await app.openTab('Documents');
  for (const [name, controlName] of [
    ['receipt', /Receipt · .*\$1,235\.10/],
    ['receipt-returned', /Returned$/],
  ]) {
    await app.pressControl(controlName);
    await app.page.frameLocator('iframe').getByText('Payment receipt').waitFor();
    await captureState(`viewer-${name}`);
    await printSharedRecord(scene, 'Share', name);
    await app.pressControl('Back');
  }
  await app.fillFields({ 'Search documents': 'parking permit' });
  await app.waitForText('No matches');
  await captureState('documents-no-matches');
  await app.fillFields({ 'Search documents': 'lease' });
  await app.pressControl('Lease agreement');
  await app.waitForText('Page 1 of 3');
  await app.page.frameLocator('iframe').locator('canvas').first().waitFor();
  await captureState('viewer-pdf');
}

export async function captureViewerProblems({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  await manager.shareDocument(tenant, { title: 'Move-in photo', bytes: await drawPhoto('radiator') });
  await manager.shareDocument(tenant, { title: 'House rules', bytes: Buffer.from('%PDF-1.7 truncated') });
  await manager.shareDocument(tenant, { title: 'Parking plan', bytes: await createPolicyPdf() });
  await app.signIn(tenant);
  await app.openTab('Documents');
  await app.pressControl('Move-in photo');
  await app.page.getByAltText('Move-in photo').waitFor();
  await captureState('viewer-image');
  await app.pressControl('Back');
  await app.pressControl('House rules');
  await app.waitForText('This file is damaged');
  await captureState('viewer-damaged');
  await app.pressControl('Back');
  await app.page.route('**/fakeProviders/media*', () => {});
  await app.pressControl('Parking plan');
  await captureState('viewer-downloading');
  await app.page.reload();
  await app.openTab('Documents');
  await app.page.unrouteAll();
  await app.page.context().setOffline(true);
  await app.pressControl('Parking plan');
  await app.waitForText("You're offline");
  await captureState('viewer-offline');
}

export async function captureInsurance({ app, captureState, manager }) {
  await app.signIn(await manager.createTenant());
  await app.pressControl('Renters insurance');
  await captureState('insurance-empty');
  await app.pressControl('Add policy');
  await app.pressControl('Save policy');
  await app.waitForText('Enter the policy number.');
  await captureState('policy-form-errors');
  await app.pressControl('Add a PDF or photo');
  await app.chooseFiles('Upload a PDF', {
    name: 'policy.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('text'),
  });
  await app.waitForText(/^That file isn’t a PDF/);
  await captureState('policy-file-refused');
  await app.chooseFiles('Upload a PDF', {
    name: 'Harbor policy.pdf',
    mimeType: 'application/pdf',
    buffer: await createPolicyPdf(),
  });
  await app.waitForText('Harbor policy.pdf');
  await app.fillFields({ Insurer: 'Harbor Mutual', 'Policy number': 'HM-204817' });
  for (const label of ['Start date', 'Expiry date']) {
    await app.pressControl(label);
    await app.pressControl('Use this date');
  }
  await captureState('policy-form-filled');
  await app.pressControl('Save policy');
  await app.pressControl('Policy saved');
  await captureState('insurance-active');
}

import { join } from 'node:path';
import { createPolicyPdf } from '../../seed/pdfs.js';
import { drawPhoto } from '../../seed/photos.js';

/** Prints the page that a Share button produces, as the phone does with expo-print. */
async function printSharedRecord({ app, outputDirectory }, controlName, name) {
  const { bytes } = await app.readSharedFile(controlName);
  const page = await app.page.context().newPage();
  await page.setContent(bytes.toString());
  await page.pdf({ path: join(outputDirectory, `${name}.pdf`), format: 'Letter' });
  await page.close();
}

export async function captureDocuments(scene) {
  const { app, capture, maya } = scene;
  await app.signIn(maya);
  await app.press('Kitchen sink is leaking');
  await printSharedRecord(scene, 'Share repair record', 'repair-record');
  await app.press('Back');
  await app.openTab('Documents');
  await app.press('Rent statement');
  await capture('rent-statement');
  await printSharedRecord(scene, 'Share as PDF', 'rent-statement');
  await app.press('Back');
  for (const [name, controlName] of [
    ['receipt', /Receipt · .*\$1,235\.10/],
    ['receipt-returned', /Returned$/],
  ]) {
    await app.press(controlName);
    await app.page.frameLocator('iframe').getByText('Payment receipt').waitFor();
    await capture(`viewer-${name}`);
    await printSharedRecord(scene, 'Share', name);
    await app.press('Back');
  }
  await app.fill({ 'Search documents': 'parking permit' });
  await app.waitForText('No matches');
  await capture('documents-no-matches');
  await app.fill({ 'Search documents': 'lease' });
  await app.press('Lease agreement');
  await app.waitForText('Page 1 of 3');
  await app.page.frameLocator('iframe').locator('canvas').first().waitFor();
  await capture('viewer-pdf');
}

export async function captureViewerProblems({ app, capture, manager }) {
  const tenant = await manager.createTenant();
  await manager.shareDocument(tenant, { title: 'Move-in photo', bytes: await drawPhoto('radiator') });
  await manager.shareDocument(tenant, { title: 'House rules', bytes: Buffer.from('%PDF-1.7 truncated') });
  await manager.shareDocument(tenant, { title: 'Parking plan', bytes: Buffer.from('spreadsheet') });
  await app.signIn(tenant);
  await app.openTab('Documents');
  await app.press('Move-in photo');
  await app.page.getByAltText('Move-in photo').waitFor();
  await capture('viewer-image');
  await app.press('Back');
  await app.press('House rules');
  await app.waitForText('This file is damaged');
  await capture('viewer-damaged');
  await app.press('Back');
  await app.page.route('**/fakeProviders/media*', () => {});
  await app.press('Parking plan');
  await capture('viewer-downloading');
  await app.page.reload();
  await app.openTab('Documents');
  await app.page.unrouteAll();
  await app.page.context().setOffline(true);
  await app.press('Parking plan');
  await app.waitForText("You're offline");
  await capture('viewer-offline');
}

export async function captureInsurance({ app, capture, manager }) {
  await app.signIn(await manager.createTenant());
  await app.press('Renters insurance');
  await capture('insurance-empty');
  await app.press('Add policy');
  await app.press('Save policy');
  await app.waitForText('Enter the policy number.');
  await capture('policy-form-errors');
  await app.press('Add a PDF or photo');
  await app.chooseFiles('Upload a PDF', {
    name: 'policy.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('text'),
  });
  await app.waitForText(/^That file isn’t a PDF/);
  await capture('policy-file-refused');
  await app.chooseFiles('Upload a PDF', {
    name: 'Harbor policy.pdf',
    mimeType: 'application/pdf',
    buffer: await createPolicyPdf(),
  });
  await app.waitForText('Harbor policy.pdf');
  await app.fill({ Insurer: 'Harbor Mutual', 'Policy number': 'HM-204817' });
  for (const label of ['Start date', 'Expiry date']) {
    await app.press(label);
    await app.press('Use this date');
  }
  await capture('policy-form-filled');
  await app.press('Save policy');
  await app.press('Policy saved');
  await capture('insurance-active');
}

import { readEncryptedPdf, ENCRYPTED_PDF_PASSWORD } from '../../../tests/fixtures/encryptedPdf/index.js';
import { seedPolicy } from '../../seed/policy.js';

export async function captureRenewal({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  await seedPolicy(manager, tenant, { daysLeft: -340, policyNumber: 'HM-100233' });
  await seedPolicy(manager, tenant, { daysLeft: 25 });
  await app.signIn(tenant);
  await app.pressControl('Renters insurance');
  await app.waitForText('25 days left');
  await captureState('insurance-expiring');
  await app.pressControl('Edit details');
  await captureState('policy-edit');
  await app.pressControl('Back');
  await seedPolicy(manager, tenant, { daysLeft: 400, policyNumber: 'HM-310552' });
  await app.waitForText(/^There’s a gap in your cover/);
  await captureState('insurance-gap');
  await seedPolicy(manager, tenant, { daysLeft: 390, policyNumber: 'HM-310553' });
  await app.waitForText(/^Your renewal takes over/);
  await captureState('insurance-renewed');
  await manager.updateRecord(`tenancies/${tenant.tenancyId}`, { status: 'ended' });
  await app.waitForText(/^This tenancy has ended, so we no longer/);
  await captureState('insurance-ended-home');
  await app.pressControl('Back');
  await app.openTab('Documents');
  await app.pressControl(/HM-310552/);
  await app.waitForText('Page 1 of 1');
  await captureState('viewer-archived-policy');
}

export async function capturePdfPassword({ app, captureState, manager }) {
  const tenant = await manager.createTenant();
  await manager.shareDocument(tenant, { title: 'Lease addendum', bytes: readEncryptedPdf('AES-256') });
  await app.signIn(tenant);
  await app.openTab('Documents');
  await app.pressControl('Lease addendum');
  await app.fillFields({ 'PDF password': 'incorrect' });
  await app.pressControl('Open PDF');
  await app.waitForText(/^That password isn’t right/);
  await captureState('viewer-password');
  await app.fillFields({ 'PDF password': ENCRYPTED_PDF_PASSWORD });
  await app.pressControl('Open PDF');
  await app.waitForText('Page 1 of 1');
}

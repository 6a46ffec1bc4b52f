import { screen } from '@testing-library/react-native';
import { formatInviteLink } from '../../functions/domain/inviteCode';
import { expectText, fillFields, findControl, pressControl, waitUntil } from '../support/app/controls';
import { openHome } from '../support/app/flows';
import { launchApp } from '../support/app/lifecycle';
import { manager } from '../support/app/manager';
import { addCacheFile, holdRequests, phone } from '../support/app/phone';

async function openInviteScreen() {
  launchApp();
  await pressControl('Join with an invite');
}

async function submitInviteText(text) {
  await fillFields({ 'Invite code': text });
  await pressControl('Continue');
}

async function chooseScreenshot(fileContent) {
  phone.pickerResult = { assets: [{ uri: addCacheFile(fileContent) }] };
  await pressControl('Choose a screenshot');
}

test.each([
  (code) =>
    `Hi! Get the app at https://short.example/3XK7M2QA by 2027-02-15. Your code is ${code}. Call (555) 010-0142.`,
  (code) => `Gate code: A2B3C4D5. Join Porchlight with ${code}`,
])('pasted message %# opens its invite', async (formatMessage) => {
  const { code } = await manager.createInvite();
  await openInviteScreen();
  await submitInviteText(formatMessage(code));
  await expectText('Is this your home?');
});

test('a screenshot opens its invite with the camera denied', async () => {
  const { code } = await manager.createInvite();
  phone.isCameraGranted = false;
  await openInviteScreen();
  await chooseScreenshot(
    JSON.stringify({ qrContents: ['https://example.com/menu', formatInviteLink(code)] }),
  );
  await expectText('Is this your home?');
});

test.each([
  ['no QR code', JSON.stringify({ qrContents: [] }), /couldn’t find an invite’s QR code/],
  [
    'an unrelated QR code',
    JSON.stringify({ qrContents: ['https://example.com/menu'] }),
    /couldn’t find an invite’s QR code/,
  ],
  ['corrupt data', 'corrupt', /That photo couldn’t be read/],
])('an image with %s shows the cause', async (description, fileContent, expectedMessage) => {
  await openInviteScreen();
  await chooseScreenshot(fileContent);
  await expectText(expectedMessage);
});

test('an invite to a reused tenancy is refused before the account step', async () => {
  const { code, tenancyId } = await manager.createTenant();
  await manager.updateRecord(`tenancies/${tenancyId}`, { status: 'invited', tenantId: null });
  await manager.updateRecord(`invites/${code}`, { usedAt: null, usedByTenantId: null });
  await openInviteScreen();
  await submitInviteText(code);
  await expectText(/a tenancy that someone has already joined/);
});

test('Back during validation opens no confirmation', async () => {
  const { code } = await manager.createInvite();
  const { code: usedCode } = await manager.createTenant();
  await openInviteScreen();
  const releaseRequests = holdRequests(/validateInvite/);
  await submitInviteText(code);
  await waitUntil('the request', () => phone.requestedUrls.some((url) => url.endsWith('validateInvite')));
  await pressControl('Back');
  await findControl('Join with an invite');
  releaseRequests();
  // A second, later validation provides a response to wait for.
  await pressControl('Join with an invite');
  await submitInviteText(usedCode);
  await expectText('Invite already used');
  expect(screen.queryByText('Is this your home?')).toBeNull();
});

test('the tenant’s own used code for an ended home says that it has ended', async () => {
  const tenant = await manager.createTenant();
  const endedHome = await manager.createTenant({ user: { uid: tenant.uid, email: tenant.email } });
  await manager.updateRecord(`tenancies/${endedHome.tenancyId}`, { status: 'ended' });
  await openHome(tenant);
  phone.emit('url', { url: formatInviteLink(endedHome.code) });
  await expectText(/already used this invite, and that tenancy has ended/);
  expect(screen.queryByText(/^Welcome to/)).toBeNull();
});

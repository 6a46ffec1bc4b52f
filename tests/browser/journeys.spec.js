import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { createAppDriver } from '../../dev/browser/appDriver.js';
import { createCameraArguments } from '../../dev/browser/fakeCamera.js';
import { launchBrowser, PHONE_VIEWPORT } from '../../dev/browser/launch.js';
import { TEST_CARDS } from '../../dev/fakes/testCards.js';
import { createManagerConsole } from '../../dev/manager/console.js';
import { PROFILES } from '../../dev/profiles.js';
import { createLeasePdf } from '../../dev/seed/pdfs.js';
import { drawPhoto } from '../../dev/seed/photos.js';
import { formatInviteLink } from '../../functions/domain/inviteCode.js';

const manager = createManagerConsole(PROFILES.test);

const toPhotoFile = (buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

async function openHome(page, tenant) {
  const app = createAppDriver(page);
  await page.goto('/');
  await app.signIn(tenant);
  return app;
}

/** Resolves to the request once the server has it. */
async function sendRequest(app, { tenancyId }, photos) {
  await app.pressControl('New request');
  await app.pressControl('Plumbing');
  await app.fillFields({
    Title: 'Kitchen sink is leaking',
    Description: 'Drips from the pipe whenever the tap runs.',
  });
  await app.pressControl('Add photos');
  await app.chooseFiles('Choose from library', photos.map(toPhotoFile));
  await app.waitForText(`Photos · ${photos.length} of 6`);
  await app.pressControl('Send request');
  await app.waitForText(/^No replies yet/);
  return (await manager.listRecords('maintenanceRequests', { tenancyId }))[0];
}

test('a tenant scans an invite, reports a repair, talks to the manager and pays by card', async ({
  baseURL,
}) => {
  const invite = await manager.createInvite();
  await manager.addCharge(invite);
  const browser = await launchBrowser(
    await createCameraArguments(formatInviteLink(invite.code), 'test-camera'),
  );
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT, permissions: ['camera'] });
  const app = createAppDriver(page);
  await page.goto(baseURL);

  await app.pressControl('Join with an invite');
  await app.pressControl('Yes, this is my home');
  await app.fillFields({ 'Full name': 'Alex Kim', Password: 'a long password' });
  await app.pressControl('Create account');
  await expect(app.getText('Alder Property Group')).toBeVisible();

  const request = await sendRequest(
    app,
    invite,
    await Promise.all(['sinkPipe', 'wetCabinet'].map(drawPhoto)),
  );
  await manager.sendMessage(request.id, 'Can we come tomorrow?');
  await expect(app.getText('Can we come tomorrow?')).toBeVisible();
  await app.fillFields({ 'Message your manager': 'Yes, any time.' });
  await app.pressControl('Send message');
  await expect(app.getText(/· Sent$/)).toBeVisible();
  await app.pressControl('Back');

  await app.pressControl('Pay $1,200.00');
  await app.pressControl('Add a card');
  await app.fillFields({ 'Card number': TEST_CARDS.credit, Expiry: '08/31', 'Security code': '123' });
  await app.pressControl('Save card');
  await app.pressControl('Confirm $1,235.10');
  await app.pressControl('View receipt');
  await expect(page.frameLocator('iframe').getByText('$1,235.10')).toBeVisible();
  await browser.close();
});

test('a rotated 12-megapixel photo is stored upright, resized and without its location', async ({ page }) => {
  // The left half is white. Orientation 6 turns it into the top half.
  const photo = await sharp({ create: { width: 2016, height: 3024, channels: 3, background: 'white' } })
    .extend({ right: 2016, background: 'black' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' } })
    .jpeg()
    .toBuffer();
  const tenant = await manager.createTenant();
  const { photos } = await sendRequest(await openHome(page, tenant), tenant, [photo]);

  const storedPhoto = sharp(await manager.mediaStore.read(photos[0].fileUrl));
  const { format, width, height, exif } = await storedPhoto.metadata();
  expect({ format, width, height, exif }).toEqual({
    format: 'jpeg',
    width: 1536,
    height: 2048,
    exif: undefined,
  });
  const [topRightPixel] = await storedPhoto
    .extract({ left: 1500, top: 30, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(topRightPixel).toBeGreaterThan(250);
});

test('dark marks on a transparent PNG are stored on white', async ({ page }) => {
  // The left half is black, and the right half is transparent.
  const photo = await sharp({ create: { width: 100, height: 100, channels: 4, background: 'black' } })
    .extend({ right: 100, background: '#0000' })
    .png()
    .toBuffer();
  const tenant = await manager.createTenant();
  const { photos } = await sendRequest(await openHome(page, tenant), tenant, [photo]);

  const storedPhoto = sharp(await manager.mediaStore.read(photos[0].fileUrl));
  const pixels = await storedPhoto.greyscale().raw().toBuffer();
  expect(pixels[50]).toBeLessThan(5);
  expect(pixels[150]).toBeGreaterThan(250);
});

test.describe('the viewer, with a three-page PDF', () => {
  let app;

  test.beforeEach(async ({ page }) => {
    const tenant = await manager.createTenant();
    await manager.shareDocument(tenant, { title: 'Lease', bytes: await createLeasePdf() });
    await page.route(
      (url) => !['localhost', '127.0.0.1', ''].includes(url.hostname),
      (route) => route.abort(),
    );
    app = await openHome(page, tenant);
    await app.openTab('Documents');
    await app.pressControl('Lease');
    await app.waitForText('Page 1 of 3');
  });

  test('draws the last page with the network off', async ({ page, context }) => {
    await context.setOffline(true);
    const lastPage = page.frameLocator('iframe').locator('section').last();
    await lastPage.scrollIntoViewIfNeeded();
    await expect(app.getText('Page 3 of 3')).toBeVisible();
    await expect(lastPage).toContainText('6. Insurance');
    const { channels } = await sharp(await lastPage.locator('canvas').screenshot()).stats();
    expect(channels[0].min).toBeLessThan(100);
  });

  test('cannot reach the network', async ({ page, baseURL }) => {
    const viewer = page.frameLocator('iframe').locator('main');
    await expect(viewer.evaluate((element, url) => fetch(url, { mode: 'no-cors' }), baseURL)).rejects.toThrow(
      'Failed to fetch',
    );
  });

  test('zooms in', async ({ page }) => {
    await app.pressControl('Zoom in');
    await expect
      .poll(() =>
        page
          .frameLocator('iframe')
          .locator('main')
          .evaluate((element) => element.clientWidth),
      )
      .toBe(PHONE_VIEWPORT.width * 1.5);
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { listReportPhotos } from '../../functions/domain/conditionReports';
import { AppError } from '../../functions/domain/errors';
import {
  expectNoText,
  expectText,
  fillFields,
  findControl,
  pressControl,
  queryControl,
} from '../support/app/controls';
import { openHome, submitSignIn, waitForHome } from '../support/app/flows';
import { createTestServices, launchApp, restartApp, waitForSync } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { createPickerResult, phone, setConnected, tapNotification } from '../support/app/phone';

const NOTE = 'Burn mark by the stove';

async function openLease() {
  tapNotification({ path: 'lease' });
  await expectText('Protect your deposit');
}

async function openEditor(title = 'Move-in report') {
  await openLease();
  await pressControl(title);
}

async function choosePhotos(entryName, photoCount) {
  phone.pickerResult = createPickerResult(photoCount);
  await pressControl(`Add photos of ${entryName}`);
  await pressControl('Choose from library');
  await expectNoText(`Photos of ${entryName}`);
}

/** Marks the kitchen's last item, Appliances, as damaged and the rest as good. */
async function fillKitchen({ photoCount = 0 } = {}) {
  await pressControl('Kitchen');
  await pressControl('Damaged');
  await fillFields({ 'Note for Appliances': NOTE });
  if (photoCount > 0) await choosePhotos('Appliances', photoCount);
  await pressControl('Mark the rest as good');
  await pressControl('Done');
}

async function sendReport() {
  await pressControl('Review and send');
  await pressControl('Send report');
}

async function addRoom(name) {
  await pressControl('Add a room');
  await fillFields({ Name: name });
  await pressControl('Save');
  await findControl(name);
}

describe('a move-in report', () => {
  test('with photos made offline arrives once after a restart', async () => {
    const { tenancyId } = await openHome();
    setConnected(false);
    await openEditor();
    await fillKitchen({ photoCount: 2 });
    await pressControl('Meters and keys');
    await fillFields({ 'Reading for Water': '312.5', 'Number of keys for Mailbox': '2' });
    await choosePhotos('Water', 1);
    await pressControl('Done');
    await sendReport();
    await expectText('Sends when you’re online');
    await restartApp();
    await expectText('Your landlord');
    await openLease();
    await expectText('Not sent yet · Sends when you’re online');
    setConnected(true);
    await expectText(/^Sent .* · 3 photos$/);
    const [report] = await waitForRecords('conditionReports', { tenancyId });
    const photo = { fileUrl: expect.any(String) };
    expect(report.rooms[1].items.at(-1)).toMatchObject({
      condition: 'damaged',
      note: NOTE,
      photos: [photo, photo],
    });
    expect(report.rooms[1].items[0]).toMatchObject({ condition: 'good', photos: [] });
    expect(report.meters).toMatchObject([{ name: 'Water', reading: '312.5', photos: [photo] }]);
    expect(report.keys).toMatchObject([{ name: 'Mailbox', count: 2 }]);
  });

  test('gets its photo on the same item after the app is killed behind the camera', async () => {
    await openHome();
    await openEditor();
    await pressControl('Kitchen');
    let isCameraOpen = false;
    phone.pickerResult = { then: () => (isCameraOpen = true) };
    await pressControl('Add photos of Floor');
    await pressControl('Take a photo');
    await waitFor(() => expect(isCameraOpen).toBe(true));
    phone.pendingPickerResult = createPickerResult(1);
    await restartApp();
    await findControl('Remove photo 1 of Floor');
    await pressControl('Done');
    await findControl('Kitchen, 1 photo · 0 of 8 checked');
    await findControl('Bedroom, Not started');
  });

  test('is sent only after its photo import has finished', async () => {
    const { tenancyId } = await openHome();
    await openEditor();
    await pressControl('Hall');
    await pressControl('Mark all as good');
    let resolvePicker;
    phone.pickerResult = new Promise((resolve) => (resolvePicker = resolve));
    await pressControl('Add photos of Floor');
    await pressControl('Choose from library');
    await pressControl('Close');
    await pressControl('Done');
    await sendReport();
    resolvePicker(createPickerResult(1));
    await expectText('Report sent');
    const [report] = await waitForRecords('conditionReports', { tenancyId });
    expect(listReportPhotos(report)).toHaveLength(1);
  });

  test('names an overlong note instead of sending', async () => {
    await openHome();
    await openEditor();
    await pressControl('Hall');
    await pressControl('Add a note for Floor');
    await fillFields({ 'Note for Floor': 'x'.repeat(301) });
    await expectText('Keep this to 300 characters. You have 301.');
    await pressControl('Done');
    await sendReport();
    await expectText('Shorten the note for Floor in Hall.');
    await findControl('Send report');
  });

  test('asks before it removes a room with notes', async () => {
    await openHome();
    await openEditor();
    await fillKitchen({ photoCount: 1 });
    await pressControl('Kitchen');
    await pressControl('Rename or remove this room');
    await pressControl('Remove this room');
    await expectText('Remove Kitchen?');
    await pressControl('Remove it');
    await expectText('0 of 4 rooms done');
    expect([...phone.files.keys()].filter((uri) => uri.includes('/attachments/'))).toEqual([]);
  });

  test('refuses the 151st photo and keeps the first', async () => {
    await openHome();
    await openEditor();
    await pressControl('Hall');
    await choosePhotos('Floor', 1);
    await choosePhotos('Smoke alarm', 150);
    await pressControl('Add photos of Floor');
    await expectText('A report can have up to 150 photos. Remove one first.');
    await findControl('Remove photo 1 of Floor');
    expect(queryControl('Remove photo 150 of Smoke alarm')).toBeNull();
  });

  test('is discarded from the outbox with no mention of the manager', async () => {
    await openHome();
    setConnected(false);
    await openEditor();
    await fillKitchen();
    await sendReport();
    await pressControl('Discard');
    await expectText('If it hasn’t gone yet, it will be removed and never sent.');
    await pressControl('Discard report');
    await findControl('Move-in report, Record how your home looks now');
  });

  test('counts as unsent at sign-out', async () => {
    await openHome();
    await openEditor();
    await addRoom('Garage');
    tapNotification({ path: 'account' });
    await pressControl('Sign out');
    await expectText('You have 1 unsent item');
  });

  test('keeps its text and shows the reason after a refusal', async () => {
    const tenant = await manager.createTenant();
    const services = createTestServices();
    const callFunction = (name, input) =>
      name === 'createConditionReport'
        ? Promise.reject(new AppError('forbidden', 'Refused'))
        : services.callFunction(name, input);
    launchApp({ ...services, callFunction });
    await submitSignIn(tenant);
    await waitForHome();
    await openEditor();
    await fillKitchen();
    await sendReport();
    await expectText('Porchlight couldn’t accept this');
    tapNotification({ path: 'requests' });
    await findControl('Copy text');
    expect(screen.getByText(/Kitchen, Appliances: Damaged · Burn mark/)).toBeOnTheScreen();
  });
});

describe('a move-out report', () => {
  test('starts from the rooms of a queued move-in report', async () => {
    await openHome();
    setConnected(false);
    await openEditor();
    await addRoom('Garage');
    await fillKitchen();
    await sendReport();
    await expectText('Sends when you’re online');
    await openEditor('Move-out report');
    await findControl('Garage, Not started');
    await pressControl('Kitchen');
    await expectText(`At move-in: Damaged · ${NOTE}`);
  });

  test('keeps the move-in report’s ids after the tenancy has ended', async () => {
    const tenant = await manager.createTenant();
    await manager.addConditionReport(tenant);
    await openHome(tenant);
    await manager.updateRecord(`tenancies/${tenant.tenancyId}`, { status: 'ended' });
    await openEditor('Move-out report');
    await pressControl('Kitchen');
    await pressControl('Worn');
    await pressControl('Done');
    await waitForSync();
    await sendReport();
    await expectText('Report sent');
    const [report] = await waitForRecords('conditionReports', {
      tenancyId: tenant.tenancyId,
      kind: 'move_out',
    });
    expect(report.rooms).toMatchObject([{ id: 'kitchen', items: [{ id: 'walls', condition: 'worn' }] }]);
    await pressControl('Back');
    await findControl('Compare');
  });

  test('can be made again after one was sent', async () => {
    await openHome();
    await openEditor('Move-out report');
    await fillKitchen();
    await sendReport();
    await expectText('Report sent');
    await pressControl('Back');
    await pressControl('Make another move-out report');
    await pressControl('Hall');
    await pressControl('Mark all as good');
    await pressControl('Done');
    await sendReport();
    await expectText('Report sent');
    await pressControl('Back');
    await waitFor(() => expect(screen.getAllByText(/^Sent /)).toHaveLength(2));
  });

  test('shows no rooms offline while the move-in report is not on the phone', async () => {
    const tenant = await manager.createTenant();
    await manager.addConditionReport(tenant);
    const services = createTestServices();
    const watchQuery = (query, listener) =>
      query.key.includes('conditionReports') ? () => {} : services.database.watchQuery(query, listener);
    launchApp({ ...services, database: { ...services.database, watchQuery } });
    await submitSignIn(tenant);
    await expectText('Your landlord');
    setConnected(false);
    await openEditor('Move-out report');
    await findControl('Start from the standard rooms');
    expect(queryControl('Kitchen')).toBeNull();
  });

  test('refuses the 31st room', async () => {
    const tenant = await manager.createTenant();
    const rooms = Array.from({ length: 30 }, (_, index) => ({
      id: `room-${index}`,
      name: `Room ${index}`,
      items: [],
    }));
    await manager.addConditionReport(tenant, { rooms });
    await openHome(tenant);
    await openEditor('Move-out report');
    await pressControl('Add a room');
    await expectText('A report can have up to 30 rooms. Remove one first.', '0 of 30 rooms done');
  });
});

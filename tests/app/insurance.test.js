import { randomUUID } from 'node:crypto';
import { fireEvent } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { addCalendarDays, formatFullDate, toCalendarDate } from '../../functions/domain/calendarDate';
import { getInsurancePath } from '../../functions/domain/media';
import {
  expectNoText,
  expectText,
  fillFields,
  findControl,
  findNativeView,
  pressControl,
  queryControl,
  waitUntil,
} from '../support/app/controls';
import { openHome } from '../support/app/flows';
import { manager } from '../support/app/manager';
import { holdRequests, phone } from '../support/app/phone';
import { chooseDate, fillPolicy } from '../support/app/policyFlows';
import { PDF_BYTES } from '../support/files';

const getDateAfter = (dayCount) => addCalendarDays(toCalendarDate(new Date()), dayCount);
const countUploads = () => phone.requestedUrls.filter((url) => /uploadMedia/.test(url)).length;
const countLocalPdfs = () =>
  [...phone.files].filter(([uri, bytes]) => uri.includes('/users/') && bytes.equals(PDF_BYTES)).length;

async function addPolicy(tenant, { policyNumber = 'HM-1', startOffsetDays = -100, daysLeft = 25 } = {}) {
  const uploadId = randomUUID();
  await manager.mediaStore.upload({ bytes: PDF_BYTES }, getInsurancePath(tenant.uid, uploadId));
  await manager.callFunction(tenant, 'saveInsurancePolicy', {
    tenancyId: tenant.tenancyId,
    uploadId,
    insurer: 'Harbor Mutual',
    policyNumber,
    startDate: getDateAfter(startOffsetDays),
    expiryDate: getDateAfter(daysLeft),
  });
}

async function openHomeWithPolicies(...policies) {
  const tenant = await manager.createTenant();
  for (const policy of policies) await addPolicy(tenant, policy);
  return openHome(tenant);
}

const endTenancy = ({ tenancyId }) => manager.updateRecord(`tenancies/${tenancyId}`, { status: 'ended' });

describe('editing', () => {
  let tenant;

  beforeEach(async () => {
    tenant = await openHomeWithPolicies({});
    await pressControl('Renters insurance');
    await pressControl('Edit details');
    await fillFields({ 'Policy number': 'HM-7' });
  });

  test('a corrected number needs no upload and makes no duplicate', async () => {
    await pressControl('Save changes');
    await expectText('Changes saved', 'HM-7');
    expect(countUploads()).toBe(0);
    expect(await manager.listRecords('documents', { tenancyId: tenant.tenancyId })).toHaveLength(1);
  });

  test('an edit of a policy that another phone replaced names the cause', async () => {
    await addPolicy(tenant, { policyNumber: 'HM-2' });
    await pressControl('Save changes');
    await expectText(/^This policy has since been replaced or removed/);
  });
});

describe('renewal', () => {
  test('one added 25 days early shows continuous cover on Home', async () => {
    await openHomeWithPolicies({});
    await fillPolicy({ buttonLabel: 'Add renewal', startOffsetDays: 26, daysLeft: 390 });
    await pressControl('Save policy');
    await expectText('Your renewal', 'HM-1');
    await pressControl('Back');
    await expectText('Renewed', `Covered until ${formatFullDate(getDateAfter(390))}`);
  });

  test('a gap shows on Home', async () => {
    await openHomeWithPolicies({}, { startOffsetDays: 30, daysLeft: 390 });
    await expectText('Gap in cover', /^No cover from/);
  });

  test('one that has started is current before the job runs', async () => {
    const { tenancyId } = await openHomeWithPolicies(
      {},
      { policyNumber: 'HM-2', startOffsetDays: 26, daysLeft: 390 },
    );
    const path = `insurancePolicies/${tenancyId}`;
    const { renewal } = await manager.readRecord(path);
    await manager.updateRecord(path, { renewal: { ...renewal, startDate: getDateAfter(-1) } });
    await expectText('Active');
    await pressControl('Documents');
    expect(await findControl(/^Harbor Mutual policy HM-1.*Replaced/)).toBeOnTheScreen();
  });

  test('removing it keeps the policy in force', async () => {
    await openHomeWithPolicies({}, { policyNumber: 'HM-2', startOffsetDays: 26, daysLeft: 390 });
    await pressControl('Renters insurance');
    await pressControl('Remove renewal');
    await pressControl('Yes, remove it');
    await expectNoText('HM-2');
    await expectText('HM-1', 'Renewal removed');
  });
});

describe('saving', () => {
  test('an expired policy is saved only after confirmation', async () => {
    await openHome();
    await fillPolicy({ daysLeft: -10 });
    await pressControl('Save policy');
    await pressControl('Check the dates');
    expect(countUploads()).toBe(0);
    await pressControl('Save policy');
    await pressControl('Save anyway');
    await expectText('Expired');
  });

  test('a corrected start date clears the date error', async () => {
    await openHome();
    await fillPolicy({ startOffsetDays: 300 });
    await pressControl('Save policy');
    await expectText('Choose an expiry date after the start date.');
    await chooseDate('Start date', addDays(new Date(), -10));
    await expectNoText('Choose an expiry date after the start date.');
  });

  describe('when the response is lost', () => {
    /** The first call, which finds no file, gets its response. The call after the upload does not. */
    async function saveWithLostResponse() {
      const releaseUpload = holdRequests(/uploadMedia/);
      await pressControl('Save policy');
      await waitUntil('the upload', countUploads);
      phone.lostResponses = /saveInsurancePolicy/;
      releaseUpload();
    }

    beforeEach(async () => {
      await openHome();
      await fillPolicy();
    });

    test('the stored result is shown', async () => {
      await saveWithLostResponse();
      await expectText('Policy saved', 'Active');
    });

    test('an unverifiable result says so, and saving again does not upload', async () => {
      phone.blockedRequests = /runQuery/;
      await saveWithLostResponse();
      await expectText(/^We couldn’t confirm that this went through/);
      phone.lostResponses = null;
      await pressControl('Save policy');
      await expectText('Policy saved');
      expect(countUploads()).toBe(1);
    });
  });
});

describe('an ended home', () => {
  test('promises no reminders and offers no edit', async () => {
    const tenant = await openHomeWithPolicies({});
    await pressControl('Renters insurance');
    await endTenancy(tenant);
    await expectText(/^This tenancy has ended, so we no longer send/);
    expect(['Edit details', 'Add renewal', 'Replace policy'].filter(queryControl)).toEqual([]);
  });

  test('with no policy does not ask for one', async () => {
    const tenant = await openHome();
    await pressControl('Renters insurance');
    await endTenancy(tenant);
    await expectText('This tenancy has ended, so a policy can’t be added to it.');
  });
});

test('a deleted archived file leaves the server and the phone', async () => {
  const { tenancyId } = await openHomeWithPolicies({}, { policyNumber: 'HM-2' });
  const [{ fileUrl }] = await manager.listRecords('documents', { tenancyId, isArchived: true });
  await pressControl('Documents');
  await pressControl(/^Harbor Mutual policy HM-1.*Replaced/);
  await findControl('Share');
  expect(countLocalPdfs()).toBe(1);
  await pressControl('Delete file');
  await pressControl('Yes, delete it');
  await expectText('File deleted');
  await waitUntil('the download to be removed', () => countLocalPdfs() === 0);
  expect(await manager.mediaStore.read(fileUrl)).toBeNull();
});

test('a password-protected PDF asks for its password until it opens', async () => {
  const sendFromViewer = async (message) =>
    fireEvent(await findNativeView('WebView'), 'message', { nativeEvent: { data: JSON.stringify(message) } });
  await manager.shareDocument(await openHome(), { title: 'House rules', bytes: PDF_BYTES });
  await pressControl('Documents');
  await pressControl('House rules');
  await findControl('Share');
  await sendFromViewer({ type: 'password-required', isIncorrect: false });
  await fillFields({ 'PDF password': ' Harbor 4B' });
  await pressControl('Open PDF');
  expect(phone.webViewMessages).toEqual([{ type: 'password', password: ' Harbor 4B' }]);
  await sendFromViewer({ type: 'password-required', isIncorrect: true });
  await expectText(/^That password isn’t right/);
  await sendFromViewer({ type: 'position', pageNumber: 1, pageCount: 1 });
  await expectNoText('This PDF is password-protected');
});

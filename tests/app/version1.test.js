import { expectText, findControl, findNativeView, pressControl } from '../support/app/controls';
import { waitForHome } from '../support/app/flows';
import { createTestServices, launchApp } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { phone } from '../support/app/phone';
import { loadVersion1Phone } from '../support/app/version1Phone';

// Each test is the first launch after an update from format version 1. See tests/fixtures/version1/README.md.

const UPDATE_TIME = Date.parse('2027-01-11T15:00Z');
const PAY_TAB = /^Pay(,|$)/;

let tenant;

beforeEach(async () => {
  tenant = await loadVersion1Phone();
  const services = createTestServices();
  launchApp({ ...services, getCurrentTime: () => UPDATE_TIME });
  await waitForHome();
});

const waitForRequest = async (title) =>
  (await waitForRecords('maintenanceRequests', { tenancyId: tenant.tenancyId, title }))[0];

const countStoredFiles = async (files) =>
  (await Promise.all(files.map(({ fileUrl }) => manager.mediaStore.read(fileUrl)))).filter(Boolean).length;

async function openScheduledRequest() {
  await pressControl('Requests');
  await pressControl('Kitchen sink is leaking');
}

async function openPolicyForm() {
  await pressControl('Renters insurance');
  await pressControl('Replace policy');
}

describe('drafts', () => {
  test('the request draft opens with its text and photo', async () => {
    await pressControl('New request');
    await expectText('Photos · 1 of 6');
    expect(await findControl('Title')).toHaveDisplayValue('Shower drains slowly');
    expect(await findControl('Description')).toHaveDisplayValue('Drips from the pipe whenever the tap runs.');
  });

  test('sending the request draft uploads its photo', async () => {
    await pressControl('New request');
    await pressControl('Send request');
    expect(await countStoredFiles((await waitForRequest('Shower drains slowly')).photos)).toBe(1);
  });

  test('the message draft opens with its text', async () => {
    await openScheduledRequest();
    expect(await findControl('Message your manager')).toHaveDisplayValue('Could they come after lunch');
  });

  test('the policy draft opens with its fields and file', async () => {
    await openPolicyForm();
    await expectText('renewal.pdf', 'Jul 1, 2027', 'Jun 30, 2028');
    expect(await findControl('Insurer')).toHaveDisplayValue('Lakeside Insurance');
    expect(await findControl('Policy number')).toHaveDisplayValue('LS-3003');
  });

  test('saving the policy draft uploads its file', async () => {
    await openPolicyForm();
    await pressControl('Save policy');
    const [{ fileUrl }] = await waitForRecords('documents', {
      tenancyId: tenant.tenancyId,
      title: 'Lakeside Insurance policy LS-3003',
    });
    expect(String(await manager.mediaStore.read(fileUrl))).toContain('LS-3003');
  });
});

describe('outbox', () => {
  test('the queued request arrives once with both photos', async () => {
    const { id, photos } = await waitForRequest('Bathroom tap drips');
    expect(id).toBe(tenant.queuedRequestId);
    expect(await countStoredFiles(photos)).toBe(2);
  });

  test('the queued message follows its request', async () => {
    const messagesPath = `maintenanceRequests/${tenant.queuedRequestId}/messages`;
    expect(await waitForRecords(messagesPath, { senderRole: 'tenant' })).toMatchObject([
      { body: 'It is the cold tap.' },
    ]);
  });
});

test('the payment of unknown outcome resolves with one debit', async () => {
  const { tenancyId, chargeIds, paymentIds } = tenant;
  const [charge] = await waitForRecords('charges', { tenancyId, label: 'Water', status: 'paid' });
  const payments = await manager.listRecords('payments', { tenancyId });
  expect(payments.filter((payment) => payment.chargeIds.includes(chargeIds.unknownOutcome))).toMatchObject([
    { id: paymentIds.unknownOutcome, status: 'succeeded' },
  ]);
  expect(charge.paidCents).toBe(4850);
  expect(phone.requestedUrls.filter((url) => /createPaymentIntent|confirmIntent/.test(url))).toEqual([]);
});

describe('records', () => {
  test('both homes are listed, with the active one selected', async () => {
    await pressControl('Account');
    await pressControl('Your homes');
    await findControl(/Unit 2.*Ended/);
    expect(await findControl(/^Apt 4B.*218 Alder Street/)).toBeChecked();
  });

  test('the thread shows the tenant’s, the manager’s and the system’s messages', async () => {
    await openScheduledRequest();
    await expectText(
      'The cabinet floor is wet now.',
      'The plumber will bring a new trap.',
      /· Scheduled for Tue, Jan 19 at 10:00 AM$/,
    );
  });

  test('the unpaid charges show what remains of each', async () => {
    await pressControl(PAY_TAB);
    await findControl(/^Parking.*\$75\.00/);
    await findControl(/^Key replacement.*\$60\.00/);
    await findControl(/^February rent.*\$1,200\.00/);
  });

  test('autopay keeps its skipped run', async () => {
    await pressControl(PAY_TAB);
    expect(await findControl(/^Autopay, Nothing on Mon,\sFeb\s1, Skipped$/)).toBeOnTheScreen();
  });

  test('the receipt opens with its total', async () => {
    await pressControl('Documents');
    await pressControl(/^December rent, Receipt/);
    expect((await findNativeView('WebView')).props.source.html).toContain('$1,235.10');
  });

  test('the current policy shows', async () => {
    await pressControl('Renters insurance');
    await expectText('Harbor Mutual', 'HM-2002', 'Active');
  });

  test('Documents lists the lease, the returned receipt and the archived policy', async () => {
    await pressControl('Documents');
    await findControl(/^Lease, Shared/);
    await findControl(/^Parking, Receipt.*Returned/);
    await findControl(/^Harbor Mutual policy HM-1001.*Replaced/);
  });

  test('the downloaded lease opens without a second download', async () => {
    phone.blockedRequests = /fakeProviders\/media/;
    await pressControl('Documents');
    await pressControl(/^Lease, Shared/);
    expect(await findControl('Share')).toBeOnTheScreen();
  });

  test('the inbox keeps its read and unread rows', async () => {
    await pressControl('Inbox');
    await findControl(/Manager: The plumber will bring a new trap.*New$/);
    await findControl(/^Your landlord shared a document(?!.*New$)/);
  });
});

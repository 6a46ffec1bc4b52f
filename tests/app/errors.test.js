import { screen, waitFor } from '@testing-library/react-native';
import { TEST_CREDIT_CARD } from '../../dev/fakes/testCards';
import { expectText, fillFields, findControl, pressControl } from '../support/app/controls';
import { fillRequest, sendRequest, submitSignIn, waitForHome } from '../support/app/flows';
import { createTestServices, launchApp } from '../support/app/lifecycle';
import { manager } from '../support/app/manager';
import { holdRequests, phone } from '../support/app/phone';

const BUG_TEXT = /^Something went wrong on our side/;

let tenant;
let reports;

beforeEach(async () => {
  tenant = await manager.createTenant();
  reports = [];
});

async function signIn(getOverrides = () => ({})) {
  const services = createTestServices();
  const crashReporter = { setUser() {}, reportError: (error) => reports.push(error.message) };
  launchApp({ ...services, crashReporter, ...getOverrides(services) });
  await submitSignIn(tenant);
}

async function cancelRequest() {
  await pressControl('Cancel request');
  await pressControl('Yes, cancel it');
}

describe('a callable', () => {
  beforeEach(async () => {
    await manager.addRequest(tenant);
    await signIn();
    await pressControl('Kitchen sink is leaking');
  });

  test('that answers 500 is reported, and does not blame the connection', async () => {
    phone.failingRequests = /updateRequestStatus/;
    await cancelRequest();
    await expectText(BUG_TEXT);
    expect(reports).toEqual([expect.stringContaining('updateRequestStatus')]);
  });

  test('that gets no response blames the connection, and is not reported', async () => {
    phone.blockedRequests = /updateRequestStatus/;
    await cancelRequest();
    await expectText(/^We couldn’t reach Porchlight/);
    expect(reports).toEqual([]);
  });
});

test('a bug in the outbox is reported once, however often the tenant retries', async () => {
  const createRequest = jest.fn(() => Promise.reject(new TypeError('fields is undefined')));
  await signIn(({ database }) => ({ database: { ...database, createRequest } }));
  await sendRequest();
  await expectText(BUG_TEXT);
  await pressControl('Try again');
  await waitFor(() => expect(createRequest).toHaveBeenCalledTimes(2));
  expect(reports).toEqual(['fields is undefined']);
});

test('a bug in the gateway is reported, and checkout still ends in a result', async () => {
  await manager.addCharge(tenant);
  await manager.addPaymentMethod(tenant, TEST_CREDIT_CARD);
  const confirm = () => Promise.reject(new TypeError('sheet is undefined'));
  await signIn(({ paymentGateway }) => ({ paymentGateway: { ...paymentGateway, confirm } }));
  await waitForHome();
  await pressControl('Pay $1,200.00');
  await pressControl(/^Confirm/);
  await expectText('Payment didn’t go through');
  expect(reports).toEqual(['sheet is undefined']);
});

test('a bug in the access check is reported, and does not blame the connection', async () => {
  phone.failingRequests = /getAccessState/;
  await signIn();
  await expectText(BUG_TEXT);
  expect(reports).toEqual([expect.stringContaining('getAccessState')]);
});

test('a permission refusal signs the user out', async () => {
  await signIn();
  await waitForHome();
  await manager.updateRecord(`accounts/${tenant.uid}`, { status: 'deleted' });
  await manager.addCharge(tenant);
  expect(await findControl('Join with an invite')).toBeOnTheScreen();
});

describe('work that ends after its screen has closed', () => {
  async function startHeldPasswordChange() {
    await signIn();
    await pressControl('Account');
    await pressControl('Change password');
    await fillFields({ 'Current password': tenant.password, 'New password': 'another password' });
    const releaseRequests = holdRequests(/accounts:update/);
    await pressControl('Change password');
    await pressControl('Back');
    await pressControl('Discard');
    await findControl('Sign out');
    return releaseRequests;
  }

  test('shows a toast and leaves the next screen open', async () => {
    const releaseRequests = await startHeldPasswordChange();
    await pressControl('Home');
    await fillRequest();
    releaseRequests();
    await expectText('Password changed');
    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  test('shows its failure as a toast', async () => {
    const releaseRequests = await startHeldPasswordChange();
    phone.blockedRequests = /accounts:update/;
    releaseRequests();
    await expectText(/^We couldn’t confirm the change/);
  });
});

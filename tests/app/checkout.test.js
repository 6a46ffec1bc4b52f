import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEST_BANK_ACCOUNT, TEST_CREDIT_CARD, TEST_VERIFICATION_CARD } from '../../dev/fakes/testCards';
import { expectNoText, expectText, findControl, pressControl } from '../support/app/controls';
import { openHomeWithCharges, PAY_TAB, waitForHome } from '../support/app/flows';
import { restartApp } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { holdRequests, phone } from '../support/app/phone';

const WARNING_TEXT = 'Please don’t pay again yet.';

/** Signs in as a tenant who owes $1,200.00 today, and opens Review. */
async function openReview(method = TEST_CREDIT_CARD) {
  const payer = await openHomeWithCharges([{ label: 'March rent' }], { methods: [method] });
  await pressControl('Pay $1,200.00');
  return payer;
}

/** Presses Confirm, and advances the timers that the press starts by `elapsedMs`. */
async function confirmAndAdvanceTimers(elapsedMs) {
  const control = await findControl(/^Confirm/);
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });
  fireEvent.press(control);
  act(() => jest.advanceTimersByTime(elapsedMs));
  jest.useRealTimers();
}

describe('an unknown outcome', () => {
  test('is re-read after a restart and never resent', async () => {
    const { tenancyId } = await openReview();
    phone.blockedRequests = /confirmPayment/;
    await pressControl('Confirm $1,235.10');
    await expectText('Checking your payment');
    await restartApp();
    await pressControl(/checking your last payment/);
    phone.blockedRequests = null;
    phone.emit('app-state', 'active');
    await expectText('Payment received');
    expect(phone.requestedUrls.filter((url) => /createPaymentIntent|confirmIntent/.test(url))).toHaveLength(
      2,
    );
    expect(await manager.listRecords('payments', { tenancyId })).toHaveLength(1);
  });

  test('is checked again without any action by the tenant', async () => {
    await openReview();
    phone.blockedRequests = /confirmPayment/;
    await pressControl('Confirm $1,235.10');
    await expectText('Checking your payment');
    phone.blockedRequests = null;
    await expectText('Payment received');
  });

  test('ends on Home when a webhook settles the payment', async () => {
    const { tenancyId } = await openReview();
    phone.blockedRequests = /confirmPayment/;
    await pressControl('Confirm $1,235.10');
    await pressControl('Done');
    await expectText(WARNING_TEXT);
    const [payment] = await manager.listRecords('payments', { tenancyId });
    await manager.sendPaymentEvent(payment.id);
    await findControl(/^Payment received.*See the result$/);
    expect(screen.queryByText(WARNING_TEXT)).toBeNull();
  });

  test('of a card payment is not described as a bank payment', async () => {
    await openReview();
    phone.blockedRequests = /confirmPayment/;
    await pressControl('Confirm $1,235.10');
    await pressControl('Done');
    await pressControl(PAY_TAB);
    await pressControl(/^March rent, Processing .*Visa/);
    await expectText('We’ll tell you as soon as this clears.');
  });
});

test('a lost reservation response releases the charge without a debit', async () => {
  await openReview();
  phone.lostResponses = /createPaymentIntent/;
  await pressControl('Confirm $1,235.10');
  await pressControl('Done');
  expect(await findControl('Pay $1,200.00')).toBeOnTheScreen();
});

describe('the result of a payment that never started', () => {
  const BANNER_NAME = /^Nothing was charged.*See the result$/;

  beforeEach(async () => {
    await openReview();
    phone.blockedRequests = /createPaymentIntent|confirmPayment/;
    await pressControl('Confirm $1,235.10');
    await expectText('Checking your payment');
    await restartApp();
    phone.blockedRequests = null;
    await findControl(BANNER_NAME);
  });

  test('stays on Home and Pay through another restart, without asking the server', async () => {
    phone.blockedRequests = /confirmPayment/;
    await restartApp();
    await findControl(BANNER_NAME);
    await pressControl(PAY_TAB);
    await findControl('Payment methods');
    expect(await findControl(BANNER_NAME)).toBeOnTheScreen();
  });

  test('is gone for good once the tenant has opened it', async () => {
    await pressControl(BANNER_NAME);
    await pressControl('Done');
    await expectNoText('Nothing was charged');
    await restartApp();
    await waitForHome();
    expect(screen.queryByText('See the result')).toBeNull();
  });
});

describe('a slow payment', () => {
  test('offers no way out of Review before 15 seconds', async () => {
    await openReview();
    const releaseRequests = holdRequests(/createPaymentIntent/);
    await confirmAndAdvanceTimers(14_999);
    expect(screen.queryByText('Leave this screen')).toBeNull();
    await pressControl('Back');
    releaseRequests();
    await expectText('Payment received');
    expect(await findControl('Done')).toBeOnTheScreen();
  });

  test('lets the tenant leave after 15 seconds, and shows its result on Home', async () => {
    await openReview();
    const releaseRequests = holdRequests(/createPaymentIntent/);
    await confirmAndAdvanceTimers(15_000);
    await pressControl('Leave this screen');
    await expectText(WARNING_TEXT);
    releaseRequests();
    await findControl(/^Payment received.*See the result$/);
    expect(screen.getByText('Your landlord')).toBeOnTheScreen();
  });

  test('that is refused after the tenant has left says why on Home', async () => {
    const { chargeIds } = await openReview();
    const releaseRequests = holdRequests(/createPaymentIntent/);
    await confirmAndAdvanceTimers(15_000);
    await pressControl('Leave this screen');
    await manager.updateRecord(`charges/${chargeIds[0]}`, { amountCents: 125_000 });
    releaseRequests();
    expect(await findControl(/^Your payment wasn’t made The amount has changed/)).toBeOnTheScreen();
  });
});

test('an amount that the provider refuses fails with its reason', async () => {
  await openHomeWithCharges([{ amountCents: 49 }], { methods: [TEST_BANK_ACCOUNT] });
  await pressControl('Pay $0.49');
  await pressControl('Confirm $0.49');
  await expectText('The smallest online payment is $0.50. Your charges are still open.');
});

describe('a card that needs verification', () => {
  test('pays once the tenant approves', async () => {
    const { tenancyId } = await openReview(TEST_VERIFICATION_CARD);
    await pressControl('Confirm $1,235.10');
    await pressControl('Approve payment');
    await expectText('Payment received');
    await waitForRecords('payments', { tenancyId, status: 'succeeded' });
  });

  test('fails with the reason if the tenant does not approve', async () => {
    await openReview(TEST_VERIFICATION_CARD);
    await pressControl('Confirm $1,235.10');
    await pressControl('Don’t approve');
    await expectText('The check that your bank asked for wasn’t completed. Your charges are still open.');
  });
});

import { waitFor } from '@testing-library/react-native';
import { TEST_BANK_ACCOUNT, TEST_CREDIT_CARD } from '../../dev/fakes/testCards';
import { addCalendarDays, getNextMonthlyDate, toCalendarDate } from '../../functions/domain/calendarDate';
import {
  expectNoText,
  expectText,
  fillFields,
  findControl,
  pressControl,
  queryControl,
} from '../support/app/controls';
import { openHome, PAY_TAB } from '../support/app/flows';
import { waitForSync } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { phone, setConnected } from '../support/app/phone';

const getDateIn = (dayCount) => addCalendarDays(toCalendarDate(Date.now()), dayCount);

// Rent is due 12 to 15 days from now, so no run falls on the day of the test.
const DUE_DAY = Math.min(Number(getDateIn(15).slice(8)), 28);
const RUN_DATE = getNextMonthlyDate(getDateIn(0), DUE_DAY);
const LATE_FEE = { kind: 'fee', label: 'Late fee', amountCents: 5000, dueDate: getDateIn(-3) };
const CONNECTION_ERROR = /Check your connection|Something went wrong/;

/** Signs in as a tenant whose rent is billed for `RUN_DATE`. Autopay is on unless `settings` is null. */
async function openHomeWithAutopay({ settings = {}, charges = [], method = TEST_BANK_ACCOUNT } = {}) {
  const tenant = await manager.createTenant();
  await manager.updateRecord(`tenancies/${tenant.tenancyId}`, { dueDay: DUE_DAY });
  const methodId = await manager.addPaymentMethod(tenant, method);
  await manager.addCharge(tenant, { dueDate: RUN_DATE });
  const chargeIds = await Promise.all(charges.map((charge) => manager.addCharge(tenant, charge)));
  if (settings) await manager.enableAutopay(tenant, { methodId, ...settings });
  return { ...(await openHome(tenant)), chargeIds };
}

async function openAutopay(options) {
  const tenant = await openHomeWithAutopay(options);
  await pressControl(PAY_TAB);
  await pressControl('Autopay');
  return tenant;
}

async function enterLimit(text) {
  await fillFields({ Limit: text });
  await pressControl('Use this limit');
}

function expectStoredAutopay({ tenancyId }, fields) {
  return waitFor(async () =>
    expect(await manager.listRecords('autopays', { tenancyId })).toMatchObject([fields]),
  );
}

test('check 11: deleting the card that autopay uses shows autopay as off', async () => {
  await openHomeWithAutopay({ method: TEST_CREDIT_CARD });
  await pressControl(PAY_TAB);
  await findControl(/^Autopay, .*, On$/);
  await pressControl('Payment methods');
  await pressControl(/^Options for Visa\s••4242/);
  await pressControl('Remove');
  await pressControl('Yes, remove it');
  await expectText('No payment method yet');
  await pressControl('Back');
  expect(await findControl(/^Autopay, .*, Off$/)).toBeOnTheScreen();
});

describe('settings and consent', () => {
  test('a typed limit and the debit that was shown are stored', async () => {
    const { tenancyId } = await openAutopay({ settings: null, method: TEST_CREDIT_CARD });
    await pressControl('Never take more than');
    await enterLimit('1,400');
    await pressControl('Autopay is off');
    await expectText('$35.10', '$1,235.10');
    await pressControl('Agree and turn on');
    expect(await waitForRecords('autopays', { tenancyId })).toMatchObject([
      { maxAmountCents: 140_000, consent: { maxAmountCents: 140_000, debitCents: 123_510 } },
    ]);
  });

  test('a limit that is too high says so at its field', async () => {
    await openAutopay();
    await pressControl('Never take more than');
    await enterLimit('99999999999');
    await expectText(/^That’s above the highest limit/);
  });

  test('a day other than the due day warns that rent would be late', async () => {
    await openAutopay();
    await pressControl('Day of the month');
    await pressControl(String((DUE_DAY % 28) + 1));
    await expectText('This day pays rent late');
  });

  test('consent names a charge that would be paid late', async () => {
    await openAutopay({ settings: null, charges: [LATE_FEE] });
    await pressControl('Autopay is off');
    await expectText(/^Autopay won’t pay this until/, 'Late fee is overdue.');
  });

  test('a skipped month stays skipped on another day, and the skip can be undone', async () => {
    const tenant = await openAutopay();
    const dayOfMonth = DUE_DAY === 28 ? 27 : DUE_DAY + 1;
    await pressControl('Skip the next payment');
    await pressControl('Skip this payment');
    await findControl(/Undo skip$/);
    await pressControl('Day of the month');
    await pressControl(String(dayOfMonth));
    await pressControl('Review changes');
    await pressControl('Agree and save');
    await pressControl(new RegExp(`^Autopay skips .*\\s${dayOfMonth} .* Undo skip$`));
    await expectStoredAutopay(tenant, {
      skippedMonth: null,
      nextRunDate: getNextMonthlyDate(getDateIn(0), dayOfMonth),
    });
  });

  test('a paused autopay can be edited', async () => {
    const tenant = await openAutopay();
    await manager.updateRecord(`paymentSettings/${tenant.propertyId}`, { onlineEnabled: false });
    await expectText('Autopay is paused');
    await pressControl('Never take more than');
    await enterLimit('1,400');
    await pressControl('Review changes');
    await pressControl('Agree and save');
    await expectStoredAutopay(tenant, { maxAmountCents: 140_000 });
  });
});

describe('notices on Home', () => {
  test('a skip is shown and can be undone', async () => {
    const tenant = await openAutopay();
    await pressControl('Skip the next payment');
    await pressControl('Skip this payment');
    await expectText('Undo skip');
    await pressControl('Back');
    await pressControl('Home');
    await pressControl(/^Autopay skips .* Undo skip$/);
    await findControl(/^Autopay, \$1,200\.00 on .*, On$/);
    await expectStoredAutopay(tenant, { skippedMonth: null, nextRunDate: RUN_DATE });
  });

  test('raising the limit clears the over-limit notice', async () => {
    await openHomeWithAutopay({ settings: { maxAmountCents: 100_000 } });
    await pressControl(/^Autopay is over your limit .* Raise limit$/);
    await enterLimit('1,300');
    await pressControl('Review changes');
    await pressControl('Agree and save');
    await expectNoText('Autopay is over your limit');
  });

  test('a charge that is billed after its run can be paid from the notice', async () => {
    await manager.addCharge(await openHomeWithAutopay(), LATE_FEE);
    await pressControl(/^Autopay won’t pay this until .* Pay now$/);
    await expectText('Confirm $50.00');
  });

  test('a missed run stays until its charge is paid', async () => {
    const { tenancyId, chargeIds } = await openHomeWithAutopay({ charges: [LATE_FEE] });
    const lastRun = {
      runDate: LATE_FEE.dueDate,
      outcome: 'missed',
      totalCents: 5000,
      chargeIds,
      paymentId: null,
    };
    await manager.updateRecord(`autopays/${tenancyId}`, { lastRun });
    await expectText('Autopay didn’t run');
    await manager.recordPayment(chargeIds[0]);
    await expectNoText('Autopay didn’t run');
  });

  test('a card that expires before the run leads to the method sheet', async () => {
    const { uid } = await openHomeWithAutopay({ method: TEST_CREDIT_CARD });
    const [{ id }] = await manager.listRecords('paymentMethods', { tenantId: uid });
    await manager.updateRecord(`paymentMethods/${id}`, { expiryMonth: '2020-01' });
    await pressControl(/^Your autopay card has expired .* Change method$/);
    await expectText(/Expired 01\/20$/, 'Add a method');
  });
});

describe('a charge’s switch', () => {
  async function openLateFee(options) {
    const tenant = await openHomeWithAutopay({ charges: [LATE_FEE], ...options });
    await pressControl(PAY_TAB);
    await pressControl('Details of Late fee');
    await expectText('Charged');
    return tenant;
  }

  test('leaves the charge out of the next debit, and keeps it payable', async () => {
    const tenant = await openLateFee();
    await expectText(/^Autopay will take \$1,250\.00 on .*, including this charge\.$/);
    await pressControl('Leave out of autopay');
    await expectText(/^Autopay will take \$1,200\.00 on .*, without this charge\.$/, 'Pay $50.00');
    await expectStoredAutopay(tenant, { excludedChargeIds: tenant.chargeIds });
  });

  test('is disabled offline and says why', async () => {
    await openLateFee();
    await waitForSync();
    setConnected(false);
    await expectText('You need a connection to change this');
    expect(queryControl('Leave out of autopay')).toBeDisabled();
  });

  test('is absent while autopay is off', async () => {
    await openLateFee({ settings: null });
    expect(queryControl('Leave out of autopay')).toBeNull();
  });
});

describe('a lost response', () => {
  test('to a save shows autopay as saved', async () => {
    await openAutopay({ settings: null });
    phone.lostResponses = /saveAutopay/;
    await pressControl('Autopay is off');
    await pressControl('Agree and turn on');
    await expectText('Autopay is on');
    await expectNoText('Review autopay');
    await expectNoText(CONNECTION_ERROR);
  });

  test('to a skip shows the skip and no error', async () => {
    await openAutopay();
    phone.lostResponses = /setAutopaySkipped/;
    await pressControl('Skip the next payment');
    await pressControl('Skip this payment');
    await findControl(/Undo skip$/);
    await expectNoText(CONNECTION_ERROR);
  });

  test('to turning off shows autopay as off and no error', async () => {
    await openAutopay();
    phone.lostResponses = /disableAutopay/;
    await pressControl('Autopay is on');
    await pressControl('Turn off');
    await findControl('Autopay is off');
    await expectNoText(CONNECTION_ERROR);
  });
});

test('a request that never arrives shows its error and leaves autopay on', async () => {
  await openAutopay();
  phone.blockedRequests = /disableAutopay/;
  await pressControl('Autopay is on');
  await pressControl('Turn off');
  await expectText(CONNECTION_ERROR, 'Autopay is on');
});

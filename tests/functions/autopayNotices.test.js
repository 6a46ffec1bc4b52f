import { TEST_CREDIT_CARD, TEST_DECLINED_CARD } from '../../dev/fakes/testCards';
import { createAutopayTenant, MARCH_RUN } from '../support/autopay';
import { createBackend } from '../support/backend';

const NOTICE = /^(Autopay is coming up|Your autopay (amount|date))/;
const REMINDER = /due soon|overdue/;

let backend;

beforeEach(() => {
  backend = createBackend({ now: '2027-02-10T15:00Z' });
});

/** Runs a job at 10:00 property time on each of `days`, which count from the start of February. */
async function runOnDays(jobName, days) {
  for (const day of days) await backend.runJobAt(jobName, Date.UTC(2027, 1, day, 15));
}

const readDays = async (payer, pattern) =>
  (await backend.readInbox(payer, pattern)).map(({ createdAt }) =>
    createdAt.toDate().toISOString().slice(5, 10),
  );

const describeDebit = (amount) => `We’ll take ${amount} from Checking ••6789 on Mon, Mar 1.`;

describe('notices', () => {
  const NOTICE_DAYS = [18, 19, 20, 25, 26, 27];

  test('the amount of the consent is announced once, 3 days ahead', async () => {
    const payer = await createAutopayTenant(backend);
    await runOnDays('sendAutopayNotices', NOTICE_DAYS);
    expect(await readDays(payer, NOTICE)).toEqual(['02-26']);
  });

  test('a different amount is also announced 10 days ahead', async () => {
    const payer = await createAutopayTenant(backend);
    await payer.addCharge({ dueDate: '2027-02-25', amountCents: 4850 });
    await runOnDays('sendAutopayNotices', NOTICE_DAYS);
    expect(await readDays(payer, NOTICE)).toEqual(['02-19', '02-26']);
  });

  test('each change inside the 10 days is announced at once, also one back to an earlier amount', async () => {
    const payer = await createAutopayTenant(backend);
    for (const [index, amountCents] of [130_000, 120_000, 130_000].entries()) {
      backend.setTime(Date.UTC(2027, 1, 22 + index, 15));
      await payer.updateRent({ amountCents });
    }
    expect(await payer.readBodies(NOTICE)).toEqual(
      ['$1,300.00', '$1,200.00', '$1,300.00'].map(describeDebit),
    );
  });

  test('a change to nothing is announced', async () => {
    const payer = await createAutopayTenant(backend);
    backend.setTime('2027-02-23T15:00Z');
    await payer.updateRent({ status: 'paid' });
    expect(await payer.readBodies(NOTICE)).toEqual(['As things stand, nothing will be taken on Mon, Mar 1.']);
  });

  test('a returned payment is announced as a new amount', async () => {
    const payer = await createAutopayTenant(backend);
    const chargeId = await payer.addCharge({ dueDate: '2027-02-01' });
    const paymentId = await backend.payCharge({ ...payer, chargeId });
    await backend.applyPaymentOutcome(paymentId, 'settle');
    await backend.deliverTriggers();
    await runOnDays('sendAutopayNotices', [26]);
    backend.setTime('2027-02-27T15:00Z');
    await backend.applyPaymentOutcome(paymentId, 'return');
    expect(await payer.readBodies(NOTICE)).toEqual(['$1,200.00', '$2,400.00'].map(describeDebit));
  });

  test('a raised surcharge is announced as a new amount', async () => {
    const payer = await createAutopayTenant(backend, { method: TEST_CREDIT_CARD });
    backend.setTime('2027-02-27T15:00Z');
    await payer.updatePaymentSettings({ cardSurchargePercent: 5 });
    expect(await payer.readBodies(NOTICE)).toEqual([expect.stringContaining('$1,260.30')]);
  });

  test('a run that a new due day moves is announced at once', async () => {
    const payer = await createAutopayTenant(backend);
    backend.setTime('2027-02-28T15:00Z');
    await payer.updateTenancy({ dueDay: 28 });
    expect(await payer.readBodies(NOTICE)).toEqual([expect.stringContaining('on Sun, Mar 28')]);
  });

  test('a run announces a change that no trigger has handled yet', async () => {
    const payer = await createAutopayTenant(backend);
    await backend.updateRecord(`charges/${payer.chargeId}`, { amountCents: 130_000 });
    await backend.runJobAt('runAutopay', MARCH_RUN);
    expect(backend.listDebits()).toEqual([130_000]);
    expect(await payer.readBodies(NOTICE)).toEqual([describeDebit('$1,300.00')]);
  });

  test('a card is announced once, 30 days before it expires', async () => {
    const payer = await createAutopayTenant(backend, {
      method: { ...TEST_CREDIT_CARD, expiryMonth: '2027-03' },
    });
    for (const day of [28, 29, 30]) {
      await runOnDays('sendAutopayNotices', [day]);
      await backend.deliverTriggers();
    }
    expect(await readDays(payer, /card is expiring/)).toEqual(['03-01']);
  });
});

describe('reminders', () => {
  const REMINDER_DAYS = [25, 26, 27, 29, 30, 31];

  test('without autopay there is one 3 days ahead and one when overdue', async () => {
    const payer = await backend.createPayer();
    await backend.deliverTriggers();
    await runOnDays('sendRentReminders', REMINDER_DAYS);
    expect(await readDays(payer, REMINDER)).toEqual(['02-26', '03-02']);
  });

  test('rent that autopay pays on time has none', async () => {
    const payer = await createAutopayTenant(backend);
    await runOnDays('sendRentReminders', [26, 28]);
    await backend.runJobAt('runAutopay', MARCH_RUN);
    await backend.deliverTriggers();
    await runOnDays('sendRentReminders', [29, 30]);
    expect(await payer.readBodies(REMINDER)).toEqual([]);
  });

  test.each([
    ['skipped', (payer) => payer.setSkipped(true)],
    ['excluded', (payer) => payer.setExcluded(payer.chargeId)],
    ['paused', (payer) => payer.updatePaymentSettings({ onlineEnabled: false })],
    ['above the limit', (payer) => payer.saveSettings({ maxAmountCents: 100_000 })],
  ])('a withheld reminder is sent once rent is %s', async (_, blockRun) => {
    const payer = await createAutopayTenant(backend);
    await runOnDays('sendRentReminders', [26]);
    await blockRun(payer);
    await backend.deliverTriggers();
    await backend.runJobAt('sendRentReminders', '2027-02-26T15:15Z');
    expect(await payer.readBodies(REMINDER)).toEqual([
      '$1,200.00 is due Mon, Mar 1. Autopay won’t pay this.',
    ]);
  });

  test('declined rent has both', async () => {
    const payer = await createAutopayTenant(backend, { method: TEST_DECLINED_CARD });
    await runOnDays('sendRentReminders', [26]);
    await backend.runJobAt('runAutopay', MARCH_RUN);
    await backend.deliverTriggers();
    await runOnDays('sendRentReminders', [29, 30]);
    expect(await readDays(payer, REMINDER)).toEqual(['03-01', '03-02']);
  });

  test.each([
    ['rent that is billed after the run', '2027-03-01', [29, 30], 'Mon, Mar 1'],
    ['a charge that is due on another day', '2027-03-15', [40, 44], 'Mon, Mar 15'],
  ])('%s has both, which name the next run', async (_, dueDate, days, dateText) => {
    const payer = await createAutopayTenant(backend);
    await backend.runJobAt('runAutopay', MARCH_RUN);
    await payer.addCharge({ dueDate, amountCents: 4850 });
    await runOnDays('sendRentReminders', days);
    expect(await payer.readBodies(REMINDER)).toEqual(
      ['is', 'was'].map((verb) => `$48.50 ${verb} due ${dateText}. Autopay won’t pay this until Thu, Apr 1.`),
    );
  });

  test('rent that an abandoned payment kept from the run has one the same day', async () => {
    const payer = await createAutopayTenant(backend);
    backend.setTime('2027-03-01T10:50Z');
    await backend.startPayment(payer);
    await backend.runJobAt('runAutopay', MARCH_RUN);
    await backend.deliverTriggers();
    await backend.runJobAt('sendRentReminders', MARCH_RUN);
    await backend.runJobAt('reconcilePayments', '2027-03-01T11:15Z');
    await runOnDays('sendRentReminders', [29]);
    expect(await readDays(payer, REMINDER)).toEqual(['03-01']);
  });
});

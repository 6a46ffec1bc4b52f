import { TEST_CREDIT_CARD, TEST_DECLINED_CARD } from '../../dev/fakes/testCards';
import { APRIL_RUN, createAutopayTenant, MARCH_RUN } from '../support/autopay';
import { createBackend } from '../support/backend';

const TOOK_NOTHING = /^Autopay took nothing/;

let backend;

beforeEach(() => {
  backend = createBackend({ now: '2027-02-10T15:00Z' });
});

const runAutopay = (time) => backend.runJobAt('runAutopay', time);

test('it debits once at 06:00 local time on each side of daylight saving', async () => {
  const payer = await createAutopayTenant(backend);
  await payer.addCharge({ dueDate: '2027-04-01', amountCents: 130_000 });
  const debitCounts = [];
  for (const time of [
    '2027-03-01T10:45Z',
    MARCH_RUN,
    '2027-03-01T11:15Z',
    '2027-04-01T09:45Z',
    APRIL_RUN,
    '2027-04-01T11:00Z',
  ]) {
    await runAutopay(time);
    debitCounts.push(backend.listDebits().length);
  }
  expect(debitCounts).toEqual([0, 1, 1, 1, 2, 2]);
});

test('it takes every charge due by that day with the surcharge, and no later one', async () => {
  const payer = await createAutopayTenant(backend, { method: TEST_CREDIT_CARD });
  await payer.addCharge({ dueDate: '2027-02-15', amountCents: 10_000 });
  await payer.addCharge({ dueDate: '2027-03-02', amountCents: 555 });
  await runAutopay(MARCH_RUN);
  expect(backend.listDebits()).toEqual([133_800]);
});

test('overlapping runs debit once', async () => {
  await createAutopayTenant(backend);
  await Promise.all([runAutopay(MARCH_RUN), runAutopay(MARCH_RUN)]);
  expect(backend.listDebits()).toEqual([120_000]);
});

test('a bank payment that is still processing is not debited again', async () => {
  const payer = await createAutopayTenant(backend);
  backend.setTime('2027-02-27T15:00Z');
  await backend.payCharge(payer);
  await runAutopay(MARCH_RUN);
  expect(backend.listDebits()).toEqual([120_000]);
});

test('one broken tenancy does not stop the others', async () => {
  const brokenPayer = await createAutopayTenant(backend);
  await createAutopayTenant(backend);
  await backend.deleteRecord(`units/${brokenPayer.unitId}`);
  await runAutopay(MARCH_RUN);
  expect(backend.listDebits()).toEqual([120_000]);
});

describe('after a scheduler outage', () => {
  test('a run that is 3 days late is made up', async () => {
    await createAutopayTenant(backend);
    await runAutopay('2027-03-04T20:00Z');
    expect(backend.listDebits()).toEqual([120_000]);
  });

  test('of 70 days nothing is taken, and the tenant is told once', async () => {
    const payer = await createAutopayTenant(backend, { maxAmountCents: 130_000 });
    await payer.addCharge({ dueDate: '2027-04-01' });
    await payer.addCharge({ dueDate: '2027-05-01' });
    for (const time of ['2027-05-10T15:00Z', '2027-05-10T15:15Z']) {
      await backend.runJobAt('sendAutopayNotices', time);
      await runAutopay(time);
    }
    expect(backend.listDebits()).toEqual([]);
    expect(await payer.readBodies(/autopay/i)).toEqual([
      'We couldn’t run it on Sat, May 1, so $3,600.00 is still due. Pay it from the Pay tab.',
    ]);
  });

  test('missed runs become one debit, announced for the day on which it happens', async () => {
    const payer = await createAutopayTenant(backend);
    await runAutopay('2027-04-02T15:00Z');
    await runAutopay('2027-04-02T15:15Z');
    expect(backend.listDebits()).toEqual([120_000]);
    expect(await payer.readBodies(/autopay/i)).toEqual([
      'We’ll take $1,200.00 from Checking ••6789 on Fri, Apr 2.',
    ]);
  });
});

describe('a run that leaves rent unpaid', () => {
  const CASES = [
    ['skipped', (payer) => payer.setSkipped(true), 'You skipped this payment'],
    ['paused', (payer) => payer.updatePaymentSettings({ onlineEnabled: false }), 'Online payments are off'],
    ['over-limit', (payer) => payer.saveSettings({ maxAmountCents: 100_000 }), 'above your limit'],
  ];

  test.each(CASES)('records %s, advances and tells the tenant once', async (outcome, blockRun, sentence) => {
    const payer = await createAutopayTenant(backend);
    await blockRun(payer);
    await runAutopay(MARCH_RUN);
    await runAutopay('2027-03-01T11:15Z');
    expect(backend.listDebits()).toEqual([]);
    expect(await payer.readAutopay()).toMatchObject({
      nextRunDate: '2027-04-01',
      lastRun: {
        runDate: '2027-03-01',
        outcome,
        totalCents: 120_000,
        chargeIds: [payer.chargeId],
        paymentId: null,
      },
    });
    expect(await payer.readBodies(TOOK_NOTHING)).toEqual([expect.stringContaining(sentence)]);
  });

  test('counts the surcharge toward the limit', async () => {
    await createAutopayTenant(backend, { method: TEST_CREDIT_CARD, maxAmountCents: 120_000 });
    await runAutopay(MARCH_RUN);
    expect(backend.listDebits()).toEqual([]);
  });

  test('tells the tenant once of a decline', async () => {
    const payer = await createAutopayTenant(backend, { method: TEST_DECLINED_CARD });
    await runAutopay(MARCH_RUN);
    expect(await backend.readInbox(payer, /autopay/i)).toMatchObject([
      { title: 'Autopay didn’t go through' },
    ]);
  });

  test('records a decline, and leaves autopay on for next month', async () => {
    const payer = await createAutopayTenant(backend, { method: TEST_DECLINED_CARD });
    await runAutopay(MARCH_RUN);
    await backend.deliverTriggers();
    expect(await payer.readAutopay()).toMatchObject({
      enabled: true,
      nextRunDate: '2027-04-01',
      lastRun: { outcome: 'failed', chargeIds: [payer.chargeId] },
    });
  });

  test('records a debit that the bank returns as failed', async () => {
    const payer = await createAutopayTenant(backend);
    await runAutopay(MARCH_RUN);
    const { paymentId } = (await payer.readAutopay()).lastRun;
    await backend.applyPaymentOutcome(paymentId, 'settle');
    await backend.applyPaymentOutcome(paymentId, 'return');
    await backend.deliverTriggers();
    expect((await payer.readAutopay()).lastRun).toMatchObject({ outcome: 'failed', paymentId });
  });
});

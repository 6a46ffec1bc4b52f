import { TEST_CREDIT_CARD } from '../../dev/fakes/testCards';
import { createAutopayTenant } from '../support/autopay';
import { testFaultSchedules } from '../support/faults';
import { createFaultyBackend } from '../support/faultyBackend';

const RUN_TIME = Date.parse('2027-03-01T11:00Z');
const JOB_INTERVAL_MS = 15 * 60_000;

describe('autopay debits once after', () => {
  testFaultSchedules({
    maxStepIndex: 16,
    async runSchedule(stepIndexes) {
      const backend = createFaultyBackend();
      const payer = await backend.createPayer(TEST_CREDIT_CARD);
      await backend.enableAutopay(payer, { methodId: payer.methodId });
      let time = RUN_TIME;
      async function runJobs() {
        time += JOB_INTERVAL_MS;
        await backend.runJobAt('runAutopay', time);
        await backend.runJobAt('reconcilePayments', time);
      }

      const interruptions = [];
      for (const stepIndex of stepIndexes) {
        interruptions.push(await backend.faults.interruptAt(stepIndex, runJobs));
      }
      await runJobs();

      expect(backend.listDebits()).toEqual([123_510]);
      expect(await backend.readRecord(`charges/${payer.chargeId}`)).toMatchObject({
        status: 'paid',
        paidCents: 120_000,
      });
      return interruptions;
    },
  });
});

describe('an interrupted debit', () => {
  let backend;
  let payer;

  beforeEach(async () => {
    backend = createFaultyBackend();
    payer = await createAutopayTenant(backend, { method: TEST_CREDIT_CARD });
    await backend.faults.interruptAt(2, () => backend.runJobAt('runAutopay', RUN_TIME));
    await backend.deliverTriggers();
  });

  async function resumeDebit(time = '2027-03-03T15:00Z') {
    await backend.runJobAt('reconcilePayments', time);
    await backend.deliverTriggers();
    return (await payer.readAutopay()).lastRun.outcome;
  }

  test.each([
    [
      'autopay is turned off',
      () => backend.callFunction(payer, 'disableAutopay', { tenancyId: payer.tenancyId }),
    ],
    ['the currency becomes invalid', () => payer.updateTenancy({ currency: 'US$' })],
    ['rent is paid by check', () => payer.updateRent({ status: 'paid' })],
    ['rent is lowered', () => payer.updateRent({ amountCents: 100_000 })],
    ['rent is deleted', () => backend.deleteRecord(`charges/${payer.chargeId}`)],
    ['rent is excluded', () => payer.setExcluded(payer.chargeId)],
    ['a credit is given', () => payer.addCharge({ dueDate: '2027-03-02', amountCents: -5000 })],
    ['the limit is lowered', () => payer.saveSettings({ maxAmountCents: 100_000 })],
  ])('is cancelled if %s', async (_, changePlan) => {
    await changePlan();
    expect(await resumeDebit()).toBe('cancelled');
    expect(backend.listIntents()).toMatchObject([{ status: 'cancelled' }]);
  });

  test('is cancelled if it resumes more than 3 days late', async () => {
    expect(await resumeDebit('2027-03-05T15:00Z')).toBe('cancelled');
  });

  test('takes the announced amount if another charge is billed', async () => {
    await payer.addCharge({ dueDate: '2027-03-01', amountCents: 5000 });
    await resumeDebit();
    expect(backend.listDebits()).toEqual([123_510]);
  });
});

test('a notice has one inbox row and its push after an interruption at any step', async () => {
  const noticeTime = '2027-02-26T15:00Z';
  for (let stepIndex = 0, wasInterrupted = true; wasInterrupted; stepIndex += 1) {
    const backend = createFaultyBackend();
    const payer = await createAutopayTenant(backend);
    await backend.registerDevice(payer);
    wasInterrupted = await backend.faults.interruptAt(stepIndex, () =>
      backend.runJobAt('sendAutopayNotices', noticeTime),
    );
    await backend.runJobAt('sendAutopayNotices', noticeTime);
    expect(await backend.readInbox(payer, /^Autopay is coming up/)).toMatchObject([{ hasPushFailed: false }]);
  }
});

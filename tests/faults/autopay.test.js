import { TEST_CREDIT_CARD } from '../../dev/fakes/testCards';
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

test('an interrupted debit is cancelled if the tenant turns autopay off before it resumes', async () => {
  const backend = createFaultyBackend();
  const payer = await backend.createPayer(TEST_CREDIT_CARD);
  await backend.enableAutopay(payer, { methodId: payer.methodId });
  await backend.faults.interruptAt(2, () => backend.runJobAt('runAutopay', RUN_TIME));
  await backend.callFunction(payer, 'disableAutopay', { tenancyId: payer.tenancyId });
  await backend.runJobAt('reconcilePayments', RUN_TIME + JOB_INTERVAL_MS);
  expect(backend.listIntents()).toMatchObject([{ status: 'cancelled' }]);
});

test('an interrupted debit is cancelled if the currency becomes invalid before it resumes', async () => {
  const backend = createFaultyBackend();
  const payer = await backend.createPayer(TEST_CREDIT_CARD);
  await backend.enableAutopay(payer, { methodId: payer.methodId });
  await backend.faults.interruptAt(2, () => backend.runJobAt('runAutopay', RUN_TIME));
  await backend.updateRecord(`tenancies/${payer.tenancyId}`, { currency: 'US$' });
  await backend.runJobAt('reconcilePayments', RUN_TIME + JOB_INTERVAL_MS);
  expect(backend.listIntents()).toMatchObject([{ status: 'cancelled' }]);
});

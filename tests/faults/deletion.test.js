import { testFaultSchedules } from '../support/faults';
import { createFaultyBackend } from '../support/faultyBackend';
import { createTenantWithAllRecords, deleteAccount, listPersonalData } from '../support/personalData';

describe('deletion completes and keeps the payment record after', () => {
  testFaultSchedules({
    maxStepIndex: 34,
    async runSchedule(stepIndexes) {
      const backend = createFaultyBackend();
      const tenant = await createTenantWithAllRecords(backend);
      // The tenant asks again only while they still have access. After that the scheduled job takes over.
      async function continueDeletion() {
        const { status } = await backend.readRecord(`accounts/${tenant.uid}`);
        await (status === 'active'
          ? deleteAccount(backend, tenant)
          : backend.runJob('finishAccountDeletions'));
      }

      const interruptions = [];
      for (const stepIndex of stepIndexes) {
        interruptions.push(await backend.faults.interruptAt(stepIndex, continueDeletion));
      }
      await continueDeletion();

      expect(await listPersonalData(backend, tenant)).toEqual([]);
      expect(await backend.readRecord(`accounts/${tenant.uid}`)).toMatchObject({ status: 'deleted' });
      expect(await backend.listRecords('payments')).toHaveLength(1);
      return interruptions;
    },
  });
});

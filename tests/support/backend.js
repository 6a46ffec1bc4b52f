import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase-admin/app';
import { createMemoryRecordStore } from '../../dev/fakes/server/recordStores';
import { TEST_BANK_ACCOUNT } from '../../dev/fakes/testCards';
import { createManagerConsole } from '../../dev/manager/console';
import { sortByCreation } from '../../dev/manager/lookups';
import { getWorkerProfile, PROFILES } from '../../dev/profiles';
import { createTriggerQueue } from './triggerQueue';

const openBackends = [];

afterEach(async () => {
  for (const { firestore, app } of openBackends.splice(0)) {
    await firestore.terminate().then(() => deleteApp(app));
  }
});

/**
 * Runs the real functions in this process, in an emulator project of their own. The test sets the clock and
 * delivers triggers, so it never waits for either.
 */
export function createBackend({ now = '2027-02-20T15:00:00Z', wrapProviders, providerTimeoutMs } = {}) {
  let currentTime = new Date(now);
  const profile = {
    ...(PROFILES[process.env.PORCHLIGHT_PROFILE] ?? getWorkerProfile(process.env.JEST_WORKER_ID)),
    projectId: `demo-${randomUUID().slice(0, 18)}`,
  };
  const manager = createManagerConsole(profile, {
    recordStore: createMemoryRecordStore(),
    wrapProviders,
    providerTimeoutMs,
    getCurrentTime: () => currentTime,
  });
  const triggers = createTriggerQueue(manager);
  openBackends.push(manager);

  const listIntents = () =>
    [...manager.recordStore.records.values()].filter((record) => record.idempotencyKey);
  const setTime = (time) => (currentTime = new Date(time));
  const createTenant = (options) =>
    manager.createTenant({ ...options, property: { timeZone: 'America/New_York', ...options?.property } });

  /** The first of the three steps that the app takes to pay. */
  async function startPayment(payer, overrides) {
    const { tenancyId, chargeId, methodId, totalCents } = payer;
    const input = {
      paymentId: randomUUID(),
      tenancyId,
      chargeIds: [chargeId],
      methodId,
      expectedTotalCents: totalCents,
      ...overrides,
    };
    return { ...input, ...(await manager.callFunction(payer, 'createPaymentIntent', input)) };
  }

  return {
    ...manager,
    ...triggers,
    profile,
    setTime,
    createTenant,
    startPayment,
    listIntents,

    /** Lists the amounts that the provider has taken, or is taking. */
    listDebits: () =>
      listIntents()
        .filter(({ status }) => ['processing', 'succeeded'].includes(status))
        .map(({ amountCents }) => amountCents),

    /** Creates a tenant who owes $1,200.00 on March 1 and has one payment method. */
    async createPayer(method = TEST_BANK_ACCOUNT, options = {}) {
      const tenant = await createTenant(options);
      const chargeId = await manager.addCharge(tenant, { label: 'March rent', dueDate: '2027-03-01' });
      const totalCents = method.funding === 'credit' ? 123_510 : 120_000;
      return { ...tenant, chargeId, totalCents, methodId: await manager.addPaymentMethod(tenant, method) };
    },

    async payCharge(payer, overrides) {
      const { paymentId, intentId } = await startPayment(payer, overrides);
      if (intentId) await manager.paymentGateway.confirm(intentId);
      await manager.callFunction(payer, 'confirmPayment', { paymentId });
      return paymentId;
    },

    runJobAt: (jobName, time) => manager.runJob(jobName, setTime(time)),

    /** Delivers pending triggers, then lists the tenant's inbox rows whose title matches, oldest first. */
    async readInbox({ uid }, titlePattern = /./) {
      await triggers.deliverTriggers();
      const rows = await manager.listRecords('notifications', { tenantId: uid });
      return sortByCreation(rows.filter(({ title }) => titlePattern.test(title)));
    },

    async registerDevice(tenant, token = randomUUID()) {
      await manager.callFunction(tenant, 'registerDeviceToken', { token, platform: 'ios' });
      return token;
    },
  };
}

/** Resolves to the typed code that a call was refused with, or to `accepted`. */
export const getRefusalCode = (promise) =>
  promise.then(
    () => 'accepted',
    (error) => error.details?.code ?? `untyped: ${error.message}`,
  );

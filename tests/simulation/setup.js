import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase-admin/app';
import { createMemoryRecordStore } from '../../dev/fakes/server/recordStores.js';
import {
  TEST_BANK_ACCOUNT,
  TEST_CREDIT_CARD,
  TEST_DECLINED_CARD,
  TEST_VERIFICATION_CARD,
} from '../../dev/fakes/testCards.js';
import { createManagerConsole } from '../../dev/manager/console.js';
import { toFileUrl } from '../../functions/domain/media.js';
import { parseAnnouncement } from './announcements.js';
import { createFaultyGateway } from './faultyGateway.js';
import { checkConfirmation } from './invariants/confirmation.js';
import { addAnnouncement, createModel, getToday } from './model.js';
import { createRandom } from './random.js';
import { createScheduler } from './scheduler.js';

const START_DATE = '2027-01-10';

// No step reads a receipt, and a write to disk would make the order of responses depend on its timing.
const DISCARDING_MEDIA_STORE = { upload: async (file, path) => ({ url: toFileUrl(path) }) };

export function countEvent({ counts }, name) {
  counts[name] = (counts[name] ?? 0) + 1;
}

export function logStep({ log, now }, name, details) {
  log.push(`${new Date(now).toISOString().slice(0, 16)}Z ${name} ${details ? JSON.stringify(details) : ''}`);
}

/** Refreshes `simulation.state`, and adds the inbox rows that are new to the log and to the announcements. */
export async function readState(simulation) {
  const { observer, manager } = simulation;
  const [charges, payments, inbox, [autopay]] = await observer.readCollections([
    'charges',
    'payments',
    'notifications',
    'autopays',
  ]);
  for (const row of inbox.slice(simulation.state.inbox.length)) {
    logStep(simulation, `  inbox: ${row.title}. ${row.body}`);
    const announcement = parseAnnouncement(row, getToday(simulation));
    if (announcement) addAnnouncement(simulation, announcement);
  }
  const intents = [...manager.recordStore.records.values()].filter((record) => record.idempotencyKey);
  // Only the actions and the scheduler read `autopay`. No invariant does.
  simulation.state = { charges, payments, inbox, intents, autopay };
}

/** Checks the invariants of a payment at the moment when the provider takes it. */
async function handleConfirm(simulation, intentId) {
  const intent = await simulation.manager.recordStore.get(intentId);
  if (intent.status !== 'requires-confirmation') return;
  await readState(simulation);
  const payment = simulation.state.payments.find(({ id }) => id === intent.idempotencyKey);
  const { source, items } = payment;
  const { amountCents } = intent;
  logStep(simulation, `  provider confirms ${source}`, { amountCents, items });
  if (source === 'autopay') {
    countEvent(simulation, 'autopay debit');
    simulation.debits.push({ time: simulation.now, stepIndex: simulation.stepIndex, amountCents });
  }
  try {
    checkConfirmation(simulation, intent, payment);
  } catch (error) {
    // The functions would treat an error from here as the provider's. The step rethrows it.
    simulation.violation ??= error;
  }
}

export function createSimulation({ seed, database, profile }) {
  const random = createRandom(seed);
  let idCount = 0;
  const simulation = {
    random,
    // The two databases produce different numbers of events, which must not change the actions that are drawn.
    deliveryRandom: createRandom(~seed),
    scheduler: createScheduler(createRandom(seed + 2 ** 30)),
    createId: () => String((idCount += 1)).padStart(3, '0'),
    startDate: START_DATE,
    now: Date.parse(`${START_DATE}T20:00:00Z`),
    stepIndex: 0,
    model: createModel(random),
    state: { inbox: [] },
    deliveredEvents: [],
    conditionStartTimes: new Map(),
    debits: [],
    counts: {},
    log: [],
  };
  simulation.manager = createManagerConsole(
    { ...profile, projectId: `demo-${randomUUID().slice(0, 18)}` },
    {
      customFirestore: database.firestore,
      customAuth: { getUser: async (uid) => ({ uid, email: 'maya@tenant.example', metadata: {} }) },
      recordStore: createMemoryRecordStore(),
      getCurrentTime: () => new Date(simulation.now),
      wrapProviders(providers) {
        simulation.gateway = createFaultyGateway(providers.paymentGateway, {
          getTime: () => simulation.now,
          handleConfirm: (intentId) => handleConfirm(simulation, intentId),
        });
        return { ...providers, paymentGateway: simulation.gateway, mediaStore: DISCARDING_MEDIA_STORE };
      },
    },
  );
  simulation.observer = database.createObserver(simulation.manager);
  return simulation;
}

export async function setUpTenancy(simulation) {
  const { manager, model } = simulation;
  logStep(simulation, 'createTenant', { timeZone: model.timeZone, dueDay: model.dueDay });
  simulation.tenant = await manager.createTenant({
    email: 'maya@tenant.example',
    user: { uid: 'maya' },
    property: { timeZone: model.timeZone, paymentSettings: { partPaymentsEnabled: true } },
    terms: { dueDay: model.dueDay, rentAmountCents: model.rentCents },
  });
  for (const details of [TEST_BANK_ACCOUNT, TEST_CREDIT_CARD, TEST_DECLINED_CARD, TEST_VERIFICATION_CARD]) {
    model.methods.push({ ...details, id: await manager.addPaymentMethod(simulation.tenant, details) });
  }
}

export async function closeSimulation({ manager }) {
  await manager.firestore.terminate();
  await deleteApp(manager.app);
}

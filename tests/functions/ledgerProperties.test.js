import fc from 'fast-check';
import { TEST_CREDIT_CARD, TEST_DECLINED_CARD } from '../../dev/fakes/testCards';
import { calculateBalance } from '../../functions/domain/balance';
import { addCalendarDays } from '../../functions/domain/calendarDate';
import { getAppliedCents, UNPAID_CHARGE_STATUSES } from '../../functions/domain/charges';
import { sumCents } from '../../functions/domain/money';
import { quotePayment } from '../../functions/domain/paymentQuote';
import { parseRecord } from '../../functions/domain/records';
import { PHONE_CLOCK } from '../../src/utils/homeClock';
import { buildLedger } from '../../src/utils/ledger';
import { createBackend } from '../support/backend';

const TODAY = '2027-02-20';
const HISTORY_COUNT = 12;

const getOwedCents = ({ dueCents, upcomingCents, processingCents, creditCents }) =>
  dueCents + upcomingCents + processingCents - creditCents;

/** A tenancy on the real functions, beside a model that knows only what was billed and what the landlord received. */
async function createHistory() {
  const backend = createBackend({ now: `${TODAY}T15:00Z` });
  const payer = await backend.createPayer(undefined, {
    property: { paymentSettings: { partPaymentsEnabled: true } },
  });
  const cardIds = await Promise.all(
    [TEST_CREDIT_CARD, TEST_DECLINED_CARD].map((card) => backend.addPaymentMethod(payer, card)),
  );
  const model = {
    billedCents: new Map([[payer.chargeId, 120_000]]),
    recordedCents: 0,
    baseCentsByPayment: new Map(),
  };

  const readRecords = async (collectionName) =>
    (await backend.listRecords(collectionName)).map((data) => parseRecord(collectionName, data));

  /** What Home and Pay compute, from the two queries that they watch. */
  async function readAppBalance() {
    const charges = await readRecords('charges');
    const isWatched = (charge) => UNPAID_CHARGE_STATUSES.includes(charge.status) || charge.isUnreconciled;
    return calculateBalance(charges.filter(isWatched), TODAY);
  }

  await backend.deliverTriggers();
  return {
    backend,
    payer,
    methodIds: [payer.methodId, payer.methodId, ...cardIds],
    model,
    readRecords,
    readAppBalance,
  };
}

const selectItem = (items, index) => items[index % items.length];

async function billCharge({ backend, payer, model }, { cents, dayOffset }) {
  const fields = { kind: 'other', amountCents: cents, dueDate: addCalendarDays(TODAY, dayOffset) };
  model.billedCents.set(await backend.addCharge(payer, fields), cents);
}

async function payCharges(history, { index, partCents, isUpcomingIncluded }) {
  const { backend, payer, model, methodIds, readRecords } = history;
  const balance = await history.readAppBalance();
  const chargeIds = [...balance.due, ...(isUpcomingIncluded ? balance.upcoming : [])].map(
    ({ charge }) => charge.id,
  );
  const methodId = selectItem(methodIds, index);
  const quote = quotePayment({
    balance,
    chargeIds,
    partCents,
    paymentMethod: (await readRecords('paymentMethods')).find(({ id }) => id === methodId),
    paymentSettings: (await readRecords('paymentSettings'))[0],
  });
  if (!isUpcomingIncluded) expect(quote.owedCents).toBe(balance.balanceDueCents);
  if (quote.baseCents === 0) return;
  const part = partCents ? { amountCents: quote.baseCents, expectedOwedCents: quote.owedCents } : undefined;
  const paymentId = await backend.payCharge(payer, {
    chargeIds,
    methodId,
    part,
    expectedTotalCents: quote.totalCents,
  });
  model.baseCentsByPayment.set(paymentId, quote.baseCents);

  // Credit is used once: a payment that is not declined leaves none for the next.
  const { status } = await backend.readRecord(`payments/${paymentId}`);
  expect((await history.readAppBalance()).creditCents).toBe(status === 'failed' ? balance.creditCents : 0);
}

const applyOutcome =
  (outcomeName) =>
  async ({ backend, model }, { index }) => {
    const paymentId = selectItem([...model.baseCentsByPayment.keys()], index);
    if (paymentId && (await backend.paymentGateway.applyOutcome(paymentId, outcomeName))) {
      await backend.sendPaymentEvent(paymentId);
    }
  };

const ACTIONS = {
  billCharge,
  billCredit: (history, step) => billCharge(history, { ...step, cents: -Math.ceil(step.cents / 3) }),
  payInFull: (history, step) => payCharges(history, { ...step, partCents: null }),
  payInPart: (history, step) => payCharges(history, { ...step, partCents: step.cents }),
  settlePayment: applyOutcome('settle'),
  failPayment: applyOutcome('fail'),
  returnPayment: applyOutcome('return'),
  refundPayment: applyOutcome('refund'),

  async editAmount({ backend, model }, { index, cents }) {
    const [chargeId, billedCents] = selectItem([...model.billedCents], index);
    const amountCents = Math.sign(billedCents) * cents;
    model.billedCents.set(chargeId, amountCents);
    await backend.updateRecord(`charges/${chargeId}`, { amountCents });
  },

  async recordCheck({ backend, model }, { index, cents }) {
    const [chargeId] = selectItem(
      [...model.billedCents].filter(([, billedCents]) => billedCents > 0),
      index,
    );
    model.recordedCents += cents;
    await backend.recordPayment(chargeId, { amountCents: cents });
  },
};

async function expectAgreement({ backend, model, readRecords, readAppBalance }) {
  const [charges, payments, [tenancy]] = await Promise.all(
    ['charges', 'payments', 'tenancies'].map(readRecords),
  );
  const receivedCents = sumCents(
    backend
      .listIntents()
      .filter(({ status }) => status === 'succeeded')
      .map(({ idempotencyKey }) => model.baseCentsByPayment.get(idempotencyKey)),
  );
  const balance = await readAppBalance();
  expect(getOwedCents(balance)).toBe(
    sumCents([...model.billedCents.values()]) - model.recordedCents - receivedCents,
  );

  const ledger = buildLedger({ tenancy, charges, payments, today: TODAY, clock: PHONE_CLOCK, period: null });
  const unlistedLines = balance.upcoming.filter(
    ({ charge }) => ![...ledger.listedChargeIds].includes(charge.id),
  );
  expect(ledger.closingCents).toBe(
    getOwedCents(balance) - sumCents(unlistedLines.map((line) => line.amountCents)),
  );

  // Every applied cent has a payment behind it, so the statement needs no undated entry.
  const settledItems = payments.filter(({ status }) => status === 'succeeded').flatMap(({ items }) => items);
  for (const charge of charges) {
    const items = settledItems.filter(({ chargeId }) => chargeId === charge.id);
    expect(sumCents(items.map(({ amountCents }) => amountCents))).toBe(getAppliedCents(charge));
  }
}

const steps = fc.array(
  fc.record({
    actionName: fc.constantFrom(...Object.keys(ACTIONS), 'billCharge', 'payInPart', 'settlePayment'),
    index: fc.nat(11),
    cents: fc.noBias(fc.integer({ min: 100, max: 150_000 })),
    dayOffset: fc.integer({ min: -40, max: 25 }),
    isUpcomingIncluded: fc.boolean(),
  }),
  { minLength: 18, maxLength: 25 },
);

test(
  'over random histories, Home, Pay and the statement agree, and no cent is lost or used twice',
  async () => {
    const property = fc.asyncProperty(steps, async (sequence) => {
      const history = await createHistory();
      for (const step of sequence) {
        await ACTIONS[step.actionName](history, step);
        await history.backend.deliverTriggers();
        await expectAgreement(history);
      }
    });
    await fc.assert(property, { seed: 20270111, numRuns: HISTORY_COUNT, endOnFailure: true });
  },
  60 * 60_000,
);

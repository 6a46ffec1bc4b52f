import { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { processQuery } from '../../functions/services/firestore';
import { createAutopayTenant, MARCH_RUN } from '../support/autopay';
import { createBackend } from '../support/backend';

// A document reference reads through `Firestore.getAll`.
const READ_METHODS = [
  [Firestore.prototype, 'getAll'],
  [Query.prototype, 'get'],
  [Transaction.prototype, 'get'],
  [Transaction.prototype, 'getAll'],
];

/** Resolves to the number of document reads that Firestore bills for `performAction`. */
async function countReads(performAction) {
  const spies = READ_METHODS.map(([prototype, name]) => jest.spyOn(prototype, name));
  await performAction();
  const results = await Promise.all(spies.flatMap(({ mock }) => mock.results.map(({ value }) => value)));
  for (const spy of spies) spy.mockRestore();
  return results.reduce((count, result) => count + Math.max(1, result.size ?? result.length ?? 1), 0);
}

async function countImportReads(chargeCount) {
  const backend = createBackend({ now: '2027-02-27T15:00Z' });
  const payer = await createAutopayTenant(backend);
  await Promise.all(
    Array.from({ length: chargeCount }, () =>
      backend.addCharge(payer, { dueDate: '2027-03-01', amountCents: 100 }),
    ),
  );
  let readCount = 0;
  for (
    let events = await backend.collectEvents();
    events.length > 0;
    events = await backend.collectEvents()
  ) {
    readCount += await countReads(() => backend.deliverEvents(events));
  }
  return readCount + (await countReads(() => backend.runJob('sendRentReminders')));
}

test('importing 10 times the charges costs at most 12 times the reads', async () => {
  const [smallCount, largeCount] = [await countImportReads(10), await countImportReads(100)];
  expect(largeCount).toBeGreaterThan(100);
  expect(largeCount).toBeLessThanOrEqual(12 * smallCount);
});

test('a run reads no charge of another tenancy', async () => {
  async function countRunReads(otherChargeCount) {
    const backend = createBackend();
    await createAutopayTenant(backend);
    const otherTenant = await backend.createTenant();
    for (let index = 0; index < otherChargeCount; index += 1) {
      await backend.addCharge(otherTenant, { dueDate: '2027-03-01' });
    }
    return countReads(() => backend.runJobAt('runAutopay', MARCH_RUN));
  }
  expect(await countRunReads(10)).toBe(await countRunReads(0));
});

test('one record that hangs does not hold back the other 249', async () => {
  const collection = createBackend().firestore.collection('records');
  const batch = collection.firestore.batch();
  for (let index = 0; index < 250; index += 1) batch.set(collection.doc(), { index });
  await batch.commit();
  let releaseFirstRecord;
  const release = new Promise((resolve) => (releaseFirstRecord = resolve));
  const finishedIndexes = [];
  await processQuery(collection.orderBy('index'), async ({ index }) => {
    if (index === 0) await release;
    if (finishedIndexes.push(index) === 249) releaseFirstRecord();
  });
  expect(finishedIndexes.indexOf(0)).toBe(249);
});

import { getWorkerProfile } from '../../dev/profiles';
import { createEmulatorDatabase, createMemoryDatabase } from './databases';
import { runWithFakeTimers } from './fakeTimers';
import { simulateYear } from './simulateYear';
import { MIN_DEBITS_PER_YEAR, sumCounts } from './totals';

// SIMULATION_SEEDS=17,204 replays other years, such as one that the benchmark reports.
const SEEDS = (process.env.SIMULATION_SEEDS ?? '1,2,3').split(',').map(Number);

const profile = getWorkerProfile(process.env.JEST_WORKER_ID);

test('simulated years hold every invariant, and autopay debits in them', async () => {
  const years = await runWithFakeTimers(() =>
    Promise.all(SEEDS.map((seed) => simulateYear({ seed, profile, database: createMemoryDatabase() }))),
  );

  const counts = sumCounts(years.map((year) => year.counts));
  expect(counts['autopay debit']).toBeGreaterThanOrEqual(MIN_DEBITS_PER_YEAR * SEEDS.length);
});

test('the emulator and the in-memory database give the same debits and charges', async () => {
  async function simulateTenWeeks(database) {
    const { debits, charges } = await simulateYear({ seed: 4, dayCount: 70, profile, database });
    return {
      debits,
      charges: charges.map(({ label, amountCents, paidCents, status }) => [
        label,
        amountCents,
        paidCents,
        status,
      ]),
    };
  }

  const inMemory = await runWithFakeTimers(() => simulateTenWeeks(createMemoryDatabase()));
  const onEmulator = await simulateTenWeeks(createEmulatorDatabase());

  expect(onEmulator.debits).not.toEqual([]);
  expect(inMemory).toEqual(onEmulator);
});

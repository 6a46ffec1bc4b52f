import fc from 'fast-check';

/**
 * Simulates a process that dies at a chosen step. Every wrapped operation has two steps: before it takes
 * effect, and after it has taken effect but before its result arrives.
 */
export function createFaultInjector() {
  let remainingStepCount = Infinity;

  function passStep() {
    remainingStepCount -= 1;
    if (remainingStepCount < 0) throw new Error('Injected fault');
  }

  function wrapFunction(operation) {
    return async function runWithFaults(...parameters) {
      passStep();
      const result = await operation.apply(this, parameters);
      passStep();
      return result;
    };
  }

  return {
    wrapFunction,
    wrapObject: (object) =>
      Object.fromEntries(Object.entries(object).map(([name, operation]) => [name, wrapFunction(operation)])),

    /** Runs `performAction`, failing step `stepIndex` and all later ones. Resolves to whether that step was reached. */
    async interruptAt(stepIndex, performAction) {
      remainingStepCount = stepIndex;
      // The action is expected to fail. The test asserts on the state that it leaves.
      await performAction().catch(() => {});
      const wasInterrupted = remainingStepCount < 0;
      remainingStepCount = Infinity;
      return wasInterrupted;
    },
  };
}

const RANDOM_SCHEDULE_COUNT = Number(process.env.FAULT_SCHEDULE_COUNT ?? 5);

/**
 * Declares the tests for `runSchedule(stepIndexes)`, which interrupts one attempt at each index, lets the work
 * finish, asserts on the result, and resolves to whether each attempt was interrupted.
 */
export function testFaultSchedules({ maxStepIndex, runSchedule }) {
  test('an interruption at each step in turn', async () => {
    let stepIndex = 0;
    while ((await runSchedule([stepIndex]))[0]) stepIndex += 1;
    expect(stepIndex).toBeGreaterThan(maxStepIndex / 2);
  });

  test(
    `${RANDOM_SCHEDULE_COUNT} random schedules of repeated interruptions`,
    async () => {
      const schedules = fc.array(fc.nat(maxStepIndex), { minLength: 1, maxLength: 4 });
      const property = fc.asyncProperty(
        schedules,
        async (stepIndexes) => void (await runSchedule(stepIndexes)),
      );
      await fc.assert(property, { seed: 20270301, numRuns: RANDOM_SCHEDULE_COUNT, endOnFailure: true });
    },
    60 * 60_000,
  );
}

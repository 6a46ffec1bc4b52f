import { ACTIONS, createAgenda } from './agenda.js';
import { isInjectedError } from './faultyGateway.js';
import { checkStateInvariants } from './invariants/state.js';
import { addDays, getToday } from './model.js';
import { closeSimulation, countEvent, createSimulation, logStep, readState, setUpTenancy } from './setup.js';
import { deliverTriggers } from './triggerDelivery.js';

/** The refusals that an action can meet in a correct system. Any other means that the model and the server disagree. */
const EXPECTED_REFUSALS = ['online-payments-off', 'schedule-changed'];

async function finishStep(simulation) {
  await deliverTriggers(simulation);
  await readState(simulation);
  if (simulation.violation) throw simulation.violation;
  checkStateInvariants(simulation);
  simulation.stepIndex += 1;
}

/** Resolves to whether the job failed on an injected error. */
async function runJob(simulation, jobName) {
  try {
    await simulation.manager.runJob(jobName);
    return false;
  } catch (error) {
    if (!isInjectedError(error)) throw error;
    return true;
  }
}

async function runJobsUntil(simulation, endTime) {
  const { scheduler } = simulation;
  const findNextRun = () => scheduler.findNextRun(simulation.state, simulation.now, endTime);
  for (let run = findNextRun(); run; run = findNextRun()) {
    simulation.now = run.time;
    logStep(simulation, run.jobName);
    scheduler.recordRun(run, await runJob(simulation, run.jobName));
    await finishStep(simulation);
  }
  simulation.now = Math.max(simulation.now, endTime);
}

async function performAction(simulation, { actionName, argument }) {
  try {
    return await ACTIONS[actionName](simulation, argument);
  } catch (error) {
    if (isInjectedError(error)) return { error: error.message };
    if (EXPECTED_REFUSALS.includes(error.details?.code)) return { refusal: error.details.code };
    logStep(simulation, actionName);
    throw error;
  }
}

async function runStep(simulation, step) {
  await runJobsUntil(simulation, step.time);
  const details = await performAction(simulation, step);
  if (!details) return;
  logStep(simulation, step.actionName, details);
  countEvent(simulation, details.refusal ? `${step.actionName} refused` : step.actionName);
  await finishStep(simulation);
}

async function runDays(simulation, dayCount) {
  await setUpTenancy(simulation);
  await finishStep(simulation);
  await runStep(simulation, { time: simulation.now, actionName: 'enableAutopay' });
  const planDay = createAgenda(simulation);
  const firstDate = addDays(getToday(simulation), 1);
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    for (const step of planDay(addDays(firstDate, dayIndex))) await runStep(simulation, step);
  }
}

/**
 * Simulates one tenancy on the real functions. A broken invariant rejects with the seed and every step.
 *
 * @param {object} options
 * @param {number} options.seed
 * @param {import('./databases.js').Database} options.database
 * @param {object} options.profile The emulators, which an in-memory database never contacts.
 */
export async function simulateYear({ dayCount = 365, ...options }) {
  const simulation = createSimulation(options);
  try {
    await runDays(simulation, dayCount);
    const { counts, debits, state } = simulation;
    return {
      counts,
      debits: debits.map(({ time, amountCents }) => ({ time, amountCents })),
      charges: state.charges,
    };
  } catch (cause) {
    const summary = `Seed ${options.seed}: ${cause.message}`;
    throw new Error([summary, ...simulation.log, summary].join('\n'), { cause });
  } finally {
    await closeSimulation(simulation);
  }
}

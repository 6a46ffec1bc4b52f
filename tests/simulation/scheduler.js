import { DAY_MS, HOUR_MS } from './model.js';

const TICK_MS = HOUR_MS / 4;
const RETRY_INTERVAL_MS = 8 * HOUR_MS;

const roundUp = (time, intervalMs) => Math.ceil(time / intervalMs) * intervalMs;
const toTime = (timestamp) => timestamp?.toMillis() ?? Infinity;

/** Polls a confirmed payment at most daily, and a settled one monthly, which are most of a year's job runs. */
function getCheckTime({ status, nextCheckAt }) {
  const intervalMs = { processing: DAY_MS, succeeded: 30 * DAY_MS }[status] ?? TICK_MS;
  return roundUp(toTime(nextCheckAt), intervalMs);
}

/** A job does nothing before the earliest of these times, so a year needs no run for each quarter hour. */
const DUE_TIME_GETTERS = {
  runAutopay: ({ autopay }) => [toTime(autopay?.nextRunAt)],
  reconcilePayments: ({ payments }) => payments.map(getCheckTime),
  sendAutopayNotices: ({ autopay }) => [toTime(autopay?.nextNoticeAt)],
  sendRentReminders: ({ charges }) => charges.map(({ nextReminderAt }) => toTime(nextReminderAt)),
};

/** Decides when each job runs. Jobs of one tick run in an order that `random` draws. */
export function createScheduler(random) {
  let restartTime = 0;
  const previousRuns = new Map();

  function getRunTime(jobName, state, now) {
    const dueTime = Math.min(...DUE_TIME_GETTERS[jobName](state));
    const previousRun = previousRuns.get(jobName);
    const isRetry = previousRun?.dueTime === dueTime && previousRun.hasFailed;
    const earliestTime = previousRun ? previousRun.time + (isRetry ? RETRY_INTERVAL_MS : TICK_MS) : 0;
    return { jobName, dueTime, time: roundUp(Math.max(dueTime, earliestTime, restartTime, now), TICK_MS) };
  }

  return {
    isStopped: (now) => now <= roundUp(restartTime, TICK_MS),
    stopUntil: (time) => (restartTime = Math.max(restartTime, time)),
    recordRun: (run, hasFailed) => previousRuns.set(run.jobName, { ...run, hasFailed }),

    /** Returns the first `{ jobName, time }` before `endTime`, or null. */
    findNextRun(state, now, endTime) {
      const runs = Object.keys(DUE_TIME_GETTERS).map((jobName) => getRunTime(jobName, state, now));
      const time = Math.min(...runs.map((run) => run.time));
      return time < endTime ? random.drawItem(runs.filter((run) => run.time === time)) : null;
    },
  };
}

import * as v from 'valibot';
import { getMonth } from './autopayPlan.js';
import { addCalendarDays, countDaysBetween, getNextMonthlyDate } from './calendarDate.js';
import { optionalDate } from './recordFields.js';

const DAY_MILLISECONDS = 86_400_000;

export const getAutopayPaymentId = (tenancyId, runDate) => `autopay-${tenancyId}-${runDate}`;

/** Format version 1 stored `isOverLimit` and no outcome. */
function upgradeLastRun({ id, lastRun }, isOverLimit) {
  if (!lastRun || lastRun.outcome) return lastRun;
  if (isOverLimit) return { ...lastRun, outcome: 'over-limit' };
  if (lastRun.totalCents === 0) return { ...lastRun, outcome: 'nothing-due' };
  return { ...lastRun, outcome: 'debited', paymentId: getAutopayPaymentId(id, lastRun.runDate) };
}

/** Format version 1 advanced the schedule past a skipped run. This restores that run, unless a later one followed. */
function upgradeSkip({ nextRunDate, nextRunAt, lastRun }, skippedRunDate) {
  const skippedMonth = getMonth(skippedRunDate);
  if (!nextRunDate) return { skippedMonth };
  const day = nextRunDate.slice(-2);
  const runDate = `${skippedMonth}-${day}`;
  const isPreviousRun = getNextMonthlyDate(addCalendarDays(runDate, 1), Number(day)) === nextRunDate;
  if (!isPreviousRun || lastRun?.runDate >= runDate) return { skippedMonth };
  // `nextRunAt` ignores daylight saving here. The server derives the exact instant from `nextRunDate`.
  const runAt = nextRunAt - countDaysBetween(runDate, nextRunDate) * DAY_MILLISECONDS;
  return { skippedMonth, nextRunDate: runDate, nextRunAt: runAt };
}

/** Converts `autopay`, parsed from the document's `data`, to the current format. Idempotent. */
export function upgradeAutopay(autopay, data) {
  const skippedRunDate = v.parse(optionalDate, data.skippedRunDate);
  return {
    ...autopay,
    ...(skippedRunDate && upgradeSkip(autopay, skippedRunDate)),
    lastRun: upgradeLastRun(autopay, data.lastRun?.isOverLimit),
  };
}

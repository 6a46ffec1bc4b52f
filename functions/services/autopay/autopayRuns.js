import { getAutopayPaymentId } from '../../domain/autopayFormat.js';
import { planAutopay } from '../../domain/autopayPlan.js';
import { readBalanceCharges, readTenancyCharges } from '../charges/chargeQueries.js';
import { processDueRecords, readDocument } from '../firestore.js';
import { reservePayment } from '../payments/paymentReservation.js';
import { synchronizePayment } from '../payments/paymentSettlement.js';
import { getZonedDate } from '../timeZone.js';
import { createScheduleFields } from './autopayFields.js';
import { getAutopayReference, readAutopayInputs } from './autopayInputs.js';
import { announcePlan } from './autopayNotices.js';
import { reconcileAutopay } from './autopayReconciliation.js';
import { findDueRunDate, getFollowingRunDate, isRunMissed, resolveRunDate } from './autopaySchedule.js';

/** Reads the stored plan's charges by id. An autopay without a stored plan needs a query. */
async function readRunCharges(context, autopay, transaction) {
  const chargeIds =
    autopay.plan?.chargeIds ?? (await readBalanceCharges(context, autopay.id)).map(({ id }) => id);
  return readTenancyCharges(context, autopay.id, chargeIds, transaction);
}

/** A run that is a day late or more has missed its notices too, so it takes no more than the last one named. */
function getOutcome({ runDate, quote, blocker, debitCents }, lastNotice, today) {
  if (blocker === 'paused' || blocker === 'skipped') return blocker;
  if (quote.totalCents === 0) return 'nothing-due';
  const isUnannounced = today > runDate && debitCents > lastNotice?.debitCents;
  return isRunMissed(runDate, today) || isUnannounced ? 'missed' : (blocker ?? 'debited');
}

function createLastRun({ id: tenancyId, lastNotice }, plan, today) {
  const { runDate, quote } = plan;
  const outcome = getOutcome(plan, lastNotice, today);
  return {
    runDate,
    outcome,
    baseCents: quote.baseCents,
    totalCents: quote.totalCents,
    chargeIds: quote.items.filter(({ amountCents }) => amountCents > 0).map(({ chargeId }) => chargeId),
    paymentId: outcome === 'debited' ? getAutopayPaymentId(tenancyId, runDate) : null,
  };
}

/** Every other outcome has a notification of its own. */
function needsNotice({ runDate, outcome, totalCents }, lastNotice, { currency }) {
  const isAnnounced = lastNotice?.runDate === runDate && lastNotice.currency === currency;
  const announcedCents = isAnnounced ? lastNotice.debitCents : 0;
  return ['debited', 'nothing-due'].includes(outcome) && totalCents !== announcedCents;
}

/**
 * Announces, reserves and records the run and advances the schedule in one transaction, so overlapping jobs debit once
 * per date. Resolves to the new `lastRun`, or to null if current data gives no run that is due.
 */
async function recordDueRun(context, transaction, tenancyId) {
  const reference = getAutopayReference(context, tenancyId);
  const autopay = await readDocument(reference, transaction);
  if (!autopay?.enabled) return null;
  const { disabledReason, ...inputs } = await readAutopayInputs(context, autopay, transaction);
  if (disabledReason) return null;
  const { home, paymentMethod } = inputs;
  const { timeZone } = home.property;
  const now = context.getCurrentTime();
  const runDate = findDueRunDate(resolveRunDate(home, autopay, now), timeZone, now);
  if (!runDate) return null;

  const charges = await readRunCharges(context, autopay, transaction);
  const plan = planAutopay({ ...inputs, autopay: { ...autopay, nextRunDate: runDate }, charges });
  const lastRun = createLastRun(autopay, plan, getZonedDate(now, timeZone));
  transaction.update(reference, {
    ...createScheduleFields({ ...autopay, nextRunDate: getFollowingRunDate(runDate) }, timeZone),
    ...(needsNotice(lastRun, autopay.lastNotice, home.tenancy) && {
      lastNotice: await announcePlan(context, transaction, { ...inputs, plan, noticeType: 'regular' }),
    }),
    lastRun,
    // The notice job plans the following run.
    plan: null,
    nextNoticeAt: now,
  });
  if (lastRun.paymentId) {
    reservePayment(context, transaction, {
      paymentId: lastRun.paymentId,
      source: 'autopay',
      home,
      charges,
      method: paymentMethod,
      quote: plan.quote,
    });
  }
  return lastRun;
}

async function runDueAutopay(context, tenancyId) {
  const run = await context.firestore.runTransaction((transaction) =>
    recordDueRun(context, transaction, tenancyId),
  );
  if (!run) await reconcileAutopay(context, tenancyId);
  else if (run.paymentId) await synchronizePayment(context, run.paymentId);
}

export function runAutopay(context) {
  return processDueRecords(context, { collectionName: 'autopays', fieldName: 'nextRunAt' }, ({ id }) =>
    runDueAutopay(context, id),
  );
}

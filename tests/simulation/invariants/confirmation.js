import { addDays, DAY_MS, getMonth, getToday, sumBy } from '../model.js';
import { assertInvariant } from './assertInvariant.js';
import { isIntentTaken, sumAppliedCents } from './ledger.js';

const MAX_LATE_DAYS = 3;

function checkNothingIsPaidTwice(simulation, intent, payment) {
  const { charges, payments, intents } = simulation.state;
  const takenIds = intents.filter(isIntentTaken).map(({ idempotencyKey }) => idempotencyKey);
  // A reversal whose webhook was lost still counts, because the server cannot know of it yet.
  const otherPayments = payments.filter(({ id, status }) => status === 'succeeded' || takenIds.includes(id));
  for (const item of payment.items) {
    const charge = charges.find(({ id }) => id === item.chargeId);
    const remainingCents = charge
      ? charge.amountCents - sumAppliedCents(simulation, charge.id, otherPayments)
      : 0;
    assertInvariant(remainingCents / item.amountCents >= 1, 'nothing is paid twice', {
      item,
      remainingCents,
    });
  }
  const expectedCents = sumBy(payment.items, ({ amountCents }) => amountCents) + payment.surchargeCents;
  assertInvariant(intent.amountCents === expectedCents, 'an intent equals its payment', {
    intent,
    expectedCents,
  });
}

/**
 * Returns the last announcement of this run: a debit that a provider fault delays can follow one of the next run.
 * A notice that the debiting job itself sends is too late to count, unless an outage held back the earlier ones.
 */
function findLastAnnouncement({ model, scheduler, stepIndex, now }, today) {
  const hadOutage = scheduler.isStopped(now - DAY_MS);
  return model.announcements.findLast(
    (announcement) => announcement.runDate <= today && (hadOutage || announcement.stepIndex < stepIndex),
  );
}

function checkDebit(simulation, { amountCents }, payment) {
  const { model } = simulation;
  const today = getToday(simulation);
  assertInvariant(
    model.isOnlineEnabled && model.autopay?.method.id === payment.methodId,
    'a debit is authorized',
    { autopay: model.autopay, isOnlineEnabled: model.isOnlineEnabled },
  );
  const { maxAmountCents } = model.autopay;
  assertInvariant(amountCents <= (maxAmountCents ?? Infinity), 'a debit is within the limit', {
    amountCents,
    maxAmountCents,
  });

  const announcement = findLastAnnouncement(simulation, today);
  const runDate = announcement?.runDate;
  assertInvariant(!runDate || getMonth(runDate) !== model.skippedMonth, 'a skipped month is not taken', {
    runDate,
  });
  assertInvariant(
    announcement?.debitCents === amountCents && today <= addDays(runDate, MAX_LATE_DAYS),
    'a debit equals its last notice',
    { amountCents, today, announcement },
  );
  const excludedItems = payment.items.filter(
    (item) => item.amountCents > 0 && model.excludedChargeIds.has(item.chargeId),
  );
  assertInvariant(excludedItems.length === 0, 'an excluded charge is not taken', { excludedItems });
}

/** Checks a payment in the state just before the provider takes it. */
export function checkConfirmation(simulation, intent, payment) {
  checkNothingIsPaidTwice(simulation, intent, payment);
  if (payment.source === 'autopay') checkDebit(simulation, intent, payment);
}

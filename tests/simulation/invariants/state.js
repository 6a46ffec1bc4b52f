import { formatWeekdayDate } from '../../../functions/domain/calendarDate.js';
import { addDays, getStoredAppliedCents, getToday, HOUR_MS, listUncoveredCharges } from '../model.js';
import { assertInvariant } from './assertInvariant.js';
import { isIntentTaken, sumAppliedCents } from './ledger.js';

// Covers a daily check, the longest change of time zone, and a run at 09:00 instead of midnight.
const GRACE_PERIOD_MS = 36 * HOUR_MS;

function checkLedger(simulation) {
  const { charges, payments, intents } = simulation.state;
  for (const intent of intents.filter(isIntentTaken)) {
    const status = payments.find(({ id }) => id === intent.idempotencyKey)?.status;
    const isRecorded = ['pending', 'processing', 'succeeded'].includes(status);
    assertInvariant(isRecorded, 'money that the provider took is recorded', { intent, status });
  }
  const settledPayments = payments.filter(({ status }) => status === 'succeeded');
  for (const charge of charges) {
    const expectedCents = sumAppliedCents(simulation, charge.id, settledPayments);
    const isEqual = getStoredAppliedCents(charge) === expectedCents;
    assertInvariant(isEqual, 'a charge equals its payments', { charge, expectedCents });
  }
}

function listUnremindedCharges(simulation, today) {
  const { charges, inbox } = simulation.state;
  const hasReminder = ({ id, dueDate }) =>
    inbox.some(
      ({ path, title, body }) =>
        path === `charges/${id}` && title.endsWith('is overdue') && body.includes(formatWeekdayDate(dueDate)),
    );
  return listUncoveredCharges(charges)
    .filter((charge) => charge.dueDate < today && !charge.activePaymentId && !hasReminder(charge))
    .map(({ id, dueDate }) => ({ id, dueDate }));
}

function listStaleReservations({ state, gateway }) {
  if (gateway.isFailing()) return [];
  const isProcessing = (paymentId) =>
    state.intents.some((intent) => intent.idempotencyKey === paymentId && intent.status === 'processing');
  return state.charges
    .flatMap(({ id, reservations = [] }) => reservations.map(({ paymentId }) => ({ id, paymentId })))
    .filter(({ paymentId }) => !isProcessing(paymentId));
}

/** Lists the last announcement if it named a debit whose date has passed with no attempt and no further word. */
function listMissedDebits({ model, debits, gateway }, today) {
  const announcement = model.announcements.at(-1);
  const isMissed =
    announcement?.debitCents > 0 &&
    today > addDays(announcement.runDate, 1) &&
    !gateway.isFailing() &&
    !debits.some(({ stepIndex }) => stepIndex >= announcement.stepIndex);
  return isMissed ? [announcement] : [];
}

/** Each function lists the states that the scheduler must end within the grace period. */
const TEMPORARY_STATE_GETTERS = {
  'an overdue charge has had a reminder': listUnremindedCharges,
  'no charge stays reserved once the provider answers': listStaleReservations,
  'an announced debit is taken, or the tenant is told': listMissedDebits,
};

function checkTemporaryStates(simulation) {
  const { now, scheduler, conditionStartTimes: previousStartTimes } = simulation;
  simulation.conditionStartTimes = new Map();
  if (scheduler.isStopped(now)) return;
  const today = getToday(simulation);
  for (const [invariantName, listStates] of Object.entries(TEMPORARY_STATE_GETTERS)) {
    for (const details of listStates(simulation, today)) {
      const key = JSON.stringify([invariantName, details]);
      const startTime = previousStartTimes.get(key) ?? now;
      assertInvariant(now - startTime <= GRACE_PERIOD_MS, invariantName, details);
      simulation.conditionStartTimes.set(key, startTime);
    }
  }
}

/** Checks the state after a step whose triggers have all been delivered. */
export function checkStateInvariants(simulation) {
  checkLedger(simulation);
  checkTemporaryStates(simulation);
}

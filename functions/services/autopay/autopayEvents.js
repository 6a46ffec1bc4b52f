import { formatWeekdayDate } from '../../domain/calendarDate.js';
import { getAvailableCents, getNetCents } from '../../domain/charges.js';
import { FAILURE_REASONS } from '../../domain/failureReasons.js';
import { formatMoney } from '../../domain/money.js';
import { t } from '../../domain/translation.js';
import { readDocument, updateIfUnchanged } from '../firestore.js';
import { findTenancy, requireCurrency } from '../homes/homes.js';
import { notifyTenancy } from '../notifications/notifications.js';
import { sendQueuedPush } from '../notifications/queuedNotifications.js';
import { waitForAll } from '../promises.js';
import { getAutopayReference } from './autopayInputs.js';
import { reconcileAutopay, reconcileAutopays } from './autopayReconciliation.js';
import { announceCardExpiry } from './cardExpiry.js';

const DISABLED_SENTENCES = {
  'method-removed': () => t('Its payment method was removed. Pay from the Pay tab, or set up autopay again.'),
  'tenancy-ended': () => t('Your tenancy has ended, so no more payments will be taken.'),
};

// The payment's own notification announces `failed`, `cancelled` and `refunded`.
const UNPAID_RUN_SENTENCES = {
  skipped: (amount) =>
    t('You skipped this payment, so {{amount}} is still due. Pay it from the Pay tab.', { amount }),
  paused: (amount) =>
    t('Online payments are off, so {{amount}} is still due. Ask your landlord how to pay.', { amount }),
  'over-limit': (amount) =>
    t('The total was above your limit, so {{amount}} is still due. Pay it from the Pay tab.', { amount }),
  missed: (amount, date) =>
    t('We couldn’t run it on {{date}}, so {{amount}} is still due. Pay it from the Pay tab.', {
      date,
      amount,
    }),
};

async function notifyAutopayTenant(context, { after, time }, id, describeEvent) {
  const tenancy = await findTenancy(context, after.id);
  if (!tenancy) return;
  await notifyTenancy(context, tenancy, {
    id: `autopay-${after.id}-${id}`,
    tenantId: after.tenantId,
    kind: 'payments',
    createText: () => describeEvent(tenancy),
    path: 'autopay',
    createdAt: time,
  });
}

async function announceDisabling(context, change) {
  const { before, after, id } = change;
  const describeReason = before?.enabled && !after.enabled && DISABLED_SENTENCES[after.disabledReason];
  if (!describeReason) return;
  await notifyAutopayTenant(context, change, id, () => ({
    title: t('Autopay is off'),
    body: describeReason(),
  }));
}

async function announceUnpaidRun(context, change) {
  const { lastRun } = change.after;
  const describeRun = UNPAID_RUN_SENTENCES[lastRun?.outcome];
  const isNewRun = lastRun?.runDate !== change.before?.lastRun?.runDate;
  if (!describeRun || !isNewRun || lastRun.chargeIds.length === 0) return;
  await notifyAutopayTenant(context, change, `${lastRun.runDate}-unpaid`, (tenancy) => ({
    title: t('Autopay took nothing this time'),
    body: describeRun(
      formatMoney(lastRun.baseCents, requireCurrency(tenancy)),
      formatWeekdayDate(lastRun.runDate),
    ),
  }));
}

/** A charge that the plan no longer pays on time gets the reminder that was withheld. */
function rescheduleReminders({ firestore, getCurrentTime }, { before, after }) {
  const chargeIds = (before?.plan?.onTimeChargeIds ?? []).filter(
    (id) => !after.plan?.onTimeChargeIds.includes(id),
  );
  return waitForAll(
    chargeIds.map((id) =>
      updateIfUnchanged(
        firestore.doc(`charges/${id}`),
        { tenancyId: after.id },
        { nextReminderAt: getCurrentTime() },
      ),
    ),
  );
}

export function handleAutopayChange(context, change) {
  const { before, after } = change;
  const hasNewValue = (getValue) => getValue(after) && getValue(after) !== (before && getValue(before));
  const hasNewNotice = hasNewValue(({ lastNotice }) => lastNotice?.notificationId);
  const hasNewExpiry = hasNewValue(
    ({ expiringCard: card }) => card && `${card.methodId}/${card.expiryMonth}`,
  );
  return waitForAll([
    hasNewNotice && sendQueuedPush(context, after.lastNotice.notificationId),
    hasNewExpiry && announceCardExpiry(context, after),
    announceDisabling(context, change),
    announceUnpaidRun(context, change),
    rescheduleReminders(context, change),
  ]);
}

/** Returns what puts `charge` in a plan and prices it, or null if the charge is absent, invalid or settled. */
function serializePlanInput(charge) {
  if (!charge || getNetCents(charge) === 0) return null;
  return JSON.stringify([charge.tenancyId, charge.dueDate, charge.isUnreconciled, getAvailableCents(charge)]);
}

/** Handles a write to a charge, or its deletion, which has no `after` and no `time`. */
export async function reconcileChargeAutopays(context, { before, after, time }) {
  if (serializePlanInput(before) === serializePlanInput(after)) return;
  const tenancyIds = new Set([before?.tenancyId, after?.tenancyId].filter(Boolean));
  await waitForAll([...tenancyIds].map((id) => reconcileAutopay(context, id, { writeTime: time })));
}

function storeRunOutcome(context, payment) {
  const reference = getAutopayReference(context, payment.tenancyId);
  const isCancelled =
    payment.status === 'failed' && payment.cancellationReason === FAILURE_REASONS.notPlanned;
  const outcome = isCancelled ? 'cancelled' : payment.status;
  return context.firestore.runTransaction(async (transaction) => {
    const lastRun = (await readDocument(reference, transaction))?.lastRun;
    if (lastRun?.paymentId !== payment.id) return;
    const chargeIds = payment.items
      .filter(({ amountCents }) => amountCents > 0)
      .map(({ chargeId }) => chargeId);
    transaction.update(reference, { lastRun: { ...lastRun, outcome, chargeIds } });
  });
}

/** Handles a write to a payment. One that fails or is reversed leaves its charges unpaid. */
export async function reconcilePaymentAutopay(context, { before, after, time }) {
  if (before?.status === after.status || !['failed', 'refunded'].includes(after.status)) return;
  if (after.source === 'autopay') await storeRunOutcome(context, after);
  await reconcileAutopay(context, after.tenancyId, { writeTime: time });
}

/** Handles a write to a payment method, or its deletion, which has no `after`. */
export async function reconcileMethodAutopays(context, { before, after }) {
  if (
    !before ||
    (after && ['kind', 'funding', 'expiryMonth'].every((name) => before[name] === after[name]))
  ) {
    return;
  }
  await reconcileAutopays(
    context,
    context.firestore.collection('autopays').where('methodId', '==', before.id),
  );
}

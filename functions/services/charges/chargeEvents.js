import { getNetCents, isChargeValid } from '../../domain/charges.js';
import { findTenancy, readTenancy, requireCurrency } from '../homes/homes.js';
import { notifyTenancy } from '../notifications/notifications.js';
import { storeAmountWhenDue } from './amountWhenDue.js';
import { updateChargeLedger } from './chargeLedger.js';
import { describeRemoval, hasNewTerms, selectChargeNotice } from './chargeNotices.js';
import { createOverpaymentCredit, getUnusedOverpaymentCents } from './overpayments.js';
import { clearPaidDate, redateLatestEntry } from './paidDates.js';

/** The job derives the reminder times from the home, so invalid home data delays them and does not lose them. */
function getTimestampFields({ before, after }, now) {
  const needsReminder =
    isChargeValid(after) &&
    (before
      ? hasNewTerms(before, after) || getNetCents(after) > Math.max(0, getNetCents(before))
      : getNetCents(after) > 0);
  return {
    ...(needsReminder && { nextReminderAt: now }),
    ...(!before && !after.createdAt && { createdAt: now }),
  };
}

async function announceRemoval(context, { before, id }, overpaymentCents = 0) {
  const tenancy = await findTenancy(context, before.tenancyId);
  if (!tenancy) return;
  await notifyTenancy(context, tenancy, {
    kind: 'payments',
    id: `charge-${before.id}-${id}-removed`,
    createText: () => describeRemoval(before, overpaymentCents, tenancy.currency),
    path: 'pay',
  });
}

export async function handleChargeDeletion(context, change) {
  const { before: charge, id: writeId } = change;
  const overpaymentCents = getUnusedOverpaymentCents(charge);
  if (overpaymentCents > 0) await createOverpaymentCredit(context, { charge, writeId, overpaymentCents });
  await announceRemoval(context, change, overpaymentCents);
}

export async function handleChargeChange(context, change) {
  const { before, after, id, time } = change;
  const entry = await updateChargeLedger(
    context,
    change,
    getTimestampFields(change, context.getCurrentTime()),
  );
  const redatedEntry = entry ? null : await redateLatestEntry(context, change);
  await clearPaidDate(context, change);
  await storeAmountWhenDue(context, change);
  if (before && before.tenancyId !== after.tenancyId) await announceRemoval(context, change);
  const notice = selectChargeNotice(change, entry, redatedEntry);
  if (!notice) return;
  const tenancy = await readTenancy(context, after.tenancyId);
  const currency = requireCurrency(tenancy);
  await notifyTenancy(context, tenancy, {
    kind: 'payments',
    id: `charge-${after.id}-${id}`,
    createText: () => notice.createText(currency),
    path: notice.path,
    createdAt: time,
  });
}

import { getNetCents, isChargeValid } from '../../domain/charges.js';
import { sendAutopayNotice } from '../autopay/autopayNotices.js';
import { readDocument } from '../firestore.js';
import { findTenancy, readHome, readTenancy, requireCurrency } from '../homes/homes.js';
import { notifyTenancy } from '../notifications/notifications.js';
import { updateChargeLedger } from './chargeLedger.js';
import { describeRemoval, hasNewTerms, selectChargeNotice } from './chargeNotices.js';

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

/** Sends the notification, and then autopay's own notice if the change alters its next debit. */
async function announceChange(context, tenancy, notification) {
  await notifyTenancy(context, tenancy, { kind: 'payments', ...notification });
  const autopay = await readDocument(context.firestore.doc(`autopays/${tenancy.id}`));
  if (autopay?.nextRunDate) await sendAutopayNotice(context, await readHome(context, tenancy.id), autopay);
}

export async function handleChargeDeletion(context, { before, id }) {
  const tenancy = await findTenancy(context, before.tenancyId);
  if (!tenancy) return;
  await announceChange(context, tenancy, {
    id: `charge-${before.id}-${id}-removed`,
    ...describeRemoval(before, tenancy.currency),
  });
}

export async function handleChargeChange(context, change) {
  const { before, after, id, time } = change;
  const entry = await updateChargeLedger(
    context,
    change,
    getTimestampFields(change, context.getCurrentTime()),
  );
  if (before && before.tenancyId !== after.tenancyId) await handleChargeDeletion(context, change);
  const describeNotice = selectChargeNotice(change, entry);
  if (!describeNotice) return;
  const tenancy = await readTenancy(context, after.tenancyId);
  await announceChange(context, tenancy, {
    id: `charge-${after.id}-${id}`,
    ...describeNotice(requireCurrency(tenancy)),
    createdAt: time,
  });
}

import { planAutopay } from '../../domain/autopayPlan.js';
import { parseRecord } from '../../domain/records.js';
import { readBalanceCharges } from '../charges/chargeQueries.js';
import { processDueRecords, processQuery, readDocument, toRecord } from '../firestore.js';
import { findTenancy, findUnit } from '../homes/homes.js';
import { InvalidRecordError } from '../invalidRecords.js';
import { runMigration } from '../migrations.js';
import { getWriteVersion } from '../payments/recordedPayments.js';
import { createDisabledFields, createScheduleFields } from './autopayFields.js';
import { getAutopayReference, readAutopayInputs } from './autopayInputs.js';
import { announcePlan, getPlanTerms, listNoticeTimes, selectNoticeType } from './autopayNotices.js';
import { resolveRunDate } from './autopaySchedule.js';
import { getExpiringCard, getExpiryNoticeAt } from './cardExpiry.js';

function getNextNoticeAt({ runDate, paymentMethod, timeZone, now }) {
  const times = [...listNoticeTimes(runDate, timeZone), getExpiryNoticeAt(paymentMethod, timeZone)];
  return times.filter((time) => time > now).sort((left, right) => left - right)[0] ?? null;
}

/** Plans the next run from current data, announces it if necessary, and resolves to the fields to store. */
async function replanAutopay(context, transaction, autopay, readTime) {
  const { disabledReason, ...inputs } = await readAutopayInputs(context, autopay, transaction);
  if (disabledReason) return createDisabledFields(disabledReason);
  const { home, paymentMethod } = inputs;
  const { timeZone } = home.property;
  const now = context.getCurrentTime();
  const scheduledAutopay = { ...autopay, nextRunDate: resolveRunDate(home, autopay, now) };
  // This read follows `readTime`, and the trigger of any later write to a charge plans again.
  const charges = await readBalanceCharges(context, autopay.id);
  const plan = planAutopay({ ...inputs, autopay: scheduledAutopay, charges });
  const noticeType = selectNoticeType({ autopay, plan, home, now });
  return {
    ...createScheduleFields(scheduledAutopay, timeZone),
    ...(noticeType && {
      lastNotice: await announcePlan(context, transaction, { ...inputs, plan, noticeType }),
      isPaused: plan.blocker === 'paused',
    }),
    nextNoticeAt: getNextNoticeAt({ runDate: plan.runDate, paymentMethod, timeZone, now }),
    expiringCard: getExpiringCard(paymentMethod, timeZone, now),
    plan: {
      ...getPlanTerms(plan, home.tenancy),
      chargeIds: charges.map(({ id }) => id),
      onTimeChargeIds: plan.onTimeLines.map(({ charge }) => charge.id),
      version: getWriteVersion(readTime),
    },
  };
}

/**
 * Recomputes an autopay's schedule, plan and notice in one transaction, so the order of events does not matter.
 *
 * @param {object} [options]
 * @param {Function} [options.getChanges] Takes the autopay and the transaction, and returns fields to apply first.
 * @param {Timestamp} [options.writeTime] The write to account for. A plan that was computed after it is kept.
 */
export function reconcileAutopay(context, tenancyId, { getChanges, writeTime } = {}) {
  const reference = getAutopayReference(context, tenancyId);
  return context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const storedAutopay = toRecord(snapshot) ?? parseRecord('autopays', { id: tenancyId });
    if (writeTime && storedAutopay.plan?.version > getWriteVersion(writeTime)) return;
    const changes = await getChanges?.(storedAutopay, transaction);
    const autopay = { ...storedAutopay, ...changes };
    const fields = {
      ...changes,
      ...(autopay.enabled && (await replanAutopay(context, transaction, autopay, snapshot.readTime))),
    };
    const mergeFields = Object.keys(fields);
    if (mergeFields.length > 0) transaction.set(reference, fields, { mergeFields });
  });
}

export const reconcileAutopays = (context, query) =>
  processQuery(query, ({ id }) => reconcileAutopay(context, id));

/** Commits `propertyId` on its own: if the new property is invalid, its correction finds the autopay by that field. */
export function updateAutopayProperty(context, tenancyId) {
  const reference = getAutopayReference(context, tenancyId);
  return context.firestore.runTransaction(async (transaction) => {
    const autopay = await readDocument(reference, transaction);
    if (!autopay?.enabled) return;
    const unit = await findUnit(context, await findTenancy(context, tenancyId, transaction), transaction);
    if (unit && unit.propertyId !== autopay.propertyId) {
      transaction.update(reference, { propertyId: unit.propertyId });
    }
  });
}

export function sendAutopayNotices(context) {
  return processDueRecords(context, { collectionName: 'autopays', fieldName: 'nextNoticeAt' }, ({ id }) =>
    reconcileAutopay(context, id),
  );
}

/** Gives each autopay of format version 1 its schedule, plan and next notice. */
export function migrateAutopays(context) {
  return runMigration(context, { name: 'autopayPlan', collectionName: 'autopays' }, (tenancyId) =>
    reconcileAutopay(context, tenancyId).catch((error) => {
      // The trigger of the correction plans this autopay.
      if (!(error instanceof InvalidRecordError)) throw error;
    }),
  );
}

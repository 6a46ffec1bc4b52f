import { getMonth } from '../../domain/autopayPlan.js';
import { AppError } from '../../domain/errors.js';
import { LIMITS } from '../../domain/schemas.js';
import { readBalanceCharges, readTenancyCharges } from '../charges/chargeQueries.js';
import { readDocument } from '../firestore.js';
import {
  readOwnActiveHome,
  readOwnTenancy,
  requireBillableHome,
  requireOnlinePayments,
  requireTimeZone,
} from '../homes/homes.js';
import { readOwnMethod } from '../payments/paymentMethods.js';
import { createDisabledFields } from './autopayFields.js';
import { getAutopayReference } from './autopayInputs.js';
import { reconcileAutopay } from './autopayReconciliation.js';
import { getAutopayRunAt, resolveRunDate } from './autopaySchedule.js';

export async function getAutopayRunDate(context, caller, { tenancyId, dayOfMonth }) {
  const home = await readOwnActiveHome(context, caller, tenancyId);
  const autopay = await readDocument(getAutopayReference(context, tenancyId));
  return { runDate: resolveRunDate(home, { ...autopay, dayOfMonth }, context.getCurrentTime()) };
}

/** Without `debitCents`, the amount that the tenant saw is the consent's total. */
const createConsentNotice = (
  { runDate, debitCents, baseCents, surchargeCents, isOverLimit },
  { currency },
  now,
) => ({
  notificationId: null,
  runDate,
  debitCents: debitCents ?? baseCents + surchargeCents,
  currency,
  isOverLimit,
  createdAt: now,
});

/** Enables or changes autopay. `consent` is what the tenant was shown; a different run date is refused. */
export async function saveAutopay(context, caller, { consent, ...settings }) {
  const { tenancyId, methodId, dayOfMonth } = settings;
  const home = await readOwnActiveHome(context, caller, tenancyId);
  requireBillableHome(home);
  async function getChanges(autopay, transaction) {
    if (!autopay.enabled) await requireOnlinePayments(context, home.property.id, transaction);
    await readOwnMethod(context, caller.uid, methodId, transaction);
    const now = context.getCurrentTime();
    const nextRunDate = resolveRunDate(home, { ...autopay, dayOfMonth }, now);
    if (nextRunDate !== consent.runDate) {
      throw new AppError('schedule-changed', `nextRunDate is ${nextRunDate}, expected ${consent.runDate}`);
    }
    return {
      ...settings,
      nextRunDate,
      tenantId: caller.uid,
      propertyId: home.property.id,
      enabled: true,
      isPaused: autopay.isPaused,
      disabledReason: null,
      consent: { ...consent, ...settings, acceptedAt: now },
      lastNotice: createConsentNotice(consent, home.tenancy, now),
    };
  }
  await reconcileAutopay(context, tenancyId, { getChanges });
}

export async function disableAutopay(context, caller, { tenancyId }) {
  await readOwnTenancy(context, caller, tenancyId);
  await reconcileAutopay(context, tenancyId, {
    getChanges: ({ enabled }) => (enabled ? createDisabledFields('tenant') : null),
  });
}

/** Skips the month of the run on `runDate`, or restores it until that month's run time. Idempotent. */
export async function setAutopaySkipped(context, caller, { tenancyId, runDate, isSkipped }) {
  const home = await readOwnActiveHome(context, caller, tenancyId);
  const month = getMonth(runDate);
  const canUndo = (nextRunDate) =>
    getMonth(nextRunDate) === month &&
    context.getCurrentTime() < getAutopayRunAt(nextRunDate, requireTimeZone(home.property));
  function getChanges({ nextRunDate, skippedMonth }) {
    if (isSkipped && (skippedMonth === month || nextRunDate === runDate)) return { skippedMonth: month };
    if (!isSkipped && nextRunDate && canUndo(nextRunDate)) {
      return skippedMonth === month ? { skippedMonth: null } : null;
    }
    throw new AppError('schedule-changed', `No run is scheduled for runDate ${runDate}`);
  }
  await reconcileAutopay(context, tenancyId, { getChanges });
}

/** A full list drops its settled and deleted charges. Until then they stay, because a return can reopen one. */
async function addExclusion(context, transaction, { id, excludedChargeIds }, chargeId) {
  const [charge] = await readTenancyCharges(context, id, [chargeId], transaction);
  if (!charge) {
    throw new AppError('charge-unavailable', `Charge ${chargeId} does not belong to tenancy ${id}`);
  }
  if (excludedChargeIds.length < LIMITS.chargeCount) return [...excludedChargeIds, chargeId];
  const balanceChargeIds = (await readBalanceCharges(context, id)).map((balanceCharge) => balanceCharge.id);
  const unsettledIds = excludedChargeIds.filter((excludedId) => balanceChargeIds.includes(excludedId));
  if (unsettledIds.length < LIMITS.chargeCount) return [...unsettledIds, chargeId];
  throw new AppError('too-many-charges', `excludedChargeIds is at its limit of ${LIMITS.chargeCount}`);
}

/** Leaves a charge out of autopay, or includes it again, whether or not autopay is on. Idempotent. */
export async function setChargeExcluded(context, caller, { tenancyId, chargeId, isExcluded }) {
  await readOwnTenancy(context, caller, tenancyId);
  async function getChanges(autopay, transaction) {
    if (autopay.excludedChargeIds.includes(chargeId) === isExcluded) return null;
    const excludedChargeIds = isExcluded
      ? await addExclusion(context, transaction, autopay, chargeId)
      : autopay.excludedChargeIds.filter((id) => id !== chargeId);
    return { tenancyId, tenantId: caller.uid, excludedChargeIds };
  }
  await reconcileAutopay(context, tenancyId, { getChanges });
}

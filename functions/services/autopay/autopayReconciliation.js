import { findTenancy, findUnit, readHome, readPaymentSettings } from '../homes/homes.js';
import { createDisabledFields, createSuspensionFields, resolveScheduleFields } from './autopayFields.js';
import { updateAutopay } from './autopaySettings.js';

/** Returns the changes that follow from the tenancy's status and unit, which need no other valid data. */
async function getTenancyChanges(context, autopay, transaction) {
  const tenancy = await findTenancy(context, autopay.id, transaction);
  if (tenancy?.status === 'ended') return createDisabledFields('tenancy-ended');
  const unit = await findUnit(context, tenancy, transaction);
  return unit && unit.propertyId !== autopay.propertyId ? { propertyId: unit.propertyId } : null;
}

async function getScheduleChanges(context, autopay, transaction) {
  const home = await readHome(context, autopay.id, transaction);
  const paymentSettings = await readPaymentSettings(context, home.property.id, transaction);
  const suspension = createSuspensionFields(home, paymentSettings);
  if (suspension) return suspension;
  const schedule = resolveScheduleFields(home, autopay, context.getCurrentTime());
  return schedule.nextRunAt.getTime() === autopay.nextRunAt ? null : { isPaused: false, ...schedule };
}

/**
 * Disables, moves, pauses, resumes or reschedules an autopay from current data, so the order of events does
 * not matter. `propertyId` is committed first: if the new property is invalid, its correction finds the
 * autopay by that field.
 */
export async function reconcileAutopay(context, tenancyId) {
  for (const getChanges of [getTenancyChanges, getScheduleChanges]) {
    await updateAutopay(
      context,
      tenancyId,
      (autopay, transaction) => autopay?.enabled && getChanges(context, autopay, transaction),
    );
  }
}

import { AppError } from '../../domain/errors.js';
import { readDocument } from '../firestore.js';
import {
  readOwnActiveHome,
  readOwnTenancy,
  requireBillableHome,
  requireOnlinePayments,
} from '../homes/homes.js';
import { readOwnMethod } from '../payments/paymentMethods.js';
import { createDisabledFields, createScheduleFields, resolveScheduleFields } from './autopayFields.js';

/** Passes the stored autopay, or null, to `getChanges` in a transaction and merges the fields it returns. */
export function updateAutopay({ firestore }, tenancyId, getChanges) {
  const reference = firestore.doc(`autopays/${tenancyId}`);
  return firestore.runTransaction(async (transaction) => {
    const changes = await getChanges(await readDocument(reference, transaction), transaction);
    if (changes) transaction.set(reference, changes, { merge: true });
  });
}

function getScheduleForDay(context, home, autopay, dayOfMonth) {
  return resolveScheduleFields(home, { ...autopay, dayOfMonth }, context.getCurrentTime());
}

export async function getAutopayRunDate(context, caller, { tenancyId, dayOfMonth }) {
  const home = await readOwnActiveHome(context, caller, tenancyId);
  const autopay = await readDocument(context.firestore.doc(`autopays/${tenancyId}`));
  return { runDate: getScheduleForDay(context, home, autopay, dayOfMonth).nextRunDate };
}

/** Enables or changes autopay. `consent` is what the tenant was shown; a different run date is refused. */
export async function saveAutopay(context, caller, { consent, ...settings }) {
  const { tenancyId, methodId, dayOfMonth } = settings;
  const home = await readOwnActiveHome(context, caller, tenancyId);
  requireBillableHome(home);
  await updateAutopay(context, tenancyId, async (autopay, transaction) => {
    await requireOnlinePayments(context, home.property.id, transaction);
    await readOwnMethod(context, caller.uid, methodId, transaction);
    const schedule = getScheduleForDay(context, home, autopay, dayOfMonth);
    if (schedule.nextRunDate !== consent.runDate) {
      throw new AppError(
        'schedule-changed',
        `nextRunDate is ${schedule.nextRunDate}, expected ${consent.runDate}`,
      );
    }
    return {
      ...settings,
      ...schedule,
      tenantId: caller.uid,
      propertyId: home.property.id,
      enabled: true,
      isPaused: false,
      disabledReason: null,
      consent: { ...consent, ...settings, acceptedAt: context.getCurrentTime() },
    };
  });
}

export async function disableAutopay(context, caller, { tenancyId }) {
  await readOwnTenancy(context, caller, tenancyId);
  await updateAutopay(context, tenancyId, (autopay) => autopay && createDisabledFields('tenant'));
}

/** Skips the run on `runDate`, or restores it. Naming the date makes a repeated call harmless. */
export async function setAutopaySkipped(context, caller, { tenancyId, runDate, isSkipped }) {
  const home = await readOwnActiveHome(context, caller, tenancyId);
  await updateAutopay(context, tenancyId, (autopay) => {
    if (isSkipped && autopay?.skippedRunDate === runDate) return null;
    const skippedRunDate = isSkipped ? runDate : null;
    if (autopay?.nextRunAt) {
      const after = isSkipped ? autopay.nextRunAt : context.getCurrentTime();
      const schedule = createScheduleFields(home, { dayOfMonth: autopay.dayOfMonth }, after);
      const affectedRunDate = isSkipped ? autopay.nextRunDate : schedule.nextRunDate;
      if (affectedRunDate === runDate) return { ...schedule, skippedRunDate };
    }
    throw new AppError('schedule-changed', `No run is scheduled for runDate ${runDate}`);
  });
}

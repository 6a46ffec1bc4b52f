import { AppError } from '../../domain/errors.js';
import { processQuery, readDocument } from '../firestore.js';
import {
  readHome,
  readOwnActiveHome,
  readOwnHome,
  readPaymentSettings,
  requireOnlinePayments,
} from '../homes/homes.js';
import { readOwnMethod } from '../payments/paymentMethods.js';
import { createDisabledFields, createScheduleFields, createSuspensionFields } from './autopayFields.js';

/** Passes the stored autopay, or null, to `getChanges` in a transaction and merges the fields it returns. */
function updateAutopay({ firestore }, tenancyId, getChanges) {
  const reference = firestore.doc(`autopays/${tenancyId}`);
  return firestore.runTransaction(async (transaction) => {
    const changes = await getChanges(await readDocument(reference, transaction), transaction);
    if (changes) transaction.set(reference, changes, { merge: true });
  });
}

/** An unchanged day keeps its scheduled run, so that editing another setting cannot drop a run that is due. */
function getScheduleForDay(context, home, autopay, dayOfMonth) {
  const isDayUnchanged = autopay?.nextRunAt && autopay.dayOfMonth === dayOfMonth;
  const after = isDayUnchanged ? new Date(autopay.nextRunAt.toMillis() - 1) : context.getCurrentTime();
  return createScheduleFields(home, { dayOfMonth, skippedRunDate: autopay?.skippedRunDate }, after);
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
  await readOwnHome(context, caller, tenancyId);
  await updateAutopay(context, tenancyId, (autopay) => autopay && createDisabledFields('tenant'));
}

/** Skips the run on `runDate`, or restores it. Naming the date makes a repeated call harmless. */
export async function setAutopaySkipped(context, caller, { tenancyId, runDate, isSkipped }) {
  const home = await readOwnActiveHome(context, caller, tenancyId);
  await updateAutopay(context, tenancyId, (autopay) => {
    if (isSkipped && autopay?.skippedRunDate === runDate) return null;
    const skippedRunDate = isSkipped ? runDate : null;
    if (autopay?.nextRunAt) {
      const after = isSkipped ? autopay.nextRunAt.toDate() : context.getCurrentTime();
      const schedule = createScheduleFields(home, { dayOfMonth: autopay.dayOfMonth }, after);
      const affectedRunDate = isSkipped ? autopay.nextRunDate : schedule.nextRunDate;
      if (affectedRunDate === runDate) return { ...schedule, skippedRunDate };
    }
    throw new AppError('schedule-changed', `No run is scheduled for runDate ${runDate}`);
  });
}

/** Pauses, resumes, disables or reschedules an autopay from current data, so the order of events does not matter. */
async function reconcileAutopay(context, tenancyId, { hasDueDayChanged = false } = {}) {
  const home = await readHome(context, tenancyId);
  await updateAutopay(context, tenancyId, async (autopay, transaction) => {
    if (!autopay?.enabled) return null;
    const suspension = createSuspensionFields(
      home,
      await readPaymentSettings(context, home.property.id, transaction),
    );
    if (suspension) return suspension;
    const needsSchedule = autopay.isPaused || (hasDueDayChanged && autopay.dayOfMonth === null);
    return (
      needsSchedule && { isPaused: false, ...createScheduleFields(home, autopay, context.getCurrentTime()) }
    );
  });
}

export async function handlePaymentSettingsChange(context, { after }) {
  const query = context.firestore
    .collection('autopays')
    .where('propertyId', '==', after.id)
    .where('enabled', '==', true);
  await processQuery(query, (autopay) => reconcileAutopay(context, autopay.id));
}

export async function handleTenancyChange(context, { before, after }) {
  if (!before) return;
  const hasDueDayChanged = before.dueDay !== after.dueDay;
  if (hasDueDayChanged || after.status === 'ended') {
    await reconcileAutopay(context, after.id, { hasDueDayChanged });
  }
}

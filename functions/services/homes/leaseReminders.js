import { addCalendarDays, formatFullDate } from '../../domain/calendarDate.js';
import { getNoticeDeadline } from '../../domain/lease.js';
import { t } from '../../domain/translation.js';
import { processDueRecords, updateIfUnchanged } from '../firestore.js';
import { runMigration } from '../migrations.js';
import { notifyTenancy } from '../notifications/notifications.js';
import { getReminderInstant, getZonedDate } from '../timeZone.js';
import { findTenancy, readHome, requireTimeZone } from './homes.js';

const REMINDER_LEAD_DAYS = 14;
// UTC+14. The job applies the property's zone, so a change of zone needs no rescheduling.
// eslint-disable-next-line no-restricted-syntax -- An IANA zone name.
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati';

const getReminderReference = ({ firestore }, tenancyId) => firestore.doc(`leaseReminders/${tenancyId}`);

const getReminderTime = (deadline, timeZone) =>
  getReminderInstant(addCalendarDays(deadline, -REMINDER_LEAD_DAYS), timeZone);

const getActiveDeadline = (tenancy) =>
  tenancy?.status === 'active' && tenancy.tenantId ? getNoticeDeadline(tenancy) : null;

/** Schedules from the stored tenancy, because triggers arrive in any order. */
async function updateLeaseReminder(context, tenancyId) {
  const reference = getReminderReference(context, tenancyId);
  await context.firestore.runTransaction(async (transaction) => {
    const deadline = getActiveDeadline(await findTenancy(context, tenancyId, transaction));
    if (deadline) {
      transaction.set(reference, { deadline, nextReminderAt: getReminderTime(deadline, EARLIEST_TIME_ZONE) });
    } else {
      transaction.delete(reference);
    }
  });
}

/** `after` is absent for a deletion. */
export async function scheduleLeaseReminder(context, { before, after }) {
  if (getActiveDeadline(before) === getActiveDeadline(after)) return;
  await updateLeaseReminder(context, (after ?? before).id);
}

/** Schedules the reminder of each tenancy whose lease fields were written before the trigger was deployed. */
export function migrateLeaseReminders(context) {
  return runMigration(context, { name: 'leaseReminders', collectionName: 'tenancies' }, (tenancyId) =>
    updateLeaseReminder(context, tenancyId),
  );
}

async function sendLeaseReminder(context, { id: tenancyId, deadline }) {
  const { tenancy, property } = await readHome(context, tenancyId);
  // On a mismatch, the tenancy's trigger is about to replace or delete this record.
  if (getActiveDeadline(tenancy) !== deadline) return;
  const timeZone = requireTimeZone(property);
  const now = context.getCurrentTime();
  if (now < getReminderTime(deadline, timeZone)) return;
  if (getZonedDate(now, timeZone) <= deadline) {
    await notifyTenancy(context, tenancy, {
      id: `lease-notice-${tenancyId}-${deadline}`,
      kind: 'lease',
      createText: () => ({
        title: t('Moving out? Give notice by {{date}}', { date: formatFullDate(deadline) }),
        body: t('Your lease ends {{date}}. If you want to stay, ask your manager about renewing.', {
          date: formatFullDate(tenancy.endDate),
        }),
      }),
      path: 'lease',
    });
  }
  await updateIfUnchanged(getReminderReference(context, tenancyId), { deadline }, { nextReminderAt: null });
}

/** Sends one reminder per notice deadline: from 09:00 two weeks before, in the property's zone, through that date. */
export function sendLeaseReminders(context) {
  return processDueRecords(
    context,
    { collectionName: 'leaseReminders', fieldName: 'nextReminderAt' },
    (reminder) => sendLeaseReminder(context, reminder),
  );
}

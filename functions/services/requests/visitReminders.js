import { addCalendarDays } from '../../domain/calendarDate.js';
import { isVisitDeclined } from '../../domain/requests.js';
import { t } from '../../domain/translation.js';
import { processQuery } from '../firestore.js';
import { findHome } from '../homes/homes.js';
import { notifyTenancy } from '../notifications/notifications.js';
import { formatZonedVisitTime, getReminderInstant, getZonedDate } from '../timeZone.js';

// A reminder is due on the calendar day before its visit, which is less than 48 hours ahead in any zone.
const LOOKAHEAD_MS = 48 * 60 * 60_000;

async function sendVisitReminder(context, request) {
  if (request.isQuestion || isVisitDeclined(request)) return;
  const { tenancy, property } = await findHome(context, request.tenancyId);
  const timeZone = property?.timeZone;
  if (tenancy?.status !== 'active' || !timeZone) return;

  const now = context.getCurrentTime();
  const visitDate = getZonedDate(request.scheduledFor, timeZone);
  if (now < getReminderInstant(addCalendarDays(visitDate, -1), timeZone)) return;
  await notifyTenancy(context, tenancy, {
    id: `visit-${request.id}-${request.scheduledFor}`,
    kind: 'repairs',
    createText: () => ({
      title:
        getZonedDate(now, timeZone) === visitDate ? t('Your visit is today') : t('Your visit is tomorrow'),
      body: `${request.title}: ${formatZonedVisitTime(request.scheduledFor, timeZone)}`,
    }),
    path: `requests/${request.id}`,
  });
}

/** Sends one reminder per visit time: from 09:00 on the day before, in the property's zone, until the visit. */
export function sendVisitReminders(context) {
  const now = context.getCurrentTime();
  const query = context.firestore
    .collection('maintenanceRequests')
    .where('status', '==', 'scheduled')
    .where('scheduledFor', '>', now)
    .where('scheduledFor', '<=', new Date(now.getTime() + LOOKAHEAD_MS))
    .orderBy('scheduledFor');
  return processQuery(query, (request) => sendVisitReminder(context, request));
}

import * as v from 'valibot';
import { isCalendarDate } from '../calendarDate.js';
import {
  createListSchema,
  createOptionalSchema,
  createTextSchema,
  flag,
  id,
  instant,
  integer,
  optionalInstant,
  optionalText,
  requiredInstant,
  text,
} from '../recordFields.js';
import { t } from '../translation.js';

const visitTime = v.nullable(
  v.pipe(
    v.string(),
    v.isoDateTime(),
    v.check((value) => isCalendarDate(value.slice(0, 10))),
  ),
);

const createEventSchema = (type, entries = {}) => v.object({ type: v.literal(type), ...entries });

const messageEvent = v.fallback(
  v.variant('type', [
    createEventSchema('status-changed', { status: text, isQuestion: flag, visitTime }),
    createEventSchema('visit-rescheduled', { visitTime }),
    createEventSchema('request-changed', {
      changes: v.partial(
        v.strictObject({
          isUrgent: v.boolean(),
          entryAllowed: v.boolean(),
          preferredTime: v.nullable(v.string()),
        }),
      ),
    }),
    createEventSchema('visit-declined', { visitTime, availableTimes: text }),
    createEventSchema('photo-sent'),
  ]),
  null,
);

export const REQUEST_ENTRIES = {
  maintenanceRequests: {
    tenancyId: id,
    category: text,
    title: createTextSchema(() => t('Repair request')),
    description: text,
    entryAllowed: flag,
    preferredTime: optionalText,
    isUrgent: flag,
    previousRequestId: optionalText,
    isQuestion: flag,
    chargeId: optionalText,
    photos: createListSchema(v.object({ id: text, fileUrl: text, width: integer, height: integer })),
    status: text,
    statusTimes: v.fallback(v.record(v.string(), requiredInstant), {}),
    scheduledFor: optionalInstant,
    declinedVisit: createOptionalSchema({ scheduledFor: requiredInstant, availableTimes: text }),
    isCancelledByTenant: flag,
    lastMessage: createOptionalSchema({
      senderRole: text,
      body: text,
      event: messageEvent,
      createdAt: instant,
    }),
    createdAt: instant,
    updatedAt: instant,
  },
  messages: {
    senderRole: v.fallback(v.picklist(['tenant', 'manager', 'system']), 'manager'),
    body: text,
    event: messageEvent,
    photoUrl: optionalText,
    createdAt: instant,
    readAt: optionalInstant,
  },
};

import * as v from 'valibot';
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
    lastMessage: createOptionalSchema({ senderRole: text, body: text, createdAt: instant }),
    createdAt: instant,
    updatedAt: instant,
  },
  messages: {
    senderRole: v.fallback(v.picklist(['tenant', 'manager', 'system']), 'manager'),
    body: text,
    photoUrl: optionalText,
    createdAt: instant,
    readAt: optionalInstant,
  },
};

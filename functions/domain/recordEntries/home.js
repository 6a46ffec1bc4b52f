import * as v from 'valibot';
import { MAX_NOTICE_DAYS } from '../lease.js';
import {
  createTextSchema,
  optionalDate,
  optionalId,
  optionalInstant,
  optionalText,
  requiredId,
  requiredInteger,
  text,
} from '../recordFields.js';
import { t } from '../translation.js';

export const HOME_ENTRIES = {
  tenancies: {
    tenantId: optionalId,
    unitId: v.fallback(requiredId, 'unknown'),
    status: text,
    startDate: optionalDate,
    endDate: optionalDate,
    depositCents: v.fallback(v.pipe(requiredInteger, v.minValue(1)), null),
    noticeDays: v.fallback(v.pipe(requiredInteger, v.minValue(1), v.maxValue(MAX_NOTICE_DAYS)), null),
    leaseDocumentId: optionalId,
    joinedAt: optionalInstant,
  },
  units: { propertyId: optionalId, label: createTextSchema(() => t('Your home')), addressLine: text },
  properties: { name: text },
  landlordContacts: {
    name: optionalText,
    phone: optionalText,
    email: optionalText,
    officeHours: optionalText,
    emergencyPhone: optionalText,
  },
};

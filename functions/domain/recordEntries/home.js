import * as v from 'valibot';
import {
  createTextSchema,
  optionalDate,
  optionalId,
  optionalInstant,
  optionalText,
  requiredId,
  text,
} from '../recordFields.js';

export const HOME_ENTRIES = {
  tenancies: {
    tenantId: optionalId,
    unitId: v.fallback(requiredId, 'unknown'),
    status: text,
    startDate: optionalDate,
    joinedAt: optionalInstant,
  },
  units: { propertyId: optionalId, label: createTextSchema('Your home'), addressLine: text },
  properties: { name: text },
  landlordContacts: {
    name: optionalText,
    phone: optionalText,
    email: optionalText,
    officeHours: optionalText,
    emergencyPhone: optionalText,
  },
};

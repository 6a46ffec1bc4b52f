import * as v from 'valibot';
import {
  createListSchema,
  flag,
  id,
  instant,
  optionalId,
  optionalInstant,
  optionalText,
  text,
} from '../recordFields.js';

export const ACCOUNT_ENTRIES = {
  tenants: {
    fullName: text,
    email: text,
    phone: optionalText,
    language: optionalText,
    chosenLanguage: optionalText,
    twoFactorEnabled: flag,
    dismissedReportTenancyIds: createListSchema(id),
    notificationPreferences: v.fallback(v.record(v.string(), v.boolean()), {}),
  },
  managers: { propertyIds: createListSchema(id) },
  invites: {
    tenancyId: id,
    email: text,
    expiresAt: instant,
    usedAt: optionalInstant,
    usedByTenantId: optionalId,
  },
  notifications: {
    tenantId: optionalId,
    tenancyId: optionalText,
    kind: text,
    title: text,
    body: text,
    path: text,
    hasPushFailed: flag,
    createdAt: instant,
    readAt: optionalInstant,
  },
};

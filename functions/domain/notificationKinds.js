import { t } from './translation.js';

/** The kinds that a tenant can switch off, each with a function that returns its label. Each is also an Android channel. */
export const OPTIONAL_NOTIFICATION_KINDS = {
  repairs: () => t('Repair updates'),
  messages: () => t('Messages'),
  payments: () => t('Rent and payments'),
  documents: () => t('Documents'),
  lease: () => t('Lease reminders'),
  insurance: () => t('Insurance reminders'),
  contact: () => t('Landlord details'),
};

export const NOTIFICATION_KINDS = { ...OPTIONAL_NOTIFICATION_KINDS, security: () => t('Security alerts') };

export const isPushEnabled = (preferences, kind) => preferences?.[kind] !== false;

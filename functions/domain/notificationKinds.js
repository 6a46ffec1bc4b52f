/** The kinds that a tenant can switch off, with their labels. Each is also an Android channel. */
export const OPTIONAL_NOTIFICATION_KINDS = {
  repairs: 'Repair updates',
  messages: 'Messages',
  payments: 'Rent and payments',
  documents: 'Documents',
  lease: 'Lease reminders',
  insurance: 'Insurance reminders',
  contact: 'Landlord details',
};

export const NOTIFICATION_KINDS = { ...OPTIONAL_NOTIFICATION_KINDS, security: 'Security alerts' };

export const isPushEnabled = (preferences, kind) => preferences?.[kind] !== false;

import * as v from 'valibot';
import { isCalendarDate } from './calendarDate.js';
import { parsePaymentSettings } from './paymentSettings.js';

// The manager console writes with server credentials, so no rule checks its documents. Each field falls
// back to a value that renders, and a malformed document never reaches a screen. Instants are epoch
// milliseconds, so a record survives JSON and parses again unchanged.

const createTextSchema = (fallback) => v.fallback(v.pipe(v.string(), v.trim(), v.nonEmpty()), fallback);
const createListSchema = (itemSchema) => v.fallback(v.array(itemSchema), []);
const createOptionalSchema = (entries) => v.fallback(v.object(entries), null);

const text = createTextSchema('');
const optionalText = createTextSchema(null);
const flag = v.fallback(v.boolean(), false);
const integer = v.fallback(v.pipe(v.number(), v.safeInteger()), 0);
const optionalInteger = v.fallback(v.pipe(v.number(), v.safeInteger()), null);
const dayOfMonth = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(28));
const optionalDate = v.fallback(v.pipe(v.string(), v.check(isCalendarDate)), null);
const requiredInstant = v.pipe(
  v.any(),
  v.transform((value) => value?.toMillis?.() ?? value),
  v.number(),
  v.minValue(1),
  v.check((milliseconds) => !Number.isNaN(new Date(milliseconds).getTime())),
);
const instant = v.fallback(requiredInstant, 0);
const optionalInstant = v.fallback(requiredInstant, null);
const currency = v.fallback(v.pipe(v.string(), v.toUpperCase(), v.regex(/^[A-Z]{3}$/)), 'USD');
const methodEntries = { kind: text, brand: optionalText, last4: text };

const RECORD_ENTRIES = {
  tenants: {
    fullName: text,
    email: text,
    phone: optionalText,
    twoFactorEnabled: flag,
    notificationPreferences: v.fallback(v.record(v.string(), v.boolean()), {}),
  },
  tenancies: {
    tenantId: optionalText,
    unitId: createTextSchema('unknown'),
    status: text,
    startDate: optionalDate,
    joinedAt: optionalInstant,
    rentAmountCents: integer,
    currency,
    dueDay: v.fallback(dayOfMonth, 1),
  },
  units: { propertyId: optionalText, label: createTextSchema('Your home'), addressLine: text },
  properties: { name: text, timeZone: optionalText },
  landlordContacts: {
    name: optionalText,
    phone: optionalText,
    email: optionalText,
    officeHours: optionalText,
    emergencyPhone: optionalText,
  },
  maintenanceRequests: {
    tenancyId: text,
    category: text,
    title: createTextSchema('Repair request'),
    description: text,
    entryAllowed: flag,
    preferredTime: optionalText,
    isUrgent: flag,
    previousRequestId: optionalText,
    photos: createListSchema(v.object({ id: text, fileUrl: text, width: integer, height: integer })),
    status: text,
    statusTimes: v.fallback(v.record(v.string(), requiredInstant), {}),
    scheduledFor: optionalInstant,
    lastMessage: createOptionalSchema({ senderRole: text, body: text }),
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
  charges: {
    tenancyId: text,
    kind: text,
    label: createTextSchema('Charge'),
    amountCents: integer,
    paidCents: integer,
    dueDate: optionalDate,
    status: text,
    activePaymentId: optionalText,
  },
  payments: {
    tenancyId: text,
    source: text,
    chargeIds: createListSchema(text),
    items: createListSchema(
      v.object({ chargeId: text, label: createTextSchema('Charge'), amountCents: integer }),
    ),
    surchargeCents: integer,
    totalCents: integer,
    currency,
    method: v.fallback(v.object(methodEntries), { kind: 'card', brand: null, last4: '' }),
    status: text,
    failureReason: optionalText,
    createdAt: instant,
    paidAt: optionalInstant,
    paidDate: optionalDate,
    reversedAt: optionalInstant,
    reversedDate: optionalDate,
  },
  paymentMethods: {
    tenantId: text,
    ...methodEntries,
    funding: optionalText,
    isDefault: flag,
    createdAt: instant,
  },
  autopays: {
    tenancyId: text,
    enabled: flag,
    isPaused: flag,
    methodId: optionalText,
    dayOfMonth: v.fallback(dayOfMonth, null),
    maxAmountCents: optionalInteger,
    nextRunDate: optionalDate,
    skippedRunDate: optionalDate,
  },
  documents: {
    tenancyId: text,
    kind: v.fallback(v.picklist(['receipt', 'shared', 'insurance']), 'shared'),
    title: createTextSchema('Document'),
    fileUrl: text,
    mimeType: text,
    paymentId: optionalText,
    totalCents: integer,
    reversal: optionalText,
    isArchived: flag,
    openedAt: optionalInstant,
    createdAt: instant,
  },
  insurancePolicies: {
    tenancyId: text,
    insurer: text,
    policyNumber: text,
    startDate: optionalDate,
    expiryDate: optionalDate,
    documentId: optionalText,
  },
  notifications: {
    tenantId: optionalText,
    tenancyId: optionalText,
    kind: text,
    title: text,
    body: text,
    path: text,
    createdAt: instant,
    readAt: optionalInstant,
  },
};

const RECORD_SCHEMAS = Object.fromEntries(
  Object.entries(RECORD_ENTRIES).map(([name, entries]) => [name, v.object({ id: v.string(), ...entries })]),
);

export function parseRecord(collectionName, data) {
  if (collectionName === 'paymentSettings') return { id: data.id, ...parsePaymentSettings(data) };
  return v.parse(RECORD_SCHEMAS[collectionName], data);
}

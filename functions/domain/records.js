import * as v from 'valibot';
import { upgradeAutopay } from './autopayFormat.js';
import { CHARGE_STATUSES } from './charges.js';
import { parsePaymentSettings } from './paymentSettings.js';
import {
  createListSchema,
  createOptionalSchema,
  createTextSchema,
  flag,
  id,
  instant,
  integer,
  optionalDate,
  optionalId,
  optionalInstant,
  optionalInteger,
  optionalText,
  requiredCurrency,
  requiredDate,
  requiredDayOfMonth,
  requiredId,
  requiredInstant,
  requiredInteger,
  requiredTimeZone,
  text,
} from './recordFields.js';

// The manager console writes with server credentials, so no rule checks its documents. The app and the
// server both read them through this module. Instants are epoch milliseconds, so a record survives JSON
// and parses again unchanged.

/** Fields that decide money. A malformed one parses to null, and the record's `invalidFields` names it. */
const STRICT_ENTRIES = {
  tenancies: { currency: requiredCurrency, rentAmountCents: requiredInteger, dueDay: requiredDayOfMonth },
  properties: { timeZone: requiredTimeZone },
  charges: {
    tenancyId: requiredId,
    amountCents: requiredInteger,
    paidCents: v.nullish(v.pipe(requiredInteger, v.minValue(0)), 0),
    dueDate: requiredDate,
    status: v.picklist(CHARGE_STATUSES),
  },
};

const methodEntries = { kind: text, brand: optionalText, last4: text, providerRef: optionalText };

/** All other fields. A malformed one falls back to a value that renders. */
const FALLBACK_ENTRIES = {
  tenants: {
    fullName: text,
    email: text,
    phone: optionalText,
    twoFactorEnabled: flag,
    notificationPreferences: v.fallback(v.record(v.string(), v.boolean()), {}),
  },
  tenancies: {
    tenantId: optionalId,
    unitId: v.fallback(requiredId, 'unknown'),
    status: text,
    startDate: optionalDate,
    joinedAt: optionalInstant,
  },
  units: { propertyId: optionalId, label: createTextSchema('Your home'), addressLine: text },
  properties: { name: text },
  managers: { propertyIds: createListSchema(id) },
  invites: {
    tenancyId: id,
    email: text,
    expiresAt: instant,
    usedAt: optionalInstant,
    usedByTenantId: optionalId,
  },
  landlordContacts: {
    name: optionalText,
    phone: optionalText,
    email: optionalText,
    officeHours: optionalText,
    emergencyPhone: optionalText,
  },
  maintenanceRequests: {
    tenancyId: id,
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
  charges: {
    kind: text,
    label: createTextSchema('Charge'),
    createdAt: optionalInstant,
    paidDate: optionalDate,
    paidMethod: optionalText,
    activePaymentId: optionalText,
    reservations: createListSchema(v.object({ paymentId: v.string(), amountCents: requiredInteger })),
    creditUsedCents: integer,
    serverAppliedCents: integer,
    deferredChanges: createListSchema(
      v.object({
        paymentId: optionalText,
        reservedCents: integer,
        paidCents: integer,
        creditUsedCents: integer,
      }),
    ),
    amountEditIds: createListSchema(text),
    ledgerVersion: text,
    isUnreconciled: flag,
    isFormerRent: flag,
    amountWhenDue: createOptionalSchema({
      amountCents: requiredInteger,
      dueDate: requiredDate,
      writeVersion: text,
    }),
    overpaidChargeId: optionalId,
  },
  payments: {
    tenancyId: id,
    tenantId: id,
    payerName: optionalText,
    source: text,
    chargeIds: createListSchema(id),
    items: createListSchema(
      v.object({ chargeId: id, label: createTextSchema('Charge'), amountCents: integer }),
    ),
    surchargeCents: integer,
    totalCents: integer,
    remainingCents: integer,
    currency: v.fallback(requiredCurrency, 'USD'),
    timeZone: optionalText,
    methodId: optionalId,
    method: v.fallback(v.object(methodEntries), { kind: 'card', brand: null, last4: '', providerRef: null }),
    providerIntentId: optionalText,
    status: text,
    failureReason: optionalText,
    cancellationReason: optionalText,
    isDeclined: flag,
    createdAt: instant,
    paidAt: optionalInstant,
    paidDate: optionalDate,
    isPaidDateEstimated: flag,
    recordedDate: optionalDate,
    writeVersion: text,
    dateVersion: text,
    reversedAt: optionalInstant,
    reversedDate: optionalDate,
  },
  paymentMethods: {
    tenantId: text,
    ...methodEntries,
    funding: optionalText,
    expiryMonth: optionalText,
    isDefault: flag,
    createdAt: instant,
  },
  autopays: {
    tenancyId: id,
    tenantId: id,
    propertyId: optionalId,
    enabled: flag,
    disabledReason: optionalText,
    isPaused: flag,
    methodId: optionalText,
    dayOfMonth: v.fallback(requiredDayOfMonth, null),
    maxAmountCents: optionalInteger,
    nextRunDate: optionalDate,
    nextRunAt: optionalInstant,
    skippedMonth: optionalText,
    excludedChargeIds: createListSchema(id),
    consent: createOptionalSchema({ baseCents: integer, surchargeCents: integer }),
    lastRun: createOptionalSchema({
      runDate: optionalDate,
      outcome: text,
      baseCents: integer,
      totalCents: integer,
      chargeIds: createListSchema(id),
      paymentId: optionalText,
    }),
    lastNotice: createOptionalSchema({
      notificationId: optionalText,
      runDate: requiredDate,
      debitCents: requiredInteger,
      currency: text,
      isOverLimit: flag,
      createdAt: instant,
    }),
    plan: createOptionalSchema({
      debitCents: requiredInteger,
      currency: text,
      isOverLimit: flag,
      chargeIds: v.array(requiredId),
      onTimeChargeIds: createListSchema(id),
      version: text,
    }),
    expiringCard: createOptionalSchema({ methodId: requiredId, name: text, expiryMonth: text }),
  },
  documents: {
    tenancyId: id,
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
    tenancyId: id,
    insurer: text,
    policyNumber: text,
    startDate: optionalDate,
    expiryDate: optionalDate,
    documentId: optionalText,
    remindersSent: createListSchema(integer),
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

const RECORD_SCHEMAS = Object.fromEntries(
  Object.entries(FALLBACK_ENTRIES).map(([name, entries]) => [name, v.object({ id: v.string(), ...entries })]),
);

/** A part payment of no amount, or a payment toward a credit, leaves the remainder unknown. */
function hasContradictoryPaidCents({ amountCents, paidCents, status }) {
  return amountCents < 0 ? paidCents > 0 : status === 'partially_paid' && !paidCents;
}

function parseStrictFields(entries, data) {
  // In a record that was parsed before, only `invalidFields` tells a malformed optional field from an absent one.
  const knownInvalidFields = [
    ...v.parse(createListSchema(text), data.invalidFields),
    ...(hasContradictoryPaidCents(data) ? ['paidCents'] : []),
  ];
  const fields = { invalidFields: [] };
  for (const [name, schema] of Object.entries(entries)) {
    const result = v.safeParse(schema, data[name]);
    const isValid = result.success && !knownInvalidFields.includes(name);
    fields[name] = isValid ? result.output : null;
    if (!isValid) fields.invalidFields.push(name);
  }
  return fields;
}

export const hasRecordSchema = (collectionName) =>
  collectionName === 'paymentSettings' || collectionName in RECORD_SCHEMAS;

/** Parses a document's fields and `id`, or an earlier result of this function. Never throws for a field's value. */
export function parseRecord(collectionName, data) {
  if (collectionName === 'paymentSettings') return { id: data.id, ...parsePaymentSettings(data) };
  const record = v.parse(RECORD_SCHEMAS[collectionName], data);
  if (collectionName === 'autopays') return upgradeAutopay(record, data);
  const strictEntries = STRICT_ENTRIES[collectionName];
  return strictEntries ? { ...record, ...parseStrictFields(strictEntries, data) } : record;
}

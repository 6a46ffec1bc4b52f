import * as v from 'valibot';
import { upgradeAutopay } from './autopayFormat.js';
import { CHARGE_STATUSES } from './charges.js';
import { parsePaymentSettings } from './paymentSettings.js';
import { ACCOUNT_ENTRIES } from './recordEntries/account.js';
import { DOCUMENT_ENTRIES } from './recordEntries/document.js';
import { HOME_ENTRIES } from './recordEntries/home.js';
import { MONEY_ENTRIES } from './recordEntries/money.js';
import { REPORT_ENTRIES } from './recordEntries/report.js';
import { REQUEST_ENTRIES } from './recordEntries/request.js';
import {
  createListSchema,
  requiredCurrency,
  requiredDate,
  requiredDayOfMonth,
  requiredId,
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

/** All other fields. A malformed one falls back to a value that renders. */
const FALLBACK_ENTRIES = {
  ...ACCOUNT_ENTRIES,
  ...HOME_ENTRIES,
  ...REQUEST_ENTRIES,
  ...MONEY_ENTRIES,
  ...DOCUMENT_ENTRIES,
  ...REPORT_ENTRIES,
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

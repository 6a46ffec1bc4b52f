import * as v from 'valibot';
import {
  createListSchema,
  createTextSchema,
  flag,
  id,
  instant,
  integer,
  optionalDate,
  optionalInstant,
  optionalText,
  text,
} from '../recordFields.js';

export const DOCUMENT_ENTRIES = {
  documents: {
    tenancyId: id,
    kind: v.fallback(v.picklist(['receipt', 'shared', 'insurance']), 'shared'),
    title: createTextSchema('Document'),
    fileUrl: text,
    fileVersion: integer,
    mimeType: text,
    paymentId: optionalText,
    totalCents: integer,
    reversal: optionalText,
    isArchived: flag,
    openedAt: optionalInstant,
    updatedAt: optionalInstant,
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
};

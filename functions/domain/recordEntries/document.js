import * as v from 'valibot';
import {
  createListSchema,
  createOptionalSchema,
  createTextSchema,
  flag,
  id,
  instant,
  integer,
  optionalDate,
  optionalInstant,
  optionalText,
  requiredDate,
  requiredId,
  text,
} from '../recordFields.js';
import { t } from '../translation.js';

export const DOCUMENT_ENTRIES = {
  documents: {
    tenancyId: id,
    kind: v.fallback(v.picklist(['receipt', 'shared', 'insurance']), 'shared'),
    title: createTextSchema(() => t('Document')),
    policy: createOptionalSchema({ insurer: text, policyNumber: text }),
    items: createListSchema(
      v.object({ label: text, overpaidLabel: v.optional(optionalText), amountCents: integer }),
    ),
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
    renewal: createOptionalSchema({
      insurer: text,
      policyNumber: text,
      startDate: requiredDate,
      expiryDate: requiredDate,
      documentId: requiredId,
    }),
  },
};
